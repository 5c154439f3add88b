import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Side } from "@/ledger/contacts/model";
import type { Issued } from "@/ledger/documents/issue";
import type { DocumentLine, LedgerDocument } from "@/ledger/documents/model";
import { postingAs } from "@/ledger/documents/outlook";
import { stockSign } from "@/ledger/documents/posting";
import { refundable } from "@/ledger/documents/returns";
import type { GivingBack } from "@/ledger/documents/unpost";
import type { Money } from "@/ledger/money/units";
import { opposite, settlingDirection } from "@/ledger/payments/model";
import { shortagesAfter } from "@/ledger/stock/shortages";
import { QueryView, Sheet, toast } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { OutcomeReview, type Outcome } from "./OutcomeReview";

interface ReturnSheetProps extends Pick<Outcome, "contact" | "currency"> {
  side: Side;
  total: Money;
  lines: DocumentLine[];
  warehouse: { id: number; name: string };
  invoice?: Pick<LedgerDocument, "number" | "open">;
  /** Where the invoice was paid. */
  accountId?: number | null;
  onSave: (refundAccountId: number | null) => Promise<Issued>;
  onClose: () => void;
}

/** The last step of any return. It is open while mounted, and opens the credit note once that is issued. */
export function ReturnSheet(props: ReturnSheetProps): ReactElement {
  const { side, total, lines, warehouse, invoice, accountId, contact, currency, onSave, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const returned = { type: "return", side, lines, total, currency, rate: null, movesStock: 1 } as const;
  const { movements } = postingAs({ ...returned, warehouseId: warehouse.id });
  const shortages = useLedgerQuery(shortagesAfter, movements);
  const go = stockSign({ type: "return", side });
  const amount = refundable(total, invoice?.open ?? 0);
  const effects = [
    t(`documents.returning.issues.${side}`, { amount: format.money(total, currency) }),
    amount < total &&
      t("documents.returning.reduces", {
        amount: format.money(total - amount, currency),
        number: format.code(invoice?.number ?? ""),
      }),
  ];

  async function confirm({ refundAccountId = null }: GivingBack): Promise<void> {
    const { id, number } = await onSave(refundAccountId);
    onClose();
    toast(t("documents.view.issued", { number: format.code(number) }));
    router.replace(`/documents/${id}`);
  }

  return (
    <Sheet visible onClose={onClose} title={t("documents.outcome.title")}>
      <QueryView query={shortages}>
        {(short) => (
          <OutcomeReview
            confirmLabel={t(`documents.returning.confirm.${side}`)}
            onConfirm={confirm}
            outcome={{
              effects,
              currency,
              contact,
              balanceChange: -total,
              money: { amount, direction: opposite(settlingDirection(side)), accountId, keptByDefault: true },
              goods: {
                go: movements.length > 0 ? go : null,
                warehouse: warehouse.name,
                short,
              },
            }}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
