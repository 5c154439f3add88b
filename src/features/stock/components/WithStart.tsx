import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { offeredProduct, type OfferedProduct } from "@/ledger/picking/offered";
import { allWarehouses, type Warehouse } from "@/ledger/stock/warehouses";
import { LoadingScreen } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";

/** What a stock screen opens with, from the route's `productId` and `warehouseId`. */
export interface Start {
  product: OfferedProduct | undefined;
  warehouses: Warehouse[];
  byDefault: Warehouse;
  /** The one that the route names. */
  named: Warehouse | undefined;
  /** That, or else the one that holds most of the product. */
  source: Warehouse | undefined;
}

interface WithStartProps {
  title: string;
  children: (start: Start) => ReactElement;
}

export function WithStart({ title, children }: WithStartProps): ReactElement {
  const params = useLocalSearchParams<{ productId?: string; warehouseId?: string }>();
  const productId = Number(params.productId) || 0;
  const found = useLedgerQuery(offeredProduct, productId, { enabled: productId > 0 });
  const all = useLedgerQuery(allWarehouses);

  const [byDefault] = all.data ?? [];
  if (!all.data || !byDefault || (productId > 0 && found.data === undefined))
    return <LoadingScreen title={title} query={all.data ? found : all} />;
  const product = found.data?.kind === "product" ? found.data : undefined;
  const [fullest] = (product?.levels ?? []).filter(({ qty }) => qty > 0).sort((a, b) => b.qty - a.qty);
  const named = withId(all.data, Number(params.warehouseId));
  return children({
    product,
    warehouses: all.data,
    byDefault,
    named,
    source: named ?? withId(all.data, fullest?.warehouseId),
  });
}

/** Undefined also for one that has been deleted since it was chosen. */
export const withId = (
  warehouses: readonly Warehouse[],
  id: number | null | undefined,
): Warehouse | undefined => warehouses.find((each) => each.id === id);
