import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ReminderFacts } from "@/ledger/reminders/owed";
import { Amount, Card, Icon, Pill, Text } from "@/shared/components";
import { Avatar, duePill, heldPill } from "@/shared/business/debts";
import { useFormat } from "@/shared/format/useFormat";
import { FollowUpPills } from "@/shared/business/reminders";
import { space } from "@/shared/theme";

/** Who is reminded and of what. It opens the contact. */
export function DebtCard({ facts }: { facts: ReminderFacts }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { contact, amount, balance, daysLate, remindedOn, promisedFor } = facts;
  const deposit = heldPill({ t, format }, facts.held, contact.currency);
  return (
    <Card testID="debt" style={styles.card} onPress={() => router.navigate(`/contacts/${contact.id}`)}>
      <Avatar name={contact.name} />
      <View style={styles.texts}>
        <View style={styles.wrapping}>
          <Text variant="row" numberOfLines={2} style={styles.name}>
            {contact.name}
          </Text>
          {contact.phone !== null && <Text variant="meta">{format.code(contact.phone)}</Text>}
        </View>
        <View style={styles.wrapping}>
          <Amount value={amount} currency={contact.currency} variant="figure" />
          {balance > amount && (
            <Text variant="meta">
              {t("collections.ofTotal", { amount: format.money(balance, contact.currency) })}
            </Text>
          )}
        </View>
        <View style={styles.wrapping}>
          <Pill {...duePill(t, daysLate)} />
          <FollowUpPills remindedOn={remindedOn} promisedFor={promisedFor} />
          {deposit && <Pill {...deposit} />}
        </View>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: space.md },
  texts: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
  wrapping: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm, rowGap: 2 },
});
