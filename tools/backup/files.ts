import { createHash } from "node:crypto";
import { appendFileSync, closeSync, openSync, readSync, statSync, writeFileSync } from "node:fs";
import type { BackupSource, BackupTarget, Job } from "@/ledger/backup/format";

export const quietJob: Job = {
  digest: async (text) => createHash("sha256").update(text).digest("hex"),
  report: () => undefined,
};

export function backupAt(path: string): BackupSource {
  return {
    get size() {
      return statSync(path).size;
    },
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      const descriptor = openSync(path, "r");
      try {
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
      } finally {
        closeSync(descriptor);
      }
    },
  };
}

export function newBackupAt(path: string): BackupTarget {
  writeFileSync(path, "");
  return Object.assign(backupAt(path), { write: async (text: string) => appendFileSync(path, text) });
}
