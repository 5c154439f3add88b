import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { listBatches, type Batch } from "@/ledger/stock/batches";
import { keptWork } from "@/ledger/work/unfinished";
import { BATCH_ICONS, useQuantityText } from "@/shared/business/stock";
import { PagedList, Row, Rows, Screen, Section, Text } from "@/shared/components";
import { useLedgerPages, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { COUNT_WORK } from "./countWork";
import { useBatchPlace } from "./hooks/useBatchPlace";

/** The ways to move stock, above every entry, transfer, count and adjustment that has been made. */
export function StockScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const batches = useLedgerPages(listBatches, {});
  const { data: unfinished } = useLedgerQuery(keptWork, { kind: COUNT_WORK.kind });

  const header = (
    <>
      <Rows>
        <Row
          icon={BATCH_ICONS.entry}
          title={t("stock.kinds.entry")}
          meta={t("stock.entry.hint")}
          onPress={() => router.navigate("/stock/entry")}
        />
        <Row
          icon={BATCH_ICONS.transfer}
          title={t("stock.kinds.transfer")}
          meta={t("stock.transfer.hint")}
          onPress={() => router.navigate("/stock/transfer")}
        />
        <Row
          icon={BATCH_ICONS.count}
          title={t("stock.kinds.count")}
          meta={t("stock.count.hint")}
          pill={unfinished && { label: t("stock.count.unfinished"), tone: "warning" }}
          onPress={() => router.navigate("/stock/count")}
        />
        <Row
          icon={BATCH_ICONS.spoilage}
          title={t("stock.adjust.title")}
          meta={t("stock.adjust.hint")}
          onPress={() => router.navigate("/stock/adjust")}
        />
        <Row
          icon="warehouse"
          title={t("shell.more.warehouses")}
          onPress={() => router.navigate("/warehouses")}
        />
      </Rows>
      <Section title={t("stock.history")} />
    </>
  );

  return (
    <Screen title={t("stock.title")} icon="package-variant-closed" scroll={false}>
      <PagedList
        query={batches}
        keyOf={({ id }) => id}
        headingOf={({ date }) => format.date(date)}
        renderRow={(batch) => <BatchRow batch={batch} />}
        header={header}
        empty={<Text color="muted">{t("stock.noHistory")}</Text>}
      />
    </Screen>
  );
}

function BatchRow({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const placeOf = useBatchPlace();
  const { id, kind, undone, productCount, firstProductName, firstQty, supplierName } = batch;
  const { plain, signed } = useQuantityText();
  return (
    <Row
      icon={BATCH_ICONS[kind]}
      tone={undone ? "neutral" : "accent"}
      title={productCount > 1 ? t("stock.products", { count: productCount }) : firstProductName}
      meta={[t(`stock.kinds.${kind}`), placeOf(batch), supplierName].filter(Boolean).join(" · ")}
      value={productCount === 1 && (kind === "transfer" ? plain(-firstQty) : signed(firstQty))}
      pill={undone === 1 && { label: t("stock.undone") }}
      onPress={() => router.navigate(`/stock/${id}`)}
    />
  );
}
