import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused, useRoute } from "expo-router";
import type { Query } from "@/ledger/book";
import type { Page } from "@/ledger/paging";
import { together } from "./together";
import { useBook } from "./useBook";

interface ReadOptions {
  /** False reads nothing, such as before a contact is chosen. */
  enabled?: boolean;
  /** While a new input is read, the last input's data stays, so that a search does not flicker. False drops it. */
  keepPrevious?: boolean;
}

/** What `QueryView` needs of a read. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export interface Pages<Row, Extras = unknown> extends Loadable<Row[]> {
  /** For what it holds besides rows, such as totals. */
  firstPage: Extras | undefined;
  loadMore: () => void;
  /** True while the rows are still those of the last input. */
  isPlaceholderData: boolean;
}

const queryNumbers = new Map<unknown, number>();

function numberOf(query: unknown): number {
  const number = queryNumbers.get(query) ?? queryNumbers.size;
  queryNumbers.set(query, number);
  return number;
}

interface SharedOptions {
  queryKey: QueryKey;
  enabled: boolean;
  placeholderData: <Data>(last: Data | undefined, lastRead?: { queryKey: QueryKey }) => Data | undefined;
}

/**
 * Only the focused screen reads; the others go stale after a save and read again when they come back.
 * Each screen has its own copy, so a form never opens on a covered screen's stale one.
 */
function useSharedOptions(
  key: QueryKey,
  { enabled = true, keepPrevious = true }: ReadOptions,
): SharedOptions {
  const { today } = useBook();
  const screen = useRoute().key;
  const focused = useIsFocused();
  // Midnight is no new input. Without its data for a moment, a form would unmount and lose what was typed.
  const isSameInput = (other: QueryKey = []): boolean => hashKey(other.slice(2)) === hashKey(key);
  return {
    queryKey: [screen, today, ...key],
    enabled: enabled && focused,
    placeholderData: (last, lastRead) =>
      enabled && (keepPrevious || isSameInput(lastRead?.queryKey)) ? last : undefined,
  };
}

/** `query` must be a constant of a module, since it is told apart by identity. `input` must survive JSON. */
export function useLedgerQuery<Result>(query: Query<void, Result>): UseQueryResult<Result>;
export function useLedgerQuery<Input, Result>(
  query: Query<Input, Result>,
  input: NoInfer<Input>,
  options?: ReadOptions,
): UseQueryResult<Result>;
export function useLedgerQuery<Input, Result>(
  query: Query<Input, Result>,
  input?: Input,
  options: ReadOptions = {},
): UseQueryResult<Result> {
  const book = useBook();
  const shared = useSharedOptions(["one", numberOf(query), input], options);
  return useQuery<Result, Error, Result>({
    ...shared,
    placeholderData: shared.placeholderData as unknown as undefined,
    queryFn: () => together(query(book, input as Input)),
  });
}

/** Reads a list page by page, for `PagedList`. Its `data` is all the rows read so far. */
export function useLedgerPages<Input extends { after?: unknown }, Read extends Page<unknown, unknown>>(
  query: Query<Input, Read>,
  input: NoInfer<Omit<Input, "after">>,
  options: ReadOptions = {},
): Pages<Read["rows"][number], Read> {
  const book = useBook();
  const shared = useSharedOptions(["pages", numberOf(query), input], options);
  const { data, error, refetch, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...shared,
    // Every page of a ranked list refers to its whole ranking, which would be compared and copied for each.
    structuralSharing: false,
    initialPageParam: undefined as unknown,
    queryFn: ({ pageParam }) => together(query(book, { ...input, after: pageParam } as Input)),
    getNextPageParam: (last: Read) => last.next,
  });
  return {
    data: data?.pages.flatMap((page) => page.rows),
    firstPage: data?.pages[0],
    error,
    refetch,
    isPlaceholderData,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
