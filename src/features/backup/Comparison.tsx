import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { StagedBackup } from "@/ledger/backup/shelf";
import { COUNTED, type BookSummary } from "@/ledger/backup/summary";
import { Card, Divider, Text } from "@/shared/components";
import { useShelf } from "@/shared/data/useShelf";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";

/** What the backup holds, beside what it would replace. */
export function Comparison({ exportDate, incoming, current }: StagedBackup): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useShelf();
  const sides = [
    {
      heading: t(exportDate ? "backup.restore.inFile" : "backup.restore.repaired"),
      date: exportDate ?? today,
      books: incoming,
    },
    ...(current ? [{ heading: t("backup.restore.onDevice"), date: today, books: current }] : []),
  ];

  function line(label: string, valueOf: (books: BookSummary, date: string) => string): ReactElement {
    const cells = sides.map(({ heading, books, date }) => ({ heading, value: valueOf(books, date) }));
    const spoken = [label, ...cells.map(({ heading, value }) => `${heading}: ${value}`)].join(". ");
    return (
      <View key={label} accessible role="group" aria-label={spoken} style={styles.line}>
        <Text color="secondary" style={styles.cell}>
          {label}
        </Text>
        {cells.map(({ heading, value }, at) => (
          <Text key={heading} variant={at === 0 ? "row" : "body"} align="end" style={styles.cell}>
            {value}
          </Text>
        ))}
      </View>
    );
  }

  return (
    <Card>
      <View aria-hidden style={styles.line}>
        <View style={styles.cell} />
        {sides.map(({ heading }) => (
          <Text key={heading} variant="caption" align="end" style={styles.cell}>
            {heading}
          </Text>
        ))}
      </View>
      {line(t("backup.restore.business"), ({ name }) => name)}
      {line(t("common.date"), (_, date) => format.date(date))}
      <Divider />
      {COUNTED.map((kind) => line(t(`safety.loss.kinds.${kind}`), (books) => format.count(books[kind])))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: space.sm },
  cell: { flex: 1 },
});
