import type { Work } from "@/ledger/import/work";

/** About two frames. A timer's round trip costs up to one, so shorter slices would mostly wait. */
const SLICE_MS = 30;

export interface Slicing {
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

/** Does long work a little at a time, so that the screen keeps answering. */
export async function inSlices<Result>(
  work: Work<Result>,
  { signal, onProgress }: Slicing = {},
): Promise<Result> {
  for (;;) {
    await new Promise((resume) => setTimeout(resume));
    if (signal?.aborted) throw new Error("The work is no longer wanted.");
    let share: number | undefined;
    for (const end = Date.now() + SLICE_MS; Date.now() < end;) {
      const step = work.next();
      if (step.done) return step.value;
      share = step.value ?? share;
    }
    if (share !== undefined) onProgress?.(share);
  }
}
