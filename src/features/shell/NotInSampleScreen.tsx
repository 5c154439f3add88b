import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/shared/components";
import { useSample } from "@/shared/data/useSample";

export function NotInSampleScreen(): ReactElement {
  const { t } = useTranslation();
  const { leave } = useSample();
  return (
    <Screen title={t("sample.names.shop")} icon="flask-outline">
      <EmptyState
        icon="storefront-outline"
        title={t("sample.closedTitle")}
        message={t("sample.closedMessage")}
        action={{ label: t("onboarding.start"), onPress: leave }}
      />
    </Screen>
  );
}
