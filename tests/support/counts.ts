import { closeDay, closingSummaries } from "@/ledger/accounts/count";
import { applyCount, noteCounted } from "@/ledger/stock/counting";
import { MAIN } from "./book";

/** Closes the day of one account. */
export const countAccount = async (book, { date, ...count }) =>
  (await closeDay(book, { date, counts: [count] }))[0];

export const closingSummary = async (book, of) => (await closingSummaries(book, of))[0];

/** Counts and applies at once. Gives the batch's id, or null when the shelves matched the book. */
export async function countStock(book, { warehouseId = MAIN, lines }) {
  for (const { productId, counted } of lines)
    await noteCounted(book, { productId, warehouseId, qty: counted, is: "all" });
  return (await applyCount(book, warehouseId))[0] ?? null;
}
