import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { onSide, SIDES } from "@/ledger/contacts/model";
import type { DocumentContent } from "@/ledger/documents/compose";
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
  const side = oneOf(SIDES, useLocalSearchParams().side) ?? "sale";
  const editing = useWork({ type: "return", side });
  const save = useLedgerOperation(returnWithoutInvoice, { token: editing.token });
  const [reviewed, setReviewed] = useState<DocumentContent | null>(null);
  const { contact, warehouse, priced } = editing;

  function review(content: DocumentContent): void {
    if (side === "purchase") onSide(contact, side);
    setReviewed(content);
  }

  return (
    <>
      <WorkScreen editing={editing} title={t("documents.returning.looseTitle")}>
        <Button
          disabled={editing.pending}
          label={t("documents.returning.review")}
          onPress={() => void editing.submit(review, true)}
        />
      </WorkScreen>
      {reviewed && warehouse && priced.totals && (
        <ReturnSheet
          side={side}
          total={priced.totals.total}
          currency={priced.pricing.currency}
          lines={priced.totals.lines}
          warehouse={warehouse}
          contact={
            contact && {
              name: contact.name,
              balance: side === "sale" ? contact.receivable : contact.payable,
            }
          }
          onSave={(refundAccountId) => save.run({ ...reviewed, side, refundAccountId })}
          onClose={() => setReviewed(null)}
        />
      )}
    </>
  );
}
