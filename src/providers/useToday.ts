import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { localDateOf, type IsoDate } from "@/ledger/dates/calendar";

const MINUTE_MS = 60_000;

/** Looks at the clock on each minute, which catches midnight and a changed time zone, and on coming back. */
export function useToday(): IsoDate {
  const [today, setToday] = useState(() => localDateOf(new Date()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function look(): void {
      setToday(localDateOf(new Date()));
      clearTimeout(timer);
      timer = setTimeout(look, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    look();
    const subscription = AppState.addEventListener("change", look);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return today;
}
