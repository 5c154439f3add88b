import { one, type Sql } from "@/database/sql";
import { query, type Reading } from "../book";
import type { Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
import type { Money } from "../money/units";
import { heldOn, type OneSide } from "./entries";

/** For a statement with `$contactId` and `$side`. */
export const SIDE_BALANCE =
  "coalesce((SELECT balance FROM contact_balances WHERE contact_id = $contactId AND side = $side), 0)";

export async function balanceNow(sql: Sql, { contactId, side }: OneSide): Promise<Money> {
  return (await one<{ balance: Money }>(sql, `SELECT ${SIDE_BALANCE} AS balance`, { contactId, side }))
    .balance;
}

export interface Standing {
  /** Below zero for credit. It is `unpaid` less `held`, or less other credit when nothing is unpaid. */
  balance: Money;
  unpaid: Money;
  /** Deposits that wait for their jobs, and pay no other debt. */
  held: Money;
  overdue: Money;
  openCount: number;
  oldestDueDate: IsoDate | null;
  /** The latest debt that was given up, and which money arriving now may be meant for. */
  writeOff: { id: number; date: IsoDate; amount: Money } | null;
}

/** Credit that is no deposit. */
export const freeCreditOf = ({ balance, unpaid, held }: Standing): Money => unpaid - held - balance;

/** One side's `Standing` as JSON, for a statement with `$contactId` and `$today`. */
export function standingOn(side: Side): string {
  const own = `contact_id = $contactId AND side = '${side}'`;
  return `(SELECT json_object(
      'balance', coalesce((SELECT balance FROM contact_balances WHERE ${own}), 0),
      'unpaid', coalesce(sum(open), 0), 'held', ${heldOn("$contactId", `'${side}'`)},
      'overdue', coalesce(sum(open) FILTER (WHERE due_date < $today), 0),
      'openCount', count(*), 'oldestDueDate', min(due_date),
      'writeOff', json((
        SELECT json_object('id', id, 'date', date, 'amount', -amount) FROM entries INDEXED BY write_offs_by_contact
        WHERE ${own} AND kind = 'writeOff' AND NOT voided AND NOT withheld ORDER BY id DESC LIMIT 1)))
    FROM entries INDEXED BY open_entries WHERE ${own} AND open <> 0 AND open > 0)`;
}

async function loadStanding({ sql, today }: Reading, { contactId, side }: OneSide): Promise<Standing> {
  const { standing } = await one<{ standing: string }>(sql, `SELECT ${standingOn(side)} AS standing`, {
    contactId,
    today,
  });
  return JSON.parse(standing) as Standing;
}

/** Where one side of a contact stands today. `usualDaysToPay` is null until an invoice left on credit is paid off. */
export const standingOf = query(
  async (reading, of: OneSide): Promise<Standing & { usualDaysToPay: number | null }> => ({
    ...(await loadStanding(reading, of)),
    usualDaysToPay: await usualDaysToPay(reading.sql, of),
  }),
);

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
