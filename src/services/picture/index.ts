import type { View } from "react-native";

export interface Photographer {
  /** A view as it is on screen, as a PNG. */
  capture(view: View): Promise<Uint8Array>;
}

export const photographer: Photographer = {
  async capture(view) {
    const { captureRef } = await import("react-native-view-shot");
    const base64 = await captureRef(view, { format: "png", result: "base64" });
    return Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
  },
};
