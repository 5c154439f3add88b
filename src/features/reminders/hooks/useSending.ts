import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { withdrawReminder } from "@/ledger/reminders/log";
import type { Channel } from "@/ledger/reminders/model";
import type { ReminderFacts } from "@/ledger/reminders/owed";
import { reminderSender } from "@/services/reminders";
import type { HandOver, TextChannel } from "@/services/reminders/types";
import { confirm, toast } from "@/shared/components";
import { useBook, useRefreshLedger } from "@/shared/data";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { handOver } from "../handOver";
import type { Message } from "./useMessage";
import type { Phone } from "./usePhone";

export interface Sending {
  send: (channel: TextChannel) => void;
  /** `share` offers the picture to other apps. */
  sendPicture: (share: () => Promise<void>) => void;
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

  /** These give the problem, if there is one to show above the buttons. */
  async function deliver(channel: Channel, send: () => Promise<HandOver>): Promise<string | null> {
    const { contact, amount } = facts;
    const wasSent = (): Promise<boolean> =>
      confirm({
        title: t("reminders.wasSent.title", { name: contact.name }),
        confirmLabel: t("reminders.wasSent.yes"),
        cancelLabel: t("reminders.wasSent.no"),
      });
    const reminder = { contactId: contact.id, channel, tone: message.tone, amount };
    const result = await handOver(book, reminder, { send, wasSent });
    if (result.outcome !== "opened")
      return result.outcome === "failed" ? t(`reminders.failed.${channel}`) : t("reminders.notSent");
    toast(t(`reminders.handedFor.${channel}`, { name: contact.name }), {
      action: { label: t("common.undo"), onPress: () => undo(result.reminderId) },
    });
    onSent();
    return null;
  }

  async function deliverText(channel: TextChannel): Promise<string | null> {
    const text = message.text.trim();
    if (text === "") return t("reminders.messageEmpty");
    if (message.isStale) return t("refusals.amountChanged");
    if (channel === "copy") return deliver(channel, () => reminderSender.send({ channel, text }));
    const number = await phone.settle();
    if (number === null) {
      onNoPhone();
      return null;
    }
    await phone.keep();
    return deliver(channel, () => reminderSender.send({ channel, text, phone: number }));
  }

  async function once(channel: Channel, attempt: () => Promise<string | null>): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setBusyWith(channel);
    setProblem(await attempt().catch(messageOf));
    await refresh();
    underWay.current = false;
    setBusyWith(null);
  }

  return {
    send: (channel) => void once(channel, () => deliverText(channel)),
    sendPicture: (share) =>
      void once("picture", () => deliver("picture", () => share().then(() => "unknown"))),
    busyWith,
    problem,
  };
}
