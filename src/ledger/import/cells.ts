import type { IsoDate } from "../dates/calendar";
import { unguarded } from "../exports/guard";
import { currencyDigits, type Currency } from "../money/currency";
import { fromDecimal, toDecimal, wholeUnitsOf } from "../money/decimal";
import { priceFromDecimal, type UnitPrice } from "../money/unitPrice";
import { checkNotNegative, checkSigned, roundedQuotient, type Money, type Quantity } from "../money/units";
import { Refusal, refuse, type RefusalCode } from "../refusal";
import { LONGEST_NAME } from "../text/fields";
import { parseTypedQuantity, typedDecimal, type DecimalSign } from "../text/typedNumber";
import { currenciesOf, currencyAmong } from "./currencySigns";
import { readDate, type DateWriting } from "./dates";
import { CODES, type Cause, type ColumnMatch, type Field, type Problem } from "./model";
import { signShownBy, type Spelling } from "./spelling";
import { textOf, type Cell } from "./table";
import type { Vocabulary } from "./vocabulary";

/** What holds for every row of a file. */
export interface Conventions extends Spelling, DateWriting {
  match: ColumnMatch;
  titles: readonly string[];
  /** For each column, the currencies that its heading may name. */
  headingCurrencies: readonly Currency[][];
  vocabulary: Vocabulary;
  baseCurrency: Currency;
  /** 0.19 stands for 19 %. */
  ratesAreFractions: boolean;
  rounds: boolean;
}

const CAUSES: Partial<Record<RefusalCode, Cause>> = {
  notANumber: "notANumber",
  tooManyDecimals: "tooManyDecimals",
  tooLarge: "tooLarge",
  looksLikeBarcode: "looksLikeBarcode",
  mustNotBeNegative: "negative",
  percentOutOfRange: "notAPercentage",
  dateInvalid: "notADate",
  textTooLong: "tooLong",
};

