import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { haptics } from "@/services/haptics";
import { Amount, Button, IconButton, Text } from "@/shared/components";
import { QuantityInput } from "@/shared/form";
import { space } from "@/shared/theme";
import type { ProductChoice } from "../pickers/productChoice";
import { ProductResults } from "../pickers/ProductResults";
import { ProductSearchBar } from "../pickers/ProductSearchBar";
import { SearchSheet } from "../pickers/SearchSheet";
import { choiceFor } from "./choice";
import { qtyOn, withChange, withoutLine, withProduct, type ChangeLines } from "./model";
import type { PricedLine, PricedLines } from "./preview";

interface AddLinesSheetProps extends Pick<ProductChoice, "goodsOnly" | "warehouseId"> {
  title: string;
  priced: PricedLines;
  onChange: ChangeLines;
  onClose: () => void;
}

interface Latest {
  productId: number;
  packName: string | undefined;
  /** Counts the picks, so that each starts its quantity afresh. */
  turn: number;
  focused: boolean;
}

/**
 * Adds a line a tap, with the contact's usual products first, and stays open. Once the owner has typed one
 * quantity, each tap leads to the next. It is open while mounted.
 */
export function AddLinesSheet({
  title,
  priced,
  onChange,
  onClose,
  ...filters
}: AddLinesSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [latest, setLatest] = useState<Latest | null>(null);
  const [typesQuantities, setTypesQuantities] = useState(false);
  const search = useRef<TextInput>(null);
  const { pricing, rows, totals } = priced;
  const lines = rows.map(({ line }) => line);
  const row = rows.findLast(
    ({ line }) => line.productId === latest?.productId && line.pack?.name === latest.packName,
  );

  const choice: ProductChoice = {
    ...choiceFor(priced),
    ...filters,
    beforeLeaving: onClose,
    onPick(product, portion, byCode) {
      haptics.tick();
      onChange((all) => withProduct(all, product, pricing.side, portion));
      setLatest((last) => ({
        productId: product.id,
        packName: portion.pack?.name,
        turn: (last?.turn ?? 0) + 1,
        focused: typesQuantities && !byCode,
      }));
      // After a code, a handheld scanner may already be typing the next one.
      if (!byCode) setText("");
    },
  };

  const latestLine = row && latest && (
    <LatestLine
      key={latest.turn}
      row={row}
      focused={latest.focused}
      onQty={(qty) => {
        setTypesQuantities(true);
        onChange((all) => withChange(all, row.line.key, () => ({ qty })));
      }}
      onRemove={() => {
        setLatest(null);
        onChange((all) => withoutLine(all, row.line.key));
      }}
      onSubmit={() => search.current?.focus()}
    />
  );

  return (
    <SearchSheet
      title={title}
      onClose={onClose}
      search={
        <ProductSearchBar
          {...choice}
          ref={search}
          continuous
          text={text}
          onChangeText={setText}
          scanned={latestLine}
        />
      }
      footer={
        <>
          {latestLine}
          <View style={styles.line}>
            <View accessible role="group" aria-live="polite" style={styles.name}>
              <Text variant="caption">{t("lines.count", { count: rows.length })}</Text>
              {totals && pricing.shows !== "quantities" && (
                <Amount value={totals.total} currency={pricing.currency} />
              )}
            </View>
            <Button compact label={t("common.done")} onPress={onClose} style={styles.done} />
          </View>
        </>
      }
    >
      <ProductResults
        {...choice}
        text={text}
        qtyOf={(productId, packName) => qtyOn(lines, productId, packName)}
      />
    </SearchSheet>
  );
}

interface LatestLineProps {
  row: PricedLine;
  focused: boolean;
  onQty: (qty: number) => void;
  onRemove: () => void;
  onSubmit: () => void;
}

/** While the field holds no quantity, as when a scanner has typed a code into it, the line has the one it came with. */
function LatestLine({ row, focused, onQty, onRemove, onSubmit }: LatestLineProps): ReactElement {
  const { t } = useTranslation();
  const name = row.line.description;
  const [start] = useState(row.line.qty);
  const [qty, setQty] = useState<number | null>(start);
  return (
    <View style={styles.line}>
      <IconButton icon="trash-can-outline" label={t("lines.remove", { name })} onPress={onRemove} />
      <Text variant="row" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <QuantityInput
        hideLabel
        label={t("common.quantity")}
        unit={row.unit}
        value={qty}
        autoFocus={focused}
        error={qty !== null && qty <= 0 ? t("refusals.mustBePositive") : undefined}
        onChange={(typed) => {
          setQty(typed);
          onQty(typed !== null && typed > 0 ? typed : start);
        }}
        onSubmitEditing={onSubmit}
        style={styles.done}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.xs },
  name: { flex: 1 },
  done: { width: "42%" },
});
