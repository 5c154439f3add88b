import { currencyDigits, type Currency } from "@/ledger/money/currency";
import { toDecimal } from "@/ledger/money/decimal";
import type { Money } from "@/ledger/money/units";
import { useFormat } from "../format/useFormat";
import type { KeypadProps } from "./Keypad";
import { useKeyed } from "./useKeyed";

export interface KeyedAmount {
  /** Null while nothing is typed, or it cannot be read. */
  amount: Money | null;
  /** Shows an amount, which the next digit replaces. */
  offer: (amount: Money | null) => void;
  /** For `<Keypad {...keypad} label=… />`. */
  keypad: Pick<KeypadProps, "keyed" | "unit" | "result" | "error">;
}

export function useKeyedAmount(currency: Currency, start: Money | null = null): KeyedAmount {
  const format = useFormat();
  const digits = currencyDigits(currency);
  const decimalOf = (amount: Money | null): string => (amount === null ? "" : toDecimal(amount, digits));
  const keyed = useKeyed(decimalOf(start));
  const { value, problem } = keyed.read(digits);
  return {
    amount: value,
    offer: (amount) => keyed.offer(decimalOf(amount)),
    keypad: {
      keyed,
      unit: format.symbol(currency),
      result: value === null ? undefined : format.money(value, currency),
      error: problem,
    },
  };
}
