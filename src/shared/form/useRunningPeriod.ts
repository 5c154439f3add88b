import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { preferenceOf } from "@/ledger/business/preferences";
import { isIsoDate, laterOf, type IsoDate, type Period } from "@/ledger/dates/calendar";
import { useBook, useShop } from "../data";
import { namedPeriod, YEAR_STARTS_IN, type PeriodName } from "./periods";

/** Where a running period ends: today, or later when the clock has been set back, so that it hides no record. */
export function useLastDay(): IsoDate {
  const { today } = useBook();
  return laterOf(useShop().lastRecordOn ?? today, today);
}

/** A period by the owner's own year. It moves on at midnight. */
export function useRunningPeriod(name: PeriodName): Period {
  return namedPeriod(name, useBook().today, preferenceOf(useShop(), YEAR_STARTS_IN), useLastDay());
}

/** A screen's period: the one that the owner has picked, else its route's `from` and `to`, else the named one. */
export function usePeriod(name: PeriodName): [Period, (period: Period) => void] {
  const { from = "", to = "" } = useLocalSearchParams<Partial<Period>>();
  const [chosen, choose] = useState<Period>();
  const linked = isIsoDate(from) && isIsoDate(to) && from <= to ? { from, to } : null;
  const running = useRunningPeriod(name);
  return [chosen ?? linked ?? running, choose];
}
