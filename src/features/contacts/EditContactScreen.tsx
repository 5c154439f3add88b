import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { updateContact } from "@/ledger/contacts/operations";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { useLedgerOperation } from "@/shared/data";
import { FormScreen, useAppForm } from "@/shared/form";
import { ContactFields } from "./components/ContactFields";
import { WithContact } from "./components/WithContact";
import { contactOf, contactSchema, valuesOf } from "./validation";

export function EditContactScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithContact title={t("contacts.edit")}>{(contact) => <EditContact contact={contact} />}</WithContact>
  );
}

function EditContact({ contact }: { contact: ContactProfile }): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm(contactSchema, valuesOf(contact, contact.createdOn));
  const update = useLedgerOperation(updateContact);
  return (
    <FormScreen
      form={form}
      title={t("contacts.edit")}
      icon="account-edit-outline"
      onSave={(values) => update.run({ ...contactOf(values), id: contact.id })}
    >
      <ContactFields form={form} stored={contact} />
    </FormScreen>
  );
}
