import { packed } from "@/database/packed";
import { updateRows } from "@/database/rows";
import { unitsOfLine } from "@/database/schema/documents";
import type { Sql, SqlParams } from "@/database/sql";
import type { Writing } from "../book";
import { besidesSales } from "../costs/leaving";
import { recost } from "../costs/recost";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import { inBaseCurrency, type ExchangeRate } from "../money/exchangeRate";
import { fineOf, NO_PRICE, worth, type UnitPrice } from "../money/unitPrice";
import { checkSigned, type Money, type Quantity } from "../money/units";
import { movementsOfProduct } from "../stock/ofProduct";
import {
  costOf,
  idsOf,
  replaceDeliveredPrices,
  type Cost,
  type DeliveryId,
  type Setting,
} from "./purchasePrices";

/** A purchase price that was never true. `since` is "" for a product's first. */
interface Mistake {
  productId: number;
  wrong: UnitPrice;
  right: UnitPrice;
  since: IsoDate;
}

const MISTAKES = `WITH mistakes (productId, wrong, mended, since) AS MATERIALIZED (
  SELECT CAST(value ->> 'productId' AS INTEGER), value ->> 'wrong', value ->> 'right', value ->> 'since'
  FROM json_each($mistakes))`;

/** Everything that took a copy of the wrong price takes the right one, and is costed again. */
async function mendCopies(writing: Writing, mistakes: readonly Mistake[]): Promise<void> {
  if (mistakes.length === 0) return;
  const mend = (table: string, column: string, where: string): Promise<void> =>
    writing.sql.run(
      `${MISTAKES} UPDATE ${table} SET ${column} = mended FROM mistakes WHERE ${column} = wrong AND ${where}`,
      { mistakes: JSON.stringify(mistakes) },
    );
  await mend("products", "purchase_price", "id = productId");
  await mend("products", "first_purchase_price", "id = productId");
  await mend("delivered_prices", "earlier_price", "product_id = productId AND pack_id IS NULL");
  await mend(
    "stock_movements",
    "unit_cost",
    "product_id = productId AND date >= since AND reason = 'adjust'",
  );
  await mend(
    "document_lines",
    "purchase_price",
    // Lines have no index by product. An invoice for a delivery note has no movements, and is found through that note.
    `product_id = productId AND document_id IN (
       WITH moved AS MATERIALIZED (SELECT document_id FROM ${movementsOfProduct("productId")} AND m.date >= since)
       SELECT * FROM moved
       UNION ALL SELECT id FROM moved CROSS JOIN documents INDEXED BY documents_by_source ON source_id = moved.document_id)`,
  );
  writing.beforeCommit(recost, mistakes);
}

/** A change this large is more likely a slipped decimal sign than a new price, so the owner is asked. */
export function looksMistyped(before: UnitPrice, after: UnitPrice): boolean {
  const [was, is] = [fineOf(before), fineOf(after)];
  return was > 0n && is > 0n && (was >= is * 5n || is >= was * 5n);
}

/** For a first purchase price that the owner says was mistyped. Stock that was entered at it is mended too. */
export async function mendFirstPrice(writing: Writing, mistake: Omit<Mistake, "since">): Promise<void> {
  const { productId, wrong, right } = mistake;
  if (wrong === NO_PRICE || right === NO_PRICE) return;
  const entered = await writing.sql.all<{ id: number; qty: Quantity }>(
    `SELECT m.id, m.qty FROM ${besidesSales("$productId", "''")} AND m.reason = 'entry' AND m.unit_cost = $wrong`,
    { productId, wrong },
  );
  const rows = entered.map(({ id, qty }) => [id, right, checkSigned(worth(qty, right), "purchasePrice")]);
  await updateRows(writing.sql, "stock_movements", "unit_cost, worth", rows);
  await mendCopies(writing, [{ ...mistake, since: "" }]);
}

interface Delivered extends Cost {
  productId: number;
  date: IsoDate;
  /** What a unit cost, as it was typed and as it follows from the line's total. */
  prices: UnitPrice[];
  firstPrice: UnitPrice | null;
}

