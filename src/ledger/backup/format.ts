import type { ByteSource } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";
import { partOf, type Progress } from "../progress";

// docs/backup-format.md describes the file.
export const FORMAT = "offline-business-ledger";
/** About fifty years of a busy wholesaler. */
export const LARGEST_BACKUP_GB = 4;

export interface Header {
  format: typeof FORMAT;
  schemaVersion: number;
  exportDate: IsoDate;
}

export const HEADER_END = ',"tables":{';
export const headerLine = (header: Header): string => JSON.stringify(header).slice(0, -1) + HEADER_END;
export const tableLine = (name: string, columns: readonly string[]): string =>
  `${JSON.stringify(name)}:{"columns":${JSON.stringify(columns)},"rows":[`;
export const TABLE_END = "]}";
export const lastLine = (checksum: string): string => `},"checksum":"${checksum}"}`;
export const LAST_LINE = /^\},"checksum":"([0-9a-f]{64})"\}$/;

export interface BackupSource extends ByteSource {
  /** Fetches a file that is not yet at hand. */
  arrive?(report: Progress): Promise<void>;
}

export interface BackupTarget extends BackupSource {
  /** Adds to the end of the file. Text is written as UTF-8. */
  write(piece: string | Uint8Array): Promise<void>;
  /** Called after the last piece, and before the file is read back. */
  end?(): Promise<void>;
}

/** AES-256-GCM. What is sealed is a random nonce of 12 bytes, the ciphertext, and a tag of 16. */
export interface Cipher {
  seal(plain: Uint8Array, context: Uint8Array): Promise<Uint8Array>;
  /** Rejects unless the key, the bytes and the context are those of `seal`. */
  open(sealed: Uint8Array, context: Uint8Array): Promise<Uint8Array>;
}

export interface Cryptography {
  /** The SHA-256 of the bytes or of a text's UTF-8, in lower-case hex. */
  digest(data: string | Uint8Array): Promise<string>;
  randomBytes(length: number): Uint8Array;
  cipherWith(keyInHex: string): Promise<Cipher>;
}

export interface Job extends Cryptography {
  report: Progress;
}

/** The job of one step, which takes the whole from `from` to `to`. */
export const stepOf = (job: Job, from: number, to: number): Job => ({
  ...job,
  report: partOf(job.report, from, to),
});

/** Why a file is not restored. Each has a message under `backup.problems`. */
export type BackupProblem =
  | "empty"
  | "tooLarge"
  | "notJson"
  | "otherJson"
  | "newer"
  | "reformatted"
  | "truncated"
  | "tooDeep"
  | "missingTable"
  | "damaged"
  | "brokenReference"
  | "wrongTotals"
  | "changed"
  | "needsKey"
  | "wrongKey";

export class BadBackup extends Error {
  constructor(
    readonly problem: BackupProblem,
    readonly table?: string,
  ) {
    super(table ? `${problem}: ${table}` : problem);
  }
}

export function reject(problem: BackupProblem, table?: string): never {
  throw new BadBackup(problem, table);
}
