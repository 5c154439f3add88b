import { requireOptionalNativeModule } from "expo";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";
import type { KeptFolder } from "@/ledger/backup/deviceSettings";
import { fileName } from "../files/naming";
import { deleteQuietly } from "../files/outbox";
import { appendPiece, readPiece } from "../files/pieces";
import { newScratchFolder } from "../files/scratch";
import type { Folder, Folders } from "./types";

export type * from "./types";

/** How a system keeps a folder. On iOS it is modules/kept-folder, which Expo Go lacks. */
interface Keeper {
  pick(): Promise<KeptFolder | null>;
  /** The folder's address, for as long as the app runs. */
  reach(id: string): Promise<string | null>;
}

/** Only the phone's own storage and its memory cards have a folder's name in its address. */
const NAME_IN_ADDRESS = /externalstorage\.documents\/tree\/.*[:/]([^:/]+)\/?$/;

/** expo-file-system takes a lasting permission for the folder that is picked. */
const android: Keeper = {
  pick: () =>
    Directory.pickDirectoryAsync().then(
      ({ uri }) => ({ id: uri, name: NAME_IN_ADDRESS.exec(decodeURIComponent(uri))?.[1] ?? null }),
      (error: unknown) => (String(error).includes("picker was cancelled") ? null : Promise.reject(error)),
    ),
  reach: async (id) => id,
};

function emptyFileNamed(name: string): { scratch: Directory; file: File } {
  const scratch = newScratchFolder();
  const file = new File(scratch, name);
  file.create();
  return { scratch, file };
}

/** Whole files are moved and copied, which runs off the JavaScript thread and suits every kind of folder. */
function folderAt(directory: Directory): Folder {
  return {
    async create(title, kind) {
      const name = fileName(title, kind);
      const { scratch, file } = emptyFileNamed(name);
      return {
        name,
        get size() {
          return file.size;
        },
        write: (piece) => appendPiece(file, piece),
        read: (offset, length) => readPiece(file, offset, length),
        async end() {
          const moved = new File(file.uri);
          await moved.move(directory);
          await moved.copy(file);
        },
        discard: () => deleteQuietly(scratch),
      };
    },

    // Android's addresses need not hold a file's name. Moving another over it finds it by name, and gives its address.
    async remove(name) {
      const { scratch, file } = emptyFileNamed(name);
      try {
        await file.move(directory, { overwrite: true });
        file.delete();
      } finally {
        deleteQuietly(scratch);
      }
    },
  };
}

const keeper = Platform.OS === "android" ? android : requireOptionalNativeModule<Keeper>("KeptFolder");

export const folders: Folders | null = keeper && {
  pick: async () => (await keeper.pick()) ?? null,
  async open({ id }) {
    try {
      const address = await keeper.reach(id);
      const directory = address === null ? null : new Directory(address);
      return directory?.exists ? folderAt(directory) : null;
    } catch {
      // A system may throw for a folder whose permission has been taken back.
      return null;
    }
  },
};
