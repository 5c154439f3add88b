import { Redirect, Stack } from "expo-router";
import { useContext, type ReactElement, type ReactNode } from "react";
import { AppProviders } from "@/providers/AppProviders";
import { AlertScheduler } from "@/shared/alerts/AlertScheduler";
import { ShopContext } from "@/shared/data/useBook";
import { LatePurchaseWatcher } from "@/shared/pro/LatePurchaseWatcher";
import { AreaContext } from "@/shared/theme";
import { areaOf } from "./areas";

const OPEN_BEFORE_ONBOARDING = /^(onboarding|restore)/;

export function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <Gate routeName={route.name}>{children}</Gate>}
      />
      <LatePurchaseWatcher />
      <AlertScheduler />
    </AppProviders>
  );
}

/** Wraps every route, so that a new one needs no entry here. */
function Gate({ routeName, children }: { routeName: string; children: ReactNode }): ReactElement {
  const isSetUp = useContext(ShopContext) !== null;
  if (!isSetUp && !OPEN_BEFORE_ONBOARDING.test(routeName)) return <Redirect href="/onboarding" />;
  if (isSetUp && routeName === "onboarding") return <Redirect href="/" />;
  return <AreaContext value={areaOf(routeName)}>{children}</AreaContext>;
}
