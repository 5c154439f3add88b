import { ACCOUNTS } from "./accounts";
import { BUSINESS } from "./business";
import { CONTACTS } from "./contacts";
import { DEBTS } from "./debts";
import { DOCUMENTS } from "./documents";
import { FOLLOWERS } from "./followers";
import { IMPORTING } from "./importing";
import { PRICES } from "./prices";
import { PRODUCTS } from "./products";
import { REMINDERS } from "./reminders";
import { SAFETY } from "./safety";
import { STOCK } from "./stock";
import { TILL } from "./till";

export { SET_UP } from "./business";

export const MOVES = [
  ...ACCOUNTS,
  ...BUSINESS,
  ...CONTACTS,
  ...DEBTS,
  ...DOCUMENTS,
  ...FOLLOWERS,
  ...IMPORTING,
  ...PRICES,
  ...PRODUCTS,
  ...REMINDERS,
  ...SAFETY,
  ...STOCK,
  ...TILL,
];

/** Each move as often as its weight says. */
export const DECK = MOVES.flatMap((move) => Array(move.weight).fill(move));
