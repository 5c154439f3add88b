import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ProductFilter } from "@/ledger/products/list";
import { lowStock, type LowProduct } from "@/ledger/stock/low";
import { Button, EmptyState, FittedText, PagedList, Row, type PillProps } from "@/shared/components";
import { useLedgerPages } from "@/shared/data";
import { useQuantityText } from "@/shared/business/stock";

export function LowStockList({ filter }: { filter: ProductFilter }): ReactElement {
  const { t } = useTranslation();
  const low = useLedgerPages(lowStock, filter);
  const count = low.firstPage?.ranking.products.length ?? 0;
  const { text = "", category, warehouseId } = filter;
  const narrowed = !!(text.trim() || category || warehouseId);
  const params = { text, category: category ?? "", warehouseId: warehouseId ?? "" };
  return (
    <PagedList
      query={low}
      keyOf={({ id }) => id}
      renderRow={(product) => <LowRow product={product} />}
      header={
        count > 0 && (
          <Button
            compact
            variant="secondary"
            icon="cart-arrow-down"
            label={t("stock.reorder.start", { count })}
            onPress={() => router.navigate({ pathname: "/stock/reorder", params })}
          />
        )
      }
      empty={
        narrowed ? (
          <EmptyState icon="magnify" title={t("common.noMatches")} />
        ) : (
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={t("products.none.low")}
            message={t("products.minStockHint")}
          />
        )
      }
    />
  );
}

function LowRow({ product }: { product: LowProduct }): ReactElement {
  const { t } = useTranslation();
  const { plain, inPacks, toOrder } = useQuantityText();
  const { id, name, stock, minStock, daysLeft, reorderQty, onOrder, negative } = product;

  const pills: PillProps[] = [];
  if (negative) pills.push({ label: t("common.belowZero"), tone: "danger" });
  else if (stock === 0) pills.push({ label: t("stock.levels.none"), tone: "warning" });
  if (stock > 0 && daysLeft !== null)
    pills.push({ label: t("stock.daysLeft", { count: daysLeft }), tone: "warning" });
  if (onOrder > 0)
    pills.push({ label: t("stock.reorder.onOrder", { qty: inPacks(onOrder, product) }), tone: "success" });
  if (reorderQty > 0)
    pills.push({
      label: t("stock.reorder.suggested", { qty: toOrder(reorderQty, product) }),
      tone: "accent",
    });

  return (
    <Row
      title={name}
      pill={pills}
      value={
        <FittedText variant="row" color={stock < 0 ? "danger" : "text"}>
          {inPacks(stock, product)}
        </FittedText>
      }
      valueMeta={t("stock.minimumOf", { qty: plain(minStock) })}
      onPress={() => router.navigate(`/products/${id}`)}
    />
  );
}
