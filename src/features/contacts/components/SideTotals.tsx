import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Side } from "@/ledger/contacts/model";
import { openTotalsOf } from "@/ledger/debts/aging";
import { Amount, Card, QueryView, Summary } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { space } from "@/shared/theme";

/** What a whole side owes, per currency. It shows only while something is open. */
export function SideTotals({ side }: { side: Side }): ReactElement | null {
  const { t } = useTranslation();
  const totals = useLedgerQuery(openTotalsOf, side, { keepPrevious: false });
  if (totals.error) return <QueryView query={totals} />;
  if (!totals.data?.length) return null;
  const figures = (["open", "overdue"] as const).map((figure) => ({
    caption: t(figure === "open" ? `collections.owed.${side}` : "collections.overdue"),
    value: totals.data.map((total) => (
      <Amount
        key={total.currency}
        variant="section"
        color={figure === "overdue" && total.overdue > 0 ? "danger" : "text"}
        value={total[figure]}
        currency={total.currency}
      />
    )),
  }));
  return (
    <Card style={styles.card} onPress={() => router.navigate(`/collections?side=${side}`)}>
      <Summary figures={figures} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 48, paddingHorizontal: space.md, paddingVertical: 6, marginVertical: -space.xs },
});
