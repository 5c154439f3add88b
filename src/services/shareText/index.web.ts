import { clipboard } from "../clipboard";
import type { TextSharer } from "./types";

export const textSharer: TextSharer = {
  async share(text, title) {
    if (!navigator.share) {
      await clipboard.copy(text);
      return "copied";
    }
    try {
      await navigator.share({ text, title });
      return "shared";
    } catch (error) {
      if (error instanceof DOMException && error.name === "AbortError") return "cancelled";
      throw error;
    }
  },
};
