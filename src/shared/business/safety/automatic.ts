import { create } from "zustand";
import { GaveWay, type Shelf } from "@/ledger/backup/shelf";
import { troubleOf } from "@/ledger/backup/trouble";
import type { IsoDate } from "@/ledger/dates/calendar";
import { folders } from "@/services/folders";
import { backupKind, timedTitle } from "./backupNames";

export type FolderTrouble = "gone" | "diskFull" | "damaged" | "failed";

interface Automatic {
  running: boolean;
  trouble: FolderTrouble | null;
  /** The day of the last attempt, and the time before which there is no other on that day unless it is asked for. */
  rest: { day: IsoDate; from: number; until: number } | null;
}

export const useAutomatic = create<Automatic>(() => ({ running: false, trouble: null, rest: null }));

const SHORTEST_REST_MS = 30 * 60_000;
/** However large the books, backing up takes a fiftieth of the phone's time at the most. */
const REST_PER_RUN = 50;
/** A run that seems longer was frozen while the app was away. */
const LONGEST_RUN_MS = 5 * 60_000;

export function isResting(today: IsoDate): boolean {
  const { rest } = useAutomatic.getState();
  return rest?.day === today && Date.now() >= rest.from && Date.now() < rest.until;
}

export async function lookForFolder({ settings }: Shelf): Promise<void> {
  const { folder } = settings.get();
  if (folder && !(await folders?.open(folder))) useAutomatic.setState({ trouble: "gone" });
}

async function attempt(shelf: Shelf, today: IsoDate, shop: string): Promise<FolderTrouble | null> {
  const kept = shelf.settings.get().folder;
  const folder = kept && (await folders?.open(kept));
  if (!folder) return kept && "gone";
  const [{ fileBackup }, { cryptography }] = await Promise.all([
    import("@/ledger/backup/automatic"),
    import("@/services/crypto"),
  ]);
  const key = shelf.settings.keyInUse();
  const file = await folder.create(timedTitle(shop), backupKind(key));
  await fileBackup(shelf, today, { folder, file, key }, cryptography).finally(file.discard);
  return null;
}

/** Never rejects: what went wrong is for Today to say. */
export async function backUpAutomatically(shelf: Shelf, today: IsoDate, shop: string): Promise<void> {
  if (useAutomatic.getState().running) return;
  useAutomatic.setState({ running: true });
  const from = Date.now();
  const { folder } = shelf.settings.get();
  try {
    useAutomatic.setState({ trouble: await attempt(shelf, today, shop) });
  } catch (error) {
    if (error instanceof GaveWay) return useAutomatic.setState({ running: false });
    const trouble = troubleOf(error);
    useAutomatic.setState({ trouble: trouble === "diskFull" || trouble === "damaged" ? trouble : "failed" });
  }
  // What happened to a folder that the owner has given up meanwhile no longer matters.
  if (folder !== shelf.settings.get().folder) return useAutomatic.setState(useAutomatic.getInitialState());
  const until =
    Date.now() + Math.max(SHORTEST_REST_MS, REST_PER_RUN * Math.min(Date.now() - from, LONGEST_RUN_MS));
  useAutomatic.setState({ running: false, rest: { day: today, from, until } });
}
