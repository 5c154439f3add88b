import type { TFunction } from "i18next";
import type { CsvTarget } from "@/ledger/exports/csv";

export const csvWords = (t: TFunction): Omit<CsvTarget, "write"> => ({
  heading: (name) => t(`exports.columns.${name}`),
  wording: (name) => t(`exports.wording.${name}`),
  category: (key) => t(`accounts.categories.${key}`),
});
