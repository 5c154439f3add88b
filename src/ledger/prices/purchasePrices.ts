import { appendRows } from "@/database/rows";
import type { Writing } from "../book";
import { mendUnknownCosts } from "../costs/recost";
import type { Arrival } from "../documents/posting";
import { checkPrice, NO_PRICE, priceFor, type UnitPrice } from "../money/unitPrice";

/** Every change of a purchase price goes through here, since a product's first one mends its unknown costs. */
export async function setPurchasePrices(
  writing: Writing,
  prices: ReadonlyMap<number, UnitPrice>,
): Promise<void> {
  if (prices.size === 0) return;
  const { sql } = writing;
  const given = JSON.stringify([...prices].map(([id, price]) => [id, checkPrice(price, "purchasePrice")]));
  const among = "FROM json_each(?) given WHERE products.id = given.value ->> 0";
  await sql.run(`UPDATE products SET purchase_price = given.value ->> 1 ${among}`, [given]);
  const firstPriced = await sql.all<{ id: number }>(
    `UPDATE products SET first_purchase_price = purchase_price
     ${among} AND first_purchase_price IS NULL AND purchase_price <> '0' RETURNING id`,
    [given],
  );
  writing.beforeCommit(
    mendUnknownCosts,
    firstPriced.map(({ id }) => id),
  );
}

async function currentPrices(
  { sql }: Writing,
  arrivals: readonly Arrival[],
): Promise<Map<number, UnitPrice>> {
  const rows = await sql.all<{ id: number; price: UnitPrice }>(
    "SELECT id, purchase_price AS price FROM products WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(arrivals.map(({ productId }) => productId))],
  );
  return new Map(rows.map(({ id, price }) => [id, price]));
}

/** Goods with no purchase price take one from the first line that is worth something. It stays for good. */
export async function adoptFirstPrices(writing: Writing, arrivals: readonly Arrival[]): Promise<void> {
  if (arrivals.length === 0) return;
  const current = await currentPrices(writing, arrivals);
  const adopted = new Map<number, UnitPrice>();
  for (const { productId, units, worth } of arrivals) {
    if ((adopted.get(productId) ?? current.get(productId)) === NO_PRICE)
      adopted.set(productId, priceFor(worth, units));
  }
  await setPurchasePrices(writing, adopted);
}

/** A delivery is a purchase document or a stock entry's batch. */
export type DeliveryId = { documentId: number; batchId?: never } | { batchId: number; documentId?: never };

/** Makes these costs their products' purchase prices, as the owner asked, until the delivery is undone. */
export async function takeDeliveredPrices(
  writing: Writing,
  { documentId, batchId }: DeliveryId,
  arrivals: readonly Arrival[],
): Promise<void> {
  if (arrivals.length === 0) return;
  const current = await currentPrices(writing, arrivals);
  const prices = new Map(arrivals.map(({ productId, units, worth }) => [productId, priceFor(worth, units)]));
  await appendRows(
    writing.sql,
    "delivered_prices",
    "product_id, document_id, batch_id, earlier_price, price",
    [...prices].map(([id, price]) => [
      id,
      documentId ?? null,
      batchId ?? null,
      current.get(id) ?? NO_PRICE,
      price,
    ]),
  );
  await setPurchasePrices(writing, prices);
}

/** A price that has been changed again since stays, and so does that of goods which had none. */
export async function takeBackDeliveredPrices(writing: Writing, delivery: DeliveryId): Promise<void> {
  const rows = await writing.sql.all<{ id: number; price: UnitPrice }>(
    `SELECT p.id, earlier_price AS price FROM delivered_prices CROSS JOIN products p ON p.id = product_id
     WHERE (document_id = ? OR batch_id = ?) AND p.purchase_price = price AND earlier_price <> '0'`,
    [delivery.documentId ?? null, delivery.batchId ?? null],
  );
  await setPurchasePrices(writing, new Map(rows.map(({ id, price }) => [id, price])));
}
