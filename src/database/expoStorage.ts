import { File, FileMode, Paths } from "expo-file-system";
import { defaultDatabaseDirectory } from "expo-sqlite";
import type { ByteSource } from "./sql";

const NEARLY_FULL_BYTES = 50e6;

/** Asked after SQLite could not write a file or make one, for which it does not always give the reason. */
export const storageIsFull = (): boolean => Paths.availableDiskSpace < NEARLY_FULL_BYTES;

export async function readPiece(file: File, offset: number, length: number): Promise<Uint8Array> {
  const available = Math.min(length, file.size - offset);
  if (available <= 0) return new Uint8Array();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(available);
  } finally {
    handle.close();
  }
}

export async function bytesOf(name: string): Promise<ByteSource> {
  const file = new File(`file://${encodeURI(String(defaultDatabaseDirectory))}`, name);
  return { size: file.size, read: (offset, length) => readPiece(file, offset, length) };
}
