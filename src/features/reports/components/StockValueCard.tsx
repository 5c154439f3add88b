import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StockValue } from "@/ledger/reports/inventory";
import { Card, Summary } from "@/shared/components";
import { useShop, useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

export function StockValueCard({ value }: { value: StockValue }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency, pricesIncludeVat } = useShop();
  const { usesVat } = useTrade();
  return (
    <Card>
      <Summary
        figures={[
          { caption: t("reports.inventory.atPurchase"), value: format.money(value.atPurchase, baseCurrency) },
          {
            caption: t(
              pricesIncludeVat && usesVat ? "reports.inventory.atSaleWithVat" : "reports.inventory.atSale",
            ),
            value: format.money(value.atSale, baseCurrency),
          },
        ]}
      />
    </Card>
  );
}
