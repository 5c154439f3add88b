import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { updateContact } from "@/ledger/contacts/operations";
import { confirm, toast } from "@/shared/components";
import { useBook, useRefreshLedger } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import type { PreparedReminder } from "../prepare";

export interface Phone {
  /** The contact has no number that is valid, so the composer asks for one. */
  isAsked: boolean;
  typed: string;
  hint: string;
  error: string | undefined;
  onType: (typed: string) => void;
  /** Saves what was typed to the contact. */
  keep: () => Promise<void>;
  /** The international form to send to. It asks about a doubtful one, and gives null when there is none. */
  settle: () => Promise<string | null>;
}

export function usePhone({ facts: { contact }, channels, resolvePhone }: PreparedReminder): Phone {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook();
  const refresh = useRefreshLedger();
  const messageOf = useErrorMessage();
  // It counts only while the contact still has the number that it was typed over, or this one.
  const [edit, setEdit] = useState<{ over: string | null; text: string } | null>(null);
  const [refused, setRefused] = useState(false);
  const isEdited = edit !== null && (contact.phone === edit.over || contact.phone === edit.text.trim());
  const typed = isEdited ? edit.text : (contact.phone ?? "");
  const phone = resolvePhone(typed);
  const shown = format.code(phone?.shown ?? "");

  /** Half a number does not take the place of one that is there. */
  async function keep(): Promise<void> {
    if (typed.trim() === (contact.phone ?? "") || (!phone && contact.phone !== null)) return;
    await updateContact(book, { id: contact.id, phone: typed });
  }

  // A promise, a skip or Back ends the composer with no sending.
  const keepOnLeaving = useEffectEvent(() => {
    if (isEdited) keep().then(refresh, (error: unknown) => toast(messageOf(error), { tone: "error" }));
  });
  useEffect(() => () => keepOnLeaving(), []);

  async function settle(): Promise<string | null> {
    const isMeant =
      phone?.isValid ||
      (phone &&
        (await confirm({
          title: t("reminders.phoneDoubt.title", { number: shown }),
          message: t("reminders.phoneDoubt.message"),
          confirmLabel: t("reminders.phoneDoubt.use"),
          cancelLabel: t("reminders.phoneDoubt.change"),
        })));
    setRefused(!isMeant);
    return phone && isMeant ? phone.number : null;
  }

  return {
    isAsked: (isEdited || !phone?.isValid) && channels.some((channel) => channel !== "copy"),
    typed,
    hint: phone
      ? t(phone.isValid ? "reminders.phoneAsUsed" : "reminders.phoneDoubt.hint", { number: shown })
      : t("reminders.phoneHint"),
    error: refused ? t("reminders.phoneInvalid") : undefined,
    onType(text) {
      setEdit({ over: contact.phone, text });
      setRefused(false);
    },
    keep,
    settle,
  };
}
