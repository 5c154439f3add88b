import { appendFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { backupAt } from "../../tools/backup/files";

/** Where an automatic backup goes: a real folder, in which the file grows piece by piece. */
export function folderAt(path, name, key = null) {
  const write = async (piece) => appendFileSync(join(path, name), piece);
  return {
    key,
    file: Object.assign(backupAt(join(path, name)), { name, write }),
    folder: { remove: async (old) => rmSync(join(path, old), { force: true }) },
  };
}
