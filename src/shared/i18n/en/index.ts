import common from "./common.json";
import shell from "./shell.json";
import native from "./native.json";
import refusals from "./refusals.json";
import form from "./form.json";
import charts from "./charts.json";
import onboarding from "./onboarding.json";
import settings from "./settings.json";
import upgrade from "./upgrade.json";
import today from "./today.json";
import sale from "./sale.json";
import lines from "./lines.json";
import pickers from "./pickers.json";
import contacts from "./contacts.json";
import payments from "./payments.json";
import collections from "./collections.json";
import statement from "./statement.json";
import reminders from "./reminders.json";
import alerts from "./alerts.json";
import products from "./products.json";
import stock from "./stock.json";
import scanner from "./scanner.json";
import documents from "./documents.json";
import print from "./print.json";
import accounts from "./accounts.json";
import backup from "./backup.json";
import safety from "./safety.json";
import reports from "./reports.json";
import exporting from "./exports.json";
import importing from "./import.json";
import sample from "./sample.json";

export default {
  common,
  shell,
  native,
  refusals,
  form,
  charts,
  onboarding,
  settings,
  upgrade,
  today,
  sale,
  lines,
  pickers,
  contacts,
  payments,
  collections,
  statement,
  reminders,
  alerts,
  products,
  stock,
  scanner,
  documents,
  print,
  accounts,
  backup,
  safety,
  reports,
  exports: exporting,
  import: importing,
  sample,
};
