import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { updateBusiness } from "@/ledger/business/operations";
import { baseCurrencyIsFixed } from "@/ledger/business/queries";
import { Banner } from "@/shared/components";
import { useLedgerOperation, useLedgerQuery, useShop } from "@/shared/data";
import { CurrencyField, FormScreen, PercentField, SwitchField, useAppForm } from "@/shared/form";
import { pricingSchema } from "./validation";

export function PricingScreen(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const update = useLedgerOperation(updateBusiness);
  const { data: currencyFixed } = useLedgerQuery(baseCurrencyIsFixed);
  const includedNow = Boolean(shop.pricesIncludeVat);
  const form = useAppForm(pricingSchema, {
    baseCurrency: shop.baseCurrency,
    defaultVat: shop.defaultVat,
    pricesIncludeVat: includedNow,
  });
  const included = useWatch({ control: form.control, name: "pricesIncludeVat" });

  return (
    <FormScreen form={form} title={t("settings.pricing")} icon="percent-outline" onSave={update.run}>
      <CurrencyField
        form={form}
        name="baseCurrency"
        disabled={currencyFixed}
        hint={t(currencyFixed ? "refusals.currencyFixed" : "settings.currencyHint")}
      />
      <PercentField
        form={form}
        name="defaultVat"
        label={t("settings.defaultVat")}
        hint={t("settings.defaultVatHint")}
      />
      <SwitchField
        form={form}
        name="pricesIncludeVat"
        label={t("settings.pricesIncludeVat")}
        hint={t("settings.pricesIncludeVatHint")}
      />
      {currencyFixed && included !== includedNow && (
        <Banner kind="warning" message={t("settings.checkPrices")} />
      )}
    </FormScreen>
  );
}
