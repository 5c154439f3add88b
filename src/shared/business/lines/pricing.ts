import type { Side } from "@/ledger/contacts/model";
import type { LineFacts, ProductFacts } from "@/ledger/documents/lineFacts";
import { listPrice, type LineInput } from "@/ledger/documents/pricing";
import {
  lineAmounts,
  totalsOf,
  vatByRate,
  type LineAmounts,
  type LineTerms,
  type Totals,
  type VatBand,
} from "@/ledger/documents/totals";
import type { Currency } from "@/ledger/money/currency";
import { LARGEST, type Money, type Percent, type Quantity } from "@/ledger/money/units";
import { Refusal } from "@/ledger/refusal";
import type { StockLevel } from "@/ledger/stock/levels";
import type { Line } from "./model";

export interface Pricing {
  side: Side;
  /** The contact's, or the base currency without one. */
  currency: Currency;
  contactId: number | null;
  /** Always false on the purchase side. */
  pricesIncludeVat: boolean;
  /** The warehouse that the goods leave, which turns on the warning about short stock. */
  leavingWarehouseId?: number;
}

/** Why a line cannot be saved. */
export type LineProblem = "needsPrice" | "archived" | "tooLarge";

export type LineNote =
  | { kind: "deleted" | "lastPrice" | "noPrice" }
  | { kind: "repriced"; was: Money }
  | { kind: "short"; here: Quantity; elsewhere: StockLevel | undefined };

export interface PricedLine {
  line: Line;
  unit: string | null;
  unitPrice: Money | null;
  vatRate: Percent;
  /** Null for a line that has no price yet, or too large an amount. */
  amounts: LineAmounts | null;
  problem: LineProblem | undefined;
  notes: LineNote[];
}

export interface PricedLines {
  pricing: Pricing;
  rows: PricedLine[];
  /** Of the lines that have an amount. Null when it is too large. */
  totals: Totals | null;
  bands: VatBand[];
  /** For the ledger. Null while a line has a problem or the total is too large. */
  inputs: LineInput[] | null;
}

/** Null when the amount is more than the ledger takes. */
export function amountsWithin(terms: LineTerms, pricesIncludeVat: boolean): LineAmounts | null {
  try {
    const amounts = lineAmounts(terms, pricesIncludeVat);
    return amounts.net + amounts.vat > LARGEST || terms.qty > LARGEST ? null : amounts;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** The figure that a line shows: with VAT only where its price has it. */
export const shownAmount = ({ net, vat }: LineAmounts, { pricesIncludeVat }: Pricing): Money =>
  pricesIncludeVat ? net + vat : net;

function shortage(product: ProductFacts, wanted: Quantity, warehouseId: number): LineNote[] {
  const here = product.levels.find((level) => level.warehouseId === warehouseId)?.qty ?? 0;
  if (product.kind === "service" || wanted <= here) return [];
  const [elsewhere] = product.levels
    .filter((level) => level.warehouseId !== warehouseId && level.qty > 0)
    .sort((one, other) => other.qty - one.qty);
  return [{ kind: "short", here, elsewhere }];
}

/** Works out what the lines come to, with their products as they are now. `facts` may still lack the newest. */
export function priceLines(
  lines: readonly Line[],
  pricing: Pricing,
  baseCurrency: Currency,
  facts: LineFacts | undefined,
): PricedLines {
  const { side, currency, contactId, pricesIncludeVat, leavingWarehouseId } = pricing;
  const productOf = ({ productId }: Line): ProductFacts | null | undefined =>
    productId === null ? undefined : facts?.products[productId];
  const wanted = new Map<number | null, Quantity>();
  for (const { productId, qty } of lines) wanted.set(productId, (wanted.get(productId) ?? 0) + qty);

  function priceOf(line: Line, product: ProductFacts | null | undefined): [Money | null, LineNote?] {
    if (line.own?.currency === currency) return [line.own.price];
    if (currency !== baseCurrency) {
      const last = facts?.lastWith?.contactId === contactId ? (product?.lastPrice ?? null) : null;
      return last === null ? [null] : [last, { kind: "lastPrice" }];
    }
    const price = product ? listPrice(product, side) : line.listed;
    if (price === 0) return [price, { kind: "noPrice" }];
    return line.listed === null || line.listed === price
      ? [price]
      : [price, { kind: "repriced", was: line.listed }];
  }

  const rows = lines.map((line): PricedLine => {
    const product = productOf(line);
    const [unitPrice, priceNote] = priceOf(line, product);
    const vatRate = product && !line.own ? product.vatRate : line.vatRate;
    const amounts =
      unitPrice === null ? null : amountsWithin({ ...line, unitPrice, vatRate }, pricesIncludeVat);
    const notes = priceNote ? [priceNote] : [];
    if (product === null) notes.push({ kind: "deleted" });
    if (product && leavingWarehouseId !== undefined)
      notes.push(...shortage(product, wanted.get(product.id) ?? 0, leavingWarehouseId));
    const problem = problemOf(product?.archived === 1 && !line.stored, unitPrice, amounts);
    return { line, unit: product?.unit ?? null, unitPrice, vatRate, amounts, problem, notes };
  });

  const counted = rows.flatMap(({ amounts, vatRate }) => (amounts ? [{ ...amounts, vatRate }] : []));
  const tooLarge = counted.reduce((sum, { net, vat }) => sum + net + vat, 0) > LARGEST;
  const inputOf = ({ line, unitPrice, vatRate }: PricedLine): LineInput => ({
    productId: productOf(line) === null ? null : line.productId,
    description: line.description,
    qty: line.qty,
    unitPrice: unitPrice ?? undefined,
    vatRate,
    discount: line.discount,
  });
  return {
    pricing,
    rows,
    totals: tooLarge ? null : totalsOf(counted),
    bands: tooLarge ? [] : vatByRate(counted),
    inputs: tooLarge || rows.some(({ problem }) => problem) ? null : rows.map(inputOf),
  };
}

function problemOf(
  archived: boolean,
  unitPrice: Money | null,
  amounts: LineAmounts | null,
): LineProblem | undefined {
  if (archived) return "archived";
  if (unitPrice === null) return "needsPrice";
  return amounts ? undefined : "tooLarge";
}
