import { insertRows, updateRow } from "@/database/rows";
import { first, flag, type Sql, type SqlValue } from "@/database/sql";
import { operation, type Writing } from "../book";
import { checkRoom } from "../business/plan";
import { withChanges } from "../changes";
import { checkNotNegative, checkPercent, type Money, type Percent, type Quantity } from "../money/units";
import { refuse } from "../refusal";
import { receiveStock } from "../stock/receive";
import { barcodeKey } from "../text/barcode";
import { optionalText, requiredName } from "../text/fields";
import { searchText } from "../text/search";
import { PRODUCT_COLUMNS, type Product, type ProductKind } from "./model";

/** A QR code can hold a long link. */
export const LONGEST_BARCODE = 1000;

export interface ProductFields {
  name: string;
  kind?: ProductKind;
  sku?: string | null;
  barcode?: string | null;
  category?: string | null;
  unit?: string | null;
  vatRate?: Percent;
  purchasePrice?: Money;
  salePrice?: Money;
  minStock?: Quantity;
}

export interface NewProduct extends ProductFields {
  openingStock?: { qty: Quantity; warehouseId?: number };
}

const COLUMNS =
  "kind, name, sku, barcode, barcode_key, category, unit, vat_rate, purchase_price, sale_price, min_stock, search";

/** The values for `COLUMNS`, checked. */
function valuesOf({ business }: Writing, fields: ProductFields): SqlValue[] {
  const name = requiredName(fields.name);
  const sku = optionalText(fields.sku, "sku");
  const barcode = optionalText(fields.barcode, "barcode", LONGEST_BARCODE);
  const key = barcode && barcodeKey(barcode);
  return [
    fields.kind ?? "product",
    name,
    sku,
    barcode,
    key,
    optionalText(fields.category, "category"),
    optionalText(fields.unit, "unit"),
    checkPercent(fields.vatRate ?? business.defaultVat, "vatRate"),
    checkNotNegative(fields.purchasePrice ?? 0, "purchasePrice"),
    checkNotNegative(fields.salePrice ?? 0, "salePrice"),
    checkNotNegative(fields.minStock ?? 0, "minStock"),
    searchText(name, sku, key),
  ];
}

async function checkBarcodes(
  sql: Sql,
  products: readonly ProductFields[],
  ownId: number | null,
): Promise<void> {
  const holders = new Map<string, string>();
  for (const { barcode, name } of products) {
    const key = barcodeKey(barcode ?? "");
    const holder = holders.get(key);
    if (holder !== undefined) refuse("barcodeTaken", { field: "barcode", name: holder });
    if (key) holders.set(key, name);
  }
  if (holders.size === 0) return;
  const taken = await first<{ name: string }>(
    sql,
    "SELECT name FROM products WHERE barcode_key IN (SELECT value FROM json_each(?)) AND id IS NOT ? LIMIT 1",
    [JSON.stringify([...holders.keys()]), ownId],
  );
  if (taken) refuse("barcodeTaken", { field: "barcode", name: taken.name });
}

/** Adds any number of products in one statement, and gives their ids in the same order. */
export async function insertProducts(
  writing: Writing,
  products: readonly ProductFields[],
): Promise<number[]> {
  const rows = products.map((product) => valuesOf(writing, product));
  await checkRoom(writing, "products", rows.length);
  await checkBarcodes(writing.sql, products, null);
  return insertRows(writing.sql, "products", COLUMNS, rows);
}

export const addProduct = operation(
  async (writing, { openingStock, ...product }: NewProduct): Promise<number> => {
    const [productId] = (await insertProducts(writing, [product])) as [number];
    if (openingStock?.qty) {
      await receiveStock(writing, {
        warehouseId: openingStock.warehouseId,
        lines: [{ productId, qty: openingStock.qty }],
      });
    }
    return productId;
  },
);

/** What is left out stays as it is. */
export const updateProduct = operation(
  async (writing, { id, ...changes }: Partial<ProductFields> & { id: number }): Promise<void> => {
    const { sql } = writing;
    const before = await loadProduct(sql, id);
    const after = withChanges(before, changes);
    if (after.kind !== before.kind && (await isInUse(sql, id))) refuse("kindFixed", { field: "kind" });
    await checkBarcodes(sql, [after], id);
    await updateRow(sql, "products", id, COLUMNS, valuesOf(writing, after));
  },
);

export const archiveProduct = operation(
  async ({ sql }, { id, archived }: { id: number; archived: boolean }): Promise<void> => {
    await loadProduct(sql, id);
    await sql.run("UPDATE products SET archived = ? WHERE id = ?", [flag(archived), id]);
  },
);

export const deleteProduct = operation(async ({ sql }, id: number): Promise<void> => {
  await loadProduct(sql, id);
  if (await isInUse(sql, id)) refuse("inUse");
  await sql.run("DELETE FROM products WHERE id = ?", [id]);
});

async function loadProduct(sql: Sql, id: number): Promise<Product> {
  return (
    (await first<Product>(sql, `SELECT ${PRODUCT_COLUMNS} FROM products p WHERE id = ?`, [id])) ??
    refuse("notFound")
  );
}

/** Lines have no index by product, which every sale would pay for. So this is only for rare operations. */
async function isInUse(sql: Sql, id: number): Promise<boolean> {
  const found = await first(
    sql,
    `SELECT 1 WHERE EXISTS (SELECT 1 FROM stock_levels WHERE product_id = $id)
       OR EXISTS (SELECT 1 FROM document_lines WHERE product_id = $id)`,
    { id },
  );
  return found !== undefined;
}
