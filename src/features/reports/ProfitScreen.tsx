import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Period } from "@/ledger/dates/calendar";
import { profitByProduct, type ProductProfit, type ProfitTotals } from "@/ledger/reports/profit";
import { Amount, Banner, Card, PagedList, Row, Summary } from "@/shared/components";
import { useBook, useLedgerPages, useShop } from "@/shared/data";
import { PeriodPicker } from "@/shared/form";
import { usePeriod } from "@/shared/form/useRunningPeriod";
import { useFormat } from "@/shared/format/useFormat";
import { NothingInPeriod } from "./components/NothingInPeriod";
import { ReportScreen } from "./components/ReportScreen";
import { behindRoute, periodLabel } from "./reports";

export function ProfitScreen(): ReactElement {
  const { t } = useTranslation();
  const book = useBook();
  const [period, setPeriod] = usePeriod("thisMonth");
  const query = useLedgerPages(profitByProduct, period);
  const totals = query.firstPage?.ranking.totals;
  return (
    <ReportScreen
      name="profit"
      covers={periodLabel(period)}
      query={query}
      csvOf={() => async (csv, target) =>
        csv.writeProfit(target, (await profitByProduct(book, { ...period, whole: true })).rows)
      }
      toolbar={<PeriodPicker value={period} onChange={setPeriod} stepsFrom="thisMonth" />}
    >
      <PagedList
        query={query}
        keyOf={({ productId, currency }) => `${productId} ${currency}`}
        header={
          <>
            {totals && <Totals totals={totals} period={period} />}
            <Banner
              message={t("reports.profit.onlyProducts")}
              action={{
                label: t("reports.profit.openEarnings"),
                onPress: () => router.navigate(`/reports/earnings?from=${period.from}&to=${period.to}`),
              }}
            />
          </>
        }
        headingOf={({ isBase }) => (isBase ? "" : t("reports.profit.otherCurrencies"))}
        renderRow={(row) => <ProductRow row={row} />}
        empty={<NothingInPeriod name="profit" />}
      />
    </ReportScreen>
  );
}

function Totals({ totals, period }: { totals: ProfitTotals; period: Period }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  return (
    <>
      <Card>
        <Summary
          figures={(["profit", "revenue", "cost"] as const).map((name) => ({
            caption: t(name === "cost" ? "reports.profit.cost" : `exports.columns.${name}`),
            value: format.money(totals[name], baseCurrency),
          }))}
        />
      </Card>
      {totals.uncosted !== 0 && (
        <Banner
          kind="warning"
          message={t("reports.profit.leftOut", { amount: format.money(totals.uncosted, baseCurrency) })}
          action={{
            label: t("reports.earnings.open.uncosted"),
            onPress: () => router.navigate(behindRoute("uncosted", baseCurrency, period)),
          }}
        />
      )}
    </>
  );
}

function ProductRow({ row }: { row: ProductProfit }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const profit = row.isBase ? row.profit : undefined;
  return (
    <Row
      title={row.name}
      meta={t("reports.profit.sold", {
        qty: format.qty(row.qty),
        amount: format.money(row.revenue, row.currency),
      })}
      pill={profit === null && { label: t("products.costUnknown"), tone: "warning" }}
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
