import type { Side } from "@/ledger/contacts/model";
import type { ImportKind } from "@/ledger/import/model";

export const SUBJECTS = ["products", "customers", "suppliers"] as const;
export type Subject = (typeof SUBJECTS)[number];

export const kindOf = (subject: Subject): ImportKind => (subject === "products" ? "products" : "contacts");

export const sideOf = (subject: Subject): Side => (subject === "suppliers" ? "purchase" : "sale");
