import { useTranslation } from "react-i18next";
import type { Quantity } from "@/ledger/money/units";
import { useFormat } from "@/shared/format/useFormat";

interface QuantityText {
  /** "12 kg" */
  plain: (qty: Quantity, unit?: string | null) => string;
  /** "+12 kg" */
  signed: (qty: Quantity, unit?: string | null) => string;
}

export function useQuantityText(): QuantityText {
  const { t } = useTranslation();
  const format = useFormat();
  const withUnit = (qty: string, unit?: string | null): string =>
    unit ? t("stock.withUnit", { qty, unit }) : qty;
  return {
    plain: (qty, unit) => withUnit(format.qty(qty), unit),
    signed: (qty, unit) => withUnit(qty > 0 ? format.code(`+${format.qty(qty)}`) : format.qty(qty), unit),
  };
}
