import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { fileName } from "./naming";
import { deleteQuietly, OUTBOX_FOLDER, placeInOutbox, shareFile } from "./outbox";
import type { Files } from "./types";

export type * from "./types";

/** Ours, expo-document-picker's and expo-print's. */
const CACHE_FOLDERS = [OUTBOX_FOLDER, "DocumentPicker", "Print"];

async function readPiece(file: File, offset: number, length: number): Promise<Uint8Array> {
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

/** On a full iPhone, `File.write` raises an exception that ends the app. A handle throws an ordinary error. */
async function appendPiece(file: File, piece: string | Uint8Array): Promise<void> {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof piece === "string" ? new TextEncoder().encode(piece) : piece);
  } finally {
    handle.close();
  }
}

export const files: Files = {
  async create(title, kind) {
    const file = placeInOutbox(title, kind);
    file.create();
    let offered = false;
    return {
      name: fileName(title, kind),
      get size() {
        return file.size;
      },
      write: (piece) => appendPiece(file, piece),
      read: (offset, length) => readPiece(file, offset, length),
      async offer() {
        await shareFile(file, kind);
        offered = true;
      },
      discard() {
        if (!offered) deleteQuietly(file);
      },
    };
  },

  async pick() {
    // Android reports types so loosely that a filter would hide good files.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      size: copy.size,
      read: (offset, length) => readPiece(copy, offset, length),
      discard: () => deleteQuietly(copy),
    };
  },

  clearLeftovers() {
    for (const folder of CACHE_FOLDERS) deleteQuietly(new Directory(Paths.cache, folder));
  },
};
