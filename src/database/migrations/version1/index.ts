import { ACCOUNTS_SCHEMA } from "./accounts";
import { BUSINESS_SCHEMA } from "./business";
import { CONTACTS_SCHEMA } from "./contacts";
import { DEBTS_SCHEMA } from "./debts";
import { DOCUMENTS_SCHEMA } from "./documents";
import { PRODUCTS_SCHEMA } from "./products";
import { REMINDERS_SCHEMA } from "./reminders";
import { STOCK_SCHEMA } from "./stock";

export const VERSION_1 = [
  BUSINESS_SCHEMA,
  CONTACTS_SCHEMA,
  PRODUCTS_SCHEMA,
  STOCK_SCHEMA,
  DOCUMENTS_SCHEMA,
  ACCOUNTS_SCHEMA,
  DEBTS_SCHEMA,
  REMINDERS_SCHEMA,
].join("\n");
