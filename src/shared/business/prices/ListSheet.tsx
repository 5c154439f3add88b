import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { savePriceList, type PriceList } from "@/ledger/prices/lists";
import { useLedgerOperation, useShop } from "@/shared/data";
import { CurrencyField, FormSheet, PercentField, rules, TextField, useAppForm } from "@/shared/form";

const schema = z.object({
  name: rules.text(),
  currency: rules.choice<string>(),
  percent: rules.percent().nullable(),
});

interface ListSheetProps {
  /** A list to change, or with only a currency the one that a new list must have. */
  list?: Partial<PriceList>;
  onSaved?: (id: number) => void;
  onClose: () => void;
}

/** The name and the percentage of a group's price list. It is open while mounted. */
export function ListSheet({ list = {}, onSaved, onClose }: ListSheetProps): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useShop();
  const form = useAppForm(schema, {
    name: list.name ?? "",
    currency: list.currency ?? baseCurrency,
    percent: list.percent || null,
  });
  // A percentage comes off the products' own prices, which are in the base currency.
  const takesPercent = useWatch({ control: form.control, name: "currency" }) === baseCurrency;
  const saveList = useLedgerOperation(savePriceList);

  async function save({ percent, ...fields }: z.output<typeof schema>): Promise<void> {
    const id = await saveList.run({ ...fields, id: list.id, percent: (takesPercent && percent) || 0 });
    onClose();
    onSaved?.(id);
  }

  return (
    <FormSheet
      form={form}
      title={t(list.id ? "prices.lists.edit" : "prices.lists.new")}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t("common.name")}
        placeholder={t("prices.lists.nameExample")}
        autoFocus={!list.id}
      />
      {takesPercent && (
        <PercentField
          form={form}
          name="percent"
          label={t("lines.discount")}
          hint={t("prices.lists.percentHint")}
          placeholder="0"
        />
      )}
      {!list.currency && <CurrencyField form={form} name="currency" label={t("common.currency")} />}
    </FormSheet>
  );
}
