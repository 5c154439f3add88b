import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { hasGoods } from "@/ledger/documents/model";
import { nextStepOf } from "@/ledger/documents/outlook";
import { qtyLeft, type SourceLine } from "@/ledger/documents/pieces";
import { vatByRate } from "@/ledger/documents/totals";
import type { DocumentView } from "@/ledger/documents/view";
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
import { wholeList } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { editorOf } from "../routes";
import { ChainStrip } from "./ChainStrip";
import { Deposits } from "./Deposits";
import { Overview } from "./Overview";
import { Related } from "./Related";
import { Settlings } from "./Settlings";

/** A longer document is folded, so that its totals and payments stay within reach. */
const FOLDED_LINES = 12;

interface DocumentBodyProps {
  view: DocumentView;
  onEditNotes: () => void;
  onRepeat: () => void;
}

export function DocumentBody({ view, onEditNotes, onRepeat }: DocumentBodyProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { lines, currency } = view;
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? lines : lines.slice(0, FOLDED_LINES);
  const lineCount = t("lines.count", { count: lines.length });
  const editor = editorOf(view);

  const isOrder = view.type === "order";
  const step = isOrder && view.side === "sale" ? nextStepOf(view) : null;
  const short = new Map(step?.short.map((each) => [each.productId, each]));
  const isInParts = isOrder && view.followed === 1 && lines.some((line) => qtyLeft(line) > 0);

  function pillsOf(line: SourceLine): PillProps[] {
    const left = qtyLeft(line);
    const values = { taken: format.qty(line.taken.qty), rest: format.qty(left) };
    const pills: PillProps[] = [];
    if (isInParts && left === 0) pills.push({ tone: "success", label: t("documents.view.allTaken") });
    else if (isInParts)
      pills.push({ label: t(view.closed ? "documents.view.givenUp" : "documents.view.partTaken", values) });
    const lacking = left > 0 && short.get(line.productId ?? 0);
    if (lacking)
      pills.push({
        tone: "warning",
        label:
          lacking.inStock > 0
            ? t("documents.view.onlyInStock", { qty: format.qty(lacking.inStock) })
            : t("stock.levels.none"),
      });
    return pills;
  }

  const header = (
    <>
      <ChainStrip view={view} />
      {view.hasUnsavedEdit === 1 && editor && (
        <Banner
          kind="warning"
          message={t("documents.view.unsavedChanges")}
          action={{ label: t("documents.view.backToEdit"), onPress: () => router.navigate(editor) }}
        />
      )}
      <Overview view={view} onRepeat={onRepeat} />
      {step && hasGoods(view) && short.size === 0 && (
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
      <Deposits view={view} />
      <Settlings view={view} />
      {isOrder && (
        <Related
          title={t("documents.view.parts")}
          documents={view.chain.filter(({ sourceId }) => sourceId === view.id)}
        />
      )}
      <Related title={t("documents.view.returns")} documents={view.returns} />
      {!!view.notes && (
        <Section title={t("documents.notes")} action={{ label: t("common.change"), onPress: onEditNotes }}>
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
          pill={pillsOf(line)}
          value={<Amount value={lineAmount(line, view)} currency={currency} />}
        />
      )}
      header={header}
      footer={footer}
      empty={null}
    />
  );
}
