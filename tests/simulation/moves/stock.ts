import { ADJUSTMENT_REASONS, adjustStock } from "@/ledger/stock/adjust";
import { undoBatch } from "@/ledger/stock/batches";
import { applyCount, discardCount, forgetCounted, noteCounted } from "@/ledger/stock/counting";
import { correctStockEntry, enterStock } from "@/ledger/stock/receive";
import { transferStock } from "@/ledger/stock/transfer";
import {
  addWarehouse,
  deleteWarehouse,
  renameWarehouse,
  setDefaultWarehouse,
} from "@/ledger/stock/warehouses";
import type { World } from "../world";
import { move } from "./move";

async function stockEntry(w: World) {
  const { contactId, accountId } = await w.party("purchase");
  const lines = await w.several(async () => {
    const productId = await w.goods();
    return {
      productId,
      qty: w.qty(),
      pack: await w.pack(productId),
      unitCost: w.dice.maybe(0.9, w.price()),
      setsPurchasePrice: w.dice.chance(0.3),
      keepsMargin: w.dice.chance(0.1),
    };
  });
  return {
    lines,
    warehouseId: await w.warehouse(),
    date: w.date(),
    supplierId: w.dice.maybe(0.8, contactId),
    rate: await w.rate("purchase", contactId),
    invoice: w.dice.maybe(0.5, { accountId: w.dice.maybe(0.5, accountId), bill: w.bill() }),
  };
}

const shelf = async (w: World) => ({ productId: await w.goods(), warehouseId: await w.warehouse() });

export const STOCK = [
  move(addWarehouse, 1, (w) => w.name("Store")),
  move(renameWarehouse, 1, async (w) => ({ id: await w.warehouse(), name: w.name("Store") })),
  move(setDefaultWarehouse, 1, (w) => w.warehouse()),
  move(deleteWarehouse, 2, (w) =>
    w.id("warehouses", "NOT deleted AND id NOT IN (SELECT warehouse_id FROM stock_levels WHERE qty <> 0)"),
  ),
  move(enterStock, 6, stockEntry),
  move(correctStockEntry, 2, async (w) => {
    const batchId = await w.id("stock_batches", "kind = 'entry' AND NOT undone");
    const { lines, ...entry } = await stockEntry(w);
    const same = await w.rows(
      `SELECT product_id AS productId, qty FROM stock_movements WHERE batch_id = ${batchId} AND qty > 0`,
    );
    return {
      ...entry,
      batchId,
      lines: w.dice.chance(0.3)
        ? lines
        : same.map(({ productId, qty }) => ({ productId, qty, unitCost: w.price() })),
    };
  }),
  move(enterStock, 2, async (w) => {
    const id = await w.id(
      "documents",
      "type = 'order' AND side = 'purchase' AND state <> 'cancelled' AND NOT converted",
    );
    const supplierId = (await w.row(`SELECT contact_id AS id FROM documents WHERE id = ${id}`))?.id ?? null;
    const ordered = await w.rows(
      `SELECT product_id AS productId, description FROM document_lines WHERE document_id = ${id}`,
    );
    const lines = [...ordered, { productId: await w.goods() }].filter(() => w.dice.chance(0.7));
    return {
      supplierId,
      order: { id, givesUpRest: w.dice.chance(0.3) },
      lines: lines.map((line) => ({
        ...line,
        qty: w.qty(),
        unitCost: w.price(),
        keepsMargin: w.dice.chance(0.3),
      })),
      rate: await w.rate("purchase", supplierId),
      invoice: w.dice.maybe(0.5, {}),
    };
  }),
  move(transferStock, 2, async (w) => ({
    fromWarehouseId: await w.warehouse(),
    toWarehouseId: await w.warehouse(),
    lines: await w.stockLines(),
    date: w.date(),
  })),
  move(adjustStock, 2, async (w) => ({
    reason: w.dice.pick(ADJUSTMENT_REASONS),
    warehouseId: await w.warehouse(),
    lines: await w.stockLines(),
    date: w.date(),
  })),
  move(undoBatch, 2, (w) => w.id("stock_batches", "NOT undone")),
  move(noteCounted, 6, async (w) => ({
    ...(await shelf(w)),
    qty: w.qty(),
    is: w.dice.pick(["all", "all", "more", "soFar"] as const),
  })),
  move(forgetCounted, 1, shelf),
  move(discardCount, 1, (w) => w.warehouse()),
  move(applyCount, 4, (w) => w.id("warehouses", "id IN (SELECT warehouse_id FROM open_counts)")),
];
