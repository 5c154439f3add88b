import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Side } from "@/ledger/contacts/model";
import type { Debtor } from "@/ledger/debts/debtors";
import type { Money } from "@/ledger/money/units";
import { Amount, Button, Pill, SwipeRow, Text, Touchable } from "@/shared/components";
import { duePill, heldPill } from "@/shared/business/debts";
import { useFormat } from "@/shared/format/useFormat";
import { FollowUpNotes } from "@/shared/business/reminders";
import { space } from "@/shared/theme";

/** The row opens a customer's reminder, or a supplier's page. */
export function DebtorRow({ debtor, side, held }: { debtor: Debtor; side: Side; held: Money }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { contactId, name, amount, currency, daysLate, archived } = debtor;
  const deposit = heldPill({ t, format }, held, currency);
  const page: Href = side === "sale" ? `/remind/${contactId}` : `/contacts/${contactId}?side=${side}`;
  const settle = {
    label: t(`payments.settle.${side}`),
    onPress: () => router.navigate(`/collect?contactId=${contactId}&side=${side}`),
  };
  // The key keeps a recycled row from showing up swiped.
  return (
    <SwipeRow key={contactId} action={{ ...settle, icon: "cash" }}>
      <View style={styles.row}>
        <Touchable onPress={() => router.navigate(page)} style={styles.main}>
          <Text variant="row" numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.wrapping}>
            <Amount value={amount} currency={currency} />
            <Pill {...duePill(t, daysLate)} />
            {side === "sale" && <FollowUpNotes contactId={contactId} />}
            {deposit && <Pill {...deposit} />}
            {archived === 1 && <Pill label={t("common.archived")} />}
          </View>
        </Touchable>
        <Button
          compact
          variant="secondary"
          {...settle}
          accessibilityLabel={t(`collections.settleWith.${side}`, { name })}
          style={styles.settle}
        />
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingEnd: 6 },
  main: {
    flex: 1,
    minHeight: 60,
    justifyContent: "center",
    gap: 2,
    paddingVertical: 6,
    paddingStart: space.md,
  },
  wrapping: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm, rowGap: 2 },
  settle: { maxWidth: "35%" },
});
