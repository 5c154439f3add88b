import { Share } from "react-native";
import type { TextSharer } from "./types";

export type * from "./types";

export const textSharer: TextSharer = {
  async share(text, title) {
    // Android reads the subject from `title`, and iOS from `subject`.
    const { action } = await Share.share({ message: text, title }, { subject: title });
    return action === Share.dismissedAction ? "cancelled" : "shared";
  },
};
