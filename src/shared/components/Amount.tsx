import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Currency } from "@/ledger/money/currency";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import type { Money } from "@/ledger/money/units";
import { useFormat } from "../format/useFormat";
import { FittedText } from "./FittedText";
import type { TextProps } from "./Text";

export interface AmountProps extends Omit<TextProps, "children"> {
  value: Money | UnitPrice;
  currency: Currency;
  /** For what is voided or cancelled. */
  struck?: boolean;
}

/** Money on one line. It shrinks rather than wrap or be cut off. */
export function Amount({
  value,
  currency,
  struck,
  variant = "row",
  style,
  ...rest
}: AmountProps): ReactElement {
  const format = useFormat();
  return (
    <FittedText
      variant={variant}
      {...rest}
      style={[styles.digits, variant === "row" && styles.bold, struck && styles.struck, style]}
    >
      {format.money(value, currency)}
    </FittedText>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ["tabular-nums"] },
  bold: { fontWeight: "700" },
  struck: { textDecorationLine: "line-through" },
});
