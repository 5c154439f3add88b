import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { differenceValue, type CountedLine } from "@/ledger/stock/openCounts";
import { useQuantityText } from "@/shared/business/stock";
import { FittedText, Row } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

export function CountedRow({ line, onPress }: { line: CountedLine; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { inPacks, signed } = useQuantityText();
  const { baseCurrency } = useShop();
  const { name, counted, expected, moved, unit } = line;
  if (moved !== null)
    return <Row icon="help" tone="warning" title={name} meta={t("stock.count.unsure")} onPress={onPress} />;
  const difference = counted - expected;
  const matches = difference === 0;
  return (
    <Row
      icon={matches ? "check" : "not-equal-variant"}
      tone={matches ? "success" : "warning"}
      title={name}
      meta={t("stock.count.countedOf", {
        counted: inPacks(counted, line),
        expected: inPacks(expected, line),
      })}
      value={
        <FittedText variant="row" color={difference < 0 ? "danger" : "success"}>
          {matches ? t("stock.count.matches") : signed(difference, unit)}
        </FittedText>
      }
      valueMeta={matches ? undefined : format.money(differenceValue(line), baseCurrency)}
      onPress={onPress}
    />
  );
}
