import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Screen, Text } from "@/shared/components";

/** Takes the place of the one screen that threw. The tabs and Back still work. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("shell.crashed")}
      footer={<Button label={t("common.retry")} onPress={() => void retry()} />}
    >
      <EmptyState icon="alert-circle-outline" tone="danger" title={t("shell.recordsSafe")} />
      <Text testID="crash" selectable variant="meta" align="center">
        {error.message}
      </Text>
    </Screen>
  );
}
