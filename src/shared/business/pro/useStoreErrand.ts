import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { billing } from "@/services/billing";
import { toast } from "@/shared/components";
import { useBook, useRefreshLedger } from "@/shared/data";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { inTime } from "./inTime";
import type { StoreErrand, StoreOutcome } from "./unlock";

export type ErrandState = "idle" | "waiting" | StoreOutcome;

/** Runs an errand and refreshes the app when it turns Pro on, whether or not its screen is still open. */
export function useUnlocking(errand: StoreErrand): () => Promise<StoreOutcome> {
  const { t } = useTranslation();
  const book = useBook();
  const refresh = useRefreshLedger();
  return async () => {
    const outcome = await errand(book, billing);
    if (outcome === "unlocked") {
      await refresh();
      toast(t("upgrade.outcome.unlocked"));
    }
    return outcome;
  };
}

/**
 * An errand that the owner waits for. A slow one reads "unavailable" until its real answer comes,
 * as when the owner lingers in the store's own sheet.
 */
export function useStoreErrand(errand: StoreErrand): { state: ErrandState; start: () => void } {
  const run = useUnlocking(errand);
  const messageOf = useErrorMessage();
  const [state, setState] = useState<ErrandState>("idle");
  const latest = useRef<{ waiting: boolean } | null>(null);

  function start(): void {
    if (latest.current?.waiting) return;
    const attempt = { waiting: true };
    latest.current = attempt;
    setState("waiting");

    function show(next: ErrandState): void {
      attempt.waiting = false;
      if (latest.current === attempt) setState(next);
    }
    const answered = run().then(show, (error: unknown) => {
      show("idle");
      toast(messageOf(error), { tone: "error" });
    });
    inTime(answered).catch(() => show("unavailable"));
  }

  return { state, start };
}
