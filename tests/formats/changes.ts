type Row = Record<string, unknown>;

const asText = (price: unknown) => (price === null ? null : String(price));

/** Running totals that were replaced. The audit checks those that took their place. */
const TOTALS = ["uncounted_sales", "product_costs", "month_totals", "product_sales"];

/** What format 3 makes of a row of format 1 or 2, where a column was renamed, retyped or dropped. */
const ROWS: Record<string, (row: Row) => Row> = {
  products: (row) => ({
    ...row,
    purchase_price: asText(row.purchase_price),
    sale_price: asText(row.sale_price),
    first_purchase_price: asText(row.purchase_price || null),
  }),
  documents: ({ direction, ...row }) => ({
    ...row,
    side: direction,
    followed: row.converted,
    rounding: 0,
    amount_off: 0,
  }),
  document_lines: ({ source_position, ...row }) => ({
    ...row,
    unit_price: asText(row.unit_price),
    // Only a return's lines had one. The audit checks the followers'.
    ...(source_position !== null && { source_position }),
    share: 0,
    pack_size: null,
  }),
  stock_movements: ({ cost_value, ...row }) => ({
    ...row,
    unit_cost: asText(row.unit_cost),
    worth: row.reason === "entry" ? cost_value : null,
  }),
  stock_levels: ({ first_day, last_day, ...row }) => row,
  payments: (row) => ({ ...row, kind: row.kind === "entry" ? "plain" : row.kind, vat: 0 }),
};

const SOURCES: Record<string, string> = { matched_counts: "stock_counts WHERE batch_id IS NULL" };

/** Where a table of that format is found today, and what its rows have become. Null for one that is gone. */
export function todayOf(version: number, table: string, rows: Row[]): { from: string; rows: Row[] } | null {
  if (version >= 3) return { from: table, rows };
  if (TOTALS.includes(table)) return null;
  return { from: SOURCES[table] ?? table, rows: rows.map(ROWS[table] ?? ((row) => row)) };
}
