import { useEffect, useState, type ReactElement } from "react";
import { BackHandler, Platform } from "react-native";
import { useAppForm } from "@/shared/form";
import { BusinessStep } from "./BusinessStep";
import { newBusinessSchema, suggestedBusiness } from "./validation";
import { WelcomeStep } from "./WelcomeStep";

/** The form lives here, so going back to change the language loses nothing. */
export function OnboardingScreen(): ReactElement {
  const [started, setStarted] = useState(false);
  const form = useAppForm(newBusinessSchema, suggestedBusiness());

  useEffect(() => {
    if (!started || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      setStarted(false);
      return true;
    });
    return () => listener.remove();
  }, [started]);

  return started ? (
    <BusinessStep form={form} onBack={() => setStarted(false)} />
  ) : (
    <WelcomeStep onStart={() => setStarted(true)} />
  );
}
