import { releaseDeposit } from "@/ledger/debts/deposits";
import { recordOnCredit } from "@/ledger/debts/onCredit";
import { addOpeningBalance, voidEntry, writeOffDebt } from "@/ledger/debts/operations";
import { settlingDirection } from "@/ledger/payments/model";
import { correctPayment, recordPayment, voidPayment } from "@/ledger/payments/operations";
import { recordShortPayment } from "@/ledger/payments/short";
import type { World } from "../world";
import { move } from "./move";

async function payment(w: World) {
  const side = w.side();
  const party = await w.party(side);
  const debt = await w.row(
    `SELECT id FROM entries WHERE contact_id = ${party.contactId} AND side = '${side}' AND open > 0`,
  );
  return {
    ...party,
    side,
    amount: w.money(),
    date: w.date(),
    direction: w.dice.pick(["in", "in", "out"] as const),
    debtIds: debt && w.dice.maybe(0.5, [debt.id]),
  };
}

/** From the contact of a document or a payment, on its side. */
async function paymentFor(w: World, table: string, id: number) {
  const { contact_id: contactId, side = "sale" } =
    (await w.row(`SELECT * FROM ${table} WHERE id = ${id}`)) ?? {};
  return {
    contactId,
    side,
    accountId: await w.accountFor(`SELECT currency FROM ${table} WHERE id = ${id}`),
    direction: settlingDirection(side),
    amount: w.money(),
    date: w.date(),
  };
}

const deposit = (w: World) =>
  w.id("payments", "id IN (SELECT payment_id FROM entries WHERE job_id NOTNULL AND NOT voided)");

export const DEBTS = [
  move(recordPayment, 6, payment),
  move(recordPayment, 4, async (w) => {
    const depositFor = await w.id(
      "documents",
      "type IN ('quote', 'order') AND state = 'issued' AND NOT converted",
    );
    return { ...(await paymentFor(w, "documents", depositFor)), depositFor };
  }),
  move(recordShortPayment, 1, async (w) => {
    const entryId = await w.id("entries", "open > 0");
    const closes = [entryId];
    return {
      ...(await paymentFor(w, "entries", entryId)),
      debtIds: closes,
      closes,
      withheld: w.dice.chance(0.5),
    };
  }),
  move(recordOnCredit, 2, async (w) => {
    const side = w.side();
    return {
      contactId: (await w.party(side)).contactId,
      side,
      amount: w.money(),
      vatRate: w.dice.pick([0, 7_700, 20_000]),
      description: "Goods",
      date: w.date(),
    };
  }),
  move(releaseDeposit, 1, deposit),
  move(voidPayment, 3, (w) => w.id("payments", "NOT voided")),
  move(correctPayment, 2, async (w) => ({ ...(await payment(w)), id: await w.id("payments", "NOT voided") })),
  move(correctPayment, 1, async (w) => {
    const id = await deposit(w);
    return { ...(await paymentFor(w, "payments", id)), id };
  }),
  move(addOpeningBalance, 2, async (w) => {
    const side = w.side();
    return {
      contactId: (await w.party(side)).contactId,
      side,
      amount: w.money() * w.dice.pick([1, -1]),
      date: w.date(),
    };
  }),
  move(writeOffDebt, 2, async (w) => ({
    entryId: await w.id("entries", "open > 0"),
    withheld: w.dice.chance(0.4),
  })),
  move(voidEntry, 2, (w) => w.id("entries", "kind IN ('writeOff', 'opening') AND NOT voided")),
];
