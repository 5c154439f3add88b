import { useState } from "react";
import type { Operation } from "@/ledger/book";
import type { ImportTarget, Item } from "@/ledger/import/model";
import { importContacts, importProducts } from "@/ledger/import/operations";
import { useLedgerOperation } from "@/shared/data";

type Input = Parameters<typeof importProducts>[1] & Parameters<typeof importContacts>[1];

interface Import {
  start: (items: Item[]) => void;
  /** Null unless it is running. */
  progress: { done: number; total: number } | null;
  /** How many rows were added, once it has ended. */
  added: number | undefined;
}

export function useImport(target: ImportTarget, warehouseId: number | undefined): Import {
  const operation: Operation<Input, number> = target === "products" ? importProducts : importContacts;
  const { attempt, busy } = useLedgerOperation(operation);
  const [progress, setProgress] = useState({ done: 0, total: 1 });
  const [added, setAdded] = useState<number>();
  const onProgress = (done: number, total: number): void => setProgress({ done, total });
  return {
    start: (items) =>
      attempt({ items, onProgress, warehouseId, side: target === "purchase" ? target : "sale" }, setAdded),
    progress: busy ? progress : null,
    added,
  };
}
