import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { lastOrderOf } from "@/ledger/documents/queries";
import { unfinishedDocuments } from "@/ledger/documents/unfinished";
import { Amount, Row, Rows, useOwnToast } from "@/shared/components";
import { useLedgerQuery, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { UnfinishedRows } from "../list/UnfinishedRows";
import type { Editing } from "./useWork";
import { copyOf } from "./work";

/** A new document starts blank. Work of its kind that was left is offered, and never put in unasked. */
export function LeftOver({ editing: { kind, work } }: { editing: Editing }): ReactElement {
  const { data = [] } = useLedgerQuery(unfinishedDocuments);
  const fitting = data.filter(
    ({ type, side, contactId, lineCount }) =>
      type === kind.type &&
      side === kind.side &&
      lineCount > 0 &&
      (work.contactId ?? contactId) === contactId,
  );
  return <UnfinishedRows replaces works={fitting.slice(0, 3)} />;
}

/** Fills the lines from the contact's last order, at its prices. */
export function SameAsLastTime({ editing }: { editing: Editing }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const toast = useOwnToast();
  const { kind, contact, work, change } = editing;
  const isOffered = !!contact && work.lines.length === 0 && kind.type !== "return";
  const { data: last } = useLedgerQuery(
    lastOrderOf,
    { contactId: contact?.id ?? 0, side: kind.side },
    { enabled: isOffered, keepPrevious: false },
  );
  if (!isOffered || !last) return null;

  const reprice = (): void =>
    change(({ lines }) => ({
      lines: lines.map((line) =>
        line.productId ? { ...line, own: null, discount: null, vatRate: null } : line,
      ),
    }));

  function fill(source: NonNullable<typeof last>): void {
    change(() => ({ lines: copyOf(source, shop).lines }));
    if (source.lines.some(({ productId }) => productId))
      toast(t("documents.editor.lastPrices"), {
        action: { label: t("documents.editor.todaysPrices"), onPress: reprice },
      });
  }

  return (
    <Rows>
      <Row
        icon="history"
        title={t("documents.editor.sameAsLast")}
        meta={`${format.date(last.issueDate)} · ${t("lines.count", { count: last.lines.length })}`}
        value={<Amount value={last.total} currency={last.currency} />}
        onPress={() => fill(last)}
      />
    </Rows>
  );
}
