import { Directory, Paths } from "expo-file-system";
import { fileName } from "./naming";
import { deleteQuietly, handOverFile, OUTBOX_FOLDER, placeInOutbox, shareFile } from "./outbox";
import { pickFile } from "./pick";
import { appendPiece, readPiece } from "./pieces";
import { SCRATCH_FOLDER } from "./scratch";
import type { Files } from "./types";

export type * from "./types";

/** Ours, expo-document-picker's and expo-print's. */
const CACHE_FOLDERS = [OUTBOX_FOLDER, SCRATCH_FOLDER, "DocumentPicker", "Print"];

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
      handOver() {
        offered = true;
        return handOverFile(file, kind);
      },
      discard() {
        if (!offered) deleteQuietly(file);
      },
    };
  },

  pick: pickFile,

  clearLeftovers() {
    for (const folder of CACHE_FOLDERS) deleteQuietly(new Directory(Paths.cache, folder));
  },
};
