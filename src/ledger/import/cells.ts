import type { IsoDate } from "../dates/calendar";
import { checkCurrency, currencyDigits, isCurrency, type Currency } from "../money/currency";
import {
  checkNotNegative,
  checkPercent,
  checkSigned,
  PERCENT_DIGITS,
  QUANTITY_DIGITS,
  worth,
  type Money,
} from "../money/units";
import { LONGEST_BARCODE } from "../products/operations";
import { Refusal, refuse, type RefusalCode } from "../refusal";
import { LONGEST_NAME, LONGEST_NOTE } from "../text/fields";
import { parseTypedNumber } from "../text/typedNumber";
import { readDate, type DateWriting } from "./dates";
import type { Cause, ColumnMatch, Field, ImportedContact, ImportedProduct, Problem } from "./model";
import type { Spelling } from "./spelling";

export interface Conventions extends Spelling, DateWriting {
  match: ColumnMatch;
  currency: Currency;
}

const CAUSES: Partial<Record<RefusalCode, Cause>> = {
  notANumber: "notANumber",
  tooManyDecimals: "tooManyDecimals",
  tooLarge: "tooLarge",
  mustNotBeNegative: "negative",
  percentOutOfRange: "notAPercentage",
  dateInvalid: "notADate",
  currencyUnknown: "notACurrency",
  currencyMismatch: "otherCurrency",
  textTooLong: "tooLong",
};

/** What a spreadsheet leaves of a long code: 4.00638E+12. The lost digits cannot be had back. */
const EXPONENT = /^\d([.,]\d+e\+?|e\+)\d+$/i;
/** An accountant's zero: a dash, perhaps beside a currency sign. */
const DASH = /^[$€£\s]*[-–—][$€£\s]*$/;
/** An accountant's minus: (15.00), $ (15.00) or 15.00-. */
const withLeadingMinus = (text: string): string =>
  text.replace(/^([^\d(]*)\((.+)\)(\D*)$/, "-$1$2$3").replace(/^(.*\d)-$/, "-$1");

type Check = (value: number, field: string) => number;

/** Reads one row's cells as typed values. One that cannot be read gives undefined, and the first is `problem`. */
export class RowReader {
  problem: Problem | undefined;

  constructor(
    private readonly cells: readonly string[],
    readonly conventions: Conventions,
  ) {}

  cell(field: Field): string {
    return this.cells[this.conventions.match[field] ?? -1] ?? "";
  }

  report(cause: Cause, field: Field, earlierRow?: number): undefined {
    this.problem ??= { cause, field, value: this.cell(field), earlierRow };
  }

  read<Value>(field: Field, parse: (text: string) => Value): Value | undefined {
    const text = this.cell(field);
    try {
      return text && !DASH.test(text) ? parse(text) : undefined;
    } catch (error) {
      const cause = error instanceof Refusal && CAUSES[error.code];
      if (!cause) throw error;
      return this.report(cause, field);
    }
  }

  text(field: Field, limit: number = LONGEST_NAME): string | undefined {
    return this.read(field, (text) => (text.length > limit ? refuse("textTooLong") : text));
  }

  name(): string {
    return this.text("name")?.replace(/\s+/g, " ") ?? this.report("missing", "name") ?? "";
  }

  /** A barcode, SKU or phone number, which a spreadsheet may have taken for a number. */
  code(field: Field, limit?: number): string | undefined {
    if (EXPONENT.test(this.cell(field))) return this.report("exponent", field);
    return this.text(field, limit)?.replace(/^(\d{8,})[.,]00?$/, "$1");
  }

  number(field: Field, digits: number, check: Check): number | undefined {
    return this.read(field, (text) =>
      check(
        parseTypedNumber(
          text.length > LONGEST_NAME ? text : withLeadingMinus(text),
          digits,
          this.conventions.decimalSign,
        ),
        field,
      ),
    );
  }

  /** The currency whose code stands beside an amount, as in "100 USD". */
  currencyIn(field: Field): Currency | undefined {
    return this.cell(field)
      .toUpperCase()
      .match(/[A-Z]+/g)
      ?.find(isCurrency);
  }

  money(field: Field, currency: Currency, check: Check): Money | undefined {
    if ((this.currencyIn(field) ?? currency) !== currency) return this.report("otherCurrency", field);
    return this.number(field, currencyDigits(currency), check);
  }

  date(field: Field): IsoDate | undefined {
    return this.read(field, (text) => readDate(text, this.conventions) ?? refuse("dateInvalid"));
  }
}

export function readProduct(row: RowReader): ImportedProduct {
  const { currency } = row.conventions;
  const product: ImportedProduct = {
    name: row.name(),
    sku: row.code("sku"),
    barcode: row.code("barcode", LONGEST_BARCODE),
    category: row.text("category"),
    unit: row.text("unit"),
    purchasePrice: row.money("purchasePrice", currency, checkNotNegative),
    salePrice: row.money("salePrice", currency, checkNotNegative),
    vatRate: row.number("vatRate", PERCENT_DIGITS, checkPercent),
    stock: row.number("stock", QUANTITY_DIGITS, checkSigned),
    minStock: row.number("minStock", QUANTITY_DIGITS, checkNotNegative),
  };
  const { stock = 0, purchasePrice = 0, salePrice = 0 } = product;
  row.read("stock", () => checkSigned(worth(stock, Math.max(purchasePrice, salePrice)), "stock"));
  row.read(
    "currency",
    (code) => /^[a-z]{3}$/i.test(code) && code.toUpperCase() !== currency && refuse("currencyMismatch"),
  );
  return product;
}

export function readContact(row: RowReader): ImportedContact {
  const name = row.name();
  const currency =
    row.read("currency", (code) => checkCurrency(code.toUpperCase())) ?? row.currencyIn("balance");
  return {
    name,
    phone: row.code("phone"),
    balance: row.money("balance", currency ?? row.conventions.currency, checkSigned),
    due: row.date("due"),
    currency,
    address: row.text("address", LONGEST_NOTE),
    taxNumber: row.code("taxNumber"),
  };
}
