import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { productDetail, type ProductDetail } from "@/ledger/products/detail";
import { movementsOf } from "@/ledger/stock/history";
import {
  Banner,
  Button,
  Chips,
  Inline,
  LoadingScreen,
  PagedList,
  Screen,
  Section,
  Text,
} from "@/shared/components";
import { useLedgerPages, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { MovementRow } from "./components/MovementRow";
import { OtherPrices } from "./components/OtherPrices";
import { ProductFacts } from "./components/ProductFacts";
import { ProductMenu } from "./components/ProductMenu";
import { ProfitCard } from "./components/ProfitCard";
import { StockCard } from "./components/StockCard";

/** A longer name would be cut off between the header's buttons, so it heads the page instead. */
const FITS_HEADER = 20;

export function ProductScreen(): ReactElement {
  const { t } = useTranslation();
  const product = useLedgerQuery(productDetail, Number(useLocalSearchParams<{ id: string }>().id));
  if (product.data && !product.error) return <LoadedProduct product={product.data} />;
  return <LoadingScreen title={t("common.product")} query={{ ...product, data: undefined }} />;
}

function LoadedProduct({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [menuOpen, setMenuOpen] = useState(false);
  const [warehouseId, setWarehouseId] = useState<number | null>(null);
  const { id, name, unit, levels, archived } = product;
  const movements = useLedgerPages(movementsOf, { productId: id, warehouseId });
  const isGoods = product.kind === "product";
  const isLong = name.length > FITS_HEADER;
  const manyWarehouses = levels.length > 1;

  const header = (
    <>
      {isLong && (
        <Text role="heading" aria-level={2} variant="figure">
          {name}
        </Text>
      )}
      {archived === 1 && <Banner title={t("common.archived")} message={t("products.archivedHint")} />}
      {isGoods && <StockCard product={product} />}
      <ProductFacts product={product} />
      <OtherPrices product={product} />
      <ProfitCard product={product} />
      {isGoods && (
        <Section title={t("stock.history")}>
          {manyWarehouses && (
            <Chips
              label={t("common.warehouse")}
              options={[
                { value: null, label: t("common.all") },
                ...levels.map((level) => ({ value: level.warehouseId, label: level.name })),
              ]}
              value={warehouseId}
              onChange={setWarehouseId}
            />
          )}
        </Section>
      )}
    </>
  );

  return (
    <Screen
      title={isLong ? t(isGoods ? "common.product" : "products.service") : name}
      scroll={false}
      actions={[
        {
          icon: "pencil-outline",
          label: t("common.edit"),
          onPress: () => router.navigate(`/products/${id}/edit`),
        },
        { icon: "dots-vertical", label: t("common.moreActions"), onPress: () => setMenuOpen(true) },
      ]}
      footer={
        isGoods && (
          <Inline>
            <Button
              variant="secondary"
              label={t("stock.kinds.count")}
              onPress={() => router.navigate(`/stock/count?productId=${id}`)}
            />
            {!archived && (
              <Button
                label={t("stock.kinds.entry")}
                onPress={() => router.navigate(`/stock/entry?productId=${id}`)}
              />
            )}
          </Inline>
        )
      }
    >
      <PagedList
        // Choosing a warehouse must not scroll away from the movements.
        query={{ ...movements, isPlaceholderData: false }}
        keyOf={(movement) => movement.id}
        headingOf={({ date }) => format.date(date)}
        renderRow={(movement) => (
          <MovementRow movement={movement} unit={unit} showWarehouse={manyWarehouses} />
        )}
        header={header}
        empty={isGoods && <Text color="muted">{t("products.noMovements")}</Text>}
      />
      <ProductMenu product={product} visible={menuOpen} onClose={() => setMenuOpen(false)} />
    </Screen>
  );
}
