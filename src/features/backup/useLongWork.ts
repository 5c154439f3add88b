import { useEffect, useRef, useState } from "react";
import type { Progress } from "@/ledger/progress";

export interface LongWork<Result> {
  /** From 0 to 100 while it runs, and else null. */
  percent: number | null;
  result: Result | undefined;
  error: unknown;
  /** Does nothing while other work runs. */
  start: (work: (report: Progress) => Promise<Result | undefined>) => void;
  cancel: () => void;
}

type State<Result> = Pick<LongWork<Result>, "percent" | "result" | "error">;

const IDLE = { percent: null, result: undefined, error: undefined };

/** Work with a progress bar. Cancelling it, or leaving the screen, stops it at its next report. */
export function useLongWork<Result>(): LongWork<Result> {
  const [state, setState] = useState<State<Result>>(IDLE);
  const running = useRef<object | null>(null);

  useEffect(
    () => () => {
      running.current = null;
    },
    [],
  );

  function start(work: (report: Progress) => Promise<Result | undefined>): void {
    if (running.current) return;
    const run = {};
    running.current = run;
    setState({ ...IDLE, percent: 0 });

    function report(share: number): void {
      if (running.current !== run) throw new Error("Cancelled");
      const percent = Math.round(100 * share);
      setState((last) => (last.percent === percent ? last : { ...IDLE, percent }));
    }
    function end(outcome: Partial<State<Result>>): void {
      if (running.current !== run) return;
      running.current = null;
      setState({ ...IDLE, ...outcome });
    }
    work(report).then(
      (result) => end({ result }),
      (error: unknown) => end({ error }),
    );
  }

  function cancel(): void {
    running.current = null;
    setState(IDLE);
  }

  return { ...state, start, cancel };
}
