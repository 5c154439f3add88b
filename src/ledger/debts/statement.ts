import { one, type Sql } from "@/database/sql";
import { query } from "../book";
import type { Contact } from "../contacts/model";
import { loadContact } from "../contacts/operations";
import { addDays, type IsoDate, type Period } from "../dates/calendar";
import type { Money } from "../money/units";
import { BUCKET_SUMS, bucketEdges, type Bucket } from "./aging";
import { openAfterAllocating } from "./allocation";
import { balanceBefore, HISTORY_ROWS, type HistoryLine, type HistoryRow } from "./history";
import { loadOpenWithout, type OneSide } from "./open";

export interface Statement extends OneSide {
  contact: Contact;
  period: Period;
  opening: Money;
  /** Oldest first, without what was voided. */
  lines: HistoryLine[];
  closing: Money;
  /** Of what was open on the period's last day, so it adds up to a closing balance above zero. */
  aging: Record<Bucket, Money>;
  /** That day, or today if it is later, since nothing is late before its day. */
  agedOn: IsoDate;
}

/** A null period is all time. One that ends after today ends today, or with an entry from before the clock was set back. */
export const statementOf = query(
  async (
    { sql, today },
    { contactId, side, period }: OneSide & { period: Period | null },
  ): Promise<Statement> => {
    const of = { contactId, side };
    const contact = await loadContact(sql, contactId);
    const { lastDay } = await one<{ lastDay: IsoDate }>(
      sql,
      `SELECT coalesce(max(date), $today) AS lastDay FROM entries
       WHERE contact_id = $contactId AND side = $side AND date > $today AND NOT voided`,
      { ...of, today },
    );
    const to = period && period.to < lastDay ? period.to : lastDay;
    const agedOn = to < today ? to : today;
    const rows = await sql.all<HistoryRow>(
      `${HISTORY_ROWS} AND e.date BETWEEN $from AND $to AND NOT e.voided ORDER BY e.date, e.id`,
      { ...of, from: period?.from ?? "", to },
    );
    const from = period && period.from <= to ? period.from : (rows[0]?.date ?? to);
    const opening = await balanceBefore(sql, of, rows.length > 0 ? from : addDays(to, 1));
    let closing = opening;
    const lines = rows.map((row) => ({ ...row, balance: (closing += row.amount) }));
    return {
      ...of,
      contact,
      period: { from, to },
      opening,
      lines,
      closing,
      aging: await agingOn(sql, of, to, agedOn),
      agedOn,
    };
  },
);

async function agingOn(
  sql: Sql,
  of: OneSide,
  date: IsoDate,
  agedOn: IsoDate,
): Promise<Record<Bucket, Money>> {
  const openThen = await loadOpenWithout(sql, date, of, {
    where: "contact_id = $contactId AND side = $side AND date > $today",
    params: {},
  });
  // A credit that has since gone to a later debt was still free on that day.
  const debts = openAfterAllocating(openThen, []).filter(({ open }) => open > 0);
  return one(
    sql,
    `SELECT ${BUCKET_SUMS} FROM (SELECT value ->> 0 AS due_date, value ->> 1 AS open FROM json_each($debts))`,
    { ...bucketEdges(agedOn), debts: JSON.stringify(debts.map(({ dueDate, open }) => [dueDate, open])) },
  );
}
