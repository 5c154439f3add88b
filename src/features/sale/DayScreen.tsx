import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { addDays, isIsoDate, type IsoDate } from "@/ledger/dates/calendar";
import { dayOfSales, type SaleOfDay } from "@/ledger/till/day";
import { Amount, EmptyState, IconButton, PagedList, Row, Screen } from "@/shared/components";
import { useBook, useLedgerPages } from "@/shared/data";
import { DateInput } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { DayFigures } from "./components/DayFigures";

/** A day at the till: what was sold, where the money went, and what was left on credit. */
export function DayScreen(): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const linked = useLocalSearchParams<{ date?: string }>().date;
  const [chosen, setChosen] = useState<IsoDate | null>(linked && isIsoDate(linked) ? linked : null);
  const date = chosen ?? today;
  const sales = useLedgerPages(dayOfSales, { date });
  const summary = sales.firstPage?.summary;

  return (
    <Screen
      title={t(date === today ? "sale.day.today" : "sale.day.title")}
      icon="cash-register"
      scroll={false}
      footer={
        <View style={styles.days}>
          <IconButton
            repeatable
            icon="chevron-left"
            label={t("sale.day.before")}
            onPress={() => setChosen(addDays(date, -1))}
          />
          <DateInput
            label={t("common.date")}
            value={date}
            max={today}
            onChange={setChosen}
            style={styles.date}
          />
          <IconButton
            repeatable
            icon="chevron-right"
            label={t("sale.day.after")}
            disabled={date >= today}
            onPress={() => setChosen(addDays(date, 1))}
          />
        </View>
      }
    >
      <PagedList
        query={sales}
        keyOf={({ id }) => id}
        header={summary && <DayFigures summary={summary} />}
        renderRow={(sale) => <SaleRow sale={sale} />}
        empty={
          <EmptyState
            icon="cart-outline"
            title={t("sale.day.none")}
            action={
              date === today ? { label: t("sale.title"), onPress: () => router.navigate("/sale") } : undefined
            }
          />
        }
      />
    </Screen>
  );
}

function SaleRow({ sale }: { sale: SaleOfDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, type, state, number, contactName, items, accounts, onCredit, total, currency } = sale;
  const isCancelled = state === "cancelled";
  return (
    <Row
      title={contactName ?? items.join(", ")}
      meta={[format.code(number), ...accounts].join(" · ")}
      pill={
        isCancelled
          ? { label: t("documents.statuses.cancelled") }
          : type === "return" && { label: t("sale.day.return") }
      }
      value={
        <Amount value={type === "return" ? 0 - total : total} currency={currency} struck={isCancelled} />
      }
      valueMeta={
        onCredit === 0
          ? undefined
          : onCredit === total
            ? t("sale.onCredit")
            : t("sale.day.partOnCredit", { amount: format.money(onCredit, currency) })
      }
      onPress={() => router.navigate(`/documents/${id}`)}
    />
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", alignItems: "flex-end" },
  date: { flex: 1 },
});
