import { first } from "@/database/sql";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";
import { IS_LOW } from "../products/model";

export interface AlertFacts {
  hour: number;
  language: string;
  country: string;
  /** Counts of the customers' debts, as on Today. */
  openCount: number;
  overdueCount: number;
  firstDueDate: IsoDate | null;
  /** 0 while low-stock alerts are off. */
  lowCount: number;
}

/** What the daily alert has to tell. Null before onboarding. */
export const alertFacts = query(
  async ({ sql, today }): Promise<AlertFacts | null> =>
    (await first<AlertFacts>(
      sql,
      `SELECT alert_hour AS hour, language, country, owed.*,
         CASE WHEN low_stock_alerts THEN (SELECT count(*) FROM products p WHERE ${IS_LOW}) ELSE 0 END AS lowCount
       FROM business, (
         SELECT count(*) AS openCount, count(*) FILTER (WHERE due_date < ?) AS overdueCount,
           min(due_date) AS firstDueDate
         FROM entries INDEXED BY open_debts WHERE side = 'sale' AND open > 0
       ) owed`,
      [today],
    )) ?? null,
);
