import type { Limited } from "../business/plan";
import type { Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { UnitPrice } from "../money/unitPrice";
import type { Money, Percent, Quantity } from "../money/units";
import { refuse } from "../refusal";

export type ImportKind = Limited;

/** What is being imported: products, or the contacts of one side. */
export type ImportTarget = "products" | Side;

export const kindOf = (target: ImportTarget): ImportKind => (target === "products" ? target : "contacts");

export const MOST_MEGABYTES = 20;
export const MOST_UNPACKED_MEGABYTES = 100;
export const MOST_ROWS = 100_000;
export const MOST_COLUMNS = 500;
/** What a phone's memory can hold. A file of more than 50 columns reaches it before `MOST_ROWS`. */
export const MOST_CELLS = 5_000_000;

export function checkFileSize(bytes: number): void {
  if (bytes > MOST_MEGABYTES * 1_000_000) refuse("csvTooLarge", { limit: MOST_MEGABYTES });
}

/** What a row leaves empty is undefined. Prices are in the base currency. */
export interface ImportedProduct {
  name: string;
  kind?: "service";
  sku?: string;
  barcode?: string;
  category?: string;
  unit?: string;
  purchasePrice?: UnitPrice;
  salePrice?: UnitPrice;
  vatRate?: Percent;
  stock?: Quantity;
  minStock?: Quantity;
  archived?: true;
}

export interface ImportedContact {
  name: string;
  phone?: string;
  email?: string;
  /** Below zero for credit. */
  balance?: Money;
  due?: IsoDate;
  currency?: Currency;
  address?: string;
  taxNumber?: string;
}

export type Item = ImportedProduct & ImportedContact;

/** The fields that the app's own exports have too. */
export type ExportedField = Exclude<keyof Item, "kind" | "archived" | "email">;

export const FIELDS = {
  products: [
    "name",
    "option",
    "sku",
    "barcode",
    "category",
    "unit",
    "purchasePrice",
    "salePrice",
    "vatRate",
    "stock",
    "minStock",
    "currency",
    "kind",
    "status",
    "handle",
  ],
  contacts: [
    "name",
    "firstName",
    "lastName",
    "company",
    "phone",
    "email",
    "balance",
    "debit",
    "credit",
    "due",
    "currency",
    "address",
    "taxNumber",
    "kind",
  ],
} as const;

export type Field = (typeof FIELDS)[ImportKind][number];

export const AMOUNTS: readonly Field[] = ["purchasePrice", "salePrice", "balance", "debit", "credit"];
export const CODES: readonly Field[] = ["sku", "barcode", "phone"];
export const QUANTITIES: readonly Field[] = ["stock", "minStock"];

/** The indexes of the columns that hold each field, the surest first. */
export type ColumnMatch = Partial<Record<Field, readonly number[]>>;

export const hasName = (match: ColumnMatch): boolean =>
  !!(match.name ?? match.firstName ?? match.lastName ?? match.company);

export type Cause =
  | "missing"
  | "notANumber"
  | "tooManyDecimals"
  | "tooLarge"
  | "negative"
  | "looksLikeBarcode"
  | "odd"
  | "notAPercentage"
  | "notADate"
  | "notACurrency"
  | "unclearCurrency"
  | "otherCurrency"
  | "otherUnit"
  | "otherSide"
  | "tooLong"
  | "exponent"
  | "repeated"
  | "taken"
  | "totalRow"
  | "footnote"
  | "hasVariants"
  | "shifted"
  | "misquoted";

/** Why a row is left out. */
export interface Problem {
  cause: Cause;
  field: Field;
  value: string;
  /** For "repeated": the row that had the value first. */
  earlierRow?: number;
  /** For "otherCurrency": the one that the amount should be in. */
  currency?: Currency;
  /** For "taken": the product that has the code. */
  holder?: string;
}

/** `row` is the number that a spreadsheet shows. */
export interface ReadRow {
  row: number;
  item: Item;
  problem?: undefined;
}

export interface LeftOutRow {
  row: number;
  item?: undefined;
  problem: Problem;
  name: string;
}

export type PreviewRow = ReadRow | LeftOutRow;
