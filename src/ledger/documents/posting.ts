import type { Terms } from "../business/model";
import { inBaseCurrency } from "../money/exchangeRate";
import { sumOf, type Money, type Quantity } from "../money/units";
import { opposite, settlingDirection, type MoneyDirection } from "../payments/model";
import type { StockChange } from "../stock/model";
import { isBooked, unitsOf, type Kind, type PricedDocument } from "./model";

/** Money that changes hands with a document: an invoice's own payment, or a return's refund. */
export interface Tender {
  accountId: number;
  amount: Money;
}

/** A line of goods that were bought for something. */
export interface Arrival {
  position: number;
  productId: number;
  units: Quantity;
  /** In the base currency. */
  worth: Money;
}

export interface Posting {
  movements: StockChange[];
  /** What it adds to its contact's balance, below 0 for a return. Null for a document that is neither that nor an invoice. */
  debt: Money | null;
  payments: (Tender & { direction: MoneyDirection })[];
  /** What the payments leave of an invoice or a return. */
  unpaid: Money;
  arrivals: Arrival[];
}

type Shop = Pick<Terms, "baseCurrency">;
type Goods = Pick<PricedDocument, "lines" | "currency" | "rate">;

export type Postable = Goods & Pick<PricedDocument, "type" | "side" | "warehouseId" | "movesStock" | "total">;

/** Whether a document that moves stock takes it out (-1) or brings it in (1). */
export const stockSign = ({ type, side }: Kind): 1 | -1 =>
  (side === "sale") === (type === "return") ? 1 : -1;

export function arrivalsOf({ lines, currency, rate }: Goods, { baseCurrency }: Shop): Arrival[] {
  return lines.flatMap((line, position) => {
    const worth = line.isGoods ? inBaseCurrency(line.net, { currency, baseCurrency, rate }) : null;
    return worth && line.productId
      ? [{ position, productId: line.productId, units: unitsOf(line), worth }]
      : [];
  });
}

/** All that issuing a document moves. It reads nothing, so screens preview through it. */
export function postingOf(document: Postable, tenders: readonly Tender[], shop: Shop): Posting {
  const { type, side, warehouseId, movesStock, total } = document;
  const sign = stockSign(document);
  const direction = type === "return" ? opposite(settlingDirection(side)) : settlingDirection(side);
  const isPurchase = side === "purchase" && (type === "invoice" || (type === "delivery" && movesStock === 1));
  return {
    movements: (movesStock ? document.lines : []).flatMap((line) =>
      line.isGoods && line.productId
        ? [{ productId: line.productId, warehouseId, qty: sign * unitsOf(line) }]
        : [],
    ),
    debt: isBooked(document) ? (type === "return" ? 0 - total : total) : null,
    payments: tenders.filter(({ amount }) => amount > 0).map((tender) => ({ ...tender, direction })),
    unpaid: isBooked(document) ? total - sumOf(tenders, ({ amount }) => amount) : 0,
    arrivals: isPurchase ? arrivalsOf(document, shop) : [],
  };
}
