import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Period } from "@/ledger/dates/calendar";
import {
  profitByProduct,
  profitOf,
  profitTotals,
  type ProductProfit,
  type ProductSales,
} from "@/ledger/reports/profit";
import { Amount, Banner, Card, PagedList, Row, Summary } from "@/shared/components";
import { useLedgerQuery, useShop } from "@/shared/data";
import { PeriodPicker, useRunningPeriod } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { NothingInPeriod } from "./components/NothingInPeriod";
import { ReportScreen } from "./components/ReportScreen";
import { periodLabel } from "./reports";

export function ProfitScreen(): ReactElement {
  const { t } = useTranslation();
  const [chosen, setPeriod] = useState<Period>();
  const thisMonth = useRunningPeriod("thisMonth");
  const period = chosen ?? thisMonth;
  const query = useLedgerQuery(profitByProduct, period);
  const { data } = query;
  const rows: (ProductProfit | ProductSales)[] | undefined = data && [
    ...data.inBaseCurrency,
    ...data.inOtherCurrencies,
  ];
  return (
    <ReportScreen
      name="profit"
      covers={periodLabel(period)}
      query={query}
      csvOf={(report) => (csv, target) => csv.writeProfit(target, report)}
      toolbar={<PeriodPicker value={period} onChange={setPeriod} />}
    >
      <PagedList
        query={{ ...query, data: rows }}
        keyOf={({ productId, currency }) => `${productId} ${currency}`}
        header={!!data?.inBaseCurrency.length && <Totals products={data.inBaseCurrency} />}
        headingOf={(row) => ("cost" in row ? "" : t("reports.profit.otherCurrencies"))}
        renderRow={(row) => <ProductRow row={row} />}
        empty={<NothingInPeriod name="profit" />}
      />
    </ReportScreen>
  );
}

function Totals({ products }: { products: readonly ProductProfit[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const totals = profitTotals(products);
  return (
    <>
      <Card>
        <Summary
          figures={(["profit", "revenue", "cost"] as const).map((name) => ({
            caption: t(`exports.columns.${name}`),
            value: format.money(totals[name], baseCurrency),
          }))}
        />
      </Card>
      {totals.uncosted !== 0 && (
        <Banner
          kind="warning"
          message={t("reports.profit.leftOut", { amount: format.money(totals.uncosted, baseCurrency) })}
        />
      )}
    </>
  );
}

function ProductRow({ row }: { row: ProductProfit | ProductSales }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const profit = "cost" in row ? profitOf(row) : undefined;
  return (
    <Row
      title={row.name}
      meta={t("reports.profit.sold", {
        qty: format.qty(row.qty),
        amount: format.money(row.revenue, row.currency),
      })}
      pill={profit === null && { label: t("reports.profit.costUnknown"), tone: "warning" }}
      value={
        typeof profit === "number" && (
          <Amount value={profit} currency={row.currency} color={profit < 0 ? "danger" : "text"} />
        )
      }
      valueMeta={typeof profit === "number" ? t("exports.columns.profit") : undefined}
      onPress={() => router.navigate(`/products/${row.productId}`)}
    />
  );
}
