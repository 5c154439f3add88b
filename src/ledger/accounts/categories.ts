import { packedTogether } from "@/database/packed";
import { query } from "../book";
import type { MoneyDirection } from "../payments/model";

/** The commonest first. They are stored by key and shown in the reader's language. Any other is the owner's own words. */
const BUILT_IN_CATEGORIES = {
  in: ["otherIncome", "capital", "interest", "loan"],
  out: [
    "transport",
    "supplies",
    "wages",
    "rent",
    "utilities",
    "goods",
    "phone",
    "drawings",
    "taxes",
    "bankFees",
    "vat",
    "loan",
  ],
} as const satisfies Record<MoneyDirection, readonly string[]>;

export type BuiltInCategory = (typeof BUILT_IN_CATEGORIES)[MoneyDirection][number];

export const CATEGORY_KEYS: readonly BuiltInCategory[] = [
  ...new Set(Object.values(BUILT_IN_CATEGORIES).flat()),
];

/** Money with these categories is neither an expense nor income. */
export const OUTSIDE_EARNINGS = [
  "capital",
  "drawings",
  "loan",
  "goods",
  "vat",
] as const satisfies BuiltInCategory[];

/** Of money with no contact. Money out needs no category to be an expense, but money in needs one to be income. */
export const countsInEarnings = (direction: MoneyDirection, category: string | null): boolean =>
  category === null ? direction === "out" : !OUTSIDE_EARNINGS.some((key) => key === category);

export const isBuiltInCategory = (category: string): category is BuiltInCategory =>
  CATEGORY_KEYS.some((key) => key === category);

const nextCategory = (after: string): string =>
  `SELECT min(category) FROM payments
   WHERE direction = $direction AND category IS NOT NULL AND NOT voided AND category > ${after}`;

const LATELY = 200;

/** All that can be chosen: those most used lately, the built-in ones, and then the rest of the owner's own. */
export const categoriesToOffer = query(async ({ sql }, direction: MoneyDirection): Promise<string[]> => {
  const { usual, used } = await packedTogether<Record<"usual" | "used", { name: string }>>(
    sql,
    {
      usual: {
        columns: ["name"],
        select: `SELECT category AS name FROM (
            SELECT category, direction, voided FROM payments INDEXED BY payments_besides_trade
            WHERE side IS NULL ORDER BY date DESC LIMIT ${LATELY}
          ) WHERE direction = $direction AND category IS NOT NULL AND NOT voided GROUP BY 1 ORDER BY count(*) DESC, 1`,
      },
      // It hops from name to name in the index, and reads no payment.
      used: {
        columns: ["name"],
        select: `WITH RECURSIVE used (name) AS (
            ${nextCategory("''")} UNION ALL SELECT (${nextCategory("used.name")}) FROM used WHERE name IS NOT NULL
          ) SELECT name FROM used WHERE name IS NOT NULL`,
      },
    },
    { direction },
  );
  const namesOf = (rows: { name: string }[]): string[] => rows.map(({ name }) => name);
  return [...new Set([...namesOf(usual), ...BUILT_IN_CATEGORIES[direction], ...namesOf(used)])];
});
