import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, Rows, Screen, Section } from "@/shared/components";
import { useShop, useTrade } from "@/shared/data";
import { useIsSample } from "@/shared/data/useSample";
import { useFormat } from "@/shared/format/useFormat";
import { RestorePurchaseRow } from "@/shared/business/pro/RestorePurchaseRow";
import { canLock, LockSwitch } from "@/shared/business/safety/LockRows";
import { LanguageRow } from "./LanguageRow";
import { TradeSwitches } from "./TradeSwitches";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const { usesVat, keepsStock } = useTrade();
  const isSample = useIsSample();
  const pricing = { currency: shop.baseCurrency, vat: format.percent(shop.defaultVat) };

  return (
    <Screen title={t("shell.more.settings")} icon="cog-outline">
      <Section title={t("shell.more.business")}>
        <Rows>
          <Row
            icon="storefront-outline"
            title={t("settings.details")}
            meta={shop.name}
            onPress={() => router.navigate("/settings/business")}
          />
          <Row
            icon={usesVat ? "percent-outline" : "cash"}
            title={t(usesVat ? "settings.pricing" : "common.currency")}
            meta={
              usesVat
                ? t(shop.pricesIncludeVat ? "settings.vatIncluded" : "settings.vatAdded", pricing)
                : shop.baseCurrency
            }
            onPress={() => router.navigate("/settings/pricing")}
          />
          <Row
            icon="cart-outline"
            title={t("sale.settings.title")}
            meta={keepsStock ? t("sale.settings.summary") : undefined}
            onPress={() => router.navigate("/settings/sale")}
          />
          <Row
            icon="qrcode"
            title={t("payments.code.title")}
            meta={t("payments.code.settingsHint")}
            onPress={() => router.navigate("/settings/payment-code")}
          />
          <Row
            icon="pound"
            title={t("documents.numbers.title")}
            onPress={() => router.navigate("/settings/numbers")}
          />
        </Rows>
        <TradeSwitches />
      </Section>
      <Section title={t("shell.more.app")}>
        <Rows>
          <LanguageRow />
          <Row
            icon="bell-outline"
            title={t("settings.alerts")}
            meta={keepsStock ? t("settings.alertsHint") : undefined}
            onPress={() => router.navigate("/settings/alerts")}
          />
          {canLock && !isSample && <LockSwitch />}
        </Rows>
      </Section>
      {!isSample && (
        <Rows>
          <Row
            icon="backup-restore"
            title={t("shell.more.backup")}
            onPress={() => router.navigate("/backup")}
          />
          <Row
            icon="star-outline"
            title={t(shop.isPro ? "upgrade.outcome.unlocked" : "upgrade.title")}
            onPress={() => router.navigate("/upgrade")}
          />
          {!shop.isPro && <RestorePurchaseRow />}
        </Rows>
      )}
    </Screen>
  );
}
