import { currencyDigits, type Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import type { Cart } from "@/store/cart";

export interface Settlement {
  /** What was typed for this way of paying: the cash handed over, or the part paid now. */
  typed: Money | null;
  paid: Money;
  onCredit: Money;
  change: Money;
  /** Why the typed amount stops the sale. */
  problem: "tenderedShort" | "paidMissing" | "paidAboveTotal" | undefined;
}

export function settlementOf(cart: Cart, total: Money, currency: Currency): Settlement {
  const kept = { cash: cart.tendered, part: cart.paid, credit: null }[cart.method];
  const typed = kept?.currency === currency ? kept.amount : null;
  const nothing = { typed, paid: 0, onCredit: total, change: 0, problem: undefined };
  if (cart.method === "credit") return nothing;
  if (cart.method === "cash") {
    const over = (typed ?? total) - total;
    return {
      typed,
      paid: total,
      onCredit: 0,
      change: Math.max(over, 0),
      problem: over < 0 ? "tenderedShort" : undefined,
    };
  }
  if (typed === null || typed <= 0) return { ...nothing, problem: "paidMissing" };
  if (typed > total) return { ...nothing, problem: "paidAboveTotal" };
  return { ...nothing, paid: typed, onCredit: total - typed };
}

const NOTE_STEPS = [1, 5, 10, 20, 50, 100];
const MOST_SUGGESTIONS = 4;

/** The round amounts above a total that a customer is likely to hand over. */
export function likelyTenders(total: Money, currency: Currency): Money[] {
  const scale = 10 ** Math.max(currencyDigits(currency), String(total).length - 2);
  const steps = NOTE_STEPS.map((step) => step * scale);
  const rounded = steps.map((step) => total + ((step - (total % step)) % step));
  return [...new Set(rounded)]
    .filter((amount) => amount > total)
    .sort((one, other) => one - other)
    .slice(0, MOST_SUGGESTIONS);
}
