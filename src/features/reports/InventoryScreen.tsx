import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { inventoryValue } from "@/ledger/reports/inventory";
import { Banner, EmptyState, PagedList } from "@/shared/components";
import { useBook, useLedgerPages, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { ReportScreen } from "./components/ReportScreen";
import { StockRow } from "./components/StockRow";
import { StockValueCard } from "./components/StockValueCard";
import { REPORTS } from "./reports";

export function InventoryScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook();
  const { baseCurrency } = useShop();
  const [unpricedOnly, setUnpricedOnly] = useState(false);
  const query = useLedgerPages(inventoryValue, { unpricedOnly });
  const value = query.firstPage?.ranking;
  return (
    <ReportScreen
      name="inventory"
      covers={book.today}
      query={query}
      csvOf={() => async (csv, target) =>
        csv.writeInventory(target, (await inventoryValue(book, { whole: true })).rows, baseCurrency)
      }
    >
      <PagedList
        query={query}
        keyOf={({ productId }) => productId}
        header={
          !!value?.products.length && (
            <>
              <StockValueCard value={value} />
              {value.unpriced > 0 && (
                <Banner
                  kind="warning"
                  message={t("reports.inventory.noCostCount", { count: value.unpriced })}
                  action={{
                    label: t(unpricedOnly ? "reports.inventory.showAll" : "reports.inventory.showThem"),
                    onPress: () => setUnpricedOnly(!unpricedOnly),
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
