import { refuse } from "@/ledger/refusal";
import { applyCount, noteCounted } from "@/ledger/stock/counting";
import { enterStock } from "@/ledger/stock/receive";
import { transferStock } from "@/ledger/stock/transfer";
import { allWarehouses } from "@/ledger/stock/warehouses";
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
  async count(session, step) {
    const warehouseId =
      session.warehouses.optional(step.warehouse) ?? (await allWarehouses(session.book))[0]?.id ?? 0;
    const productId = session.products.of(step.product ?? "");
    await session.save(noteCounted, { productId, warehouseId, qty: qty(step.qty), is: "all" });
    await session.save(applyCount, warehouseId);
  },
};
