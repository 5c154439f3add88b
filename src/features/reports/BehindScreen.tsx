import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isCurrency } from "@/ledger/money/currency";
import { isSumOfProducts, isSumOfRecords } from "@/ledger/reports/behind";
import { Screen } from "@/shared/components";
import { useShop } from "@/shared/data";
import { usePeriod } from "@/shared/form/useRunningPeriod";
import { useFormat } from "@/shared/format/useFormat";
import { ProductsBehind } from "./components/ProductsBehind";
import { RecordsBehind } from "./components/RecordsBehind";

/** What a line of Earnings or of the VAT report sums. */
export function BehindScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const { figure: asked = "", currency = "" } = useLocalSearchParams<{
    figure?: string;
    currency?: string;
  }>();
  const [period] = usePeriod("thisMonth");
  const figure = isSumOfProducts(asked) || isSumOfRecords(asked) ? asked : "sales";
  const scope = { ...period, currency: isCurrency(currency) ? currency : baseCurrency };
  return (
    <Screen title={t(`reports.figures.${figure}`)} subtitle={format.period(period)} scroll={false}>
      {isSumOfProducts(figure) ? (
        <ProductsBehind figure={figure} {...scope} />
      ) : (
        <RecordsBehind figure={figure} {...scope} />
      )}
    </Screen>
  );
}
