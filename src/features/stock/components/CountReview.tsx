import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Amount,
  Button,
  Card,
  EmptyState,
  PagedList,
  Screen,
  Summary,
  Text,
  toast,
} from "@/shared/components";
import { useShop, wholeList } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useGoBack } from "@/shared/navigation";
import { differenceOf, differenceValue } from "../countWork";
import type { CountInProgress } from "../hooks/useCount";
import { CountedRow } from "./CountedRow";

/** The differences, the costliest first, and the button that applies them together. */
export function CountReview({ count, onBack }: { count: CountInProgress; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const goBack = useGoBack("/stock");
  const differences = count.lines
    .filter((line) => differenceOf(line) !== 0)
    .sort((a, b) => Math.abs(differenceValue(b)) - Math.abs(differenceValue(a)));
  const value = differences.reduce((sum, line) => sum + differenceValue(line), 0);

  function applied(batchId: number | null): void {
    const view = { label: t("stock.view"), onPress: () => router.navigate(`/stock/${batchId}`) };
    toast(t("stock.count.saved"), { action: batchId === null ? undefined : view });
    goBack();
  }

  const header = (
    <Card>
      <Summary
        figures={[
          { caption: t("stock.count.counted"), value: format.count(count.lines.length) },
          { caption: t("stock.count.differences"), value: format.count(differences.length) },
          {
            caption: t("stock.value"),
            value: (
              <Amount
                variant="figure"
                value={value}
                currency={baseCurrency}
                color={value < 0 ? "danger" : "text"}
              />
            ),
          },
        ]}
      />
      <Text variant="meta">{t("stock.count.reviewHint")}</Text>
    </Card>
  );

  return (
    <Screen
      title={t("stock.count.review")}
      subtitle={count.warehouse.name}
      back={onBack}
      scroll={false}
      footer={
        <Button label={t("stock.count.apply")} busy={count.busy} onPress={() => count.apply(applied)} />
      }
    >
      <PagedList
        query={wholeList(differences)}
        keyOf={({ id }) => id}
        renderRow={(line) => <CountedRow line={line} />}
        header={header}
        empty={<EmptyState icon="check-circle-outline" tone="success" title={t("stock.count.allMatch")} />}
      />
    </Screen>
  );
}
