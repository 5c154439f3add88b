import type { Quantity } from "@/ledger/money/units";
import { stockLevelsOf } from "@/ledger/stock/levels";
import { useLedgerQuery } from "@/shared/data";
import type { MovementLine } from "../validation";

/** Undefined until that product's stock has been read. */
export type LevelOf = (productId: number, warehouseId: number | null) => Quantity | undefined;

export function useStockLevels(lines: readonly MovementLine[]): LevelOf {
  const { data, isPlaceholderData } = useLedgerQuery(
    stockLevelsOf,
    lines.map(({ productId }) => productId),
  );
  return (productId, warehouseId) =>
    data?.find((level) => level.productId === productId && level.warehouseId === warehouseId)?.qty ??
    (data && !isPlaceholderData ? 0 : undefined);
}

/** How many of the lines take more than the warehouse has. */
export const shortLines = (
  lines: readonly MovementLine[],
  warehouseId: number | null,
  levelOf: LevelOf,
): number =>
  lines.filter(({ productId, qty }) => qty && qty > (levelOf(productId, warehouseId) ?? Infinity)).length;
