import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { WAITING_STATUSES, type WaitingCounts } from "@/ledger/documents/list";
import type { Unfinished } from "@/ledger/documents/unfinished";
import { kindName } from "@/shared/business/papers";
import { Card, ChipBar, Row, Rows, Text } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import { openNewDocument } from "../routes";
import { changeFilter } from "./useFilter";

/** Shortcuts to the documents that wait for the owner. */
export function WaitingCards({ counts }: { counts: WaitingCounts }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const statuses = WAITING_STATUSES.filter((status) => counts[status] > 0);
  if (statuses.length === 0) return null;
  return (
    <ChipBar>
      {statuses.map((status) => (
        <Card key={status} style={styles.card} onPress={() => changeFilter({ status })}>
          <Text variant="caption">{t(`documents.statuses.${status}`)}</Text>
          <Text variant="figure" color={status === "overdue" ? "danger" : "text"}>
            {format.count(counts[status])}
          </Text>
        </Card>
      ))}
    </ChipBar>
  );
}

export function UnfinishedRows({ works }: { works: readonly Unfinished[] }): ReactElement | null {
  const { t } = useTranslation();
  if (works.length === 0) return null;
  return (
    <Rows>
      {works.map((work) => (
        <Row
          key={work.key}
          icon="pencil-outline"
          tone="warning"
          title={[kindName(t, work), work.contactName].filter(Boolean).join(" · ")}
          meta={[t("documents.list.unfinished"), t("documents.lineCount", { count: work.lineCount })].join(
            " · ",
          )}
          onPress={() => openNewDocument(work, work.key)}
        />
      ))}
    </Rows>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingHorizontal: space.md, paddingVertical: space.sm },
});
