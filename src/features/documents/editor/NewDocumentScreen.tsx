import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DIRECTIONS } from "@/ledger/documents/model";
import { createDocument, type NewDocument } from "@/ledger/documents/operations";
import { Button, Inline } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { kindName } from "../labels";
import { oneOf } from "../routes";
import { useWork } from "./useWork";
import { WorkScreen } from "./WorkScreen";

const WRITTEN_TYPES: NewDocument["type"][] = ["quote", "order", "invoice", "delivery"];

export function NewDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const kind = {
    type: oneOf(WRITTEN_TYPES, params.type) ?? "invoice",
    direction: oneOf(DIRECTIONS, params.direction) ?? "sale",
  };
  const editing = useWork(kind);
  const create = useLedgerOperation(createDocument, { token: editing.token });
  const save = (draft: boolean): void =>
    void editing.submit(async (content) =>
      router.replace(`/documents/${await create.run({ ...content, ...kind, draft })}`),
    );

  return (
    <WorkScreen editing={editing} title={kindName(t, kind)} subtitle={t("documents.list.new")}>
      <Inline>
        <Button
          variant="secondary"
          label={t("documents.editor.saveDraft")}
          busy={create.busy}
          onPress={() => save(true)}
        />
        <Button label={t("documents.view.issue")} busy={create.busy} onPress={() => save(false)} />
      </Inline>
    </WorkScreen>
  );
}
