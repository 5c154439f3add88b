import { z } from "zod";
import type { Currency } from "@/ledger/money/currency";
import type { ExchangeRate } from "@/ledger/money/exchangeRate";
import { NO_PRICE, priceFor, worth } from "@/ledger/money/unitPrice";
import { buyingPack, inWholePacks } from "@/ledger/products/packSizes";
import { movementValue, type BatchDetail, type BatchMovement } from "@/ledger/stock/batches";
import { exactTerms } from "@/shared/business/lines/lineValues";
import type { Line } from "@/shared/business/lines/model";
import { movingSchema, type Moving } from "../moving/work";

export const BILLING = ["none", "owed", "paid"] as const;

export const stockEntrySchema = movingSchema.extend({
  supplierId: z.int().nullable(),
  billing: z.enum(BILLING),
  accountId: z.int().nullable(),
  reference: z.string(),
  rate: (z.string().regex(/^\d+(\.\d+)?$/) as z.ZodType<ExchangeRate>).nullable(),
  /** Every line's rate is 0, as for imported goods. */
  withoutVat: z.boolean(),
  orderId: z.int().nullable(),
  givesUpRest: z.boolean(),
  /** By product: its new cost becomes its purchase price, and with "margin" its sale price rises too. */
  follows: z.record(z.string(), z.enum(["price", "margin"]).optional()),
});

export type StockEntryWork = z.infer<typeof stockEntrySchema>;

export const blankStockEntry = (moving: Moving): StockEntryWork => ({
  ...moving,
  supplierId: null,
  billing: "none",
  accountId: null,
  reference: "",
  rate: null,
  withoutVat: false,
  orderId: null,
  givesUpRest: false,
  follows: {},
});

/** A movement keeps only units and their worth. Whole packs are shown as packs again. */
function lineOf(movement: BatchMovement, key: number, currency: Currency): Line {
  const bought = buyingPack(movement.packs);
  const whole = bought && inWholePacks(movement.qty, [bought]);
  const pack = whole?.loose === 0 ? whole.pack : undefined;
  const qty = pack && whole ? whole.qty : movement.qty;
  const total = movementValue(movement);
  const unitPrice = pack ? priceFor(total, qty) : (movement.unitCost ?? NO_PRICE);
  const exact =
    worth(qty, unitPrice) === total ? null : exactTerms({ qty, unitPrice, total, discount: null });
  return {
    key,
    productId: movement.productId,
    description: movement.name,
    qty,
    pack: pack && { name: pack.name, size: pack.size },
    discount: exact?.discount ?? null,
    vatRate: null,
    own: { price: exact?.unitPrice ?? unitPrice, currency },
    listed: null,
    stored: true,
  };
}

/** A stock entry as it stands, to be corrected. */
export const stockEntryFrom = (batch: BatchDetail, baseCurrency: Currency): StockEntryWork => ({
  ...blankStockEntry({
    lines: batch.movements.map((movement, at) => lineOf(movement, at + 1, baseCurrency)),
    warehouseId: batch.warehouseId,
    date: batch.date,
    note: batch.note ?? "",
  }),
  supplierId: batch.supplierId,
});
