import { ADJUSTMENT_REASONS, adjustStock } from "@/ledger/stock/adjust";
import { undoBatch } from "@/ledger/stock/batches";
import { countStock } from "@/ledger/stock/count";
import { enterStock } from "@/ledger/stock/receive";
import { transferStock } from "@/ledger/stock/transfer";
import {
  addWarehouse,
  deleteWarehouse,
  renameWarehouse,
  setDefaultWarehouse,
} from "@/ledger/stock/warehouses";
import { move } from "./move";

export const STOCK = [
  move(addWarehouse, 1, (w) => w.name("Store")),
  move(renameWarehouse, 1, async (w) => ({ id: await w.warehouse(), name: w.name("Store") })),
  move(setDefaultWarehouse, 1, (w) => w.warehouse()),
  move(deleteWarehouse, 2, (w) =>
    w.id("warehouses", "NOT deleted AND id NOT IN (SELECT warehouse_id FROM stock_levels WHERE qty <> 0)"),
  ),
  move(enterStock, 6, async (w) => {
    const { contactId, accountId } = await w.party("purchase");
    const lines = await w.several(async () => {
      const productId = await w.goods();
      return {
        productId,
        qty: w.qty(),
        pack: await w.pack(productId),
        unitCost: w.dice.maybe(0.9, w.price()),
        setsPurchasePrice: w.dice.chance(0.3),
      };
    });
    const invoice = {
      accountId: w.dice.maybe(0.5, accountId),
      rate: await w.rate("purchase", contactId),
      bill: w.bill(),
    };
    return {
      lines,
      warehouseId: await w.warehouse(),
      date: w.date(),
      supplierId: w.dice.maybe(0.8, contactId),
      invoice: w.dice.maybe(0.5, invoice),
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
  move(countStock, 4, async (w) => ({
    warehouseId: await w.warehouse(),
    lines: (await w.stockLines()).map(({ productId, qty }) => ({
      productId,
      counted: qty,
      expected: w.dice.maybe(0.25, qty),
    })),
  })),
];
