import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SIDES, type Side } from "@/ledger/contacts/model";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { freeCreditOf } from "@/ledger/debts/standing";
import { WriteOffOffer } from "@/shared/business/debts";
import { FollowUpPills } from "@/shared/business/reminders";
import { Amount, Banner, Card, Detail, Pill, Segmented, Summary } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";

/** A contact with both sides shows both balances, which are never netted, and the rest follows the chosen one. */
export function BalanceCard({ contact, side }: { contact: ContactProfile; side: Side }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, standings, currency, creditLimit, remindedOn, promisedFor } = contact;
  const { unpaid, held, overdue, writeOff } = standings[side];
  const credit = freeCreditOf(standings[side]);
  const overLimit = side === "sale" && creditLimit !== null ? unpaid - creditLimit : 0;
  const onlyDeposit = type !== "both" && held > 0 && unpaid === 0 && credit === 0;
  const isChased = side === "sale" && !!(remindedOn ?? promisedFor);

  function balanceOf(of: Side): { caption: string; value: ReactElement } {
    const { balance } = standings[of];
    // Beside the other side's figure, "In credit" would not say whose it is, so a minus does.
    const owed = (type === "both" || (balance > 0 && held === 0)) && t(`contacts.owed.${of}`);
    const signed = owed || (held > 0 && !onlyDeposit && t("common.balance"));
    const unsigned = onlyDeposit
      ? "collections.held"
      : balance < 0
        ? "contacts.inCredit"
        : "contacts.settled";
    return {
      caption: signed || t(unsigned),
      value: (
        <Amount
          variant={type === "both" ? "title" : "display"}
          color={balance < 0 ? "success" : "text"}
          value={signed ? balance : Math.abs(balance)}
          currency={currency}
        />
      ),
    };
  }

  const parts = [
    { label: t("contacts.parts.unpaid"), amount: unpaid },
    { label: t("collections.held"), amount: -held },
    { label: t("contacts.inCredit"), amount: -credit },
  ].filter(({ amount }) => held > 0 && !onlyDeposit && amount !== 0);

  return (
    <Card style={styles.card}>
      <View testID="balance">
        <Summary figures={(type === "both" ? SIDES : [side]).map(balanceOf)} />
      </View>
      {type === "both" && (
        <Segmented
          label={t("common.type")}
          options={SIDES.map((value) => ({ value, label: t(`contacts.asSide.${value}`) }))}
          value={side}
          onChange={(value) => router.setParams({ side: value })}
        />
      )}
      {parts.map(({ label, amount }) => (
        <Detail key={label} label={label} value={<Amount value={amount} currency={currency} />} />
      ))}
      {(overdue > 0 || isChased) && (
        <View style={styles.pills}>
          {overdue > 0 && (
            <Pill
              tone="danger"
              label={t("contacts.overdueAmount", { amount: format.money(overdue, currency) })}
            />
          )}
          {isChased && <FollowUpPills remindedOn={remindedOn} promisedFor={promisedFor} />}
        </View>
      )}
      {overLimit > 0 && (
        <Banner
          kind="warning"
          message={t("contacts.overLimit", { amount: format.money(overLimit, currency) })}
        />
      )}
      {credit > 0 && writeOff && <WriteOffOffer writeOff={writeOff} currency={currency} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
