import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Amount, FittedText, Icon, Touchable } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import { fullTotal, type PricedLines } from "./preview";

interface TotalButtonProps {
  priced: PricedLines;
  /** Opens a `BillSheet`. */
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The total, under a caption that says what has been taken off it, or what VAT is in it. */
export function TotalButton({ priced, onPress, style, testID }: TotalButtonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { totals, pricing } = priced;
  const { currency } = pricing;

  function caption(): string {
    if (!totals) return t("common.total");
    const { total, amountOff, rounding, vatTotal } = totals;
    const full = amountOff > 0 || rounding ? fullTotal(priced) : total;
    if (full !== total)
      return t(amountOff > 0 ? "lines.totalWas" : "lines.totalRounded", {
        amount: format.money(full, currency),
      });
    return vatTotal ? t("lines.totalWithVat", { vat: format.money(vatTotal, currency) }) : t("common.total");
  }

  return (
    <Touchable
      testID={testID}
      aria-live="polite"
      accessibilityHint={t("lines.bill.open")}
      onPress={() => onPress()}
      style={[styles.total, style]}
    >
      <FittedText variant="caption">{caption()}</FittedText>
      <View style={styles.figure}>
        <View style={styles.amount}>
          {totals ? (
            <Amount variant="title" value={totals.total} currency={currency} />
          ) : (
            <FittedText variant="title">–</FittedText>
          )}
        </View>
        <Icon name="pencil-outline" size={18} color="accent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  total: { justifyContent: "center" },
  figure: { flexDirection: "row", alignItems: "center", gap: space.xs },
  amount: { flexShrink: 1 },
});
