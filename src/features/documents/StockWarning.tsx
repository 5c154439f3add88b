import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Goods } from "@/ledger/documents/stockEffect";
import { Banner } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";

export function StockWarning({ short }: { short: readonly Goods[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = short;
  if (!first) return null;
  const values = { name: first.name, qty: format.qty(first.inStock - first.qty), count: short.length - 1 };
  return (
    <Banner
      kind="warning"
      message={values.count > 0 ? t("documents.belowZeroMany", values) : t("documents.belowZero", values)}
    />
  );
}
