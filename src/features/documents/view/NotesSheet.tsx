import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { changeNotes } from "@/ledger/documents/operations";
import type { DocumentView } from "@/ledger/documents/view";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { useLedgerOperation } from "@/shared/data";
import { FormSheet, rules, TextField, useAppForm, useField } from "@/shared/form";
import { ReferenceInput } from "../ReferenceInput";

const schema = z.object({ reference: rules.optionalText(), notes: rules.optionalText(LONGEST_NOTE) });

/** It is open while mounted. */
export function NotesSheet({ view, onClose }: { view: DocumentView; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm(schema, { reference: view.reference ?? "", notes: view.notes ?? "" });
  const reference = useField<z.input<typeof schema>, string>({ form, name: "reference" });
  const changing = useLedgerOperation(changeNotes);
  return (
    <FormSheet
      form={form}
      title={t("documents.editor.details")}
      onClose={onClose}
      onSave={(typed) => changing.run({ ...typed, id: view.id }).then(onClose)}
    >
      <ReferenceInput document={view} value={reference.value} onChange={reference.onChange} />
      <TextField
        multiline
        form={form}
        name="notes"
        label={t("documents.notes")}
        hint={t("documents.editor.notesHint")}
      />
    </FormSheet>
  );
}
