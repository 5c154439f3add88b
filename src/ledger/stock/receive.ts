import { operation, type Writing } from "../book";
import { onSide } from "../contacts/model";
import { postingDate, type IsoDate } from "../dates/calendar";
import { checkRateOf } from "../documents/compose";
import { issue, type Issued } from "../documents/issue";
import { unitsOf } from "../documents/model";
import { arrivalsOf, type Arrival } from "../documents/posting";
import { checkLineCount, packOfLine, priceDocument, termsFor, type LineInput } from "../documents/pricing";
import { draftInvoice, type InvoiceInput } from "../documents/sale";
import type { ExchangeRate } from "../money/exchangeRate";
import { checkPrice, priceFor, type UnitPrice } from "../money/unitPrice";
import { keepMargins } from "../prices/costRise";
import { correctDeliveredPrices } from "../prices/mistyped";
import { adoptFirstPrices, costOf, takeDeliveredPrices, type DeliveryId } from "../prices/purchasePrices";
import { lookUp, notArchived, type References } from "../references";
import { refuse } from "../refusal";
import { loadBatch, reverseBatch } from "./batches";
import { stocked } from "./model";
import { moveTogether } from "./movements";
import { draftAgainstOrder, type ForOrder } from "./orders";
import { warehouseOfCopy } from "./warehouses";

export interface ReceivedLine extends Omit<LineInput, "unitPrice"> {
  /** Of one pack or unit, by default the purchase price. With an invoice or an order it is required. */
  unitCost?: UnitPrice;
  /** Makes the cost the purchase price of the product and that pack, provided that it is known in the base currency. */
  setsPurchasePrice?: boolean;
  /** Does that too, and raises the sale price in step with a higher cost. */
  keepsMargin?: boolean;
}

export interface StockEntry {
  /** Costs are in the supplier's currency with an invoice, an order or a rate, and else in the base currency. */
  lines: readonly ReceivedLine[];
  warehouseId?: number;
  date?: IsoDate;
  supplierId?: number | null;
  rate?: ExchangeRate | null;
  note?: string | null;
  /** Makes one purchase invoice, through which the stock moves. With an account it is paid now. */
  invoice?: Pick<InvoiceInput, "accountId" | "reference" | "bill" | "dueDate">;
  /** The purchase order that it is for. Without an invoice, the stock moves through a delivery note. */
  order?: ForOrder;
}

export type Received = { batchId: number } | { document: Issued };

const deliveryOf = (received: Received): DeliveryId =>
  "batchId" in received ? received : { documentId: received.document.id };

/** What the owner asked to follow from the costs. */
async function followCosts(
  writing: Writing,
  delivery: DeliveryId,
  arrivals: readonly Arrival[],
  { lines, product }: Pick<StockEntry, "lines"> & Pick<References, "product">,
): Promise<void> {
  const chosen = arrivals.flatMap((arrival) => {
    const { pack, setsPurchasePrice, keepsMargin } = lines[arrival.position] ?? {};
    if (!setsPurchasePrice && !keepsMargin) return [];
    const goods = product(arrival.productId);
    const known = packOfLine(goods, pack);
    return [{ ...arrival, keepsMargin, product: goods, pack: known, cost: costOf(arrival) }];
  });
  await takeDeliveredPrices(writing, delivery, chosen);
  await keepMargins(
    writing,
    chosen.filter(({ keepsMargin }) => keepsMargin),
  );
}

/** A correction may keep goods and a supplier that have been archived since. */
export async function receiveStock(writing: Writing, stockEntry: StockEntry): Promise<Received> {
  const { sql, today, business, isCorrection } = writing;
  const { supplierId: contactId, note, invoice, order } = stockEntry;
  checkLineCount(stockEntry.lines);
  const { contact, warehouseId, product } = await lookUp(sql, { ...stockEntry, contactId });
  const date = postingDate(stockEntry.date, today);
  const lines = stockEntry.lines.map(({ unitCost, ...line }): LineInput => {
    // An order may also have charges, such as freight.
    const goods = order ? null : stocked(product(line.productId ?? refuse("notFound", { field: "lines" })));
    if (goods && !isCorrection) notArchived(goods);
    if ((invoice || order) && unitCost === undefined) refuse("costRequired", { field: "unitCost" });
    return { ...line, unitPrice: unitCost === undefined ? undefined : checkPrice(unitCost, "unitCost") };
  });
  const typed = { lines: stockEntry.lines, product };

  if (invoice || order) {
    const input = { ...invoice, contactId, warehouseId, date, rate: stockEntry.rate, notes: note, lines };
    const { draft, settlement } = order
      ? await draftAgainstOrder(writing, order, invoice ? "invoice" : "delivery", input)
      : await draftInvoice(writing, "purchase", input);
    await followCosts(writing, { documentId: draft.id }, arrivalsOf(draft, business), typed);
    return { document: await issue(writing, draft, settlement) };
  }

  const supplier = contact && onSide(contact, "purchase");
  if (supplier && !isCorrection) notArchived(supplier);
  const terms = termsFor(business, "purchase", stockEntry.rate ? supplier : null);
  const priced = priceDocument(
    { lines: lines.map((line) => ({ ...line, vatRate: 0 })) },
    { ...terms, product },
  );
  const rate = checkRateOf(stockEntry.rate, terms, business);
  const arrivals = arrivalsOf({ ...priced, currency: terms.currency, rate }, business);
  const worths = new Map(arrivals.map(({ position, worth }) => [position, worth]));
  const movements = priced.lines.map((line, position) => {
    const [qty, worth] = [unitsOf(line), worths.get(position) ?? 0];
    const isAsTyped = line.packSize === null && line.discount === 0 && rate === null;
    const unitCost = isAsTyped ? line.unitPrice : priceFor(worth, qty);
    return { productId: line.productId ?? refuse("notFound"), warehouseId, qty, unitCost, worth };
  });
  const batchId = await moveTogether(
    writing,
    { kind: "entry", date, supplierId: supplier?.id, note },
    movements,
  );
  await followCosts(writing, { batchId }, arrivals, typed);
  await adoptFirstPrices(writing, arrivals);
  return { batchId };
}

export const enterStock = operation(receiveStock);

/** Undoes a stock entry and makes its mended copy, by default on the same day and in the same warehouse. */
export const correctStockEntry = operation(
  async (writing, { batchId, ...mended }: StockEntry & { batchId: number }): Promise<Received> => {
    const { kind, ...old } = await loadBatch(writing.sql, batchId);
    if (kind !== "entry") refuse("notFound");
    const warehouseId = await warehouseOfCopy(writing.sql, old.warehouseId, mended.warehouseId);
    await reverseBatch(writing, batchId);
    const copy = { ...mended, date: mended.date ?? old.date, warehouseId };
    const received = await receiveStock({ ...writing, isCorrection: true }, copy);
    await correctDeliveredPrices(writing, { batchId }, deliveryOf(received));
    return received;
  },
);
