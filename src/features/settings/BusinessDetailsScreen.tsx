import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { updateBusiness } from "@/ledger/business/operations";
import { LONGEST_TERM_DAYS } from "@/ledger/contacts/model";
import { LetterheadFields, letterheadOf, letterheadSchema } from "@/shared/business/papers/LetterheadFields";
import { Row, Rows, Text } from "@/shared/components";
import { useLedgerOperation, useShop, useTrade } from "@/shared/data";
import { CountryField, FormScreen, IntegerField, rules, TextField, useAppForm } from "@/shared/form";

/** It stands in a table's heading. */
const LONGEST_TAX_NAME = 20;

const schema = letterheadSchema.extend({
  name: rules.text(),
  country: rules.choice<string>(),
  paymentTermDays: rules.integer(0, LONGEST_TERM_DAYS),
  taxName: rules.optionalText(LONGEST_TAX_NAME),
});

export function BusinessDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const { usesVat } = useTrade();
  const update = useLedgerOperation(updateBusiness);
  const form = useAppForm(schema, {
    ...letterheadOf(shop),
    name: shop.name,
    country: shop.country,
    paymentTermDays: shop.paymentTermDays,
    taxName: shop.taxName ?? "",
  });

  return (
    <FormScreen form={form} title={t("settings.details")} icon="storefront-outline" onSave={update.run}>
      <Text color="secondary">{t("settings.detailsHint")}</Text>
      <TextField form={form} name="name" label={t("settings.businessName")} autoCapitalize="words" />
      <LetterheadFields form={form} />
      {usesVat && (
        <TextField
          form={form}
          name="taxName"
          label={t("documents.letterhead.taxName")}
          hint={t("documents.letterhead.taxNameHint")}
          placeholder={t("common.vat")}
          autoCorrect={false}
        />
      )}
      <CountryField form={form} name="country" hint={t("settings.countryHint")} />
      <IntegerField
        form={form}
        name="paymentTermDays"
        label={t("contacts.shopTerms")}
        hint={t("contacts.shopTermsHint")}
      />
      <Rows>
        <Row
          icon="text-box-check-outline"
          title={t("documents.terms.title")}
          meta={t("documents.terms.hint")}
          onPress={() => router.navigate("/settings/terms")}
        />
      </Rows>
    </FormScreen>
  );
}
