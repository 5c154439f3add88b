import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DocumentLine } from "@/ledger/documents/model";
import { canBeRevised } from "@/ledger/documents/operations";
import { nextStepOf } from "@/ledger/documents/outlook";
import { vatByRate } from "@/ledger/documents/totals";
import { editedDocumentWork } from "@/ledger/documents/unfinished";
import type { DocumentView } from "@/ledger/documents/view";
import { keptWork } from "@/ledger/work/unfinished";
import { LineTotals } from "@/shared/business/lines";
import { lineAmount, lineTerms } from "@/shared/business/papers";
import {
  Amount,
  Banner,
  Button,
  Card,
  PagedList,
  Row,
  Section,
  Text,
  type PillProps,
} from "@/shared/components";
import { useLedgerQuery, wholeList } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { ChainStrip } from "./ChainStrip";
import { Overview } from "./Overview";
import { Settlings } from "./Settlings";

/** A longer document is folded, so that its totals and payments stay within reach. */
const FOLDED_LINES = 12;

export function DocumentBody({ view }: { view: DocumentView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, lines, currency } = view;
  const [unfolded, setUnfolded] = useState(false);
  const { data: unsaved } = useLedgerQuery(keptWork, editedDocumentWork(id), { enabled: canBeRevised(view) });
  const shown = unfolded ? lines : lines.slice(0, FOLDED_LINES);
  const lineCount = t("documents.lineCount", { count: lines.length });

  const awaitsGoods = view.type === "order" && view.side === "sale" && canBeRevised(view);
  const short = new Map(
    (awaitsGoods ? nextStepOf(view)?.short : null)?.map((each) => [each.productId, each]),
  );

  function stockPill({ productId, isGoods }: DocumentLine): PillProps | null {
    if (!awaitsGoods || !isGoods) return null;
    const product = short.get(productId ?? 0);
    return product
      ? { tone: "warning", label: t("documents.view.onlyInStock", { qty: format.qty(product.inStock) }) }
      : { tone: "success", label: t("documents.view.inStock") };
  }

  const header = (
    <>
      <ChainStrip view={view} />
      {unsaved && canBeRevised(view) && (
        <Banner
          kind="warning"
          message={t("documents.view.unsavedChanges")}
          action={{ label: t("common.edit"), onPress: () => router.navigate(`/documents/${id}/edit`) }}
        />
      )}
      <Overview view={view} />
      {awaitsGoods && lines.some(({ isGoods }) => isGoods) && short.size === 0 && (
        <Banner kind="success" message={t("documents.view.allInStock")} />
      )}
    </>
  );
  const footer = (
    <>
      {shown.length < lines.length && (
        <Button
          variant="secondary"
          label={t("documents.view.showAllLines", { count: lines.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
      <LineTotals priced={{ totals: view, bands: vatByRate(lines), pricing: view }} />
      <Settlings view={view} />
      {!!view.notes && (
        <Section title={t("documents.notes")}>
          <Card>
            <Text selectable>{view.notes}</Text>
          </Card>
        </Section>
      )}
    </>
  );

  return (
    <PagedList
      query={wholeList(shown.map((line, position) => ({ line, position })))}
      keyOf={({ position }) => position}
      headingOf={() => lineCount}
      renderRow={({ line }) => (
        <Row
          testID="line"
          title={line.description}
          meta={lineTerms(line, view, { t, format })}
          pill={stockPill(line)}
          value={<Amount value={lineAmount(line, view)} currency={currency} />}
        />
      )}
      header={header}
      footer={footer}
      empty={null}
    />
  );
}
