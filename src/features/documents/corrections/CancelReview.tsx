import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { CountOrder } from "@/ledger/book";
import { cancelDocument } from "@/ledger/documents/cancel";
import type { CountSince } from "@/ledger/documents/countsSince";
import type { ListedDocument } from "@/ledger/documents/listed";
import { isBooked } from "@/ledger/documents/model";
import { cancellationOutlook, ownPayments, paidInto } from "@/ledger/documents/outlook";
import type { GivingBack } from "@/ledger/documents/unpost";
import type { DocumentView } from "@/ledger/documents/view";
import { sumOf } from "@/ledger/money/units";
import { opposite, settlingDirection } from "@/ledger/payments/model";
import { Rows, SwitchRow, toast } from "@/shared/components";
import { useBook, useLedgerOperation } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { OutcomeReview, type Outcome } from "./OutcomeReview";

/** It never happened, or it did and is undone now. */
export type Why = "mistake" | "goesBack";

interface CancelReviewProps {
  view: DocumentView;
  /** Null where no count has come since, so that it makes no difference. */
  why: Why | null;
  counts: readonly CountSince[];
  onDone: () => void;
}

export function CancelReview({ view, why, counts, onDone }: CancelReviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const cancel = useLedgerOperation(cancelDocument);
  const [cameAfter, setCameAfter] = useState({ goods: false, money: false });
  const { takesAlong, reopens, deposit, ...outlook } = cancellationOutlook(view, today);
  const { id, type, total, currency } = view;
  const isMistake = why === "mistake";
  const naming = ({ number }: ListedDocument): { number: string } => ({ number: format.code(number ?? "") });
  const sameDay = isMistake ? counts.filter(({ date }) => date === view.issueDate) : [];
  const staysCounted = isMistake && !cameAfter.goods && counts.some(({ of }) => of === "goods");

  function money(): Outcome["money"] {
    const settling = settlingDirection(view.side);
    const direction = type === "return" ? settling : opposite(settling);
    if (!isBooked(view)) {
      const asPaid = reopens
        ? []
        : view.deposits.map(({ accountName, held }) => ({ accountName, amount: held }));
      return { direction, asPaid, amount: sumOf(asPaid, ({ amount }) => amount), onlyAsPaid: true };
    }
    const asPaid = isMistake ? ownPayments(view) : view.settlings.filter(({ kind }) => kind === "payment");
    return {
      ...{ direction, asPaid, accountId: paidInto(view), neverPaid: isMistake },
      amount: sumOf(asPaid, ({ amount }) => amount),
      // The job goes on, and so does its deposit.
      keptByDefault: deposit > 0 && !!reopens && !isMistake,
    };
  }

  const outcome: Outcome = {
    effects: [
      t("documents.cancel.keepsNumber"),
      takesAlong && t("documents.cancel.takesAlong", naming(takesAlong)),
      reopens && t("documents.cancel.reopens", naming(reopens)),
      reopens &&
        deposit > 0 &&
        t("documents.cancel.depositStays", { ...naming(reopens), amount: format.money(deposit, currency) }),
      view.repeat && t("documents.cancel.stillRepeats"),
    ],
    currency,
    contact: view.contact,
    balanceChange: type === "return" ? total : type === "invoice" ? -total : 0,
    money: money(),
    goods: {
      go: outlook.goodsGo,
      warehouse: view.warehouseName,
      short: staysCounted ? [] : outlook.short,
      staysCounted,
    },
  };

  async function confirm(givingBack: GivingBack): Promise<void> {
    const orderOf = (of: CountSince["of"]): CountOrder =>
      !isMistake ? "afterAll" : cameAfter[of] ? "after" : "before";
    await cancel.run({
      id,
      ...(isBooked(view) ? givingBack : { refundDeposits: givingBack.refundAsPaid }),
      countOrders: why ? { goods: orderOf("goods"), money: orderOf("money") } : undefined,
    });
    onDone();
    toast(t("documents.cancel.done", naming(view)));
  }

  return (
    <>
      {sameDay.length > 0 && (
        <Rows>
          {sameDay.map(({ of, name }) => (
            <SwitchRow
              key={of}
              title={t("documents.cancel.beforeCount", { name })}
              checked={!cameAfter[of]}
              onChange={(before) => setCameAfter({ ...cameAfter, [of]: !before })}
            />
          ))}
        </Rows>
      )}
      <OutcomeReview
        destructive
        outcome={outcome}
        confirmLabel={t("documents.cancel.action")}
        onConfirm={confirm}
      />
    </>
  );
}