const CONTROLS = /[\u0000-\u0008\u000e-\u001f]/g;
const UNTIDY = /^['=]|[\u0000-\u001f]/;

/** Also unwraps ="0042", with which programs keep Excel from reading a code as a number. */
function tidy(text: string): string {
  if (!UNTIDY.test(text)) return text;
  return unguarded(
    text
      .replace(CONTROLS, "")
      .trim()
      .replace(/^="(.*)"$/, "$1"),
  );
}

/** What a spreadsheet leaves of a long code: 4.00638E+12. The lost digits cannot be had back. */
const EXPONENT = /^\d([.,]\d+e\+?|e\+)\d+$/i;
/** What people type where a program insists on a code. */
const NO_CODE = /^(0+|n\/?a|-+)$/i;
/** A rule or a fence, such as *****. */
const ONLY_SIGNS = /^[\s*=_#`~.–—-]*$/;
/** An accountant's zero: a dash, perhaps beside a currency sign. */
const DASH = /^[$€£\s]*[-–—][$€£\s]*$/;
/** An accountant's minus: (15.00), $ (15.00) or 15.00-. */
const withLeadingMinus = (text: string): string =>
  text.length > LONGEST_NAME
    ? text
    : text.replace(/^([^\d(]*)\((.+)\)(\D*)$/, "-$1$2$3").replace(/^(.*\d)-$/, "-$1");

/** An accountant's side of a balance, as in "300.00 Cr". */
const DEBIT_OR_CREDIT = /\s*([dc])r\.?$/i;
/** Without that, or the stroke that ends a round amount, as in "1250/-" and "12,-". */
const bareAmount = (text: string): string =>
  text.replace(DEBIT_OR_CREDIT, "").replace(/(\d) ?[/,.][-–](?!\d)/, "$1");
/** A unit after a quantity, as in "12 pcs". */
const UNIT = /^(.*\d)\s+([^\s\d%.,+*/-][^\s\d]{0,11})$/;
/** What is neither a digit nor the punctuation of a number. */
const MARK =
  /[^\s\d\u0660-\u066c\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59\uff10-\uff19\u200b-\u200f()'’+−–,.-]+/g;

function rounded(decimal: string, digits: number): string {
  const given = decimal.length - decimal.indexOf(".") - 1;
  return toDecimal(roundedQuotient(wholeUnitsOf(decimal, given), wholeUnitsOf("1", given - digits)), digits);
}

/** Reads one row's cells as typed values. One that cannot be read gives undefined, and the first is `problem`. */
export class RowReader {
  problem: Problem | undefined;

  constructor(
    readonly cells: readonly Cell[],
    readonly conventions: Conventions,
  ) {}

  textAt(column: number): string {
    return tidy(textOf(this.cells[column]));
  }

  private isPlaceholder(field: Field, column: number): boolean {
    return CODES.includes(field) && NO_CODE.test(this.textAt(column));
  }

  /** The first of a field's columns that this row fills, or -1. */
  columnOf(field: Field): number {
    return (
      this.conventions.match[field]?.find(
        (column) => this.cells[column] && !this.isPlaceholder(field, column),
      ) ?? -1
    );
  }

  cell(field: Field): string {
    return this.textAt(this.columnOf(field));
  }

  /** What all of a field's columns hold. */
  all(field: Field): string[] {
    return (this.conventions.match[field] ?? []).map((column) => this.textAt(column)).filter(Boolean);
  }

  report(cause: Cause, field: Field, more?: Partial<Problem>): undefined {
    this.problem ??= { cause, field, value: this.cell(field), ...more };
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
    return this.read(field, (text) => this.within(text, field, limit));
  }

  within(text: string, field: Field, limit: number = LONGEST_NAME): string | undefined {
    return text.length > limit ? this.report("tooLong", field) : text || undefined;
  }

  /** A name made of these parts. */
  name(parts: readonly string[]): string {
    const words = parts.filter((part) => !ONLY_SIGNS.test(part));
    const name = words.join(" ").replace(/\s+/g, " ").trim();
    return this.within(name, "name") ?? this.report("missing", "name") ?? "";
  }

  /** A barcode, SKU or phone number, which a spreadsheet may have taken for a number. */
  code(field: Field, limit?: number): string | undefined {
    if (EXPONENT.test(this.cell(field))) return this.report("exponent", field);
    return this.text(field, limit)?.replace(/^(\d{8,})[.,]00?$/, "$1");
  }

  /** What a workbook's format writes beside a number. */
  unitOf(field: Field): string {
    const cell = this.cells[this.columnOf(field)];
    return typeof cell === "object" ? cell.unit : "";
  }

  /**
   * Reads a number. Too many decimals are rounded only where the owner asked, or where a workbook shows the number
   * rounded, as it does with what a formula leaves.
   */
  number<Value>(field: Field, written: string, parse: (text: string, sign: DecimalSign) => Value): Value {
    const cell = this.cells[this.columnOf(field)];
    const text = withLeadingMinus(written);
    const isFigure = typeof cell === "object";
    const sign = isFigure ? "." : this.conventions.decimalSign;
    const decimals = (isFigure ? cell.decimals : undefined) ?? Infinity;
    try {
      return parse(text, sign);
    } catch (error) {
      if (!(error instanceof Refusal) || error.code !== "tooManyDecimals") throw error;
      const allowed = Number(error.details.digits);
      if (decimals > allowed && !this.conventions.rounds) throw error;
      return parse(rounded(typedDecimal(text, sign), Math.min(decimals, allowed)), ".");
    }
  }

  quantity(field: Field): { qty: Quantity; unit: string } | undefined {
    return this.read(field, (text) => {
      const [, number = text, unit = this.unitOf(field)] = UNIT.exec(text) ?? [];
      const qty = this.number(field, number, parseTypedQuantity);
      return { qty: (field === "stock" ? checkSigned : checkNotNegative)(qty, field), unit };
    });
  }

  /** The currencies that the sign or code beside an amount may stand for, or else the one in its heading. */
  currenciesIn(field: Field): readonly Currency[] {
    const mark = bareAmount(this.unitOf(field) || this.cell(field))
      .match(MARK)
      ?.join("");
    const own = mark ? currenciesOf(mark) : [];
    const headed = this.conventions.headingCurrencies[this.columnOf(field)] ?? [];
    const both = own.filter((currency) => headed.includes(currency));
    return both.length > 0 ? both : own.length > 0 ? own : headed;
  }

  /** "d" or "c" for an amount that is marked Dr or Cr. */
  sideOf(field: Field): string | undefined {
    return DEBIT_OR_CREDIT.exec(this.unitOf(field) || this.cell(field))?.[1]?.toLowerCase();
  }

  /** An amount that must be in `currency`. `convert` is given it as a plain decimal. */
  private decimal<Value>(
    field: Field,
    currency: Currency,
    convert: (decimal: string) => Value,
  ): Value | undefined {
    return this.read(field, (text) => {
      const possible = this.currenciesIn(field);
      return this.number(field, bareAmount(text), (number, sign) => {
        const decimal = typedDecimal(number, sign);
        if (possible.length > 0 && currencyAmong(possible, currency) !== currency) {
          const value = text.match(MARK) ? text : `${text} ${this.unitOf(field) || possible[0]}`;
          return this.report("otherCurrency", field, { value, currency });
        }
        return (signShownBy(number) ?? sign) === sign ? convert(decimal) : this.report("odd", field);
      });
    });
  }

  amount(field: Field, currency: Currency): Money | undefined {
    return this.decimal(field, currency, (decimal) =>
      checkSigned(fromDecimal(decimal, currencyDigits(currency)), field),
    );
  }

  price(field: Field): UnitPrice | undefined {
    const { baseCurrency } = this.conventions;
    return this.decimal(field, baseCurrency, (decimal) => priceFromDecimal(decimal, baseCurrency));
  }

  date(field: Field): IsoDate | undefined {
    return this.read(field, (text) => readDate(text, this.conventions) ?? refuse("dateInvalid"));
  }
}
