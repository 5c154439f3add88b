import { z } from "zod";
import type { Business } from "@/ledger/business/model";
import { SIDES } from "@/ledger/contacts/model";
import { applyBill } from "@/ledger/documents/bill";
import { billOf, DOCUMENT_TYPES, type PricedDocument } from "@/ledger/documents/model";
import type { DocumentView } from "@/ledger/documents/view";
import type { ExchangeRate } from "@/ledger/money/exchangeRate";
import { switchedPrice } from "@/ledger/products/margin";
import { billSchema, linesFromDocument, linesSchema } from "@/shared/business/lines/model";

export const workSchema = z.object({
  contactId: z.int().nullable(),
  warehouseId: z.int().nullable(),
  /** Null is the day on which it is issued. */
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
export function copyOf(view: PricedDocument, shop: Pick<Business, "pricesIncludeVat">): Work {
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

/** A follower has its source's shares and rounding without having asked for them, so they are asked for anew. */
function billToEdit(view: DocumentView): Work["bill"] {
  const { amountOff: off, rounding, total, lines, pricesIncludeVat } = view;
  const roundTo = view.chain.map((each) => billOf(each).roundTo).find(Boolean);
  const asTaken =
    rounding !== 0 && !roundTo
      ? { total }
      : { off: off || undefined, roundTo: rounding ? roundTo : undefined };
  const bill = view.bill === null ? asTaken : billOf(view);
  return bill.total === undefined
    ? bill
    : { ...bill, agreedOn: applyBill(lines, {}, pricesIncludeVat === 1).total };
}

export const workOf = (view: DocumentView): Work => ({
  contactId: view.contactId,
  warehouseId: view.warehouseId,
  date: view.undated ? null : view.issueDate,
  dueDate: view.dueDate,
  reference: view.reference ?? "",
  notes: view.notes ?? "",
  lines: linesFromDocument(view.lines, view.currency, true),
  bill: billToEdit(view),
  rate: view.rate,
});
