import type { Currency } from "../money/currency";
import { NO_PRICE, worth } from "../money/unitPrice";
import type { Money } from "../money/units";
import { samplesOf, type Headings } from "./headings";
import type { PreviewRow } from "./model";
import type { Table } from "./table";
import type { Work } from "./work";

/** What the rows that can be read add up to, for the owner to hold against the program that they came from. */
export interface Totals {
  count: number;
  /** Of stock above zero, as in the inventory report. */
  atPurchase: Money;
  atSale: Money;
  /** Balances above zero, and those below it without their minus. */
  debts: Map<Currency, Money>;
  credits: Map<Currency, Money>;
}

export function* totalsOf(rows: readonly PreviewRow[], baseCurrency: Currency): Work<Totals> {
  const totals: Totals = { count: 0, atPurchase: 0, atSale: 0, debts: new Map(), credits: new Map() };
  for (const { item } of rows) {
    yield;
    if (!item) continue;
    const {
      stock = 0,
      purchasePrice = NO_PRICE,
      salePrice = NO_PRICE,
      balance = 0,
      currency = baseCurrency,
    } = item;
    totals.count++;
    if (stock > 0) {
      totals.atPurchase += worth(stock, purchasePrice);
      totals.atSale += worth(stock, salePrice);
    }
    const sums = balance > 0 ? totals.debts : totals.credits;
    if (balance !== 0) sums.set(currency, (sums.get(currency) ?? 0) + Math.abs(balance));
  }
  return totals;
}

export interface UnusedColumn {
  column: number;
  /** It may hold prices, stock or debts under a heading that was not known. */
  hasNumbers: boolean;
}

/** A number, perhaps with a currency or a unit. Longer runs of digits are codes. */
const FIGURE = /^(?:[A-Z]{3} |[^\w\s] ?)?-?(\d{1,7}(?:[.,' \u00a0]\d+)*)(?: \D{1,4}|[^\w\s])?$/;

function holdsNumbers(cells: readonly string[]): boolean {
  const figures = cells.flatMap((cell) => FIGURE.exec(cell)?.[1] ?? []);
  const isRowNumbers = cells.length > 2 && cells.every((cell, at) => cell === String(at + 1));
  // A column of 0 and 1 says no and yes.
  return (
    2 * figures.length > cells.length &&
    !isRowNumbers &&
    figures.some((figure) => !/^[01](\.0+)?$/.test(figure))
  );
}

/** The columns that hold something and are not read. */
export function* unusedColumns(table: Table, { row, match }: Headings): Work<UnusedColumn[]> {
  const used = new Set(Object.values(match).flat());
  const unused: UnusedColumn[] = [];
  for (let column = 0; column < table.width; column++) {
    const cells = used.has(column) ? [] : samplesOf(table, row, column);
    if (cells.length > 0) unused.push({ column, hasNumbers: holdsNumbers(cells) });
    yield;
  }
  return unused;
}
