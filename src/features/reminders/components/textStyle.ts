import { Platform, type TextStyle } from "react-native";
import type { TextFlow } from "@/shared/i18n";

/** A phone's multi-line input grows with its text by itself. */
const GROWING = Platform.OS === "web" ? { fieldSizing: "content" } : {};

/** For an input that holds the customer's language, which may run the other way from the app's. */
export const messageStyle = (textFlow: TextFlow): TextStyle => ({
  ...GROWING,
  lineHeight: 22,
  writingDirection: textFlow,
  textAlign: textFlow === "rtl" ? "right" : "left",
});
