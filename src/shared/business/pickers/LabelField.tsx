import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { labelsInUse } from "@/ledger/products/list";
import type { ProductKind } from "@/ledger/products/model";
import { fold } from "@/ledger/text/search";
import { Chip, ChipBar } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { TextField, useField, type Binding } from "@/shared/form";

const USUAL_UNITS = {
  product: ["piece", "kilogram", "litre", "metre", "box"],
  service: ["hour", "day"],
} as const;

const MOST_SUGGESTIONS = 12;

interface LabelFieldProps<Values extends FieldValues> extends Binding<Values, string> {
  of: "category" | "unit";
  kind: ProductKind;
}

/** A product's unit or category. What other products use is one tap away, so that one is not spelled two ways. */
export function LabelField<Values extends FieldValues>({
  of,
  kind,
  ...binding
}: LabelFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useField<Values, string>(binding);
  const { data: used = [] } = useLedgerQuery(labelsInUse, of);
  const isUnit = of === "unit";
  const typed = value.trim();
  const usual = isUnit ? USUAL_UNITS[kind].map((each) => t(`products.units.${each}`)) : [];
  const known = [...new Set([...used, ...usual])];
  const suggestions = known.includes(typed)
    ? known
    : known.filter((each) => fold(each).includes(fold(typed)));
  return (
    <View>
      <TextField<Values>
        {...binding}
        label={t(isUnit ? "products.unit" : "common.category")}
        autoCapitalize={isUnit ? "none" : "sentences"}
      />
      {suggestions.length > 0 && (
        <ChipBar>
          {suggestions.slice(0, MOST_SUGGESTIONS).map((each) => (
            <Chip key={each} label={each} selected={each === typed} onPress={() => onChange(each)} />
          ))}
        </ChipBar>
      )}
    </View>
  );
}
