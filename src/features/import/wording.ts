import type { TFunction } from "i18next";
import type { ExportedField, Field, Problem } from "@/ledger/import/model";
import { en } from "@/shared/i18n/locales/en";

const isExported = (field: Field): field is ExportedField => !(field in en.import.fields);

export const fieldLabel = (t: TFunction, field: Field): string =>
  isExported(field) ? t(`exports.columns.${field}`) : t(`import.fields.${field}`);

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
