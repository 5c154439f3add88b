import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SourceLine } from "@/ledger/documents/pieces";
import type { Currency } from "@/ledger/money/currency";
import type { Quantity } from "@/ledger/money/units";
import { CheckboxRow } from "@/shared/components";
import { QuantityInput } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";

export interface OpenLine extends SourceLine {
  position: number;
  /** What has not been returned yet. */
  remaining: Quantity;
}

/** Undefined while the line is not ticked, and null while its quantity is empty or unreadable. */
export type Chosen = Quantity | null | undefined;

export function faultOf(qty: Chosen, { remaining }: OpenLine): "mustBePositive" | "returnAboveSold" | null {
  if (qty === undefined) return null;
  if (qty === null || qty <= 0) return "mustBePositive";
  return qty > remaining ? "returnAboveSold" : null;
}

interface ReturnRowProps {
  line: OpenLine;
  currency: Currency;
  qty: Chosen;
  onChange: (qty: Chosen) => void;
}

export function ReturnRow({ line, currency, qty, onChange }: ReturnRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const fault = faultOf(qty, line);
  return (
    <>
      <CheckboxRow
        title={line.description}
        meta={[
          t("documents.returning.left", { qty: format.qty(line.remaining), sold: format.qty(line.qty) }),
          t("lines.each", { price: format.money(line.unitPrice, currency) }),
        ].join(" · ")}
        checked={qty !== undefined}
        onChange={(checked) => onChange(checked ? line.remaining : undefined)}
      />
      {qty !== undefined && (
        <View style={styles.quantity}>
          {/* The key stops a recycled row from showing another line's typing. */}
          <QuantityInput
            key={line.position}
            hideLabel
            label={t("documents.returning.quantityOf", { name: line.description })}
            unit={t("documents.returning.returned")}
            value={qty}
            onChange={onChange}
            error={fault ? t(`refusals.${fault}`) : undefined}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ quantity: { paddingHorizontal: space.md, paddingBottom: space.md } });
