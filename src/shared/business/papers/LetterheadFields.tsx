import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { Business } from "@/ledger/business/model";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { rules, TextField, type AppForm } from "@/shared/form";
import { LogoField } from "./LogoField";

export const letterheadSchema = z.object({
  address: rules.optionalText(LONGEST_NOTE),
  phone: rules.optionalText(),
  email: rules.optionalText(),
  taxNumber: rules.optionalText(),
  paymentDetails: rules.optionalText(LONGEST_NOTE),
});

type Letterhead = z.input<typeof letterheadSchema>;

export const letterheadOf = (shop: Business): Letterhead => ({
  address: shop.address ?? "",
  phone: shop.phone ?? "",
  email: shop.email ?? "",
  taxNumber: shop.taxNumber ?? "",
  paymentDetails: shop.paymentDetails ?? "",
});

/** What a paper says of the business, apart from its name. */
export function LetterheadFields<Values extends Letterhead, Valid>(props: {
  form: AppForm<Values, Valid>;
}): ReactElement {
  const { t } = useTranslation();
  // A form that has more fields has these too, which its types cannot say.
  const form = props.form as unknown as AppForm<Letterhead, Valid>;
  return (
    <>
      <LogoField />
      <TextField form={form} name="address" label={t("common.address")} multiline />
      <TextField
        form={form}
        name="taxNumber"
        label={t("common.taxNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField form={form} name="phone" label={t("common.phone")} inputMode="tel" autoComplete="tel" />
      <TextField
        form={form}
        name="email"
        label={t("common.email")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="paymentDetails"
        label={t("print.paymentDetails")}
        hint={t("settings.paymentDetailsHint")}
        multiline
      />
    </>
  );
}
