import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IsoDate } from "@/ledger/dates/calendar";
import { canBeReturned, hasWriteOff, paidInto } from "@/ledger/documents/outlook";
import { priceReturn, qtyLeft, type Source } from "@/ledger/documents/pieces";
import { leftToReturn, returnInvoiceLines } from "@/ledger/documents/returns";
import type { DocumentView } from "@/ledger/documents/view";
import { attempted, Refusal } from "@/ledger/refusal";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { fold, searchWords } from "@/ledger/text/search";
import { useWarehouseChoice, WarehousePicker } from "@/shared/business/pickers";
import {
  Amount,
  Banner,
  Button,
  Detail,
  EmptyState,
  Field,
  Inline,
  Input,
  PagedList,
  QueryView,
  Screen,
  SearchBar,
  Section,
} from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery, wholeList } from "@/shared/data";
import { DateInput } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { errorMessage } from "@/shared/i18n/errorMessage";
import { useUnsavedGuard } from "@/shared/navigation";
import { WithDocument } from "../WithDocument";
import { faultOf, ReturnRow, type Chosen, type OpenLine } from "./ReturnRow";
import { ReturnSheet } from "./ReturnSheet";

export function ReturnScreen(): ReactElement {
  return <WithDocument>{(invoice) => <Returnable invoice={invoice} />}</WithDocument>;
}

function Returnable({ invoice }: { invoice: DocumentView }): ReactElement {
  const { t } = useTranslation();
  const sold = useLedgerQuery(leftToReturn, invoice.id);
  const obstacle = hasWriteOff(invoice)
    ? "writtenOff"
    : invoice.state === "cancelled"
      ? "alreadyCancelled"
      : !canBeReturned(invoice) && "notIssued";
  if (sold.data && !obstacle) return <ReturnForm invoice={invoice} sold={sold.data} />;
  return (
    <Screen title={t("documents.returning.title")}>
      {obstacle ? (
        <EmptyState icon="lock-outline" tone="neutral" title={t(`refusals.${obstacle}`)} />
      ) : (
        <QueryView query={sold} />
      )}
    </Screen>
  );
}

const SEARCH_FROM_LINES = 10;

const allOf = (lines: readonly OpenLine[]): Record<number, Chosen> =>
  Object.fromEntries(lines.map(({ position, remaining }) => [position, remaining]));

function ReturnForm({ invoice, sold }: { invoice: DocumentView; sold: Source }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { all } = useLocalSearchParams();
  const open = sold.lines
    .map((line, position) => ({ ...line, position, remaining: qtyLeft(line) }))
    .filter(({ remaining }) => remaining > 0);
  const [start] = useState(() => allOf(all ? open : []));
  const [chosen, setChosen] = useState(start);
  const [chosenDate, setDate] = useState<IsoDate>();
  const date = chosenDate ?? today;
  const [head, setHead] = useState({ warehouseId: invoice.warehouseId, notes: "" });
  const [text, setText] = useState("");
  const [stage, setStage] = useState<"choosing" | "refused" | "reviewing">("choosing");
  const { warehouse } = useWarehouseChoice(head.warehouseId);
  const save = useLedgerOperation(returnInvoiceLines);

  const ticked = open.filter(({ position }) => chosen[position] !== undefined);
  const faulty = ticked.filter((line) => faultOf(chosen[line.position], line));
  const pieces = ticked
    .filter((line) => !faulty.includes(line))
    .map(({ position }) => ({ position, qty: chosen[position] ?? 0 }));
  const priced = attempted(() => priceReturn(sold, pieces));
  const { lines, total } = priced instanceof Refusal ? { lines: [], total: 0 } : priced;
  const allowLeaving = useUnsavedGuard((chosen !== start && ticked.length > 0) || head.notes !== "");
  const [first] = faulty;
  const fault = first && faultOf(chosen[first.position], first);
  const problem = fault
    ? t("form.labelled", { label: first.description, value: t(`refusals.${fault}`) })
    : priced instanceof Refusal &&
      (pieces.length === 0 ? t("documents.returning.choose") : errorMessage(t, priced));

  const words = searchWords(text);
  const shown = open.filter(({ description }) => words.every((word) => fold(description).includes(word)));
  const everything = ticked.length === open.length;

  return (
    <Screen
      title={t("documents.returning.title")}
      subtitle={format.code(invoice.number ?? "")}
      scroll={false}
      toolbar={open.length >= SEARCH_FROM_LINES && <SearchBar value={text} onChangeText={setText} />}
      footer={
        open.length > 0 && (
          <>
            {stage === "refused" && !!problem && <Banner kind="error" message={problem} />}
            <Detail
              strong
              label={t("common.total")}
              value={<Amount variant="figure" value={total} currency={invoice.currency} />}
            />
            <Button
              label={t("documents.returning.review")}
              onPress={() => setStage(problem ? "refused" : "reviewing")}
            />
          </>
        )
      }
    >
      <PagedList
        query={wholeList(shown)}
        keyOf={({ position }) => position}
        renderRow={(line) => (
          <ReturnRow
            line={line}
            currency={invoice.currency}
            qty={chosen[line.position]}
            onChange={(qty) => setChosen((last) => ({ ...last, [line.position]: qty }))}
          />
        )}
        header={
          open.length > 0 &&
          words.length === 0 && (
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
              <Section
                title={t("documents.returning.what")}
                action={{
                  label: t(everything ? "common.clear" : "documents.returning.everything"),
                  onPress: () => setChosen(allOf(everything ? [] : open)),
                }}
              />
            </>
          )
        }
        empty={
          <EmptyState
            icon={open.length > 0 ? "magnify" : "check-circle-outline"}
            title={t(open.length > 0 ? "common.noMatches" : "documents.returning.nothingLeft")}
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
