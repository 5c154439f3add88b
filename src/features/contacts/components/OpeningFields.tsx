import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Side } from "@/ledger/contacts/model";
import { addDays } from "@/ledger/dates/calendar";
import type { Currency } from "@/ledger/money/currency";
import { Inline } from "@/shared/components";
import { useBook } from "@/shared/data";
import { DateField, MoneyField, type AppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import type { OpeningValues } from "../validation";

interface OpeningFieldsProps<Values extends OpeningValues, Valid> {
  form: AppForm<Values, Valid>;
  sides: readonly Side[];
  currency: Currency;
  termDays: number;
}

/** An opening balance for each side, and their dates once there is an amount. */
export function OpeningFields<Values extends OpeningValues, Valid>(
  props: OpeningFieldsProps<Values, Valid>,
): ReactElement {
  const { sides, currency, termDays } = props;
  // react-hook-form cannot see that a form with more fields has these too.
  const form = props.form as unknown as AppForm<OpeningValues>;
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const [sale, purchase, date] = useWatch({ control: form.control, name: ["sale", "purchase", "date"] });
  return (
    <>
      {sides.map((side) => (
        <MoneyField
          key={side}
          form={form}
          name={side}
          signed
          label={t(`contacts.opening.amount.${side}`)}
          hint={t("contacts.opening.hint")}
          currency={currency}
        />
      ))}
      {sides.some((side) => ({ sale, purchase })[side]) && (
        <Inline minWidth={160}>
          <DateField form={form} name="date" label={t("contacts.opening.date")} max={today} />
          <DateField
            form={form}
            name="dueDate"
            optional
            label={t("collections.dueDate")}
            placeholder={date ? format.date(addDays(date, termDays)) : undefined}
            hint={t("contacts.opening.dueHint")}
            min={date ?? undefined}
          />
        </Inline>
      )}
    </>
  );
}
