import { z } from "zod";
import type { DocumentView } from "@/ledger/documents/view";
import { linesFromDocument, linesSchema } from "@/shared/lines";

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

/** The same lines for the same contact, with new dates and no reference. */
export const copyOf = ({ contactId, warehouseId, notes, lines, currency }: DocumentView): Work => ({
  ...BLANK_WORK,
  contactId,
  warehouseId,
  notes: notes ?? "",
  lines: linesFromDocument(lines, currency, false),
});

export const workOf = (view: DocumentView): Work => ({
  ...copyOf(view),
  date: view.issueDate,
  dueDate: view.dueDate,
  reference: view.reference ?? "",
  lines: linesFromDocument(view.lines, view.currency, true),
});
