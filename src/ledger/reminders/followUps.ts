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
  WHERE e.contact_id = c.id AND e.side = 'sale' AND e.open <> 0 AND e.open > 0`;

/** For `contacts c`. */
export const FOLLOW_UP_COLUMNS = `
  (SELECT max(date) FROM reminders WHERE contact_id = c.id AND date >= (SELECT min(e.date) FROM ${OPEN_DEBTS})) AS remindedOn,
  (SELECT p.date FROM promises p WHERE p.contact_id = c.id AND EXISTS (
     SELECT 1 FROM ${OPEN_DEBTS} AND e.id <= p.last_entry_id AND e.due_date <= p.covers_due_by)) AS promisedFor`;

const EVER_CHASED = "SELECT DISTINCT contact_id FROM reminders UNION ALL SELECT contact_id FROM promises";

/** Those of the customers who have an open debt and were ever chased, or those of one. */
export function loadFollowUps(sql: Sql, contactId?: number): Promise<FollowUp[]> {
  return sql.all(
    `SELECT c.id AS contactId, ${FOLLOW_UP_COLUMNS} FROM contacts c
     WHERE c.id IN (${contactId === undefined ? EVER_CHASED : "?"}) AND EXISTS (SELECT 1 FROM ${OPEN_DEBTS})`,
    contactId === undefined ? [] : [contactId],
  );
}

/** By contact id. One read serves every row of a list. */
export const followUps = query(async ({ sql }): Promise<Record<number, FollowUp | undefined>> =>
  Object.fromEntries((await loadFollowUps(sql)).map((followUp) => [followUp.contactId, followUp])),
);
