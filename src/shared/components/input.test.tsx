import { render, screen } from "@testing-library/react-native";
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
