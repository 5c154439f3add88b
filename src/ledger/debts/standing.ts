import { one, type Sql } from "@/database/sql";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";
import type { Money } from "../money/units";
import type { OneSide } from "./entries";

/** For a statement with `$contactId` and `$side`. */
export const SIDE_BALANCE =
  "coalesce((SELECT balance FROM contact_balances WHERE contact_id = $contactId AND side = $side), 0)";

export async function balanceNow(sql: Sql, { contactId, side }: OneSide): Promise<Money> {
  return (await one<{ balance: Money }>(sql, `SELECT ${SIDE_BALANCE} AS balance`, { contactId, side }))
    .balance;
}

export interface Standing {
  /** Below zero for credit. */
  balance: Money;
  overdue: Money;
  openCount: number;
  oldestDueDate: IsoDate | null;
  /** Null until an invoice left on credit has been paid off. */
  usualDaysToPay: number | null;
}

/** Where one side of a contact stands today. */
export const standingOf = query(async ({ sql, today }, { contactId, side }: OneSide): Promise<Standing> => ({
  ...(await one<Omit<Standing, "usualDaysToPay">>(
    sql,
    `SELECT ${SIDE_BALANCE} AS balance, coalesce(sum(open) FILTER (WHERE due_date < $today), 0) AS overdue,
       count(*) AS openCount, min(due_date) AS oldestDueDate
     FROM entries INDEXED BY open_entries WHERE contact_id = $contactId AND side = $side AND open <> 0 AND open > 0`,
    { contactId, side, today },
  )),
  usualDaysToPay: await usualDaysToPay(sql, { contactId, side }),
}));

const RECENT_INVOICES = 20;

/** The median days from invoice to last payment, over the latest settled invoices. Paying at the till does not count. */
async function usualDaysToPay(sql: Sql, { contactId, side }: OneSide): Promise<number | null> {
  const taken = await sql.all<{ days: number }>(
    `SELECT max(0, CAST(julianday(max(m.date)) - julianday(debt.date) AS INTEGER)) AS days
     FROM (
       SELECT id, date FROM entries INDEXED BY entries_by_contact
       WHERE contact_id = $contactId AND side = $side AND kind = 'invoice' AND open = 0 AND NOT voided
       ORDER BY date DESC, id DESC LIMIT ${RECENT_INVOICES}
     ) debt
     CROSS JOIN allocations a ON a.debt_id = debt.id
     CROSS JOIN entries credit ON credit.id = a.credit_id
     CROSS JOIN payments m ON m.id = credit.payment_id
     WHERE m.kind <> 'invoice' GROUP BY debt.id ORDER BY days`,
    { contactId, side },
  );
  return taken[Math.floor(taken.length / 2)]?.days ?? null;
}
