import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FREE_LIMIT, planUsage } from "@/ledger/business/plan";
import { hasName, type ImportTarget, type PreviewRow } from "@/ledger/import/model";
import type { Source } from "@/ledger/import/open";
import type { Aspect } from "@/ledger/import/plan";
import type { MetRow } from "@/ledger/import/review";
import { WarehousePicker } from "@/shared/business/pickers";
import { Banner, Button, Chips, PagedList, ProgressBar, Rows, Screen, SwitchRow } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { ColumnsCard } from "./components/ColumnsCard";
import { MetRowView } from "./components/MetRowView";
import { Outcome } from "./components/Outcome";
import { PreviewRowView } from "./components/PreviewRowView";
import { ReadingBar } from "./components/ReadingBar";
import { SourceChoices } from "./components/SourceChoices";
import { SpellingChoices } from "./components/SpellingChoices";
import { TotalsCard } from "./components/TotalsCard";
import { UpdateChoices } from "./components/UpdateChoices";
import { confirmLabel } from "./confirmLabel";
import { useImport } from "./hooks/useImport";
import type { OpenedFile } from "./hooks/useOpenedFile";
import { usePreview, useReview, type Reading } from "./hooks/usePreview";
import { SUBJECTS } from "./subjects";

interface PreviewScreenProps {
  file: OpenedFile;
  target: ImportTarget;
  onSource: (source: Source) => void;
  onClose: () => void;
}

const GROUPS = ["leftOut", "updated", "fresh", "known"] as const;
type Group = (typeof GROUPS)[number];

export function PreviewScreen({ file, target, onSource, onClose }: PreviewScreenProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [reading, setReading] = useState<Reading>({ headings: file.headings, chosen: {}, rounds: false });
  const [warehouseId, setWarehouseId] = useState<number>();
  const [update, setUpdate] = useState<Aspect[]>(["prices"]);
  const [others, setOthers] = useState<number[]>([]);
  const [tapped, setTapped] = useState<Group>("leftOut");
  const destination = { target, warehouseId };
  const { start, progress, imported } = useImport(destination);
  const previewing = usePreview(file, destination, reading);
  const reviewing = useReview(previewing, reading, destination, others);
  const { data: usage } = useLedgerQuery(planUsage);
  const [preview, review] = [previewing.data, reviewing.data];
  const { items = [], leftOut = [], fresh = [], met = [], differing } = review ?? {};

  if (imported) {
    const withoutRoom = fresh.length - imported.added;
    return <Outcome {...{ target, imported, withoutRoom, leftOut }} onAnother={onClose} />;
  }

  const isUpdated = ({ changes }: MetRow): boolean => changes.some(({ aspect }) => update.includes(aspect));
  const rows: Record<Group, (PreviewRow | MetRow)[]> = {
    leftOut,
    updated: met.filter(isUpdated),
    fresh,
    known: met.filter((row) => !isUpdated(row)),
  };
  const groups = GROUPS.filter((each) => rows[each].length > 0);
  const group = groups.includes(tapped) ? tapped : (groups[0] ?? "fresh");
  const room = usage?.isPro === 0 ? Math.max(0, FREE_LIMIT - usage[file.kind]) : Infinity;
  const intent = {
    added: Math.min(fresh.length, room),
    updated: rows.updated.length,
    overLimit: fresh.length > room,
    onlyPrices: update.every((aspect) => aspect === "prices" || !differing?.[aspect]),
  };
  const failed = previewing.error ? previewing : reviewing;
  const isReading = !failed.error && (!review || reviewing.isStale);
  const named = hasName(reading.headings.match);
  const isReady = !!review && !isReading && !failed.error && named;
  const canRound = reading.rounds || leftOut.some(({ problem }) => problem.cause === "tooManyDecimals");

  return (
    <Screen
      title={t(`import.titles.${SUBJECTS[target]}`)}
      subtitle={file.name}
      icon="table-arrow-down"
      scroll={false}
      back={progress ? false : onClose}
      footer={
        <>
          {progress && <ProgressBar label={t("import.importing")} {...progress} />}
          {isReading && review && (
            <ProgressBar label={t("import.reading")} done={previewing.percent} total={100} />
          )}
          <Button
            label={
              progress
                ? t("import.importing")
                : isReady
                  ? confirmLabel(t, format, intent)
                  : t("shell.more.import")
            }
            busy={progress !== null}
            disabled={!isReady || !usage || intent.added + intent.updated === 0}
            onPress={() => start({ items, update, addAtMost: intent.added, fileName: file.name })}
          />
        </>
      }
    >
      <PagedList
        query={{ ...failed, data: failed.error ? undefined : rows[group] }}
        keyOf={({ row }) => row}
        header={
          <>
            {intent.overLimit && (
              <Banner
                kind="warning"
                message={t("import.overLimit", { rows: format.count(fresh.length), room })}
                action={{
                  label: t("upgrade.title"),
                  onPress: () => router.navigate(`/upgrade?reason=${file.kind}`),
                }}
              />
            )}
            {!named && <Banner kind="warning" message={t("import.nameNeeded")} />}
            <SourceChoices file={file} onChange={onSource} />
            {isReading && !review && <ReadingBar percent={previewing.percent} />}
            {preview && review && named && (
              <TotalsCard
                totals={preview.totals}
                leftOut={preview.rows.length - preview.totals.count}
                target={target}
              />
            )}
            {preview && (
              <SpellingChoices
                spelling={preview.spelling}
                onChange={(chosen) => setReading({ ...reading, chosen: { ...reading.chosen, ...chosen } })}
              />
            )}
            {canRound && (
              <Rows>
                <SwitchRow
                  title={t("import.round")}
                  checked={reading.rounds}
                  onChange={(rounds) => setReading({ ...reading, rounds })}
                />
              </Rows>
            )}
            <ColumnsCard
              file={file}
              unused={preview?.unused ?? []}
              headings={reading.headings}
              onChange={(headings) => setReading({ ...reading, headings })}
            />
            {reading.headings.match.stock && (
              <WarehousePicker value={warehouseId ?? null} onChange={({ id }) => setWarehouseId(id)} />
            )}
            {differing && <UpdateChoices differing={differing} value={update} onChange={setUpdate} />}
            {groups.length > 0 && (
              <Chips
                label={t("import.rows")}
                options={groups.map((value) => ({
                  value,
                  label: t("form.labelled", {
                    label: t(`import.${value}`),
                    value: format.count(rows[value].length),
                  }),
                }))}
                value={group}
                onChange={setTapped}
              />
            )}
          </>
        }
        renderRow={(row) =>
          "record" in row ? (
            <MetRowView row={row} update={update} onAddAsNew={() => setOthers([...others, row.row])} />
          ) : (
            <PreviewRowView row={row} />
          )
        }
        empty={null}
      />
    </Screen>
  );
}
