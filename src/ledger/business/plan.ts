import { one, type Flag } from "@/database/sql";
import { query, type Writing } from "../book";
import { refuse } from "../refusal";

/** How many contacts, and how many products, the free plan holds. Archived ones count. */
export const FREE_LIMIT = 15;

export type Limited = "contacts" | "products";

export interface PlanUsage extends Record<Limited, number> {
  isPro: Flag;
}

export const planUsage = query(({ sql }): Promise<PlanUsage> =>
  one(
    sql,
    `SELECT is_pro AS isPro, (SELECT count(*) FROM contacts) AS contacts, (SELECT count(*) FROM products) AS products
       FROM business`,
  ),
);

export const hasRoom = (usage: PlanUsage, kind: Limited, adding: number = 1): boolean =>
  usage.isPro === 1 || usage[kind] + adding <= FREE_LIMIT;

export async function checkRoom({ sql, business }: Writing, kind: Limited, adding: number): Promise<void> {
  if (business.isPro || adding === 0) return;
  const { used } = await one<{ used: number }>(sql, `SELECT count(*) AS used FROM ${kind}`);
  if (used + adding > FREE_LIMIT) refuse("freeLimit", { kind, limit: FREE_LIMIT });
}
