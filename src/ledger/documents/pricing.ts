import { flag } from "@/database/sql";
import type { Terms } from "../business/model";
import type { Side } from "../contacts/model";
import type { Currency } from "../money/currency";
import { checkPrice, fineOf, fromFine, priceFor, scaledPrice, type UnitPrice } from "../money/unitPrice";
import {
  checkPercent,
  checkPositive,
  checkSigned,
  HUNDRED_PERCENT,
  ONE_UNIT,
  roundedRatio,
  type Money,
  type Percent,
  type Quantity,
} from "../money/units";
import type { PricedProduct } from "../products/model";
import type { ContactRef } from "../references";
import { refuse } from "../refusal";
import { LONGEST_NOTE, optionalText } from "../text/fields";
import { applyBill } from "./bill";
import { unitsOf, type Bill, type DocumentLine, type Priced } from "./model";
import { amountOf, amountsAfter } from "./totals";

const MOST_LINES = 10_000;

/** A line keeps these, whatever happens to the product's packs later. */
export interface LinePack {
  name: string;
  size: Quantity;
}

/** What is left out comes from the contact's price list, the product, or the business. */
export interface LineInput {
  productId?: number | null;
  description?: string;
  qty: Quantity;
  pack?: LinePack | null;
  /** For a line without a pack. */
  unit?: string | null;
  unitPrice?: UnitPrice;
  vatRate?: Percent;
  discount?: Percent;
}

export interface PriceTerms {
  side: Side;
  currency: Currency;
  baseCurrency: Currency;
  pricesIncludeVat: boolean;
  defaultVat: Percent;
  noVat: boolean;
  listPercent: Percent;
}

/** All that decides a price, apart from what was typed. */
export interface Pricing extends PriceTerms {
  product(id: number): PricedProduct;
}

export type ShopTerms = Pick<Terms, "baseCurrency" | "defaultVat" | "pricesIncludeVat">;

export function termsFor(
  { baseCurrency, defaultVat, pricesIncludeVat }: ShopTerms,
  side: Side,
  contact: ContactRef | null,
): PriceTerms {
  return {
    side,
    currency: contact?.currency ?? baseCurrency,
    baseCurrency,
    pricesIncludeVat: side === "sale" && pricesIncludeVat === 1,
    defaultVat,
    noVat: contact?.noVat === 1,
    listPercent: contact?.listPercent ?? 0,
  };
}

export function checkLineCount(lines: readonly unknown[]): void {
  if (lines.length === 0) refuse("linesRequired", { field: "lines" });
  if (lines.length > MOST_LINES) refuse("tooManyLines", { field: "lines", limit: MOST_LINES });
}

export interface UsualPrice {
  unitPrice: UnitPrice;
  discount: Percent;
}

/** The product's own pack that a line is in, unless it has been changed or deleted since. */
export const packOfLine = (
  { packs }: PricedProduct,
  pack: LinePack | null | undefined,
): PricedProduct["packs"][number] | undefined =>
  packs.find(({ name, size }) => name === pack?.name && size === pack.size);

/** The price of a line on which none is typed. Null in another currency, unless the contact's list has one. */
export function usualPrice(
  product: PricedProduct,
  pack: LinePack | null | undefined,
  { side, currency, baseCurrency, listPercent }: PriceTerms,
): UsualPrice | null {
  const known = packOfLine(product, pack);
  const perPack = (price: UnitPrice): UnitPrice => (pack ? scaledPrice(price, pack.size, ONE_UNIT) : price);
  const listed = known?.listPrice ?? (product.listPrice === null ? null : perPack(product.listPrice));
  if (side === "sale" && listed !== null) return { unitPrice: listed, discount: 0 };
  if (currency !== baseCurrency) return null;
  return side === "sale"
    ? { unitPrice: known?.salePrice ?? perPack(product.salePrice), discount: listPercent }
    : { unitPrice: known?.purchasePrice ?? perPack(product.purchasePrice), discount: 0 };
}

/** What one unit comes to after the discount. */
export const netPrice = ({ unitPrice, discount }: UsualPrice): UnitPrice =>
  scaledPrice(unitPrice, HUNDRED_PERCENT - discount, HUNDRED_PERCENT);

export const amountAt = (qty: Quantity, price: UsualPrice): Money => amountOf({ ...price, qty, vatRate: 0 });

/** The nearest price at which a line with a discount below 100 % comes to an amount. */
export const priceForAmount = (amount: Money, qty: Quantity, discount: Percent): UnitPrice =>
  scaledPrice(priceFor(amount, qty), HUNDRED_PERCENT, HUNDRED_PERCENT - discount);

const PRICES_TRIED = 500n;

/**
 * Terms that come to exactly this amount. Past 1,000 units a price's last decimal may be too coarse, and then a
 * slightly higher price with a slightly higher discount does it. Null where there are none.
 */
export function termsForAmount(amount: Money, qty: Quantity, discount: Percent): UsualPrice | null {
  const nearest = priceForAmount(amount, qty, discount);
  if (amountAt(qty, { unitPrice: nearest, discount }) === amount) return { unitPrice: nearest, discount };
  for (let more = 0n; more < PRICES_TRIED; more++) {
    const unitPrice = fromFine(fineOf(nearest) + more);
    const whole = amountAt(qty, { unitPrice, discount: 0 });
    if (whole <= amount) continue;
    const terms = { unitPrice, discount: roundedRatio([whole - amount, HUNDRED_PERCENT], whole) };
    if (amountAt(qty, terms) === amount) return terms;
  }
  return null;
}

export const usualVatRate = (product: PricedProduct | null, { noVat, defaultVat }: PriceTerms): Percent =>
  noVat ? 0 : (product?.vatRate ?? defaultVat);

/** One line, before anything is taken off the whole bill. */
export function priceLine(line: LineInput, pricing: Pricing): DocumentLine {
  const { productId = null, pack } = line;
  const product = productId === null ? null : pricing.product(productId);
  const usual = line.unitPrice === undefined && product ? usualPrice(product, pack, pricing) : null;
  const terms = {
    qty: checkPositive(line.qty, "qty"),
    packSize: pack ? checkPositive(pack.size, "pack") : null,
    unitPrice: checkPrice(
      line.unitPrice ?? usual?.unitPrice ?? refuse("priceRequired", { field: "unitPrice" }),
      "unitPrice",
    ),
    vatRate: checkPercent(line.vatRate ?? usualVatRate(product, pricing), "vatRate"),
    discount: checkPercent(line.discount ?? usual?.discount ?? 0, "discount"),
  };
  unitsOf(terms);
  const description = optionalText(line.description, "description", LONGEST_NOTE) ?? product?.name;
  const amount = checkSigned(amountOf(terms), "unitPrice");
  return Object.assign(terms, amountsAfter(amount, 0, terms.vatRate, pricing.pricesIncludeVat), {
    productId,
    isGoods: flag(product?.kind === "product"),
    description: description ?? refuse("descriptionRequired", { field: "description" }),
    unit: optionalText(pack?.name ?? line.unit ?? product?.unit, "unit"),
    sourcePosition: null,
    purchasePrice: null,
  });
}

export interface TypedLines {
  lines: readonly LineInput[];
  bill?: Bill;
}

/** What was typed, with its usual prices, shares, VAT and rounding. It reads nothing, so screens preview through it. */
export function priceDocument({ lines, bill = {} }: TypedLines, pricing: Pricing): Priced {
  checkLineCount(lines);
  const priced = lines.map((line) => priceLine(line, pricing));
  return applyBill(priced, bill, pricing.pricesIncludeVat);
}
