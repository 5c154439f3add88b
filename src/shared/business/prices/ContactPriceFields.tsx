import { useState, type ReactElement } from "react";
import type { FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Currency } from "@/ledger/money/currency";
import { groupLists } from "@/ledger/prices/queries";
import { useLedgerQuery, useTrade } from "@/shared/data";
import { Select, SwitchField, useField, type Binding } from "@/shared/form";
import { ListSheet } from "./ListSheet";
import { useListSummary } from "./useListSummary";

interface ContactPriceFieldsProps<Values extends FieldValues> extends Pick<Binding<Values, boolean>, "form"> {
  names: { list: FieldPathByValue<Values, number | null>; noVat: FieldPathByValue<Values, boolean> };
  /** The contact's, as it is now typed. */
  currency: Currency;
  /** Only a customer has a price list. */
  isCustomer: boolean;
}

/** A contact's price list and their "no VAT" switch, for the contact form. */
export function ContactPriceFields<Values extends FieldValues>({
  form,
  names,
  currency,
  isCustomer,
}: ContactPriceFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { usesVat } = useTrade();
  return (
    <>
      {isCustomer && <PriceListField<Values> form={form} name={names.list} currency={currency} />}
      {usesVat && (
        <SwitchField<Values>
          form={form}
          name={names.noVat}
          label={t("prices.noVat")}
          hint={t("prices.noVatHint")}
        />
      )}
    </>
  );
}

const [OWN_PRICES, NEW_LIST] = [0, -1];

function PriceListField<Values extends FieldValues>({
  currency,
  ...binding
}: Binding<Values, number | null> & { currency: Currency }): ReactElement {
  const { t } = useTranslation();
  const summaryOf = useListSummary();
  const { value, onChange, error } = useField<Values, number | null>(binding);
  const { data: lists = [] } = useLedgerQuery(groupLists);
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Select
        label={t("prices.lists.one")}
        error={error}
        options={[
          { value: OWN_PRICES, label: t("prices.lists.none") },
          ...lists
            .filter((list) => list.currency === currency || list.id === value)
            .map((list) => ({ value: list.id, label: list.name, detail: summaryOf(list) })),
          { value: NEW_LIST, label: t("prices.lists.new"), icon: "plus" },
        ]}
        value={value ?? OWN_PRICES}
        onChange={(id) => (id === NEW_LIST ? setAdding(true) : onChange(id === OWN_PRICES ? null : id))}
      />
      {adding && <ListSheet list={{ currency }} onSaved={onChange} onClose={() => setAdding(false)} />}
    </>
  );
}
