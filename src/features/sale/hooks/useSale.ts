import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { preferenceOf } from "@/ledger/business/preferences";
import type { LineFacts } from "@/ledger/documents/lineFacts";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import { paidFromCredit } from "@/ledger/till/counter";
import { ROUNDING } from "@/ledger/till/settings";
import { usePricedLines, type LivePrices } from "@/shared/business/lines";
import { useShop } from "@/shared/data";
import type { Cart } from "@/store/cart";
import { accountsFor, settlementOf, type Accounts, type Settlement } from "../settlement";
import type { Till } from "../till";

/** The basket, priced and settled. */
export interface Sale extends Settlement, Accounts {
  cart: Cart;
  priced: LivePrices;
  total: Money;
  currency: Currency;
  /** The part of what is unpaid that the customer's own credit covers. */
  fromCredit: Money;
  /** False while the customer or a price is still being read. */
  known: boolean;
}

export const SaleContext = createContext<Sale | null>(null);

export function useSale(): Sale {
  const sale = useContext(SaleContext);
  if (!sale) throw new Error("useSale needs the till above it");
  return sale;
}

/** Works the sale out, once for each change of the cart. */
export function useLiveSale({ store, counter, terms, warehouse }: Till, atHand: LineFacts): Sale {
  const shop = useShop();
  const cart = useStore(store, ({ content }) => content);
  const { currency, pricesIncludeVat } = terms;
  const { accountId, method, bill } = cart;
  const choice = accountsFor(counter.accounts, currency, accountId);
  const rounding = currency === shop.baseCurrency ? preferenceOf(shop, ROUNDING) : null;
  const isRounded = rounding?.of === "all" || (method === "cash" && choice.account?.kind === "cash");
  const roundTo = isRounded ? rounding?.step : undefined;
  const { contactId } = counter.dealing;
  const priced = usePricedLines(
    cart.lines,
    {
      side: "sale",
      currency,
      contactId,
      pricesIncludeVat,
      leavingWarehouseId: warehouse?.id,
      bill: { ...bill, roundTo },
    },
    atHand,
  );
  const total = priced.totals?.total ?? 0;
  const settlement = settlementOf(cart, total, choice);
  return {
    ...settlement,
    ...choice,
    cart,
    priced,
    total,
    currency,
    fromCredit: counter.customer ? paidFromCredit(counter.customer, settlement.unpaid) : 0,
    known: priced.known && counter.askedFor === cart.contactId,
  };
}
