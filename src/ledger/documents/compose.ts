import { flag } from "@/database/sql";
import type { Writing } from "../book";
import { onSide } from "../contacts/model";
import { checkDate, checkDueDate, type IsoDate } from "../dates/calendar";
import { lookUp, notArchived, type AccountRef } from "../references";
import { LONGEST_NOTE, optionalText } from "../text/fields";
import { priceLines, type LineInput } from "./lines";
import type { DocumentHead, DocumentLine } from "./model";
import type { Kind } from "./numbers";

export interface DocumentContent {
  contactId?: number | null;
  warehouseId?: number;
  date?: IsoDate;
  /** An invoice without one falls due by the contact's terms. */
  dueDate?: IsoDate | null;
  reference?: string | null;
  notes?: string | null;
  lines: readonly LineInput[];
}

export interface DocumentInput extends DocumentContent {
  accountId?: number | null;
}

export interface Composed {
  head: DocumentHead;
  lines: DocumentLine[];
  account: AccountRef | null;
}

/**
 * Checks and prices what was typed, and writes nothing. When a stored document is being edited, it keeps its
 * choice about VAT, and the contact and products that it already has may be archived ones.
 */
export async function compose(
  { sql, today, business }: Writing,
  { type, direction }: Kind,
  input: DocumentInput,
  stored?: Omit<Composed, "account">,
): Promise<Composed> {
  const { dueDate } = input;
  const references = await lookUp(sql, input);
  const contact =
    references.contact || direction === "purchase" ? onSide(references.contact, direction) : null;
  if (contact && contact.id !== stored?.head.contactId) notArchived(contact);
  const known = new Set(stored?.lines.map(({ productId }) => productId));
  for (const { productId } of input.lines) {
    if (productId && !known.has(productId)) notArchived(references.product(productId));
  }

  const issueDate = input.date === undefined ? today : checkDate(input.date);
  const head: DocumentHead = {
    type,
    direction,
    contactId: contact?.id ?? null,
    warehouseId: references.warehouseId,
    currency: contact?.currency ?? business.baseCurrency,
    issueDate,
    dueDate: dueDate ? checkDueDate(dueDate, issueDate) : null,
    sourceId: null,
    movesStock: flag(type !== "quote" && type !== "order"),
    pricesIncludeVat: direction === "sale" ? (stored?.head ?? business).pricesIncludeVat : 0,
    reference: optionalText(input.reference, "reference"),
    notes: optionalText(input.notes, "notes", LONGEST_NOTE),
  };
  return { head, lines: priceLines(business, head, input.lines, references), account: references.account };
}
