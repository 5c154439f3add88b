import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { BEST_SELLERS, bestSellers } from "@/ledger/products/bestSellers";
import type { Product } from "@/ledger/products/model";
import { FittedText, Icon, Text, Touchable, type IconName } from "@/shared/components";
import { useLedgerQuery, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useFreeLimit } from "@/shared/business/pickers";
import { makeStyles, radius, space } from "@/shared/theme";
import type { Sale, SaleSheet } from "../hooks/useSale";

const TWO_ROWS_FROM = 600;
const THREE_ROWS_FROM = 880;
const NARROWEST = 96;
const WIDEST = 168;
const WIDTH_PER_LETTER = 5.5;
/** With its share of the currency, the separators and the badge. */
const WIDTH_PER_DIGIT = 18;

interface TilesProps {
  sale: Sale;
  onAdd: (product: Product) => void;
  open: (sheet: SaleSheet) => void;
}

/** Best sellers, a tap each, in as many rows as the phone has room for. They scroll sideways. */
export function Tiles({ sale, onAdd, open }: TilesProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { data: products } = useLedgerQuery(bestSellers);
  const rows = 1 + [TWO_ROWS_FROM, THREE_ROWS_FROM].filter((least) => height / fontScale >= least).length;

  const withRoom = useFreeLimit("products");
  const tools = [
    { icon: "dialpad", label: t("common.amount"), onPress: () => open("amount") },
    products?.length === BEST_SELLERS
      ? ({
          icon: "view-grid-outline",
          label: t("shell.tabs.products"),
          onPress: () => open("products"),
        } as const)
      : ({
          icon: "plus",
          label: t("pickers.new.product"),
          onPress: () => withRoom(() => open("newProduct")),
        } as const),
  ] as const;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.columns}
    >
      {columnsOf(tools, rows).map((column, at) => (
        <View key={at} style={styles.column}>
          {column.map((tool) => (
            <ToolTile key={tool.icon} {...tool} />
          ))}
        </View>
      ))}
      {columnsOf(products ?? [], rows).map((column, at) => (
        <View key={at} style={[styles.column, { width: widthFor(column) * fontScale }]}>
          {column.map((product) => (
            <ProductTile key={product.id} product={product} sale={sale} onPress={() => onAdd(product)} />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const columnsOf = <Tile,>(tiles: readonly Tile[], rows: number): Tile[][] =>
  Array.from({ length: Math.ceil(tiles.length / rows) }, (_, at) => tiles.slice(at * rows, (at + 1) * rows));

/** Long names often differ only at the end, so their column is wider. So is that of long prices. */
function widthFor(column: readonly Product[]): number {
  const widths = column.flatMap(({ name, salePrice }) => [
    name.length * WIDTH_PER_LETTER,
    String(salePrice).length * WIDTH_PER_DIGIT,
  ]);
  return Math.min(Math.max(NARROWEST, ...widths), WIDEST);
}

function ToolTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.tile, styles.tool]}>
      <Icon name={icon} size={20} />
      <Text variant="caption" color="secondary" align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

function ProductTile({
  product,
  sale,
  onPress,
}: {
  product: Product;
  sale: Sale;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const inCart = sale.cart.lines.findLast(({ productId }) => productId === product.id);
  return (
    <Touchable
      repeatable
      aria-label={t("sale.addProduct", { name: product.name })}
      onPress={onPress}
      style={[styles.tile, styles.product, inCart && styles.inCart]}
    >
      <Text variant="caption" color="text" numberOfLines={2} style={styles.name}>
        {product.name}
      </Text>
      <View style={styles.figures}>
        <View style={styles.price}>
          {sale.currency === baseCurrency && (
            <FittedText variant="caption" color="accent">
              {format.money(product.salePrice, baseCurrency)}
            </FittedText>
          )}
        </View>
        {inCart && (
          <View style={styles.badge}>
            <FittedText variant="caption" color="onGradient" align="center">
              {format.qty(inCart.qty)}
            </FittedText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  columns: { gap: 6, paddingHorizontal: space.lg },
  column: { gap: 6 },
  tile: { minHeight: 60, paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.field },
  tool: {
    width: 68,
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 2,
    backgroundColor: colors.sunken,
  },
  product: {
    justifyContent: "space-between",
    borderWidth: 1,
    borderColor: colors.accentTile,
    backgroundColor: colors.accentTile,
  },
  inCart: { borderColor: colors.accent },
  name: { fontSize: 13 },
  figures: { flexDirection: "row", alignItems: "center", gap: 2 },
  price: { flex: 1 },
  badge: {
    minWidth: 20,
    maxWidth: "50%",
    paddingHorizontal: space.xs,
    marginEnd: -space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.gradient[1],
  },
}));
