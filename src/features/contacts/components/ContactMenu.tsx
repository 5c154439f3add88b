import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Side } from "@/ledger/contacts/model";
import { archiveContact, deleteContact } from "@/ledger/contacts/operations";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { ActionSheet, confirm, toast } from "@/shared/components";
import { useDeletion, useLedgerOperation } from "@/shared/data";

interface ContactMenuProps {
  contact: ContactProfile;
  side: Side;
  visible: boolean;
  onClose: () => void;
}

export function ContactMenu({ contact, side, ...sheet }: ContactMenuProps): ReactElement {
  const { t } = useTranslation();
  const archive = useLedgerOperation(archiveContact, { repeatable: true });
  const remove = useDeletion(deleteContact, "/contacts");
  const { id, name, archived } = contact;
  const toggleArchived = (): void =>
    archive.attempt({ id, archived: !archived }, () => toast(t("common.saved")));

  async function offerArchiving(): Promise<void> {
    if (archived) return toast(t("contacts.keptArchived"), { tone: "error" });
    const agreed = await confirm({
      title: t("contacts.cannotDelete"),
      message: t("contacts.archiveInstead"),
      confirmLabel: t("common.archive"),
    });
    if (agreed) toggleArchived();
  }

  const askToDelete = (): Promise<void> =>
    remove(id, {
      title: t("contacts.deleteTitle", { name }),
      message: t("contacts.deleteMessage"),
      done: t("contacts.deleted", { name }),
    });

  return (
    <ActionSheet
      {...sheet}
      title={name}
      actions={[
        !archived && {
          icon: "keyboard-return",
          label: t("contacts.creditAmount"),
          hint: t("contacts.creditAmountHint"),
          onPress: () => router.navigate(`/documents/credit?contactId=${id}&side=${side}`),
        },
        {
          icon: "book-open-outline",
          label: t("contacts.opening.add"),
          onPress: () => router.navigate(`/contacts/${id}/opening?side=${side}`),
        },
        {
          icon: archived ? "archive-arrow-up-outline" : "archive-outline",
          label: t(archived ? "common.unarchive" : "common.archive"),
          hint: archived ? undefined : t("contacts.archiveHint"),
          onPress: toggleArchived,
        },
        {
          icon: "trash-can-outline",
          label: t("common.delete"),
          destructive: true,
          onPress: contact.usedSides.length > 0 ? offerArchiving : askToDelete,
        },
      ]}
    />
  );
}
