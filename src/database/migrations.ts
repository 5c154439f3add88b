import { ACCOUNTS_SCHEMA } from "./schema/accounts";
import { BUSINESS_SCHEMA } from "./schema/business";
import { CONTACTS_SCHEMA } from "./schema/contacts";
import { DEBTS_SCHEMA } from "./schema/debts";
import { DOCUMENTS_SCHEMA } from "./schema/documents";
import { PRODUCTS_SCHEMA } from "./schema/products";
import { REMINDERS_SCHEMA } from "./schema/reminders";
import { STOCK_SCHEMA } from "./schema/stock";

const VERSION_1 = [
  BUSINESS_SCHEMA,
  CONTACTS_SCHEMA,
  PRODUCTS_SCHEMA,
  STOCK_SCHEMA,
  DOCUMENTS_SCHEMA,
  ACCOUNTS_SCHEMA,
  DEBTS_SCHEMA,
  REMINDERS_SCHEMA,
].join("\n");

/** Entry n takes a database from format version n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [VERSION_1];

export const SCHEMA_VERSION = MIGRATIONS.length;
