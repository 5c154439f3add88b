import { refuse } from "@/ledger/refusal";
import { countStock } from "@/ledger/stock/count";
import { enterStock } from "@/ledger/stock/receive";
import { transferStock } from "@/ledger/stock/transfer";
import { priceIn, qty } from "../session";
import type { Steps } from "../step";

export const STOCK_STEPS: Steps = {
  async "stock-in"(session, step) {
    // Only an invoice has a place for one.
    if (step.rate !== undefined && !step.invoice) refuse("rateNotTaken");
    const received = await session.save(enterStock, {
      lines: [
        {
          productId: session.products.of(step.product ?? ""),
          qty: qty(step.qty),
          pack: await session.packOf(step),
          unitCost: priceIn(session.currencyOf(step.invoice && step.supplier))(step.cost),
        },
      ],
      warehouseId: session.warehouses.optional(step.warehouse),
      date: step.date,
      supplierId: session.contacts.optional(step.supplier)?.id,
      rate: step.rate,
      invoice: step.invoice ? {} : undefined,
    });
    if (step.invoice && "document" in received) session.documents.set(step.invoice, received.document);
  },
  transfer: (session, step) =>
    session.save(transferStock, {
      fromWarehouseId: session.warehouses.of(step.from ?? ""),
      toWarehouseId: session.warehouses.of(step.to ?? ""),
      date: step.date,
      lines: [{ productId: session.products.of(step.product ?? ""), qty: qty(step.qty) }],
    }),
  count: (session, step) =>
    session.save(countStock, {
      warehouseId: session.warehouses.optional(step.warehouse),
      lines: [{ productId: session.products.of(step.product ?? ""), counted: qty(step.qty) }],
    }),
};
