import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useQuantityText } from "@/shared/business/stock";
import { FittedText, Row } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { differenceOf, differenceValue, type Counted } from "../countWork";

export function CountedRow({ line, onPress }: { line: Counted; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { plain, signed } = useQuantityText();
  const { baseCurrency } = useShop();
  const difference = differenceOf(line);
  const matches = difference === 0;
  return (
    <Row
      icon={matches ? "check" : "not-equal-variant"}
      tone={matches ? "success" : "warning"}
      title={line.name}
      meta={t("stock.count.countedOf", { counted: plain(line.counted), expected: plain(line.expected) })}
      value={
        <FittedText variant="row" color={difference < 0 ? "danger" : "success"}>
          {matches ? t("stock.count.matches") : signed(difference, line.unit)}
        </FittedText>
      }
      valueMeta={matches ? undefined : format.money(differenceValue(line), baseCurrency)}
      onPress={onPress}
    />
  );
}
