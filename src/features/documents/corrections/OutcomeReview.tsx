import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import type { MoneyDirection } from "@/ledger/payments/model";
import type { NamedShortage } from "@/ledger/stock/shortages";
import { AccountPicker, useAccountChoice } from "@/shared/business/pickers";
import { Banner, Button, Icon, Segmented, Text } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { space } from "@/shared/theme";
import { StockWarning } from "../Warnings";

/** What a cancellation or a return will do. */
export interface Outcome {
  /** Sentences of its own, which come first. */
  effects: readonly (string | false | null)[];
  currency: Currency;
  /** Null for a walk-in, whose money always goes back. */
  contact: { name: string; balance: Money } | null;
  /** What it adds to the contact's balance, before any money goes back. */
  balanceChange: Money;
  /** What can be given back, and where it was paid. Null for a document that has no part in money. */
  money: { amount: Money; direction: MoneyDirection; accountId?: number | null } | null;
  goods: { go: 1 | -1 | null; warehouse: string; short: readonly NamedShortage[] };
}

interface OutcomeReviewProps {
  outcome: Outcome;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: (refundAccountId: number | null) => Promise<void>;
}

/** Says what will happen, and asks what to do with the money. Its place is in a `Sheet`. */
export function OutcomeReview({
  outcome,
  confirmLabel,
  destructive,
  onConfirm,
}: OutcomeReviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const messageOf = useErrorMessage();
  const { contact, money, goods, currency, balanceChange } = outcome;
  const [givesBack, setGivesBack] = useState(contact === null);
  const [accountId, setAccountId] = useState(money?.accountId ?? null);
  const [saving, setSaving] = useState<{ busy?: boolean; problem?: string }>({});
  const { account } = useAccountChoice(accountId, currency);
  const refund = givesBack ? money : null;
  const amount = format.money(money?.amount ?? 0, currency);
  // Only a cancelled return raises the balance, and then the money kept is a debt.
  const raises = balanceChange > 0;
  const change = balanceChange + (raises ? -1 : 1) * (refund?.amount ?? 0);

  function moneyEffect(): string | null {
    if (!money?.amount) return null;
    if (!refund)
      return t(raises ? "documents.outcome.keptAsDebt" : "documents.outcome.keptAsCredit", { amount });
    if (!account) return null;
    const values = { amount, account: account.name };
    return t(money.direction === "in" ? "documents.outcome.paidIn" : "documents.outcome.paidOut", values);
  }

  const effects = [
    ...outcome.effects,
    goods.go
      ? t(goods.go > 0 ? "documents.outcome.goodsIn" : "documents.outcome.goodsOut", {
          warehouse: goods.warehouse,
        })
      : t("documents.outcome.noGoods"),
    moneyEffect(),
    contact &&
      change !== 0 &&
      t("documents.outcome.balance", {
        name: contact.name,
        before: format.money(contact.balance, currency),
        after: format.money(contact.balance + change, currency),
      }),
  ].filter((effect): effect is string => !!effect);

  function save(): void {
    if (refund && !account) return setSaving({ problem: t("refusals.accountRequired") });
    setSaving({ busy: true });
    onConfirm(refund && account ? account.id : null).catch((error: unknown) =>
      setSaving({ problem: messageOf(error) }),
    );
  }

  return (
    <>
      {contact && !!money?.amount && (
        <Segmented
          label={t("documents.outcome.money")}
          options={[
            { value: false, label: t(raises ? "documents.outcome.keepOwed" : "documents.outcome.keep") },
            { value: true, label: t("documents.outcome.giveBack") },
          ]}
          value={givesBack}
          onChange={setGivesBack}
        />
      )}
      {refund && (
        <AccountPicker currency={currency} value={accountId} onChange={({ id }) => setAccountId(id)} />
      )}
      <View aria-live="polite" style={styles.effects}>
        {effects.map((effect) => (
          <View key={effect} style={styles.effect}>
            <Icon name="arrow-right" size={18} color="accent" />
            <Text style={styles.sentence}>{effect}</Text>
          </View>
        ))}
      </View>
      {!!saving.problem && <Banner kind="error" message={saving.problem} />}
      <StockWarning short={goods.short} />
      <Button
        variant={destructive ? "danger" : "primary"}
        label={confirmLabel}
        busy={saving.busy}
        onPress={save}
      />
    </>
  );
}

const styles = StyleSheet.create({
  effects: { gap: space.md },
  effect: { flexDirection: "row", gap: space.sm },
  sentence: { flex: 1 },
});
