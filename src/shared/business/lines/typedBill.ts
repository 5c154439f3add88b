import { z } from "zod";
import { roundedTo } from "@/ledger/documents/bill";
import type { Bill, DocumentLine } from "@/ledger/documents/model";
import { totalsOf } from "@/ledger/documents/totals";
import type { Currency } from "@/ledger/money/currency";

export const billSchema = z
  .object({
    off: z.int(),
    offPercent: z.int(),
    roundTo: z.int(),
    total: z.int(),
    /** What the lines came to when `total` was agreed. Without it, the total stands whatever the lines. */
    agreedOn: z.int(),
    /** The amounts count only while the document is in it. */
    currency: z.string(),
  })
  .partial();

/** What has been asked of the whole bill, while its lines may still change. */
export type TypedBill = z.infer<typeof billSchema>;

/**
 * What the ledger is asked for these lines. What is added after a total was agreed is paid for in full, and taking
 * something away ends the agreement.
 */
export function billFor(typed: TypedBill, lines: readonly DocumentLine[], currency: Currency): Bill {
  const { agreedOn, currency: typedIn = currency, total, off, offPercent } = typed;
  const full = totalsOf(lines).total;
  // A small sale is never rounded away.
  const roundTo = typed.roundTo && 2 * full >= typed.roundTo ? typed.roundTo : undefined;
  const added = full - (agreedOn ?? full);
  if (typedIn !== currency || added < 0) return { offPercent, roundTo };
  if (total === undefined) return { off, offPercent, roundTo };
  return { total: added > 0 && roundTo ? Math.min(roundedTo(total + added, roundTo), full) : total + added };
}
