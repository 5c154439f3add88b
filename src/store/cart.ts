import { z } from "zod";
import { linesSchema } from "@/shared/business/lines/model";
import type { WorkKind } from "@/shared/data/workStore";

/** It counts only while the sale is in that currency. */
const typedAmount = z.object({ amount: z.int(), currency: z.string() }).nullable();

const schema = z.object({
  lines: linesSchema,
  method: z.enum(["cash", "credit", "part"]),
  contactId: z.int().nullable(),
  /** Null is the default account, the default warehouse, or the day on which the sale is saved. */
  accountId: z.int().nullable(),
  warehouseId: z.int().nullable(),
  date: z.string().nullable(),
  /** The cash handed over, which only works out the change. */
  tendered: typedAmount,
  /** What is paid now of a sale that is partly on credit. */
  paid: typedAmount,
});

export type Cart = z.infer<typeof schema>;

/** The quick sale being made. Today reads it too, to say that one is waiting. */
export const CART: WorkKind<Cart> = {
  kind: "cart",
  schema,
  blank: {
    lines: [],
    method: "cash",
    contactId: null,
    accountId: null,
    warehouseId: null,
    date: null,
    tendered: null,
    paid: null,
  },
  isWorthKeeping: ({ lines }) => lines.length > 0,
};
