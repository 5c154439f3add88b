import { ACCOUNTS } from "./accounts";
import { BUSINESS } from "./business";
import { CONTACTS } from "./contacts";
import { COSTS } from "./costs";
import { DEBTS } from "./debts";
import { DOCUMENTS } from "./documents";
import { PRODUCTS } from "./products";
import { REMINDERS } from "./reminders";
import { STOCK } from "./stock";
import { TRADE_TOTALS } from "./tradeTotals";

const PARTS = [
  BUSINESS,
  CONTACTS,
  PRODUCTS,
  STOCK,
  DOCUMENTS,
  COSTS,
  TRADE_TOTALS,
  ACCOUNTS,
  DEBTS,
  REMINDERS,
];

export const TABLES = PARTS.flatMap(({ tables }) => Object.entries(tables))
  .map(([name, definition]) => `CREATE TABLE ${name} ${definition};`)
  .join("\n");

export const INDEXES = PARTS.flatMap(({ indexes }) => indexes ?? []);

export const TRIGGERS = PARTS.flatMap(({ triggers }) => triggers ?? []);
