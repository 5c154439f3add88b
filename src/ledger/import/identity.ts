import type { Sql } from "@/database/sql";
import { query } from "../book";
import { phoneKey } from "../contacts/duplicates";
import { typeOf } from "../contacts/model";
import { barcodeKey } from "../text/barcode";
import type { ImportTarget } from "./model";

/** What tells one product or contact from another. */
export interface Identity {
  name: string;
  sku?: string | null;
  barcode?: string | null;
  phone?: string | null;
}

/** Accents stay, since Hùng and Hưng are two people. */
const plain = (text: string): string => text.normalize("NFC").toLowerCase().replace(/\s+/g, " ");

/** An identity in the form that is compared. A code that it lacks is empty. */
export function keysOf({ name, sku, barcode, phone }: Identity): Record<keyof Identity, string> {
  return {
    name: plain(name),
    sku: sku ? plain(sku) : "",
    barcode: barcode ? barcodeKey(barcode) : "",
    phone: phone ? (phoneKey(phone) ?? phone) : "",
  };
}

const ANY = "\0";

/** Every key under which an identity is filed or sought, given what each of its codes may stand for. */
function spreadKeys(identity: Identity, forms: (code: string) => string[]): string[] {
  const { name, sku, barcode, phone } = keysOf(identity);
  const code = sku || phone;
  const keys = forms(barcode).flatMap((form) => [
    ...forms(code).map((codeForm) => `name\n${name}\n${codeForm}\n${form}`),
    ...(identity.sku ? [`sku\n${code}\n${form}`] : []),
  ]);
  return barcode ? [...keys, `barcode\n${barcode}`] : keys;
}

/**
 * Tells whether the book has a row already: one with its barcode, or with its SKU or name and no code or
 * phone number that differs. It looks up keys, so that thousands of one name take no longer than others.
 */
export function recogniser(book: readonly Identity[]): (row: Identity) => boolean {
  const filed = new Set(book.flatMap((identity) => spreadKeys(identity, (code) => [code, ANY])));
  return (row) =>
    filed.size > 0 && spreadKeys(row, (code) => (code ? [code, ""] : [ANY])).some((key) => filed.has(key));
}

export type { ImportTarget };

/** A customer is no match for a supplier of that name, whose balance would be skipped with the row. */
export const loadIdentities = (sql: Sql, target: ImportTarget): Promise<Identity[]> =>
  target === "products"
    ? sql.all("SELECT name, sku, barcode FROM products")
    : sql.all("SELECT name, phone FROM contacts WHERE type IN (?, 'both')", [typeOf(target)]);

export const identitiesInBook = query(({ sql }, target: ImportTarget): Promise<Identity[]> =>
  loadIdentities(sql, target),
);
