import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { inventoryValue } from "@/ledger/reports/inventory";
import { Banner, EmptyState, PagedList } from "@/shared/components";
import { useBook, useLedgerQuery, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { ReportScreen } from "./components/ReportScreen";
import { StockRow } from "./components/StockRow";
import { StockValueCard } from "./components/StockValueCard";
import { REPORTS } from "./reports";

export function InventoryScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { baseCurrency } = useShop();
  const query = useLedgerQuery(inventoryValue);
  const [onlyUnpriced, setOnlyUnpriced] = useState(false);
  const { data } = query;
  const unpriced = data?.products.filter(({ purchasePrice }) => purchasePrice === 0) ?? [];
  return (
    <ReportScreen
      name="inventory"
      covers={today}
      query={query}
      csvOf={({ products }) =>
        (csv, target) =>
          csv.writeInventory(target, products, baseCurrency)
        }
    >
      <PagedList
        query={{ ...query, data: onlyUnpriced && unpriced.length > 0 ? unpriced : data?.products }}
        keyOf={({ productId }) => productId}
        header={
          !!data?.products.length && (
            <>
              <StockValueCard value={data} />
              {unpriced.length > 0 && (
                <Banner
                  kind="warning"
                  message={t("reports.inventory.noCostCount", { count: unpriced.length })}
                  action={{
                    label: t(onlyUnpriced ? "reports.inventory.showAll" : "reports.inventory.showThem"),
                    onPress: () => setOnlyUnpriced(!onlyUnpriced),
                  }}
                />
              )}
            </>
          )
        }
        renderRow={(product) => (
          <StockRow
            product={product}
            detail={t("reports.inventory.sellsFor", { amount: format.money(product.atSale, baseCurrency) })}
          />
        )}
        empty={
          <EmptyState
            icon={REPORTS.inventory.icon}
            title={t("reports.inventory.empty")}
            action={{
              label: t("reports.inventory.addStock"),
              onPress: () => router.navigate("/stock/entry"),
            }}
          />
        }
      />
    </ReportScreen>
  );
}
