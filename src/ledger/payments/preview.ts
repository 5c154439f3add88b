import { query } from "../book";
import type { Contact } from "../contacts/model";
import { loadContact } from "../contacts/operations";
import { openAfterAllocating, type OpenEntry } from "../debts/allocation";
import type { OneSide } from "../debts/entries";
import { loadOpenWithout, type OpenDebt } from "../debts/open";
import type { Money } from "../money/units";

export interface BeforePayment {
  contact: Contact;
  /** Debts and credits, oldest first. */
  open: OpenDebt[];
}

/** What a payment would meet, once the payment that it corrects is voided. */
export const beforePayment = query(
  async (
    { sql, today },
    { correctedId, ...of }: OneSide & { correctedId: number | null },
  ): Promise<BeforePayment> => ({
    contact: await loadContact(sql, of.contactId),
    open: await loadOpenWithout(sql, today, of, {
      where: "payment_id = $correctedId",
      params: { correctedId },
    }),
  }),
);

/** No entry has this id. */
const NEW_PAYMENT = 0;

/** What each entry would be left with, by its id, after a payment that settles `debtIds` first. */
export function previewPayment(
  open: readonly OpenEntry[],
  amount: Money,
  debtIds: readonly number[],
): Map<number, Money> {
  const entries = [...open, { id: NEW_PAYMENT, open: -amount }];
  return new Map(openAfterAllocating(entries, [[...debtIds, NEW_PAYMENT]]).map(({ id, open }) => [id, open]));
}
