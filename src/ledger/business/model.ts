import type { Flag } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { Percent } from "../money/units";

export interface Business {
  id: string;
  name: string;
  baseCurrency: Currency;
  /** ISO 3166 alpha-2. */
  country: string;
  defaultVat: Percent;
  pricesIncludeVat: Flag;
  language: string;
  isPro: Flag;
  alertHour: number;
  lowStockAlerts: Flag;
  address: string | null;
  phone: string | null;
  email: string | null;
  taxNumber: string | null;
  /** What the owner calls VAT. Null is the language's own word. */
  taxName: string | null;
  paymentDetails: string | null;
  /** For new customers. */
  paymentTermDays: number;
  unsavedSince: IsoDate | null;
  unfiledSince: IsoDate | null;
  lastBackupOn: IsoDate | null;
  /** The date of the latest record. It is after today when the phone's clock has jumped. */
  lastRecordOn: IsoDate | null;
  /** What the books show of the trade. Screens ask `tradeOf`, which adds the owner's wishes. */
  hasVat: Flag;
  hasGoods: Flag;
  isNew: Flag;
  manyWarehouses: Flag;
  manyAccounts: Flag;
  /** By name. Read one with `preferenceOf`. */
  preferences: Readonly<Record<string, unknown>>;
}

/** What every operation reads. */
export interface Terms extends Pick<
  Business,
  "baseCurrency" | "defaultVat" | "pricesIncludeVat" | "isPro" | "unsavedSince" | "unfiledSince"
> {
  /** The last day of any period whose VAT is filed, and of any count of an account. Empty for none. */
  filedUntil: IsoDate;
  countedUntil: IsoDate;
}

const COMMON_COLUMNS = `base_currency AS baseCurrency, default_vat AS defaultVat, prices_include_vat AS pricesIncludeVat,
  is_pro AS isPro, unsaved_since AS unsavedSince, unfiled_since AS unfiledSince`;

export const TERMS_COLUMNS = `${COMMON_COLUMNS}, (SELECT coalesce(max(last_day), '') FROM filed_periods) AS filedUntil,
  (SELECT coalesce(max(date), '') FROM account_counts) AS countedUntil`;

/** VAT that was charged keeps its screens for a year of trade, which is long enough to file it. */
const TRADE_COLUMNS = `
  default_vat > 0 OR EXISTS (SELECT 1 FROM products WHERE vat_rate > 0 AND NOT archived)
    OR EXISTS (SELECT 1 FROM trade_days WHERE side = 'sale' AND vat <> 0
      AND date >= (SELECT date(max(date), '-1 year') FROM trade_days)) AS hasVat,
  EXISTS (SELECT 1 FROM products p WHERE kind = 'product'
    AND (NOT archived OR EXISTS (SELECT 1 FROM stock_levels WHERE product_id = p.id AND qty > 0))) AS hasGoods,
  NOT EXISTS (SELECT 1 FROM products) AND NOT EXISTS (SELECT 1 FROM documents) AS isNew,
  (SELECT count(*) > 1 FROM warehouses WHERE NOT deleted) AS manyWarehouses,
  (SELECT count(*) > 1 FROM accounts WHERE NOT archived) AS manyAccounts`;

const LAST_RECORD = `(SELECT max(date) FROM (
  SELECT max(issue_date) AS date FROM documents INDEXED BY documents_by_date WHERE state = 'issued'
  UNION ALL SELECT (SELECT max(date) FROM account_days WHERE account_id = a.id AND money_in <> money_out) FROM accounts a
  UNION ALL SELECT max(date) FROM receivable_days WHERE change <> 0
  UNION ALL SELECT max(date) FROM stock_batches WHERE NOT undone))`;

export const BUSINESS_COLUMNS = `${COMMON_COLUMNS}, ${TRADE_COLUMNS}, ${LAST_RECORD} AS lastRecordOn, id, name, country, language, alert_hour AS alertHour,
  low_stock_alerts AS lowStockAlerts, address, phone, email, tax_number AS taxNumber, tax_name AS taxName,
  payment_details AS paymentDetails, payment_term_days AS paymentTermDays, last_backup_on AS lastBackupOn,
  (SELECT json_group_object(preferences.name, json(value)) FROM preferences) AS preferences`;

export const BASE_CURRENCY = "(SELECT base_currency FROM business)";
