import { join } from "node:path";
import { parseArgs } from "node:util";
import type { Book } from "@/ledger/book";
import { localDateOf } from "@/ledger/dates/calendar";
import { withBookFile } from "../browser/buildBook";
import { setToday } from "../browser/clock";
import { placeBook } from "../browser/placeBook";
import { screenIsReady } from "../browser/ready";
import { photograph, withAppPage } from "./camera";

const USAGE =
  "npm run screenshot -- ROUTE... [--file BOOK.db] [--today 2026-03-16] [--language ar] [--dark] [--out DIR]";
const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const { values, positionals: routes } = parseArgs({
  allowPositionals: true,
  options: {
    file: { type: "string" },
    today: { type: "string", default: localDateOf(new Date()) },
    language: { type: "string" },
    dark: { type: "boolean" },
    out: { type: "string", default: ".cache/screenshots" },
  },
});

async function chooseLanguage({ database }: Book): Promise<void> {
  await database.write((sql) =>
    sql.run("UPDATE business SET language = coalesce(?, language)", [values.language ?? null]),
  );
}

async function main(): Promise<void> {
  if (routes.length === 0) throw new Error(`Usage: ${USAGE}`);
  const { file, today, dark, out } = values;
  await withAppPage({ colorScheme: dark ? "dark" : "light" }, async (page, server) => {
    await withBookFile({ file, today, prepare: chooseLanguage }, (book) => placeBook(page, server, book));
    await setToday(page, today);
    for (const route of routes) {
      await page.goto(route);
      await screenIsReady(page);
      for (const size of SIZES) {
        await page.setViewportSize(size);
        await photograph(page, join(out, `${route.match(/\w+/g)?.join("-") ?? "today"}-${size.width}.png`));
      }
    }
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
