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

export const BUSINESS_COLUMNS = `id, name, base_currency AS baseCurrency, country, default_vat AS defaultVat,
  prices_include_vat AS pricesIncludeVat, language, is_pro AS isPro, alert_hour AS alertHour,
  low_stock_alerts AS lowStockAlerts, address, phone, tax_number AS taxNumber,
  payment_details AS paymentDetails, unsaved_since AS unsavedSince, last_backup_on AS lastBackupOn`;
