import type { Tender } from "@/ledger/documents/posting";
import { currencyDigits, type Currency } from "@/ledger/money/currency";
import { sumOf, type Money } from "@/ledger/money/units";
import type { TillAccount } from "@/ledger/till/counter";
import type { Cart } from "@/store/cart";

/** The accounts in a sale's currency, and the one that is chosen. It is undefined only where there is none. */
export interface Accounts {
  accounts: readonly TillAccount[];
  account: TillAccount | undefined;
}

export interface Settlement {
  /** The cash handed over for a sale that is paid in cash alone. */
  tendered: Money | null;
  /** What goes into each account, after any change. */
  tenders: Tender[];
  unpaid: Money;
  change: Money;
  /** Why what was typed stops the sale. */
  problem: "tenderedShort" | "paidMissing" | "paidAboveTotal" | undefined;
}

export function accountsFor(
  all: readonly TillAccount[],
  currency: Currency,
  chosenId: number | null,
): Accounts {
  const accounts = all.filter((each) => each.currency === currency);
  return { accounts, account: accounts.find(({ id }) => id === chosenId) ?? accounts[0] };
}

/** A split as it was typed. A part for an account that has gone, or in another currency, is left out. */
export function partsOf({ paid, alsoPaid }: Cart, { accounts, account }: Accounts): Tender[] {
  return accounts.flatMap(({ id, currency }) => {
    const part = id === account?.id ? paid : alsoPaid.find(({ accountId }) => accountId === id);
    return part?.currency === currency && part.amount > 0 ? [{ accountId: id, amount: part.amount }] : [];
  });
}

/** The changes to a cart that have it paid in full into an account. */
export const paidInto = (accountId: number | null): Partial<Cart> => ({
  method: "cash",
  accountId,
  paid: null,
  alsoPaid: [],
});

/** Those that make it this split. */
export function splitInto([first, ...others]: readonly Tender[], currency: Currency): Partial<Cart> {
  return {
    method: "part",
    tendered: null,
    ...(first && { accountId: first.accountId }),
    paid: first ? { amount: first.amount, currency } : null,
    alsoPaid: others.map((part) => ({ ...part, currency })),
  };
}

const NOTHING = { tendered: null, tenders: [], unpaid: 0, change: 0, problem: undefined };

/** Only cash gives change. */
export function splitSettlement(parts: Tender[], total: Money, { accounts }: Accounts): Settlement {
  if (parts.length === 0) return { ...NOTHING, unpaid: total, problem: "paidMissing" };
  const over = sumOf(parts, ({ amount }) => amount) - total;
  if (over <= 0) return { ...NOTHING, tenders: parts, unpaid: 0 - over };
  const cash = parts.find(
    ({ accountId, amount }) =>
      amount > over && accounts.some(({ id, kind }) => id === accountId && kind === "cash"),
  );
  if (!cash) return { ...NOTHING, problem: "paidAboveTotal" };
  const tenders = parts.map((part) => (part === cash ? { ...part, amount: part.amount - over } : part));
  return { ...NOTHING, tenders, change: over };
}

export function settlementOf(cart: Cart, total: Money, choice: Accounts): Settlement {
  const { account } = choice;
  if (cart.method === "credit") return { ...NOTHING, unpaid: total };
  if (cart.method === "part") return splitSettlement(partsOf(cart, choice), total, choice);
  if (!account) return NOTHING;
  const isHanded = account.kind === "cash" && cart.tendered?.currency === account.currency;
  const tendered = isHanded ? (cart.tendered?.amount ?? null) : null;
  const over = (tendered ?? total) - total;
  return {
    tendered,
    tenders: [{ accountId: account.id, amount: total }],
    unpaid: 0,
    change: Math.max(over, 0),
    problem: over < 0 ? "tenderedShort" : undefined,
  };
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
