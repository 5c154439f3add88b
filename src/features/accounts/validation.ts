import { z } from "zod";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { rules } from "@/shared/form";

const dated = { date: rules.date(), note: rules.optionalText(LONGEST_NOTE) };

export const accountSchema = z.object({
  name: rules.text(),
  kind: z.enum(["cash", "bank"]),
  currency: rules.choice<string>(),
  openingBalance: rules
    .money("signed")
    .nullable()
    .transform((amount) => amount ?? 0),
});

export const entrySchema = z.object({
  ...dated,
  direction: z.enum(["in", "out"]),
  amount: rules.money("positive"),
  accountId: rules.choice(),
  category: z.string().nullable(),
  contactId: rules.choice().nullable(),
  side: z.enum(["sale", "purchase"]),
});
export type EntryValues = z.input<typeof entrySchema>;

export const transferSchema = z.object({
  ...dated,
  fromAccountId: rules.choice(),
  toAccountId: rules.choice(),
  amount: rules.money("positive"),
  // Checked by the ledger, which knows whether the currencies differ.
  received: z.number().nullable(),
});

export const countSchema = z.object({ ...dated, accountId: rules.choice(), counted: rules.money("signed") });
