import { closeDay, closingSummaries } from "@/ledger/accounts/count";

/** Closes the day of one account. */
export const countAccount = async (book, { date, ...count }) =>
  (await closeDay(book, { date, counts: [count] }))[0];

export const closingSummary = async (book, of) => (await closingSummaries(book, of))[0];
