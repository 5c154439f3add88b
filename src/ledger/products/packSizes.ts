import { scaledPrice, type UnitPrice } from "../money/unitPrice";
import { ONE_UNIT, type Quantity } from "../money/units";
import type { Pack, Product } from "./model";

type Sized = Pick<Pack, "name" | "size">;

/** The packs that hold more than one unit, largest first. Stock is counted and ordered in these. */
export const bulkPacks = <Each extends Sized>(packs: readonly Each[]): Each[] =>
  packs.filter(({ size }) => size > ONE_UNIT).sort((a, b) => b.size - a.size);

/** Its own, or else its size times the product's. */
export const packPrice = <Which extends "purchasePrice" | "salePrice">(
  product: Pick<Product, Which>,
  pack: Pick<Pack, "size" | Which>,
  which: Which,
): UnitPrice => pack[which] ?? scaledPrice(product[which], pack.size, ONE_UNIT);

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

/** Some units as a line of an order: whole packs where the product is bought in them, and one at the least. */
export function asOrdered(units: Quantity, packs: readonly Pack[]): { qty: Quantity; pack?: Pack } {
  const pack = buyingPack(packs);
  const size = pack?.size ?? ONE_UNIT;
  const loose = units % size;
  return { qty: Math.max(1, (units - loose) / size + Math.sign(loose)) * ONE_UNIT, pack };
}
