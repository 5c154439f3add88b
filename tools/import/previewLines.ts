import { problemMessage } from "@/features/import/problemMessage";
import { loadVocabulary } from "@/features/import/vocabulary";
import type { ImportedContact, ImportedProduct, ImportKind } from "@/ledger/import/model";
import { previewOf } from "@/ledger/import/preview";
import { readTable } from "@/ledger/import/table";
import { currencyDigits, type Currency } from "@/ledger/money/currency";
import { toDecimal, toShortDecimal } from "@/ledger/money/decimal";
import { QUANTITY_DIGITS } from "@/ledger/money/units";
import { i18n } from "@/shared/i18n/translator";

function lineOf(item: ImportedProduct & ImportedContact, baseCurrency: Currency): object {
  const { name, sku, barcode, category, phone, due, currency = baseCurrency } = item;
  const money = (amount?: number) =>
    amount === undefined ? undefined : toDecimal(amount, currencyDigits(currency));
  const short = (value?: number) =>
    value === undefined ? undefined : toShortDecimal(value, QUANTITY_DIGITS);
  return {
    name,
    sku,
    barcode,
    category,
    purchasePrice: money(item.purchasePrice),
    salePrice: money(item.salePrice),
    vat: short(item.vatRate),
    stock: short(item.stock),
    minStock: short(item.minStock),
    phone,
    balance: money(item.balance),
    currency: currency === baseCurrency ? undefined : currency,
    due,
  };
}

/** The app's preview with its automatic column match, as one object a data row. */
export async function previewLines(
  kind: ImportKind,
  bytes: Uint8Array,
  { currency = "EUR", country = "US" }: { currency?: string; country?: string } = {},
): Promise<object[]> {
  const vocabulary = await loadVocabulary(currency);
  const { table, headings } = readTable(bytes, kind, vocabulary);
  if (headings.match.name === undefined)
    throw new Error(`No column is headed as the name of ${kind}. Head one "Name".`);
  const business = { baseCurrency: currency, country, language: "en" };
  const { rows } = await previewOf({ kind, table, headings, vocabulary, business });
  return rows.map(({ row, item, problem }) =>
    item ? { row, ...lineOf(item, currency) } : { row, problem: problemMessage(i18n.t, problem) },
  );
}
