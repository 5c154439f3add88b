import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FREE_LIMIT, planUsage } from "@/ledger/business/plan";
import { hasName, type ImportTarget } from "@/ledger/import/model";
import type { Source } from "@/ledger/import/open";
import { Banner, Button, Chips, PagedList, ProgressBar, Screen, Text } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { WarehousePicker } from "@/shared/business/pickers";
import { ColumnsCard } from "./components/ColumnsCard";
import { Outcome } from "./components/Outcome";
import { PreviewRowView } from "./components/PreviewRowView";
import { ReadingBar } from "./components/ReadingBar";
import { SourceChoices } from "./components/SourceChoices";
import { SpellingChoices } from "./components/SpellingChoices";
import { TotalsCard } from "./components/TotalsCard";
import { useImport } from "./hooks/useImport";
import { GROUPS, usePreview, type Group, type Reading } from "./hooks/usePreview";
import type { OpenedFile } from "./hooks/useOpenedFile";
import { SUBJECTS } from "./subjects";

interface PreviewScreenProps {
  file: OpenedFile;
  target: ImportTarget;
  onSource: (source: Source) => void;
  onClose: () => void;
}

export function PreviewScreen({ file, target, onSource, onClose }: PreviewScreenProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind } = file;
  const [reading, setReading] = useState<Reading>({ headings: file.headings, chosen: {} });
  const [warehouseId, setWarehouseId] = useState<number>();
  const [tapped, setTapped] = useState<Group>("leftOut");
  const { start, progress, added } = useImport(target, warehouseId);
  const { match } = reading.headings;
  const named = hasName(match);
  const query = usePreview(file, target, reading);
  const { data: usage } = useLedgerQuery(planUsage);
  const preview = query.data;

  if (added !== undefined)
    return (
      <Outcome
        target={target}
        added={added}
        withoutRoom={(preview?.fresh.length ?? added) - added}
        leftOut={preview?.leftOut ?? []}
        onAnother={onClose}
      />
    );

  const groups = GROUPS.filter((each) => preview?.[each].length);
  const group = groups.includes(tapped) ? tapped : (groups[0] ?? "fresh");
  const fresh = preview?.fresh ?? [];
  const room = usage?.isPro === 0 ? Math.max(0, FREE_LIMIT - usage[kind]) : Infinity;
  const count = Math.min(fresh.length, room);
  const overLimit = fresh.length > room;

  function confirmLabel(): string {
    if (count === 0) return t(preview && !overLimit ? "import.nothingNew" : "shell.more.import");
    return t(overLimit ? "import.confirmFirst" : "import.confirm", { count });
  }

  return (
    <Screen
      title={t(`import.${SUBJECTS[target]}`)}
      subtitle={file.name}
      icon="table-arrow-down"
      scroll={false}
      back={progress ? false : onClose}
      footer={
        <>
          {progress && <ProgressBar label={t("import.importing")} {...progress} />}
          <Button
            label={progress ? t("import.importing") : confirmLabel()}
            busy={progress !== null}
            disabled={count === 0 || !usage}
            onPress={() => start(fresh.slice(0, count).flatMap(({ item }) => item ?? []))}
          />
        </>
      }
    >
      <PagedList
        query={{ ...query, data: preview?.[group] ?? (query.error ? undefined : []) }}
        keyOf={({ row }) => row}
        header={
          <>
            {overLimit && (
              <Banner
                kind="warning"
                message={t("import.overLimit", { rows: format.count(fresh.length), room })}
                action={{
                  label: t("shell.more.upgrade"),
                  onPress: () => router.navigate(`/upgrade?reason=${kind}`),
                }}
              />
            )}
            {!named && <Banner kind="warning" message={t("import.nameNeeded")} />}
            <SourceChoices file={file} onChange={onSource} />
            {!preview && !query.error && <ReadingBar percent={query.percent} />}
            {preview && named && <TotalsCard totals={preview.totals} target={target} />}
            <ColumnsCard
              file={file}
              unused={preview?.unused ?? []}
              headings={reading.headings}
              onChange={(headings) => setReading({ ...reading, headings })}
            />
            {preview && (
              <SpellingChoices
                spelling={preview.spelling}
                onChange={(chosen) => setReading({ ...reading, chosen: { ...reading.chosen, ...chosen } })}
              />
            )}
            {match.stock && (
              <WarehousePicker value={warehouseId ?? null} onChange={({ id }) => setWarehouseId(id)} />
            )}
            {preview && groups.length > 0 && (
              <Chips
                label={t("import.rows")}
                options={groups.map((value) => ({
                  value,
                  label: t("form.labelled", {
                    label: t(`import.${value}`),
                    value: format.count(preview[value].length),
                  }),
                }))}
                value={group}
                onChange={setTapped}
              />
            )}
            {group === "known" && <Text variant="meta">{t("import.knownHint")}</Text>}
          </>
        }
        renderRow={(row) => <PreviewRowView row={row} />}
        empty={null}
      />
    </Screen>
  );
}
