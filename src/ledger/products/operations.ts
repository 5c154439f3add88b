import { insertRows, updateRow, updateRows } from "@/database/rows";
import { first, flag, type Sql, type SqlValue } from "@/database/sql";
import { operation, type Writing } from "../book";
import { checkRoom } from "../business/plan";
import { withChanges } from "../changes";
import { checkPrice, NO_PRICE, type UnitPrice } from "../money/unitPrice";
import { checkNotNegative, checkPercent, type Percent, type Quantity } from "../money/units";
import { mendFirstPrice } from "../prices/mistyped";
import { setPurchasePrices } from "../prices/purchasePrices";
import { refuse } from "../refusal";
import { receiveStock } from "../stock/receive";
import { optionalText, requiredName } from "../text/fields";
import { searchText } from "../text/search";
import { checkBarcodes, barcodeValues } from "./barcodes";
import { packsOf, PRODUCT_COLUMNS, withPacksRead, type Pack, type Product, type ProductKind } from "./model";
import { insertPacks, replacePacks, type PackFields } from "./packs";
import { checkSkus, hasNewSku } from "./skus";

export interface ProductFields {
  name: string;
  kind?: ProductKind;
  sku?: string | null;
  barcode?: string | null;
  category?: string | null;
  unit?: string | null;
  vatRate?: Percent;
  purchasePrice?: UnitPrice;
  salePrice?: UnitPrice;
  minStock?: Quantity;
  packs?: readonly PackFields[];
}

export interface NewProduct extends ProductFields {
  openingStock?: { qty: Quantity; warehouseId?: number };
}

const COLUMNS =
  "kind, name, sku, barcode, barcode_key, category, unit, vat_rate, sale_price, min_stock, search";

/** The values for `COLUMNS`, checked. */
function valuesOf({ business }: Writing, fields: ProductFields): SqlValue[] {
  const name = requiredName(fields.name);
  const sku = optionalText(fields.sku, "sku");
  const [barcode, key] = barcodeValues(fields.barcode);
  return [
    fields.kind ?? "product",
    name,
    sku,
    barcode,
    key,
    optionalText(fields.category, "category"),
    optionalText(fields.unit, "unit"),
    checkPercent(fields.vatRate ?? business.defaultVat, "vatRate"),
    checkPrice(fields.salePrice ?? NO_PRICE, "salePrice"),
    checkNotNegative(fields.minStock ?? 0, "minStock"),
    searchText(name, sku, key),
  ];
}

/** Adds any number of products in one statement, and gives their ids in the same order. */
export async function insertProducts(
  writing: Writing,
  products: readonly (ProductFields & { archived?: boolean })[],
): Promise<number[]> {
  const rows = products.map((product) => {
    const price = checkPrice(product.purchasePrice ?? NO_PRICE, "purchasePrice");
    return [...valuesOf(writing, product), price, price === NO_PRICE ? null : price, flag(product.archived)];
  });
  await checkRoom(writing, "products", rows.length);
  await checkBarcodes(writing.sql, products, null);
  await checkSkus(writing.sql, products);
  const ids = await insertRows(
    writing.sql,
    "products",
    `${COLUMNS}, purchase_price, first_purchase_price, archived`,
    rows,
  );
  await insertPacks(
    writing.sql,
    products.flatMap((product, at) => (product.packs ? [{ ...product, id: ids[at] as number }] : [])),
  );
  return ids;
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

export interface ProductChanges extends Partial<ProductFields> {
  id: number;
  /** The purchase price that it had was never true, so all that was costed at it is mended. */
  wasMistyped?: boolean;
}

/** What is left out stays as it is. */
export const updateProduct = operation(
  async (writing, { id, wasMistyped, ...changes }: ProductChanges): Promise<void> => {
    const { sql } = writing;
    const before = await loadProduct(sql, id);
    const after = withChanges(before, changes);
    if (after.kind !== before.kind && (await isInUse(sql, id))) refuse("kindFixed", { field: "kind" });
    if (after.kind === "service") await sql.run("DELETE FROM open_counts WHERE product_id = ?", [id]);
    await checkBarcodes(sql, [after], id);
    if (hasNewSku(after, before)) await checkSkus(sql, [after]);
    await updateRow(sql, "products", id, COLUMNS, valuesOf(writing, after));
    await replacePacks(sql, after, before.packs);
    if (after.purchasePrice === before.purchasePrice) return;
    await setPurchasePrices(writing, new Map([[id, after.purchasePrice]]));
    if (wasMistyped)
      await mendFirstPrice(writing, {
        productId: id,
        wrong: before.purchasePrice,
        right: after.purchasePrice,
      });
  },
);

/** Changes any number of products in a few statements. Their kinds and packs stay as they are. */
export async function updateProducts(
  writing: Writing,
  changes: readonly (Partial<Omit<ProductFields, "kind" | "packs">> & { id: number })[],
): Promise<void> {
  const { sql } = writing;
  const byId = new Map(changes.map((change) => [change.id, change]));
  const products = await sql.all<Product>(
    `SELECT ${PRODUCT_COLUMNS} FROM products p WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...byId.keys()])],
  );
  const changed = products.map((before) => withChanges(before, byId.get(before.id) ?? {}));
  const differIn = (field: keyof Product): Product[] =>
    changed.filter((after, at) => after[field] !== products[at]?.[field]);
  await checkBarcodes(sql, differIn("barcode"), null);
  await checkSkus(
    sql,
    changed.filter((after, at) => hasNewSku(after, products[at])),
  );
  await updateRows(
    sql,
    "products",
    COLUMNS,
    changed.map((after) => [after.id, ...valuesOf(writing, after)]),
  );
  await setPurchasePrices(
    writing,
    new Map(differIn("purchasePrice").map(({ id, purchasePrice }) => [id, purchasePrice])),
  );
}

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

async function loadProduct(sql: Sql, id: number): Promise<Product & { packs: Pack[] }> {
  const row =
    (await first<Product & { packs: string }>(
      sql,
      `SELECT ${PRODUCT_COLUMNS}, ${packsOf()} AS packs FROM products p WHERE id = ?`,
      [id],
    )) ?? refuse("notFound");
  return withPacksRead(row);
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
