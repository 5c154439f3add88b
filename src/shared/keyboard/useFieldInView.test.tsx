import { renderHook } from "@testing-library/react-native";
import { Platform, TextInput } from "react-native";
import { useFieldInView } from "./useFieldInView";

test.each([
  ["a field that the keyboard would cover comes into view", { top: 400, height: 50, offset: 0 }, 190],
  ["a field in view stays where it is", { top: 400, height: 50, offset: 250 }, undefined],
  ["a field taller than the view shows its start", { top: 400, height: 500, offset: 0 }, 400],
])("on iOS %s", (_, { top, height, offset }, expected) => {
  jest.replaceProperty(Platform, "OS", "ios");
  jest
    .spyOn(TextInput.State, "currentlyFocusedInput")
    .mockReturnValue({ measureLayout: (_host, answer) => answer(0, top, 300, height) });
  const view = { getNativeScrollRef: () => ({}), scrollTo: jest.fn() };
  const { onScroll, onLayout } = renderHook(() => useFieldInView(() => view)).result.current;

  onScroll({ nativeEvent: { contentOffset: { y: offset } } });
  onLayout({ nativeEvent: { layout: { height: 300 } } });
  expect(view.scrollTo.mock.lastCall?.[0].y).toBe(expected);
});
