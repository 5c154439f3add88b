import { z } from "zod";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { rules } from "@/shared/form";
import { i18n } from "@/shared/i18n";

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

export const moneySchema = z.object({
  ...dated,
  direction: z.enum(["in", "out"]),
  amount: rules.money("positive"),
  accountId: rules.choice(),
  category: z.string().nullable(),
  contactId: rules.choice().nullable(),
  side: z.enum(["sale", "purchase"]),
  vatBy: z.enum(["none", "rate", "typed"]),
  vat: rules.money().nullable(),
});
export type MoneyValues = z.input<typeof moneySchema>;

export const transferSchema = z.object({
  ...dated,
  fromAccountId: rules.choice(),
  toAccountId: rules.choice(),
  amount: rules.money("positive"),
  // Checked by the ledger, which knows whether the currencies differ.
  received: z.number().nullable(),
});

export const countsSchema = z
  .object({
    counts: z.array(
      z.object({ accountId: z.number(), counted: rules.money("signed").nullable(), note: dated.note }),
    ),
  })
  .refine(({ counts }) => counts.some(({ counted }) => counted !== null), {
    path: ["counts", 0, "counted"],
    error: () => i18n.t("form.required"),
  });
