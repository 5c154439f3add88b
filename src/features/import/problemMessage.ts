import type { TFunction } from "i18next";
import type { Problem } from "@/ledger/import/model";

const LONGEST_QUOTE = 40;

export function problemMessage(t: TFunction, { cause, field, value, earlierRow }: Problem): string {
  return t(`import.causes.${cause}`, {
    column: t(`exports.columns.${field}`),
    value: value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value,
    row: earlierRow,
  });
}
