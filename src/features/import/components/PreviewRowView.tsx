import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PreviewRow } from "@/ledger/import/model";
import type { Changeable } from "@/ledger/import/plan";
import { Amount, Row } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { fieldLabel, fieldText, problemMessage } from "../wording";

/** A row as it was understood, or with why it was not. */
export function PreviewRowView({ row }: { row: PreviewRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const place = t("import.row", { row: row.row });
  if (row.problem) {
    return (
      <Row
        icon="alert-circle-outline"
        tone="danger"
        title={[place, row.name].filter(Boolean).join(" · ")}
        meta={problemMessage(t, row.problem)}
      />
    );
  }

  const { item } = row;
  const { currency = baseCurrency } = item;
  const labelled = (field: Changeable): string | false =>
    item[field] !== undefined &&
    t("form.labelled", {
      label: fieldLabel(t, field),
      value: fieldText(format, field, item[field], currency),
    });
  const details = [
    place,
    ...[item.sku, item.barcode, item.phone, item.taxNumber].map((code) => code && format.code(code)),
    item.email,
    item.category,
    item.unit,
    item.address,
    ...(["purchasePrice", "vatRate", "stock", "minStock"] as const).map(labelled),
    item.due && t("form.labelled", { label: fieldLabel(t, "due"), value: format.date(item.due) }),
  ];
  const amount = item.salePrice ?? item.balance;
  return (
    <Row
      title={item.name}
      pill={[
        ...(item.kind ? [{ label: t("products.service") }] : []),
        ...(item.archived ? [{ label: t("common.archived") }] : []),
      ]}
      meta={details.filter(Boolean).join(" · ")}
      value={amount !== undefined && <Amount value={amount} currency={currency} />}
    />
  );
}
