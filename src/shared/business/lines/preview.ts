import type { Side } from "@/ledger/contacts/model";
import { applyBill } from "@/ledger/documents/bill";
import { lastPriceOf, type LineFacts, type ProductFacts } from "@/ledger/documents/lineFacts";
import type { Bill, DocumentLine, Priced } from "@/ledger/documents/model";
import {
  amountAt,
  netPrice,
  priceLine,
  termsFor,
  usualPrice,
  usualVatRate,
  type LineInput,
  type PriceTerms,
  type ShopTerms,
  type UsualPrice,
} from "@/ledger/documents/pricing";
import { totalsOf, vatByRate, type VatBand } from "@/ledger/documents/totals";
import type { Currency } from "@/ledger/money/currency";
import { NO_PRICE, type UnitPrice } from "@/ledger/money/unitPrice";
import { ONE_UNIT, type Money, type Percent, type Quantity } from "@/ledger/money/units";
import { qtyWorth, unitsIn } from "@/ledger/picking/portion";
import { priceOnSide } from "@/ledger/products/model";
import type { ContactRef } from "@/ledger/references";
import { attempted, Refusal, unlessRefused } from "@/ledger/refusal";
import type { StockLevel } from "@/ledger/stock/levels";
import { shortagesOf } from "@/ledger/stock/shortages";
import type { Line } from "./model";
import { billFor, type TypedBill } from "./typedBill";

export interface LineSetting {
  side: Side;
  /** The contact's, or the base currency without one. */
  currency: Currency;
  contactId: number | null;
  /** Always false on the purchase side. */
  pricesIncludeVat: boolean;
  /** The warehouse that the goods leave, which turns on the warning about short stock. */
  leavingWarehouseId?: number;
  bill?: TypedBill;
  /**
   * For goods that move without a document: `costs` has no VAT and shows no discount, and `quantities` no prices either.
   * Archived goods can still be moved and taken out, so `quantities` takes them.
   */
  shows?: "costs" | "quantities";
}

/** Why a line cannot be saved. */
export type LineProblem = "needsPrice" | "archived" | "deleted" | "tooLarge" | "partOfPack";

export type LineNote =
  | { kind: "deleted" | "lastPrice" | "noPrice" }
  | { kind: "repriced"; was: UnitPrice }
  | { kind: "short"; here: Quantity; elsewhere: StockLevel | undefined };

/** What the contact last paid, where that is not what the line has, or not what they would be charged next time. */
export interface LastTime extends UsualPrice {
  inUse: boolean;
}

export interface PricedLine {
  line: Line;
  /** Undefined for free text, and for a product that has been deleted. */
  product: ProductFacts | undefined;
  unit: string | null;
  /** As typed, or else as they apply. */
  unitPrice: UnitPrice | null;
  vatRate: Percent;
  discount: Percent;
  /** Before anything is taken off the bill. Null for a line that has no price yet, or too large an amount. */
  amounts: DocumentLine | null;
  /** In stock units. Null with a problem in the quantity. */
  units: Quantity | null;
  lastTime: LastTime | undefined;
  problem: LineProblem | undefined;
  notes: LineNote[];
}

export interface PricedLines {
  pricing: LineSetting;
  terms: PriceTerms;
  rows: PricedLine[];
  /** Of the lines that have an amount. Null when the ledger would refuse them, for `refusal`. */
  totals: Priced | null;
  refusal: Refusal | null;
  bands: VatBand[];
  /** These two are for the ledger, so that it saves what was shown. Null while a line or the total has a problem. */
  inputs: LineInput[] | null;
  bill: Bill;
}

/** Stands in for a product that is still being read, or has been deleted. */
const asListed = ({ productId, description, listed }: Line, { defaultVat }: PriceTerms): ProductFacts => ({
  id: productId ?? 0,
  kind: "service",
  name: description,
  unit: null,
  archived: 0,
  vatRate: listed?.vatRate ?? defaultVat,
  salePrice: listed?.price ?? NO_PRICE,
  purchasePrice: listed?.price ?? NO_PRICE,
  listPrice: null,
  packs: [],
  levels: [],
  lastPrices: [],
});

