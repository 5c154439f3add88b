import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ReminderTone } from "@/ledger/reminders/model";
import { confirm } from "@/shared/components";
import { usePreference } from "@/shared/data";
import { NO_EXTRAS, templateOf, withExtras, writeMessage, type Extras, type MessageSource } from "../message";

export interface Message {
  text: string;
  tone: ReminderTone;
  extras: Extras;
  isEdited: boolean;
  /** The edited text was written for other figures than today's. */
  isStale: boolean;
  edit: (text: string) => void;
  dropEdits: () => void;
  /** Runs a change that rewrites the message, asking first if that would lose typing. */
  rewriting: (change: () => void) => Promise<void>;
  chooseTone: (tone: ReminderTone) => void;
  changeExtras: (changes: Partial<Extras>) => void;
}

export function useMessage(source: MessageSource): Message {
  const [extras, setExtras] = usePreference({ name: "reminderExtras", unset: NO_EXTRAS });
  const { t } = useTranslation();
  const { amount, balance, suggestedTone } = source.facts;
  const [chosenTone, setChosenTone] = useState<ReminderTone | null>(null);
  const [edited, setEdited] = useState<{ text: string; figures: string } | null>(null);
  const tone = suggestedTone === "notDue" ? suggestedTone : (chosenTone ?? suggestedTone);
  const figures = `${amount} of ${balance}`;
  const written = writeMessage(source, templateOf(source, tone), extras);

  async function rewriting(change: () => void): Promise<void> {
    const question = {
      title: t("reminders.dropEdits"),
      confirmLabel: t("reminders.replace"),
      destructive: true,
    };
    if (edited && !(await confirm(question))) return;
    setEdited(null);
    change();
  }

  return {
    text: edited?.text ?? written,
    tone,
    extras,
    isEdited: edited !== null,
    isStale: edited !== null && edited.figures !== figures,
    edit: (text) => setEdited(text === written ? null : { text, figures }),
    dropEdits: () => setEdited(null),
    rewriting,
    chooseTone: (next) => void (next !== tone && rewriting(() => setChosenTone(next))),
    changeExtras(changes) {
      const next = { ...extras, ...changes };
      setExtras(next);
      if (edited) setEdited({ ...edited, text: withExtras(source, edited.text, next) });
    },
  };
}
