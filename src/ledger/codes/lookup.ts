import type { Sql } from "@/database/sql";
import { query } from "../book";
import type { Dealing } from "../documents/lineFacts";
import { currencyDigits, type Currency } from "../money/currency";
import { fromDecimal } from "../money/decimal";
import { NO_PRICE, priceOf } from "../money/unitPrice";
import { QUANTITY_DIGITS } from "../money/units";
import { isGrams, isMeasured } from "../picking/measures";
import { loadOffered, WALK_IN, type OfferedProduct } from "../picking/offered";
import { portionWorth, type Portion } from "../picking/portion";
import { barcodeKey } from "../text/barcode";
import { latinDigits } from "../text/digits";
import { barcodeOf, keysOf } from "./gtin";
import { codesOn, labelDigits, readLabel, SCALE_LABELS, type Label } from "./scale";

export type CodeMatch =
  | { found: "one"; product: OfferedProduct; portion: Portion }
  /** Products that share a SKU. */
  | { found: "several"; sku: string }
  /** `code` is what a new product should keep. `mayBeLabel` is for a code such as a scale prints, with no rule yet. */
  | { found: "none"; code: string; mayBeLabel: boolean };

export interface Scan {
  code: string;
  dealing?: Dealing;
}

/** Barcodes come before SKUs, and a product that is archived gives way to one that is not. */
const WITH_CODE = `
  SELECT p.id, wanted.key AS place FROM json_each($keys) wanted CROSS JOIN products p ON barcode_key = wanted.value
  UNION ALL SELECT product_id, wanted.key FROM json_each($keys) wanted CROSS JOIN packs ON barcode_key = wanted.value
  UNION ALL SELECT * FROM (
    SELECT p.id, 100 + archived * 100 + wanted.key AS place
    FROM json_each($skus) wanted CROSS JOIN products p ON p.sku = wanted.value COLLATE NOCASE ORDER BY place LIMIT 2)`;

async function match(sql: Sql, dealing: Dealing, keys: string[], skus: string[]): Promise<CodeMatch | null> {
  const params = { keys: JSON.stringify(keys), skus: JSON.stringify(skus) };
  const [product, another] = await loadOffered(sql, dealing, WITH_CODE, params);
  if (!product) return null;
  if (another?.place === product.place) return { found: "several", sku: product.sku ?? "" };
  const pack = product.packs.find(({ barcode }) => barcode && barcodeKey(barcode) === keys[product.place]);
  return { found: "one", product, portion: pack ? { pack: { name: pack.name, size: pack.size } } : {} };
}

const GRAMS_IN_A_KILO = 1000;

function portionOn({ rule, figure }: Label, product: OfferedProduct, currency: Currency): Portion {
  if (Number(figure) === 0) return {};
  const { unit, salePrice } = product;
  if (rule.carries === "weight")
    return { qty: fromDecimal(figure, QUANTITY_DIGITS) * (isGrams(unit) ? GRAMS_IN_A_KILO : 1) };
  const amount = fromDecimal(figure, currencyDigits(currency));
  const isWeighed = salePrice !== NO_PRICE && (unit === null || isMeasured(unit));
  return isWeighed
    ? portionWorth(amount, salePrice, currency)
    : { own: { price: priceOf(amount), currency } };
}

/** What a whole barcode or SKU stands for, archived or not. A part of one finds nothing, and a link is never opened. */
export const findByCode = query(
  async ({ sql }, { code: typed, dealing = WALK_IN }: Scan): Promise<CodeMatch> => {
    const scanned = latinDigits(typed).trim();
    const code = barcodeOf(scanned);
    const whole = await match(sql, dealing, keysOf(scanned), [...new Set([typed.trim(), code])]);
    if (whole || !labelDigits(code)) return whole ?? { found: "none", code, mayBeLabel: false };

    const [shop] = await sql.all<{ currency: Currency; rules: string }>(
      "SELECT base_currency AS currency, value AS rules FROM business, preferences WHERE preferences.name = ?",
      [SCALE_LABELS.name],
    );
    const label = shop && readLabel(code, JSON.parse(shop.rules));
    if (!label) return { found: "none", code, mayBeLabel: true };
    const codes = codesOn(label);
    const labelled = await match(sql, dealing, codes, codes);
    if (labelled?.found !== "one")
      return labelled ?? { found: "none", code: codes[0] ?? code, mayBeLabel: false };
    const portion = portionOn(label, labelled.product, shop.currency);
    // A label's price is what a customer pays, never what the goods cost.
    return { ...labelled, portion: dealing.side === "sale" ? portion : { qty: portion.qty } };
  },
);