function lastTimeOf(
  line: Line,
  product: ProductFacts,
  now: UsualPrice,
  terms: PriceTerms,
): LastTime | undefined {
  const last = lastPriceOf(product, line.pack);
  if (!last || line.own?.forQty === line.qty) return undefined;
  // The little by which "50 worth" moved a price makes it no other price.
  const isLast = (price: UsualPrice | null): boolean =>
    !!price &&
    (netPrice(price) === netPrice(last) ||
      (last.qty % ONE_UNIT !== 0 && portionIsFair(amountAt(last.qty, last), last.qty, netPrice(price))));
  const inUse = isLast(now);
  if (inUse && (terms.side === "purchase" || isLast(usualPrice(product, line.pack, terms)))) return undefined;
  return { unitPrice: last.unitPrice, discount: last.discount, inUse };
}

const portionIsFair = (amount: Money, qty: Quantity, price: UnitPrice): boolean =>
  price !== NO_PRICE && unlessRefused(() => qtyWorth(amount, price)) === qty;

interface LineTermsNow extends PriceTerms, Pick<LineSetting, "shows"> {}

function ownPriceOf({ own, qty }: Line, { currency, shows }: LineTermsNow): UnitPrice | null {
  if (shows === "quantities") return NO_PRICE;
  return own?.currency === currency && (own.forQty ?? qty) === qty ? own.price : null;
}

function previewLine(line: Line, found: ProductFacts | null | undefined, terms: LineTermsNow): PricedLine {
  const { shows } = terms;
  const product = found ?? asListed(line, terms);
  const own = ownPriceOf(line, terms);
  const usual = own === null && (found || line.listed) ? usualPrice(product, line.pack, terms) : null;
  const last = lastPriceOf(product, line.pack);
  const unitPrice = own ?? usual?.unitPrice ?? last?.unitPrice ?? null;
  const discount = line.discount ?? usual?.discount ?? 0;
  const vatRate = shows ? 0 : (line.vatRate ?? usualVatRate(product, terms));
  const priced =
    unitPrice &&
    attempted(() =>
      priceLine({ ...line, unitPrice, discount, vatRate }, { ...terms, product: () => product }),
    );

  const notes: LineNote[] = [];
  if (usual?.unitPrice === NO_PRICE) notes.push({ kind: "noPrice" });
  else if (usual && line.listed && line.listed.price !== priceOnSide(product, terms.side))
    notes.push({ kind: "repriced", was: line.listed.price });
  else if (own === null && !usual && last) notes.push({ kind: "lastPrice" });
  if (found === null && !shows) notes.push({ kind: "deleted" });

  const isBarred = product.archived && !line.stored && shows !== "quantities";
  return {
    line,
    product: found ?? undefined,
    unit: line.pack?.name ?? line.unit ?? product.unit,
    unitPrice,
    vatRate,
    discount,
    amounts: priced instanceof Refusal ? null : priced,
    units: unlessRefused(() => unitsIn({ pack: line.pack, qty: line.qty })),
    lastTime: unitPrice && !shows ? lastTimeOf(line, product, { unitPrice, discount }, terms) : undefined,
    problem: found === null && shows ? "deleted" : isBarred ? "archived" : problemOf(priced),
    notes,
  };
}

const lastPreviews = new WeakMap<
  Line,
  { found: ProductFacts | null | undefined; terms: string; row: PricedLine }
>();

/** A line that has not changed keeps its row, so a tap prices one line and redraws one. */
function rowOf(
  line: Line,
  found: ProductFacts | null | undefined,
  terms: LineTermsNow,
  key: string,
): PricedLine {
  const last = lastPreviews.get(line);
  if (last && last.found === found && last.terms === key) return last.row;
  const row = previewLine(line, found, terms);
  lastPreviews.set(line, { found, terms: key, row });
  return row;
}

function problemOf(priced: DocumentLine | Refusal | null): LineProblem | undefined {
  if (priced === null) return "needsPrice";
  if (priced instanceof Refusal) return priced.code === "partOfPack" ? priced.code : "tooLarge";
  return undefined;
}

