import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { Database } from "@/database/database";
import { expoFiles } from "@/database/expoFiles";
import { Shelf } from "@/ledger/backup/shelf";
import { keepStorage } from "@/services/storage";
import type { Announcement, ShelfAccess } from "@/shared/data/useShelf";
import { setLastSale } from "@/store/lastSale";

interface OpenBook {
  database: Database;
  /** How often the books have been changed since the app started. */
  turn: number;
  announce?: Announcement;
}

type Opened = OpenBook | { error: unknown };

/** `opened` is undefined while the books are being opened. */
export function useOpenBook(): Omit<ShelfAccess, "today"> & { opened: Opened | undefined } {
  const queries = useQueryClient();
  const [shelf] = useState(() => new Shelf(expoFiles));
  const [opened, setOpened] = useState<Opened>();

  useEffect(() => {
    keepStorage();
    shelf.open().then(
      (database) => setOpened({ database, turn: 0 }),
      (error: unknown) => setOpened({ error }),
    );
    return () => void shelf.close().catch(() => undefined);
  }, [shelf]);

  function changeBooks(database: Database, announce?: Announcement): void {
    queries.clear();
    setLastSale(null);
    setOpened((last) => ({ database, announce, turn: last && "turn" in last ? last.turn + 1 : 1 }));
  }

  return { opened, shelf, changeBooks };
}
