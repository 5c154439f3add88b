// Stands in for the native code that jest-expo does not already cover. Everything above it is the real app.
import "react-native-gesture-handler/jestSetup";
import { failOnMissingStrings } from "./missingStrings";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
// In the CommonJS build the worklets plugin does not recognise the gestures, as it does in what a phone is given.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  require("react-native-gesture-handler/lib/module/components/ReanimatedSwipeable"),
);
jest.mock("expo-sqlite", () => require("./expoSqlite"));
jest.mock("expo-notifications", () => require("./expoNotifications"));
jest.mock("expo-crypto", () => require("./expoCrypto"));
// Nothing is laid out under jest, and a list with no height draws no row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});
// Android's date and time dialogs are native modules that must exist at import.
for (const dialog of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`, () => ({
    open: jest.fn(async () => ({ action: "dismissedAction" })),
    dismiss: jest.fn(async () => true),
  }));
}
// React Native's own stand-in for a text input lacks this method.
require("react-native").TextInput.prototype.setSelection = jest.fn();

failOnMissingStrings(afterEach);
