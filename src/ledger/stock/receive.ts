import type { Sql } from "@/database/sql";
import { operation, type Writing } from "../book";
import { onSide } from "../contacts/model";
import { postingDate, type IsoDate } from "../dates/calendar";
import type { Issued } from "../documents/issue";
import { checkLineCount } from "../documents/lines";
import { postInvoice, type InvoiceInput } from "../documents/sale";
import { checkNotNegative, checkPositive, type Money, type Quantity } from "../money/units";
import { lookUp, notArchived } from "../references";
import { refuse } from "../refusal";
import { moveTogether, stocked } from "./movements";

export interface ReceivedLine {
  productId: number;
  qty: Quantity;
  /** With an invoice it is required, in the supplier's currency. Else it is in the base currency, by default the purchase price. */
  unitCost?: Money;
  /** Makes the cost the product's purchase price, provided that it is in the base currency. */
  setsPurchasePrice?: boolean;
}

export interface StockEntry {
  lines: readonly ReceivedLine[];
  warehouseId?: number;
  date?: IsoDate;
  supplierId?: number | null;
  note?: string | null;
  /** Makes one purchase invoice, through which the stock moves. With an account it is paid now. */
  invoice?: Pick<InvoiceInput, "accountId" | "paid" | "reference">;
}

export type Received = { batchId: number } | { invoice: Issued };

export async function receiveStock(writing: Writing, entry: StockEntry): Promise<Received> {
  const { sql, today, business } = writing;
  const { lines, supplierId: contactId, note } = entry;
  checkLineCount(lines);
  const { contact, warehouseId, product } = await lookUp(sql, { ...entry, contactId });
  for (const { productId } of lines) notArchived(stocked(product(productId)));
  const date = postingDate(entry.date, today);
  if (!entry.invoice || contact?.currency === business.baseCurrency) await adoptCosts(sql, lines);

  if (entry.invoice) {
    const invoiceLines = lines.map(({ productId, qty, unitCost }) => ({
      productId,
      qty,
      unitPrice: unitCost ?? refuse("costRequired", { field: "unitCost" }),
    }));
    const invoice = { ...entry.invoice, contactId, warehouseId, date, notes: note, lines: invoiceLines };
    return { invoice: await postInvoice(writing, "purchase", invoice) };
  }

  const supplierId = contact && notArchived(onSide(contact, "purchase")).id;
  const movements = lines.map(({ productId, qty, unitCost }) => ({
    productId,
    warehouseId,
    qty: checkPositive(qty, "qty"),
    unitCost: checkNotNegative(unitCost ?? product(productId).purchasePrice, "unitCost"),
  }));
  return { batchId: await moveTogether(sql, { kind: "entry", date, supplierId, note }, movements) };
}

async function adoptCosts(sql: Sql, lines: readonly ReceivedLine[]): Promise<void> {
  const prices = lines.flatMap(({ productId, unitCost, setsPurchasePrice }) =>
    setsPurchasePrice && unitCost !== undefined ? [[productId, checkNotNegative(unitCost, "unitCost")]] : [],
  );
  if (prices.length === 0) return;
  await sql.run(
    "UPDATE products SET purchase_price = cost.value ->> 1 FROM json_each(?) cost WHERE products.id = cost.value ->> 0",
    [JSON.stringify(prices)],
  );
}

export const enterStock = operation(receiveStock);
