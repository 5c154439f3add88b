import type { Page } from "@playwright/test";
import { BOOK_FILE } from "@/database/fileName";
import { BLANK_PAGE, type WebServer } from "./server";

// In a browser, expo-sqlite keeps a pool of files in the origin's private file system. Each starts with a header
// that holds a path, SQLite's open flags and a digest of the two (wa-sqlite's AccessHandlePoolVFS).
const POOL_FOLDER = "expo-sqlite";
const SPARE_FILES = 5;
const HEADER_BYTES = 4096;
const FLAGS_AT = 512;
const DIGEST_AT = 516;
const SQLITE_OPEN_MAIN_DB = 0x100;

/** A spare file has no path. */
function poolHeader(path: string): number[] {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write(path);
  header.writeUInt32BE(path ? SQLITE_OPEN_MAIN_DB : 0, FLAGS_AT);

  // The digest is cyrb53, a public-domain hash.
  const signed = header.subarray(0, DIGEST_AT);
  const lane = (seed: number, factor: number): number =>
    signed.reduce((hash, byte) => Math.imul(hash ^ byte, factor), seed);
  const mix = (a: number, b: number): number =>
    Math.imul(a ^ (a >>> 16), 2246822507) ^ Math.imul(b ^ (b >>> 13), 3266489909);
  const second = lane(0x41c6ce57, 1597334677);
  const low = mix(lane(0xdeadbeef, 2654435761), second);
  header.writeInt32LE(low, DIGEST_AT);
  header.writeInt32LE(mix(second, low), DIGEST_AT + 4);
  return [...header];
}

/** Makes a SQLite file, which must not be in WAL mode, the book that the app finds when it next starts. */
export async function placeBook(page: Page, server: WebServer, file: string): Promise<void> {
  await page.goto(server.url + BLANK_PAGE);
  await page.evaluate(
    async ({ url, header, spareHeader, folder, spares }) => {
      const root = await navigator.storage.getDirectory();
      const pool = await root.getDirectoryHandle(folder, { create: true });
      // The pool never grows, and journals need files too.
      for (let spare = 0; spare < spares; spare++) {
        const file = await (await pool.getFileHandle(`spare${spare}`, { create: true })).createWritable();
        await file.write(new Uint8Array(spareHeader));
        await file.close();
      }
      const book = await (await pool.getFileHandle("book", { create: true })).createWritable();
      await book.write(new Uint8Array(header));
      await (await fetch(url)).body?.pipeTo(book);
    },
    {
      url: server.share(file),
      header: poolHeader(`/${BOOK_FILE}`),
      spareHeader: poolHeader(""),
      folder: POOL_FOLDER,
      spares: SPARE_FILES,
    },
  );
}

/** The book that `placeBook` placed, as the app has left it. */
export async function readBook(page: Page): Promise<Buffer> {
  const base64 = await page.evaluate(
    async ({ folder, from }) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
      const file = await (await pool.getFileHandle("book")).getFile();
      const reader = new FileReader();
      await new Promise((done) => Object.assign(reader, { onloadend: done }).readAsDataURL(file.slice(from)));
      return String(reader.result).replace(/.*,/, "");
    },
    { folder: POOL_FOLDER, from: HEADER_BYTES },
  );
  return Buffer.from(base64, "base64");
}
