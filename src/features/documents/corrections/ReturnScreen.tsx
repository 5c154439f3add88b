import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IsoDate } from "@/ledger/dates/calendar";
import { canBeReturned, hasWriteOff, paidInto } from "@/ledger/documents/outlook";
import { piecesLeft, priceReturn, type Source } from "@/ledger/documents/pieces";
import { leftToReturn, returnInvoiceLines } from "@/ledger/documents/returns";
import { paidPrice } from "@/ledger/documents/totals";
import type { DocumentView } from "@/ledger/documents/view";
import { attempted, Refusal } from "@/ledger/refusal";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { labelled } from "@/shared/business/debts/plainText";
import { inUnitOf } from "@/shared/business/papers";
import { useWarehouseChoice, WarehousePicker } from "@/shared/business/pickers";
import {
  Button,
  EmptyState,
  Field,
  Inline,
  Input,
  LoadingScreen,
  PagedList,
  Screen,
  SearchBar,
} from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery, wholeList } from "@/shared/data";
import { DateInput } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { useUnsavedGuard } from "@/shared/navigation";
import { Obstacle } from "../Obstacle";
import { faultText, PieceRow } from "../pieces/PieceRow";
import { PiecesHeading } from "../pieces/PiecesHeading";
import { usePieces, type OpenLine } from "../pieces/usePieces";
import { Problem } from "../Problem";
import { Total } from "../Total";
import { WithDocument } from "../WithDocument";
import { ReturnSheet } from "./ReturnSheet";

export function ReturnScreen(): ReactElement {
  return <WithDocument>{(invoice) => <Returnable invoice={invoice} />}</WithDocument>;
}

function Returnable({ invoice }: { invoice: DocumentView }): ReactElement {
  const title = useTranslation().t("documents.returning.title");
  const sold = useLedgerQuery(leftToReturn, invoice.id);
  const obstacle = hasWriteOff(invoice)
    ? "writtenOff"
    : invoice.state === "cancelled"
      ? "alreadyCancelled"
      : !canBeReturned(invoice) && "notIssued";
  if (obstacle) return <Obstacle title={title} code={obstacle} />;
  return sold.data ? (
    <ReturnForm invoice={invoice} sold={sold.data} />
  ) : (
    <LoadingScreen title={title} query={sold} />
  );
}

function ReturnForm({ invoice, sold }: { invoice: DocumentView; sold: Source }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { all } = useLocalSearchParams();
  const choosing = usePieces(sold, () => (all ? piecesLeft(sold) : []));
  const { pieces, faulty, search } = choosing;
  const [chosenDate, setDate] = useState<IsoDate>();
  const date = chosenDate ?? today;
  const [head, setHead] = useState({ warehouseId: invoice.warehouseId, notes: "" });
  const [stage, setStage] = useState<"choosing" | "refused" | "reviewing">("choosing");
  const { warehouse } = useWarehouseChoice(head.warehouseId);
  const save = useLedgerOperation(returnInvoiceLines);

  const priced = attempted(() => priceReturn(sold, pieces));
  const { lines, total } = priced instanceof Refusal ? { lines: [], total: 0 } : priced;
  const allowLeaving = useUnsavedGuard(
    (choosing.isChanged && (pieces.length > 0 || !!faulty)) || head.notes !== "",
  );
  const problem = faulty
    ? labelled(t, faulty.description, faultText(t, faulty, "return") ?? "")
    : priced instanceof Refusal && (pieces.length === 0 ? t("documents.returning.choose") : priced);
  const hasLines = choosing.lines.length > 0;

  const metaOf = (line: OpenLine): string =>
    [
      t("documents.returning.left", {
        qty: format.qty(line.remaining),
        sold: inUnitOf(line, line.qty, { t, format }),
      }),
      t("lines.each", { price: format.money(paidPrice(line, sold.pricesIncludeVat === 1), sold.currency) }),
    ].join(" · ");

  return (
    <Screen
      title={t("documents.returning.title")}
      subtitle={format.code(invoice.number ?? "")}
      scroll={false}
      toolbar={search && <SearchBar {...search} />}
      footer={
        hasLines && (
          <>
            {stage === "refused" && <Problem of={problem} />}
            <Total value={total} currency={invoice.currency} />
            <Button
              label={t("documents.returning.review")}
              onPress={() => setStage(problem ? "refused" : "reviewing")}
            />
          </>
        )
      }
    >
      <PagedList
        query={wholeList(choosing.shown)}
        keyOf={({ position }) => position}
        renderRow={(line) => (
          <PieceRow line={line} purpose="return" meta={metaOf(line)} onChoose={choosing.choose} />
        )}
        header={
          hasLines &&
          !search?.value && (
            <>
              <Inline minWidth={160}>
                <DateInput
                  label={t("common.date")}
                  value={date}
                  min={invoice.issueDate}
                  max={today}
                  onChange={setDate}
                />
                <Field label={t("common.note")}>
                  <Input
                    aria-label={t("common.note")}
                    maxLength={LONGEST_NOTE}
                    value={head.notes}
                    onChangeText={(notes) => setHead({ ...head, notes })}
                  />
                </Field>
              </Inline>
              <WarehousePicker
                value={head.warehouseId}
                onChange={({ id }) => setHead({ ...head, warehouseId: id })}
              />
              <PiecesHeading title={t("documents.returning.what")} choosing={choosing} />
            </>
          )
        }
        empty={
          <EmptyState
            icon={hasLines ? "magnify" : "check-circle-outline"}
            title={t(hasLines ? "common.noMatches" : "documents.returning.nothingLeft")}
          />
        }
      />
      {stage === "reviewing" && warehouse && (
        <ReturnSheet
          {...{ invoice, total, lines, warehouse }}
          side={invoice.side}
          currency={invoice.currency}
          contact={invoice.contact}
          accountId={paidInto(invoice)}
          onClose={() => setStage("choosing")}
          onSave={async (refundAccountId) => {
            const issued = await save.run({
              ...head,
              date,
              warehouseId: warehouse.id,
              invoiceId: invoice.id,
              lines: pieces,
              refundAccountId,
            });
            allowLeaving();
            return issued;
          }}
        />
      )}
    </Screen>
  );
}
