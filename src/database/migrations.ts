import { ACCOUNTS_SCHEMA } from "./schema/accounts";
import { BUSINESS_SCHEMA } from "./schema/business";
import { CONTACTS_SCHEMA } from "./schema/contacts";
import { DEBTS_SCHEMA } from "./schema/debts";
import { DOCUMENTS_SCHEMA } from "./schema/documents";
import { PRODUCTS_SCHEMA } from "./schema/products";
import { REMINDERS_SCHEMA } from "./schema/reminders";
import { STOCK_SCHEMA } from "./schema/stock";
import { MOVEMENTS_BY_SPAN } from "./upgrades/movementsBySpan";
import { DOCUMENTS_OF_CONTACT } from "./upgrades/documentsOfContact";
import { UNCOUNTED_SALES } from "./upgrades/uncountedSales";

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

const VERSION_2 = [MOVEMENTS_BY_SPAN, UNCOUNTED_SALES, DOCUMENTS_OF_CONTACT].join("\n");

/** Entry n takes a database from format version n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [VERSION_1, VERSION_2];

export const SCHEMA_VERSION = MIGRATIONS.length;
