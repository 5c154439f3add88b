import type { Sql } from "@/database/sql";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";

/** What has been done about the debts that a customer has open. */
export interface FollowUp {
  contactId: number;
  /** A reminder from before all of those debts was about others, and is left out. */
  remindedOn: IsoDate | null;
  /** Null once the debts that the promise was about are closed. */
  promisedFor: IsoDate | null;
}

export type PromiseState = "resting" | "broken";

/** The promised day itself is still a day of rest. */
export function promiseState(promisedFor: IsoDate | null | undefined, today: IsoDate): PromiseState | null {
  if (!promisedFor) return null;
  return promisedFor < today ? "broken" : "resting";
}

const OPEN_DEBTS = `entries e INDEXED BY open_entries
  WHERE e.contact_id = b.contact_id AND e.side = 'sale' AND e.open <> 0 AND e.open > 0`;

const EVER_CHASED = "SELECT DISTINCT contact_id FROM reminders UNION ALL SELECT contact_id FROM promises";

/** Those of the customers who owe something and were ever chased, or those of one. */
export function loadFollowUps(sql: Sql, contactId?: number): Promise<FollowUp[]> {
  const who = contactId === undefined ? EVER_CHASED : "?";
  return sql.all(
    `SELECT b.contact_id AS contactId,
       (SELECT max(date) FROM reminders WHERE contact_id = b.contact_id
          AND date >= (SELECT min(e.date) FROM ${OPEN_DEBTS})) AS remindedOn,
       (SELECT p.date FROM promises p WHERE p.contact_id = b.contact_id AND EXISTS (
          SELECT 1 FROM ${OPEN_DEBTS} AND e.id <= p.last_entry_id AND e.due_date <= p.covers_due_by)) AS promisedFor
     FROM contact_balances b WHERE b.side = 'sale' AND b.balance > 0 AND b.contact_id IN (${who})`,
    contactId === undefined ? [] : [contactId],
  );
}

/** By contact id. One read serves every row of a list. */
export const followUps = query(async ({ sql }): Promise<Record<number, FollowUp | undefined>> =>
  Object.fromEntries((await loadFollowUps(sql)).map((followUp) => [followUp.contactId, followUp])),
);
