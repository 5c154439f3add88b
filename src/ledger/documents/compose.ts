import { flag } from "@/database/sql";
import type { Writing } from "../book";
import type { Terms } from "../business/model";
import { onSide } from "../contacts/model";
import { checkDate, checkDueDate, type IsoDate } from "../dates/calendar";
import { checkRate, type ExchangeRate } from "../money/exchangeRate";
import { lookUp, notArchived, type References, type Wanted } from "../references";
import { refuse } from "../refusal";
import { LONGEST_NOTE, optionalText } from "../text/fields";
import { ON_ITS_OWN, type DocumentHead, type Kind, type PricedDocument } from "./model";
import { priceDocument, termsFor, type TypedLines } from "./pricing";

export interface DocumentContent extends TypedLines {
  contactId?: number | null;
  warehouseId?: number;
  date?: IsoDate;
  /** An invoice without one falls due by the contact's terms. */
  dueDate?: IsoDate | null;
  /** For a purchase in another currency. */
  rate?: ExchangeRate | null;
  reference?: string | null;
  notes?: string | null;
}

export interface Composed {
  document: PricedDocument;
  references: References;
}

export function checkRateOf(
  rate: ExchangeRate | null | undefined,
  { side, currency }: Pick<DocumentHead, "side" | "currency">,
  { baseCurrency }: Terms,
): ExchangeRate | null {
  if (rate === undefined || rate === null) return null;
  return side === "purchase" && currency !== baseCurrency
    ? checkRate(rate)
    : refuse("rateNotTaken", { field: "rate" });
}

/**
 * Checks and prices what was typed, and writes nothing. When a stored document is being edited, it keeps its
 * choice about VAT, and the contact and products that it already has may be archived ones.
 */
export async function compose(
  { sql, today, business }: Writing,
  { type, side }: Kind,
  input: DocumentContent & Wanted,
  stored?: PricedDocument,
): Promise<Composed> {
  const { dueDate } = input;
  const references = await lookUp(sql, input);
  const { product } = references;
  const contact = references.contact || side === "purchase" ? onSide(references.contact, side) : null;
  if (contact && contact.id !== stored?.contactId) notArchived(contact);
  const known = new Set(stored?.lines.map(({ productId }) => productId));
  for (const { productId } of input.lines) {
    if (productId && !known.has(productId)) notArchived(product(productId));
  }

  const { pricesIncludeVat } = stored ?? business;
  const pricing = { ...termsFor({ ...business, pricesIncludeVat }, side, contact), product };
  const issueDate = input.date === undefined ? today : checkDate(input.date);
  const bill = JSON.stringify(input.bill ?? {});
  const head: DocumentHead = {
    ...ON_ITS_OWN,
    type,
    side,
    contactId: contact?.id ?? null,
    warehouseId: references.warehouseId,
    currency: pricing.currency,
    rate: checkRateOf(input.rate, pricing, business),
    issueDate,
    dueDate: dueDate ? checkDueDate(dueDate, issueDate) : null,
    sourceId: stored?.sourceId ?? null,
    jobId: stored?.jobId ?? null,
    repeatId: stored?.repeatId ?? null,
    movesStock: flag(type !== "quote" && type !== "order"),
    pricesIncludeVat: flag(pricing.pricesIncludeVat),
    bill: bill === "{}" ? null : bill,
    reference: optionalText(input.reference, "reference"),
    notes: optionalText(input.notes, "notes", LONGEST_NOTE),
  };
  return { document: Object.assign(head, priceDocument(input, pricing)), references };
}
