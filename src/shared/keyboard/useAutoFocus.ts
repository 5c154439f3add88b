import { useEffect, useState, type RefObject } from "react";
import { Platform, type TextInput } from "react-native";

const WINDOW_READY_MS = 200;

/**
 * Gives the field's `autoFocus`. Android opens no keyboard for a field that is focused before its sheet's window
 * is, so there the field is focused a moment later instead.
 */
export function useAutoFocus(field: RefObject<TextInput | null>, wanted: boolean | undefined): boolean {
  const [waits] = useState(Platform.OS === "android" && wanted);

  useEffect(() => {
    if (!waits) return;
    const timer = setTimeout(() => field.current?.focus(), WINDOW_READY_MS);
    return () => clearTimeout(timer);
  }, [field, waits]);

  return Platform.OS !== "android" && !!wanted;
}
