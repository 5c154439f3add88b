import { query } from "../book";
import type { MoneyDirection } from "../payments/model";

/** These are stored by key and shown in the reader's language. Any other category is the owner's own words. */
export const BUILT_IN_CATEGORIES = {
  in: ["capital", "interest", "loan"],
  out: ["rent", "wages", "utilities", "transport", "taxes", "bankFees", "drawings", "goods", "vat", "loan"],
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

export const isBuiltInCategory = (category: string): category is BuiltInCategory =>
  CATEGORY_KEYS.some((key) => key === category);

const nextCategory = (after: string): string =>
  `SELECT min(category) FROM payments
   WHERE direction = $direction AND category IS NOT NULL AND NOT voided AND category > ${after}`;

/** The owner's own categories that are in use. It hops from name to name in the index, and reads no entry. */
export const ownCategories = query(async ({ sql }, direction: MoneyDirection): Promise<string[]> => {
  const used = await sql.all<{ name: string }>(
    `WITH RECURSIVE used (name) AS (
       ${nextCategory("''")} UNION ALL SELECT (${nextCategory("used.name")}) FROM used WHERE name IS NOT NULL
     ) SELECT name FROM used WHERE name IS NOT NULL`,
    { direction },
  );
  return used.map(({ name }) => name).filter((name) => !isBuiltInCategory(name));
});
