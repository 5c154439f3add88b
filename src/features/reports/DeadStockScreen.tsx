import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DEAD_AFTER_DAYS, deadStock } from "@/ledger/reports/inventory";
import { EmptyState, PagedList } from "@/shared/components";
import { useBook, useLedgerPages, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { ReportScreen } from "./components/ReportScreen";
import { StockRow } from "./components/StockRow";
import { StockValueCard } from "./components/StockValueCard";

export function DeadStockScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook();
  const { baseCurrency } = useShop();
  const query = useLedgerPages(deadStock, {});
  const value = query.firstPage?.ranking;
  const noneDead = (
    <EmptyState
      icon="check-circle-outline"
      tone="success"
      title={t("reports.dead.empty")}
      message={t("reports.dead.emptyHint", { count: DEAD_AFTER_DAYS })}
    />
  );
  return (
    <ReportScreen
      name="dead"
      covers={book.today}
      query={query}
      csvOf={() => async (csv, target) =>
        csv.writeDeadStock(
          target,
          (await deadStock(book, { whole: true })).rows.filter(({ isNew }) => !isNew),
          baseCurrency,
        )
      }
    >
      <PagedList
        query={query}
        keyOf={({ productId }) => productId}
        header={
          value &&
          (value.products.length > value.newCount ? (
            <StockValueCard value={value} />
          ) : (
            value.newCount > 0 && noneDead
          ))
        }
        headingOf={({ isNew }) =>
          t(isNew ? "stock.tooNewToBeDead" : "reports.dead.hint", { count: DEAD_AFTER_DAYS })
        }
        renderRow={(product) => (
          <StockRow
            product={product}
            detail={
              product.lastSoldOn
                ? t("reports.dead.lastSold", { date: format.date(product.lastSoldOn) })
                : t("reports.dead.neverSold")
            }
          />
        )}
        empty={noneDead}
      />
    </ReportScreen>
  );
}
