import type { ImportKind } from "@/ledger/import/model";

export const SUBJECTS = ["products", "customers", "suppliers"] as const;
export type Subject = (typeof SUBJECTS)[number];

export const kindOf = (subject: Subject): ImportKind => (subject === "products" ? "products" : "contacts");
