import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { importContacts, importProducts } from "@/ledger/import/operations";
import { useBook, useRefreshLedger } from "@/shared/data";
import type { Subject } from "../subjects";
import type { Item } from "./usePreview";

interface Import {
  start: (items: Item[]) => void;
  /** Null unless it is running. */
  progress: { done: number; total: number } | null;
  /** How many rows were added, once it has ended. */
  added: number | undefined;
  error: Error | null;
}

/** It needs no token, since the ledger skips the rows that the book has. */
export function useImport(subject: Subject, warehouseId: number | null): Import {
  const book = useBook();
  const refresh = useRefreshLedger();
  const [progress, setProgress] = useState({ done: 0, total: 1 });
  const onProgress = (done: number, total: number): void => setProgress({ done, total });
  const { mutate, isPending, data, error } = useMutation({
    gcTime: 0,
    mutationFn: (items: Item[]) =>
      subject === "products"
        ? importProducts(book, { items, onProgress, warehouseId: warehouseId ?? undefined })
        : importContacts(book, { items, onProgress, side: subject === "customers" ? "sale" : "purchase" }),
    onSuccess: () => void refresh(),
  });
  return { start: mutate, progress: isPending ? progress : null, added: data, error };
}
