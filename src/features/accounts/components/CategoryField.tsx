import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { BUILT_IN_CATEGORIES, ownCategories } from "@/ledger/accounts/categories";
import type { MoneyDirection } from "@/ledger/payments/model";
import { fold } from "@/ledger/text/search";
import { PickerSheet, Text, type PickerOption } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { PickerButton, useField, type Binding } from "@/shared/form";
import { categoryName } from "@/shared/format/categoryName";
import type { EntryValues } from "../validation";

type CategoryFieldProps = Binding<EntryValues, string | null> & { direction: MoneyDirection };

/** The built-in categories and the owner's own. A name that is neither is offered as a new one. */
export function CategoryField({ direction, ...binding }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<EntryValues, string | null>(binding);
  const own = useLedgerQuery(ownCategories, direction).data ?? [];
  // Null while the sheet is closed.
  const [typed, setTyped] = useState<string | null>(null);

  const name = typed?.trim() ?? "";
  const options: PickerOption<string>[] = [...BUILT_IN_CATEGORIES[direction], ...own]
    .map((category) => ({ value: category, label: categoryName(t, category) }))
    .filter(({ label }) => fold(label).includes(fold(name)));
  if (name && !options.some(({ label }) => fold(label) === fold(name)))
    options.push({ value: name, label: t("accounts.entry.addCategory", { name }), icon: "plus" });

  return (
    <>
      <PickerButton
        label={t("common.category")}
        placeholder={t("accounts.entry.optional")}
        text={value && categoryName(t, value)}
        error={error}
        onClear={() => onChange(null)}
        onPress={() => {
          Keyboard.dismiss();
          setTyped("");
        }}
      />
      <PickerSheet
        visible={typed !== null}
        onClose={() => setTyped(null)}
        title={t("common.category")}
        options={options}
        value={value}
        onSelect={onChange}
        search={{ text: typed ?? "", onChange: setTyped }}
        footer={
          <Text variant="meta" align="center">
            {t("accounts.entry.findCategory")}
          </Text>
        }
      />
    </>
  );
}
