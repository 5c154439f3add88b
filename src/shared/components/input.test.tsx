import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";
import { Input } from "./Input";

jest.useFakeTimers();

test("a field that opens focused does so at once on iOS, and on Android once its window is ready", () => {
  const field = createRef();
  render(<Input ref={field} aria-label="Quantity" autoFocus />);
  const isAndroid = Platform.OS === "android";
  expect(screen.getByLabelText("Quantity").props.autoFocus).toBe(!isAndroid);
  expect(field.current.focus).not.toHaveBeenCalled();

  jest.runAllTimers();
  expect(field.current.focus).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test("a field's text is selected once, when it takes the focus, so that typing replaces it", () => {
  const field = createRef();
  const amount = (value) => <Input ref={field} aria-label="Amount" value={value} selectTextOnFocus />;
  render(amount("500.00"));
  fireEvent(screen.getByLabelText("Amount"), "focus");
  screen.rerender(amount("1"));
  expect(field.current.setSelection.mock.calls).toEqual([[0, 6]]);
  // With this prop Android would select the 1 as well, when the field is laid out again.
  expect(screen.getByLabelText("Amount").props.selectTextOnFocus).toBe(Platform.OS === "ios");
});
