import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Aspect } from "@/ledger/import/plan";
import type { MetRow } from "@/ledger/import/review";
import { Button, Icon, Row, Text } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import { fieldLabel, fieldText } from "../wording";

interface MetRowViewProps {
  row: MetRow;
  update: readonly Aspect[];
  onAddAsNew: () => void;
}

/** A row that the book has, with the old and the new side by side where they differ. */
export function MetRowView({ row, update, onAddAsNew }: MetRowViewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const { record, item, isLoose, changes } = row;
  return (
    <View>
      <Row
        title={record.name}
        meta={[t("import.row", { row: row.row }), item.name !== record.name && item.name]
          .filter(Boolean)
          .join(" · ")}
        action={
          isLoose && <Button compact variant="plain" label={t("import.addAsNew")} onPress={onAddAsNew} />
        }
      />
      {changes.map(({ aspect, field, ...values }) => {
        const [before, after] = [values.before, values.after].map((value) =>
          value === null
            ? t("import.empty")
            : fieldText(format, field, value, record.currency ?? baseCurrency),
        );
        const words = { label: fieldLabel(t, field), before, after };
        return update.includes(aspect) ? (
          <View
            key={field}
            accessible
            role="group"
            aria-label={t("import.becomes", words)}
            style={styles.line}
          >
            <Text color="secondary" style={styles.label}>
              {words.label}
            </Text>
            <View style={styles.values}>
              <Text color="muted">{before}</Text>
              <Icon name="arrow-right" size={16} color="muted" />
              <Text variant="row">{after}</Text>
            </View>
          </View>
        ) : (
          <Text key={field} variant="meta" style={styles.line}>
            {t("import.stays", words)}
          </Text>
        );
      })}
    </View>
  );
}

const SIDE_BY_SIDE = {
  flexDirection: "row",
  flexWrap: "wrap",
  alignItems: "center",
  columnGap: space.sm,
} as const;

const styles = StyleSheet.create({
  line: { ...SIDE_BY_SIDE, justifyContent: "flex-end", paddingHorizontal: space.md, paddingBottom: space.sm },
  label: { flexGrow: 1 },
  values: { ...SIDE_BY_SIDE, flexShrink: 1, justifyContent: "flex-end" },
});
