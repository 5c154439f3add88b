import type { Limited } from "../business/plan";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { Money, Percent, Quantity } from "../money/units";
import { refuse } from "../refusal";

export type ImportKind = Limited;

export const MOST_MEGABYTES = 20;
export const MOST_ROWS = 100_000;

export function checkFileSize(bytes: number): void {
  if (bytes > MOST_MEGABYTES * 1_000_000) refuse("csvTooLarge", { limit: MOST_MEGABYTES });
}

/** What a row leaves empty is undefined. Prices are in the base currency. */
export interface ImportedProduct {
  name: string;
  sku?: string;
  barcode?: string;
  category?: string;
  unit?: string;
  purchasePrice?: Money;
  salePrice?: Money;
  vatRate?: Percent;
  stock?: Quantity;
  minStock?: Quantity;
}

export interface ImportedContact {
  name: string;
  phone?: string;
  /** Below zero for credit. */
  balance?: Money;
  due?: IsoDate;
  currency?: Currency;
  address?: string;
  taxNumber?: string;
}

export interface Imported {
  products: ImportedProduct;
  contacts: ImportedContact;
}

export const FIELDS = {
  products: [
    "name",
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
  ],
  contacts: ["name", "phone", "balance", "due", "currency", "address", "taxNumber"],
} as const;

export type Field = (typeof FIELDS)[ImportKind][number];

/** The index of the column that holds each field. */
export type ColumnMatch = Partial<Record<Field, number>>;

export type Cause =
  | "missing"
  | "notANumber"
  | "tooManyDecimals"
  | "tooLarge"
  | "negative"
  | "notAPercentage"
  | "notADate"
  | "notACurrency"
  | "otherCurrency"
  | "tooLong"
  | "exponent"
  | "repeated"
  | "totalRow"
  | "extraCells"
  | "misquoted";

/** Why a row cannot be read. */
export interface Problem {
  cause: Cause;
  field: Field;
  value: string;
  /** For "repeated": the row that had the value first. */
  earlierRow?: number;
}

/** `row` is the number that a spreadsheet shows. */
export type PreviewRow<Item> =
  | { row: number; item: Item; problem?: undefined }
  | { row: number; item?: undefined; problem: Problem; name: string };
