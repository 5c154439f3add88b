import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { IsoDate } from "@/ledger/dates/calendar";
import { keepStorage } from "@/services/storage";
import { dismissToast } from "@/shared/components/Toast";
import type { SampleAccess } from "@/shared/data/useSample";
import type { Announcement, ShelfAccess } from "@/shared/data/useShelf";
import { setLastSale } from "@/store/lastSale";
import { closeBooks, openBooks, sampleFile, shelf, type OpenBooks } from "./opening";

interface Shown extends OpenBooks {
  announce?: Announcement;
}

/** `turn` counts how often the books have been changed since the app started. */
type Opened = (Shown & { turn: number }) | { error: unknown } | { migratedPercent: number };

interface OpenBook extends Omit<ShelfAccess, "today"> {
  /** Undefined while the books are being opened. */
  opened: Opened | undefined;
  sample: SampleAccess;
}

export function useOpenBook(today: IsoDate): OpenBook {
  const queries = useQueryClient();
  const [opened, setOpened] = useState<Opened>();
  const shown = opened && "database" in opened ? opened : undefined;

  useEffect(() => {
    keepStorage();
    let percent = -1;
    openBooks((share) => {
      const migratedPercent = Math.round(100 * share);
      if (migratedPercent !== percent) setOpened({ migratedPercent });
      percent = migratedPercent;
    }).then(
      (first) => setOpened({ ...first, turn: 0 }),
      (error: unknown) => setOpened({ error }),
    );
    return closeBooks;
  }, []);

  function show(next: Shown): void {
    queries.clear();
    dismissToast();
    setLastSale(null);
    setOpened((last) => ({ ...next, turn: last && "turn" in last ? last.turn + 1 : 1 }));
  }

  const sample: SampleAccess = {
    isOpen: !!shown?.waiting,
    async open(setting) {
      show({ database: await sampleFile.create(today, setting), waiting: shown?.database });
    },
    leave() {
      const own = shown?.waiting;
      // The file goes first, or a restart right after leaving would open the sample again.
      if (own) void sampleFile.discard().finally(() => show({ database: own }));
    },
  };

  return { opened, shelf, sample, changeBooks: (database, announce) => show({ database, announce }) };
}
