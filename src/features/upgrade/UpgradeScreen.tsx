import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Row, Rows, Screen, Section } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useGoBack } from "@/shared/navigation";
import { RestorePurchaseRow } from "@/shared/business/pro/RestorePurchaseRow";
import { BuyButton } from "./components/BuyButton";
import { FreePlan } from "./components/FreePlan";

const REASONS = ["contacts", "products", "export"] as const;

export function UpgradeScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ reason?: string }>();
  const reason = REASONS.find((known) => known === params.reason);
  const { isPro } = useShop();
  const goBack = useGoBack();

  const benefits = (
    <Section title={t("upgrade.withPro")}>
      <Rows>
        <Row icon="account-multiple-outline" title={t("upgrade.unlimitedContacts")} />
        <Row icon="package-variant-closed" title={t("upgrade.unlimitedProducts")} />
        <Row icon="file-delimited-outline" title={t("upgrade.exports")} />
      </Rows>
    </Section>
  );

  if (isPro) {
    return (
      <Screen
        title={t("upgrade.outcome.unlocked")}
        icon="check-decagram-outline"
        footer={<Button label={t("common.done")} onPress={goBack} />}
      >
        {benefits}
      </Screen>
    );
  }
  return (
    <Screen title={t("upgrade.title")} icon="star-outline" footer={<BuyButton />}>
      {reason && <Banner message={t(`upgrade.reason.${reason}`)} />}
      <FreePlan />
      {benefits}
      <Rows>
        <RestorePurchaseRow />
      </Rows>
    </Screen>
  );
}
