import { appendRows, updateRows } from "@/database/rows";
import type { Sql } from "@/database/sql";
import type { Writing } from "../book";
import { mendUnknownCosts } from "../costs/recost";
import type { Arrival } from "../documents/posting";
import { checkPrice, NO_PRICE, priceFor, priceOf, scaledPrice, type UnitPrice } from "../money/unitPrice";
import { ONE_UNIT, type Quantity } from "../money/units";
import type { Pack } from "../products/model";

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

async function currentPrices(sql: Sql, arrivals: readonly Arrival[]): Promise<Map<number, UnitPrice>> {
  const rows = await sql.all<{ id: number; price: UnitPrice }>(
    "SELECT id, purchase_price AS price FROM products WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(arrivals.map(({ productId }) => productId))],
  );
  return new Map(rows.map(({ id, price }) => [id, price]));
}

/** Goods with no purchase price take one from the first line that is worth something. It stays for good. */
export async function adoptFirstPrices(writing: Writing, arrivals: readonly Arrival[]): Promise<void> {
  if (arrivals.length === 0) return;
  const current = await currentPrices(writing.sql, arrivals);
  const adopted = new Map<number, UnitPrice>();
  for (const { productId, units, worth } of arrivals) {
    if ((adopted.get(productId) ?? current.get(productId)) === NO_PRICE)
      adopted.set(productId, priceFor(worth, units));
  }
  await setPurchasePrices(writing, adopted);
}

/** A delivery is a purchase document or a stock entry's batch. */
export type DeliveryId = { documentId: number; batchId?: never } | { batchId: number; documentId?: never };

export const idsOf = ({ documentId, batchId }: DeliveryId): Record<keyof DeliveryId, number | null> => ({
  documentId: documentId ?? null,
  batchId: batchId ?? null,
});

export type Cost = Pick<Arrival, "units" | "worth">;

/** What one stock unit cost, or a pack of that size. */
export const costOf = ({ units, worth }: Cost, size: Quantity = ONE_UNIT): UnitPrice =>
  scaledPrice(priceOf(worth), size, units);

/** The purchase price of a product, or of one of its packs, which may have none. */
interface PurchasePrice {
  productId: number;
  packId: number | null;
  price: UnitPrice | null;
}

const keyOf = ({ productId, packId }: PurchasePrice): string => `${productId} ${packId}`;

async function writePrices(writing: Writing, prices: readonly PurchasePrice[]): Promise<void> {
  const ofProducts = prices.filter(({ packId }) => packId === null);
  const ofPacks = prices.filter(({ packId }) => packId !== null);
  await setPurchasePrices(
    writing,
    new Map(ofProducts.map(({ productId, price }) => [productId, price ?? NO_PRICE])),
  );
  await updateRows(
    writing.sql,
    "packs",
    "purchase_price",
    ofPacks.map(({ packId, price }) => [packId, price]),
  );
}

/** Makes these costs the purchase prices of their products and packs, as the owner asked, until the delivery is undone. */
export async function takeDeliveredPrices(
  writing: Writing,
  delivery: DeliveryId,
  arrivals: readonly (Arrival & { pack?: Pack })[],
): Promise<void> {
  if (arrivals.length === 0) return;
  const current = await currentPrices(writing.sql, arrivals);
  const given = arrivals.flatMap(({ productId, pack, ...cost }) => [
    { productId, packId: null, earlier: current.get(productId) ?? NO_PRICE, price: costOf(cost) },
    ...(pack
      ? [{ productId, packId: pack.id, earlier: pack.purchasePrice, price: costOf(cost, pack.size) }]
      : []),
  ]);
  const prices = [...new Map(given.map((price) => [keyOf(price), price])).values()];
  const { documentId, batchId } = idsOf(delivery);
  await appendRows(
    writing.sql,
    "delivered_prices",
    "product_id, pack_id, document_id, batch_id, earlier_price, price",
    prices.map(({ productId, packId, earlier, price }) => [
      productId,
      packId,
      documentId,
      batchId,
      earlier,
      price,
    ]),
  );
  await writePrices(writing, prices);
}

/** One time that a delivery set a price. */
export interface Setting extends PurchasePrice {
  id: number;
  packSize: Quantity | null;
  earlier: UnitPrice | null;
}

const OWN_SETTINGS = "delivered_prices WHERE document_id = $documentId OR batch_id = $batchId";

/**
 * Puts another price wherever one that a delivery set has gone on to: the product or pack while it still has it,
 * or else the next delivery, which would fall back on it. Gives the delivery's settings.
 */
export async function replaceDeliveredPrices(
  writing: Writing,
  delivery: DeliveryId,
  replacement: (setting: Setting) => UnitPrice | null,
): Promise<Setting[]> {
  const settings = await writing.sql.all<Setting & { current: UnitPrice | null; isOwn: number | null }>(
    `SELECT s.id, s.product_id AS productId, pack_id AS packId, k.size AS packSize, earlier_price AS earlier, price,
       iif(k.id, k.purchase_price, p.purchase_price) AS current, document_id = $documentId OR batch_id = $batchId AS isOwn
     FROM delivered_prices s CROSS JOIN products p ON p.id = s.product_id LEFT JOIN packs k ON k.id = pack_id
     WHERE s.product_id IN (SELECT product_id FROM ${OWN_SETTINGS}) AND s.id >= (SELECT min(id) FROM ${OWN_SETTINGS})
     ORDER BY s.id DESC`,
    idsOf(delivery),
  );
  type Heir = PurchasePrice & { settingId: number | null };
  const heirs = new Map<string, Heir>();
  const changed = new Set<Heir>();
  for (const setting of settings) {
    const heir = setting.isOwn
      ? (heirs.get(keyOf(setting)) ?? { ...setting, price: setting.current, settingId: null })
      : { ...setting, price: setting.earlier, settingId: setting.id };
    heirs.set(keyOf(setting), heir);
    if (setting.isOwn && heir.price === setting.price)
      changed.add(Object.assign(heir, { price: replacement(setting) }));
  }
  await writePrices(
    writing,
    [...changed].filter(({ settingId }) => settingId === null),
  );
  await updateRows(
    writing.sql,
    "delivered_prices",
    "earlier_price",
    [...changed].flatMap(({ settingId, price }) => (settingId === null ? [] : [[settingId, price]])),
  );
  return settings.filter(({ isOwn }) => isOwn);
}

async function takeBack(writing: Writing, deliveries: readonly DeliveryId[]): Promise<void> {
  for (const delivery of deliveries) {
    const own = await replaceDeliveredPrices(writing, delivery, ({ earlier, price }) =>
      earlier === NO_PRICE ? price : earlier,
    );
    if (own.length > 0) await writing.sql.run(`DELETE FROM ${OWN_SETTINGS}`, idsOf(delivery));
  }
}

/**
 * A price that has been changed again since stays, and so does that of goods which had none. It waits for the end
 * of the operation, since a correction first hands those prices to the mended delivery.
 */
export const takeBackDeliveredPrices = (writing: Writing, delivery: DeliveryId): void =>
  writing.beforeCommit(takeBack, [delivery]);
