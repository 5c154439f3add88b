import { query } from "../book";
import { loadProfile, type ContactProfile } from "../contacts/profile";
import { openAfterAllocating, type OpenEntry } from "../debts/allocation";
import type { OneSide } from "../debts/entries";
import { loadOpenWithout, type OpenDebt } from "../debts/open";
import { sumOf, type Money } from "../money/units";

export interface BeforePayment {
  contact: ContactProfile;
  /** Debts and credits, oldest first. */
  open: OpenDebt[];
}

/** What a payment would meet, once the payment that it corrects is voided. */
export const beforePayment = query(
  async (
    { sql, today },
    { correctedId, ...of }: OneSide & { correctedId: number | null },
  ): Promise<BeforePayment> => ({
    contact: await loadProfile({ sql, today }, of.contactId),
    open: await loadOpenWithout(sql, today, of, {
      where: "payment_id = $correctedId",
      params: { correctedId },
    }),
  }),
);

/** It is entered after all others, which decides whether a held deposit meets it. */
const NEW_PAYMENT = Number.MAX_SAFE_INTEGER;

export interface PlannedPayment extends Pick<OpenEntry, "jobId" | "held"> {
  /** Below zero for money that goes the other way. */
  amount: Money;
  /** The debts that it settles first. */
  debtIds: readonly number[];
}

export interface Outcome {
  /** What stays open on each entry, by its id. */
  left: Map<number, Money>;
  unpaid: Money;
  /** Apart from `held`. */
  credit: Money;
  held: Money;
}

export function previewPayment(
  open: readonly OpenEntry[],
  { amount, debtIds, ...job }: PlannedPayment,
): Outcome {
  const entries = [...open, { ...job, id: NEW_PAYMENT, open: -amount, isPayment: 1 as const }];
  const after = openAfterAllocating(entries, [[...debtIds, NEW_PAYMENT]]);
  const creditOf = (entry: OpenEntry): Money => Math.max(0, -entry.open);
  return {
    left: new Map(after.map((entry) => [entry.id, entry.open])),
    unpaid: sumOf(after, (entry) => Math.max(0, entry.open)),
    credit: sumOf(after, (entry) => (entry.held ? 0 : creditOf(entry))),
    held: sumOf(after, (entry) => (entry.held ? creditOf(entry) : 0)),
  };
}
