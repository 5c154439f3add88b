import { fromDecimal } from "../money/decimal";
import { worth } from "../money/unitPrice";
import { checkPercent, checkSigned, PERCENT_DIGITS, type Percent } from "../money/units";
import { LONGEST_BARCODE } from "../products/barcodes";
import { parseTypedNumber, typedDecimal } from "../text/typedNumber";
import { TAX_SWITCH } from "./candidates";
import type { RowReader } from "./cells";
import { currenciesOf } from "./currencySigns";
import type { Field, ImportedProduct } from "./model";
import { keyOf, means } from "./vocabulary";

const YES = /^(y|yes|true|taxable)$/i;
const NO = /^(n|no|false)$/i;
/** A till's word for a price that is typed at each sale. */
const OPEN_PRICE = /^variable$/i;
const PERCENTAGE = /^\D*?(\d[\d.,]*) ?%\D*$/;
const HIGHEST_VAT: Percent = 40_000;
/** A barcode that a spreadsheet wrote as 4,006,381,333,931. */
const GROUPED = /^\d{1,3}([,.\s])\d{3}(\1\d{3})+$/;
export const FRACTION = /^0?[.,]\d*[1-9]\d*$/;

function vatRateOf(row: RowReader): Percent | undefined {
  const { match, titles, vocabulary, ratesAreFractions } = row.conventions;
  return row.read("vatRate", (text) => {
    if (YES.test(text) || NO.test(text)) {
      const rates = (match.vatRate ?? [])
        .filter((column) => YES.test(row.textAt(column)))
        .map((column) => TAX_SWITCH.exec(titles[column] ?? "")?.[2]);
      // Taxed at a rate that the file does not give, which is taken to be the business's own.
      if (rates.includes(undefined)) return undefined;
      const sum = rates.reduce((all, rate = "") => all + parseTypedNumber(rate, PERCENT_DIGITS, "."), 0);
      return checkPercent(sum, "vatRate");
    }
    if (means(vocabulary, "exempt", text)) return 0;
    const percent = row.unitOf("vatRate") === "%" ? text : PERCENTAGE.exec(text)?.[1];
    if (!percent && !ratesAreFractions && FRACTION.test(text)) return row.report("odd", "vatRate");
    const digits = PERCENT_DIGITS + (ratesAreFractions && !percent ? 2 : 0);
    // No rate is in the thousands, so its sign is always the decimal one.
    const rate = row.number("vatRate", percent ?? text, (number) =>
      fromDecimal(typedDecimal(number.replace(",", "."), "."), digits),
    );
    // A column of tax amounts below 1 looks like one of fractions.
    if (digits > PERCENT_DIGITS && rate > HIGHEST_VAT && FRACTION.test(text))
      return row.report("odd", "vatRate");
    return checkPercent(rate, "vatRate");
  });
}

function isArchived(row: RowReader): boolean {
  const { titles, vocabulary } = row.conventions;
  const status = row.cell("status");
  if (means(vocabulary, "inactive", titles[row.columnOf("status")] ?? ""))
    return YES.test(status) || status === "1";
  return NO.test(status) || status === "0" || means(vocabulary, "inactive", status);
}

/** The last step of a path such as "Clothing > T-shirts". */
const lastStep = (category: string): string => category.slice(category.lastIndexOf(">") + 1).trim();

/** What a web shop writes only in the first row of a product that has variants. */
interface Family {
  name: string;
  category?: string;
  archived: boolean;
}

/** Gives the function that reads a file's rows in order. It gives null for a row that holds only another picture. */
export function productReader(): (row: RowReader) => ImportedProduct | null {
  const families = new Map<string, Family>();

  return (row) => {
    const { match, titles, vocabulary, baseCurrency } = row.conventions;
    const kinds = row.all("kind");
    const ownName = row.cell("name");
    const isParent = kinds.includes("variable");
    const isVariation = kinds.some((kind) => kind.startsWith("variation"));
    // Without a handle, a variation's name starts with its product's.
    const handle = row.cell("handle") || (isParent || isVariation ? ownName.replace(/ - .*/, "") : "");
    const known = handle && (!ownName || isVariation) ? families.get(handle) : undefined;
    if (known && (Object.keys(match) as Field[]).every((field) => field === "handle" || !row.cell(field)))
      return null;

    const family: Family = {
      name: ownName || (known?.name ?? ""),
      category: row.within(lastStep(row.cell("category")), "category") ?? known?.category,
      archived: isArchived(row) || (known?.archived ?? false),
    };
    if (handle && !known) families.set(handle, family);
    if (isParent) row.report("hasVariants", "name");

    const isPlain = (option: string): boolean =>
      option === "Default Title" ||
      (option === "Regular" && !match.handle) ||
      option === family.name ||
      (isVariation && ownName.slice(handle.length).includes(option));
    const options = kinds.some((kind) => kind.startsWith("simple")) ? [] : row.all("option");
    const isService =
      kinds.some((kind) => means(vocabulary, "service", kind)) ||
      (means(vocabulary, "service", family.category ?? "") &&
        (match.category ?? []).some((column) => means(vocabulary, "kind", titles[column] ?? "")));
    const price = (field: Field) => (OPEN_PRICE.test(row.cell(field)) ? undefined : row.price(field));

    const product: ImportedProduct = {
      name: row.name(family.name ? [family.name, ...options.filter((option) => !isPlain(option))] : []),
      kind: isService ? "service" : undefined,
      sku: row.code("sku"),
      barcode: row.code("barcode", LONGEST_BARCODE)?.replace(GROUPED, (code) => code.replace(/\D/g, "")),
      category: family.category,
      unit: row.text("unit"),
      purchasePrice: price("purchasePrice"),
      salePrice: price("salePrice"),
      vatRate: vatRateOf(row),
      archived: family.archived || undefined,
    };
    for (const field of isService ? [] : (["stock", "minStock"] as const)) {
      const { qty, unit } = row.quantity(field) ?? {};
      product[field] = qty;
      if (unit && keyOf(unit) && keyOf((product.unit ??= unit)) !== keyOf(unit))
        row.report("otherUnit", field, { value: `${row.cell(field)} ${row.unitOf(field)}`.trim() });
    }

    for (const each of [product.purchasePrice, product.salePrice])
      if (each) row.read("stock", () => checkSigned(worth(product.stock ?? 0, each), "stock"));
    const currencies = row.read("currency", currenciesOf) ?? [];
    if (currencies.length > 0 && !currencies.includes(baseCurrency))
      row.report("otherCurrency", "currency", { currency: baseCurrency });
    return product;
  };
}
