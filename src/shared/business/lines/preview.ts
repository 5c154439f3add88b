import type { Side } from "@/ledger/contacts/model";
import { applyBill } from "@/ledger/documents/bill";
import type { LineFacts, ProductFacts } from "@/ledger/documents/lineFacts";
import type { Bill, DocumentLine, Priced } from "@/ledger/documents/model";
import { postingOf } from "@/ledger/documents/posting";
import {
  priceLine,
  termsFor,
  usualPrice,
  usualVatRate,
  type LineInput,
  type PriceTerms,
  type ShopTerms,
} from "@/ledger/documents/pricing";
import { vatByRate, type VatBand } from "@/ledger/documents/totals";
import type { Currency } from "@/ledger/money/currency";
import { NO_PRICE, type UnitPrice } from "@/ledger/money/unitPrice";
import type { Percent, Quantity } from "@/ledger/money/units";
import { priceOnSide } from "@/ledger/products/model";
import { attempted, Refusal } from "@/ledger/refusal";
import type { StockLevel } from "@/ledger/stock/levels";
import { shortagesOf } from "@/ledger/stock/shortages";
import type { Line } from "./model";

export interface LineSetting {
  side: Side;
  /** The contact's, or the base currency without one. */
  currency: Currency;
  contactId: number | null;
  /** Always false on the purchase side. */
  pricesIncludeVat: boolean;
  /** The warehouse that the goods leave, which turns on the warning about short stock. */
  leavingWarehouseId?: number;
  bill?: Bill;
}

/** Why a line cannot be saved. */
export type LineProblem = "needsPrice" | "archived" | "tooLarge" | "partOfPack";

export type LineNote =
  | { kind: "deleted" | "lastPrice" | "noPrice" }
  | { kind: "repriced"; was: UnitPrice }
  | { kind: "short"; here: Quantity; elsewhere: StockLevel | undefined };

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
  problem: LineProblem | undefined;
  notes: LineNote[];
}

export interface PricedLines {
  pricing: LineSetting;
  rows: PricedLine[];
  /** Of the lines that have an amount. Null when the ledger would refuse them, for `refusal`. */
  totals: Priced | null;
  refusal: Refusal | null;
  bands: VatBand[];
  /** For the ledger, so that it saves what was shown. Null while a line has a problem or the total is refused. */
  inputs: LineInput[] | null;
}

/** Stands in for a product that is still being read, or has been deleted. */
const asListed = ({ productId, description, listed }: Line, { defaultVat }: ShopTerms): ProductFacts => ({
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

function previewLine(
  line: Line,
  found: ProductFacts | null | undefined,
  terms: PriceTerms,
  shop: ShopTerms,
): PricedLine {
  const product = found ?? asListed(line, shop);
  const own = line.own?.currency === terms.currency ? line.own.price : null;
  const usual = own === null && (found || line.listed) ? usualPrice(product, line.pack, terms) : null;
  const last = product.lastPrices.find(({ packSize }) => packSize === (line.pack?.size ?? null));
  const unitPrice = own ?? usual?.unitPrice ?? last?.unitPrice ?? null;
  const discount = line.discount ?? usual?.discount ?? 0;
  const vatRate = line.vatRate ?? usualVatRate(product, terms);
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
  if (found === null) notes.push({ kind: "deleted" });

  return {
    line,
    product: found ?? undefined,
    unit: line.pack?.name ?? line.unit ?? product.unit,
    unitPrice,
    vatRate,
    discount,
    amounts: priced instanceof Refusal ? null : priced,
    problem: product.archived && !line.stored ? "archived" : problemOf(priced),
    notes,
  };
}

function problemOf(priced: DocumentLine | Refusal | null): LineProblem | undefined {
  if (priced === null) return "needsPrice";
  if (priced instanceof Refusal) return priced.code === "partOfPack" ? priced.code : "tooLarge";
  return undefined;
}

function noteShortages(
  rows: PricedLine[],
  lines: DocumentLine[],
  warehouseId: number,
  currency: Currency,
): void {
  const leaving = { type: "delivery", side: "sale", movesStock: 1, total: 0, rate: null } as const;
  const { movements } = postingOf({ ...leaving, lines, warehouseId, currency }, [], {
    baseCurrency: currency,
  });
  const levels = rows.flatMap(({ product }) => product?.levels ?? []);
  const short = new Map(shortagesOf(movements, levels).map(({ productId, inStock }) => [productId, inStock]));
  for (const { product, notes } of rows) {
    const here = product && short.get(product.id);
    if (!product || here === undefined) continue;
    const [elsewhere] = product.levels
      .filter((level) => level.warehouseId !== warehouseId && level.qty > 0)
      .sort((one, other) => other.qty - one.qty);
    notes.push({ kind: "short", here, elsewhere });
  }
}

/** What the ledger will make of the lines, with a problem in place of each refusal. `facts` may still lack the newest. */
export function previewLines(
  lines: readonly Line[],
  pricing: LineSetting,
  shop: ShopTerms,
  facts: LineFacts | undefined,
): PricedLines {
  const { side, currency, pricesIncludeVat, leavingWarehouseId, bill = {} } = pricing;
  const terms = { ...termsFor(shop, side, facts?.contact ?? null), currency, pricesIncludeVat };
  const productOf = ({ productId }: Line): ProductFacts | null | undefined =>
    productId === null ? undefined : facts?.products[productId];
  const rows = lines.map((line) => previewLine(line, productOf(line), terms, shop));
  const counted = rows.flatMap(({ amounts }) => amounts ?? []);
  if (leavingWarehouseId !== undefined) noteShortages(rows, counted, leavingWarehouseId, currency);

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
    rows,
    totals,
    refusal: whole instanceof Refusal ? whole : null,
    bands: vatByRate(totals?.lines ?? []),
    inputs: !totals || rows.some(({ problem }) => problem) ? null : rows.map(inputOf),
  };
}
