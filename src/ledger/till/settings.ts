import type { Preference } from "../business/preferences";
import type { IsoDate } from "../dates/calendar";
import type { Money } from "../money/units";

export interface Rounding {
  /** In the base currency. */
  step: Money;
  /** `cash` is a sale that is paid wholly into a cash account. */
  of: "cash" | "all";
}

export const ROUNDING: Preference<Rounding | null> = { name: "tillRounding", unset: null };

/** The warehouse that was last chosen at the till. It stays for that day, as a van does. */
export const DAYS_WAREHOUSE: Preference<{ id: number; on: IsoDate } | null> = {
  name: "tillWarehouse",
  unset: null,
};
