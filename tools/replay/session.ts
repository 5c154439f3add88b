import type { Book } from "@/ledger/book";
import { currencyDigits, type Currency } from "@/ledger/money/currency";
import { fromDecimal } from "@/ledger/money/decimal";
import { PERCENT_DIGITS, QUANTITY_DIGITS } from "@/ledger/money/units";
import { refuse } from "@/ledger/refusal";

export interface Known {
  id: number;
  currency: Currency;
}

/** The records that a scenario has named. */
export class Keys<Value> extends Map<string, Value> {
  /** A key whose operation was refused names nothing. */
  of(key: string): Value {
    return this.get(key) ?? refuse("notFound");
  }

  optional(key: string | undefined): Value | undefined {
    return key === undefined ? undefined : this.of(key);
  }
}

export class Session {
  baseCurrency: Currency = "";
  readonly contacts = new Keys<Known>();
  readonly accounts = new Keys<Known>();
  readonly products = new Keys<number>();
  readonly warehouses = new Keys<number>();
  readonly documents = new Keys<number>();
  readonly payments = new Keys<number>();
  readonly openings = new Keys<number>();

  constructor(
    public book: Book,
    /** Where the book is, unless it is in memory. */
    readonly databasePath?: string,
  ) {}
}

interface Reader {
  (text: string): number;
  (text: string | undefined): number | undefined;
}

const reader = (digits: number): Reader =>
  ((text?: string) => (text === undefined ? undefined : fromDecimal(text, digits))) as Reader;

export const qty = reader(QUANTITY_DIGITS);
export const percent = reader(PERCENT_DIGITS);
export const moneyIn = (currency: Currency): Reader => reader(currencyDigits(currency));
