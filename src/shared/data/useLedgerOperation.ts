import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import type { Operation } from "@/ledger/book";
import { toast } from "../components/Toast";
import { useFormat } from "../format/useFormat";
import { useErrorMessage } from "../i18n/useErrorMessage";
import { askingFirst } from "./askingFirst";
import { useBook } from "./useBook";

interface SaveOptions {
  /** For an action that may rightly be done twice with the same input, such as Archive after Unarchive. */
  repeatable?: boolean;
  /** For work that outlives its screen and keeps its own token, such as the cart. */
  token?: string;
}

export interface LedgerOperation<Input, Result> {
  /** For a form, which shows the error itself: rejects when the save fails. */
  run: (input: Input) => Promise<Result>;
  /** For a button: shows a failure as a toast, and ignores taps while it is saving. */
  attempt: (input: Input, onSaved?: (result: Result) => void) => void;
  /** Lets the same input be saved again, as after "Save and add another". */
  renew: () => void;
  busy: boolean;
  /** Why the last save failed, for `useErrorMessage`. */
  error: Error | null;
}

/** Reloads the focused screen and marks the others stale. `useLedgerOperation` does this after each save. */
export function useRefreshLedger(): () => Promise<void> {
  const client = useQueryClient();
  return () => client.invalidateQueries();
}

/**
 * A double tap or a retry saves once, because a call with the same input as the last carries the same token.
 * A changed input, or a return to the screen, is a new save.
 */
export function useLedgerOperation<Input, Result>(
  operation: Operation<Input, Result>,
  { repeatable, token }: SaveOptions = {},
): LedgerOperation<Input, Result> {
  const book = useBook();
  const refresh = useRefreshLedger();
  const format = useFormat();
  const messageOf = useErrorMessage();
  const focused = useIsFocused();
  const last = useRef<{ input: string; token: string } | null>(null);
  const attempting = useRef(false);

  function renew(): void {
    last.current = null;
  }

  useEffect(() => {
    if (focused) last.current = null;
  }, [focused]);

  function tokenFor(input: Input): string {
    const text = JSON.stringify([input]);
    if (last.current?.input !== text) last.current = { input: text, token: randomUUID() };
    return last.current.token;
  }

  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: (call: { input: Input; token: string }) =>
      askingFirst({ ...book, mindsCash: true }, format, (answered) =>
        operation(answered, call.input, call.token),
      ),
    onSuccess: () => {
      if (repeatable) renew();
      void refresh();
    },
  });

  const run = (input: Input): Promise<Result> => mutateAsync({ input, token: token ?? tokenFor(input) });

  function attempt(input: Input, onSaved?: (result: Result) => void): void {
    if (attempting.current) return;
    attempting.current = true;
    void run(input)
      .finally(() => {
        attempting.current = false;
      })
      .then(onSaved, (failure: unknown) => toast(messageOf(failure), { tone: "error" }));
  }

  return { run, attempt, renew, busy: isPending, error };
}
