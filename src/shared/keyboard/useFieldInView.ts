import { useRef } from "react";
import { Platform, TextInput, type HostInstance, type ScrollView, type ScrollViewProps } from "react-native";

/** Room for the error beneath the focused field. */
export const FIELD_CLEARANCE = 40;

/**
 * Props for a scroll view that the keyboard shrinks, which keep its focused field in view.
 * Android and browsers do that by themselves.
 */
export function useFieldInView(
  scrollView: () => ScrollView | null | undefined,
): Pick<ScrollViewProps, "onLayout" | "onScroll"> {
  const offset = useRef(0);
  if (Platform.OS !== "ios") return {};
  return {
    onScroll: ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent: { layout } }) => {
      const view = scrollView();
      const field: HostInstance | null = TextInput.State.currentlyFocusedInput();
      const host = view?.getNativeScrollRef();
      if (!view || !host) return;
      // It gives no answer for a field outside the scroll view.
      field?.measureLayout(host, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + FIELD_CLEARANCE - layout.height);
        if (y > offset.current) view.scrollTo({ y, animated: false });
      });
    },
  };
}
