import { keepPreviousData, useQuery, type QueryKey } from "@tanstack/react-query";
import { useId, useState } from "react";
import type { Work } from "@/ledger/import/work";
import { inSlices } from "../inSlices";

export type Run = <Result>(work: Work<Result>) => Promise<Result>;

export interface Working<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
  /** True while the data is still that of the last key. */
  isStale: boolean;
  /** From 0 to 100. */
  percent: number;
}

/** The bar moves in steps, since each one draws the screen again. */
const STEP = 5;

/** The result of long work, which is done once for each key and dropped when the key changes or the screen closes. */
export function useWork<Data>(
  key: QueryKey,
  work: (run: Run) => Promise<Data>,
  enabled: boolean = true,
): Working<Data> {
  const [percent, setPercent] = useState(0);
  const onProgress = (share: number): void => setPercent(STEP * Math.round((100 * share) / STEP));
  const { data, error, refetch, isPlaceholderData } = useQuery({
    queryKey: [useId(), ...key],
    enabled,
    staleTime: "static",
    placeholderData: keepPreviousData,
    // A result can hold 100,000 rows, which are neither kept nor compared with the last.
    gcTime: 0,
    structuralSharing: false,
    queryFn: ({ signal }) =>
      work((step) => inSlices(step, { signal, onProgress })).finally(() => setPercent(0)),
  });
  return { data, error, refetch, isStale: isPlaceholderData, percent };
}
