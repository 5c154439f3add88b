import { z } from "zod";
import type { Business } from "@/ledger/business/model";
import type { DocumentLine } from "@/ledger/documents/model";
import { lineAmounts } from "@/ledger/documents/totals";
import type { DocumentView } from "@/ledger/documents/view";
import { ONE_UNIT, type Money } from "@/ledger/money/units";
import { linesFromDocument, linesSchema } from "@/shared/business/lines/model";

export const workSchema = z.object({
  contactId: z.int().nullable(),
  warehouseId: z.int().nullable(),
  /** Null is the day on which it is saved. */
  date: z.string().nullable(),
  dueDate: z.string().nullable(),
  reference: z.string(),
  notes: z.string(),
  lines: linesSchema,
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
};

/** The price that comes to the same once "my prices include VAT" has been switched. */
function switchedPrice(line: DocumentLine, includedVat: boolean): Money {
  const { net, vat } = lineAmounts({ ...line, qty: ONE_UNIT, discount: 0 }, includedVat);
  return includedVat ? net : net + vat;
}

/** The same lines for the same contact, with new dates and no reference. */
export function copyOf(view: DocumentView, shop: Pick<Business, "pricesIncludeVat">): Work {
  const { contactId, warehouseId, notes, currency, side, pricesIncludeVat } = view;
  const lines =
    side === "sale" && pricesIncludeVat !== shop.pricesIncludeVat
      ? view.lines.map((line) => ({ ...line, unitPrice: switchedPrice(line, pricesIncludeVat === 1) }))
      : view.lines;
  return {
    ...BLANK_WORK,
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
});
