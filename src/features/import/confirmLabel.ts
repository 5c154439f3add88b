import type { TFunction } from "i18next";
import type { Format } from "@/shared/format/createFormat";

interface Intent {
  added: number;
  updated: number;
  /** The free plan has no place for all of the new rows. */
  overLimit: boolean;
  onlyPrices: boolean;
}

/** What the main button says that it will do. */
export function confirmLabel(
  t: TFunction,
  format: Format,
  { added, updated, overLimit, onlyPrices }: Intent,
): string {
  if (added > 0 && updated > 0)
    return t("import.confirmBoth", { added: format.count(added), updated: format.count(updated) });
  if (added > 0) return t(overLimit ? "import.confirmFirst" : "import.confirm", { count: added });
  if (updated > 0) return t(onlyPrices ? "import.update.prices" : "import.confirmUpdate", { count: updated });
  return t(overLimit ? "shell.more.import" : "import.nothingNew");
}
