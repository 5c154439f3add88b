import { isDate, isOneOf } from "./checks";

const IS_TONE = isOneOf("tone", "friendly", "firm", "final", "notDue");

export const REMINDERS_SCHEMA = `
-- A reminder that was handed to another app. Whether it arrived cannot be known.
CREATE TABLE reminders (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  contact_id INTEGER NOT NULL REFERENCES contacts ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (${isDate("date")}),
  channel TEXT NOT NULL CHECK (${isOneOf("channel", "whatsapp", "sms", "copy")}),
  tone TEXT NOT NULL CHECK (${IS_TONE}),
  amount INTEGER NOT NULL CHECK (amount > 0)
) STRICT;
CREATE INDEX reminders_by_contact ON reminders (contact_id, date);

-- A promise is about the debts entered up to last_entry_id that fall due by covers_due_by.
-- Whether it was kept is read from those debts, so a payment or a void never has to update it.
CREATE TABLE promises (
  contact_id INTEGER PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (${isDate("date")}),
  last_entry_id INTEGER NOT NULL,
  covers_due_by TEXT NOT NULL CHECK (${isDate("covers_due_by")})
) STRICT;

-- The owner's own wording, which takes the place of the app's in that language and tone.
CREATE TABLE reminder_templates (
  language TEXT NOT NULL,
  tone TEXT NOT NULL CHECK (${IS_TONE}),
  text TEXT NOT NULL CHECK (text <> ''),
  PRIMARY KEY (language, tone)
) STRICT, WITHOUT ROWID;
`;
