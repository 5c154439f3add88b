import { Camera } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

type CameraAccess = "asking" | "granted" | "denied";

/** Asks once, and looks again when the owner comes back from the phone's settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>("asking");

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setAccess(granted ? "granted" : "denied"),
      () => setAccess("denied"),
    );
    const listener = AppState.addEventListener("change", async (state) => {
      if (state === "active" && (await Camera.getCameraPermissionsAsync()).granted) setAccess("granted");
    });
    return () => listener.remove();
  }, []);

  return access;
}
