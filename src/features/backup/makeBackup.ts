import type { Shelf } from "@/ledger/backup/shelf";
import { writeBackup, type WrittenBackup } from "@/ledger/backup/write";
import type { Book } from "@/ledger/book";
import type { Progress } from "@/ledger/progress";
import { cryptography } from "@/services/crypto";
import { files, type OutgoingFile } from "@/services/files";
import { folders } from "@/services/folders";
import { backupKind, timedTitle } from "@/shared/business/safety/backupNames";

export interface MadeBackup {
  name: string;
  written: WrittenBackup;
  /** Absent when it went straight into a folder. */
  outgoing?: OutgoingFile;
}

export async function backUpToShare(
  shelf: Shelf,
  book: Book,
  shop: string,
  report: Progress,
): Promise<MadeBackup> {
  const key = shelf.settings.keyInUse();
  // The date comes first, since a long name is cut short.
  const file = await files.create(`${book.today} ${shop}`, backupKind(key));
  try {
    const written = await writeBackup(book, file, { ...cryptography, report }, key);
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
  book: Book,
  shop: string,
  report: Progress,
): Promise<MadeBackup | undefined> {
  const picked = await folders?.pick();
  if (!picked) return undefined;
  const folder = await folders?.open(picked);
  if (!folder) throw new Error("The folder cannot be used");
  const key = shelf.settings.keyInUse();
  const file = await folder.create(timedTitle(shop), backupKind(key));
  try {
    return { name: file.name, written: await writeBackup(book, file, { ...cryptography, report }, key) };
  } catch (error) {
    // Half a file must not be taken for a backup.
    await folder.remove(file.name).catch(() => undefined);
    throw error;
  } finally {
    file.discard();
  }
}
