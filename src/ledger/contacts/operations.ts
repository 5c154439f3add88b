import { insertRows, updateRow, updateRows } from "@/database/rows";
import { first, flag, type Flag, type Sql, type SqlValue } from "@/database/sql";
import { operation, type Writing } from "../book";
import { checkRoom } from "../business/plan";
import { withChanges } from "../changes";
import { enterOpeningBalance, type OpeningBalance } from "../debts/operations";
import { checkCurrency, type Currency } from "../money/currency";
import { checkNotNegative, type Money } from "../money/units";
import { refuse } from "../refusal";
import { LONGEST_NOTE, optionalText, requiredName } from "../text/fields";
import { searchText } from "../text/search";
import { checkTermDays, CONTACT_COLUMNS, hasSide, type Contact, type ContactType } from "./model";
import { loadProfile } from "./profile";

export interface ContactFields {
  name: string;
  type?: ContactType;
  phone?: string | null;
  currency?: Currency;
  paymentTermDays?: number;
  email?: string | null;
  priceListId?: number | null;
  noVat?: boolean | Flag;
  address?: string | null;
  taxNumber?: string | null;
  note?: string | null;
  creditLimit?: Money | null;
  language?: string | null;
}

export interface NewContact extends ContactFields {
  openingBalances?: readonly OpeningBalance[];
}

const COLUMNS =
  "type, name, phone, currency, payment_term_days, address, tax_number, note, credit_limit, language, email, price_list_id, no_vat, search";

/** The values for `COLUMNS`, checked. */
function valuesOf({ business }: Writing, fields: ContactFields): SqlValue[] {
  const name = requiredName(fields.name);
  const phone = optionalText(fields.phone, "phone");
  const { creditLimit = null } = fields;
  return [
    fields.type ?? "customer",
    name,
    phone,
    checkCurrency(fields.currency ?? business.baseCurrency),
    checkTermDays(fields.paymentTermDays ?? 0),
    optionalText(fields.address, "address", LONGEST_NOTE),
    optionalText(fields.taxNumber, "taxNumber"),
    optionalText(fields.note, "note", LONGEST_NOTE),
    creditLimit === null ? null : checkNotNegative(creditLimit, "creditLimit"),
    fields.language ?? null,
    optionalText(fields.email, "email"),
    fields.priceListId ?? null,
    flag(Boolean(fields.noVat)),
    searchText(name, phone && phone.replace(/[\s()./-]/g, "")),
  ];
}

async function checkPriceList({ sql, business }: Writing, contact: ContactFields): Promise<void> {
  const { priceListId, currency = business.baseCurrency } = contact;
  if (!priceListId) return;
  const list =
    (await first<{ currency: Currency }>(
      sql,
      "SELECT currency FROM price_lists WHERE id = ? AND contact_id IS NULL",
      [priceListId],
    )) ?? refuse("notFound", { field: "priceListId" });
  if (list.currency !== currency) refuse("listInOtherCurrency", { field: "priceListId", currency });
}

/** Adds any number of contacts in one statement, and gives their ids in the same order. */
export async function insertContacts(
  writing: Writing,
  contacts: readonly ContactFields[],
): Promise<number[]> {
  const rows = contacts.map((contact) => valuesOf(writing, contact));
  await checkRoom(writing, "contacts", rows.length);
  for (const contact of contacts) await checkPriceList(writing, contact);
  return insertRows(
    writing.sql,
    "contacts",
    `${COLUMNS}, created_on`,
    rows.map((row) => [...row, writing.today]),
  );
}

export const addContact = operation(async (writing, contact: NewContact): Promise<number> => {
  const [contactId] = (await insertContacts(writing, [contact])) as [number];
  for (const opening of contact.openingBalances ?? [])
    await enterOpeningBalance(writing, { ...opening, contactId });
  return contactId;
});

/** What is left out stays as it is. */
export const updateContact = operation(
  async (writing, { id, ...changes }: Partial<ContactFields> & { id: number }): Promise<void> => {
    const { sql } = writing;
    const before = await loadProfile(writing, id);
    const after = withChanges(before, changes);
    if (after.currency !== before.currency && before.currencyIsFixed)
      refuse("currencyFixed", { field: "currency" });
    await checkPriceList(writing, after);
    if (before.usedSides.some((side) => !hasSide(after.type, side))) refuse("inUse", { field: "type" });
    await updateRow(sql, "contacts", id, COLUMNS, valuesOf(writing, after));
    if (requiredName(after.name) !== before.name) await keepFormerName(sql, before);
  },
);

/** Their documents still stand under it, and a search for it finds them. */
const keepFormerName = (sql: Sql, { id, name }: Contact): Promise<void> =>
  sql.run(
    `INSERT INTO former_names SELECT $id, $name WHERE EXISTS (SELECT 1 FROM documents WHERE contact_id = $id)
     ON CONFLICT DO NOTHING`,
    { id, name },
  );

/** Changes how any number of contacts are reached, in two statements. */
export async function updateContacts(
  writing: Writing,
  changes: readonly (Pick<ContactFields, "phone" | "email" | "address" | "taxNumber"> & { id: number })[],
): Promise<void> {
  const byId = new Map(changes.map((change) => [change.id, change]));
  const contacts = await writing.sql.all<Contact>(
    `SELECT ${CONTACT_COLUMNS} FROM contacts c WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...byId.keys()])],
  );
  const rows = contacts.map((before) => [
    before.id,
    ...valuesOf(writing, withChanges(before, byId.get(before.id) ?? {})),
  ]);
  await updateRows(writing.sql, "contacts", COLUMNS, rows);
}

export const archiveContact = operation(
  async ({ sql }, { id, archived }: { id: number; archived: boolean }): Promise<void> => {
    await loadContact(sql, id);
    await sql.run("UPDATE contacts SET archived = ? WHERE id = ?", [flag(archived), id]);
  },
);

export const deleteContact = operation(async (writing, id: number): Promise<void> => {
  if ((await loadProfile(writing, id)).usedSides.length > 0) refuse("inUse");
  await writing.sql.run("DELETE FROM contacts WHERE id = ?", [id]);
});

export async function loadContact(sql: Sql, id: number): Promise<Contact> {
  return (
    (await first<Contact>(sql, `SELECT ${CONTACT_COLUMNS} FROM contacts c WHERE id = ?`, [id])) ??
    refuse("notFound")
  );
}
