import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { acceptQuote, canBeRevised, deleteDocument } from "@/ledger/documents/operations";
import { canBeReturned } from "@/ledger/documents/outlook";
import { newDocumentWork } from "@/ledger/documents/unfinished";
import type { DocumentView } from "@/ledger/documents/view";
import { keepWork } from "@/ledger/work/unfinished";
import { usePapers } from "@/shared/business/papers";
import { toast, type SheetAction } from "@/shared/components";
import { useBook, useDeletion, useLedgerOperation, useShop } from "@/shared/data";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { copyOf } from "../editor/work";
import { TYPE_ICONS } from "../labels";
import { openNewDocument } from "../routes";

type Offered = SheetAction | false;

export interface DocumentActions {
  sharing: SheetAction[];
  /** The one most likely wanted, which stands beside the main button. */
  likely: Offered;
  all: Offered[];
}

/** What can be done with a document, apart from its next step. */
export function useDocumentActions(view: DocumentView, onCancel: () => void): DocumentActions {
  const { t } = useTranslation();
  const book = useBook();
  const shop = useShop();
  const messageOf = useErrorMessage();
  const { sharePdf, shareText } = usePapers();
  const accepting = useLedgerOperation(acceptQuote);
  const remove = useDeletion(deleteDocument, "/documents");
  const { id, contactId, side, state } = view;
  const isSale = side === "sale";
  const takesDeposit = isSale && state === "issued" && canBeRevised(view);

  function duplicate(): void {
    const token = randomUUID();
    keepWork(book, { ...newDocumentWork(token), token, content: copyOf(view, shop) }).then(
      () => openNewDocument(view, token),
      (failure: unknown) => toast(messageOf(failure), { tone: "error" }),
    );
  }

  const deleteDraft = (): Promise<void> =>
    remove(id, {
      title: t("documents.view.deleteTitle"),
      message: t("documents.view.deleteMessage"),
      done: t("documents.view.deleted"),
    });

  const collect: Offered = view.open > 0 && {
    icon: "cash",
    label: t(isSale ? "documents.view.collect" : "documents.view.pay"),
    onPress: () => router.navigate(`/collect?contactId=${contactId}&side=${side}&entryId=${view.entryId}`),
  };
  const edit: Offered = canBeRevised(view) && {
    icon: "pencil-outline",
    label: t("common.edit"),
    onPress: () => router.navigate(`/documents/${id}/edit`),
  };

  return {
    sharing: [
      {
        icon: "file-pdf-box",
        label: t("print.sharePdf"),
        onPress: () => sharePdf(id),
      },
      {
        icon: "message-text-outline",
        label: t("print.shareText"),
        onPress: () => shareText(id),
      },
    ],
    likely: collect || edit,
    all: [
      edit,
      view.status === "sent" && {
        icon: "check-circle-outline",
        label: t("documents.view.accept"),
        onPress: () => accepting.attempt(id),
      },
      collect,
      takesDeposit && {
        icon: "hand-coin-outline",
        label: t("documents.view.deposit"),
        hint: t("payments.depositHint"),
        onPress: () => router.navigate(`/collect?contactId=${contactId}&side=sale`),
      },
      isSale &&
        view.open > 0 && {
          icon: "bell-outline",
          label: t("documents.view.remind"),
          onPress: () => router.navigate(`/remind/${contactId}`),
        },
      canBeReturned(view) && {
        icon: TYPE_ICONS.return,
        label: t("documents.returning.title"),
        onPress: () => router.navigate(`/documents/${id}/return`),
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
        onPress: onCancel,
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
