import { one } from "@/database/sql";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";

/** Today, or the date of the latest record when the phone's clock has been set back since it was made. */
export const lastDay = query(async ({ sql, today }): Promise<IsoDate> => {
  const { date } = await one<{ date: IsoDate }>(
    sql,
    `SELECT coalesce(max(date), $today) AS date FROM (
       SELECT issue_date AS date FROM documents INDEXED BY documents_by_date
       WHERE issue_date > $today AND state = 'issued'
       UNION ALL
       SELECT date FROM account_days
       WHERE account_id IN (SELECT id FROM accounts) AND date > $today AND money_in <> money_out
       UNION ALL
       SELECT date FROM receivable_days WHERE date > $today AND change <> 0)`,
    { today },
  );
  return date;
});
