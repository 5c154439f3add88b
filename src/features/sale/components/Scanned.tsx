import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Amount, Row, Rows } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import type { Sale } from "../hooks/useSale";

/** Beneath the camera: the item that was added last, and the total so far. */
export function Scanned({ sale, productId }: { sale: Sale; productId: number | null }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const row = sale.priced.rows.findLast(({ line }) => line.productId === productId);
  if (productId === null || !row) return null;
  return (
    <View aria-live="polite">
      <Rows>
        <Row
          icon="check"
          tone="success"
          title={row.line.description}
          meta={t("sale.inCart", { qty: format.qty(row.line.qty) })}
          pill={
            row.notes.some(({ kind }) => kind === "short") && { label: t("sale.shortPill"), tone: "warning" }
          }
          value={sale.priced.totals && <Amount value={sale.total} currency={sale.currency} />}
          valueMeta={t("common.total")}
        />
      </Rows>
    </View>
  );
}
