import { rmSync } from "node:fs";
import { join } from "node:path";
import { withSideFiles } from "@/database/fileName";
import type { DatabaseFiles } from "@/database/sql";
import { backupAt } from "../backup/files";
import { nodeDriver } from "./nodeDriver";

export function removeDatabase(path: string): void {
  for (const file of withSideFiles(path)) rmSync(file, { force: true });
}

export function nodeFiles(folder: string): DatabaseFiles {
  return {
    open: async (name) => nodeDriver(join(folder, name)),
    bytesOf: async (name) => backupAt(join(folder, name)),
    remove: async (name) => removeDatabase(join(folder, name)),
  };
}
