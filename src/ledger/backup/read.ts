import { z } from "zod";
import { SCHEMA_VERSION } from "@/database/version";
import { isIsoDate } from "../dates/calendar";
import { Checksum } from "./checksum";
import {
  FORMAT,
  HEADER_END,
  LARGEST_BACKUP_GB,
  LAST_LINE,
  reject,
  TABLE_END,
  type BackupSource,
  type Header,
  type Job,
} from "./format";
import { unprotect } from "./protection";

const BLOCK_BYTES = 512 * 1024;
/** Far above the longest row that the ledger stores, which is what undoes a large import. */
const LONGEST_LINE_BYTES = 64 * 1024 * 1024;
/** How much of each end of a file is enough to tell what it is. */
const GLANCE_BYTES = 4096;

const OPENING = `{"format":"${FORMAT}"`;
const OUR_FORMAT = new RegExp(`"format"\\s*:\\s*"${FORMAT}"`);

const headerShape = z.object({
  format: z.literal(FORMAT),
  schemaVersion: z.int().positive(),
  exportDate: z.string().refine(isIsoDate),
});
const tableShape = z.record(z.string(), z.object({ columns: z.array(z.string()) }));

const textOf = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

const linesOf = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    return reject(error instanceof RangeError ? "tooDeep" : "damaged");
  }
}

/** A picked file as a plain backup that is at hand. */
export async function unwrap(file: BackupSource, key: string | null, job: Job): Promise<BackupSource> {
  if (file.size > LARGEST_BACKUP_GB * 1e9) reject("tooLarge");
  await file.arrive?.(job.report);
  return unprotect(file, key, job);
}

/** Looks only at the two ends of the file, so that a wrong one is refused at once however large it is. */
export async function readHeader(file: BackupSource): Promise<Header> {
  const start = textOf(await file.read(0, GLANCE_BYTES)).trim();
  const end = textOf(await file.read(Math.max(0, file.size - GLANCE_BYTES), GLANCE_BYTES)).trim();
  if (!start) reject("empty");
  if (OPENING.startsWith(start)) reject("truncated");
  if (!/^[[{]/.test(start)) reject("notJson");
  // An editor that sorts keys may have moved the name to the end.
  if (!OUR_FORMAT.test(start + end)) reject("otherJson");
  if (Number(/"schemaVersion"\s*:\s*(\d+)/.exec(start)?.[1]) > SCHEMA_VERSION) reject("newer");

  const [first = ""] = linesOf(start);
  if (!first.endsWith(HEADER_END)) reject(end.endsWith("}") ? "reformatted" : "truncated");
  if (!LAST_LINE.test(linesOf(end).at(-1) ?? ""))
    reject(/"checksum"[^]*\}/.test(end) ? "damaged" : "truncated");
  return headerShape.safeParse(parseJson(`${first}}}`)).data ?? reject("damaged");
}

export interface TableReader {
  begin(name: string, columns: string[]): Promise<void>;
  /** Some rows of the table that began last, as the text of one JSON array. */
  rows(json: string): Promise<void>;
}

/** Reads the whole file a block at a time, and tells whether it is exactly what was written. */
export async function readTables(file: BackupSource, job: Job, reader: TableReader): Promise<boolean> {
  const checksum = new Checksum(job.digest);
  let stated: string | undefined;
  let isHeader = true;

  for (let offset = 0; offset < file.size;) {
    job.report(offset / file.size);
    const block = await wholeLinesAt(file, offset);
    offset += block.length;
    for (const run of runsOf(textOf(block))) {
      // Nothing may follow the checksum.
      if (stated !== undefined) return false;
      stated = run.startsWith("}") ? LAST_LINE.exec(run)?.[1] : undefined;
      if (stated !== undefined) continue;
      await checksum.add(run);
      if (!isHeader) await handOver(run, reader);
      isHeader = false;
    }
  }
  return stated === (await checksum.seal());
}

async function wholeLinesAt(file: BackupSource, offset: number): Promise<Uint8Array> {
  for (let length = BLOCK_BYTES; length <= LONGEST_LINE_BYTES; length *= 2) {
    const block = await file.read(offset, length);
    if (offset + block.length >= file.size) return block;
    // Cutting there splits no character, since neither byte occurs inside one.
    const whole = block.lastIndexOf(0x0a) + 1 || block.lastIndexOf(0x0d) + 1;
    if (whole > 0) return block.subarray(0, whole);
  }
  return reject("tooDeep");
}

const [ROW_START, ROW_END] = ["[".charCodeAt(0), ",".charCodeAt(0)];

/**
 * The text's lines, trimmed and without the empty ones. Rows that stand as they were written stay together as one
 * run, since a phone pays for each string.
 */
function runsOf(text: string): string[] {
  const ofTidied = (): string[] => runsOf(linesOf(text).join("\n"));
  if (text.includes("\r")) return ofTidied();
  const runs: string[] = [];
  let from = 0;
  for (let start = 0, end = 0; start <= text.length; start = end + 1) {
    end = text.indexOf("\n", start);
    if (end < 0) end = text.length;
    if (end < text.length && text.charCodeAt(start) === ROW_START && text.charCodeAt(end - 1) === ROW_END)
      continue;
    if (start > from) runs.push(text.slice(from, start - 1));
    const line = text.slice(start, end);
    if (line !== line.trim()) return ofTidied();
    if (line) runs.push(line);
    from = end + 1;
  }
  return runs;
}

async function handOver(run: string, reader: TableReader): Promise<void> {
  if (run.startsWith("[")) return reader.rows(`[${run.endsWith(",") ? run.slice(0, -1) : run}]`);
  if (run.startsWith(TABLE_END)) return;
  const table = tableShape.safeParse(parseJson(`{${run}${TABLE_END}}`)).data ?? reject("damaged");
  for (const [name, { columns }] of Object.entries(table)) await reader.begin(name, columns);
}
