export const isDate = (column: string): string => `${column} IS date(${column})`;

/** Written with OR because SQLite builds a temporary table for a longer IN list each time it checks a row. */
export const isOneOf = (column: string, ...values: string[]): string =>
  values.map((value) => `${column} = '${value}'`).join(" OR ");

/** Keeps a running total within what JavaScript reads exactly. Operations report a breach as `tooLarge`. */
export const staysExact = (...columns: string[]): string =>
  `CONSTRAINT stays_exact CHECK (${columns.map((column) => `abs(${column}) <= 9007199254740991`).join(" AND ")})`;
