import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { addDays } from "@/ledger/dates/calendar";
import type { Money } from "@/ledger/money/units";
import type { TodayFigures } from "@/ledger/today/queries";
import { TREND_DAYS, type Trend } from "@/ledger/today/trend";
import { LineChart } from "@/shared/charts";
import { Amount, Button, Card, Chips, Pill, Text } from "@/shared/components";
import { useBook, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import { baseFirst } from "../baseFirst";

const CHART_HEIGHT = 88;

/** What customers owed on each of the last 30 days, one currency at a time. */
export function TrendCard({ figures }: { figures: TodayFigures }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const [chosen, choose] = useState(baseCurrency);
  const trends = baseFirst(figures.trend, baseCurrency);
  const trend = trends.find(({ currency }) => currency === chosen) ?? trends[0];

  if (!trend) {
    return (
      <Card testID="trend" style={styles.card}>
        <Text variant="caption">{t("today.trend")}</Text>
        <Text color="secondary">{t("today.trendEmpty")}</Text>
        {!figures.hasContacts && (
          <Button
            compact
            variant="secondary"
            icon="account-plus-outline"
            label={t("today.addDebtor")}
            onPress={() => router.navigate("/contacts/new?type=customer")}
          />
        )}
      </Card>
    );
  }
  return (
    <Card testID="trend" style={styles.card}>
      <TrendLine {...trend} />
      {trends.length > 1 && (
        <Chips
          label={t("common.currency")}
          value={trend.currency}
          onChange={choose}
          options={trends.map(({ currency, amounts }) => ({
            value: currency,
            label: format.money(amounts.at(-1) ?? 0, currency),
          }))}
        />
      )}
    </Card>
  );
}

function TrendLine({ currency, amounts }: Trend): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const money = (amount: Money): string => format.money(amount, currency);
  const [first = 0] = amounts;
  const last = amounts.at(-1) ?? 0;
  const rose = last > first;
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.figure}>
          <Text variant="caption">{t("today.trend")}</Text>
          <Amount variant="figure" value={last} currency={currency} />
        </View>
        {last !== first && (
          <Pill
            icon={rose ? "trending-up" : "trending-down"}
            tone={rose ? "accent" : "success"}
            label={t(rose ? "today.up" : "today.down", { amount: money(Math.abs(last - first)) })}
          />
        )}
      </View>
      <LineChart
        height={CHART_HEIGHT}
        points={amounts.map((value, at) => ({ date: addDays(today, at + 1 - TREND_DAYS), value }))}
        formatValue={money}
        summary={t("today.trendSummary", { from: money(first), to: money(last) })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  heading: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: space.xs },
  figure: { maxWidth: "100%", gap: 2 },
});
