import type { Currency } from "@/ledger/money/currency";

export function baseFirst<Total extends { currency: Currency }>(
  totals: readonly Total[],
  base: Currency,
): Total[] {
  return [...totals].sort((one, other) => Number(other.currency === base) - Number(one.currency === base));
}
