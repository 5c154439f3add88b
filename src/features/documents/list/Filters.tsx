import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIST_STATUSES } from "@/ledger/documents/list";
import { DIRECTIONS, DOCUMENT_TYPES } from "@/ledger/documents/model";
import { Chip, ChipBar, PickerSheet } from "@/shared/components";
import { PeriodPicker } from "@/shared/form";
import { kindName } from "../labels";
import { changeFilter, type Filter } from "./useFilter";

export function Filters({ filter }: { filter: Filter }): ReactElement {
  const { t } = useTranslation();
  const { from, to } = filter;
  return (
    <ChipBar>
      <ChoiceChip
        label={t("documents.list.status")}
        values={LIST_STATUSES}
        value={filter.status}
        nameOf={(status) => t(`documents.statuses.${status}`)}
        onChange={(status) => changeFilter({ status })}
      />
      <ChoiceChip
        label={t("documents.list.type")}
        values={DOCUMENT_TYPES}
        value={filter.type}
        nameOf={(type) => kindName(t, { type, direction: filter.direction ?? "sale" })}
        onChange={(type) => changeFilter({ type })}
      />
      <PeriodPicker
        value={from && to ? { from, to } : null}
        onChange={changeFilter}
        onAllTime={() => changeFilter({ from: undefined, to: undefined })}
      />
      {DIRECTIONS.map((direction) => (
        <Chip
          key={direction}
          kind="checkbox"
          label={t(`documents.directions.${direction}`)}
          selected={filter.direction === direction}
          onPress={() => changeFilter({ direction: filter.direction === direction ? undefined : direction })}
        />
      ))}
    </ChipBar>
  );
}

interface ChoiceChipProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value | undefined;
  nameOf: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

function ChoiceChip<Value>({ label, values, value, nameOf, onChange }: ChoiceChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = (choice: Value | undefined): string => (choice ? nameOf(choice) : t("common.all"));
  return (
    <>
      <Chip
        kind="picker"
        selected={!!value}
        label={value ? nameOf(value) : label}
        accessibilityLabel={t("form.labelled", { label, value: shown(value) })}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={label}
        options={[null, ...values].map((choice) => ({ value: choice, label: shown(choice ?? undefined) }))}
        value={value ?? null}
        onSelect={(choice) => onChange(choice ?? undefined)}
      />
    </>
  );
}
