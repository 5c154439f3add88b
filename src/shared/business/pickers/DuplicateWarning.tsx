import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { likelyDuplicate, type Lookalike } from "@/ledger/contacts/duplicates";
import type { Contact } from "@/ledger/contacts/model";
import { Banner } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";

interface DuplicateWarningProps {
  name: string;
  phone: string;
  /** The contact that is being edited. */
  stored?: Contact;
  actionFor: (twin: Lookalike) => { label: string; onPress: () => void } | undefined;
}

/** It never blocks the save, since two customers can share a name or a phone. */
export function DuplicateWarning({
  name,
  phone,
  stored,
  actionFor,
}: DuplicateWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const changed = name !== (stored?.name ?? "") || phone !== (stored?.phone ?? "");
  const { data: twin } = useLedgerQuery(
    likelyDuplicate,
    { name, phone, exceptId: stored?.id },
    { enabled: changed },
  );
  if (!changed || !twin) return null;
  return (
    <Banner
      kind="warning"
      message={t(twin.archived ? "contacts.duplicateArchived" : "contacts.duplicate", { name: twin.name })}
      action={actionFor(twin)}
    />
  );
}
