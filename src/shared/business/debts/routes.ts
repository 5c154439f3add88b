import { useLocalSearchParams, type Href } from "expo-router";
import type { Side } from "@/ledger/contacts/model";
import type { Entry, OneSide } from "@/ledger/debts/entries";

/** An opening balance and a write-off have no screen of their own. */
export function recordRoute({ documentId, paymentId }: Pick<Entry, "documentId" | "paymentId">): Href | null {
  if (paymentId !== null) return `/payments/${paymentId}`;
  return documentId === null ? null : `/documents/${documentId}`;
}

export function useRouteSide(): Side {
  return useLocalSearchParams<{ side?: string }>().side === "purchase" ? "purchase" : "sale";
}

/** The contact and side of a route under `/contacts/[id]`. */
export function useContactRoute(): OneSide {
  return { contactId: Number(useLocalSearchParams<{ id: string }>().id), side: useRouteSide() };
}
