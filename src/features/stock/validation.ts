import { z } from "zod";
import type { IsoDate } from "@/ledger/dates/calendar";
import { NO_PRICE, priceOrNull } from "@/ledger/money/unitPrice";
import { ONE_UNIT } from "@/ledger/money/units";
import type { Product } from "@/ledger/products/model";
import { ADJUSTMENT_REASONS } from "@/ledger/stock/adjust";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { rules } from "@/shared/form";
import { i18n } from "@/shared/i18n";

/** The cost is asked for only in a stock entry. */
const lineSchema = z.object({
  productId: z.int(),
  product: z.custom<Product>(),
  qty: rules.quantity(),
  unitCost: rules.price().nullable(),
  setsPurchasePrice: z.boolean(),
});

const movementSchema = z.object({
  warehouseId: rules.choice(),
  date: rules.date(),
  note: rules.optionalText(LONGEST_NOTE),
  lines: z.array(lineSchema),
});

export type MovementValues = z.input<typeof movementSchema>;
export type MovementLine = z.input<typeof lineSchema>;

export const lineOf = (product: Product): MovementLine => ({
  productId: product.id,
  product,
  qty: ONE_UNIT,
  unitCost: priceOrNull(product.purchasePrice),
  setsPurchasePrice: product.purchasePrice === NO_PRICE,
});

export const blankMovement = (warehouseId: number, date: IsoDate, product?: Product): MovementValues => ({
  warehouseId,
  date,
  note: "",
  lines: product ? [lineOf(product)] : [],
});

export const entrySchema = movementSchema
  .extend({
    supplierId: rules.choice().nullable(),
    invoice: z.enum(["none", "owed", "paid"]),
    accountId: rules.choice().nullable(),
    reference: rules.optionalText(),
  })
  .superRefine(({ invoice, accountId, lines }, context) => {
    if (invoice === "paid" && accountId === null) {
      context.addIssue({ code: "custom", path: ["accountId"], message: i18n.t("refusals.accountRequired") });
    }
    for (const [at, { unitCost }] of lines.entries()) {
      if (invoice === "none" || unitCost !== null) continue;
      context.addIssue({
        code: "custom",
        path: ["lines", at, "unitCost"],
        message: i18n.t("refusals.costRequired"),
      });
    }
  });

export type ValidEntry = z.output<typeof entrySchema>;

export const transferSchema = movementSchema.extend({ toWarehouseId: rules.choice() });

export const adjustmentSchema = movementSchema.extend({ reason: z.enum(ADJUSTMENT_REASONS) });

export const countedSchema = z.object({ counted: rules.quantity("notNegative") });

export const warehouseSchema = z.object({ name: rules.text() });
