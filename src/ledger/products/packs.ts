import { appendRows } from "@/database/rows";
import type { Sql, SqlValue } from "@/database/sql";
import { checkPrice, type UnitPrice } from "../money/unitPrice";
import { checkPositive, type Quantity } from "../money/units";
import { refuse } from "../refusal";
import { freeName } from "../text/fields";
import { barcodeValues } from "./barcodes";
import type { Pack, ProductKind } from "./model";

export const MOST_PACKS = 20;

export interface PackFields extends Partial<Pack> {
  name: string;
  size: Quantity;
}

interface Packed {
  id: number;
  name: string;
  kind?: ProductKind;
  packs?: readonly PackFields[];
}

const optionalPrice = (price: UnitPrice | null = null): UnitPrice | null =>
  price && checkPrice(price, "packs");

function rowsOf({ id: productId, name: productName, kind, packs = [] }: Packed): SqlValue[][] {
  if (packs.length > MOST_PACKS) refuse("tooManyLines", { field: "packs", limit: MOST_PACKS });
  if (packs.length > 0 && kind === "service") refuse("serviceHasNoStock", { name: productName });
  return packs.map((pack, at) => {
    const name = freeName(pack.name, packs.slice(0, at), "packs");
    return [
      productId,
      name,
      checkPositive(pack.size, "packs"),
      ...barcodeValues(pack.barcode),
      optionalPrice(pack.purchasePrice),
      optionalPrice(pack.salePrice),
    ];
  });
}

const COLUMNS = "product_id, name, size, barcode, barcode_key, purchase_price, sale_price";

export const insertPacks = (sql: Sql, products: readonly Packed[]): Promise<void> =>
  appendRows(sql, "packs", COLUMNS, products.flatMap(rowsOf));

/** A pack that is given with its id keeps its prices on the price lists. */
export async function replacePacks(sql: Sql, product: Packed, before: readonly Pack[]): Promise<void> {
  const ids = (product.packs ?? []).map(({ id }) => before.find((pack) => pack.id === id)?.id ?? null);
  const rows = rowsOf(product).map((row, at) => [ids[at] ?? null, ...row]);
  await sql.run(
    "DELETE FROM packs WHERE product_id = ? AND id NOT IN (SELECT value FROM json_each(?) WHERE value NOTNULL)",
    [product.id, JSON.stringify(ids)],
  );
  // Two packs may be swapping their barcodes.
  await sql.run("UPDATE packs SET barcode = NULL, barcode_key = NULL WHERE product_id = ?", [product.id]);
  const changes = COLUMNS.split(", ").map((column) => `${column} = excluded.${column}`);
  await appendRows(sql, "packs", `id, ${COLUMNS}`, rows, `ON CONFLICT (id) DO UPDATE SET ${changes.join()}`);
}
