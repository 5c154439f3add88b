import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { sumOf, type Quantity } from "@/ledger/money/units";
import type { Warehouse } from "@/ledger/stock/warehouses";
import type { PricedLine } from "@/shared/business/lines";
import { useQuantityText } from "@/shared/business/stock";
import { Text } from "@/shared/components";
import { useTrade } from "@/shared/data";

interface StockChangeProps {
  row: PricedLine;
  /** All of them, since a product may be on several. */
  rows: readonly PricedLine[];
  warehouse: Warehouse;
  sign: 1 | -1;
  /** What the same save takes out first, as the correction of a delivery does. */
  undone?: Quantity;
}

/** A warehouse's stock of a line's product, before and after. */
export function StockChange({
  row: { product },
  rows,
  warehouse,
  sign,
  undone = 0,
}: StockChangeProps): ReactElement | null {
  const { t } = useTranslation();
  const { inPacks } = useQuantityText();
  const { manyWarehouses } = useTrade();
  if (product?.kind !== "product") return null;
  const before = product.levels.find(({ warehouseId }) => warehouseId === warehouse.id)?.qty ?? 0;
  const after =
    before - undone + sign * sumOf(rows, (row) => (row.product?.id === product.id ? (row.units ?? 0) : 0));
  return (
    <Text variant="meta" color={after < 0 ? "danger" : "secondary"}>
      {t("stock.beforeAfter", {
        warehouse: manyWarehouses ? warehouse.name : t("stock.title"),
        before: inPacks(before, product),
        after: inPacks(after, product),
      })}
    </Text>
  );
}
