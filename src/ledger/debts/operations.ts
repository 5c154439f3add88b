import { flag } from "@/database/sql";
import { operation, type Writing } from "../book";
import { onSide, type Side } from "../contacts/model";
import { checkDueDate, laterOf, postingDate, type IsoDate } from "../dates/calendar";
import { checkSigned, type Money } from "../money/units";
import { lookUp } from "../references";
import { refuse } from "../refusal";
import { LONGEST_NOTE, optionalText } from "../text/fields";
import { addEntry, findEntry } from "./entries";
import { settle, withdrawEntry } from "./settle";

export interface OpeningBalance {
  side: Side;
  /** Below zero for credit. */
  amount: Money;
  date?: IsoDate;
  dueDate?: IsoDate;
}

/** Gives the entry's id. */
export async function enterOpeningBalance(
  { sql, today }: Writing,
  opening: OpeningBalance & { contactId: number },
): Promise<number> {
  const { contactId, side } = opening;
  const { currency } = onSide((await lookUp(sql, { contactId })).contact, side);
  const amount = checkSigned(opening.amount, "amount") || refuse("mustNotBeZero", { field: "amount" });
  const date = postingDate(opening.date, today);
  const dueDate = checkDueDate(opening.dueDate ?? date, date);
  const of = { contactId, side, currency };
  const entryId = await addEntry(sql, of, { kind: "opening", date, dueDate, amount });
  await settle(sql, of);
  return entryId;
}

export const addOpeningBalance = operation(enterOpeningBalance);

export interface WriteOff {
  entryId: number;
  /** It is tax that the payer withheld, and so no loss. */
  withheld?: boolean;
  note?: string | null;
}

/** Closes what is open on a debt, without money or stock. Gives the write-off's entry id. */
export async function writeOff(
  { sql, today }: Writing,
  { entryId, withheld, note }: WriteOff,
): Promise<number> {
  const debt = (await findEntry(sql, "id", entryId)) ?? refuse("notFound");
  if (debt.open <= 0) refuse("debtNotOpen");
  const writeOffId = await addEntry(sql, debt, {
    kind: "writeOff",
    date: laterOf(today, debt.date),
    amount: -debt.open,
    withheld: flag(withheld),
    note: optionalText(note, "note", LONGEST_NOTE),
  });
  await settle(sql, debt, [[debt.id, writeOffId]]);
  return writeOffId;
}

export const writeOffDebt = operation(writeOff);

/** Voids a write-off or an opening balance. Other entries go with their payment or document. */
export const voidEntry = operation(async ({ sql }, entryId: number): Promise<void> => {
  const entry = (await findEntry(sql, "id", entryId)) ?? refuse("notFound");
  if (entry.kind !== "writeOff" && entry.kind !== "opening") refuse("cannotVoidAlone");
  if (entry.voided) refuse("alreadyVoided");
  await withdrawEntry(sql, entry.id);
  await settle(sql, entry);
});
