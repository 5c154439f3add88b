import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { applyCount } from "@/ledger/stock/counting";
import { countDifferences, type CountedProduct } from "@/ledger/stock/openCounts";
import type { Warehouse } from "@/ledger/stock/warehouses";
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
import { useLedgerOperation, useLedgerPages, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useGoBack } from "@/shared/navigation";
import { CountedRow } from "./CountedRow";
import { CountSheet } from "./CountSheet";

interface CountReviewProps {
  warehouse: Warehouse;
  productCount: number;
  onBack: () => void;
}

/** The differences, the costliest first, and the button that applies them together. */
export function CountReview({ warehouse, productCount, onBack }: CountReviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const goBack = useGoBack("/stock");
  const differences = useLedgerPages(countDifferences, { warehouseId: warehouse.id });
  const apply = useLedgerOperation(applyCount);
  const [asking, setAsking] = useState<CountedProduct>();
  const ranking = differences.firstPage?.ranking;
  const unsure = differences.data?.find(({ moved }) => moved !== null);

  function applied([batchId, another]: number[]): void {
    const view = {
      label: t("stock.view"),
      onPress: () => router.navigate(another ? "/stock" : `/stock/${batchId}`),
    };
    toast(t("stock.count.saved"), { action: batchId ? view : undefined });
    goBack();
  }

  const header = ranking && (
    <Card>
      <Summary
        figures={[
          { caption: t("stock.count.counted"), value: format.count(productCount) },
          { caption: t("stock.count.differences"), value: format.count(ranking.products.length) },
          {
            caption: t("stock.value"),
            value: (
              <Amount
                variant="figure"
                value={ranking.value}
                currency={baseCurrency}
                color={ranking.value < 0 ? "danger" : "text"}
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
      subtitle={warehouse.name}
      back={onBack}
      scroll={false}
      footer={
        <Button
          label={t("stock.count.apply")}
          busy={apply.busy}
          disabled={!ranking || productCount === 0}
          onPress={() => (unsure ? setAsking(unsure) : apply.attempt(warehouse.id, applied))}
        />
      }
    >
      <PagedList
        query={differences}
        keyOf={({ id }) => id}
        renderRow={(line) => <CountedRow line={line} onPress={() => setAsking(line)} />}
        header={header}
        empty={<EmptyState icon="check-circle-outline" tone="success" title={t("stock.count.allMatch")} />}
      />
      {asking && <CountSheet warehouse={warehouse} product={asking} onClose={() => setAsking(undefined)} />}
    </Screen>
  );
}
