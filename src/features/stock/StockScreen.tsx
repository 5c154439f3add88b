import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { stockLog, type StockEvent } from "@/ledger/stock/log";
import { openCounts } from "@/ledger/stock/openCounts";
import { keptWork, type WorkName } from "@/ledger/work/unfinished";
import { BATCH_ICONS, useQuantityText } from "@/shared/business/stock";
import { PagedList, Row, Rows, Screen, Section, Text, type PillProps } from "@/shared/components";
import { useLedgerPages, useLedgerQuery, useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useBatchPlace } from "./hooks/useBatchPlace";
import { STOCK_WORK } from "./moving/work";

function useUnfinishedPill(work: WorkName): PillProps | null {
  const { t } = useTranslation();
  return useLedgerQuery(keptWork, work).data ? { label: t("stock.unfinished"), tone: "warning" } : null;
}

/** The ways to move stock, above every delivery, transfer, count and adjustment that has been made. */
export function StockScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { manyWarehouses } = useTrade();
  const events = useLedgerPages(stockLog, {});
  const { data: counts = [] } = useLedgerQuery(openCounts);
  const entryPill = useUnfinishedPill(STOCK_WORK.entry);
  const transferPill = useUnfinishedPill(STOCK_WORK.transfer);
  const adjustmentPill = useUnfinishedPill(STOCK_WORK.adjustment);

  const header = (
    <>
      <Rows>
        <Row
          icon={BATCH_ICONS.entry}
          title={t("stock.kinds.entry")}
          meta={t("stock.entry.hint")}
          pill={entryPill}
          onPress={() => router.navigate("/stock/entry")}
        />
        {manyWarehouses && (
          <Row
            icon={BATCH_ICONS.transfer}
            title={t("stock.transfer.title")}
            meta={t("stock.transfer.hint")}
            pill={transferPill}
            onPress={() => router.navigate("/stock/transfer")}
          />
        )}
        <Row
          icon={BATCH_ICONS.count}
          title={t("stock.kinds.count")}
          meta={t("stock.count.hint")}
          pill={counts.map(({ name }) => ({
            label: t("form.labelled", { label: t("stock.unfinished"), value: name }),
            tone: "warning",
          }))}
          onPress={() => router.navigate("/stock/count")}
        />
        <Row
          icon={BATCH_ICONS.spoilage}
          title={t("stock.adjust.title")}
          meta={t("stock.adjust.hint")}
          pill={adjustmentPill}
          onPress={() => router.navigate("/stock/adjust")}
        />
        {manyWarehouses && (
          <Row
            icon="warehouse"
            title={t("shell.more.warehouses")}
            onPress={() => router.navigate("/warehouses")}
          />
        )}
      </Rows>
      <Section title={t("stock.history")} />
    </>
  );

  return (
    <Screen title={t("stock.title")} icon="package-variant-closed" scroll={false}>
      <PagedList
        query={events}
        keyOf={({ id }) => id}
        headingOf={({ date }) => format.date(date)}
        renderRow={(event) => <EventRow event={event} />}
        header={header}
        empty={<Text color="muted">{t("stock.noHistory")}</Text>}
      />
    </Screen>
  );
}

function EventRow({ event }: { event: StockEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const placeOf = useBatchPlace();
  const { manyWarehouses } = useTrade();
  const { plain, signed } = useQuantityText();
  const { batchId, documentId, number, kind, reversed, productCount, productName, qty, supplierName } = event;
  return (
    <Row
      icon={BATCH_ICONS[kind]}
      tone={reversed ? "neutral" : "accent"}
      title={
        productCount > 1
          ? t("stock.products", { count: productCount })
          : (productName ?? t("stock.count.explained"))
      }
      meta={[
        number ? format.code(number) : t(`stock.kinds.${kind}`),
        (manyWarehouses || kind === "transfer") && placeOf(event),
        supplierName,
      ]
        .filter(Boolean)
        .join(" · ")}
      value={productCount === 1 && qty !== null && (kind === "transfer" ? plain(qty) : signed(qty))}
      pill={reversed === 1 && { label: t(batchId ? "stock.undone" : "documents.statuses.cancelled") }}
      onPress={() => router.navigate(batchId ? `/stock/${batchId}` : `/documents/${documentId}`)}
    />
  );
}
