import { operation, type Writing } from "../book";
import { onSide } from "../contacts/model";
import { postingDate, type IsoDate } from "../dates/calendar";
import { issue, type Issued } from "../documents/issue";
import { unitsOf } from "../documents/model";
import { arrivalsOf, type Arrival } from "../documents/posting";
import { checkLineCount, priceDocument, termsFor, type LineInput } from "../documents/pricing";
import { draftInvoice, type InvoiceInput } from "../documents/sale";
import { checkPrice, priceFor, type UnitPrice } from "../money/unitPrice";
import { adoptFirstPrices, takeDeliveredPrices } from "../prices/purchasePrices";
import { lookUp, notArchived } from "../references";
import { refuse } from "../refusal";
import { stocked } from "./model";
import { moveTogether } from "./movements";

export interface ReceivedLine extends Pick<LineInput, "qty" | "pack" | "vatRate"> {
  productId: number;
  /** Of one pack or unit. With an invoice it is required, in the supplier's currency. Else it is in the base currency, by default the purchase price. */
  unitCost?: UnitPrice;
  /** Makes the cost the product's purchase price, provided that it is known in the base currency. */
  setsPurchasePrice?: boolean;
}

export interface StockEntry {
  lines: readonly ReceivedLine[];
  warehouseId?: number;
  date?: IsoDate;
  supplierId?: number | null;
  note?: string | null;
  /** Makes one purchase invoice, through which the stock moves. With an account it is paid now. */
  invoice?: Pick<InvoiceInput, "accountId" | "paid" | "reference" | "rate" | "bill" | "dueDate">;
}

export type Received = { batchId: number } | { invoice: Issued };

export async function receiveStock(writing: Writing, stockEntry: StockEntry): Promise<Received> {
  const { sql, today, business } = writing;
  const { supplierId: contactId, note, invoice } = stockEntry;
  checkLineCount(stockEntry.lines);
  const { contact, warehouseId, product } = await lookUp(sql, { ...stockEntry, contactId });
  const date = postingDate(stockEntry.date, today);
  const lines = stockEntry.lines.map(({ unitCost, ...line }): LineInput => {
    notArchived(stocked(product(line.productId)));
    if (invoice && unitCost === undefined) refuse("costRequired", { field: "unitCost" });
    return { ...line, unitPrice: unitCost === undefined ? undefined : checkPrice(unitCost, "unitCost") };
  });
  const chosen = (arrivals: Arrival[]): Arrival[] =>
    arrivals.filter(({ position }) => stockEntry.lines[position]?.setsPurchasePrice);

  if (invoice) {
    const input = { ...invoice, contactId, warehouseId, date, notes: note, lines };
    const { draft, settlement } = await draftInvoice(writing, "purchase", input);
    await takeDeliveredPrices(writing, { documentId: draft.id }, chosen(arrivalsOf(draft, business)));
    return { invoice: await issue(writing, draft, settlement) };
  }

  const supplierId = contact && notArchived(onSide(contact, "purchase")).id;
  const pricing = { ...termsFor(business, "purchase", null), product };
  const priced = priceDocument({ lines: lines.map((line) => ({ ...line, vatRate: 0 })) }, pricing);
  const arrivals = arrivalsOf({ ...priced, currency: business.baseCurrency, rate: null }, business);
  const movements = priced.lines.map((line) => ({
    productId: line.productId ?? refuse("notFound"),
    warehouseId,
    qty: unitsOf(line),
    unitCost: line.packSize === null ? line.unitPrice : priceFor(line.net, unitsOf(line)),
    worth: line.net,
  }));
  const batchId = await moveTogether(writing, { kind: "entry", date, supplierId, note }, movements);
  await takeDeliveredPrices(writing, { batchId }, chosen(arrivals));
  await adoptFirstPrices(writing, arrivals);
  return { batchId };
}

export const enterStock = operation(receiveStock);
