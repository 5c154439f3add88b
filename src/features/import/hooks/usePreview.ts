import { totalsOf, unusedColumns, type Totals, type UnusedColumn } from "@/ledger/import/checks";
import type { Headings } from "@/ledger/import/headings";
import { identitiesInBook, recogniser } from "@/ledger/import/identity";
import { hasName, type ImportTarget, type PreviewRow } from "@/ledger/import/model";
import { previewOf } from "@/ledger/import/preview";
import type { FileSpelling, Spelling } from "@/ledger/import/spelling";
import { useBook, useShop } from "@/shared/data";
import type { OpenedFile } from "./useOpenedFile";
import { useWork, type Working } from "./useWork";

export const GROUPS = ["leftOut", "fresh", "known"] as const;
export type Group = (typeof GROUPS)[number];

export interface SortedPreview extends Record<Group, PreviewRow[]> {
  spelling: FileSpelling;
  totals: Totals;
  unused: UnusedColumn[];
}

/** What the owner may change about how a file is read. */
export interface Reading {
  headings: Headings;
  chosen: Partial<Spelling>;
}

export function usePreview(file: OpenedFile, target: ImportTarget, reading: Reading): Working<SortedPreview> {
  const book = useBook();
  const business = useShop();
  return useWork([reading], async (run) => {
    const preview = await run(previewOf({ ...file, ...reading, target, business }));
    const rows = hasName(reading.headings.match) ? preview.rows : [];
    const totals = await run(totalsOf(rows, business.baseCurrency));
    const unused = await run(unusedColumns(file.table, reading.headings));
    const isKnown = recogniser(await identitiesInBook(book, target));
    const sorted: SortedPreview = {
      spelling: preview.spelling,
      totals,
      unused,
      leftOut: [],
      fresh: [],
      known: [],
    };
    for (const row of rows) sorted[!row.item ? "leftOut" : isKnown(row.item) ? "known" : "fresh"].push(row);
    return sorted;
  });
}
