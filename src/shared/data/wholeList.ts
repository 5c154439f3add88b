import type { Loadable } from "./useLedgerQuery";

/** For a `PagedList` of rows that are already at hand. */
export const wholeList = <Row>(data: readonly Row[]): Loadable<readonly Row[]> => ({
  data,
  error: null,
  refetch: () => undefined,
});
