import { z } from "zod";
import { SCHEMA_VERSION } from "@/database/version";
import { Checksum } from "./checksum";
import {
  FORMAT,
  HEADER_END,
  headerShape,
  LARGEST_BACKUP_GB,
  LAST_LINE,
  reject,
  TABLE_END,
  type BackupSource,
  type Header,
  type Job,
} from "./format";

/** Also the longest line that is read, which is far above the longest row that the ledger stores. */
const BLOCK_BYTES = 512 * 1024;
/** How much of each end of a file is enough to tell what it is. */
const GLANCE_BYTES = 4096;

const OPENING = `{"format":"${FORMAT}"`;
const OUR_FORMAT = new RegExp(`"format"\\s*:\\s*"${FORMAT}"`);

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

/** Looks only at the two ends of the file, so that a wrong one is refused at once however large it is. */
export async function readHeader(file: BackupSource): Promise<Header> {
  if (file.size > LARGEST_BACKUP_GB * 1e9) reject("tooLarge");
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
export async function readTables(file: BackupSource, job: Job, reader?: TableReader): Promise<boolean> {
  const checksum = new Checksum(job.digest);
  let stated: string | undefined;

  for (let offset = 0; offset < file.size;) {
    job.report(offset / file.size);
    const block = await file.read(offset, BLOCK_BYTES);
    const isLast = offset + block.length >= file.size;
    const whole = isLast ? block.length : afterLastLineEnd(block);
    if (whole === 0) reject("tooDeep");
    const lines = linesOf(textOf(block.subarray(0, whole)));

    const closing = LAST_LINE.exec(lines.at(-1) ?? "");
    if (closing) stated = closing[1];
    const content = closing ? lines.slice(0, -1) : lines;
    await checksum.add(content);
    if (reader) await handOver(offset === 0 ? content.slice(1) : content, reader);
    offset += whole;
  }
  return stated === (await checksum.seal());
}

/** Cutting there splits no character, since neither byte occurs inside one. */
function afterLastLineEnd(block: Uint8Array): number {
  return block.lastIndexOf(0x0a) + 1 || block.lastIndexOf(0x0d) + 1;
}

async function handOver(lines: readonly string[], reader: TableReader): Promise<void> {
  let from = 0;
  for (let at = 0; at <= lines.length; at++) {
    const line = lines[at];
    if (line?.startsWith("[")) continue;
    if (at > from) await reader.rows(`[${lines.slice(from, at).join("").replace(/,$/, "")}]`);
    from = at + 1;
    if (line === undefined || line.startsWith(TABLE_END)) continue;
    const table = tableShape.safeParse(parseJson(`{${line}${TABLE_END}}`)).data ?? reject("damaged");
    for (const [name, { columns }] of Object.entries(table)) await reader.begin(name, columns);
  }
}
