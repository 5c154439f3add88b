import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Arrival } from "@/ledger/documents/posting";
import { NO_PRICE } from "@/ledger/money/unitPrice";
import { costRise, isNewCost, usualCost } from "@/ledger/prices/costRise";
import { costOf } from "@/ledger/prices/purchasePrices";
import type { PricedLine } from "@/shared/business/lines";
import { Chip, Text } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import type { StockEntryWork } from "./work";

type Follows = StockEntryWork["follows"][string];

interface NewCostProps {
  row: PricedLine;
  arrival: Arrival | undefined;
  follows: Follows;
  onChange: (follows: Follows) => void;
}

/** Beneath a line that costs more or less than before: what that does to the margin, and the prices that may follow. */
export function NewCost({
  row: { product, line },
  arrival,
  follows,
  onChange,
}: NewCostProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency, pricesIncludeVat } = useShop();
  if (!product || !arrival || product.purchasePrice === NO_PRICE || !isNewCost(product, arrival, line.pack))
    return null;
  const rise = costRise(product, costOf(arrival), pricesIncludeVat === 1);
  const sentences = [
    t("stock.entry.newCost", {
      was: format.money(usualCost(product, line.pack), baseCurrency),
      now: format.money(costOf(arrival, line.pack?.size), baseCurrency),
    }),
    rise &&
      (rise.now.isLoss
        ? t("products.loss", { amount: format.money(rise.now.amount, baseCurrency) })
        : t("stock.entry.marginFalls", {
            was: format.percent(rise.was.share),
            now: format.percent(rise.now.share),
          })),
  ];
  return (
    <View>
      <Text variant="meta" color={rise ? "warning" : "secondary"}>
        {sentences.filter(Boolean).join(" ")}
      </Text>
      <View style={styles.choices}>
        <Chip
          kind="checkbox"
          icon="plus"
          label={t("stock.entry.setPrice")}
          selected={!!follows}
          onPress={() => onChange(follows ? undefined : "price")}
        />
        {rise && (
          <Chip
            kind="checkbox"
            icon="plus"
            label={t("stock.entry.sellAt", { price: format.money(rise.salePrice, baseCurrency) })}
            selected={follows === "margin"}
            onPress={() => onChange(follows === "margin" ? "price" : "margin")}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
