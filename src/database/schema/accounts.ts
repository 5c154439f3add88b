import { isDate, isOneOf, staysExact } from "./checks";
import type { SchemaPart } from "./part";

/** A trigger's body that adds the payment to its account's totals, or with a sign of -1 takes it out. */
const countPayment = (sign: 1 | -1): string => `
  INSERT INTO account_totals VALUES (new.account_id, ${sign} * iif(new.direction = 'in', new.amount, -new.amount))
    ON CONFLICT DO UPDATE SET change = change + excluded.change;
  INSERT INTO account_days VALUES (
    new.account_id, new.date,
    ${sign} * iif(new.direction = 'in', new.amount, 0), ${sign} * iif(new.direction = 'out', new.amount, 0)
  ) ON CONFLICT DO UPDATE SET money_in = money_in + excluded.money_in, money_out = money_out + excluded.money_out;`;

/** For `payments`: money out, and the kinds that can bring some of it back. */
export const IS_SPENT_OR_BACK = "(direction = 'out' OR kind = 'givenBack' OR kind = 'difference')";

export const ACCOUNTS: SchemaPart = {
  tables: {
    accounts: `(
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      name TEXT NOT NULL CHECK (name <> ''),
      kind TEXT NOT NULL CHECK (kind IN ('cash', 'bank')),
      currency TEXT NOT NULL CHECK (length(currency) = 3),
      opening_balance INTEGER NOT NULL DEFAULT 0,
      is_default INTEGER NOT NULL DEFAULT 0 CHECK (is_default IN (0, 1)),
      archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1))
    ) STRICT`,

    // Every movement of money. Rows are never deleted or changed, only voided.
    payments: `(
      id INTEGER PRIMARY KEY,
      kind TEXT NOT NULL CHECK (${isOneOf("kind", "invoice", "plain", "refund", "givenBack", "transfer", "difference")}),
      account_id INTEGER NOT NULL REFERENCES accounts,
      direction TEXT NOT NULL CHECK (direction IN ('in', 'out')),
      amount INTEGER NOT NULL CHECK (amount > 0),
      currency TEXT NOT NULL CHECK (length(currency) = 3),
      date TEXT NOT NULL CHECK (${isDate("date")}),
      contact_id INTEGER REFERENCES contacts,
      side TEXT CHECK (side IN ('sale', 'purchase')),
      document_id INTEGER REFERENCES documents,
      -- On a transfer's incoming half: its outgoing half.
      transfer_id INTEGER REFERENCES payments,
      category TEXT,
      -- The VAT that an expense includes.
      vat INTEGER NOT NULL DEFAULT 0 CHECK (vat = 0 OR (vat BETWEEN 1 AND amount - 1 AND direction = 'out' AND side IS NULL)),
      note TEXT,
      voided INTEGER NOT NULL DEFAULT 0 CHECK (voided IN (0, 1)),
      CHECK (contact_id IS NULL OR side IS NOT NULL)
    ) STRICT`,

    // A drawer that was counted, or a bank statement that was checked, at the end of a day.
    account_counts: `(
      id INTEGER PRIMARY KEY,
      account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
      date TEXT NOT NULL CHECK (${isDate("date")}),
      counted INTEGER NOT NULL,
      -- The difference that it found, if any.
      payment_id INTEGER REFERENCES payments
    ) STRICT`,

    // An account's balance is its opening balance plus its change.
    account_totals: `(
      account_id INTEGER PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
      change INTEGER NOT NULL,
      ${staysExact("change")}
    ) STRICT`,

    account_days: `(
      account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
      date TEXT NOT NULL,
      money_in INTEGER NOT NULL,
      money_out INTEGER NOT NULL,
      PRIMARY KEY (account_id, date),
      ${staysExact("money_in", "money_out")}
    ) STRICT, WITHOUT ROWID`,
  },
  indexes: `
    CREATE UNIQUE INDEX one_default_account ON accounts (is_default) WHERE is_default;
    CREATE INDEX payments_by_account ON payments (account_id, date);
    CREATE INDEX payments_by_document ON payments (document_id) WHERE document_id IS NOT NULL;
    CREATE INDEX payments_besides_trade ON payments (date) WHERE side IS NULL;
    CREATE INDEX payments_spent ON payments (date) WHERE ${IS_SPENT_OR_BACK};
    CREATE INDEX payments_by_transfer ON payments (transfer_id) WHERE transfer_id IS NOT NULL;
    CREATE INDEX payments_by_category ON payments (direction, category) WHERE category IS NOT NULL AND NOT voided;
    CREATE INDEX counts_by_date ON account_counts (date);
    CREATE INDEX counts_by_account ON account_counts (account_id, date);`,
  triggers: `
    CREATE TRIGGER payment_added AFTER INSERT ON payments BEGIN ${countPayment(1)} END;
    CREATE TRIGGER payment_voided AFTER UPDATE OF voided ON payments WHEN new.voided > old.voided
    BEGIN ${countPayment(-1)} END;`,
};
