import { housekeeping } from "../book";
import { deleteWork, storeWork, type UnfinishedWork, type WorkName } from "../work/unfinished";

/** The kind of unfinished work that a basket on hold is. Each has a key of its own. */
export const HELD_BASKET = "heldBasket";

export interface Exchange {
  drop: readonly WorkName[];
  keep: readonly UnfinishedWork[];
}

/** Holds a basket or takes one back in one transaction, so that a restart finds each basket once. */
export const exchangeWork = housekeeping(async ({ sql }, { drop, keep }: Exchange): Promise<void> => {
  for (const name of drop) await deleteWork(sql, name);
  for (const work of keep) await storeWork(sql, work);
});
