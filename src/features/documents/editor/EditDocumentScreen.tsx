import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { canBeRevised, reviseDocument } from "@/ledger/documents/operations";
import type { DocumentView } from "@/ledger/documents/view";
import { kindName } from "@/shared/business/papers";
import { toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { Obstacle } from "../Obstacle";
import { WithDocument } from "../WithDocument";
import { SaveButtons } from "./SaveButtons";
import { useWork } from "./useWork";
import { WorkScreen } from "./WorkScreen";

export function EditDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithDocument>
      {(view) =>
        canBeRevised(view) ? (
          <Revision view={view} />
        ) : (
          <Obstacle title={kindName(t, view)} code="notRevisable" />
        )
      }
    </WithDocument>
  );
}

function Revision({ view }: { view: DocumentView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const editing = useWork(view, view);
  const revise = useLedgerOperation(reviseDocument, { token: editing.token });
  const save = (issue: boolean): void =>
    void editing.submit(async (content) => {
      await revise.run({ ...content, id: view.id, issue });
      toast(t("common.saved"));
      router.dismissTo(`/documents/${view.id}`);
    }, issue);

  return (
    <WorkScreen
      editing={editing}
      title={kindName(t, view)}
      subtitle={view.number ? format.code(view.number) : t("documents.statuses.draft")}
    >
      <SaveButtons
        isDraft={view.state === "draft"}
        busy={revise.busy}
        disabled={editing.pending}
        onSave={save}
      />
    </WorkScreen>
  );
}
