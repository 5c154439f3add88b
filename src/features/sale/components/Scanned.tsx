import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Amount, Row, Rows } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { useSale } from "../hooks/useSale";

/** Beneath the camera: the item that was scanned last, and the total so far. */
export function Scanned(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { priced, total, currency } = useSale();
  const row = priced.rows.at(-1);
  const [before] = useState(row?.line);
  if (!row || row.line === before) return null;
  return (
    <View aria-live="polite">
      <Rows>
        <Row
          icon="check"
          tone="success"
          title={row.line.description}
          meta={t("sale.inCart", { qty: [format.qty(row.line.qty), row.unit].filter(Boolean).join(" ") })}
          pill={
            row.notes.some(({ kind }) => kind === "short") && { label: t("sale.shortPill"), tone: "warning" }
          }
          value={priced.totals && <Amount value={total} currency={currency} />}
          valueMeta={t("common.total")}
        />
      </Rows>
    </View>
  );
}
