import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SIDES } from "@/ledger/contacts/model";
import { LIST_STATUSES, WAITING_STATUSES, type WaitingCounts } from "@/ledger/documents/list";
import { DOCUMENT_TYPES } from "@/ledger/documents/model";
import { kindName } from "@/shared/business/papers";
import { Chip, ChipBar, FilterChip } from "@/shared/components";
import { PeriodPicker } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { useOfferedKind } from "../offered";
import { changeFilter, type Filter } from "./useFilter";

export function Filters({ filter, counts }: { filter: Filter; counts?: WaitingCounts }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffered = useOfferedKind();
  const { from, to } = filter;
  const waiting = filter.status ? [] : WAITING_STATUSES.filter((status) => counts?.[status]);
  const statuses = LIST_STATUSES.filter(
    (status) => status !== "uninvoiced" || isOffered({ type: "delivery" }),
  );
  return (
    <ChipBar>
      <FilterChip
        label={t("documents.list.status")}
        options={statuses.map((value) => ({
          value,
          label: value === "sent" ? t("documents.list.openQuotes") : t(`documents.statuses.${value}`),
        }))}
        value={filter.status ?? null}
        onChange={(status) => changeFilter({ status: status ?? undefined })}
      />
      <FilterChip
        label={t("common.type")}
        options={DOCUMENT_TYPES.filter((type) => isOffered({ type })).map((type) => ({
          value: type,
          label: kindName(t, { type, side: filter.side ?? "sale" }),
        }))}
        value={filter.type ?? null}
        onChange={(type) => changeFilter({ type: type ?? undefined })}
      />
      {waiting.map((status) => (
        <Chip
          key={status}
          label={`${t(`documents.statuses.${status}`)} · ${format.count(counts?.[status] ?? 0)}`}
          onPress={() => changeFilter({ status })}
        />
      ))}
      {!!counts?.repeating && (
        <Chip
          icon="repeat"
          label={t("documents.repeat.title")}
          onPress={() => router.navigate("/documents/repeats")}
        />
      )}
      <PeriodPicker
        value={from && to ? { from, to } : null}
        onChange={changeFilter}
        onAllTime={() => changeFilter({ from: undefined, to: undefined })}
      />
      {SIDES.map((side) => (
        <Chip
          key={side}
          kind="checkbox"
          label={t(`documents.sides.${side}`)}
          selected={filter.side === side}
          onPress={() => changeFilter({ side: filter.side === side ? undefined : side })}
        />
      ))}
    </ChipBar>
  );
}
