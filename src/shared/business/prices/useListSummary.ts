import { useTranslation } from "react-i18next";
import type { ListSummary } from "@/ledger/prices/queries";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

/** "12 prices · 5% off the rest" */
export function useListSummary(): (list: ListSummary) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  return ({ priceCount, percent, currency }) =>
    [
      (priceCount > 0 || percent === 0) && t("prices.count", { count: priceCount }),
      percent > 0 &&
        t(priceCount > 0 ? "prices.lists.offTheRest" : "prices.lists.offAll", {
          percent: format.percent(percent),
        }),
      currency !== baseCurrency && currency,
    ]
      .filter(Boolean)
      .join(" · ");
}
