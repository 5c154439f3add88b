import type { ImportTarget } from "@/ledger/import/model";

export const TARGETS: readonly ImportTarget[] = ["products", "sale", "purchase"];

/** What each target is called in the catalogues. */
export const SUBJECTS = { products: "products", sale: "customers", purchase: "suppliers" } as const;

export const TARGET_NAMES = {
  products: "shell.tabs.products",
  sale: "contacts.sides.sale",
  purchase: "contacts.sides.purchase",
} as const;

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}
