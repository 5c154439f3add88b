import type { Sql } from "@/database/sql";
import { query } from "../book";
import { typeOf } from "../contacts/model";
import type { ImportTarget, Item } from "./model";

/** A product or contact in the book, with the fields that a file can have. */
export type Existing = {
  [Key in Exclude<keyof Item, "name" | "kind" | "archived" | "due">]?: Item[Key] | null;
} & {
  id: number;
  name: string;
  kind?: "product" | "service";
  paymentTermDays?: number;
  /** Between line breaks. */
  packBarcodes?: string | null;
};

export interface Destination {
  target: ImportTarget;
  /** Where the file's stock is. By default the main warehouse. */
  warehouseId?: number;
}

const PRODUCTS = `SELECT id, kind, name, sku, barcode, category, unit, vat_rate AS vatRate, min_stock AS minStock,
    purchase_price AS purchasePrice, sale_price AS salePrice,
    coalesce((SELECT qty FROM stock_levels WHERE product_id = p.id
      AND warehouse_id = coalesce(?, (SELECT id FROM warehouses WHERE is_default))), 0) AS stock,
    (SELECT group_concat(barcode, char(10)) FROM packs WHERE product_id = p.id) AS packBarcodes
  FROM products p ORDER BY archived, id`;

// A customer is no match for a supplier of that name, whose balance would be skipped with the row.
const CONTACTS = `SELECT id, name, phone, email, address, tax_number AS taxNumber, currency,
    payment_term_days AS paymentTermDays,
    coalesce((SELECT balance FROM contact_balances WHERE contact_id = c.id AND side = ?), 0) AS balance
  FROM contacts c WHERE type IN (?, 'both') ORDER BY archived, id`;

export const loadExisting = (sql: Sql, { target, warehouseId }: Destination): Promise<Existing[]> =>
  target === "products"
    ? sql.all(PRODUCTS, [warehouseId ?? null])
    : sql.all(CONTACTS, [target, typeOf(target)]);

export const existingRecords = query(({ sql }, destination: Destination) => loadExisting(sql, destination));
