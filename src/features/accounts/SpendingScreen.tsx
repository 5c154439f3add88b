import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spending, type Spending } from "@/ledger/accounts/spending";
import { HUNDRED_PERCENT, roundedRatio } from "@/ledger/money/units";
import {
  Amount,
  Card,
  Detail,
  Divider,
  EmptyState,
  ProgressBar,
  QueryView,
  Screen,
  Text,
} from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { PeriodPicker } from "@/shared/form";
import { usePeriod } from "@/shared/form/useRunningPeriod";
import { categoryName } from "@/shared/format/categoryName";
import { space } from "@/shared/theme";
import { useVoice } from "./hooks/useVoice";

const ONE_PERCENT = HUNDRED_PERCENT / 100;

export function SpendingScreen(): ReactElement {
  const { t } = useVoice();
  const [period, setPeriod] = usePeriod("thisMonth");
  const query = useLedgerQuery(spending, period);
  return (
    <Screen
      title={t("accounts.spending.title")}
      icon="chart-bar"
      toolbar={<PeriodPicker value={period} onChange={setPeriod} stepsFrom="thisMonth" />}
    >
      <QueryView query={query}>
        {(currencies) =>
          currencies.length === 0 ? (
            <EmptyState icon="chart-bar" title={t("accounts.spending.none")} />
          ) : (
            currencies.map((each) => <Shares key={each.currency} {...each} />)
          )
        }
      </QueryView>
    </Screen>
  );
}

/** Bars that lie on their side, so that any number of categories keep their whole names. */
function Shares({ currency, total, shares }: Spending): ReactElement {
  const { t, format } = useVoice();
  return (
    <Card>
      <View accessible role="group">
        <Text variant="caption">{t("accounts.spending.total")}</Text>
        <Amount variant="display" value={total} currency={currency} />
      </View>
      <Divider />
      {shares.map(({ category, purpose, amount }) => {
        const name =
          category === null ? t(`accounts.purposes.${purpose ?? "otherOut"}`) : categoryName(t, category);
        const percent = format.percent(roundedRatio([amount, 100], total) * ONE_PERCENT);
        return (
          <View key={`${purpose} ${category}`} style={styles.share}>
            <Detail label={name} value={<Amount value={amount} currency={currency} />} />
            <View style={styles.line}>
              <View style={styles.fill}>
                <ProgressBar label={name} done={amount} total={total} />
              </View>
              <Text variant="meta" align="end" style={styles.percent}>
                {percent}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  percent: { minWidth: 48 },
  share: { gap: space.xs },
});
