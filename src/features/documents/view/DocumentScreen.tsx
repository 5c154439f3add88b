import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DocumentView } from "@/ledger/documents/view";
import { kindName, usePapers } from "@/shared/business/papers";
import { ActionSheet, Screen } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { CancelSheet } from "../corrections/CancelSheet";
import { RepeatSheet } from "../repeats/RepeatSheet";
import { WithDocument } from "../WithDocument";
import { DepositSheet } from "./DepositSheet";
import { DocumentBody } from "./DocumentBody";
import { NextStepBar } from "./NextStepBar";
import { NotesSheet } from "./NotesSheet";
import { SendSheet } from "./SendSheet";
import { useDocumentActions, type DocumentSheet } from "./useDocumentActions";

export function DocumentScreen(): ReactElement {
  return <WithDocument>{(view) => <Document key={view.id} view={view} />}</WithDocument>;
}

/** A step along the chain changes the route's id, so Back always leaves to where the owner came from. */
function Document({ view }: { view: DocumentView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [sheet, setSheet] = useState<DocumentSheet | "more" | null>(null);
  const papers = usePapers();
  const actions = useDocumentActions(view, setSheet);
  const opened = { view, onClose: (): void => setSheet(null) };
  const title = kindName(t, view);
  const number = view.number && format.code(view.number);

  return (
    <Screen
      title={title}
      subtitle={number ?? t("documents.statuses.draft")}
      scroll={false}
      actions={[
        { icon: "share-variant-outline", label: t("common.share"), onPress: () => setSheet("send") },
        { icon: "dots-vertical", label: t("common.moreActions"), onPress: () => setSheet("more") },
      ]}
      footer={<NextStepBar view={view} actions={actions} />}
    >
      <DocumentBody view={view} onEditNotes={() => setSheet("notes")} onRepeat={() => setSheet("repeat")} />
      {sheet === "more" && (
        <ActionSheet visible onClose={opened.onClose} title={number ?? title} actions={actions.menu} />
      )}
      {sheet === "send" && <SendSheet {...opened} papers={papers} />}
      {sheet === "cancel" && <CancelSheet {...opened} />}
      {sheet === "deposit" && <DepositSheet {...opened} />}
      {sheet === "notes" && <NotesSheet {...opened} />}
      {sheet === "repeat" && <RepeatSheet {...opened} />}
    </Screen>
  );
}
