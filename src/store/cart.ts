import { z } from "zod";
import { linesSchema } from "@/shared/business/lines/model";
import { billSchema } from "@/shared/business/lines/typedBill";
import type { WorkKind } from "@/shared/data/workStore";

/** It counts only while the sale is in that currency. */
const typedAmount = z.object({ amount: z.int(), currency: z.string() });

const schema = z.object({
  lines: linesSchema,
  bill: billSchema.default({}),
  /** In full into one account, all on credit, or split. */
  method: z.enum(["cash", "credit", "part"]),
  contactId: z.int().nullable(),
  /** Null is the default account, the day's warehouse, or the day on which the sale is saved. */
  accountId: z.int().nullable(),
  warehouseId: z.int().nullable(),
  date: z.string().nullable(),
  /** The cash handed over, which only works out the change. */
  tendered: typedAmount.nullable(),
  /** Of a split: what goes into the sale's account, and into others. The rest is on credit. */
  paid: typedAmount.nullable(),
  alsoPaid: z.array(typedAmount.extend({ accountId: z.int() })).default([]),
});

export type Cart = z.infer<typeof schema>;

/** The quick sale being made. Today reads it too, to say that one is waiting. */
export const CART: WorkKind<Cart> = {
  kind: "cart",
  schema,
  blank: {
    lines: [],
    bill: {},
    method: "cash",
    contactId: null,
    accountId: null,
    warehouseId: null,
    date: null,
    tendered: null,
    paid: null,
    alsoPaid: [],
  },
  isWorthKeeping: ({ lines }) => lines.length > 0,
};

/** A basket on hold, with what tells it from the others. */
export const heldSchema = z.object({
  cart: schema,
  customerName: z.string().nullable(),
  total: typedAmount,
});

export type HeldBasket = z.infer<typeof heldSchema>;
