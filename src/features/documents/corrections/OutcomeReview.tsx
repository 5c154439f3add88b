import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { GivingBack } from "@/ledger/documents/unpost";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import type { MoneyDirection } from "@/ledger/payments/model";
import type { NamedShortage } from "@/ledger/stock/shortages";
import { StockWarning } from "@/shared/business/papers";
import { AccountPicker, useAccountChoice } from "@/shared/business/pickers";
import { Button, Icon, Segmented, Text } from "@/shared/components";
import { useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import { Problem } from "../Problem";

interface Part {
  accountName: string | null;
  amount: Money;
}

/** What can go back. */
interface MoneyOutcome {
  amount: Money;
  direction: MoneyDirection;
  /** Where it most likely goes from, when it all goes from one account. */
  accountId?: number | null;
  /** The accounts that it came into, from which it goes unless the owner chooses one. */
  asPaid?: readonly Part[];
  onlyAsPaid?: boolean;
  keptByDefault?: boolean;
  /** It is not given back, but struck out as never paid. */
  neverPaid?: boolean;
}

/** What a cancellation or a return will do. */
export interface Outcome {
  /** Sentences of its own, which come first. */
  effects: readonly (string | false | null)[];
  currency: Currency;
  /** Null for a walk-in, whose money always goes back. */
  contact: { name: string; balance: Money } | null;
  /** What it adds to the contact's balance, before any money goes back. */
  balanceChange: Money;
  money: MoneyOutcome;
  goods: { go: 1 | -1 | null; warehouse: string; short: readonly NamedShortage[]; staysCounted?: boolean };
}

interface OutcomeReviewProps {
  outcome: Outcome;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: (givingBack: GivingBack) => Promise<void>;
}

function byAccount(parts: readonly Part[]): Part[] {
  const sums = new Map<string | null, Money>();
  for (const { accountName, amount } of parts) sums.set(accountName, amount + (sums.get(accountName) ?? 0));
  return [...sums]
    .filter(([, amount]) => amount > 0)
    .map(([accountName, amount]) => ({ accountName, amount }));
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
  const { keepsStock } = useTrade();
  const { contact, money, goods, currency, balanceChange } = outcome;
  const [givesBack, setGivesBack] = useState(contact === null || !money.keptByDefault);
  const [fromOne, setFromOne] = useState(!money.asPaid);
  const [accountId, setAccountId] = useState(money.accountId ?? null);
  const [saving, setSaving] = useState<{ busy?: boolean; problem?: unknown }>({});
  const { account } = useAccountChoice(accountId, currency);
  const amountOf = (amount: Money): string => format.money(amount, currency);
  // Only a cancelled return raises the balance, and then the money kept is a debt.
  const raises = balanceChange > 0;
  const change = balanceChange + (givesBack ? (raises ? -1 : 1) * money.amount : 0);

  function moneyEffects(): string[] {
    if (money.amount === 0) return [];
    if (!givesBack)
      return [
        t(raises ? "documents.outcome.keptAsDebt" : "documents.outcome.keptAsCredit", {
          amount: amountOf(money.amount),
        }),
      ];
    const one = account ? [{ accountName: account.name, amount: money.amount }] : [];
    const way = money.neverPaid ? "struckOut" : money.direction === "in" ? "paidIn" : "paidOut";
    return byAccount(fromOne ? one : (money.asPaid ?? [])).map(({ accountName, amount }) =>
      t(`documents.outcome.${way}`, { amount: amountOf(amount), account: accountName }),
    );
  }

  function goodsEffect(): string | false {
    if (!goods.go) return keepsStock && t("documents.outcome.noGoods");
    if (goods.staysCounted) return t("documents.outcome.goodsCounted");
    return t(goods.go > 0 ? "documents.outcome.goodsIn" : "documents.outcome.goodsOut", {
      warehouse: goods.warehouse,
    });
  }

  const effects = [
    ...outcome.effects,
    goodsEffect(),
    ...moneyEffects(),
    contact &&
      change !== 0 &&
      t("documents.outcome.balance", {
        name: contact.name,
        before: amountOf(contact.balance),
        after: amountOf(contact.balance + change),
      }),
  ].filter((effect): effect is string => !!effect);

  function save(): void {
    if (givesBack && fromOne && !account) return setSaving({ problem: t("refusals.accountRequired") });
    const way = money.neverPaid
      ? { neverPaid: true }
      : fromOne
        ? { refundAccountId: account?.id }
        : { refundAsPaid: true };
    setSaving({ busy: true });
    onConfirm(givesBack ? way : {}).catch((problem: unknown) => setSaving({ problem }));
  }

  const back = {
    value: true,
    label: t(money.neverPaid ? "documents.outcome.neverPaid" : "documents.outcome.giveBack"),
  };
  const keep = { value: false, label: t(raises ? "documents.outcome.keepOwed" : "documents.outcome.keep") };
  return (
    <>
      {contact && money.amount > 0 && (
        <Segmented
          label={t("documents.outcome.money")}
          options={money.keptByDefault ? [keep, back] : [back, keep]}
          value={givesBack}
          onChange={setGivesBack}
        />
      )}
      {givesBack && fromOne && (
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
      {givesBack && !fromOne && money.amount > 0 && !money.onlyAsPaid && !money.neverPaid && (
        <Button
          compact
          variant="plain"
          label={t("documents.outcome.otherAccount")}
          onPress={() => setFromOne(true)}
        />
      )}
      <Problem of={saving.problem} />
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
