import { query } from "../book";
import { addDays, type Period } from "../dates/calendar";
import { loadDebtorIds, type DebtFilter } from "../debts/debtors";
import { loadFollowUps, promiseState, type FollowUp } from "./followUps";
import { loadReminderFacts, type ReminderFacts } from "./owed";

/** A round leaves out someone who was reminded this many days ago, or since. */
export const QUIET_DAYS = 3;

type Place = "waiting" | "remindedToday" | "skipped" | "resting" | "remindedLately";

export interface RoundStep {
  /** Null when nobody is waiting. */
  next: ReminderFacts | null;
  counts: Record<Place, number>;
}

export interface Round {
  bucket: DebtFilter;
  skipped: readonly number[];
}

function placeOf(followUp: FollowUp | undefined, isSkipped: boolean, { from, to: today }: Period): Place {
  const remindedOn = followUp?.remindedOn ?? "";
  if (remindedOn === today) return "remindedToday";
  if (promiseState(followUp?.promisedFor, today) === "resting") return "resting";
  if (remindedOn >= from) return "remindedLately";
  return isSkipped ? "skipped" : "waiting";
}

/**
 * Who is next, in the order of Collections. A round stores no list: its place follows from the debts and the
 * reminder log, so it survives a restart, and someone who pays meanwhile simply drops out.
 */
export const roundStep = query(async ({ sql, today }, { bucket, skipped }: Round): Promise<RoundStep> => {
  const followUps = new Map((await loadFollowUps(sql)).map((followUp) => [followUp.contactId, followUp]));
  const counts = { waiting: 0, remindedToday: 0, skipped: 0, resting: 0, remindedLately: 0 };
  const quietDays = { from: addDays(today, -QUIET_DAYS), to: today };
  let nextId: number | undefined;
  for (const { contactId } of await loadDebtorIds(sql, today, { side: "sale", bucket })) {
    const place = placeOf(followUps.get(contactId), skipped.includes(contactId), quietDays);
    counts[place]++;
    if (place === "waiting") nextId ??= contactId;
  }
  return { next: nextId === undefined ? null : await loadReminderFacts(sql, today, nextId), counts };
});
