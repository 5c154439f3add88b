import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { allAccounts } from "@/ledger/accounts/queries";
import { paymentDetails } from "@/ledger/payments/details";
import { settlingDirection } from "@/ledger/payments/model";
import { beforePayment } from "@/ledger/payments/preview";
import { LoadingScreen } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useRouteSide } from "@/shared/business/debts";
import { DebtorChoice } from "./components/DebtorChoice";
import { PaymentForm } from "./components/PaymentForm";
import { titleKeyOf, type PaymentTask } from "./task";

/** Collects, pays a supplier, refunds a credit, or corrects any of the three. */
export function CollectScreen(): ReactElement {
  const params = useLocalSearchParams<{
    contactId?: string;
    entryId?: string;
    correct?: string;
    refund?: string;
  }>();
  const side = useRouteSide();
  const [picked, setPicked] = useState<number | null>(null);
  const contactId = params.contactId ? Number(params.contactId) : picked;
  if (params.correct) return <Correction paymentId={Number(params.correct)} />;
  if (contactId === null) return <DebtorChoice side={side} onPick={setPicked} />;
  const task = { side, isRefund: !!params.refund, debtIds: params.entryId ? [Number(params.entryId)] : [] };
  return <LoadedForm firstContactId={contactId} task={task} />;
}

function Correction({ paymentId }: { paymentId: number }): ReactElement {
  const { t } = useTranslation();
  const details = useLedgerQuery(paymentDetails, paymentId);
  if (!details.data)
    return <LoadingScreen title={t("payments.correctTitle")} icon="hand-coin-outline" query={details} />;
  const { payment, party } = details.data;
  if (!party) return <Redirect href={`/payments/${paymentId}`} />;
  const { side, contact, settled, job } = party;
  const isRefund = payment.direction !== settlingDirection(side);
  const idsOf = (entries: typeof settled): number[] => entries.map(({ id }) => id);
  const task: PaymentTask = {
    side,
    isRefund,
    corrected: payment,
    debtIds: isRefund || job ? [] : idsOf(settled),
  };
  if (job)
    task.deposit = {
      jobId: job.id,
      held: job.isOpen,
      refundIds: idsOf(settled.filter((each) => each.isPayment)),
    };
  return <LoadedForm firstContactId={contact.id} task={task} />;
}

/** The form stays mounted while another contact loads, so what was typed is kept. */
function LoadedForm({ firstContactId, task }: { firstContactId: number; task: PaymentTask }): ReactElement {
  const { t } = useTranslation();
  const [contactId, setContactId] = useState(firstContactId);
  const before = useLedgerQuery(beforePayment, {
    contactId,
    side: task.side,
    correctedId: task.corrected?.id ?? null,
  });
  // The account is known before the form shows, so the quickest tap on Collect finds it chosen.
  const accounts = useLedgerQuery(allAccounts);
  if (!before.data || !accounts.data)
    return (
      <LoadingScreen
        title={t(titleKeyOf(task))}
        icon="hand-coin-outline"
        query={before.data ? accounts : before}
      />
    );
  return <PaymentForm task={task} {...before.data} onContactChange={setContactId} />;
}
