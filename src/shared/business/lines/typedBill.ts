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
  const { agreedOn, currency: typedIn = currency, total, off, ...anyCurrency } = typed;
  if (typedIn !== currency) return anyCurrency;
  if (total === undefined) return off === undefined ? anyCurrency : { ...anyCurrency, off };
  const added = agreedOn === undefined ? 0 : totalsOf(lines).total - agreedOn;
  if (added < 0) return anyCurrency;
  const full = total + added;
  return {
    total:
      added > 0 && typed.roundTo ? Math.min(roundedTo(full, typed.roundTo), totalsOf(lines).total) : full,
  };
}
