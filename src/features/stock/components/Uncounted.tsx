import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { listProducts } from "@/ledger/products/list";
import { ProductRow } from "@/shared/business/stock";
import { EmptyState, PagedList } from "@/shared/components";
import { useLedgerPages } from "@/shared/data";
import type { CountedProduct } from "../countWork";
import { type CountInProgress } from "../hooks/useCount";

interface UncountedProps {
  count: CountInProgress;
  header: ReactNode;
  onPick: (product: CountedProduct) => void;
}

export function Uncounted({ count: { warehouse, lines }, header, onPick }: UncountedProps): ReactElement {
  const { t } = useTranslation();
  // The read leaves out only what was counted before the list opened, so that the list keeps its place.
  const [exceptIds] = useState(() => lines.map(({ id }) => id));
  const products = useLedgerPages(listProducts, { warehouseId: warehouse.id, exceptIds });
  const counted = new Set(lines.map(({ id }) => id));
  return (
    <PagedList
      query={{ ...products, data: products.data?.filter(({ id }) => !counted.has(id)) }}
      keyOf={({ id }) => id}
      renderRow={(product) => <ProductRow product={product} onPress={() => onPick(product)} />}
      header={header}
      empty={
        <EmptyState
          icon="clipboard-check-outline"
          title={t("stock.count.nothingLeft")}
          message={t("stock.count.how")}
        />
      }
    />
  );
}
