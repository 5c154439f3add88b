import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { monthOf } from "@/ledger/dates/calendar";
import type { DocumentContent } from "@/ledger/documents/compose";
import { canBeCorrected, correctDocument } from "@/ledger/documents/correct";
import {
  cancellationOutlook,
  hasWriteOff,
  ownPayments,
  postingAs,
  reversalsOf,
} from "@/ledger/documents/outlook";
import type { DocumentView } from "@/ledger/documents/view";
import { sumOf } from "@/ledger/money/units";
import type { RefusalCode } from "@/ledger/refusal";
import { shortagesAfter } from "@/ledger/stock/shortages";
import { StockWarning } from "@/shared/business/papers";
import { Banner, Button, choose, toast } from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useWork } from "../editor/useWork";
import { WorkScreen } from "../editor/WorkScreen";
import { Obstacle } from "../Obstacle";
import { WithDocument } from "../WithDocument";

export function CorrectScreen(): ReactElement {
  return <WithDocument>{(view) => <Correctable view={view} />}</WithDocument>;
}

function obstacleOf(view: DocumentView): RefusalCode | false {
  if (!canBeCorrected(view)) return "notCorrectable";
  if (view.returns.some(({ state }) => state === "issued")) return "hasReturn";
  if (view.type === "delivery" && view.followed) return "hasFollower";
  return hasWriteOff(view) && "writtenOff";
}

function Correctable({ view }: { view: DocumentView }): ReactElement {
  const { t } = useTranslation();
  // As it was on opening, so that its own save does not turn the form into a refusal.
  const [opened] = useState(view);
  const code = obstacleOf(opened);
  return code ? <Obstacle title={t("common.correct")} code={code} /> : <Correction view={opened} />;
}

function Correction({ view }: { view: DocumentView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const editing = useWork(view, view);
  const correcting = useLedgerOperation(correctDocument, { token: editing.token });
  const number = format.code(view.number ?? "");
  const { takesAlong, returnIsBetter } = cancellationOutlook(view, today);

  const { priced, warehouse } = editing;
  const copy = { ...view, ...priced.totals, warehouseId: warehouse?.id ?? view.warehouseId };
  const shortages = useLedgerQuery(shortagesAfter, [...reversalsOf(view), ...postingAs(copy).movements]);

  /** A total that was paid on the spot was either mistyped with its payment, or really paid. Null backs out. */
  async function askPaidInFull(): Promise<boolean | null> {
    const paid = sumOf(ownPayments(view), ({ amount }) => amount);
    const total = copy.total;
    if (paid === 0 || paid !== view.total || total === paid) return false;
    const amounts = { paid: format.money(paid, view.currency), total: format.money(total, view.currency) };
    const isWalkIn = !editing.contact;
    return choose({
      title: t("documents.correct.paidTitle"),
      message: t(isWalkIn ? "documents.correct.paidByWalkIn" : "documents.correct.paidMessage", amounts),
      options: [
        ...(isWalkIn
          ? []
          : [{ value: false, label: t("documents.correct.wasPaid", { amount: amounts.paid }) }]),
        { value: true, label: t("documents.correct.wasPaid", { amount: amounts.total }) },
      ],
    });
  }

  async function save(content: DocumentContent): Promise<void> {
    const paidInFull = await askPaidInFull();
    if (paidInFull === null) return;
    const issued = await correcting.run({ ...content, id: view.id, paidInFull });
    toast(t("documents.correct.done", { number: format.code(issued.number), old: number }));
    router.dismissTo(`/documents/${issued.id}`);
  }

  const notice = [
    t("documents.correct.intro", { number }),
    takesAlong && t("documents.correct.deliveryNote", { number: format.code(takesAlong.number ?? "") }),
    returnIsBetter && t("documents.correct.earlierMonth", { month: format.month(monthOf(view.issueDate)) }),
  ];
  return (
    <WorkScreen
      editing={editing}
      title={t("common.correct")}
      subtitle={number}
      notice={<Banner message={notice.filter(Boolean).join(" ")} />}
    >
      <StockWarning short={shortages.data ?? []} />
      <Button
        label={t("documents.correct.save")}
        busy={correcting.busy}
        disabled={editing.pending}
        onPress={() => void editing.submit(save, true)}
      />
    </WorkScreen>
  );
}
