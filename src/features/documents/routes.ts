import { router, useLocalSearchParams, type Href } from "expo-router";
import { canBeCorrected } from "@/ledger/documents/correct";
import type { Kind, LedgerDocument } from "@/ledger/documents/model";
import { canBeRevised } from "@/ledger/documents/operations";

/** A link can hold anything, so a parameter counts only when it is one of `allowed`. */
export const oneOf = <Value extends string>(allowed: readonly Value[], given: unknown): Value | undefined =>
  allowed.find((value) => value === given);

export const useDocumentId = (): number => Number(useLocalSearchParams<{ id: string }>().id) || 0;

/** Shows another document on the same screen, so that Back still leaves to where the owner came from. */
export const showDocument = (id: number): void => router.setParams({ id: String(id) });

/** `work` is the key of kept work to carry on with. */
export const newDocumentRoute = ({ type, side }: Kind, work: string = ""): Href =>
  type === "return"
    ? { pathname: "/documents/credit", params: { side, work } }
    : { pathname: "/documents/new", params: { type, side, work } };

export const openNewDocument = (kind: Kind, work?: string): void =>
  router.navigate(newDocumentRoute(kind, work));

/** The screen on which a document is changed, if it can be. */
export function editorOf(document: LedgerDocument): Href | null {
  if (canBeRevised(document)) return `/documents/${document.id}/edit`;
  return canBeCorrected(document) ? `/documents/${document.id}/correct` : null;
}
