import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { withdrawReminder } from "@/ledger/reminders/log";
import type { Channel } from "@/ledger/reminders/model";
import type { ReminderFacts } from "@/ledger/reminders/owed";
import { reminderSender } from "@/services/reminders";
import { toast } from "@/shared/components";
import { useBook, useRefreshLedger } from "@/shared/data";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { handOver } from "../handOver";
import type { Message } from "./useMessage";
import type { Phone } from "./usePhone";

export interface Sending {
  send: (channel: Channel) => void;
  busyWith: Channel | null;
  /** Why the last try did not go. */
  problem: string | null;
}

interface Parts {
  facts: ReminderFacts;
  message: Message;
  phone: Phone;
  onNoPhone: () => void;
  onSent: () => void;
}

export function useSending({ facts, message, phone, onNoPhone, onSent }: Parts): Sending {
  const { t } = useTranslation();
  const book = useBook();
  const refresh = useRefreshLedger();
  const messageOf = useErrorMessage();
  const underWay = useRef(false);
  const [busyWith, setBusyWith] = useState<Channel | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  function undo(reminderId: number): void {
    withdrawReminder(book, reminderId).then(refresh, (error: unknown) =>
      toast(messageOf(error), { tone: "error" }),
    );
  }

  /** Gives the problem, if there is one to show above the buttons. */
  async function attempt(channel: Channel): Promise<string | null> {
    const text = message.text.trim();
    if (text === "") return t("reminders.messageEmpty");
    if (message.isStale) return t("refusals.amountChanged");
    const number = await phone.keep();
    const outgoing = channel === "copy" ? { channel, text } : number && { channel, text, phone: number };
    if (!outgoing) {
      onNoPhone();
      return null;
    }

    const { contact, amount } = facts;
    const result = await handOver(
      book,
      reminderSender,
      { contactId: contact.id, tone: message.tone, amount },
      outgoing,
    );
    if (result.outcome !== "opened") {
      return result.outcome === "failed" ? t(`reminders.failed.${channel}`) : t("reminders.smsCancelled");
    }
    toast(t(`reminders.handedFor.${channel}`, { name: contact.name }), {
      action: { label: t("common.undo"), onPress: () => undo(result.reminderId) },
    });
    onSent();
    return null;
  }

  async function send(channel: Channel): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setBusyWith(channel);
    setProblem(await attempt(channel).catch(messageOf));
    await refresh();
    underWay.current = false;
    setBusyWith(null);
  }

  return { send: (channel) => void send(channel), busyWith, problem };
}
