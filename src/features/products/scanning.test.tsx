import { Camera } from "expo-camera";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState, Linking } from "react-native";
import { renderApp, settle } from "../../../tests/support/renderApp";

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  CameraView: (props) => require("react").createElement("CameraView", { ...props, testID: "camera" }),
}));

test("a denied camera links to the settings, and scans once it is allowed there", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const listen = jest.spyOn(AppState, "addEventListener");
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await renderApp("/products/new");

  fireEvent.press(screen.getByRole("button", { name: "Scan" }));
  await settle();
  fireEvent.press(screen.getByRole("button", { name: "Open phone settings" }));
  expect(openSettings).toHaveBeenCalled();

  const [, comeBack] = listen.mock.calls.at(-1);
  await act(async () => comeBack("active"));
  fireEvent.press(screen.getByRole("button", { name: "Turn the torch on" }));
  const { enableTorch, onBarcodeScanned } = screen.getByTestId("camera").props;
  expect(enableTorch).toBe(true);

  await act(async () => ["96385074", "another in view"].forEach((data) => onBarcodeScanned({ data })));
  expect(screen.getByLabelText("Barcode").props.value).toBe("96385074");
});