/** The lines with a cost of the stock entries `m` and the purchase documents `d` that meet these conditions. */
async function loadDelivered(
  { sql, business }: Writing,
  where: { stockEntries: string; documents: string },
  params: SqlParams,
): Promise<Delivered[]> {
  const lines = await packed<
    Omit<Delivered, "prices" | "worth"> & {
      amount: Money;
      typed: UnitPrice | null;
      currency: Currency | null;
      rate: ExchangeRate | null;
    }
  >(
    sql,
    ["productId", "date", "units", "amount", "typed", "currency", "rate", "firstPrice"],
    `SELECT line.*, first_purchase_price AS firstPrice FROM (
       SELECT m.product_id AS productId, m.date, m.qty AS units, m.worth AS amount, m.unit_cost AS typed,
         NULL AS currency, NULL AS rate
       FROM ${where.stockEntries} AND m.reason = 'entry'
       UNION ALL
       SELECT l.product_id, coalesce(d.goods_date, d.issue_date), ${unitsOfLine("l")}, l.net, NULL, d.currency, d.rate
       FROM documents d CROSS JOIN document_lines l ON l.document_id = d.id WHERE d.side = 'purchase' AND ${where.documents}
     ) line CROSS JOIN products p ON p.id = productId WHERE p.kind = 'product'`,
    params,
  );
  return lines.flatMap(({ amount, typed, currency, rate, ...line }) => {
    const value = inBaseCurrency(amount, { ...business, currency: currency ?? business.baseCurrency, rate });
    if (!value) return [];
    const cost = { ...line, worth: value };
    return [{ ...cost, prices: typed ? [typed, costOf(cost)] : [costOf(cost)] }];
  });
}

const linesOf = (writing: Writing, delivery: DeliveryId): Promise<Delivered[]> =>
  loadDelivered(
    writing,
    { stockEntries: "stock_movements m WHERE m.batch_id = $batchId", documents: "d.id = $documentId" },
    idsOf(delivery),
  );

/** All that stand, apart from the delivery note that a corrected invoice is for. */
function deliveriesOf(
  writing: Writing,
  productIds: readonly number[],
  { documentId }: DeliveryId,
): Promise<Delivered[]> {
  const among = "SELECT value FROM json_each($productIds)";
  return loadDelivered(
    writing,
    {
      stockEntries: `${besidesSales(among, "''")} AND NOT b.undone`,
      documents: `d.id IN (SELECT m.document_id FROM ${besidesSales(among, "''")} AND m.reason IN ('purchase', 'delivery'))
        AND d.state = 'issued' AND l.product_id IN (${among})
        AND d.id IS NOT (SELECT source_id FROM documents WHERE id = $documentId)`,
    },
    { productIds: JSON.stringify(productIds), documentId: documentId ?? null },
  );
}

function handOver(sql: Sql, settings: readonly Setting[], to: DeliveryId): Promise<void> {
  const { documentId, batchId } = idsOf(to);
  const rows = settings.map(({ id, price }) => [id, price, documentId, batchId]);
  return updateRows(sql, "delivered_prices", "price, document_id, batch_id", rows);
}

/**
 * For when a delivery has been undone and its mended copy stands. The purchase prices that it set follow the mended
 * costs. A wrong cost that became a purchase price, and that no other delivery bears out, is mended in all it costed.
 */
export async function correctDeliveredPrices(
  writing: Writing,
  old: DeliveryId,
  mended: DeliveryId,
): Promise<void> {
  const costs = new Map((await linesOf(writing, mended)).map((line) => [line.productId, line]));
  const priceNow = ({ productId, packSize, price }: Setting): UnitPrice | null => {
    const cost = costs.get(productId);
    return cost ? costOf(cost, packSize ?? undefined) : price;
  };
  const settings = (await replaceDeliveredPrices(writing, old, priceNow)).filter(({ productId }) =>
    costs.has(productId),
  );
  await handOver(
    writing.sql,
    settings.map((setting) => ({ ...setting, price: priceNow(setting) })),
    mended,
  );

  const set = new Map(
    settings.filter(({ packId }) => packId === null).map(({ productId, price }) => [productId, price]),
  );
  const suspects = (await linesOf(writing, old)).flatMap(
    ({ productId, prices, firstPrice, date }): Mistake[] => {
      const cost = costs.get(productId);
      const wrong = prices.find((price) => price === firstPrice || price === set.get(productId));
      if (!cost || !wrong || cost.prices.includes(wrong) || costOf(cost) === NO_PRICE) return [];
      return [{ productId, wrong, right: costOf(cost), since: wrong === firstPrice ? "" : date }];
    },
  );
  if (suspects.length === 0) return;
  const others = await deliveriesOf(
    writing,
    suspects.map(({ productId }) => productId),
    old,
  );
  const borneOut = new Set(
    others.flatMap(({ productId, prices }) => prices.map((price) => `${productId} ${price}`)),
  );
  await mendCopies(
    writing,
    suspects.filter(({ productId, wrong }) => !borneOut.has(`${productId} ${wrong}`)),
  );
}
