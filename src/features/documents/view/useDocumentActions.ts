import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { closeOrder } from "@/ledger/documents/convert";
import { canBeCorrected } from "@/ledger/documents/correct";
import { acceptQuote, canBeRevised, deleteDocument } from "@/ledger/documents/operations";
import { canBeReturned, nextStepOf, takesDeposit, type NextStep } from "@/ledger/documents/outlook";
import { canBeRepeated } from "@/ledger/documents/repeats";
import { newDocumentWork } from "@/ledger/documents/unfinished";
import type { DocumentView } from "@/ledger/documents/view";
import { keepWork } from "@/ledger/work/unfinished";
import { confirm, toast, type SheetAction } from "@/shared/components";
import { useBook, useDeletion, useLedgerOperation, useShop, useTrade } from "@/shared/data";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { copyOf } from "../editor/work";
import { TYPE_ICONS } from "../labels";
import { openNewDocument } from "../routes";
import { stepButtons, type Offered } from "./stepButtons";
import { useSteps, type Steps } from "./useSteps";

export type DocumentSheet = "send" | "cancel" | "deposit" | "notes" | "repeat";

export interface DocumentActions {
  step: NextStep | null;
  steps: Steps;
  /** The main button first. */
  buttons: SheetAction[];
  menu: Offered[];
}

/** All that can be done with a document. */
export function useDocumentActions(
  view: DocumentView,
  open: (sheet: DocumentSheet) => void,
): DocumentActions {
  const { t } = useTranslation();
  const book = useBook();
  const shop = useShop();
  const { keepsStock } = useTrade();
  const messageOf = useErrorMessage();
  const steps = useSteps(view);
  const accepting = useLedgerOperation(acceptQuote, { repeatable: true });
  const closing = useLedgerOperation(closeOrder, { repeatable: true });
  const remove = useDeletion(deleteDocument, "/documents");
  const { id, contactId, side, state } = view;
  const isSale = side === "sale";
  const step = nextStepOf(view);

  function duplicate(): void {
    const token = randomUUID();
    keepWork(book, { ...newDocumentWork(token), token, content: copyOf(view, shop) }).then(
      () => openNewDocument(view, token),
      (failure: unknown) => toast(messageOf(failure), { tone: "error" }),
    );
  }

  async function close(): Promise<void> {
    const label = t("documents.view.close");
    if (
      await confirm({
        title: t("documents.view.closeTitle"),
        message: t("documents.view.closeMessage"),
        confirmLabel: label,
      })
    )
      closing.attempt(id);
  }

  const deleteDraft = (): Promise<void> =>
    remove(id, {
      title: t("documents.view.deleteTitle"),
      message: t("documents.view.deleteMessage"),
      done: t("documents.view.deleted"),
    });

  const send: SheetAction = {
    icon: "send-outline",
    label: t(view.unsent && (isSale || view.type === "order") ? "common.send" : "common.share"),
    onPress: () => open("send"),
  };
  const collect: Offered = view.open > 0 && {
    icon: "cash",
    label: t(isSale ? "payments.settle.sale" : "payments.settle.purchase"),
    onPress: () => router.navigate(`/collect?contactId=${contactId}&side=${side}&entryId=${view.entryId}`),
  };
  const edit: Offered = canBeRevised(view) && {
    icon: "pencil-outline",
    label: t("common.edit"),
    onPress: () => router.navigate(`/documents/${id}/edit`),
  };
  const asksRate = !isSale && view.currency !== shop.baseCurrency;
  const { shown, rarer } = stepButtons(view, { t, step, steps, asksRate, keepsStock, send, collect, edit });

  const unlessShown = (action: Offered): Offered => action && !shown.includes(action) && action;

  return {
    step,
    steps,
    buttons: shown,
    menu: [
      unlessShown(edit),
      canBeCorrected(view) && {
        icon: "pencil-outline",
        label: t("common.correct"),
        onPress: () => router.navigate(`/documents/${id}/correct`),
      },
      view.status === "sent" && {
        icon: "check-circle-outline",
        label: t("documents.view.accept"),
        onPress: () => accepting.attempt(id),
      },
      unlessShown(collect),
      takesDeposit(view) && {
        icon: "hand-coin-outline",
        label: t(`documents.deposit.action.${side}`),
        onPress: () => open("deposit"),
      },
      view.creditLeft > 0 && {
        icon: "cash-refund",
        label: t("documents.view.refund"),
        onPress: () => router.navigate(`/collect?contactId=${contactId}&side=${side}&refund=1`),
      },
      isSale &&
        view.open > 0 && {
          icon: "bell-outline",
          label: t("contacts.remind"),
          onPress: () => router.navigate(`/remind/${contactId}`),
        },
      ...rarer,
      view.standing === "partlyTaken" && {
        icon: "flag-checkered",
        label: t("documents.view.close"),
        onPress: () => void close(),
      },
      canBeReturned(view) && {
        icon: TYPE_ICONS.return,
        label: t("documents.returning.title"),
        onPress: () => router.navigate(`/documents/${id}/return`),
      },
      canBeRepeated(view) && {
        icon: "repeat",
        label: t("documents.repeat.action"),
        onPress: () => open("repeat"),
      },
      !edit && {
        icon: "note-text-outline",
        label: t("documents.editor.details"),
        onPress: () => open("notes"),
      },
      view.type !== "return" && {
        icon: "content-copy",
        label: t("documents.view.duplicate"),
        onPress: duplicate,
      },
      state === "issued" && {
        icon: "close-circle-outline",
        label: t("documents.cancel.action"),
        destructive: true,
        onPress: () => open("cancel"),
      },
      state === "draft" && {
        icon: "trash-can-outline",
        label: t("common.delete"),
        destructive: true,
        onPress: () => void deleteDraft(),
      },
    ],
  };
}
