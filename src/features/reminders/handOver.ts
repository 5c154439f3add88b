import type { Book } from "@/ledger/book";
import { checkReminder, logReminder, withdrawReminder } from "@/ledger/reminders/log";
import type { Reminder } from "@/ledger/reminders/model";
import type { HandOver } from "@/services/reminders/types";

type Outcome = { outcome: "opened"; reminderId: number } | { outcome: "cancelled" | "failed" };

interface Delivery {
  send: () => Promise<HandOver>;
  /** Asks the owner, where the phone does not tell. */
  wasSent: () => Promise<boolean>;
}

/**
 * Nothing leaves for an amount that is no longer owed. WhatsApp and a copy are logged first, since the phone
 * may end this app while the other is in front. An SMS or a picture is logged once it is known to have gone.
 */
export async function handOver(
  book: Book,
  reminder: Omit<Reminder, "id" | "date">,
  { send, wasSent }: Delivery,
): Promise<Outcome> {
  const logsFirst = reminder.channel === "whatsapp" || reminder.channel === "copy";
  const loggedId = await (logsFirst ? logReminder : checkReminder)(book, reminder);
  const told = await send().catch(() => "failed" as const);
  if (told === "opened" || (told === "unknown" && (await wasSent())))
    return { outcome: "opened", reminderId: loggedId ?? (await logReminder(book, reminder)) };
  if (loggedId !== null) await withdrawReminder(book, loggedId);
  return { outcome: told === "failed" ? told : "cancelled" };
}
