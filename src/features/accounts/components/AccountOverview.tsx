import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { AccountFlow } from "@/ledger/accounts/period";
import type { AccountDetails } from "@/ledger/accounts/queries";
import type { Period } from "@/ledger/dates/calendar";
import { ActionTiles, Amount, Banner, Card, Summary, Text } from "@/shared/components";
import { useTrade } from "@/shared/data";
import { PeriodPicker } from "@/shared/form";
import { space } from "@/shared/theme";
import { useVoice } from "../hooks/useVoice";
import { COUNT_ICONS } from "./look";

export function BalanceHero({ account }: { account: AccountDetails }): ReactElement {
  const { t, format } = useVoice();
  const { balance, currency, lastCountOn } = account;
  return (
    <View accessible role="group" style={styles.hero}>
      <Amount variant="display" color="onGradient" value={balance} currency={currency} />
      <Text variant="meta" color="onGradient" align="center">
        {lastCountOn ? t("accounts.count.last", { date: format.date(lastCountOn) }) : t("common.balance")}
      </Text>
    </View>
  );
}

interface AccountOverviewProps {
  flow: AccountFlow;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

export function AccountOverview({ flow, period, onPeriodChange }: AccountOverviewProps): ReactElement {
  const { t, format } = useVoice();
  const { manyAccounts } = useTrade();
  const { id, kind, currency, balance, archived } = flow.account;
  return (
    <>
      {!!archived && <Banner message={t("accounts.archivedNote")} />}
      {balance < 0 && (
        <Banner kind="warning" title={t("common.belowZero")} message={t(`accounts.negativeNote.${kind}`)} />
      )}
      <ActionTiles
        actions={[
          !archived && {
            icon: COUNT_ICONS[kind],
            label: t(`accounts.count.title.${kind}`),
            onPress: () => router.navigate(`/accounts/close?accountId=${id}`),
          },
          !archived &&
            manyAccounts && {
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
      <Card style={styles.flow}>
        <PeriodPicker value={period} onChange={onPeriodChange} stepsFrom="thisMonth" />
        <Summary
          figures={[
            { caption: t("accounts.money.in"), value: format.money(flow.moneyIn, currency) },
            { caption: t("accounts.money.out"), value: format.money(flow.moneyOut, currency) },
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", marginTop: -space.sm },
  flow: { gap: 0, paddingTop: space.xs, paddingBottom: space.md },
});
