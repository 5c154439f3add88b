import type { TFunction } from "i18next";
import type { ExportedField, Field, Problem } from "@/ledger/import/model";
import type { Changeable } from "@/ledger/import/plan";
import type { Currency } from "@/ledger/money/currency";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import type { Format } from "@/shared/format/createFormat";
import { en } from "@/shared/i18n/locales/en";

const isExported = (field: Field): field is ExportedField => !(field in en.import.fields);

export const fieldLabel = (t: TFunction, field: Field): string =>
  isExported(field) ? t(`exports.columns.${field}`) : t(`import.fields.${field}`);

/** A field's value as the app writes it. */
export function fieldText(
  format: Format,
  field: Changeable,
  value: string | number,
  currency: Currency,
): string {
  if (field === "purchasePrice" || field === "salePrice") return format.money(value as UnitPrice, currency);
  if (typeof value === "string") return field === "phone" ? format.code(value) : value;
  if (field === "balance") return format.money(value, currency);
  return field === "vatRate" ? format.percent(value) : format.qty(value);
}

const LONGEST_QUOTE = 40;

export function problemMessage(t: TFunction, problem: Problem): string {
  const { cause, field, value, earlierRow, currency, holder } = problem;
  return t(`import.causes.${cause}`, {
    column: fieldLabel(t, field),
    value: value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value,
    row: earlierRow,
    name: holder,
    currency,
  });
}
