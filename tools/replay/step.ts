import type { Side } from "@/ledger/contacts/model";
import type { Session } from "./session";

type Texts<Required extends string, Optional extends string = never> = Record<Required, string> &
  Partial<Record<Optional, string>>;

type Line = Texts<"qty", "product" | "pack" | "text" | "price" | "vat" | "discount"> & { line?: number };

/** A line of a scenario. Which fields it has depends on `op`. */
export type Step = Texts<
  "op" | "key" | "name" | "today" | "amount" | "qty" | "debt",
  | "from"
  | "to"
  | "payment"
  | "currency"
  | "vat"
  | "date"
  | "due"
  | "sku"
  | "barcode"
  | "purchasePrice"
  | "salePrice"
  | "minStock"
  | "opening"
  | "contact"
  | "product"
  | "warehouse"
  | "account"
  | "document"
  | "paid"
  | "received"
  | "refund"
  | "invoice"
  | "cost"
  | "supplier"
  | "type"
  | "kind"
  | "direction"
  | "pack"
  | "percent"
  | "priceList"
  | "off"
  | "offPercent"
  | "roundTo"
  | "total"
  | "deposit"
  | "category"
  | "writeOff"
> & {
  side?: Side;
  terms?: number;
  rate?: `${number}`;
  active: boolean;
  lines?: Line[];
  packs?: Texts<"name" | "size", "salePrice" | "purchasePrice">[];
  prices?: (Texts<"price", "product" | "pack"> & { line?: number })[];
  tenders?: Texts<"account" | "amount">[];
  settle?: string[];
  of: string[];
} & Partial<Record<"pricesIncludeVat" | "pro" | "draft" | "noVat" | "refundAsPaid" | "withheld", boolean>>;

/** Each maps a scenario's keys and decimals to the input of one of the ledger's operations. */
export type Steps = Record<string, (session: Session, step: Step) => Promise<unknown>>;
