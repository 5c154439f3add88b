import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ProductDetail } from "@/ledger/products/detail";
import { PACE_DAYS } from "@/ledger/stock/pace";
import { useQuantityText } from "@/shared/business/stock";
import { LineChart } from "@/shared/charts";
import { Banner, Card, FittedText, Row, Rows, Section, Summary, Text } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";

export function StockCard({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { plain, inPacks } = useQuantityText();
  const { id, stock, minStock, unit, daysLeft, recentlySold, chart, levels } = product;
  const [first] = chart;
  const negative = levels.some(({ qty }) => qty < 0);

  const figures = [
    {
      caption: t("stock.inStock"),
      value: (
        <FittedText variant="figure" color={stock < 0 ? "danger" : "text"}>
          {inPacks(stock, product)}
        </FittedText>
      ),
    },
    ...(minStock > 0 ? [{ caption: t("products.minStock"), value: plain(minStock, unit) }] : []),
    ...(daysLeft === null ? [] : [{ caption: t("products.daysOfStock"), value: format.count(daysLeft) }]),
  ];

  return (
    <>
      {negative ? (
        <Banner kind="error" title={t("common.belowZero")} message={t("stock.negativeHint")} />
      ) : (
        product.low === 1 && (
          <Banner kind="warning" message={t(stock > 0 ? "stock.low" : "stock.levels.none")} />
        )
      )}
      <Card>
        <Summary figures={figures} />
        {inPacks(stock, product) !== plain(stock, unit) && (
          <Text variant="meta">{t("products.inAll", { qty: plain(stock, unit) })}</Text>
        )}
        {first && (
          <>
            <LineChart
              points={chart}
              reference={
                minStock > 0
                  ? { value: minStock, label: t("stock.minimumOf", { qty: plain(minStock) }) }
                  : undefined
              }
              formatValue={format.qty}
              summary={t("products.chartSummary", {
                from: plain(first.value, unit),
                date: format.date(first.date),
                to: plain(stock, unit),
              })}
            />
            <Text variant="meta">
              {t("products.recentlySold", { count: PACE_DAYS, qty: plain(Math.max(0, recentlySold), unit) })}
            </Text>
          </>
        )}
      </Card>
      {levels.length > 1 && (
        <Section
          title={t("shell.more.warehouses")}
          action={{
            label: t("stock.kinds.transfer"),
            onPress: () => router.navigate(`/stock/transfer?productId=${id}`),
          }}
        >
          <Rows testID="stock-levels">
            {levels.map(({ warehouseId, name, qty }) => (
              <Row
                key={warehouseId}
                icon="warehouse"
                title={name}
                pill={qty < 0 && { label: t("common.belowZero"), tone: "danger" }}
                value={inPacks(qty, product)}
              />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}
