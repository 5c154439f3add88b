import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { convertDocument } from "@/ledger/documents/convert";
import type { FollowerType } from "@/ledger/documents/model";
import { nextStepOf, outlookOfFollower } from "@/ledger/documents/outlook";
import type { DocumentView } from "@/ledger/documents/view";
import { labelled } from "@/shared/business/debts/plainText";
import { inUnitOf, LimitWarning, StockWarning } from "@/shared/business/papers";
import { RateInput } from "@/shared/business/stock";
import { Button, EmptyState, PagedList, Screen, SearchBar, toast } from "@/shared/components";
import { useLedgerOperation, wholeList } from "@/shared/data";
import { MoneyInput, PriceInput } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { useUnsavedGuard } from "@/shared/navigation";
import { Obstacle } from "../Obstacle";
import { PieceRow } from "../pieces/PieceRow";
import type { OpenLine } from "../pieces/usePieces";
import { Problem } from "../Problem";
import { Total } from "../Total";
import { WithDocument } from "../WithDocument";
import { TakeHead } from "./TakeHead";
import { useTaking } from "./useTaking";

/** Converts with care: part of an order, or a supplier's delivery or bill as it came. */
export function TakeScreen(): ReactElement {
  return <WithDocument>{(view) => <Takeable view={view} />}</WithDocument>;
}

function Takeable({ view }: { view: DocumentView }): ReactElement {
  const { t } = useTranslation();
  // As it was on opening, so that its own save does not turn the form into a refusal.
  const [opened] = useState(view);
  const way = nextStepOf(opened)?.convertsTo;
  if (way) return <TakeForm view={opened} usualWay={way} />;
  const code = { draft: "notIssued", cancelled: "alreadyCancelled", issued: "endOfChain" } as const;
  return (
    <Obstacle
      title={t("documents.view.title")}
      code={view.converted ? "alreadyConverted" : code[view.state]}
    />
  );
}

function TakeForm({ view, usualWay }: { view: DocumentView; usualWay: FollowerType }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const taking = useTaking(view, usualWay);
  const { typed, change, choosing, isBill, conversion, problem } = taking;
  const converting = useLedgerOperation(convertDocument);
  const allowLeaving = useUnsavedGuard(taking.isChanged);
  const [refused, setRefused] = useState<{ of: string; error: unknown }>();
  const { side, currency, contact } = view;
  const warnings = problem ? null : outlookOfFollower(view, typed.to, conversion);
  const state = JSON.stringify(conversion);

  function save(): void {
    if (problem) return setRefused({ of: state, error: problem });
    converting.run(conversion).then(
      ({ id, number }) => {
        allowLeaving();
        toast(t("documents.view.issued", { number: format.code(number) }));
        router.dismissTo(`/documents/${id}`);
      },
      (error: unknown) => setRefused({ of: state, error }),
    );
  }

  function metaOf(line: OpenLine): string {
    const qty = inUnitOf(line, line.remaining, { t, format });
    const here = view.levels.find(
      (each) => each.productId === line.productId && each.warehouseId === view.warehouseId,
    );
    if (view.type !== "order") return labelled(t, t("common.quantity"), qty);
    const stock =
      side === "sale" && line.isGoods && t("stock.levels.enough", { qty: format.qty(here?.qty ?? 0) });
    return [t("stock.reorder.onOrder", { qty }), stock].filter(Boolean).join(" · ");
  }

  return (
    <Screen
      title={t(`documents.take.titles.${side}.${typed.to}`)}
      subtitle={view.number ? format.code(view.number) : undefined}
      scroll={false}
      toolbar={choosing.search && <SearchBar {...choosing.search} />}
      footer={
        <>
          {refused?.of === state && <Problem of={refused.error} />}
          {warnings && <StockWarning short={warnings.short} />}
          {warnings && contact && (
            <LimitWarning name={contact.name} over={warnings.overLimit} currency={currency} />
          )}
          <Total value={taking.total} currency={currency} />
          <Button
            label={t(side === "sale" ? "documents.view.issue" : "common.save")}
            busy={converting.busy}
            onPress={save}
          />
        </>
      }
    >
      <PagedList
        query={wholeList(choosing.shown)}
        keyOf={({ position }) => position}
        renderRow={(line) => {
          const { position, description: name } = line;
          const { [position]: price = line.unitPrice } = typed.prices;
          return (
            <PieceRow
              line={line}
              purpose="take"
              meta={metaOf(line)}
              onChoose={view.type === "order" ? choosing.choose : undefined}
            >
              {isBill && (
                <PriceInput
                  hideLabel
                  label={t("sale.priceOf", { name })}
                  currency={currency}
                  value={price}
                  onChange={(billed) => change({ prices: { ...typed.prices, [position]: billed } })}
                />
              )}
            </PieceRow>
          );
        }}
        header={!choosing.search?.value && <TakeHead view={view} taking={taking} />}
        footer={
          <>
            {isBill && (
              <MoneyInput
                label={t("documents.take.total")}
                hint={t("documents.take.totalHint")}
                currency={currency}
                placeholder={format.amount(taking.linesTotal, currency)}
                value={typed.total}
                onChange={(total) => change({ total })}
                onUnreadable={taking.setTotalUnreadable}
              />
            )}
            {taking.asksRate && (
              <RateInput
                currency={currency}
                total={taking.total}
                value={typed.rate}
                onChange={(rate) => change({ rate })}
              />
            )}
          </>
        }
        empty={<EmptyState icon="magnify" title={t("common.noMatches")} />}
      />
    </Screen>
  );
}
