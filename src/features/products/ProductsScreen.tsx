import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { listProducts, type ProductFilter } from "@/ledger/products/list";
import { ActionSheet, Button, EmptyState, Inline, PagedList, Screen } from "@/shared/components";
import { useLedgerPages, useShop, useTrade } from "@/shared/data";
import { useFreeLimit } from "@/shared/business/pickers";
import { ProductRow } from "@/shared/business/stock";
import { LowStockList } from "./components/LowStockList";
import { ProductFilters, VIEWS, type ProductView } from "./components/ProductFilters";
import { ProductSearch } from "./components/ProductSearch";

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  // The filters live in the route, so a link such as Today's low-stock card replaces them all.
  const params = useLocalSearchParams<{ filter?: string; category?: string; warehouseId?: string }>();
  const [text, setText] = useState("");
  const [menuOpen, setMenuOpen] = useState(false);
  const { isNew } = useShop();
  const { keepsStock } = useTrade();
  const withRoom = useFreeLimit("products");
  const view = VIEWS.find((each) => each === params.filter);
  const filter = { text, category: params.category || null, warehouseId: Number(params.warehouseId) || null };
  const add = (): void => withRoom(() => router.navigate("/products/new"));

  return (
    <Screen
      title={t("shell.tabs.products")}
      icon="tag-multiple-outline"
      scroll={false}
      actions={[{ icon: "dots-vertical", label: t("common.moreActions"), onPress: () => setMenuOpen(true) }]}
      toolbar={
        <>
          <ProductSearch text={text} onChangeText={setText} />
          {(!isNew || !!view) && (
            <ProductFilters view={view} {...filter} onChange={(changes) => router.setParams(changes)} />
          )}
        </>
      }
      footer={
        <Inline>
          {keepsStock && (
            <Button variant="secondary" label={t("stock.title")} onPress={() => router.navigate("/stock")} />
          )}
          <Button label={t("products.add")} onPress={add} />
        </Inline>
      }
    >
      {view === "low" ? <LowStockList filter={filter} /> : <ProductList view={view} filter={filter} />}
      {menuOpen && (
        <ActionSheet
          visible
          title={t("shell.tabs.products")}
          onClose={() => setMenuOpen(false)}
          actions={[
            {
              icon: "trending-up",
              label: t("prices.change.title"),
              hint: t("prices.change.hint"),
              onPress: () =>
                router.navigate({ pathname: "/prices/change", params: { category: filter.category ?? "" } }),
            },
            {
              icon: "format-list-bulleted",
              label: t("prices.lists.title"),
              hint: t("prices.lists.hint"),
              onPress: () => router.navigate("/prices"),
            },
            {
              icon: "file-import-outline",
              label: t("products.import"),
              onPress: () => router.navigate("/import"),
            },
          ]}
        />
      )}
    </Screen>
  );
}

interface ProductListProps {
  view: Exclude<ProductView, "low"> | undefined;
  filter: ProductFilter;
}

function ProductList({ view, filter }: ProductListProps): ReactElement {
  const { t } = useTranslation();
  const products = useLedgerPages(listProducts, { ...filter, view });
  const narrowed = !!(filter.text?.trim() || filter.category || filter.warehouseId);
  return (
    <PagedList
      query={products}
      keyOf={({ id }) => id}
      renderRow={(product) => (
        <ProductRow product={product} onPress={() => router.navigate(`/products/${product.id}`)} />
      )}
      empty={
        narrowed || view ? (
          <EmptyState
            icon="magnify"
            title={t(view && !narrowed ? `products.none.${view}` : "common.noMatches")}
          />
        ) : (
          <EmptyState
            icon="tag-multiple-outline"
            title={t("products.none.yet")}
            message={t("products.none.yetHint")}
            action={{
              variant: "secondary",
              label: t("products.import"),
              onPress: () => router.navigate("/import"),
            }}
          />
        )
      }
    />
  );
}
