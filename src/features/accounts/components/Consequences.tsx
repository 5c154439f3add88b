import type { ReactElement } from "react";
import { lastCount } from "@/ledger/accounts/count";
import type { Account } from "@/ledger/accounts/model";
import type { Side } from "@/ledger/contacts/model";
import type { FoundContact } from "@/ledger/contacts/search";
import type { IsoDate } from "@/ledger/dates/calendar";
import type { Money } from "@/ledger/money/units";
import { settlingDirection, type MoneyDirection, type Payment } from "@/ledger/payments/model";
import { Banner } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useVoice } from "../hooks/useVoice";

interface Move {
  direction: MoneyDirection;
  amount: Money;
}

const intoAccount = ({ direction, amount }: Move): Money => (direction === "in" ? amount : -amount);

export function CorrectionNote({ payment }: { payment: Payment }): ReactElement {
  const { t, format } = useVoice();
  const amount = format.money(payment.amount, payment.currency);
  return <Banner message={t("payments.correctNote", { amount, date: format.date(payment.date) })} />;
}

interface AccountWarningsProps extends Move {
  account: Account;
  date: IsoDate | null;
  /** What the save voids. */
  replaced: readonly Payment[];
}

/** Says beforehand when money takes an account below zero, or may already be held by a count's difference. */
export function AccountWarnings({ account, date, replaced, ...move }: AccountWarningsProps): ReactElement {
  const { t, format } = useVoice();
  const count = useLedgerQuery(lastCount, account.id, { keepPrevious: false }).data;
  const undone = replaced.find(({ accountId }) => accountId === account.id);
  const change = intoAccount(move) - (undone ? intoAccount(undone) : 0);
  const after = account.balance + change;
  const mayExplain =
    count &&
    date !== null &&
    date <= count.date &&
    change * count.difference > 0 &&
    undone?.id !== count.paymentId;
  const money = (amount: Money): string => format.money(amount, account.currency);
  return (
    <>
      {change < 0 && after < 0 && (
        <Banner
          kind="warning"
          message={t("accounts.entry.goesNegative", { name: account.name, amount: money(after) })}
        />
      )}
      {mayExplain && (
        <Banner
          kind="warning"
          message={t("accounts.entry.alreadyCounted", {
            amount: money(count.difference),
            date: format.date(count.date),
          })}
        />
      )}
    </>
  );
}

const OUTCOMES = {
  sale: { owing: "contactOwes", credit: "contactInCredit" },
  purchase: { owing: "youOwe", credit: "youInCredit" },
} as const;

interface ContactOutcomeProps extends Move {
  contact: FoundContact;
  side: Side;
}

/** What the entry does to its contact's balance. */
export function ContactOutcome({ contact, side, ...move }: ContactOutcomeProps): ReactElement {
  const { t, format } = useVoice();
  const now = side === "sale" ? contact.receivable : contact.payable;
  const after = now + (move.direction === settlingDirection(side) ? -move.amount : move.amount);
  const outcome = after === 0 ? "settled" : OUTCOMES[side][after > 0 ? "owing" : "credit"];
  const amount = format.money(Math.abs(after), contact.currency);
  return (
    <Banner
      title={move.amount > 0 ? t(`accounts.entry.${outcome}`, { name: contact.name, amount }) : undefined}
      message={t("accounts.entry.contactNow", { amount: format.money(now, contact.currency) })}
    />
  );
}
