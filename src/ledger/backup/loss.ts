import { first, type Sql, type SqlValue } from "@/database/sql";
import type { Records } from "../audit/check";
import type { NamedRecord, Pointed } from "../audit/names";
import { RUNNING_TOTALS } from "../audit/runningTotals";
import type { Preference } from "../business/preferences";

/** What the owner calls the rows of each table. */
const KINDS = {
  business: "business",
  contacts: "contacts",
  products: "products",
  packs: "prices",
  price_lists: "prices",
  list_prices: "prices",
  documents: "documents",
  document_lines: "lines",
  accounts: "accounts",
  payments: "payments",
  entries: "debts",
  allocations: "allocations",
  warehouses: "warehouses",
  stock_batches: "movements",
  stock_movements: "movements",
  unfinished_work: "unfinished",
  drafts: "unfinished",
  number_sequences: "numbers",
} as const;

export type LostKind = (typeof KINDS)[keyof typeof KINDS] | "other";

/** They are worked out again, or only guard against a double tap. The last three are of older formats. */
const NO_LOSS = [
  ...Object.values(RUNNING_TOTALS).flatMap((total) => ("table" in total ? total.table : [])),
  ...["product_averages", "sqlite_sequence", "saved_forms", "device_notes"],
  ...["month_totals", "product_costs", "uncounted_sales"],
];

/** Null for a table whose rows nobody would miss. */
export const kindOfTable = (table: string): LostKind | null =>
  NO_LOSS.includes(table) ? null : ((KINDS as Record<string, LostKind>)[table] ?? "other");

/** What a salvage found. */
export interface Harm {
  /** The tables that have lost rows, those of totals included. */
  missing: string[];
  /** Those that were mended by a guess. */
  records: Pointed[];
  /** Documents' numbers with their ids, as their index still has them. */
  numbers?: SqlValue[][];
}

/** What damage has cost. It stays with the books and their backups until the owner has dealt with it. */
export interface Loss {
  missing: LostKind[];
  /** They were mended or rebuilt, or their balance has changed. */
  records: NamedRecord[];
}

export const LOSS: Preference<Loss | null> = { name: "loss", unset: null };

export async function lossOf(sql: Sql): Promise<Loss | null> {
  const row = await first<{ value: string }>(sql, "SELECT value FROM preferences WHERE name = ?", [
    LOSS.name,
  ]);
  return row ? (JSON.parse(row.value) as Loss | null) : null;
}

const OWNERS: Record<string, Records> = {
  document_id: "documents",
  product_id: "products",
  contact_id: "contacts",
  account_id: "accounts",
  debt_id: "entries",
};
const NAMED: readonly string[] = [...Object.values(OWNERS), "payments", "stock_batches"];

/** The record that a row is, or is a part of. */
export function recordOfRow(table: string, row: Record<string, SqlValue | undefined>): Pointed | undefined {
  if (NAMED.includes(table)) return { of: table as Records, ids: [Number(row.id)] };
  const [column, of] = Object.entries(OWNERS).find(([name]) => typeof row[name] === "number") ?? [];
  return column && of ? { of, ids: [Number(row[column])] } : undefined;
}
