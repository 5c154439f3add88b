import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { Database } from "@/database/database";
import { expoFiles } from "@/database/expoFiles";
import { Shelf } from "@/ledger/backup/shelf";
import { businessDetails } from "@/ledger/business/queries";
import { localDateOf, type IsoDate } from "@/ledger/dates/calendar";
import type { Progress } from "@/ledger/progress";
import { SampleFile } from "@/ledger/sample/sampleFile";
import { keepStorage } from "@/services/storage";
import { dismissToast } from "@/shared/components/Toast";
import type { SampleAccess } from "@/shared/data/useSample";
import type { Announcement, ShelfAccess } from "@/shared/data/useShelf";
import { setLastSale } from "@/store/lastSale";

interface Shown {
  database: Database;
  /** The owner's books, which have no business yet, while the sample shop is shown in their place. */
  waiting?: Database;
  announce?: Announcement;
}

/** `turn` counts how often the books have been changed since the app started. */
type Opened = (Shown & { turn: number }) | { error: unknown } | { migratedPercent: number };

interface OpenBook extends Omit<ShelfAccess, "today"> {
  /** Undefined while the books are being opened. */
  opened: Opened | undefined;
  sample: SampleAccess;
}

// They outlive the root, so that a root which is mounted again opens the files only once they have been closed.
const shelf = new Shelf(expoFiles);
const sampleFile = new SampleFile(expoFiles);

/** Books with a business always come first, so the sample shop can never hide them. */
async function firstShown(migrating: Progress): Promise<Shown> {
  const own = await shelf.open(migrating);
  const isSetUp = await businessDetails({ database: own, today: localDateOf(new Date()) });
  const sample = isSetUp ? null : await sampleFile.resume();
  return sample ? { database: sample, waiting: own } : { database: own };
}

export function useOpenBook(today: IsoDate): OpenBook {
  const queries = useQueryClient();
  const [opened, setOpened] = useState<Opened>();
  const shown = opened && "database" in opened ? opened : undefined;

  useEffect(() => {
    keepStorage();
    let percent = -1;
    firstShown((share) => {
      const migratedPercent = Math.round(100 * share);
      if (migratedPercent !== percent) setOpened({ migratedPercent });
      percent = migratedPercent;
    }).then(
      (first) => setOpened({ ...first, turn: 0 }),
      (error: unknown) => setOpened({ error }),
    );
    return () => void Promise.allSettled([shelf.close(), sampleFile.close()]);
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
