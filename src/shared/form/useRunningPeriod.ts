import { laterOf, type IsoDate, type Period } from "@/ledger/dates/calendar";
import { lastDay } from "@/ledger/today/lastDay";
import { useBook, useLedgerQuery } from "../data";
import { namedPeriod } from "./periods";

/** Where a running period ends: today, or later when the clock has been set back, so that it hides no entry. */
export function useLastDay(): IsoDate {
  const { today } = useBook();
  return laterOf(useLedgerQuery(lastDay).data ?? today, today);
}

/** The period that a screen shows until the owner chooses one. It moves on at midnight. */
export function useRunningPeriod(name: "thisMonth" | "last90Days"): Period {
  return { from: namedPeriod(name, useBook().today).from, to: useLastDay() };
}
