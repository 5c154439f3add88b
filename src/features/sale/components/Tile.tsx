import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { startingPrice } from "@/ledger/documents/lineFacts";
import { netPrice, type LinePack } from "@/ledger/documents/pricing";
import { NO_PRICE } from "@/ledger/money/unitPrice";
import type { OfferedProduct } from "@/ledger/picking/offered";
import { qtyOn } from "@/shared/business/lines/model";
import type { ProductChoice } from "@/shared/business/pickers";
import { FittedText, Icon, Text, Touchable, type IconName } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { makeStyles, radius, space } from "@/shared/theme";
import type { Till } from "../till";

export const TILE_GAP = 6;
/** With its gap. */
export const TILE_HEIGHT = 66;

/** Up to this many letters, a name has room for larger type. */
const SHORT_NAME = 12;

const cellOf = (columns: number): { width: `${number}%` } => ({
  width: `${Math.floor(10_000 / columns) / 100}%`,
});

interface ToolTileProps {
  columns: number;
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ToolTile({ columns, icon, label, onPress }: ToolTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.cell, cellOf(columns)]}>
      <View style={[styles.tile, styles.tool]}>
        <Icon name={icon} size={20} />
        <Text variant="caption" color="secondary" align="center" numberOfLines={2}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ProductTileProps extends Pick<Till, "store" | "terms"> {
  columns: number;
  product: OfferedProduct;
  pack: LinePack | undefined;
  onPick: ProductChoice["onPick"];
}

export const ProductTile = memo(function ProductTile(props: ProductTileProps): ReactElement {
  const { store, terms, columns, product, pack, onPick } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const starting = startingPrice(product, pack, terms);
  const price =
    starting && starting.unitPrice !== NO_PRICE ? format.money(netPrice(starting), terms.currency) : null;
  const unit = pack?.name ?? product.unit;
  const name = pack ? t("form.labelled", { label: product.name, value: pack.name }) : product.name;
  return (
    <Touchable
      repeatable
      aria-label={t("sale.addProduct", { name })}
      onPress={() => onPick(product, { pack }, false)}
      style={[styles.cell, cellOf(columns)]}
    >
      <View style={[styles.tile, styles.product]}>
        <Text variant={product.name.length > SHORT_NAME ? "caption" : "label"} color="text" numberOfLines={3}>
          {product.name}
        </Text>
        <FittedText variant="caption" color="accent">
          {price && unit ? t("lines.perUnit", { price, unit }) : (price ?? unit)}
        </FittedText>
      </View>
      <Count store={store} productId={product.id} packName={pack?.name} />
    </Touchable>
  );
});

interface CountProps extends Pick<Till, "store"> {
  productId: number;
  packName: string | undefined;
}

/** How many are in the basket. It is all that a tap redraws of a tile. */
function Count({ store, productId, packName }: CountProps): ReactElement | null {
  const qty = useStore(store, ({ content }) => qtyOn(content.lines, productId, packName));
  return qty > 0 ? <Badge qty={qty} /> : null;
}

function Badge({ qty }: { qty: number }): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="caption" color="onGradient" align="center" numberOfLines={1} style={styles.badge}>
      {useFormat().qty(qty)}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cell: { minHeight: TILE_HEIGHT, padding: TILE_GAP / 2 },
  tile: { flexGrow: 1, paddingHorizontal: space.sm, paddingVertical: 6, borderRadius: radius.field },
  tool: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  product: { justifyContent: "space-between", backgroundColor: colors.accentTile },
  badge: {
    position: "absolute",
    bottom: 6,
    end: 6,
    minWidth: 22,
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 11,
    overflow: "hidden",
    backgroundColor: colors.gradient[1],
  },
}));
