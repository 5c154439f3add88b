import { createHash, randomBytes, subtle } from "node:crypto";
import { appendFileSync, closeSync, openSync, readSync, statSync, writeFileSync } from "node:fs";
import type { BackupSource, BackupTarget, Job } from "@/ledger/backup/format";

const NONCE_BYTES = 12;

export const quietJob: Job = {
  digest: async (data) => createHash("sha256").update(data).digest("hex"),
  randomBytes,
  async cipherWith(hex) {
    const name = "AES-GCM";
    const key = await subtle.importKey("raw", Buffer.from(hex, "hex"), name, false, ["encrypt", "decrypt"]);
    return {
      async seal(plain, additionalData) {
        const iv = randomBytes(NONCE_BYTES);
        return Buffer.concat([
          iv,
          new Uint8Array(await subtle.encrypt({ name, iv, additionalData }, key, plain)),
        ]);
      },
      async open(sealed, additionalData) {
        const iv = sealed.subarray(0, NONCE_BYTES);
        return new Uint8Array(
          await subtle.decrypt({ name, iv, additionalData }, key, sealed.subarray(NONCE_BYTES)),
        );
      },
    };
  },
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
  return Object.assign(backupAt(path), {
    write: async (piece: string | Uint8Array) => appendFileSync(path, piece),
  });
}
