import type { Flag } from "@/database/sql";
import type { Money } from "../money/units";

/** `open` is above zero for a debt and below zero for a credit. Ids are in order of entry. */
export interface OpenEntry {
  id: number;
  open: Money;
  /** It is money, and not a document or an opening balance. */
  isPayment?: Flag;
  /** Of a deposit, or of an invoice: the job that it belongs to. */
  jobId?: number | null;
  /** It is a deposit whose job is open. */
  held?: Flag;
}

export interface Allocation {
  debtId: number;
  creditId: number;
  amount: Money;
}

/** Entries that settle each other before the rest do, such as a payment and the debts chosen for it. */
export type Priority = readonly number[];

/**
 * Allocates within each priority in turn, then deposits to their own jobs, and then all that is left, always
 * oldest credit to oldest debt. A held deposit is passed by, and meets only money that went back after it.
 * `entries` are one side of one contact, oldest first.
 */
export function planAllocations(
  entries: readonly OpenEntry[],
  priorities: readonly Priority[],
): Allocation[] {
  const left = entries.map(({ id, open, isPayment, jobId, held }) => ({ id, open, isPayment, jobId, held }));
  const deposits = left.filter(({ open, jobId }) => open < 0 && jobId);
  const debtsFor = (deposit: OpenEntry, meets: (debt: OpenEntry) => unknown): OpenEntry[] => [
    deposit,
    ...left.filter((debt) => debt.open > 0 && meets(debt)),
  ];
  return [
    ...priorities.map((ids) => new Set(ids)).map((ids) => left.filter(({ id }) => ids.has(id))),
    ...deposits.map((deposit) => debtsFor(deposit, ({ jobId }) => jobId === deposit.jobId)),
    left.filter(({ held }) => !held),
    ...deposits.map((deposit) => debtsFor(deposit, ({ id, isPayment }) => isPayment && id > deposit.id)),
  ].flatMap(allocateAmong);
}

/** The same entries, with what the plan would leave open on each. */
export function openAfterAllocating<Item extends OpenEntry>(
  entries: readonly Item[],
  priorities: readonly Priority[],
): Item[] {
  const changes = new Map<number, Money>();
  for (const { debtId, creditId, amount } of planAllocations(entries, priorities)) {
    changes.set(debtId, (changes.get(debtId) ?? 0) - amount);
    changes.set(creditId, (changes.get(creditId) ?? 0) + amount);
  }
  return entries.map((entry) => ({ ...entry, open: entry.open + (changes.get(entry.id) ?? 0) }));
}

/** Reduces the entries' open amounts as it goes. */
function allocateAmong(entries: OpenEntry[]): Allocation[] {
  const debts = entries.filter(({ open }) => open > 0).reverse();
  const allocations: Allocation[] = [];
  for (const credit of entries) {
    for (let debt = debts.at(-1); debt && credit.open < 0; debt = debts.at(-1)) {
      const amount = Math.min(debt.open, -credit.open);
      allocations.push({ debtId: debt.id, creditId: credit.id, amount });
      credit.open += amount;
      debt.open -= amount;
      if (debt.open === 0) debts.pop();
    }
  }
  return allocations;
}
