import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useStore } from "zustand";
import { startingPrice } from "@/ledger/documents/lineFacts";
import { netPrice, type LinePack } from "@/ledger/documents/pricing";
import { NO_PRICE } from "@/ledger/money/unitPrice";
import type { OfferedProduct } from "@/ledger/picking/offered";
import { qtyOn } from "@/shared/business/lines/model";
import type { ProductChoice } from "@/shared/business/pickers";
import { FittedText, Icon, Text, Touchable, type IconName } from "@/shared/components";
import type { Format } from "@/shared/format/createFormat";
import { makeStyles, radius, space } from "@/shared/theme";
import type { Till } from "../till";

export const TILE_GAP = 6;
/** With its gap. */
export const TILE_HEIGHT = 66;

/** Up to this many letters, a name has room for larger type. */
const SHORT_NAME = 12;

/** A price that is no longer than this fits the narrowest tile, and needs no measuring. */
const SHORT_PRICE = 10;

const MARGIN_PERCENT = 0.8;

const widthOf = (columns: number): { width: `${number}%` } => ({
  width: `${Math.floor(1000 / columns) / 10 - 2 * MARGIN_PERCENT}%`,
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
    <Touchable onPress={onPress} style={[styles.tile, styles.tool, widthOf(columns)]}>
      <Icon name={icon} size={20} />
      <Text variant="caption" color="secondary" align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ProductTileProps extends Pick<Till, "store" | "terms"> {
  columns: number;
  product: OfferedProduct;
  pack: LinePack | undefined;
  onPick: ProductChoice["onPick"];
  /** Given, since a screenful of tiles that each follow the language is slow to open. */
  t: TFunction;
  format: Format;
}

export const ProductTile = memo(function ProductTile(props: ProductTileProps): ReactElement {
  const { store, terms, columns, product, pack, onPick, t, format } = props;
  const styles = useStyles();
  const starting = startingPrice(product, pack, terms);
  const price =
    starting && starting.unitPrice !== NO_PRICE ? format.money(netPrice(starting), terms.currency) : null;
  const unit = pack?.name ?? product.unit;
  const each = price && unit ? t("lines.perUnit", { price, unit }) : (price ?? unit ?? "");
  const isLong = price !== null && price.length > SHORT_PRICE;
  const beneath = isLong ? unit : each;
  const name = pack ? t("form.labelled", { label: product.name, value: pack.name }) : product.name;
  return (
    <Touchable
      repeatable
      aria-label={t("sale.addProduct", { name })}
      onPress={() => onPick(product, { pack }, false)}
      style={[styles.tile, styles.product, widthOf(columns)]}
    >
      <Text variant={product.name.length > SHORT_NAME ? "caption" : "label"} color="text" numberOfLines={3}>
        {product.name}
      </Text>
      {isLong && (
        <FittedText variant="caption" color="accent">
          {price}
        </FittedText>
      )}
      <Text variant="caption" color="accent" numberOfLines={2}>
        {beneath}
      </Text>
      <Count store={store} productId={product.id} packName={pack?.name} format={format} />
    </Touchable>
  );
});

interface CountProps extends Pick<ProductTileProps, "store" | "format"> {
  productId: number;
  packName: string | undefined;
}

/** How many are in the basket. It is all that a tap redraws of a tile. */
function Count({ store, format, productId, packName }: CountProps): ReactElement | null {
  const styles = useStyles();
  const qty = useStore(store, ({ content }) => qtyOn(content.lines, productId, packName));
  if (qty === 0) return null;
  return (
    <Text variant="caption" color="onGradient" align="center" numberOfLines={1} style={styles.badge}>
      {format.qty(qty)}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    minHeight: TILE_HEIGHT - TILE_GAP,
    marginHorizontal: `${MARGIN_PERCENT}%`,
    marginVertical: TILE_GAP / 2,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.field,
  },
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
    top: -TILE_GAP / 2,
    end: -TILE_GAP / 2,
    minWidth: 22,
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 11,
    overflow: "hidden",
    backgroundColor: colors.gradient[1],
  },
}));
