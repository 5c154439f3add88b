import { SCHEMA_VERSION } from "@/database/version";
import { newBackupKey } from "./backupKey";
import {
  FORMAT,
  reject,
  type BackupSource,
  type BackupTarget,
  type Cipher,
  type Cryptography,
} from "./format";

// docs/backup-format.md describes the file.
const BLOCK_BYTES = 256 * 1024;
const SEAL_BYTES = 12 + 16;
const SEALED_BLOCK_BYTES = BLOCK_BYTES + SEAL_BYTES;
const END = "\nend of protected backup\n";
const LONGEST_HEADER = 512;

const PROTECTED = /^[^\n]*"(protection":|keyCheck":)/;
const HEADER = /^(\{.*"schemaVersion":(\d+),.*"salt":"(\d+)","keyCheck":"(\w+)"),"headerCheck":"(\w+)"\}\n/;

const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);
const asciiOf = (bytes: Uint8Array): string => String.fromCharCode(...bytes);

/** Binds a block to its place, so that none can be moved, and the file cannot be cut between two. */
const placeOf = (block: number, isLast: boolean): Uint8Array => bytesOf(`${block}${isLast ? " last" : ""}`);

/** The key is random and not a password, so one digest derives from it as safely as a slow function would. */
async function derive(key: string, salt: string, crypto: Cryptography): Promise<[string, Cipher]> {
  const digestFor = (use: string): Promise<string> => crypto.digest(`${use} ${salt} ${key}`);
  return [await digestFor("check"), await crypto.cipherWith(await digestFor("cipher"))];
}

function joined(parts: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** What is written to it reaches `file` encrypted. After `end`, it reads as what was written. */
export async function protect(file: BackupTarget, key: string, crypto: Cryptography): Promise<BackupTarget> {
  const salt = newBackupKey(crypto);
  const [keyCheck, cipher] = await derive(key, salt, crypto);
  const fields = { format: FORMAT, schemaVersion: SCHEMA_VERSION, protection: "AES-256-GCM", salt, keyCheck };
  const header = JSON.stringify(fields).slice(0, -1);
  await file.write(`${header},"headerCheck":"${await crypto.digest(header)}"}\n`);

  let waiting: Uint8Array = new Uint8Array();
  let blocks = 0;
  let written: BackupSource = file;
  async function sealBlock(isLast: boolean): Promise<void> {
    await file.write(await cipher.seal(waiting.slice(0, BLOCK_BYTES), placeOf(blocks++, isLast)));
    waiting = waiting.subarray(BLOCK_BYTES);
  }

  return {
    async write(piece) {
      waiting = joined([waiting, typeof piece === "string" ? bytesOf(piece) : piece]);
      while (waiting.length > BLOCK_BYTES) await sealBlock(false);
    },
    async end() {
      await sealBlock(true);
      await file.write(END);
      await file.end?.();
      written = await unprotect(file, key, crypto);
    },
    get size() {
      return written.size;
    },
    read: (offset, length) => written.read(offset, length),
  };
}

/** The plain backup inside a protected one, read a block at a time. Any other file is given back as it is. */
export async function unprotect(
  file: BackupSource,
  key: string | null,
  crypto: Cryptography,
): Promise<BackupSource> {
  const start = asciiOf(await file.read(0, LONGEST_HEADER));
  if (!PROTECTED.test(start)) return file;
  const end = asciiOf(await file.read(Math.max(0, file.size - END.length), END.length));
  const [line, header = "", version, salt = "", statedKeyCheck, headerCheck] = HEADER.exec(start) ?? [];
  if (!line || headerCheck !== (await crypto.digest(header))) reject(end === END ? "damaged" : "truncated");
  if (Number(version) > SCHEMA_VERSION) reject("newer");
  if (end !== END) reject("truncated");

  // The header is sound, so a key that does not fit it is the wrong one. Whatever fails after this is damage.
  const [keyCheck, cipher] = await derive(key ?? reject("needsKey"), salt, crypto);
  if (keyCheck !== statedKeyCheck) reject("wrongKey");

  const sealedBytes = file.size - line.length - END.length;
  const blocks = Math.ceil(sealedBytes / SEALED_BLOCK_BYTES);
  const size = sealedBytes - blocks * SEAL_BYTES;
  if (size <= 0) reject("damaged");

  const openBlock = async (block: number): Promise<Uint8Array> => {
    const from = block * SEALED_BLOCK_BYTES;
    const sealed = await file.read(line.length + from, Math.min(SEALED_BLOCK_BYTES, sealedBytes - from));
    if (sealed.length <= SEAL_BYTES) reject("damaged");
    return cipher.open(sealed, placeOf(block, block === blocks - 1)).catch(() => reject("damaged"));
  };

  return {
    size,
    async read(offset, length) {
      const until = Math.min(size, offset + length);
      const firstBlock = Math.floor(offset / BLOCK_BYTES);
      const parts: Uint8Array[] = [];
      for (let block = firstBlock; block * BLOCK_BYTES < until; block++) parts.push(await openBlock(block));
      return joined(parts).subarray(offset - firstBlock * BLOCK_BYTES, until - firstBlock * BLOCK_BYTES);
    },
  };
}
