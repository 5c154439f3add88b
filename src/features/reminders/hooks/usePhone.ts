import { useState } from "react";
import { useTranslation } from "react-i18next";
import { updateContact } from "@/ledger/contacts/operations";
import { useBook } from "@/shared/data";
import type { PreparedReminder } from "../prepare";

export interface Phone {
  /** The contact has no number that can be used, so the composer asks for one. */
  isAsked: boolean;
  typed: string;
  error: string | undefined;
  onType: (typed: string) => void;
  /** Saves a usable number as it was typed, and gives its international form. */
  keep: () => Promise<string | null>;
  showError: () => void;
}

export function usePhone({ facts: { contact }, channels, resolvePhone }: PreparedReminder): Phone {
  const { t } = useTranslation();
  const book = useBook();
  const [typed, setTyped] = useState(contact.phone ?? "");
  const [refused, setRefused] = useState(false);
  const saved = resolvePhone(contact.phone);
  return {
    isAsked: saved === null && channels.some((channel) => channel !== "copy"),
    typed,
    error: refused ? t("reminders.phoneInvalid") : undefined,
    onType(text) {
      setTyped(text);
      setRefused(false);
    },
    async keep() {
      if (saved) return saved;
      const phone = resolvePhone(typed);
      if (phone) await updateContact(book, { id: contact.id, phone: typed });
      return phone;
    },
    showError: () => setRefused(true),
  };
}
