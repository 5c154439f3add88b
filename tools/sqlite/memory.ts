// Prints the peak memory of the work that reads a whole book.
//   npx tsx tools/sqlite/memory.ts [BOOK.db]     by default the benchmark's decade
import { execFileSync } from "node:child_process";
import { copyFileSync, mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { join } from "node:path";
import { openDatabase } from "@/database/open";
import { repairTotals } from "@/ledger/audit/audit";
import { checkBooks } from "@/ledger/audit/checkBooks";
import type { Book } from "@/ledger/book";
import { localDateOf } from "@/ledger/dates/calendar";
import { BENCH_FOLDER, generatedBook } from "../bench/books";
import { SHAPES } from "../bench/generate";
import { nodeDriver } from "./nodeDriver";

/** In order, on one copy. Opening migrates a book of an older format. */
const WORK: Record<string, (book: Book) => Promise<unknown>> = {
  open: async () => undefined,
  check: (book) => checkBooks(book, () => undefined),
  repair: (book) => repairTotals(book),
};

async function work(path: string, name: string): Promise<void> {
  const database = await openDatabase(nodeDriver(path));
  await WORK[name]?.({ database, today: localDateOf(new Date()) });
  await database.close();
  console.log(JSON.stringify({ peakProcessMb: Math.round(process.resourceUsage().maxRSS / 1e3) }));
}

/** Each piece of work gets a process of its own, since a peak never falls. */
async function main(source?: string): Promise<void> {
  mkdirSync(BENCH_FOLDER, { recursive: true });
  const folder = mkdtempSync(join(BENCH_FOLDER, "memory-"));
  const path = join(folder, "book.db");
  function measure(name: string, ...command: string[]): void {
    const printed = execFileSync(process.execPath, [
      ...process.execArgv,
      "--max-old-space-size=128",
      ...command,
    ]);
    console.log(`${name}: ${(JSON.parse(String(printed)) as { peakProcessMb: number }).peakProcessMb} MB`);
  }
  try {
    copyFileSync(source ?? (await generatedBook(SHAPES.decade, 1)).path, path);
    for (const name of Object.keys(WORK)) measure(name, "tools/sqlite/memory.ts", path, name);
    measure("backup and restore", "tools/bench/backup.ts", path);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

const [path, name] = process.argv.slice(2);
(path && name ? work(path, name) : main(path)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
