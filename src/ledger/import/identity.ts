import { phoneKey } from "../contacts/duplicates";
import { barcodeKey } from "../text/barcode";

/** What tells one product or contact from another. */
export interface Identity {
  name: string;
  sku?: string | null;
  barcode?: string | null;
  phone?: string | null;
}

export type Keys = Record<keyof Identity, string>;

/** Accents stay, since Hùng and Hưng are two people. */
const plain = (text: string): string => text.normalize("NFC").toLowerCase().replace(/\s+/g, " ");

/** An identity in the form that is compared. A code that it lacks is empty. */
export function keysOf({ name, sku, barcode, phone }: Identity): Keys {
  return {
    name: plain(name),
    sku: sku ? plain(sku) : "",
    barcode: barcode ? barcodeKey(barcode) : "",
    phone: phone ? (phoneKey(phone) ?? phone) : "",
  };
}
