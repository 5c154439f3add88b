import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { recentImports } from "@/ledger/import/trace";
import { Button, Row, Rows, Section } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useUndoImport } from "../hooks/useUndoImport";
import { TARGET_NAMES } from "../subjects";

export function RecentImports(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: imports } = useLedgerQuery(recentImports);
  const { undo, busy } = useUndoImport();
  if (!imports?.length) return null;
  return (
    <Section title={t("import.recent")}>
      <Rows>
        {imports.map(({ id, date, target, fileName, added, updated }) => (
          <Row
            key={id}
            title={fileName || t(TARGET_NAMES[target])}
            meta={`${t(TARGET_NAMES[target])} · ${format.shortDate(date)}\n${t("import.summary", {
              added: format.count(added),
              updated: format.count(updated),
            })}`}
            action={
              <Button
                compact
                variant="plain"
                label={t("common.undo")}
                disabled={busy}
                onPress={() => undo(id)}
              />
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
