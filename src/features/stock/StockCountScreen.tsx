import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { discardCount } from "@/ledger/stock/counting";
import { openCounts, type CountedProduct, type OpenCount } from "@/ledger/stock/openCounts";
import { ProductResults, ProductSearchBar } from "@/shared/business/pickers";
import type { ProductChoice } from "@/shared/business/pickers/productChoice";
import { Button, Chips, confirm, LoadingScreen, Screen, Segmented } from "@/shared/components";
import { useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { withId, WithStart, type Start } from "./components/WithStart";
import { CountedSoFar, ToCount } from "./count/CountLists";
import { CountReview } from "./count/CountReview";
import { CountSheet } from "./count/CountSheet";
import { useTally } from "./count/useTally";

export function StockCountScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t("stock.kinds.count");
  const open = useLedgerQuery(openCounts);
  return (
    <WithStart title={title}>
      {(start) =>
        open.data ? <Counting {...start} open={open.data} /> : <LoadingScreen title={title} query={open} />
      }
    </WithStart>
  );
}

function Counting({
  product,
  warehouses,
  byDefault,
  source,
  open,
}: Start & { open: OpenCount[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const countedIn = (id: number): number =>
    open.find(({ warehouseId }) => warehouseId === id)?.productCount ?? 0;
  const [warehouse, setWarehouse] = useState(source ?? withId(warehouses, open[0]?.warehouseId) ?? byDefault);
  const productCount = countedIn(warehouse.id);
  const [text, setText] = useState("");
  const [tab, setTab] = useState<"toCount" | "counted">(productCount > 0 ? "counted" : "toCount");
  const [asking, setAsking] = useState<CountedProduct | undefined>(product);
  const [reviewing, setReviewing] = useState(false);
  const tally = useTally(warehouse.id);
  const discard = useLedgerOperation(discardCount, { repeatable: true });
  if (reviewing) return <CountReview {...{ warehouse, productCount }} onBack={() => setReviewing(false)} />;

  async function askToDiscard(): Promise<void> {
    const question = { title: t("stock.count.discardQuestion"), message: t("stock.count.discardHint") };
    if (await confirm({ ...question, confirmLabel: t("common.discard"), destructive: true }))
      discard.attempt(warehouse.id);
  }

  const choice: ProductChoice = {
    side: "purchase",
    goodsOnly: true,
    withArchived: true,
    withoutPrices: true,
    warehouseId: warehouse.id,
    onPick(picked, portion, byCode) {
      if (!byCode) return setAsking(picked);
      tally.add(picked, portion);
      setTab("counted");
    },
  };

  const warehouseChoice = warehouses.length > 1 && (
    <Chips
      label={t("common.warehouse")}
      options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
      value={warehouse.id}
      onChange={(id) => setWarehouse(withId(warehouses, id) ?? warehouse)}
    />
  );
  const list = {
    warehouseId: warehouse.id,
    onPick: setAsking,
    header: (
      <>
        {warehouseChoice}
        <Segmented<typeof tab>
          label={t("stock.kinds.count")}
          options={[
            { value: "toCount", label: t("stock.count.toCount") },
            {
              value: "counted",
              label: t("stock.count.countedSoFar", { number: format.count(productCount) }),
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      </>
    ),
  };

  return (
    <Screen
      title={t("stock.kinds.count")}
      subtitle={warehouses.length > 1 ? warehouse.name : undefined}
      scroll={false}
      actions={
        productCount > 0
          ? [
              {
                word: t("common.discard"),
                label: t("stock.count.discard"),
                onPress: () => void askToDiscard(),
              },
            ]
          : []
      }
      toolbar={
        <ProductSearchBar {...choice} continuous text={text} onChangeText={setText} scanned={tally.field} />
      }
      footer={
        <Button
          label={t("stock.count.review")}
          disabled={productCount === 0}
          onPress={() => setReviewing(true)}
        />
      }
    >
      {text.trim() ? (
        <ProductResults {...choice} text={text} />
      ) : tab === "toCount" ? (
        <ToCount {...list} />
      ) : (
        <CountedSoFar {...list} />
      )}
      {asking && (
        <CountSheet
          warehouse={warehouse}
          product={asking}
          onClose={() => setAsking(undefined)}
          onCounted={() => {
            setText("");
            // Someone who came to count one product goes straight on to its difference.
            if (asking.id === product?.id && productCount === 0) setReviewing(true);
          }}
        >
          {asking.id === product?.id && warehouseChoice}
        </CountSheet>
      )}
    </Screen>
  );
}
