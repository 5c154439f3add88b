import { randomUUID } from "expo-crypto";
import { Directory, Paths } from "expo-file-system";

export const SCRATCH_FOLDER = "Scratch";

/** An empty folder in the cache. What a kill leaves of it goes at the next start. */
export function newScratchFolder(): Directory {
  const folder = new Directory(Paths.cache, SCRATCH_FOLDER, randomUUID());
  folder.create({ intermediates: true });
  return folder;
}
