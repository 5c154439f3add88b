import { useEffect, useState } from "react";
import { AppState } from "react-native";

const EVENING_HOUR = 17;
const LOOK_EVERY_MS = 60_000;

const isEvening = (): boolean => new Date().getHours() >= EVENING_HOUR;

export function useIsEvening(): boolean {
  const [evening, setEvening] = useState(isEvening);
  useEffect(() => {
    const look = (): void => setEvening(isEvening());
    const timer = setInterval(look, LOOK_EVERY_MS);
    const subscription = AppState.addEventListener("change", look);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return evening;
}
