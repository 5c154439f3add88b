import type { IsoDate } from "../dates/calendar";
import type { Filed } from "./deviceSettings";
import type { BackupTarget, Cryptography } from "./format";
import type { Shelf } from "./shelf";
import { markBackedUp, writeBackup, type WrittenBackup } from "./write";

const DAYS_KEPT = 7;
const MONTHS_KEPT = 4;

export interface FolderFile extends BackupTarget {
  readonly name: string;
}

export interface BackupFolder {
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>;
}

/**
 * The last file of each of the last days and months with work. They are counted in the order of their making, and
 * not by their age, so that neither a holiday nor a wrong clock empties the folder.
 */
export function worthKeeping(filed: readonly Filed[]): Filed[] {
  const newestFirst = filed.filter(({ checked }) => checked).reverse();
  const lastOfEach = (periodOf: (file: Filed) => string, periods: number): Filed[] =>
    newestFirst
      .filter((file, at) => newestFirst.findIndex((other) => periodOf(other) === periodOf(file)) === at)
      .slice(0, periods);
  const kept = [
    ...lastOfEach(({ on }) => on, DAYS_KEPT),
    ...lastOfEach(({ on }) => on.slice(0, 7), MONTHS_KEPT),
  ];
  return filed.filter((file) => kept.includes(file));
}

/**
 * Writes the books to a new file in the owner's folder while sales go on. An older file goes only once the new one
 * has been read back, and what a kill leaves of a file goes at the next run.
 */
export function fileBackup(
  shelf: Shelf,
  today: IsoDate,
  { folder, file, key }: { folder: BackupFolder; file: FolderFile; key: string | null },
  crypto: Cryptography,
): Promise<WrittenBackup> {
  const { settings } = shelf;
  const note = (change: (filed: Filed[]) => Filed[]): Promise<void> =>
    settings.change({ filed: change(settings.get().filed) });

  async function prune(): Promise<void> {
    const { filed } = settings.get();
    const kept = worthKeeping(filed);
    for (const old of filed.filter((each) => !kept.includes(each))) {
      // One that will not go, being open in another app, is tried again at the next run.
      await folder.remove(old.name).then(
        () => note((all) => all.filter((each) => each !== old)),
        () => undefined,
      );
    }
  }

  return shelf.inBackground(async ({ copy, inUse, moment, report }) => {
    await prune();
    const begun: Filed = { name: file.name, on: today, checked: false };
    await note((filed) => [...filed, begun]);
    try {
      const written = await writeBackup({ database: copy, today }, file, { ...crypto, report }, key);
      await note((filed) => filed.map((each) => (each === begun ? { ...begun, checked: true } : each)));
      await markBackedUp({ database: inUse, today }, { ...written, moment, to: "folder" });
      return written;
    } finally {
      await prune();
    }
  });
}
