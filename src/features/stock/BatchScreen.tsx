import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { sumOf } from "@/ledger/money/units";
import { batchDetail, movementValue, type BatchDetail } from "@/ledger/stock/batches";
import { useQuantityText } from "@/shared/business/stock";
import {
  Amount,
  Banner,
  Button,
  Card,
  Detail,
  Inline,
  LoadingScreen,
  PagedList,
  Row,
  Screen,
  Text,
} from "@/shared/components";
import { useLedgerQuery, useShop, useTrade, wholeList } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { UndoButton } from "./components/UndoButton";
import { useBatchPlace } from "./hooks/useBatchPlace";

export function BatchScreen(): ReactElement {
  const { t } = useTranslation();
  const batch = useLedgerQuery(batchDetail, Number(useLocalSearchParams<{ id: string }>().id));
  if (batch.data) return <LoadedBatch batch={batch.data} />;
  return <LoadingScreen title={t("stock.title")} query={batch} />;
}

function LoadedBatch({ batch }: { batch: BatchDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { inPacks, signed } = useQuantityText();
  const placeOf = useBatchPlace();
  const { baseCurrency } = useShop();
  const { manyWarehouses } = useTrade();
  const { id, kind, date, note, undone, supplierName } = batch;
  const isTransfer = kind === "transfer";
  const rows = batch.movements.filter(({ qty }) => !isTransfer || qty > 0);

  const header = (
    <>
      {undone === 1 && <Banner title={t("stock.undone")} message={t("stock.undo.done")} />}
      <Card>
        <Detail label={t("common.date")} value={format.date(date)} />
        {(manyWarehouses || isTransfer) && <Detail label={t("common.warehouse")} value={placeOf(batch)} />}
        {!!supplierName && <Detail label={t("common.supplier")} value={supplierName} />}
        {!isTransfer && (
          <Detail
            label={t("stock.value")}
            value={
              <Amount value={sumOf(rows, movementValue)} currency={baseCurrency} struck={undone === 1} />
            }
          />
        )}
        {!!note && <Text color="secondary">{note}</Text>}
      </Card>
    </>
  );

  return (
    <Screen
      title={t(`stock.kinds.${kind}`)}
      scroll={false}
      footer={
        !undone &&
        rows.length > 0 && (
          <Inline>
            <UndoButton batch={batch} />
            {kind === "entry" && (
              <Button
                icon="pencil-outline"
                label={t("common.correct")}
                onPress={() => router.navigate(`/stock/${id}/correct`)}
              />
            )}
          </Inline>
        )
      }
    >
      <PagedList
        query={wholeList(rows)}
        keyOf={(movement) => movement.id}
        renderRow={(movement) => (
          <Row
            title={movement.name}
            meta={
              movement.unitCost
                ? t("lines.each", { price: format.money(movement.unitCost, baseCurrency) })
                : null
            }
            value={
              kind === "entry" || isTransfer
                ? inPacks(movement.qty, movement)
                : signed(movement.qty, movement.unit)
            }
            valueMeta={movement.unitCost ? format.money(movementValue(movement), baseCurrency) : undefined}
            onPress={() => router.navigate(`/products/${movement.productId}`)}
          />
        )}
        header={header}
        empty={<Text color="muted">{t("stock.count.explained")}</Text>}
      />
    </Screen>
  );
}
