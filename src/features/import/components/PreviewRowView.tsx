import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Field, PreviewRow } from "@/ledger/import/model";
import { Amount, Row } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { fieldLabel, problemMessage } from "../wording";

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
  const labelled = (
    field: Field,
    value: number | undefined,
    write: (value: number) => string,
  ): string | false =>
    value !== undefined && t("form.labelled", { label: fieldLabel(t, field), value: write(value) });
  const details = [
    place,
    ...[item.sku, item.barcode, item.phone, item.taxNumber].map((code) => code && format.code(code)),
    item.email,
    item.category,
    item.unit,
    item.address,
    labelled("purchasePrice", item.purchasePrice, (price) => format.money(price, currency)),
    labelled("vatRate", item.vatRate, format.percent),
    labelled("stock", item.stock, format.qty),
    labelled("minStock", item.minStock, format.qty),
    item.due && t("form.labelled", { label: t("exports.columns.due"), value: format.date(item.due) }),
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
