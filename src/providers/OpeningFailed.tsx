import { reloadAppAsync } from "expo";
import { SplashScreen } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NewerDatabaseError } from "@/database/open";
import { Button, EmptyState, Screen, Text } from "@/shared/components";
import { phoneLanguage, setLanguage } from "@/shared/i18n";

/** How a browser says that another tab holds the file. */
const HELD_ELSEWHERE = /NoModificationAllowedError|Access Handle/i;

export function OpeningFailed({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    void setLanguage(phoneLanguage()).finally(SplashScreen.hideAsync);
  }, []);

  const known =
    (error instanceof NewerDatabaseError && t("shell.openNewer")) ||
    (HELD_ELSEWHERE.test(String(error)) && t("shell.openElsewhere"));

  return (
    <Screen
      title={t("shell.openFailed")}
      back={false}
      footer={<Button label={t("common.retry")} onPress={() => void reloadAppAsync()} />}
    >
      <EmptyState icon="database-alert-outline" tone="warning" title={known || t("shell.recordsSafe")} />
      {!known && (
        <Text selectable variant="meta" align="center">
          {String(error)}
        </Text>
      )}
    </Screen>
  );
}
