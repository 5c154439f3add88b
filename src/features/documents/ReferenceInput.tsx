import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Kind } from "@/ledger/documents/model";
import { LONGEST_NAME } from "@/ledger/text/fields";
import { ReferenceWarning } from "@/shared/business/papers";
import { Field, Input } from "@/shared/components";
import { referenceLabel } from "./labels";

interface ReferenceInputProps {
  document: Kind & { id?: number; contactId: number | null };
  value: string;
  onChange: (reference: string) => void;
}

/** The customer's order number, or the supplier's own number, which is checked against their other bills. */
export function ReferenceInput({ document, value, onChange }: ReferenceInputProps): ReactElement {
  const { t } = useTranslation();
  const { side, type, contactId, id } = document;
  const label = referenceLabel(t, document);
  return (
    <>
      <Field label={label} hint={side === "sale" ? t("documents.editor.referenceHint") : undefined}>
        <Input
          aria-label={label}
          maxLength={LONGEST_NAME}
          autoCorrect={false}
          value={value}
          onChangeText={onChange}
        />
      </Field>
      {side === "purchase" && type === "invoice" && (
        <ReferenceWarning contactId={contactId} reference={value} exceptId={id} />
      )}
    </>
  );
}
