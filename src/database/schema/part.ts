/** One subject's share of today's schema. Only its tables hold data, so only they need a migration to change. */
export interface SchemaPart {
  /** By name, what follows that name in `CREATE TABLE`. */
  tables: Record<string, string>;
  indexes?: string;
  /** They only keep sums. `ledger/audit` says how each sum follows from history. */
  triggers?: string;
}
