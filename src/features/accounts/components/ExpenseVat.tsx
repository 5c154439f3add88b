import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { amountsAfter } from "@/ledger/documents/totals";
import type { Currency } from "@/ledger/money/currency";
import type { Money, Percent } from "@/ledger/money/units";
import { useShop } from "@/shared/data";
import { MoneyField, SegmentedField, type AppForm } from "@/shared/form";
import { useVoice } from "../hooks/useVoice";
import type { moneySchema, MoneyValues } from "../validation";

export const statedVat = (
  { vatBy, vat, amount }: Pick<MoneyValues, "vatBy" | "vat" | "amount">,
  usualRate: Percent,
): Money => ({ none: 0, typed: vat ?? 0, rate: amountsAfter(amount ?? 0, 0, usualRate, true).vat })[vatBy];

interface ExpenseVatProps {
  form: AppForm<MoneyValues, z.output<typeof moneySchema>>;
  currency: Currency;
}

/** The VAT that money out includes: none, the usual rate's, or the receipt's own figure. */
export function ExpenseVat({ form, currency }: ExpenseVatProps): ReactElement {
  const { t, format } = useVoice();
  const { defaultVat } = useShop();
  const [vatBy, amount] = useWatch({ control: form.control, name: ["vatBy", "amount"] });
  const atRate = format.money(statedVat({ vatBy: "rate", vat: null, amount }, defaultVat), currency);
  return (
    <>
      <SegmentedField
        form={form}
        name="vatBy"
        label={t("accounts.form.vatIncluded")}
        hint={vatBy === "rate" ? t("reports.monthly.vat", { amount: atRate }) : undefined}
        options={[
          { value: "none", label: t("accounts.form.noVat") },
          ...(defaultVat > 0 ? [{ value: "rate" as const, label: format.percent(defaultVat) }] : []),
          { value: "typed", label: t("accounts.form.otherVat") },
        ]}
      />
      {vatBy === "typed" && (
        <MoneyField form={form} name="vat" label={t("exports.columns.vat")} currency={currency} />
      )}
    </>
  );
}
