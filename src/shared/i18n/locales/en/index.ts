import accounts from "./accounts.json";
import alerts from "./alerts.json";
import backup from "./backup.json";
import charts from "./charts.json";
import collections from "./collections.json";
import common from "./common.json";
import contacts from "./contacts.json";
import documents from "./documents.json";
import exporting from "./exports.json";
import form from "./form.json";
import importing from "./import.json";
import keypad from "./keypad.json";
import lines from "./lines.json";
import native from "./native.json";
import onboarding from "./onboarding.json";
import payments from "./payments.json";
import pickers from "./pickers.json";
import prices from "./prices.json";
import print from "./print.json";
import products from "./products.json";
import refusals from "./refusals.json";
import reminders from "./reminders.json";
import reports from "./reports.json";
import safety from "./safety.json";
import sale from "./sale.json";
import sample from "./sample.json";
import scanner from "./scanner.json";
import settings from "./settings.json";
import shell from "./shell.json";
import statement from "./statement.json";
import stock from "./stock.json";
import today from "./today.json";
import upgrade from "./upgrade.json";

/** English is the source, in a file for each area. A translation is one file, since it loads in one piece. */
export const en = {
  accounts,
  alerts,
  backup,
  charts,
  collections,
  common,
  contacts,
  documents,
  exports: exporting,
  form,
  import: importing,
  keypad,
  lines,
  native,
  onboarding,
  payments,
  pickers,
  prices,
  print,
  products,
  refusals,
  reminders,
  reports,
  safety,
  sale,
  sample,
  scanner,
  settings,
  shell,
  statement,
  stock,
  today,
  upgrade,
};
