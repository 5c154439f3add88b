import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { monthOf } from "@/ledger/dates/calendar";
import { productProfit, type ProfitSummary } from "@/ledger/products/detail";
import type { Product } from "@/ledger/products/model";
import { Amount, Card, Detail, QueryView, Section, Segmented, Summary, Text } from "@/shared/components";
import { useLedgerQuery, useShop } from "@/shared/data";
import { useRunningPeriod } from "@/shared/form";
import { useQuantityText } from "@/shared/business/stock";

type Span = "thisMonth" | "thisYear" | "allTime";

export function ProfitCard({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const [span, setSpan] = useState<Span>("thisYear");
  const period = useRunningPeriod(span === "allTime" ? "thisYear" : span);
  const since = span === "allTime" ? null : monthOf(period.from);
  const summary = useLedgerQuery(productProfit, { id: product.id, since });
  return (
    <Section title={t("products.profit")}>
      <Card testID="profit">
        <Segmented<Span>
          label={t("form.period")}
          options={[
            { value: "thisMonth", label: t("form.periods.thisMonth") },
            { value: "thisYear", label: t("form.periods.thisYear") },
            { value: "allTime", label: t("form.allTime") },
          ]}
          value={span}
          onChange={setSpan}
        />
        <QueryView query={summary}>
          {(figures) => <ProfitFigures {...figures} unit={product.unit} />}
        </QueryView>
      </Card>
    </Section>
  );
}

function ProfitFigures(props: ProfitSummary & Pick<Product, "unit">): ReactElement {
  const { qty, revenue, profit, averageCost, inOtherCurrencies, unit } = props;
  const { t } = useTranslation();
  const { plain } = useQuantityText();
  const { baseCurrency } = useShop();
  return (
    <>
      <Summary
        figures={[
          { caption: t("products.sold"), value: plain(qty, unit) },
          {
            caption: t("products.revenue"),
            value: <Amount variant="figure" value={revenue} currency={baseCurrency} />,
          },
          {
            caption: t("products.profit"),
            value:
              profit === null ? (
                <Text variant="row" color="warning">
                  {t("products.costUnknown")}
                </Text>
              ) : (
                <Amount
                  variant="figure"
                  value={profit}
                  currency={baseCurrency}
                  color={profit < 0 ? "danger" : "success"}
                />
              ),
          },
        ]}
      />
      {averageCost !== null && (
        <Detail
          label={t("products.averageCost")}
          value={<Amount value={averageCost} currency={baseCurrency} />}
        />
      )}
      {inOtherCurrencies.map((sales) => (
        <Detail
          key={sales.currency}
          label={t("products.soldIn", { currency: sales.currency, qty: plain(sales.qty, unit) })}
          value={<Amount value={sales.revenue} currency={sales.currency} />}
        />
      ))}
    </>
  );
}
