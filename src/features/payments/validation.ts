import { z } from "zod";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { rules } from "@/shared/form";

export const paymentSchema = z.object({
  amount: rules.money("positive"),
  accountId: rules.choice(),
  date: rules.date(),
  note: rules.optionalText(LONGEST_NOTE),
});

export type ValidPayment = z.output<typeof paymentSchema>;
