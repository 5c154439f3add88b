import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { monthOf } from "@/ledger/dates/calendar";
import { cancelDocument } from "@/ledger/documents/cancel";
import type { ListedDocument } from "@/ledger/documents/listed";
import { cancellationOutlook, hasWriteOff, paidInto } from "@/ledger/documents/outlook";
import type { DocumentView } from "@/ledger/documents/view";
import { opposite, settlingDirection } from "@/ledger/payments/model";
import { Banner, Button, Sheet, toast } from "@/shared/components";
import { useBook, useLedgerOperation } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { OutcomeReview, type Outcome } from "./OutcomeReview";

/** It is open while mounted. */
export function CancelSheet({ view, onClose }: { view: DocumentView; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const cancel = useLedgerOperation(cancelDocument);
  const [insists, setInsists] = useState(false);
  const { waitsFor, takesAlong, reopens, ...outlook } = cancellationOutlook(view, today);
  const { id, type, total } = view;
  const naming = ({ number }: ListedDocument): { number: string } => ({ number: format.code(number ?? "") });
  const title = t("documents.cancel.title", naming(view));
  const leaving = (go: () => void) => (): void => {
    onClose();
    go();
  };

  const first = waitsFor
    ? {
        message: t("documents.cancel.waitsFor", naming(waitsFor)),
        label: t("documents.cancel.open", naming(waitsFor)),
        go: () => router.setParams({ id: String(waitsFor.id) }),
      }
    : hasWriteOff(view) && {
        message: t("refusals.writtenOff"),
        label: t("documents.cancel.openContact"),
        go: () => router.navigate(`/contacts/${view.contactId}`),
      };
  const asking =
    first ||
    (outlook.returnIsBetter &&
      !insists && {
        message: t("documents.cancel.earlierMonth", { month: format.month(monthOf(view.issueDate)) }),
        label: t("documents.cancel.returnInstead"),
        go: () => router.navigate(`/documents/${id}/return?all=1`),
      });

  const settling = settlingDirection(view.side);
  const outcome: Outcome = {
    effects: [
      t("documents.cancel.keepsNumber"),
      takesAlong && t("documents.cancel.takesAlong", naming(takesAlong)),
      reopens && t("documents.cancel.reopens", naming(reopens)),
    ],
    currency: view.currency,
    contact: view.contact,
    balanceChange: type === "return" ? total : type === "invoice" ? -total : 0,
    money:
      type === "invoice" || type === "return"
        ? {
            amount: outlook.money,
            direction: type === "return" ? settling : opposite(settling),
            accountId: paidInto(view),
          }
        : null,
    goods: { go: outlook.goodsGo, warehouse: view.warehouseName, short: outlook.short },
  };

  async function confirm(refundAccountId: number | null): Promise<void> {
    await cancel.run({ id, refundAccountId });
    onClose();
    toast(t("documents.cancel.done", naming(view)));
  }

  return (
    <Sheet visible onClose={onClose} title={title}>
      {asking ? (
        <>
          <Banner kind="warning" message={asking.message} />
          <Button label={asking.label} onPress={leaving(asking.go)} />
          {!first && (
            <Button variant="plain" label={t("documents.cancel.anyway")} onPress={() => setInsists(true)} />
          )}
        </>
      ) : (
        <OutcomeReview
          destructive
          outcome={outcome}
          confirmLabel={t("documents.cancel.action")}
          onConfirm={confirm}
        />
      )}
    </Sheet>
  );
}
