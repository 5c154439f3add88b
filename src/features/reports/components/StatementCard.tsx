import { router } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Period } from "@/ledger/dates/calendar";
import type { Currency } from "@/ledger/money/currency";
import { Amount, Card, Detail, Divider, Icon, Text, Touchable } from "@/shared/components";
import { space } from "@/shared/theme";
import { behindRoute } from "../reports";
import type { Statement, StatementLine } from "../statements";

interface StatementCardProps {
  statement: Statement;
  period: Period;
  /** A result below zero is bad news. */
  warnsBelowZero?: boolean;
}

/** The result, above the lines that it is made of. Its label says which way it goes. */
export function StatementCard({ statement, period, warnsBelowZero }: StatementCardProps): ReactElement {
  const { currency, lines, result } = statement;
  const isBad = warnsBelowZero && result.amount < 0;
  return (
    <Card style={styles.card}>
      <View accessible role="group" style={styles.result}>
        <Text variant="caption">{result.label}</Text>
        <Amount
          variant="display"
          value={isBad ? result.amount : Math.abs(result.amount)}
          currency={currency}
          color={isBad ? "danger" : "text"}
        />
      </View>
      <Divider />
      <Lines {...{ lines, currency, period }} />
    </Card>
  );
}

interface LinesProps {
  lines: StatementLine[];
  currency: Currency;
  period: Period;
}

export function LinesCard(props: LinesProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Lines {...props} />
    </Card>
  );
}

/** Each opens what it sums. */
function Lines({ lines, currency, period }: LinesProps): ReactElement[] {
  return lines.map(({ figure, label, amount, parts = [] }, at) => (
    <Fragment key={figure}>
      {at > 0 && <Divider />}
      <Touchable style={styles.line} onPress={() => router.navigate(behindRoute(figure, currency, period))}>
        <View style={styles.texts}>
          <Text variant="row" style={styles.label}>
            {label}
          </Text>
          <Amount value={amount} currency={currency} />
        </View>
        <Icon name="chevron-right" color="muted" />
      </Touchable>
      {parts.length > 0 && (
        <View style={styles.parts}>
          {parts.map((part) => (
            <Detail
              key={part.label}
              label={part.label}
              value={<Amount variant="body" color="secondary" value={part.amount} currency={currency} />}
            />
          ))}
        </View>
      )}
    </Fragment>
  ));
}

/** The room that a line gives its chevron, so that the figures of its parts stand beneath its own. */
const CHEVRON = 22 + space.xs;

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  result: { paddingVertical: space.lg },
  line: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingVertical: space.sm },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: space.md,
  },
  label: { flexGrow: 1, flexBasis: "35%" },
  parts: { gap: space.xs, paddingStart: space.md, paddingEnd: CHEVRON, paddingBottom: space.md },
});
