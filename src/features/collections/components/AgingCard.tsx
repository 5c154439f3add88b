import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BUCKETS, overdueOf, type Aging, type Bucket } from "@/ledger/debts/aging";
import type { DebtFilter } from "@/ledger/debts/debtors";
import type { HeldDeposits } from "@/ledger/debts/deposits";
import { sumOf } from "@/ledger/money/units";
import { Amount, Card, Detail, Summary, Text, Touchable } from "@/shared/components";
import { AgingBar, BucketMark } from "@/shared/business/debts";
import { makeStyles, radius, space } from "@/shared/theme";

interface AgingCardProps {
  /** One for each currency. */
  agings: readonly Aging[];
  /** They lower balances, and none of these debts. */
  deposits: readonly HeldDeposits[];
  chosen: DebtFilter;
  onChoose: (bucket: Bucket) => void;
  /** Beneath the card. */
  children: ReactNode;
}

export function AgingCard({ agings, deposits, chosen, onChoose, children }: AgingCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.whole}>
      <Card style={styles.card}>
        {agings.map((aging) => {
          const { currency } = aging;
          const overdue = overdueOf(aging);
          const held = sumOf(deposits, (each) => (each.currency === currency ? each.held : 0));
          return (
            <View key={currency} style={styles.currency}>
              <Summary
                figures={[
                  {
                    caption: t("common.total"),
                    value: <Amount variant="section" value={aging.notDue + overdue} currency={currency} />,
                  },
                  {
                    caption: t("collections.overdue"),
                    value: (
                      <Amount
                        variant="section"
                        color={overdue > 0 ? "danger" : "text"}
                        value={overdue}
                        currency={currency}
                      />
                    ),
                  },
                ]}
              />
              <AgingBar aging={aging} />
              {held > 0 && (
                <Detail
                  label={t("collections.heldTotal")}
                  value={<Amount value={held} currency={currency} />}
                />
              )}
            </View>
          );
        })}
        <View role="radiogroup" aria-label={t("collections.aging")} style={styles.tiles}>
          {BUCKETS.map((bucket) => {
            const filled = agings.filter((aging) => aging[bucket] > 0);
            return (
              <Touchable
                key={bucket}
                role="radio"
                aria-checked={bucket === chosen}
                onPress={() => onChoose(bucket)}
                style={[styles.tile, bucket === chosen && styles.chosen]}
              >
                <View style={styles.name}>
                  <BucketMark bucket={bucket} />
                  <Text variant="caption" color="secondary" style={styles.label}>
                    {t(`collections.buckets.${bucket}`)}
                  </Text>
                </View>
                {(filled.length > 0 ? filled : agings.slice(0, 1)).map((aging) => (
                  <Amount key={aging.currency} value={aging[bucket]} currency={aging.currency} />
                ))}
              </Touchable>
            );
          })}
        </View>
      </Card>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  whole: { gap: space.xs, marginBottom: -space.sm },
  card: { padding: space.md },
  currency: { gap: space.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.sunken,
    backgroundColor: colors.sunken,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTile },
  name: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
}));
