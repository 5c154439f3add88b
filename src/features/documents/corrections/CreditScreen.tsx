import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { onSide } from "@/ledger/contacts/model";
import type { DocumentContent } from "@/ledger/documents/compose";
import { DIRECTIONS } from "@/ledger/documents/model";
import { returnWithoutInvoice } from "@/ledger/documents/returns";
import { Button } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useWork } from "../editor/useWork";
import { WorkScreen } from "../editor/WorkScreen";
import { oneOf } from "../routes";
import { ReturnSheet } from "./ReturnSheet";

/** A return without an invoice, or an amount credited with no goods. */
export function CreditScreen(): ReactElement {
  const { t } = useTranslation();
  const direction = oneOf(DIRECTIONS, useLocalSearchParams().side) ?? "sale";
  const editing = useWork({ type: "return", direction });
  const save = useLedgerOperation(returnWithoutInvoice, { token: editing.token });
  const [reviewed, setReviewed] = useState<DocumentContent | null>(null);
  const { contact, warehouse, priced } = editing;

  function review(content: DocumentContent): void {
    if (direction === "purchase") onSide(contact, direction);
    setReviewed(content);
  }

  return (
    <>
      <WorkScreen editing={editing} title={t("documents.returning.looseTitle")}>
        <Button
          disabled={editing.pending}
          label={t("documents.returning.review")}
          onPress={() => void editing.submit(review)}
        />
      </WorkScreen>
      {reviewed && warehouse && priced.totals && (
        <ReturnSheet
          direction={direction}
          total={priced.totals.total}
          currency={priced.pricing.currency}
          lines={reviewed.lines}
          warehouse={warehouse}
          contact={
            contact && {
              name: contact.name,
              balance: direction === "sale" ? contact.receivable : contact.payable,
            }
          }
          onSave={(refundAccountId) => save.run({ ...reviewed, direction, refundAccountId })}
          onClose={() => setReviewed(null)}
        />
      )}
    </>
  );
}
