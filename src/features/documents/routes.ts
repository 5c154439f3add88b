import { router, useLocalSearchParams } from "expo-router";
import type { Kind } from "@/ledger/documents/model";

/** A link can hold anything, so a parameter counts only when it is one of `allowed`. */
export const oneOf = <Value extends string>(allowed: readonly Value[], given: unknown): Value | undefined =>
  allowed.find((value) => value === given);

export const useDocumentId = (): number => Number(useLocalSearchParams<{ id: string }>().id) || 0;

/** `work` is the key of kept work to carry on with. */
export function openNewDocument({ type, side }: Kind, work: string = ""): void {
  router.navigate(
    type === "return"
      ? { pathname: "/documents/credit", params: { side, work } }
      : { pathname: "/documents/new", params: { type, side, work } },
  );
}
