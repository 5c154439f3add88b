import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { convertDocument, type Conversion } from "@/ledger/documents/convert";
import type { Issued } from "@/ledger/documents/issue";
import type { FollowerType } from "@/ledger/documents/model";
import { issueDocument } from "@/ledger/documents/operations";
import { editedDocumentWork } from "@/ledger/documents/unfinished";
import type { DocumentView } from "@/ledger/documents/view";
import { discardWork, keptWork } from "@/ledger/work/unfinished";
import { choose, toast } from "@/shared/components";
import { useBook, useLedgerOperation } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { editorOf, showDocument } from "../routes";

export interface Steps {
  issue: () => void;
  /** In one tap. */
  convert: (to: FollowerType, lines?: Conversion["lines"]) => void;
  /** Opens the form for a part, or for a supplier's own paper. */
  take: (to: FollowerType) => void;
  busy: boolean;
}

/** The ways on from a document. Each first settles an edit that was left unsaved, which it would leave behind. */
export function useSteps(view: DocumentView): Steps {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook();
  const converting = useLedgerOperation(convertDocument);
  const issuing = useLedgerOperation(issueDocument);
  const discarding = useLedgerOperation(discardWork, { repeatable: true });
  const { id } = view;

  function show(issued: Issued): void {
    toast(t("documents.view.issued", { number: format.code(issued.number) }));
    showDocument(issued.id);
  }

  async function afterEdit(step: () => void): Promise<void> {
    const editor = editorOf(view);
    // Read now, since the owner may have left the editor a moment ago.
    const edit = editor && (await keptWork(book, editedDocumentWork(id)).catch(() => view.hasUnsavedEdit));
    if (!edit) return step();
    const answer = await choose({
      title: t("documents.view.unsavedTitle"),
      message: t("documents.view.unsavedChanges"),
      options: [
        { value: "edit", label: t("documents.view.backToEdit") },
        { value: "discard", label: t("documents.view.goOnWithout"), destructive: true },
      ],
    });
    if (answer === "edit") router.navigate(editor);
    if (answer === "discard") discarding.attempt(editedDocumentWork(id), step);
  }

  return {
    issue: () => void afterEdit(() => issuing.attempt(id, show)),
    convert: (to, lines) => void afterEdit(() => converting.attempt({ id, to, lines }, show)),
    take: (to) => void afterEdit(() => router.navigate(`/documents/${id}/take?to=${to}`)),
    busy: converting.busy || issuing.busy,
  };
}
