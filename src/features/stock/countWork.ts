import { z } from "zod";
import { worth } from "@/ledger/money/unitPrice";
import type { Money, Quantity } from "@/ledger/money/units";
import { priceSchema } from "@/shared/business/lines/model";
import type { WorkKind } from "@/shared/data/workStore";

const countedSchema = z.object({
  id: z.int(),
  name: z.string(),
  unit: z.string().nullable(),
  purchasePrice: priceSchema,
  counted: z.int(),
  /** The book's stock at the moment of counting. Only the difference is applied, so later sales stand. */
  expected: z.int(),
});

const countSchema = z.object({
  warehouse: z.object({ id: z.int(), name: z.string() }).nullable(),
  /** The latest first. */
  lines: z.array(countedSchema),
});

export type Counted = z.infer<typeof countedSchema>;
export type CountedProduct = Omit<Counted, "counted" | "expected">;
export type Count = z.infer<typeof countSchema>;

/** There is one count at a time, so two cannot both correct the same difference. */
export const COUNT_WORK: WorkKind<Count> = {
  kind: "count",
  schema: countSchema,
  blank: { warehouse: null, lines: [] },
  isWorthKeeping: ({ lines }) => lines.length > 0,
};

export const differenceOf = ({ counted, expected }: Counted): Quantity => counted - expected;

export const differenceValue = (line: Counted): Money => worth(differenceOf(line), line.purchasePrice);
