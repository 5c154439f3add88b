import { useState } from "react";
import type { Operation } from "@/ledger/book";
import type { Destination } from "@/ledger/import/existing";
import { importContacts, importProducts, type Imported, type Importing } from "@/ledger/import/operations";
import { useLedgerOperation } from "@/shared/data";

type Input = Parameters<typeof importProducts>[1] & Parameters<typeof importContacts>[1];

interface Import {
  start: (importing: Importing) => void;
  /** Null unless it is running. */
  progress: { done: number; total: number } | null;
  /** Once it has ended. */
  imported: Imported | undefined;
}

export function useImport({ target, warehouseId }: Destination): Import {
  const operation: Operation<Input, Imported> = target === "products" ? importProducts : importContacts;
  const { attempt, busy } = useLedgerOperation(operation);
  const [progress, setProgress] = useState({ done: 0, total: 1 });
  const [imported, setImported] = useState<Imported>();
  const onProgress = (done: number, total: number): void => setProgress({ done, total });
  const side = target === "purchase" ? target : "sale";
  return {
    start: (importing) => attempt({ ...importing, onProgress, warehouseId, side }, setImported),
    progress: busy ? progress : null,
    imported,
  };
}