function withShortages(rows: PricedLine[], warehouseId: number): PricedLine[] {
  const leaving = rows.flatMap(({ product, units }) =>
    product?.kind === "product" && units ? [{ productId: product.id, warehouseId, qty: -units }] : [],
  );
  const levels = rows.flatMap(({ product }) => product?.levels ?? []);
  const short = new Map(shortagesOf(leaving, levels).map(({ productId, inStock }) => [productId, inStock]));
  return rows.map((row) => {
    const here = row.product && short.get(row.product.id);
    return here === undefined ? row : shortRow(row, warehouseId, here);
  });
}

const shortRows = new WeakMap<PricedLine, { warehouseId: number; row: PricedLine }>();

function shortRow(row: PricedLine, warehouseId: number, here: Quantity): PricedLine {
  const last = shortRows.get(row);
  if (last?.warehouseId === warehouseId) return last.row;
  const [elsewhere] = (row.product?.levels ?? [])
    .filter((level) => level.warehouseId !== warehouseId && level.qty > 0)
    .sort((one, other) => other.qty - one.qty);
  const short: PricedLine = { ...row, notes: [...row.notes, { kind: "short", here, elsewhere }] };
  shortRows.set(row, { warehouseId, row: short });
  return short;
}

const termsOf = (
  shop: ShopTerms,
  { side, currency, pricesIncludeVat }: LineSetting,
  contact: ContactRef | null,
): PriceTerms => ({ ...termsFor(shop, side, contact), currency, pricesIncludeVat });

/** The lines that have an amount, before anything is taken off the bill. */
export const countedLines = ({ rows }: Pick<PricedLines, "rows">): DocumentLine[] =>
  rows.flatMap(({ amounts }) => amounts ?? []);

export const fullTotal = (priced: PricedLines): Money =>
  unlessRefused(() => totalsOf(countedLines(priced)).total) ?? 0;

/** A supplier's total is a fact of their paper, so it stands while its lines are put right. */
export function agreedTotal(priced: PricedLines, total: Money): TypedBill {
  const { side, currency } = priced.pricing;
  return { total, currency, agreedOn: side === "sale" ? fullTotal(priced) : undefined };
}

/** What the ledger will make of the lines, with a problem in place of each refusal. `facts` may still lack the newest. */
export function previewLines(
  lines: readonly Line[],
  pricing: LineSetting,
  shop: ShopTerms,
  facts: LineFacts | undefined,
): PricedLines {
  const { pricesIncludeVat, leavingWarehouseId, shows } = pricing;
  const terms = { ...termsOf(shop, pricing, facts?.contact ?? null), shows };
  const termsKey = JSON.stringify(terms);
  const productOf = ({ productId }: Line): ProductFacts | null | undefined =>
    productId === null ? undefined : facts?.products[productId];
  const plain = lines.map((line) => rowOf(line, productOf(line), terms, termsKey));
  const rows = leavingWarehouseId === undefined ? plain : withShortages(plain, leavingWarehouseId);
  const counted = countedLines({ rows });

  const bill = unlessRefused(() => billFor(pricing.bill ?? {}, counted, pricing.currency)) ?? {};
  const whole = attempted(() => applyBill(counted, bill, pricesIncludeVat));
  const totals = whole instanceof Refusal ? null : whole;
  const inputOf = ({ line, unit, unitPrice, vatRate, discount }: PricedLine): LineInput => ({
    productId: productOf(line) === null ? null : line.productId,
    description: line.description,
    qty: line.qty,
    pack: line.pack,
    unit,
    unitPrice: unitPrice ?? undefined,
    vatRate,
    discount,
  });
  return {
    pricing,
    terms,
    rows,
    totals,
    refusal: whole instanceof Refusal ? whole : null,
    bands: vatByRate(totals?.lines ?? []),
    inputs: !totals || rows.some(({ problem }) => problem) ? null : rows.map(inputOf),
    bill,
  };
}
