import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { lastCount } from "@/ledger/accounts/count";
import type { Account } from "@/ledger/accounts/model";
import { accountFlow } from "@/ledger/accounts/period";
import type { Period } from "@/ledger/dates/calendar";
import type { Money } from "@/ledger/money/units";
import { LineChart } from "@/shared/charts";
import { ActionTiles, Amount, Banner, Card, QueryView, Summary, Text } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { PeriodPicker } from "@/shared/form";
import { useVoice } from "../hooks/useVoice";
import { COUNT_ICONS } from "./look";

const CHART_HEIGHT = 88;

interface AccountOverviewProps {
  account: Account;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

export function AccountOverview({ account, period, onPeriodChange }: AccountOverviewProps): ReactElement {
  const { t, format } = useVoice();
  const { id, kind, currency, balance, archived } = account;
  const flow = useLedgerQuery(accountFlow, { accountId: id, ...period });
  const count = useLedgerQuery(lastCount, id).data;
  const money = (amount: Money): string => format.money(amount, currency);

  return (
    <>
      {!!archived && <Banner message={t("accounts.archivedNote")} />}
      {balance < 0 && (
        <Banner kind="warning" title={t("accounts.negative")} message={t(`accounts.negativeNote.${kind}`)} />
      )}
      <Card>
        <View accessible role="group">
          <Text variant="caption">{t("common.balance")}</Text>
          <Amount
            variant="display"
            value={balance}
            currency={currency}
            color={balance < 0 ? "danger" : "text"}
          />
          {count && <Text variant="meta">{t("accounts.count.last", { date: format.date(count.date) })}</Text>}
        </View>
        <PeriodPicker value={period} onChange={onPeriodChange} />
        <QueryView query={flow}>
          {({ opening, moneyIn, moneyOut, closing, points, days }) => (
            <>
              <Summary
                figures={[
                  { caption: t("accounts.money.in"), value: money(moneyIn) },
                  { caption: t("accounts.money.out"), value: money(moneyOut) },
                ]}
              />
              {days.length > 0 && (
                <LineChart
                  points={points}
                  height={CHART_HEIGHT}
                  formatValue={money}
                  summary={t("accounts.chartSummary", { from: money(opening), to: money(closing) })}
                />
              )}
            </>
          )}
        </QueryView>
      </Card>
      <ActionTiles
        actions={[
          !archived && {
            icon: COUNT_ICONS[kind],
            label: t(`accounts.count.title.${kind}`),
            onPress: () => router.navigate(`/accounts/close?accountId=${id}`),
          },
          !archived && {
            icon: "swap-horizontal",
            label: t("accounts.transfer.title"),
            onPress: () => router.navigate(`/accounts/transfer?accountId=${id}`),
          },
          {
            icon: "book-open-outline",
            label: t("accounts.cashBook.title"),
            onPress: () => router.navigate(`/accounts/${id}/cash-book?from=${period.from}&to=${period.to}`),
          },
        ]}
      />
    </>
  );
}
