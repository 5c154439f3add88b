import type { Shelf } from "@/ledger/backup/shelf";
import type { IsoDate } from "@/ledger/dates/calendar";
import type { Progress } from "@/ledger/progress";
import { cryptography } from "@/services/crypto";
import { files, type OutgoingFile } from "@/services/files";
import { folders } from "@/services/folders";
import { backupKind, timedTitle } from "@/shared/business/safety/backupNames";

export interface MadeBackup {
  name: string;
  written: Awaited<ReturnType<Shelf["backUp"]>>;
  /** Absent when it went straight into a folder. */
  outgoing?: OutgoingFile;
}

export async function backUpToShare(
  shelf: Shelf,
  today: IsoDate,
  shop: string,
  report: Progress,
): Promise<MadeBackup> {
  // The date comes first, since a long name is cut short.
  const file = await files.create(`${today} ${shop}`, backupKind(shelf.settings.keyInUse()));
  try {
    const written = await shelf.backUp(today, file, { ...cryptography, report });
    report(1);
    return { name: file.name, written, outgoing: file };
  } catch (error) {
    file.discard();
    throw error;
  }
}

/** Undefined when the owner picks no folder. */
export async function backUpToFolder(
  shelf: Shelf,
  today: IsoDate,
  shop: string,
  report: Progress,
): Promise<MadeBackup | undefined> {
  const picked = await folders?.pick();
  if (!picked) return undefined;
  const folder = await folders?.open(picked);
  if (!folder) throw new Error("The folder cannot be used");
  const file = await folder.create(timedTitle(shop), backupKind(shelf.settings.keyInUse()));
  try {
    return { name: file.name, written: await shelf.backUp(today, file, { ...cryptography, report }) };
  } catch (error) {
    // Half a file must not be taken for a backup.
    await folder.remove(file.name).catch(() => undefined);
    throw error;
  } finally {
    file.discard();
  }
}
