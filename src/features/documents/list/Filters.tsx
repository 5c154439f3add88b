import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SIDES } from "@/ledger/contacts/model";
import { LIST_STATUSES } from "@/ledger/documents/list";
import { DOCUMENT_TYPES } from "@/ledger/documents/model";
import { kindName } from "@/shared/business/papers";
import { Chip, ChipBar, FilterChip } from "@/shared/components";
import { PeriodPicker } from "@/shared/form";
import { changeFilter, type Filter } from "./useFilter";

export function Filters({ filter }: { filter: Filter }): ReactElement {
  const { t } = useTranslation();
  const { from, to } = filter;
  return (
    <ChipBar>
      <FilterChip
        label={t("documents.list.status")}
        options={LIST_STATUSES.map((value) => ({ value, label: t(`documents.statuses.${value}`) }))}
        value={filter.status ?? null}
        onChange={(status) => changeFilter({ status: status ?? undefined })}
      />
      <FilterChip
        label={t("documents.list.type")}
        options={DOCUMENT_TYPES.map((type) => ({
          value: type,
          label: kindName(t, { type, side: filter.side ?? "sale" }),
        }))}
        value={filter.type ?? null}
        onChange={(type) => changeFilter({ type: type ?? undefined })}
      />
      <PeriodPicker
        value={from && to ? { from, to } : null}
        onChange={changeFilter}
        onAllTime={() => changeFilter({ from: undefined, to: undefined })}
      />
      {SIDES.map((side) => (
        <Chip
          key={side}
          kind="checkbox"
          label={t(`documents.directions.${side}`)}
          selected={filter.side === side}
          onPress={() => changeFilter({ side: filter.side === side ? undefined : side })}
        />
      ))}
    </ChipBar>
  );
}
