import { ACCOUNTS } from "../../schema/accounts";
import { BUSINESS } from "../../schema/business";
import { CONTACTS } from "../../schema/contacts";
import { COSTS } from "../../schema/costs";
import { DEBTS } from "../../schema/debts";
import { DOCUMENTS } from "../../schema/documents";
import { PRODUCTS } from "../../schema/products";
import { REMINDERS } from "../../schema/reminders";
import { STOCK } from "../../schema/stock";
import { TRADE_TOTALS } from "../../schema/tradeTotals";

/**
 * Every table of format version 3, which is still today's. Before a table changes, put its released definition here:
 * `tests/formats` fails if this step makes any other.
 */
export const TABLES: Record<string, string> = Object.assign(
  {},
  ...[BUSINESS, CONTACTS, PRODUCTS, STOCK, DOCUMENTS, COSTS, TRADE_TOTALS, ACCOUNTS, DEBTS, REMINDERS].map(
    ({ tables }) => tables,
  ),
);
