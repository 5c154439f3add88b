import { useLocalSearchParams, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LineInput } from "@/ledger/documents/pricing";
import { sumOf } from "@/ledger/money/units";
import { batchDetail, type BatchDetail } from "@/ledger/stock/batches";
import { correctStockEntry, enterStock } from "@/ledger/stock/receive";
import { ContactPicker, WarehousePicker } from "@/shared/business/pickers";
import { Amount, Detail, EmptyState, Inline, LoadingScreen, Screen } from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery, useShop } from "@/shared/data";
import { withId, WithStart, type Start } from "./components/WithStart";
import { Billing } from "./entry/Billing";
import { NewCost } from "./entry/NewCost";
import { AwaitedOrders, ReceivedOrder, withoutOrder } from "./entry/Orders";
import { useReceiving } from "./entry/useReceiving";
import { blankStockEntry, stockEntryFrom, stockEntrySchema } from "./entry/work";
import { MovingScreen } from "./moving/MovingScreen";
import { StockChange } from "./moving/StockChange";
import { useMoving } from "./moving/useMoving";
import { blankMoving, STOCK_WORK } from "./moving/work";

export function StockEntryScreen(): ReactElement {
  const { t } = useTranslation();
  return <WithStart title={t("stock.kinds.entry")}>{(start) => <Delivery {...start} />}</WithStart>;
}

export function CorrectStockEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t("stock.entry.correctTitle");
  const read = useLedgerQuery(batchDetail, Number(useLocalSearchParams<{ id: string }>().id));
  const batch = read.data;
  if (!batch) return <LoadingScreen title={title} query={read} />;
  if (batch.kind === "entry" && !batch.undone)
    return <WithStart title={title}>{(start) => <Delivery {...start} corrected={batch} />}</WithStart>;
  return (
    <Screen title={title}>
      <EmptyState
        icon="undo"
        tone="neutral"
        title={t(batch.undone ? "refusals.alreadyUndone" : "refusals.notFound")}
      />
    </Screen>
  );
}

function Delivery({
  product,
  warehouses,
  byDefault,
  named = byDefault,
  corrected,
}: Start & { corrected?: BatchDetail }): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useShop();
  const { today } = useBook();
  const portion = { pack: product?.packs.findLast(({ purchasePrice }) => purchasePrice !== null) };
  const work = useMoving(
    {
      ...STOCK_WORK.entry,
      key: corrected && String(corrected.id),
      schema: stockEntrySchema,
      blank: corrected
        ? stockEntryFrom(corrected, baseCurrency)
        : blankStockEntry(blankMoving(named.id, product, portion)),
    },
    product,
    portion,
  );
  const { content, set, token } = work;
  const receiving = useReceiving(content, corrected);
  const { priced, supplier, order, billing, currency } = receiving;
  const warehouse = withId(warehouses, content.warehouseId) ?? named;
  const enter = useLedgerOperation(enterStock, { token });
  const correct = useLedgerOperation(correctStockEntry, { token });

  async function save(lines: LineInput[]): Promise<Href> {
    const stockEntry = receiving.stockEntryOf(lines, warehouse.id);
    const saved = await (corrected
      ? correct.run({ ...stockEntry, date: content.date ?? today, batchId: corrected.id })
      : enter.run(stockEntry));
    return "batchId" in saved ? `/stock/${saved.batchId}` : `/documents/${saved.document.id}`;
  }

  function missing(): string | undefined {
    if (billing === "paid" && content.accountId === null) return t("refusals.accountRequired");
    return receiving.needsRate && content.rate === null ? t("stock.rate.required") : undefined;
  }

  function chooseSupplier(supplierId: number | null): void {
    if (supplierId !== content.supplierId)
      set({ ...withoutOrder(content, order), supplierId, rate: null, withoutVat: false });
  }

  const undoneOf = (productId: number | null): number =>
    sumOf(corrected?.movements ?? [], (each) =>
      each.productId === productId && each.warehouseId === warehouse.id ? each.qty : 0,
    );

  return (
    <MovingScreen
      title={t(corrected ? "stock.entry.correctTitle" : "stock.kinds.entry")}
      {...{ work, priced }}
      warehouseId={warehouse.id}
      onSave={save}
      missing={missing()}
      busy={enter.busy || correct.busy}
      savedMessage={t(corrected ? "stock.entry.corrected" : "stock.entry.saved")}
      replacesRecord={!!corrected}
      above={
        <>
          <Inline minWidth={160}>
            <ContactPicker
              side="purchase"
              label={t("stock.entry.supplier")}
              value={supplier?.id ?? null}
              onChange={({ id }) => chooseSupplier(id)}
              onClear={() => chooseSupplier(null)}
            />
            {warehouses.length > 1 && (
              <WarehousePicker value={warehouse.id} onChange={({ id }) => set({ warehouseId: id })} />
            )}
          </Inline>
          {order ? (
            <ReceivedOrder {...{ work, order }} waiting={receiving.waiting} />
          ) : (
            <AwaitedOrders work={work} />
          )}
        </>
      }
      beneath={(row) => (
        <>
          <StockChange
            {...{ row, warehouse }}
            rows={priced.rows}
            sign={1}
            undone={undoneOf(row.line.productId)}
          />
          <NewCost
            row={row}
            arrival={receiving.arrivals.get(row.line.key)}
            follows={content.follows[row.line.productId ?? 0]}
            onChange={(follows) =>
              set({ follows: { ...content.follows, [row.line.productId ?? 0]: follows } })
            }
          />
        </>
      )}
      total={
        content.lines.length > 0 &&
        priced.totals && (
          <Detail
            strong
            label={t("common.total")}
            value={<Amount variant="figure" value={priced.totals.total} currency={currency} />}
          />
        )
      }
    >
      <Billing {...{ work, receiving }} />
    </MovingScreen>
  );
}
