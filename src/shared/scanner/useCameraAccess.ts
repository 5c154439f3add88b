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
    const listener = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      // Some browsers cannot say, and then the last answer stands.
      Camera.getCameraPermissionsAsync().then(
        ({ granted }) => granted && setAccess("granted"),
        () => undefined,
      );
    });
    return () => listener.remove();
  }, []);

  return access;
}
