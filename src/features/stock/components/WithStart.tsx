import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { productsByIds, type FoundProduct } from "@/ledger/products/search";
import { stockLevelsOf, type StockLevel } from "@/ledger/stock/levels";
import { allWarehouses, type Warehouse } from "@/ledger/stock/warehouses";
import { LoadingScreen } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";

/** What a stock form opens with, from the route's `productId` and `warehouseId`. */
export interface Start {
  product: FoundProduct | undefined;
  warehouses: Warehouse[];
  /** The one that the route names, else the default. */
  warehouse: Warehouse;
  /** The one that the route names, else the one that holds most of the product, else the default. */
  source: Warehouse;
}

interface WithStartProps {
  title: string;
  children: (start: Start) => ReactElement;
}

export function WithStart({ title, children }: WithStartProps): ReactElement {
  const params = useLocalSearchParams<{ productId?: string; warehouseId?: string }>();
  const ids = params.productId ? [Number(params.productId)] : [];
  const products = useLedgerQuery(productsByIds, ids);
  const levels = useLedgerQuery(stockLevelsOf, ids);
  const all = useLedgerQuery(allWarehouses);

  const [byDefault] = all.data ?? [];
  if (!all.data || !byDefault || !products.data || !levels.data)
    return (
      <LoadingScreen
        title={title}
        icon="package-variant-closed"
        query={[products, levels].find(({ data }) => !data) ?? all}
      />
    );
  const withId = (id: number | undefined): Warehouse | undefined => all.data.find((each) => each.id === id);
  const named = withId(Number(params.warehouseId));
  return children({
    product: products.data.find(({ kind }) => kind === "product"),
    warehouses: all.data,
    warehouse: named ?? byDefault,
    source: named ?? withId(fullest(levels.data)) ?? byDefault,
  });
}

const fullest = (levels: readonly StockLevel[]): number | undefined =>
  levels.filter(({ qty }) => qty > 0).sort((a, b) => b.qty - a.qty)[0]?.warehouseId;
