import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SIDES, type Side } from "@/ledger/contacts/model";
import type { ContactProfile } from "@/ledger/contacts/profile";
import type { Standing } from "@/ledger/debts/standing";
import { Amount, Banner, Card, Segmented, Summary, Text } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";

interface BalanceCardProps {
  contact: ContactProfile;
  side: Side;
  standing: Standing;
}

/** A contact with both sides shows both balances, which are never netted, and the rest follows the chosen one. */
export function BalanceCard({ contact, side, standing }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, balances, currency, creditLimit } = contact;
  const { overdue, usualDaysToPay } = standing;
  const limit = side === "sale" ? creditLimit : null;

  function balanceOf(of: Side): { caption: string; value: ReactElement } {
    const balance = balances[of];
    const owed = t(`contacts.owed.${of}`);
    // Beside the other side's figure, "In credit" would not say whose it is, so a minus does.
    const signed = type === "both" || balance > 0;
    return {
      caption: signed ? owed : t(balance < 0 ? "contacts.inCredit" : "contacts.settled"),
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

  const facts = [
    overdue > 0 && {
      caption: t("collections.overdue"),
      value: <Amount color="danger" value={overdue} currency={currency} />,
    },
    usualDaysToPay !== null && {
      caption: t("contacts.usuallyPaidIn"),
      value: <Text variant="row">{t("contacts.days", { count: usualDaysToPay })}</Text>,
    },
    limit !== null && {
      caption: t("contacts.creditLimit"),
      value: <Amount value={limit} currency={currency} />,
    },
  ].filter((fact) => fact !== false);

  return (
    <Card>
      <View testID="balance">
        <Summary figures={(type === "both" ? SIDES : [side]).map(balanceOf)} />
      </View>
      {type === "both" && (
        <Segmented
          label={t("contacts.type")}
          options={SIDES.map((value) => ({ value, label: t(`contacts.asSide.${value}`) }))}
          value={side}
          onChange={(value) => router.setParams({ side: value })}
        />
      )}
      {facts.length > 0 && <Summary figures={facts} />}
      {limit !== null && balances.sale > limit && (
        <Banner
          kind="warning"
          message={t("contacts.overLimit", { amount: format.money(balances.sale - limit, currency) })}
        />
      )}
    </Card>
  );
}
