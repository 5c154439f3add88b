import { barcodeKey } from "../text/barcode";
import type { Existing } from "./existing";
import { keysOf, type Identity, type Keys } from "./identity";
import type { Work } from "./work";

export interface Pairing {
  record: Existing;
  /** Only its name is the same, and one of the two has a code or a phone number that the other lacks. */
  isLoose?: boolean;
  /** The row cannot be this record, which has that code of the row's. */
  takenCode?: "sku" | "barcode";
}

/** A row that the owner has said is not the record of that name. */
export type Sought = Identity & { isAnother?: boolean };

const ANY = "\0";

/** Every key under which a name is filed or sought, given what each of its codes may stand for. */
const nameKeys = ({ name, sku, barcode, phone }: Keys, forms: (code: string) => string[]): string[] =>
  forms(sku || phone).flatMap((code) => forms(barcode).map((form) => `${name}\n${code}\n${form}`));

/**
 * Finds the record that each row stands for: by barcode or SKU, and else by name where no code or phone number
 * differs. A record is one row's at most, so a second John Smith is new even if the first has no number.
 * It looks up keys, so that thousands of one name take no longer than others.
 */
export function* pairUp(rows: readonly Sought[], book: readonly Existing[]): Work<(Pairing | undefined)[]> {
  const byCode = { sku: new Map<string, Existing[]>(), barcode: new Map<string, Existing[]>() };
  const byPack = new Map<string, Existing>();
  const byName = new Map<string, Existing[]>();
  function file(shelf: Map<string, Existing[]>, key: string, record: Existing): void {
    if (key && !shelf.get(key)?.push(record)) shelf.set(key, [record]);
  }
  // The first in the book ends up last in each list, from where it is taken first.
  for (const record of [...book].reverse()) {
    const keys = keysOf(record);
    file(byCode.sku, keys.sku, record);
    file(byCode.barcode, keys.barcode, record);
    for (const key of nameKeys(keys, (code) => [code, ANY])) file(byName, key, record);
    for (const code of record.packBarcodes?.split("\n") ?? []) byPack.set(barcodeKey(code), record);
    yield;
  }

  const paired = new Set<Existing>();
  function pairByCode(keys: Keys): Pairing | undefined {
    const ofPack = byPack.get(keys.barcode);
    if (ofPack) return { record: ofPack, takenCode: "barcode" };
    const [ofBarcode] = byCode.barcode.get(keys.barcode) ?? [];
    const ofSku = byCode.sku.get(keys.sku);
    const record = ofBarcode ?? ofSku?.at(-1);
    if (!record) return undefined;
    if (paired.has(record) || (ofSku && !ofSku.includes(record)))
      return { record, takenCode: ofBarcode ? "barcode" : "sku" };
    paired.add(record);
    return { record };
  }
  function pairByName(keys: Keys, isLoose: boolean): Pairing | undefined {
    for (const key of nameKeys(keys, (code) => (!isLoose ? [code] : code ? [code, ""] : [ANY]))) {
      const records = byName.get(key) ?? [];
      for (let record = records.pop(); record; record = records.pop()) {
        if (paired.has(record)) continue;
        paired.add(record);
        return { record, isLoose };
      }
    }
  }

  // The surer pairs are made first, wherever their rows are in the file.
  const pairings: (Pairing | undefined)[] = [];
  const keysOfRows: Keys[] = [];
  for (const pass of book.length > 0 ? (["code", "name", "loose"] as const) : []) {
    for (const [at, row] of rows.entries()) {
      const keys = (keysOfRows[at] ??= keysOf(row));
      if (pass === "code") pairings[at] = pairByCode(keys);
      else if (pass === "name" || !row.isAnother) pairings[at] ??= pairByName(keys, pass === "loose");
      yield;
    }
  }
  return pairings;
}
