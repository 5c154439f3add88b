import { deleteDatabaseAsync } from "expo-sqlite";
import { expoDriver } from "./expoDriver";
import { bytesOf } from "./expoStorage";
import { withSideFiles } from "./fileName";
import type { DatabaseFiles } from "./sql";

export const expoFiles: DatabaseFiles = {
  open: expoDriver,
  bytesOf,
  async remove(name) {
    // expo-sqlite deletes only the file that it is given, and fails when there is none.
    for (const file of withSideFiles(name)) await deleteDatabaseAsync(file).catch(() => undefined);
  },
};
