import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SIDES } from "@/ledger/contacts/model";
import { createDocument, type NewDocument } from "@/ledger/documents/operations";
import { kindName } from "@/shared/business/papers";
import { useLedgerOperation } from "@/shared/data";
import { oneOf } from "../routes";
import { SaveButtons } from "./SaveButtons";
import { useWork } from "./useWork";
import { WorkScreen } from "./WorkScreen";

const WRITTEN_TYPES: NewDocument["type"][] = ["quote", "order", "invoice", "delivery"];

export function NewDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const kind = {
    type: oneOf(WRITTEN_TYPES, params.type) ?? "invoice",
    side: oneOf(SIDES, params.side) ?? "sale",
  };
  const editing = useWork(kind);
  const create = useLedgerOperation(createDocument, { token: editing.token });
  const save = (issue: boolean): void =>
    void editing.submit(
      async (content) =>
        router.replace(`/documents/${await create.run({ ...content, ...kind, draft: !issue })}`),
      issue,
    );

  return (
    <WorkScreen editing={editing} title={kindName(t, kind)} subtitle={t("documents.list.new")}>
      <SaveButtons isDraft busy={create.busy} disabled={editing.pending} onSave={save} />
    </WorkScreen>
  );
}
