import { z } from "zod";
import type { Side } from "@/ledger/contacts/model";
import type { DocumentLine } from "@/ledger/documents/model";
import type { Currency } from "@/ledger/money/currency";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import { ONE_UNIT, sumOf, type Quantity } from "@/ledger/money/units";
import type { Portion } from "@/ledger/picking/portion";
import { priceOnSide, type Product } from "@/ledger/products/model";

const priceSchema = z.string().regex(/^\d+(\.\d{1,3})?$/) as z.ZodType<UnitPrice>;

/** Null is not typed: the line then follows its product, and its contact's price list. */
const lineSchema = z.object({
  key: z.int(),
  productId: z.int().nullable(),
  description: z.string(),
  qty: z.int(),
  pack: z.object({ name: z.string(), size: z.int() }).optional(),
  unit: z.string().optional(),
  discount: z.int().nullable(),
  vatRate: z.int().nullable(),
  /** An `OwnPrice`, which was typed or stored. */
  own: z.object({ price: priceSchema, currency: z.string(), forQty: z.int().optional() }).nullable(),
  /** The product's own terms when the line was added, in the base currency. */
  listed: z.object({ price: priceSchema, vatRate: z.int() }).nullable(),
  /** It comes from a stored document, which may keep a product that has since been archived. */
  stored: z.boolean().optional(),
});

/** For the schema of unfinished work that holds lines. */
export const linesSchema = z.array(lineSchema);

export { billSchema } from "./typedBill";

/** A line as it is being written. `previewLines` works out what it comes to. */
export type Line = z.infer<typeof lineSchema>;

export type ChangeLines = (update: (lines: Line[]) => Line[]) => void;

export const withLine = (lines: readonly Line[], line: Omit<Line, "key">): Line[] => [
  ...lines,
  { ...line, key: lines.reduce((highest, { key }) => Math.max(highest, key), 0) + 1 },
];

export const withChange = (
  lines: readonly Line[],
  key: number,
  change: (line: Line) => Partial<Line>,
): Line[] => lines.map((line) => (line.key === key ? { ...line, ...change(line) } : line));

export const withoutLine = (lines: readonly Line[], key: number): Line[] =>
  lines.filter((line) => line.key !== key);

/** Puts a removed line back. Its key may have been given to another since. */
export function withLineAt(lines: readonly Line[], line: Line, at: number): Line[] {
  return [...lines.slice(0, at), ...withLine(lines, line).slice(-1), ...lines.slice(at)];
}

export type LineProduct = Pick<Product, "id" | "name" | "salePrice" | "purchasePrice" | "vatRate">;

const hasOwnTerms = ({ own, discount, vatRate }: Line): boolean => !!own || !!discount || vatRate !== null;

/**
 * The line that one more of a product joins. What is sold on terms of its own, such as a dented tin at half price,
 * is never joined. Nor does a weight join another.
 */
export function lineJoined(
  lines: readonly Line[],
  productId: number,
  side: Side,
  { pack, qty, own }: Portion = {},
): Line | undefined {
  if (qty !== undefined || own) return undefined;
  return lines.findLast(
    (line) =>
      line.productId === productId &&
      line.pack?.name === pack?.name &&
      line.pack?.size === pack?.size &&
      (side === "purchase" || !hasOwnTerms(line)),
  );
}

/** One more on the product's line in that pack, or a new line for it. */
export function withProduct(
  lines: readonly Line[],
  product: LineProduct,
  side: Side,
  portion: Portion = {},
): Line[] {
  const line = lineJoined(lines, product.id, side, portion);
  if (line) return withChange(lines, line.key, ({ qty }) => ({ qty: qty + ONE_UNIT }));
  const { pack, qty = ONE_UNIT, own = null } = portion;
  return withLine(lines, {
    productId: product.id,
    description: product.name,
    qty,
    pack: pack && { name: pack.name, size: pack.size },
    discount: null,
    vatRate: null,
    own,
    listed: { price: priceOnSide(product, side), vatRate: product.vatRate },
  });
}

/** How many of a product the lines hold in that pack, or without one in stock units. */
export const qtyOn = (lines: readonly Line[], productId: number, packName?: string): Quantity =>
  sumOf(lines, (line) => (line.productId === productId && line.pack?.name === packName ? line.qty : 0));

/** A document's lines, to edit (`stored`) or to copy into a new one. */
export function linesFromDocument(
  lines: readonly DocumentLine[],
  currency: Currency,
  stored: boolean,
): Line[] {
  return lines.map(({ productId, description, qty, unit, packSize, unitPrice, vatRate, discount }, at) => ({
    key: at + 1,
    productId,
    description,
    qty,
    ...(packSize === null ? { unit: unit ?? undefined } : { pack: { name: unit ?? "", size: packSize } }),
    discount,
    vatRate,
    own: { price: unitPrice, currency },
    listed: null,
    stored,
  }));
}
