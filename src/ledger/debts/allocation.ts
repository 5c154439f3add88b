import type { Money } from "../money/units";

/** `open` is above zero for a debt and below zero for a credit. */
export interface OpenEntry {
  id: number;
  open: Money;
}

export interface Allocation {
  debtId: number;
  creditId: number;
  amount: Money;
}

/** Entries that settle each other before the rest do, such as a payment and the debts chosen for it. */
export type Preference = readonly number[];

/**
 * Allocates within each preference in turn, and then all that is left, always oldest credit to oldest debt.
 * `entries` are one side of one contact, oldest first.
 */
export function planAllocations(
  entries: readonly OpenEntry[],
  preferences: readonly Preference[],
): Allocation[] {
  const left = entries.map(({ id, open }) => ({ id, open }));
  const groups = preferences.map((ids) => new Set(ids)).map((ids) => left.filter(({ id }) => ids.has(id)));
  return [...groups, left].flatMap(allocateAmong);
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
