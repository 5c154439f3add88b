import { operation } from "../book";
import { findEntry } from "../debts/entries";
import { writeOff } from "../debts/operations";
import { enterPayment, type PaymentInput } from "./operations";

export interface ShortPayment extends PaymentInput {
  /** Entry ids of the debts that it was meant to settle. */
  closes: readonly number[];
  /** The rest is tax that the payer withheld. Otherwise it is let go. */
  withheld: boolean;
}

/** A payment, and a write-off of what it leaves on the debts that it was for. Gives the payment's id. */
export const recordShortPayment = operation(
  async (writing, { closes, withheld, ...payment }: ShortPayment): Promise<number> => {
    const paymentId = await enterPayment(writing, payment);
    for (const entryId of closes) {
      const debt = await findEntry(writing.sql, "id", entryId);
      if (debt && debt.contactId === payment.contactId && debt.open > 0)
        await writeOff(writing, { entryId, withheld });
    }
    return paymentId;
  },
);
