import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { updateBusiness } from "@/ledger/business/operations";
import { baseCurrencyIsFixed } from "@/ledger/business/queries";
import { useLedgerOperation, useLedgerQuery, useShop, useTrade } from "@/shared/data";
import { CurrencyField, FormScreen, PercentField, SwitchField, useAppForm } from "@/shared/form";
import { pricingSchema } from "./validation";
import { VatConversion } from "./VatConversion";

export function PricingScreen(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const { usesVat } = useTrade();
  const update = useLedgerOperation(updateBusiness);
  const { data: currencyFixed } = useLedgerQuery(baseCurrencyIsFixed);
  const includedNow = Boolean(shop.pricesIncludeVat);
  const form = useAppForm(pricingSchema, {
    baseCurrency: shop.baseCurrency,
    defaultVat: shop.defaultVat,
    pricesIncludeVat: includedNow,
    convertPrices: true,
  });
  const [included, defaultVat, converts] = useWatch({
    control: form.control,
    name: ["pricesIncludeVat", "defaultVat", "convertPrices"],
  });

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
      {(usesVat || !!defaultVat) && (
        <SwitchField
          form={form}
          name="pricesIncludeVat"
          label={t("settings.pricesIncludeVat")}
          hint={t("settings.pricesIncludeVatHint")}
        />
      )}
      {included !== includedNow && (
        <VatConversion converts={converts} onChange={(convert) => form.setValue("convertPrices", convert)} />
      )}
    </FormScreen>
  );
}
