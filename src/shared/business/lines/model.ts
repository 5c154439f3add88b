import { z } from "zod";
import type { Side } from "@/ledger/contacts/model";
import type { DocumentLine } from "@/ledger/documents/model";
import { listPrice } from "@/ledger/documents/pricing";
import type { Currency } from "@/ledger/money/currency";
import { ONE_UNIT } from "@/ledger/money/units";
import type { Product } from "@/ledger/products/model";

const lineSchema = z.object({
  key: z.int(),
  productId: z.int().nullable(),
  description: z.string(),
  qty: z.int(),
  discount: z.int(),
  vatRate: z.int(),
  /** A price that was typed or stored. Until it has one, a line follows its product's price and VAT rate. */
  own: z.object({ price: z.int(), currency: z.string() }).nullable(),
  /** The product's price when the line was added, in the base currency. */
  listed: z.int().nullable(),
  /** It comes from a stored document, which may keep a product that has since been archived. */
  stored: z.boolean().optional(),
});

/** For the schema of a draft that holds lines. */
export const linesSchema = z.array(lineSchema);

/** A line as it is being written. `priceLines` works out what it comes to. */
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

/** One more on the product's line, or a new line for it. */
export function withProduct(lines: readonly Line[], product: Product, side: Side): Line[] {
  const line = lines.findLast(({ productId }) => productId === product.id);
  if (line) return withChange(lines, line.key, ({ qty }) => ({ qty: qty + ONE_UNIT }));
  return withLine(lines, {
    productId: product.id,
    description: product.name,
    qty: ONE_UNIT,
    discount: 0,
    vatRate: product.vatRate,
    own: null,
    listed: listPrice(product, side),
  });
}

type DocumentTerms = Pick<
  DocumentLine,
  "productId" | "description" | "qty" | "unitPrice" | "vatRate" | "discount"
>;

/** A document's lines, to edit (`stored`) or to copy into a new one. */
export function linesFromDocument(
  lines: readonly DocumentTerms[],
  currency: Currency,
  stored: boolean,
): Line[] {
  return lines.map(({ productId, description, qty, unitPrice, vatRate, discount }, at) => ({
    key: at + 1,
    productId,
    description,
    qty,
    discount,
    vatRate,
    own: { price: unitPrice, currency },
    listed: null,
    stored,
  }));
}
