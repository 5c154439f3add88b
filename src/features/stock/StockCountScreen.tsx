import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProductResults, ProductSearchBar, WarehousePicker } from "@/shared/business/pickers";
import {
  Banner,
  Button,
  confirm,
  EmptyState,
  PagedList,
  Screen,
  Segmented,
  Spinner,
} from "@/shared/components";
import { wholeList } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { CountedRow } from "./components/CountedRow";
import { CountReview } from "./components/CountReview";
import { CountSheet } from "./components/CountSheet";
import { LastScanned } from "./components/LastScanned";
import { Uncounted } from "./components/Uncounted";
import { WithStart, type Start } from "./components/WithStart";
import type { CountedProduct } from "./countWork";
import { useCount, type CountInProgress } from "./hooks/useCount";

const GOODS = { side: "purchase", goodsOnly: true, withArchived: true } as const;

export function StockCountScreen(): ReactElement {
  const { t } = useTranslation();
  return <WithStart title={t("stock.kinds.count")}>{(start) => <KeptCount {...start} />}</WithStart>;
}

function KeptCount({ product, source }: Start): ReactElement {
  const { t } = useTranslation();
  const count = useCount(source);
  if (count.ready) return <Counting count={count} first={product} />;
  return (
    <Screen title={t("stock.kinds.count")}>
      <Spinner />
    </Screen>
  );
}

function Counting({
  count,
  first,
}: {
  count: CountInProgress;
  first: CountedProduct | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { warehouse, lines } = count;
  const [text, setText] = useState("");
  const [tab, setTab] = useState<"toCount" | "counted">(lines.length > 0 ? "counted" : "toCount");
  const [asking, setAsking] = useState(first);
  const [reviewing, setReviewing] = useState(false);
  const [latest] = lines;
  if (reviewing) return <CountReview count={count} onBack={() => setReviewing(false)} />;

  async function askToDiscard(): Promise<void> {
    const question = { title: t("stock.count.discardQuestion"), message: t("stock.count.discardHint") };
    if (await confirm({ ...question, confirmLabel: t("shell.unsaved.discard"), destructive: true }))
      count.discard();
  }

  function tally(product: CountedProduct): void {
    count.tally(product);
    setTab("counted");
  }

  const header = (
    <>
      {count.resumed && !!latest && (
        <Banner message={t("stock.count.resumed", { warehouse: warehouse.name })} />
      )}
      {!latest && <WarehousePicker value={warehouse.id} onChange={count.chooseWarehouse} />}
      <Segmented<typeof tab>
        label={t("stock.kinds.count")}
        options={[
          { value: "toCount", label: t("stock.count.toCount") },
          { value: "counted", label: t("stock.count.countedSoFar", { number: format.count(lines.length) }) },
        ]}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen
      title={t("stock.kinds.count")}
      subtitle={warehouse.name}
      scroll={false}
      actions={
        latest && [
          { icon: "delete-outline", label: t("stock.count.discard"), onPress: () => void askToDiscard() },
        ]
      }
      toolbar={
        <ProductSearchBar
          {...GOODS}
          continuous
          text={text}
          onChangeText={setText}
          onPick={tally}
          scanned={
            latest && (
              <LastScanned
                key={latest.id}
                product={latest}
                qty={latest.counted}
                onChange={(qty) => count.retally(latest, Math.max(0, qty ?? 0))}
              />
            )
          }
        />
      }
      footer={
        <Button label={t("stock.count.review")} disabled={!latest} onPress={() => setReviewing(true)} />
      }
    >
      {text.trim() ? (
        <ProductResults {...GOODS} text={text} onPick={setAsking} />
      ) : tab === "toCount" ? (
        <Uncounted key={String(count.resumed)} count={count} header={header} onPick={setAsking} />
      ) : (
        <PagedList
          query={wholeList(lines)}
          keyOf={({ id }) => id}
          renderRow={(line) => <CountedRow line={line} onPress={() => setAsking(line)} />}
          header={header}
          empty={
            <EmptyState
              icon="barcode-scan"
              title={t("stock.count.nothingYet")}
              message={t("stock.count.how")}
            />
          }
        />
      )}
      {asking && (
        <CountSheet
          count={count}
          product={asking}
          onClose={() => setAsking(undefined)}
          onCounted={() => {
            setText("");
            // Someone who came to count one product goes straight on to its difference.
            if (asking === first && !latest) setReviewing(true);
          }}
        />
      )}
    </Screen>
  );
}
