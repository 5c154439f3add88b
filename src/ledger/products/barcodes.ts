import { first, type Sql } from "@/database/sql";
import { refuse } from "../refusal";
import { barcodeKey } from "../text/barcode";
import { optionalText } from "../text/fields";

/** A QR code can hold a long link. */
export const LONGEST_BARCODE = 1000;

/** The values for the columns `barcode` and `barcode_key`. */
export function barcodeValues(typed: string | null | undefined): [string | null, string | null] {
  const barcode = optionalText(typed, "barcode", LONGEST_BARCODE);
  return [barcode, barcode && barcodeKey(barcode)];
}

interface Coded {
  name: string;
  barcode?: string | null;
  packs?: readonly { barcode?: string | null }[];
}

/** A barcode belongs to one product or pack. Those of the product `ownId` are about to be replaced. */
export async function checkBarcodes(
  sql: Sql,
  products: readonly Coded[],
  ownId: number | null,
): Promise<void> {
  const holders = new Map<string, string>();
  for (const product of products) {
    for (const { barcode } of [product, ...(product.packs ?? [])]) {
      const key = barcodeKey(barcode ?? "");
      const holder = holders.get(key);
      if (holder !== undefined) refuse("barcodeTaken", { field: "barcode", name: holder });
      if (key) holders.set(key, product.name);
    }
  }
  if (holders.size === 0) return;
  const taken = await first<{ name: string }>(
    sql,
    `SELECT name FROM products WHERE id IS NOT $ownId AND id IN (
       SELECT id FROM products WHERE barcode_key IN (SELECT value FROM json_each($keys))
       UNION ALL SELECT product_id FROM packs WHERE barcode_key IN (SELECT value FROM json_each($keys))) LIMIT 1`,
    { keys: JSON.stringify([...holders.keys()]), ownId },
  );
  if (taken) refuse("barcodeTaken", { field: "barcode", name: taken.name });
}
