import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Preference } from "@/ledger/business/preferences";
import type { ReminderTone } from "@/ledger/reminders/model";
import { confirm } from "@/shared/components";
import { usePreference } from "@/shared/data";
import { templateOf, withExtra, writeMessage, type Extra, type Extras, type MessageSource } from "../message";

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
  switchExtra: (extra: Extra, isOn: boolean) => void;
}

const EXTRAS_CHOSEN: Preference<Extras> = { name: "reminderExtras", unset: {} };

export function useMessage(source: MessageSource): Message {
  const [chosenExtras, setExtras] = usePreference(EXTRAS_CHOSEN);
  const extras = { payLink: true, ...chosenExtras };
  const { t } = useTranslation();
  const { amount, balance, held, suggestedTone } = source.facts;
  const [chosenTone, setChosenTone] = useState<ReminderTone | null>(null);
  const [edited, setEdited] = useState<{ text: string; figures: string } | null>(null);
  const tone = suggestedTone === "notDue" ? suggestedTone : (chosenTone ?? suggestedTone);
  const figures = [amount, balance, held].join();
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
    // More typing does not bring an old amount up to date.
    edit: (text) => setEdited(text === written ? null : { text, figures: edited?.figures ?? figures }),
    dropEdits: () => setEdited(null),
    rewriting,
    chooseTone: (next) => void (next !== tone && rewriting(() => setChosenTone(next))),
    switchExtra(extra, isOn) {
      setExtras({ ...extras, [extra]: isOn });
      if (edited) setEdited({ ...edited, text: withExtra(source, edited.text, extra, isOn) });
    },
  };
}
