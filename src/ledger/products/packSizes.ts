import { ONE_UNIT, type Quantity } from "../money/units";
import type { Pack } from "./model";

type Sized = Pick<Pack, "name" | "size">;

/** The packs that hold more than one unit, largest first. Stock is counted and ordered in these. */
export const bulkPacks = <Each extends Sized>(packs: readonly Each[]): Each[] =>
  packs.filter(({ size }) => size > ONE_UNIT).sort((a, b) => b.size - a.size);

export interface InPacks<Each> {
  pack: Each;
  /** Whole packs, as a quantity. */
  qty: Quantity;
  /** In stock units. */
  loose: Quantity;
}

/** Stock in the largest pack that it fills, and null when it fills none. */
export function inWholePacks<Each extends Sized>(
  units: Quantity,
  packs: readonly Each[],
): InPacks<Each> | null {
  const pack = bulkPacks(packs).find(({ size }) => size <= units);
  if (!pack) return null;
  const loose = units % pack.size;
  return { pack, qty: ((units - loose) / pack.size) * ONE_UNIT, loose };
}

/** The pack that a product is bought in: the largest with a purchase price of its own, else the largest. */
export function buyingPack(packs: readonly Pack[]): Pack | undefined {
  const bulk = bulkPacks(packs);
  return bulk.find(({ purchasePrice }) => purchasePrice !== null) ?? bulk[0];
}

/** How many whole packs it takes to hold some units, as a quantity. */
export function packsToHold(units: Quantity, { size }: Sized): Quantity {
  const loose = units % size;
  return ((units - loose) / size + Math.sign(loose)) * ONE_UNIT;
}
