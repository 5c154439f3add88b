import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { deleteQuietly } from "./outbox";
import { readPiece } from "./pieces";
import { newScratchFolder } from "./scratch";
import type { PickedFile } from "./types";

const LOOK_EVERY_MS = 200;

export async function pickFile(): Promise<PickedFile | null> {
  // On Android the picker would copy the file on the thread that draws the screen.
  const pickerCopies = Platform.OS !== "android";
  // Android reports types so loosely that a filter would hide good files.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: pickerCopies });
  const asset = assets?.[0];
  if (!asset) return null;
  if (!pickerCopies) {
    const file = copiedWhenNeeded(asset);
    // Some apps do not tell a file's size.
    if (!asset.size) await file.arrive?.(() => undefined);
    return file;
  }
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    size: copy.size,
    read: (offset, length) => readPiece(copy, offset, length),
    discard: () => deleteQuietly(copy),
  };
}

/** Another app's file may be a stream, which cannot be read in pieces. One that is too large is never copied. */
function copiedWhenNeeded({ name, uri, size }: DocumentPickerAsset): PickedFile {
  const folder = newScratchFolder();
  const copy = new File(folder, "picked");
  let copying: Promise<void> | undefined;
  let arrived = false;

  async function copyOnce(): Promise<void> {
    await (copying ??= new File(uri).copy(copy));
    arrived = true;
  }

  return {
    name,
    get size() {
      return arrived ? copy.size : (size ?? 0);
    },
    async arrive(report) {
      const done = copyOnce();
      while (!arrived) {
        await Promise.race([done, new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS))]);
        if (size) report(Math.min(1, copy.size / size));
      }
    },
    async read(offset, length) {
      await copyOnce();
      return readPiece(copy, offset, length);
    },
    discard: () => deleteQuietly(folder),
  };
}
