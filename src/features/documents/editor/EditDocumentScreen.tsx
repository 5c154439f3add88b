import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { canBeRevised, reviseDocument } from "@/ledger/documents/operations";
import type { DocumentView } from "@/ledger/documents/view";
import { Button, EmptyState, Inline, Screen, toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useGoBack } from "@/shared/navigation";
import { kindName } from "../labels";
import { WithDocument } from "../WithDocument";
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
          <Screen title={kindName(t, view)}>
            <EmptyState icon="lock-outline" tone="neutral" title={t("refusals.notRevisable")} />
          </Screen>
        )
      }
    </WithDocument>
  );
}

function Revision({ view }: { view: DocumentView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack(`/documents/${view.id}`);
  const editing = useWork(view, view);
  const revise = useLedgerOperation(reviseDocument, { token: editing.token });
  const save = (issue: boolean): void =>
    void editing.submit(async (content) => {
      await revise.run({ ...content, id: view.id, issue });
      toast(t("common.saved"));
      goBack();
    });

  return (
    <WorkScreen
      editing={editing}
      title={kindName(t, view)}
      subtitle={view.number ? format.code(view.number) : t("documents.statuses.draft")}
    >
      {view.state === "draft" ? (
        <Inline>
          <Button
            variant="secondary"
            label={t("documents.editor.saveDraft")}
            busy={revise.busy}
            onPress={() => save(false)}
          />
          <Button label={t("documents.view.issue")} busy={revise.busy} onPress={() => save(true)} />
        </Inline>
      ) : (
        <Button label={t("common.save")} busy={revise.busy} onPress={() => save(false)} />
      )}
    </WorkScreen>
  );
}
