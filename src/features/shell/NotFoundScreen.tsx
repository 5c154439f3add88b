import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/shared/components";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("shell.notFound")}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t("shell.notFoundHint")}
        action={{ label: t("shell.goToToday"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
