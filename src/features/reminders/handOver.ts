import type { Book } from "@/ledger/book";
import { logReminder, withdrawReminder } from "@/ledger/reminders/log";
import type { Reminder } from "@/ledger/reminders/model";
import type { Outgoing, ReminderSender } from "@/services/reminders/types";

type Outcome = { outcome: "opened"; reminderId: number } | { outcome: "cancelled" | "failed" };

/**
 * Logs first, for two reasons: the log refuses an amount that is no longer owed before anything leaves, and
 * the phone may end this app while the other one is in front. What was not handed over is then withdrawn.
 */
export async function handOver(
  book: Book,
  sender: ReminderSender,
  reminder: Pick<Reminder, "contactId" | "tone" | "amount">,
  message: Outgoing,
): Promise<Outcome> {
  const reminderId = await logReminder(book, { ...reminder, channel: message.channel });
  const outcome = await sender.send(message).catch(() => "failed" as const);
  if (outcome === "opened") return { outcome, reminderId };
  await withdrawReminder(book, reminderId);
  return { outcome };
}
