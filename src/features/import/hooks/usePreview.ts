import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";
import type { Headings } from "@/ledger/import/headings";
import { identitiesInBook, recogniser } from "@/ledger/import/identity";
import type { ImportedContact, ImportedProduct, PreviewRow } from "@/ledger/import/model";
import { previewOf } from "@/ledger/import/preview";
import type { FileSpelling, Spelling } from "@/ledger/import/spelling";
import { useBook, useShop } from "@/shared/data";
import type { OpenedFile } from "../openFile";
import { kindOf, sideOf, type Subject } from "../subjects";

export type Item = ImportedProduct & ImportedContact;

export const GROUPS = ["unreadable", "fresh", "known"] as const;
export type Group = (typeof GROUPS)[number];

export interface SortedPreview extends Record<Group, PreviewRow<Item>[]> {
  spelling: FileSpelling;
}

/** What the owner may change about how a file is read. */
export interface Reading {
  headings: Headings;
  chosen: Partial<Spelling>;
}

export function usePreview(
  file: OpenedFile,
  subject: Subject,
  reading: Reading,
  enabled: boolean,
): UseQueryResult<SortedPreview> {
  const book = useBook();
  const business = useShop();
  const kind = kindOf(subject);
  return useQuery({
    queryKey: [useId(), reading],
    enabled,
    // A preview can hold 100,000 rows, which are neither kept nor compared with the last.
    gcTime: 0,
    structuralSharing: false,
    queryFn: async () => {
      const { rows, spelling } = await previewOf({ ...file, ...reading, kind, business });
      const isKnown = recogniser(await identitiesInBook(book, kind === "products" ? kind : sideOf(subject)));
      const sorted: SortedPreview = { spelling, unreadable: [], fresh: [], known: [] };
      for (const row of rows)
        sorted[!row.item ? "unreadable" : isKnown(row.item) ? "known" : "fresh"].push(row);
      return sorted;
    },
  });
}
