import { fireEvent, render, screen } from "@testing-library/react-native";
import { Button } from "./Button";
import { Input } from "./Input";

jest.useFakeTimers();

let pressed;
let startedAt = 0;

const button = (label, repeatable) => (
  <Button label={label} repeatable={repeatable} onPress={() => pressed.push(label)} />
);

function tap(name, ms, x = 300) {
  const nativeEvent = { pageX: x, pageY: 800, timestamp: startedAt + ms };
  fireEvent.press(screen.getByRole("button", { name }), { nativeEvent });
}

beforeEach(() => {
  pressed = [];
  startedAt += 10_000;
  jest.advanceTimersByTime(10_000);
  render(
    <>
      {button("Done")}
      {button("Save")}
      {button("Tile", true)}
      <Input aria-label="Counted" />
    </>,
  );
});

test.each([
  ["Done", "Save", 200, 305, ["Done"]],
  ["Done", "Done", 200, 300, ["Done"]],
  ["Done", "Tile", 200, 300, ["Done"]],
  ["Tile", "Save", 200, 300, ["Tile"]],
  ["Tile", "Tile", 80, 300, ["Tile", "Tile"]],
  ["Done", "Save", 600, 300, ["Done", "Save"]],
  ["Done", "Save", 200, 240, ["Done", "Save"]],
])("%s at 300, then %s %d ms later at %d, presses %j", (first, second, ms, x, expected) => {
  tap(first, 0);
  // A slow phone hears of the second tap late.
  jest.advanceTimersByTime(900);
  tap(second, ms, x);
  expect(pressed).toEqual(expected);
});

test.each([
  [100, ["Done"]],
  [400, ["Done", "Issue"]],
])("a button that a slow phone shows 900 ms after a tap, and is tapped %d ms later: %j", (ms, expected) => {
  render(button("Done"));
  tap("Done", 0);
  jest.advanceTimersByTime(900);
  screen.rerender(button("Issue"));
  jest.advanceTimersByTime(ms);
  tap("Issue", 900 + ms);
  expect(pressed).toEqual(expected);
});

test("a screen reader's press always counts", () => {
  tap("Done", 0);
  fireEvent.press(screen.getByRole("button", { name: "Save" }), { nativeEvent: {} });
  expect(pressed).toEqual(["Done", "Save"]);
});

test("a double tap on the keyboard's Done key presses nothing beneath it", () => {
  fireEvent(screen.getByLabelText("Counted"), "submitEditing");
  jest.advanceTimersByTime(200);
  tap("Save", 200);
  expect(pressed).toEqual([]);
  jest.advanceTimersByTime(400);
  tap("Save", 600);
  expect(pressed).toEqual(["Save"]);
});
