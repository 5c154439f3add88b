import { z } from "zod";
import { isIsoDate } from "../dates/calendar";
import type { Progress } from "../progress";

// docs/backup-format.md describes the file.
export const FORMAT = "offline-business-ledger";
/** About fifty years of a busy wholesaler. */
export const LARGEST_BACKUP_GB = 4;

export const headerShape = z.object({
  format: z.literal(FORMAT),
  schemaVersion: z.int().positive(),
  exportDate: z.string().refine(isIsoDate),
});
export type Header = z.infer<typeof headerShape>;

export const HEADER_END = ',"tables":{';
export const headerLine = (header: Header): string => JSON.stringify(header).slice(0, -1) + HEADER_END;
export const tableLine = (name: string, columns: readonly string[]): string =>
  `${JSON.stringify(name)}:{"columns":${JSON.stringify(columns)},"rows":[`;
export const TABLE_END = "]}";
export const lastLine = (checksum: string): string => `},"checksum":"${checksum}"}`;
export const LAST_LINE = /^\},"checksum":"([0-9a-f]{64})"\}$/;

export interface BackupSource {
  /** In bytes. */
  readonly size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface BackupTarget extends BackupSource {
  /** Adds to the end of the file. */
  write(text: string): Promise<void>;
}

/** The SHA-256 of a text's UTF-8, in lower-case hex. The device does this far faster than JavaScript can. */
export type Digest = (text: string) => Promise<string>;

export interface Job {
  digest: Digest;
  report: Progress;
}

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
  | "changed";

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
