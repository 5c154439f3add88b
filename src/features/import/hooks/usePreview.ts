import { totalsOf, unusedColumns, type Totals, type UnusedColumn } from "@/ledger/import/checks";
import { existingRecords, type Destination } from "@/ledger/import/existing";
import type { Headings } from "@/ledger/import/headings";
import { hasName } from "@/ledger/import/model";
import { previewOf, type Preview } from "@/ledger/import/preview";
import { reviewOf, type Review } from "@/ledger/import/review";
import type { Spelling } from "@/ledger/import/spelling";
import { useBook, useShop } from "@/shared/data";
import type { OpenedFile } from "./useOpenedFile";
import { useWork, type Working } from "./useWork";

/** What the owner may change about how a file is read. */
export interface Reading {
  headings: Headings;
  chosen: Partial<Spelling>;
  rounds: boolean;
}

export interface CheckedPreview extends Preview {
  totals: Totals;
  unused: UnusedColumn[];
}

/** The file's rows, as they are read. */
export function usePreview(
  file: OpenedFile,
  { target }: Destination,
  reading: Reading,
): Working<CheckedPreview> {
  const business = useShop();
  return useWork([reading], async (run) => {
    const { spelling, rows: all } = await run(previewOf({ ...file, ...reading, target, business }));
    const rows = hasName(reading.headings.match) ? all : [];
    const totals = await run(totalsOf(rows, business.baseCurrency));
    return { rows, spelling, totals, unused: await run(unusedColumns(file.table, reading.headings)) };
  });
}

/** The same rows held against the book, which is quick to do again when only that changes. */
export function useReview(
  { data, isStale }: Working<Preview>,
  reading: Reading,
  destination: Destination,
  others: readonly number[],
): Working<Review> {
  const book = useBook();
  const { baseCurrency } = useShop();
  const rows = isStale ? undefined : data?.rows;
  return useWork(
    [reading, destination, others],
    async (run) => run(reviewOf(rows ?? [], await existingRecords(book, destination), baseCurrency, others)),
    rows !== undefined,
  );
}
