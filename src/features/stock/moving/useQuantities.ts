import type { LineInput } from "@/ledger/documents/pricing";
import type { Quantity } from "@/ledger/money/units";
import { unitsIn } from "@/ledger/picking/portion";
import { usePricedLines, type Line } from "@/shared/business/lines";
import type { LivePrices } from "@/shared/business/lines/usePricedLines";
import { useShop } from "@/shared/data";

/** The lines of goods that leave a warehouse for no price. */
export function useQuantities(lines: readonly Line[], leavingWarehouseId: number): LivePrices {
  const { baseCurrency: currency } = useShop();
  return usePricedLines(lines, {
    side: "purchase",
    currency,
    contactId: null,
    pricesIncludeVat: false,
    shows: "quantities",
    leavingWarehouseId,
  });
}

export const inStockUnits = (lines: readonly LineInput[]): { productId: number; qty: Quantity }[] =>
  lines.flatMap(({ productId, qty, pack }) =>
    productId ? [{ productId, qty: unitsIn({ qty, pack: pack ?? undefined }) }] : [],
  );
