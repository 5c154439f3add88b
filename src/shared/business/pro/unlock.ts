import type { Book } from "@/ledger/book";
import { deviceNote, setDeviceNote } from "@/ledger/business/deviceNotes";
import { setPro } from "@/ledger/business/operations";
import { daysBetween, type IsoDate } from "@/ledger/dates/calendar";
import { BillingError, type Billing } from "@/services/billing/types";

export type StoreOutcome = "unlocked" | "cancelled" | "notOwned" | BillingError["code"];
/** Only ever turns Pro on. It rejects only when the book cannot be written. */
export type StoreErrand = (book: Book, billing: Billing) => Promise<StoreOutcome>;

/** The note that holds the day of the last purchase with no final answer. */
const UNFINISHED = "purchase";
const DAYS_TO_WAIT = 30;

export const buyPro: StoreErrand = async (book, billing) => {
  const earlier = await deviceNote(book, UNFINISHED);
  // Noted first, since the app may be killed while the store's sheet is open.
  await setDeviceNote(book, { name: UNFINISHED, value: book.today });
  try {
    if ("ok" in (await billing.purchase())) return await unlock(book);
  } catch (error) {
    return outcomeOf(error);
  }
  // Backing out of this purchase says nothing of an earlier one that is still pending.
  if (!earlier) await setDeviceNote(book, { name: UNFINISHED, value: null });
  return "cancelled";
};

async function lookForPro(book: Book, billing: Billing, mayPrompt: boolean): Promise<StoreOutcome> {
  try {
    return (await billing.restore({ mayPrompt })).isPro ? await unlock(book) : "notOwned";
  } catch (error) {
    return outcomeOf(error);
  }
}

export const restorePro: StoreErrand = (book, billing) => lookForPro(book, billing, true);

/** Leaves the store alone unless a purchase is unfinished. */
export const finishLatePurchase: StoreErrand = async (book, billing) => {
  const unfinished = await deviceNote(book, UNFINISHED);
  if (!unfinished) return "notOwned";
  const outcome = await lookForPro(book, billing, false);
  if (daysBetween(unfinished as IsoDate, book.today) >= DAYS_TO_WAIT)
    await setDeviceNote(book, { name: UNFINISHED, value: null });
  return outcome;
};

async function unlock(book: Book): Promise<StoreOutcome> {
  await setPro(book, true);
  await setDeviceNote(book, { name: UNFINISHED, value: null });
  return "unlocked";
}

function outcomeOf(error: unknown): StoreOutcome {
  if (error instanceof BillingError) return error.code;
  throw error;
}
