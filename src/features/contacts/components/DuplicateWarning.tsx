import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { likelyDuplicate } from "@/ledger/contacts/duplicates";
import type { Contact } from "@/ledger/contacts/model";
import { Banner } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import type { AppForm } from "@/shared/form";
import type { ContactValues, ValidContact } from "../validation";

interface DuplicateWarningProps {
  form: AppForm<ContactValues, ValidContact>;
  stored?: Contact;
}

/** It never blocks the save, since two customers can share a name or a phone. */
export function DuplicateWarning({ form, stored }: DuplicateWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const [name, phone] = useWatch({ control: form.control, name: ["name", "phone"] });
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
      action={{
        label: t("contacts.openContact", { name: twin.name }),
        onPress: () => router.navigate(`/contacts/${twin.id}`),
      }}
    />
  );
}
