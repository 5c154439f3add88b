import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Modal, Platform } from "react-native";
import { renderApp, settle } from "../../../tests/support/renderApp";

async function press(name) {
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
  await settle();
}
const isShown = (name) => screen.queryByRole("heading", { name }) !== null;

test("two sheets close together, and on iOS neither is a view controller", async () => {
  await renderApp("/sale");
  await press("Customer");
  await press("New customer");
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === "ios" ? 0 : 2);

  fireEvent.changeText(screen.getByLabelText("Name"), "Zawadi");
  await press("Save");
  expect([isShown("New customer"), isShown("Customer")]).toEqual([false, false]);
  expect(screen.getByText("Zawadi")).toBeTruthy();
});

test("a sheet steps aside for a screen that a notification opens", async () => {
  await renderApp("/sale");
  await press("Customer");
  act(() => router.navigate("/collections"));
  await settle();
  expect(screen.queryByText("New customer", { includeHiddenElements: true })).toBeNull();

  await press("Back");
  expect(isShown("Customer")).toBe(true);
});
