import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { sumOf, worth } from "@/ledger/money/units";
import { batchDetail, undoBatch, type BatchDetail, type BatchMovement } from "@/ledger/stock/batches";
import { countAfter, shortfallsAfter } from "@/ledger/stock/warnings";
import {
  Amount,
  Banner,
  Button,
  Card,
  confirm,
  Detail,
  PagedList,
  QueryView,
  Row,
  Screen,
  Text,
  toast,
} from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useQuantityText } from "@/shared/stock";
import { useBatchPlace } from "./hooks/useBatchPlace";
import { wholeList } from "./wholeList";

export function BatchScreen(): ReactElement {
  const { t } = useTranslation();
  const batch = useLedgerQuery(batchDetail, Number(useLocalSearchParams<{ id: string }>().id));
  if (batch.data) return <LoadedBatch batch={batch.data} />;
  return (
    <Screen title={t("stock.title")}>
      <QueryView query={batch} />
    </Screen>
  );
}

const valueOf = ({ qty, unitCost }: BatchMovement): number => worth(qty, unitCost ?? 0);

function LoadedBatch({ batch }: { batch: BatchDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { plain, signed } = useQuantityText();
  const placeOf = useBatchPlace();
  const { baseCurrency } = useShop();
  const { kind, date, note, undone, supplierName } = batch;
  const isTransfer = kind === "transfer";
  const rows = batch.movements.filter(({ qty }) => !isTransfer || qty > 0);

  const header = (
    <>
      {undone === 1 && <Banner title={t("stock.undone")} message={t("stock.undo.done")} />}
      <Card>
        <Detail label={t("common.date")} value={format.date(date)} />
        <Detail label={t("common.warehouse")} value={placeOf(batch)} />
        {!!supplierName && <Detail label={t("common.supplier")} value={supplierName} />}
        {!isTransfer && (
          <Detail
            label={t("stock.value")}
            value={<Amount value={sumOf(rows, valueOf)} currency={baseCurrency} struck={undone === 1} />}
          />
        )}
        {!!note && <Text color="secondary">{note}</Text>}
      </Card>
    </>
  );

  return (
    <Screen title={t(`stock.kinds.${kind}`)} scroll={false} footer={!undone && <UndoButton batch={batch} />}>
      <PagedList
        query={wholeList(rows)}
        keyOf={({ id }) => id}
        renderRow={(movement) => (
          <Row
            title={movement.name}
            meta={
              movement.unitCost
                ? t("lines.each", { price: format.money(movement.unitCost, baseCurrency) })
                : null
            }
            value={(isTransfer ? plain : signed)(movement.qty, movement.unit)}
            valueMeta={movement.unitCost ? format.money(valueOf(movement), baseCurrency) : undefined}
            onPress={() => router.navigate(`/products/${movement.productId}`)}
          />
        )}
        header={header}
        empty={null}
      />
    </Screen>
  );
}

function UndoButton({ batch: { id, date, movements } }: { batch: BatchDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook();
  const undo = useLedgerOperation(undoBatch);

  async function ask(): Promise<void> {
    const short = await shortfallsAfter(
      book,
      movements.map((movement) => ({ ...movement, qty: -movement.qty })),
    );
    const count = await countAfter(book, {
      date,
      batchId: id,
      productIds: movements.map(({ productId }) => productId),
      warehouseIds: [...new Set(movements.map(({ warehouseId }) => warehouseId))],
    });
    const paragraphs = [
      t("stock.undo.hint"),
      short.length > 0 && t("stock.goesNegative", { count: short.length }),
      count && t("stock.undo.counted", { name: count.name, date: format.date(count.date) }),
    ];
    const question = { title: t("stock.undo.question"), message: paragraphs.filter(Boolean).join("\n\n") };
    if (await confirm({ ...question, confirmLabel: t("common.undo"), destructive: true })) undo.attempt(id);
  }

  return (
    <Button
      variant="danger"
      icon="undo"
      label={t("common.undo")}
      busy={undo.busy}
      onPress={() => void ask().catch(() => toast(t("shell.loadFailed"), { tone: "error" }))}
    />
  );
}
