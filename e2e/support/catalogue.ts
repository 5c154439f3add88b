import { readFileSync } from "node:fs";
import type { Language } from "@/shared/i18n/languages";

/** Gives a language's text for a key. The file is read because Playwright cannot import a catalogue. */
export function wordsIn(language: Language) {
  const catalogue = JSON.parse(readFileSync(`src/shared/i18n/locales/${language}.json`, "utf8"));
  return (key: string, values: Record<string, string> = {}): string =>
    key
      .split(".")
      .reduce((node, name) => node[name], catalogue)
      .replace(/\{\{(\w+)\}\}/g, (_: string, name: string) => values[name]);
}
