import { useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useStore, type StoreApi } from "zustand";
import type { WorkName } from "@/ledger/work/unfinished";
import { toast } from "../components/Toast";
import { i18n } from "../i18n/translator";
import { useBook } from "./useBook";
import { createWorkStore, type WorkKind, type WorkState } from "./workStore";

/**
 * Work that outlives its screen and the app. `kind` is read once. Save the work with `token`, which deletes what
 * is kept in the same transaction; if the screen then stays open, call `discard` to start the next.
 */
export function useKeptWork<Content>(kind: WorkKind<Content>): WorkState<Content> {
  return useStore(useWorkStore(kind));
}

/** The same without following it, for a screen whose parts each follow what they show. */
export function useWorkStore<Content>(kind: WorkKind<Content>): StoreApi<WorkState<Content>> {
  const book = useBook();
  const client = useQueryClient();
  const [store] = useState(() =>
    createWorkStore(book, kind, {
      // For a screen that shows what is waiting, through `keptDraft`.
      onWritten: () =>
        void client.invalidateQueries({
          predicate: ({ queryKey }) => (queryKey.at(-1) as Partial<WorkName> | null)?.kind === kind.kind,
        }),
      onFailed: () => toast(i18n.t("lines.notKept"), { tone: "error" }),
    }),
  );
  const focused = useIsFocused();
  useEffect(() => void (focused && store.getState().load()), [store, focused]);
  return store;
}
