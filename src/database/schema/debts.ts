import { isDate, isOneOf, staysExact } from "./checks";
import type { SchemaPart } from "./part";

/**
 * A trigger's body for a balance that has changed by `change` from the entry's date on. The trend sums only
 * balances above zero, so each of the contact's days from then on is corrected by its new share less its old.
 */
const countEntry = (change: string): string => `
  INSERT INTO contact_balances VALUES (new.contact_id, new.side, ${change})
    ON CONFLICT DO UPDATE SET balance = balance + excluded.balance;
  INSERT INTO receivable_days
    SELECT new.currency, date,
      max(closing, 0) - max(closing - moved, 0)
        - max(closing - ${change}, 0) + max(closing - moved - iif(date > new.date, ${change}, 0), 0)
    FROM (
      SELECT date, moved, balance + moved - sum(moved) OVER (ORDER BY date DESC) AS closing
      FROM contact_balances, (
        SELECT date, sum(iif(voided, 0, amount)) AS moved FROM entries
        WHERE contact_id = new.contact_id AND side = 'sale' AND date >= new.date GROUP BY date
      )
      WHERE contact_id = new.contact_id AND side = 'sale'
    )
    WHERE new.side = 'sale'
    ON CONFLICT DO UPDATE SET change = change + excluded.change;`;

export const DEBTS: SchemaPart = {
  tables: {
    // One side of what a contact owes. A debt's amount is above zero and a credit's below.
    entries: `(
      id INTEGER PRIMARY KEY,
      contact_id INTEGER NOT NULL REFERENCES contacts,
      side TEXT NOT NULL CHECK (side IN ('sale', 'purchase')),
      kind TEXT NOT NULL
        CHECK (${isOneOf("kind", "invoice", "payment", "return", "opening", "writeOff", "cancelledPart", "cancellation")}),
      currency TEXT NOT NULL CHECK (length(currency) = 3),
      date TEXT NOT NULL CHECK (${isDate("date")}),
      due_date TEXT NOT NULL CHECK (${isDate("due_date")} AND due_date >= date),
      amount INTEGER NOT NULL,
      -- A running total: the part of the amount that is not allocated, with the same sign.
      open INTEGER NOT NULL CHECK (open BETWEEN min(amount, 0) AND max(amount, 0)),
      voided INTEGER NOT NULL DEFAULT 0 CHECK (voided = 0 OR (voided = 1 AND open = 0)),
      document_id INTEGER REFERENCES documents,
      payment_id INTEGER REFERENCES payments CHECK ((payment_id IS NOT NULL) = (kind = 'payment')),
      -- On a deposit: the quote or order at the start of its job.
      job_id INTEGER REFERENCES documents CHECK (job_id IS NULL OR (kind = 'payment' AND amount < 0)),
      -- On a write-off: it is tax that the payer withheld.
      withheld INTEGER NOT NULL DEFAULT 0 CHECK (withheld = 0 OR (withheld = 1 AND kind = 'writeOff')),
      note TEXT
    ) STRICT`,

    allocations: `(
      debt_id INTEGER NOT NULL REFERENCES entries,
      credit_id INTEGER NOT NULL REFERENCES entries,
      amount INTEGER NOT NULL CHECK (amount > 0),
      PRIMARY KEY (debt_id, credit_id)
    ) STRICT, WITHOUT ROWID`,

    contact_balances: `(
      contact_id INTEGER NOT NULL REFERENCES contacts ON DELETE CASCADE,
      side TEXT NOT NULL,
      balance INTEGER NOT NULL,
      PRIMARY KEY (contact_id, side),
      ${staysExact("balance")}
    ) STRICT, WITHOUT ROWID`,

    // How each day changed the sum of the customers' balances above zero.
    receivable_days: `(
      currency TEXT NOT NULL,
      date TEXT NOT NULL,
      change INTEGER NOT NULL,
      PRIMARY KEY (date, currency),
      ${staysExact("change")}
    ) STRICT, WITHOUT ROWID`,
  },
  indexes: `
    CREATE INDEX entries_by_contact ON entries (contact_id, side, date);
    CREATE INDEX entries_by_document ON entries (document_id) WHERE document_id IS NOT NULL;
    CREATE UNIQUE INDEX entries_by_payment ON entries (payment_id) WHERE payment_id IS NOT NULL;
    CREATE INDEX deposits ON entries (job_id) WHERE job_id IS NOT NULL;
    CREATE INDEX unused_deposits ON entries (contact_id, side) WHERE job_id IS NOT NULL AND open < 0;
    CREATE INDEX write_offs ON entries (date) WHERE kind = 'writeOff';
    CREATE INDEX write_offs_by_contact ON entries (contact_id, side) WHERE kind = 'writeOff';
    CREATE INDEX open_entries ON entries (contact_id, side, date) WHERE open <> 0;
    CREATE INDEX open_debts ON entries (side, currency, due_date, contact_id, open, kind) WHERE open > 0;
    CREATE INDEX allocations_by_credit ON allocations (credit_id);`,
  triggers: `
    CREATE TRIGGER entry_added AFTER INSERT ON entries BEGIN ${countEntry("new.amount")} END;
    CREATE TRIGGER entry_voided AFTER UPDATE OF voided ON entries WHEN new.voided > old.voided
    BEGIN ${countEntry("(-new.amount)")} END;

    CREATE TRIGGER allocation_added AFTER INSERT ON allocations BEGIN
      UPDATE entries SET open = open - new.amount WHERE id = new.debt_id;
      UPDATE entries SET open = open + new.amount WHERE id = new.credit_id;
    END;
    CREATE TRIGGER allocation_grown AFTER UPDATE OF amount ON allocations BEGIN
      UPDATE entries SET open = open - (new.amount - old.amount) WHERE id = new.debt_id;
      UPDATE entries SET open = open + (new.amount - old.amount) WHERE id = new.credit_id;
    END;
    CREATE TRIGGER allocation_removed AFTER DELETE ON allocations BEGIN
      UPDATE entries SET open = open + old.amount WHERE id = old.debt_id;
      UPDATE entries SET open = open - old.amount WHERE id = old.credit_id;
    END;`,
};
