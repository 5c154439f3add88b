import { addProduct, archiveProduct, deleteProduct, updateProduct } from "@/ledger/products/operations";
import type { World } from "../world";
import { move } from "./move";

const barcode = (w: World) => String(w.dice.between(1, 30)).padStart(w.dice.between(12, 14), "0");

const newPack = (w: World) => ({
  name: w.name("Carton"),
  size: w.dice.pick([500, 6000, 24_000]),
  barcode: w.dice.maybe(0.2, barcode(w)),
  purchasePrice: w.dice.maybe(0.5, w.price()),
  salePrice: w.dice.maybe(0.5, w.price()),
});

export const PRODUCTS = [
  move(addProduct, 3, (w) => ({
    name: w.name("Product"),
    barcode: w.dice.maybe(0.5, barcode(w)),
    purchasePrice: w.dice.maybe(0.6, w.price()),
    salePrice: w.price(),
    ...(w.dice.chance(0.15)
      ? { kind: "service" as const }
      : {
          packs: w.dice.maybe(
            0.6,
            w.dice.some(2, () => newPack(w)),
          ),
          openingStock: w.dice.maybe(0.4, { qty: w.qty() }),
        }),
  })),
  move(updateProduct, 2, async (w) => {
    const id = await w.id("products");
    const kept = await w.row(`SELECT id, name, size FROM packs WHERE product_id = ${id}`);
    return {
      id,
      purchasePrice: w.dice.pick(["0" as const, w.price(), w.price()]),
      wasMistyped: w.dice.chance(0.4),
      kind: w.dice.maybe(0.2, "service" as const),
      packs: w.dice.maybe(0.4, [kept ?? [], newPack(w)].flat()),
    };
  }),
  move(archiveProduct, 1, async (w) => ({ id: await w.id("products"), archived: w.dice.chance(0.3) })),
  move(deleteProduct, 1, (w) => w.id("products", "id NOT IN (SELECT product_id FROM stock_levels)")),
];
