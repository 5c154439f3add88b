import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo, Modal, Platform, ScrollView } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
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

const takesTouches = (view) => view.props.onStartShouldSetResponder?.({ nativeEvent: {} }) === true;

test("a sheet's handle takes a touch from its start, and nothing around its scroll view does", async () => {
  await renderApp("/sale");
  await press("Other item");
  expect(takesTouches(screen.getByTestId("sheet-handle"))).toBe(true);

  const layer = Platform.OS === "ios" ? FullWindowOverlay : Modal;
  const around = [];
  const scroll = screen.UNSAFE_getByType(layer).findByType(ScrollView);
  for (let view = scroll.parent; view.type !== layer; view = view.parent) around.push(view);
  expect(around.filter(takesTouches)).toHaveLength(0);
});

test("a screen reader is told why a field was refused", async () => {
  await renderApp("/sale");
  await press("Other item");
  await press("Add");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Type a number first.");
});
