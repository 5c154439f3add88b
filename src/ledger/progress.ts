/** Hears how far long work has got, from 0 to 1. To cancel the work, it throws. */
export type Progress = (share: number) => void;

/** The progress of one step, which takes the whole from `from` to `to`. */
export const partOf =
  (report: Progress, from: number, to: number): Progress =>
  (share) =>
    report(from + share * (to - from));
