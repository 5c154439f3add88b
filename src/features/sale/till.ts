import type { Dispatch, SetStateAction } from "react";
import type { StoreApi } from "zustand";
import type { PriceTerms } from "@/ledger/documents/pricing";
import type { OfferedProduct } from "@/ledger/picking/offered";
import type { Portion } from "@/ledger/picking/portion";
import type { Warehouse } from "@/ledger/stock/warehouses";
import type { Counter } from "@/ledger/till/counter";
import { lineJoined, withProduct, type Line } from "@/shared/business/lines/model";
import type { WorkState } from "@/shared/data/workStore";
import { CART, type Cart } from "@/store/cart";

export type CartStore = StoreApi<WorkState<Cart>>;

/** Save is `asked` until every price is known. */
export type Stage = "selling" | "asked" | "saving";

export type TillSheet =
  | { is: "newProduct" | "amount" | "customer" | "account" | "warehouse" | "date" }
  | { is: "tendered" | "split" | "bill" | "held" }
  | { is: "price" | "measure"; product: OfferedProduct; portion: Portion };

/**
 * What stays the same while a basket fills. Nothing that is given only this is redrawn by a tap on a tile. What
 * follows the basket takes `useSale()`, or selects from the store.
 */
export interface Till {
  store: CartStore;
  counter: Counter;
  terms: PriceTerms;
  warehouse: Warehouse | undefined;
  set: (changes: Partial<Cart>) => void;
  open: Dispatch<SetStateAction<TillSheet | null>>;
  setStage: (stage: Stage) => void;
}

/** A sale whose last line has gone is over, so the next customer gets none of its choices. */
export const withLines = (cart: Cart, lines: Line[]): Cart =>
  lines.length === 0 && cart.lines.length > 0 ? CART.blank : { ...cart, lines };

/** The line that grew comes last, which is where the basket shows it. */
export function withPicked(cart: Cart, product: OfferedProduct, portion: Portion): Cart {
  const joined = lineJoined(cart.lines, product.id, "sale", portion);
  const lines = joined ? [...cart.lines.filter((line) => line !== joined), joined] : cart.lines;
  return { ...cart, lines: withProduct(lines, product, "sale", portion) };
}
