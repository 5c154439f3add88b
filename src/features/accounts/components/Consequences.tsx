import type { ReactElement } from "react";
import type { Account } from "@/ledger/accounts/model";
import type { Side } from "@/ledger/contacts/model";
import type { FoundContact } from "@/ledger/contacts/search";
import type { Money } from "@/ledger/money/units";
import { effectOf, settlingDirection, type MoneyDirection, type Payment } from "@/ledger/payments/model";
import { Banner } from "@/shared/components";
import { useVoice } from "../hooks/useVoice";

interface Move {
  direction: MoneyDirection;
  amount: Money;
}

export function CorrectionNote({ payment }: { payment: Payment }): ReactElement {
  const { t, format } = useVoice();
  const amount = format.money(payment.amount, payment.currency);
  return <Banner message={t("payments.correctNote", { amount, date: format.date(payment.date) })} />;
}

interface GoesNegativeProps extends Move {
  account: Account;
  /** What the save voids. */
  replaced: readonly Payment[];
}

export function GoesNegative({ account, replaced, ...move }: GoesNegativeProps): ReactElement | null {
  const { t, format } = useVoice();
  const undone = replaced.find(({ accountId }) => accountId === account.id);
  const change = effectOf(move) - (undone ? effectOf(undone) : 0);
  const after = account.balance + change;
  if (change >= 0 || after >= 0) return null;
  const amount = format.money(after, account.currency);
  return <Banner kind="warning" message={t("accounts.form.goesNegative", { name: account.name, amount })} />;
}

const OUTCOMES = {
  sale: { owing: "contactOwes", credit: "contactInCredit" },
  purchase: { owing: "youOwe", credit: "youInCredit" },
} as const;

interface ContactOutcomeProps extends Move {
  contact: FoundContact;
  side: Side;
}

/** What the payment does to its contact's balance. */
export function ContactOutcome({ contact, side, ...move }: ContactOutcomeProps): ReactElement {
  const { t, format } = useVoice();
  const now = side === "sale" ? contact.receivable : contact.payable;
  const after = now + (move.direction === settlingDirection(side) ? -move.amount : move.amount);
  const outcome = after === 0 ? "settled" : OUTCOMES[side][after > 0 ? "owing" : "credit"];
  const amount = format.money(Math.abs(after), contact.currency);
  return (
    <Banner
      title={move.amount > 0 ? t(`accounts.form.${outcome}`, { name: contact.name, amount }) : undefined}
      message={t("accounts.form.contactNow", { amount: format.money(now, contact.currency) })}
    />
  );
}
