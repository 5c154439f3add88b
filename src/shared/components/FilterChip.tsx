import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "./Chips";
import { PickerSheet, type PickerOption } from "./PickerSheet";

interface FilterChipProps<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  /** Null is all of them. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** Narrows a list to one of several values. */
export function FilterChip<Value>({ label, options, value, onChange }: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        kind="picker"
        label={chosen ?? label}
        accessibilityLabel={t("form.labelled", { label, value: chosen ?? t("common.all") })}
        selected={value !== null}
        onPress={() => setOpen(true)}
      />
      <PickerSheet<Value | null>
        visible={open}
        onClose={() => setOpen(false)}
        title={label}
        options={[{ value: null, label: t("common.all") }, ...options]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
