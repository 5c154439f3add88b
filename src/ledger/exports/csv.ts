import type { BuiltInCategory } from "../accounts/categories";
import type { IsoDate, Period } from "../dates/calendar";
import type { Bucket } from "../debts/aging";
import type { ExportedField } from "../import/model";
import { currencyDigits, type Currency } from "../money/currency";
import { toDecimal, toShortDecimal } from "../money/decimal";
import { QUANTITY_DIGITS, type Money } from "../money/units";
import type { PaymentKind } from "../payments/model";
import { guarded } from "./guard";

/** The import knows a field by the heading that it has here, so what is exported can be imported again. */
export type Heading =
  | ExportedField
  | Bucket
  | "month"
  | "sales"
  | "salesVat"
  | "purchases"
  | "purchasesVat"
  | "atPurchase"
  | "atSale"
  | "lastSold"
  | "sold"
  | "revenue"
  | "cost"
  | "profit"
  | "date"
  | "number"
  | "type"
  | "status"
  | "contact"
  | "reference"
  | "net"
  | "vat"
  | "total"
  | "rounding"
  | "account"
  | "otherAccount"
  | "item"
  | "documents"
  | "note"
  | "amount"
  | "credit"
  | "oldestDue";

/** What a cell says in place of one of the ledger's codes. */
export type Wording =
  `${"sale" | "purchase"}.${"invoice" | "return"}` | `payment.${PaymentKind}` | "cancelled";

/** Where a file goes, and in which language. */
export interface CsvTarget {
  write(piece: string): Promise<void>;
  heading(name: Heading): string;
  wording(name: Wording): string;
  category(key: BuiltInCategory): string;
}

export type Columns<Row> = Partial<Record<Heading, (row: Row) => string>>;

export const text = (value: string | null): string => guarded(value ?? "");

export const money = (amount: Money | null, currency: Currency): string =>
  amount === null ? "" : toDecimal(amount, currencyDigits(currency));

/** A quantity or a rate. 1.125 is written 1.1250, which no reader takes for a thousand. */
export const thousandths = (value: number): string =>
  toShortDecimal(value, QUANTITY_DIGITS).replace(/\.\d{3}$/, "$&0");

const BYTE_ORDER_MARK = "\ufeff";
export const PIECE_ROWS = 1000;

/** Writes the headings, and gives the function that adds rows. No more than a piece is text at a time. */
export async function startCsv<Row>(
  target: CsvTarget,
  columns: Columns<Row>,
): Promise<(rows: readonly Row[]) => Promise<void>> {
  // Loaded here, it stays out of what the app loads at its start.
  const { default: Papa } = await import("papaparse");
  const linesOf = (rows: string[][]): string => `${Papa.unparse(rows)}\r\n`;
  const cells = Object.values(columns);
  await target.write(
    BYTE_ORDER_MARK + linesOf([Object.keys(columns).map((name) => target.heading(name as Heading))]),
  );
  return async (rows) => {
    for (let at = 0; at < rows.length; at += PIECE_ROWS)
      await target.write(
        linesOf(rows.slice(at, at + PIECE_ROWS).map((row) => cells.map((cell) => cell(row)))),
      );
  };
}

export async function writeCsv<Row>(
  target: CsvTarget,
  rows: readonly Row[],
  columns: Columns<Row>,
): Promise<void> {
  const append = await startCsv(target, columns);
  await append(rows);
}

/** A period, without the rows of its first day up to `afterId`. */
export type RestOfPeriod = Period & { afterId: number };

/** Reads and appends a period piece by piece. `read` gives rows in order of date and id. */
export async function appendPeriod<Row extends { id: number; date: IsoDate }>(
  append: (rows: readonly Row[]) => Promise<void>,
  { from, to }: Period,
  read: (rest: RestOfPeriod) => Promise<Row[]>,
): Promise<void> {
  let last: Pick<Row, "id" | "date"> | undefined = { id: 0, date: from };
  while (last) {
    const rows: Row[] = await read({ from: last.date, to, afterId: last.id });
    await append(rows);
    last = rows[rows.length - 1];
  }
}
