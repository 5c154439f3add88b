import { logReminder, withdrawReminder } from "@/ledger/reminders/log";
import { reminderFacts } from "@/ledger/reminders/owed";
import { recordPromise, removePromise } from "@/ledger/reminders/promises";
import { resetTemplate, saveTemplate } from "@/ledger/reminders/templates";
import { move } from "./move";

const OWES = "id IN (SELECT contact_id FROM entries WHERE side = 'sale' AND open > 0)";

export const REMINDERS = [
  move(logReminder, 1, async (w) => {
    const contactId = await w.id("contacts", OWES);
    const facts = await reminderFacts(w.book, contactId).catch(() => null);
    return { contactId, channel: "sms" as const, tone: "firm" as const, amount: facts?.amount ?? w.money() };
  }),
  move(withdrawReminder, 1, (w) => w.id("reminders")),
  move(recordPromise, 1, async (w) => ({
    contactId: await w.id("contacts", OWES),
    date: w.date() ?? w.book.today,
  })),
  move(removePromise, 1, (w) => w.id("contacts")),
  move(saveTemplate, 1, (w) => ({
    language: "en",
    tone: "firm" as const,
    text: w.dice.pick(["Pay {amount}", "Pay"]),
  })),
  move(resetTemplate, 1, () => ({ language: "en", tone: "firm" as const })),
];
