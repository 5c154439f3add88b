import { transferMoney } from "@/ledger/accounts/transfer";
import { releaseDeposit } from "@/ledger/debts/deposits";
import { entryOf } from "@/ledger/debts/entries";
import { addOpeningBalance, voidEntry, writeOffDebt } from "@/ledger/debts/operations";
import type { MoneyDirection } from "@/ledger/payments/model";
import { recordPayment, voidPayment } from "@/ledger/payments/operations";
import { refuse } from "@/ledger/refusal";
import { moneyIn, type Session } from "../session";
import type { Steps } from "../step";

async function debtOf({ book, openings, documents, payments }: Session, key: string): Promise<number> {
  if (openings.has(key)) return openings.of(key);
  const entry = await entryOf(
    book,
    documents.has(key) ? { documentId: documents.of(key).id } : { paymentId: payments.of(key) },
  );
  return entry?.id ?? refuse("debtNotOpen");
}

export const MONEY_STEPS: Steps = {
  async opening(session, { key, contact = "", side = "sale", amount, date, due }) {
    const { id: contactId, currency } = session.contacts.of(contact);
    const opening = { contactId, side, amount: moneyIn(currency)(amount), date, dueDate: due };
    session.openings.set(key, await session.save(addOpeningBalance, opening));
  },
  async payment(session, step) {
    const account = session.accounts.of(step.account ?? "");
    const money = moneyIn(account.currency);
    const paymentId = await session.save(recordPayment, {
      accountId: account.id,
      direction: step.direction as MoneyDirection,
      amount: money(step.amount),
      date: step.date,
      contactId: session.contacts.optional(step.contact)?.id,
      side: step.side,
      debtIds: await Promise.all((step.settle ?? []).map((key) => debtOf(session, key))),
      depositFor: session.documents.optional(step.deposit)?.id,
      category: step.category,
      vat: money(step.vat),
    });
    session.payments.set(step.key, paymentId);
  },
  release: (session, { payment = "" }) => session.save(releaseDeposit, session.payments.of(payment)),
  async "write-off"(session, { key, debt, withheld }) {
    session.writeOffs.set(
      key,
      await session.save(writeOffDebt, { entryId: await debtOf(session, debt), withheld }),
    );
  },
  void: (session, { payment = "", writeOff }) =>
    writeOff
      ? session.save(voidEntry, session.writeOffs.of(writeOff))
      : session.save(voidPayment, session.payments.of(payment)),
  "move-money"(session, step) {
    const [from, to] = [session.accounts.of(step.from ?? ""), session.accounts.of(step.to ?? "")];
    return session.save(transferMoney, {
      fromAccountId: from.id,
      toAccountId: to.id,
      date: step.date,
      amount: moneyIn(from.currency)(step.amount),
      received: moneyIn(to.currency)(step.received),
    });
  },
};
