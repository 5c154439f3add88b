import { z } from "zod";
import type { Business } from "@/ledger/business/model";
import { SIDES } from "@/ledger/contacts/model";
import { billOf, DOCUMENT_TYPES } from "@/ledger/documents/model";
import type { DocumentView } from "@/ledger/documents/view";
import type { ExchangeRate } from "@/ledger/money/exchangeRate";
import { switchedPrice } from "@/ledger/products/margin";
import { billSchema, linesFromDocument, linesSchema } from "@/shared/business/lines/model";

export const workSchema = z.object({
  contactId: z.int().nullable(),
  warehouseId: z.int().nullable(),
  /** Null is the day on which it is saved. */
  date: z.string().nullable(),
  dueDate: z.string().nullable(),
  reference: z.string(),
  notes: z.string(),
  lines: linesSchema,
  bill: billSchema.default({}),
  rate: z.custom<ExchangeRate | null>().default(null),
  /** Of a new document, so that it can be offered again. */
  type: z.enum(DOCUMENT_TYPES).optional(),
  side: z.enum(SIDES).optional(),
});

/** A document as it is being typed. Any of it may still be missing. */
export type Work = z.infer<typeof workSchema>;

export const BLANK_WORK: Work = {
  contactId: null,
  warehouseId: null,
  date: null,
  dueDate: null,
  reference: "",
  notes: "",
  lines: [],
  bill: {},
  rate: null,
};

/** The same lines for the same contact, with new dates and no reference. */
export function copyOf(view: DocumentView, shop: Pick<Business, "pricesIncludeVat">): Work {
  const { contactId, warehouseId, notes, currency, side, pricesIncludeVat } = view;
  const lines =
    side === "sale" && pricesIncludeVat !== shop.pricesIncludeVat
      ? view.lines.map((line) => ({
          ...line,
          unitPrice: switchedPrice(line.unitPrice, line.vatRate, pricesIncludeVat === 1),
        }))
      : view.lines;
  return {
    ...BLANK_WORK,
    type: view.type,
    side,
    contactId,
    warehouseId,
    notes: notes ?? "",
    lines: linesFromDocument(lines, currency, false),
  };
}

export const workOf = (view: DocumentView): Work => ({
  contactId: view.contactId,
  warehouseId: view.warehouseId,
  date: view.issueDate,
  dueDate: view.dueDate,
  reference: view.reference ?? "",
  notes: view.notes ?? "",
  lines: linesFromDocument(view.lines, view.currency, true),
  bill: billOf(view),
  rate: view.rate,
});
