import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { updateBusiness } from "@/ledger/business/operations";
import { Text } from "@/shared/components";
import { useLedgerOperation, useShop } from "@/shared/data";
import { CountryField, FormScreen, TextField, useAppForm } from "@/shared/form";
import { detailsSchema } from "./validation";

export function BusinessDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const update = useLedgerOperation(updateBusiness);
  const form = useAppForm(detailsSchema, {
    name: shop.name,
    address: shop.address ?? "",
    country: shop.country,
    phone: shop.phone ?? "",
    taxNumber: shop.taxNumber ?? "",
    paymentDetails: shop.paymentDetails ?? "",
  });

  return (
    <FormScreen form={form} title={t("settings.details")} icon="storefront-outline" onSave={update.run}>
      <Text color="secondary">{t("settings.detailsHint")}</Text>
      <TextField form={form} name="name" label={t("settings.businessName")} autoCapitalize="words" />
      <TextField form={form} name="address" label={t("settings.address")} multiline />
      <CountryField form={form} name="country" hint={t("settings.countryHint")} />
      <TextField form={form} name="phone" label={t("common.phone")} inputMode="tel" autoComplete="tel" />
      <TextField
        form={form}
        name="taxNumber"
        label={t("settings.taxNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="paymentDetails"
        label={t("settings.paymentDetails")}
        hint={t("settings.paymentDetailsHint")}
        multiline
      />
    </FormScreen>
  );
}
