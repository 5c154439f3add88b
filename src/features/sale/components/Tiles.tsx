import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { sumOf } from "@/ledger/money/units";
import { useFreeLimit, type ProductChoice } from "@/shared/business/pickers";
import { Chips, Text } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { size, space } from "@/shared/theme";
import type { TileChoice } from "../hooks/useTiles";
import type { Till } from "../till";
import { ProductTile, TILE_GAP, TILE_HEIGHT, ToolTile } from "./Tile";

/** Names that are longer than this on average get wider tiles, since they often differ only at the end. */
const LONG_NAME = 20;
const NARROWEST = { shortNames: 90, longNames: 112 };
/** What the header, the search, the basket and the pad take of the screen. */
const HEIGHT_OF_THE_REST = 390;
/** Past this many, a search is quicker than a scroll. */
const MOST_PRODUCTS = 240;

interface TilesProps {
  till: Till;
  choice: TileChoice;
  onPick: ProductChoice["onPick"];
}

/** Best sellers first, a tap each. They take the room that they need, up to all but the basket's. */
export function Tiles({ till, choice, onPick }: TilesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, height, fontScale } = useWindowDimensions();
  const withRoom = useFreeLimit("products");
  const [screenfuls, setScreenfuls] = useState(1);
  const { products, category, setCategory, loadMore } = choice;
  const { store, terms, counter, open } = till;

  const first = counter.tiles.rows;
  const hasLongNames = sumOf(first, ({ name }) => name.length) > LONG_NAME * first.length;
  const narrowest = NARROWEST[hasLongNames ? "longNames" : "shortNames"] * fontScale + TILE_GAP;
  const columns = Math.max(
    1,
    Math.floor((Math.min(width, size.content) - 2 * space.lg + TILE_GAP) / narrowest),
  );
  const screenful = columns * Math.max(4, Math.ceil((height - HEIGHT_OF_THE_REST) / TILE_HEIGHT));
  const wanted = Math.min(screenfuls * screenful, MOST_PRODUCTS);

  const readMore = useEffectEvent(loadMore);
  useEffect(() => {
    if (products.length < wanted) readMore();
  }, [products.length, wanted]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
        if (isNearEnd && products.length >= wanted) setScreenfuls(screenfuls + 1);
      }}
      style={styles.tiles}
      contentContainerStyle={styles.content}
    >
      {counter.categories.length > 0 && (
        <Chips
          label={t("common.category")}
          value={category}
          options={[null, ...counter.categories].map((value) => ({ value, label: value ?? t("common.all") }))}
          onChange={(chosen) => {
            setCategory(chosen);
            setScreenfuls(1);
          }}
        />
      )}
      <View style={styles.grid}>
        <ToolTile
          columns={columns}
          icon="dialpad"
          label={t("sale.otherItem")}
          onPress={() => open({ is: "amount" })}
        />
        {products
          .slice(0, wanted)
          .flatMap((product) =>
            [undefined, ...product.packs].map((pack) => (
              <ProductTile
                key={`${product.id} ${pack?.id}`}
                {...{ store, terms, columns, product, pack, onPick, t, format }}
              />
            )),
          )}
        {products.length <= wanted && (
          <ToolTile
            columns={columns}
            icon="plus"
            label={t("pickers.new.product")}
            onPress={() => withRoom(() => open({ is: "newProduct" }))}
          />
        )}
      </View>
      {wanted === MOST_PRODUCTS && products.length >= wanted && (
        <Text variant="meta" align="center">
          {t("sale.searchForMore")}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -TILE_GAP / 2 },
});
