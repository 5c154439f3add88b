import { isDate, isFlag, isOneOf } from "./checks";
import type { SchemaPart } from "./part";

const IS_TONE = isOneOf("tone", "friendly", "firm", "final", "notDue");

export const REMINDERS: SchemaPart = {
  tables: {
    // A reminder that was handed to another app. Whether it arrived cannot be known.
    reminders: `(
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      contact_id INTEGER NOT NULL REFERENCES contacts ON DELETE CASCADE,
      date TEXT NOT NULL CHECK (${isDate("date")}),
      channel TEXT NOT NULL CHECK (${isOneOf("channel", "whatsapp", "sms", "copy", "picture")}),
      tone TEXT NOT NULL CHECK (${IS_TONE}),
      amount INTEGER NOT NULL CHECK (amount > 0)
    ) STRICT`,

    // A promise is about the debts entered up to last_entry_id that fall due by covers_due_by.
    // Whether it was kept is read from those debts, so a payment or a void never has to update it.
    promises: `(
      contact_id INTEGER PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
      date TEXT NOT NULL CHECK (${isDate("date")}),
      last_entry_id INTEGER NOT NULL,
      covers_due_by TEXT NOT NULL CHECK (${isDate("covers_due_by")})
    ) STRICT`,

    // The owner's own wording, which takes the place of the app's in that language and tone.
    reminder_templates: `(
      language TEXT NOT NULL,
      tone TEXT NOT NULL CHECK (${IS_TONE}),
      text TEXT NOT NULL CHECK (text <> ''),
      -- 0 on one from before wordings were searched for a customer's own name and figures.
      checked INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("checked")}),
      PRIMARY KEY (language, tone)
    ) STRICT, WITHOUT ROWID`,
  },
  indexes: `
    CREATE INDEX reminders_by_contact ON reminders (contact_id, date);`,
};
