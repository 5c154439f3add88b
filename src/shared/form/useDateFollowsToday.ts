import { useEffect, useEffectEvent, useRef } from "react";
import type { IsoDate } from "@/ledger/dates/calendar";
import { useBook } from "../data";
import type { AppForm } from "./useAppForm";

type Dated = { date: IsoDate | null };

/** A new record's form that was left open and untouched starts the next day on that day's date. */
export function useDateFollowsToday<Values extends Dated, Valid>(
  dated: AppForm<Values, Valid>,
  isNew: boolean = true,
): void {
  // react-hook-form cannot see that a form with more fields has this one too.
  const form = dated as unknown as AppForm<Dated>;
  const { today } = useBook();
  const lastToday = useRef(today);
  const follow = useEffectEvent(() => {
    const wasToday = form.getValues("date") === lastToday.current;
    if (isNew && wasToday && !form.isDirty && today !== lastToday.current) form.setValue("date", today);
    lastToday.current = today;
  });
  useEffect(() => follow(), [today]);
}
