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
  taxNumber: string | null;
  paymentDetails: string | null;
  unsavedSince: IsoDate | null;
  lastBackupOn: IsoDate | null;
}

/** The part of it that every operation reads. */
export type Terms = Pick<
  Business,
  "baseCurrency" | "defaultVat" | "pricesIncludeVat" | "isPro" | "unsavedSince"
>;

export const TERMS_COLUMNS = `base_currency AS baseCurrency, default_vat AS defaultVat,
  prices_include_vat AS pricesIncludeVat, is_pro AS isPro, unsaved_since AS unsavedSince`;

export const BUSINESS_COLUMNS = `${TERMS_COLUMNS}, id, name, country, language, alert_hour AS alertHour,
  low_stock_alerts AS lowStockAlerts, address, phone, tax_number AS taxNumber,
  payment_details AS paymentDetails, last_backup_on AS lastBackupOn`;
