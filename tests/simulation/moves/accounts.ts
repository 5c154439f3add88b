import { closeDay } from "@/ledger/accounts/count";
import {
  addAccount,
  archiveAccount,
  deleteAccount,
  setDefaultAccount,
  updateAccount,
} from "@/ledger/accounts/operations";
import { correctTransfer, transferMoney } from "@/ledger/accounts/transfer";
import { markAsFiled, reopenPeriod } from "@/ledger/business/filedPeriods";
import { addDays } from "@/ledger/dates/calendar";
import { correctPayment, recordPayment } from "@/ledger/payments/operations";
import { likelyMoves } from "@/ledger/today/clock";
import { daysAhead, mendDates } from "@/ledger/today/mendDates";
import type { World } from "../world";
import { move } from "./move";

const transfer = async (w: World) => ({
  fromAccountId: await w.id("accounts"),
  toAccountId: await w.id("accounts"),
  amount: w.money(),
  received: w.dice.maybe(0.5, w.money()),
  date: w.date(),
});

async function withoutContact(w: World) {
  const direction = w.dice.pick(["in", "out", "out"] as const);
  return {
    accountId: await w.id("accounts"),
    direction,
    amount: w.money(),
    date: w.date(),
    category: w.dice.pick([undefined, "rent", "goods", "drawings", "capital", "Tips"]),
    vat: w.dice.maybe(direction === "out" ? 0.5 : 0.05, w.dice.pick([1, 40, 160])),
  };
}

export const ACCOUNTS = [
  move(addAccount, 2, (w) => ({
    name: w.name("Bank"),
    kind: "bank" as const,
    currency: w.dice.pick(["EUR", "JPY"]),
    openingBalance: w.dice.maybe(0.5, w.money()),
  })),
  move(updateAccount, 1, async (w) => ({
    id: await w.id("accounts"),
    name: w.name("Till"),
    currency: w.dice.maybe(0.3, w.currency()),
    openingBalance: w.dice.maybe(0.3, 0),
  })),
  move(setDefaultAccount, 1, (w) => w.id("accounts")),
  move(archiveAccount, 1, async (w) => ({ id: await w.id("accounts"), archived: w.dice.chance(0.6) })),
  move(deleteAccount, 1, (w) => w.id("accounts", "id NOT IN (SELECT account_id FROM payments)")),
  move(closeDay, 2, async (w) => ({
    counts: await w.several(async () => ({
      accountId: await w.id("accounts", "NOT archived"),
      counted: w.dice.maybe(0.8, w.money()) ?? null,
    })),
    date: w.date(),
  })),
  move(markAsFiled, 1, (w) => {
    const to = addDays(w.book.today, -w.dice.between(0, 40));
    return { from: addDays(to, -w.dice.between(0, 9)), to };
  }),
  move(reopenPeriod, 1, async (w) => (await w.row("SELECT first_day FROM filed_periods"))?.first_day ?? ""),
  move(mendDates, 1, async (w) => ({ moves: likelyMoves(await daysAhead(w.book), w.book.today) })),
  move(transferMoney, 2, transfer),
  move(correctTransfer, 2, async (w) => ({
    ...(await transfer(w)),
    id: await w.id("payments", "kind = 'transfer' AND NOT voided"),
  })),
  move(recordPayment, 3, withoutContact),
  move(correctPayment, 1, async (w) => ({
    ...(await withoutContact(w)),
    id: await w.id("payments", "side IS NULL AND NOT voided"),
  })),
];
