import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Quantity } from "@/ledger/money/units";
import { Detail, Text } from "@/shared/components";
import { useQuantityText } from "@/shared/business/stock";

interface StockChangeProps {
  warehouseName: string | undefined;
  before: Quantity | undefined;
  change: Quantity;
}

/** A warehouse's stock before and after. */
export function StockChange({ warehouseName, before, change }: StockChangeProps): ReactElement | null {
  const { t } = useTranslation();
  const { plain } = useQuantityText();
  if (warehouseName === undefined || before === undefined) return null;
  const after = before + change;
  return (
    <Detail
      label={warehouseName}
      value={
        <Text variant="row" color={after < 0 ? "danger" : "text"}>
          {t("stock.beforeAfter", { before: plain(before), after: plain(after) })}
        </Text>
      }
    />
  );
}
