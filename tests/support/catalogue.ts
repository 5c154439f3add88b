import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const LOCALES = "src/shared/i18n/locales";
const read = (...file: string[]) => JSON.parse(readFileSync(path.join(LOCALES, ...file), "utf8"));

/** A language's strings as they are on disk. Playwright cannot import them. */
export function readCatalogue(language: string) {
  if (language !== "en") return read(`${language}.json`);
  const areas = readdirSync(path.join(LOCALES, "en")).filter((file) => file.endsWith(".json"));
  return Object.fromEntries(areas.map((file) => [path.basename(file, ".json"), read("en", file)]));
}
