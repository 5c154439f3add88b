import { router, useLocalSearchParams } from "expo-router";
import { SIDES } from "@/ledger/contacts/model";
import { isIsoDate } from "@/ledger/dates/calendar";
import { LIST_STATUSES, type DocumentFilter } from "@/ledger/documents/list";
import { DOCUMENT_TYPES } from "@/ledger/documents/model";
import { oneOf } from "../routes";

export type Filter = Omit<DocumentFilter, "text" | "after">;

export const NO_FILTER: Filter = {
  status: undefined,
  type: undefined,
  side: undefined,
  from: undefined,
  to: undefined,
};

/** The filters are the route's parameters, so that Today and the reports can open the list filtered. */
export function useFilter(): Filter {
  const { status, type, side, from = "", to = "" } = useLocalSearchParams<Record<string, string>>();
  return {
    status: oneOf(LIST_STATUSES, status),
    type: oneOf(DOCUMENT_TYPES, type),
    side: oneOf(SIDES, side),
    ...(isIsoDate(from) && isIsoDate(to) && { from, to }),
  };
}

export const changeFilter = (change: Filter): void => router.setParams(change);
