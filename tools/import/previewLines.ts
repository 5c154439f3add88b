import { loadWordlists } from "@/features/import/vocabulary";
import { problemMessage } from "@/features/import/wording";
import { loadCsvParser } from "@/ledger/import/csv";
import { hasName, kindOf, type ImportTarget, type Item } from "@/ledger/import/model";
import { openTable, type Source } from "@/ledger/import/open";
import { previewOf } from "@/ledger/import/preview";
import { vocabularyOf, type Vocabulary } from "@/ledger/import/vocabulary";
import { finish } from "@/ledger/import/work";
import { currencyDigits, type Currency } from "@/ledger/money/currency";
import { toDecimal, toShortDecimal } from "@/ledger/money/decimal";
import { priceToDecimal, type UnitPrice } from "@/ledger/money/unitPrice";
import { QUANTITY_DIGITS } from "@/ledger/money/units";
import { i18n } from "@/shared/i18n/translator";

function lineOf(item: Item, baseCurrency: Currency): object {
  const { name, kind, archived, sku, barcode, category, phone, due, currency = baseCurrency } = item;
  const money = (amount?: number) =>
    amount === undefined ? undefined : toDecimal(amount, currencyDigits(currency));
  const price = (value?: UnitPrice) => value && priceToDecimal(value, currency);
  const short = (value?: number) =>
    value === undefined ? undefined : toShortDecimal(value, QUANTITY_DIGITS);
  return {
    name,
    kind,
    sku,
    barcode,
    category,
    purchasePrice: price(item.purchasePrice),
    salePrice: price(item.salePrice),
    vat: short(item.vatRate),
    stock: short(item.stock),
    minStock: short(item.minStock),
    archived,
    phone,
    balance: money(item.balance),
    currency: currency === baseCurrency ? undefined : currency,
    due,
  };
}

const TARGETS = { products: "products", contacts: "sale", suppliers: "purchase" } as const;

interface Options extends Source {
  currency?: string;
  country?: string;
  rounds?: boolean;
  /** Hears what the app would ask the owner to check. */
  onDoubt?: (doubt: string) => void;
}

let loaded: Vocabulary | undefined;

/** The app's preview with its automatic column match, as one object a data row. */
export async function previewLines(
  what: keyof typeof TARGETS,
  bytes: Uint8Array,
  { currency: baseCurrency = "EUR", country = "US", rounds, onDoubt, ...source }: Options = {},
): Promise<object[]> {
  const target: ImportTarget = TARGETS[what];
  const vocabulary = (loaded ??= finish(vocabularyOf(await loadWordlists())));
  const opened = finish(
    openTable(
      bytes,
      { kind: kindOf(target), vocabulary, baseCurrency, country, parser: await loadCsvParser() },
      source,
    ),
  );
  if (!hasName(opened.headings.match))
    throw new Error(`No column is headed as the name of ${what}. Head one "Name".`);
  const business = { baseCurrency, country, language: "en" };
  const { rows, spelling } = finish(previewOf({ ...opened, target, vocabulary, business, rounds }));

  if (opened.codePage && !source.codePage)
    onDoubt?.(`The file is not Unicode, so it is read as ${opened.codePage}. --encoding names another.`);
  if (opened.sheetNames.length > 1 && source.sheet === undefined)
    onDoubt?.(`Reading the sheet "${opened.sheetNames[opened.sheet ?? 0]}". --sheet numbers another.`);
  if (spelling.possible.decimalSigns.length > 1)
    onDoubt?.(`Taking "${spelling.decimalSign}" as the decimal sign.`);
  if (spelling.possible.dateOrders.length > 1)
    onDoubt?.(`${i18n.t("import.dateOrder")}: ${i18n.t(`import.${spelling.dateOrder}`)}.`);
  return rows.map(({ row, item, problem }) =>
    item ? { row, ...lineOf(item, baseCurrency) } : { row, problem: problemMessage(i18n.t, problem) },
  );
}
