import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BUCKETS, overdueOf, type Aging } from "@/ledger/debts/aging";
import type { DebtFilter } from "@/ledger/debts/debtors";
import type { HeldDeposits } from "@/ledger/debts/deposits";
import { sumOf, type Money } from "@/ledger/money/units";
import { Amount, Card, Detail, Text, Touchable } from "@/shared/components";
import { AgingBar, BucketMark } from "@/shared/business/debts";
import { makeStyles, radius, space } from "@/shared/theme";

interface AgingCardProps {
  /** One for each currency. */
  agings: readonly Aging[];
  /** They lower balances, and none of these debts. */
  deposits: readonly HeldDeposits[];
  chosen: DebtFilter;
  onChoose: (filter: DebtFilter) => void;
}

function amountOf(aging: Aging, filter: DebtFilter): Money {
  if (filter === "all") return aging.notDue + overdueOf(aging);
  return filter === "overdue" ? overdueOf(aging) : aging[filter];
}

/** Each figure is also the filter for the list beneath. */
export function AgingCard({ agings, deposits, chosen, onChoose }: AgingCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  function tile(filter: DebtFilter, label: string, mark?: ReactElement): ReactElement {
    const filled = agings.filter((aging) => amountOf(aging, filter) > 0);
    return (
      <Touchable
        key={filter}
        role="radio"
        aria-checked={filter === chosen}
        onPress={() => onChoose(filter)}
        style={[styles.tile, filter === chosen && styles.chosen]}
      >
        <View style={styles.name}>
          {mark}
          <Text variant="caption" color="secondary" style={styles.label}>
            {label}
          </Text>
        </View>
        {(filled.length > 0 ? filled : agings.slice(0, 1)).map((aging) => (
          <Amount
            key={aging.currency}
            color={filter === "overdue" && filled.length > 0 ? "danger" : "text"}
            value={amountOf(aging, filter)}
            currency={aging.currency}
          />
        ))}
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label={t("collections.aging")} style={styles.tiles}>
        {tile("all", t("common.total"))}
        {tile("overdue", t("collections.overdue"))}
        {BUCKETS.map((bucket) =>
          tile(bucket, t(`collections.buckets.${bucket}`), <BucketMark bucket={bucket} />),
        )}
      </View>
      {agings.map((aging) => (
        <AgingBar key={aging.currency} aging={aging} />
      ))}
      {agings.map(({ currency }) => {
        const held = sumOf(deposits, (each) => (each.currency === currency ? each.held : 0));
        return (
          held > 0 && (
            <View key={currency} style={styles.held}>
              <Detail
                label={t("collections.heldTotal")}
                value={<Amount value={held} currency={currency} />}
              />
            </View>
          )
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 6, padding: space.sm, marginVertical: -space.xs },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.sunken,
    backgroundColor: colors.sunken,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTile },
  held: { paddingHorizontal: 10 },
  name: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
}));
