import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { FILE_TYPES, fileName } from "./naming";
import type { FileKind, HandOver } from "./types";

export const OUTBOX_FOLDER = "Outbox";

export function deleteQuietly(item: File | Directory): void {
  try {
    item.delete();
  } catch {
    // It is gone already, or it goes with the leftovers at the next start.
  }
}

/**
 * Where to put a file that will be shared. Each has a numbered folder, so names never clash.
 * Only the previous one is kept: on Android the receiving app reads it after the sheet has closed.
 */
export function placeInOutbox(title: string, kind: FileKind): File {
  const outbox = new Directory(Paths.cache, OUTBOX_FOLDER);
  outbox.create({ idempotent: true });
  const [previous, ...older] = outbox.list().sort((a, b) => Number(b.name) - Number(a.name));
  older.forEach(deleteQuietly);

  const folder = new Directory(outbox, String(Number(previous?.name ?? 0) + 1));
  folder.create();
  return new File(folder, fileName(title, kind));
}

export function shareFile(file: File, kind: FileKind): Promise<void> {
  return shareAsync(file.uri, FILE_TYPES[kind]);
}

/** It would report a file as sent that has gone no further than the clipboard. */
const COPY = "com.apple.UIKit.activity.CopyToPasteboard";

/** expo-sharing ends alike however its sheet is closed. React Native's own tells, but takes a file only on iOS. */
export async function handOverFile(file: File, kind: FileKind): Promise<HandOver> {
  if (Platform.OS !== "ios") return shareFile(file, kind).then(() => "unknown");
  const { action } = await Share.share({ url: file.uri }, { excludedActivityTypes: [COPY] });
  return action === Share.sharedAction ? "sent" : "dismissed";
}
