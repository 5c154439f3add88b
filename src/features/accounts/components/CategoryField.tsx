import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { categoriesToOffer, countsInEarnings } from "@/ledger/accounts/categories";
import type { MoneyDirection } from "@/ledger/payments/model";
import { fold } from "@/ledger/text/search";
import { Chip, Field, PickerSheet, Text, type PickerOption } from "@/shared/components";
import { useLedgerQuery, useTrade } from "@/shared/data";
import { useField, type Binding } from "@/shared/form";
import { categoryName } from "@/shared/format/categoryName";
import { space } from "@/shared/theme";
import type { MoneyValues } from "../validation";

const MOST_CHIPS = 6;

type CategoryFieldProps = Binding<MoneyValues, string | null> & {
  direction: MoneyDirection;
  /** Money with a contact pays a debt, whatever its category. */
  hasContact: boolean;
};

/** The usual categories as chips, and all others behind the last. A second tap takes the choice back. */
export function CategoryField({ direction, hasContact, ...binding }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { usesVat, keepsStock } = useTrade();
  const { value, onChange, error } = useField<MoneyValues, string | null>(binding);
  const { data = [] } = useLedgerQuery(categoriesToOffer, direction, { keepPrevious: false });
  const [open, setOpen] = useState(false);

  const all = data.filter((category) => usesVat || category !== "vat");
  const usual = all
    .filter((category, at) => keepsStock || category !== "goods" || at === 0)
    .slice(0, MOST_CHIPS);
  const chips = value === null || usual.includes(value) ? usual : [...usual, value];
  const isLeftOut = !hasContact && !countsInEarnings(direction, value);
  return (
    <Field
      label={t("common.category")}
      error={error}
      hint={
        isLeftOut ? t(value ? "accounts.form.notInEarnings" : "accounts.form.incomeNeedsCategory") : undefined
      }
    >
      <View style={styles.chips}>
        {chips.map((category) => (
          <Chip
            key={category}
            kind="checkbox"
            label={categoryName(t, category)}
            selected={category === value}
            onPress={() => onChange(category === value ? null : category)}
          />
        ))}
        <Chip
          kind="picker"
          label={t("accounts.form.otherCategory")}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
        />
      </View>
      {open && (
        <CategorySheet categories={all} value={value} onSelect={onChange} onClose={() => setOpen(false)} />
      )}
    </Field>
  );
}

interface CategorySheetProps {
  categories: string[];
  value: string | null;
  onSelect: (category: string) => void;
  onClose: () => void;
}

/** A name that is not among them is offered as a new one. */
function CategorySheet({ categories, ...sheet }: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const name = typed.trim();
  const options: PickerOption<string>[] = categories
    .map((category) => ({ value: category, label: categoryName(t, category) }))
    .filter(({ label }) => fold(label).includes(fold(name)));
  if (name && !options.some(({ label }) => fold(label) === fold(name)))
    options.push({ value: name, label: t("accounts.form.addCategory", { name }), icon: "plus" });
  return (
    <PickerSheet
      {...sheet}
      visible
      title={t("common.category")}
      options={options}
      search={{ text: typed, onChange: setTyped }}
      footer={
        <Text variant="meta" align="center">
          {t("accounts.form.findCategory")}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm } });
