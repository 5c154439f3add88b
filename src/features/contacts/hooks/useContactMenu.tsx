import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Side } from "@/ledger/contacts/model";
import { archiveContact, deleteContact } from "@/ledger/contacts/operations";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { freeCreditOf } from "@/ledger/debts/standing";
import { useOwnPrices } from "@/shared/business/prices";
import { ActionSheet, confirm, toast } from "@/shared/components";
import { useDeletion, useLedgerOperation } from "@/shared/data";

interface ContactMenu {
  open: () => void;
  sheet: ReactElement | false;
}

export function useContactMenu(contact: ContactProfile, side: Side): ContactMenu {
  const [isOpen, setOpen] = useState(false);
  const { t } = useTranslation();
  const archive = useLedgerOperation(archiveContact, { repeatable: true });
  const openPrices = useOwnPrices();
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
      title: t("common.deleteQuestion", { name }),
      message: t("contacts.deleteMessage"),
      done: t("common.deleted", { name }),
    });

  const sheet = isOpen && (
    <ActionSheet
      visible
      onClose={() => setOpen(false)}
      title={name}
      actions={[
        {
          icon: "pencil-outline",
          label: t("common.edit"),
          onPress: () => router.navigate(`/contacts/${id}/edit`),
        },
        (contact.standings[side].held > 0 || freeCreditOf(contact.standings[side]) > 0) && {
          icon: "cash-refund",
          label: t("payments.refund"),
          onPress: () => router.navigate(`/collect?contactId=${id}&side=${side}&refund=1`),
        },
        !archived &&
          side === "sale" && {
            icon: "tag-outline",
            label: t("contacts.theirPrices"),
            onPress: () => openPrices(id),
          },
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
  return { open: () => setOpen(true), sheet };
}
