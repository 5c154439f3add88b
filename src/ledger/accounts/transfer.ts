import { operation, type Writing } from "../book";
import { postingDate, type IsoDate } from "../dates/calendar";
import { checkPositive, type Money } from "../money/units";
import { loadPayment, withdrawPayment } from "../payments/operations";
import { insertPayment } from "../payments/record";
import { lookUp } from "../references";
import { refuse } from "../refusal";

export interface MoneyTransfer {
  fromAccountId: number;
  toAccountId: number;
  amount: Money;
  /** What arrives, when the currencies differ. */
  received?: Money;
  date?: IsoDate;
  note?: string | null;
}

async function enterTransfer(writing: Writing, transfer: MoneyTransfer): Promise<number> {
  const { sql, today } = writing;
  if (transfer.fromAccountId === transfer.toAccountId) refuse("sameAccount", { field: "toAccountId" });
  const from =
    (await lookUp(sql, { accountId: transfer.fromAccountId })).account ?? refuse("accountRequired");
  const to = (await lookUp(sql, { accountId: transfer.toAccountId })).account ?? refuse("accountRequired");
  const amount = checkPositive(transfer.amount, "amount");
  const sameCurrency = from.currency === to.currency;
  const received =
    transfer.received ?? (sameCurrency ? amount : refuse("receivedRequired", { field: "received" }));
  if (sameCurrency && received !== amount) refuse("receivedDiffers", { field: "received" });
  checkPositive(received, "received");

  const shared = { kind: "transfer", date: postingDate(transfer.date, today), note: transfer.note } as const;
  const { id: transferId } = await insertPayment(writing, {
    ...shared,
    account: from,
    direction: "out",
    amount,
  });
  await insertPayment(writing, { ...shared, account: to, direction: "in", amount: received, transferId });
  return transferId;
}

/** Gives the id of the outgoing payment. */
export const transferMoney = operation(enterTransfer);

/** Voids a transfer, named by either half, and enters the right one in the same step. */
export const correctTransfer = operation(
  async (writing, { id, ...corrected }: MoneyTransfer & { id: number }): Promise<number> => {
    if ((await loadPayment(writing.sql, id)).kind !== "transfer") refuse("notFound");
    await withdrawPayment(writing, id);
    return enterTransfer(writing, corrected);
  },
);
