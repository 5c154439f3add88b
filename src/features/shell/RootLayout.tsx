import { Redirect, Stack } from "expo-router";
import { useContext, type ReactElement, type ReactNode } from "react";
import { AppProviders } from "@/providers/AppProviders";
import { AlertScheduler } from "@/shared/business/alerts/AlertScheduler";
import { ShopContext } from "@/shared/data/useBook";
import { useIsSample } from "@/shared/data/useSample";
import { LatePurchaseWatcher } from "@/shared/business/pro/LatePurchaseWatcher";
import { BackupScheduler } from "@/shared/business/safety/BackupScheduler";
import { AreaContext } from "@/shared/theme";
import { areaOf } from "./areas";
import { NotInSampleScreen } from "./NotInSampleScreen";

const OPEN_BEFORE_ONBOARDING = /^(onboarding|restore)/;
/** These would move data between the sample and real books, take money, or outlast the sample. */
const CLOSED_IN_SAMPLE = /^(backup|restore|import|upgrade|settings\/alerts)/;

export function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <Gate routeName={route.name}>{children}</Gate>}
      />
      <Watchers />
    </AppProviders>
  );
}

function Watchers(): ReactElement | null {
  if (useIsSample()) return null;
  return (
    <>
      <LatePurchaseWatcher />
      <AlertScheduler />
      <BackupScheduler />
    </>
  );
}

/** Wraps every route, so that a new one needs no entry here. */
function Gate({ routeName, children }: { routeName: string; children: ReactNode }): ReactElement {
  const isSetUp = useContext(ShopContext) !== null;
  const isClosed = useIsSample() && CLOSED_IN_SAMPLE.test(routeName);
  if (!isSetUp && !OPEN_BEFORE_ONBOARDING.test(routeName)) return <Redirect href="/onboarding" />;
  if (isSetUp && routeName === "onboarding") return <Redirect href="/" />;
  return <AreaContext value={areaOf(routeName)}>{isClosed ? <NotInSampleScreen /> : children}</AreaContext>;
}
