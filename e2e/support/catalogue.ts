import type { Language } from "@/shared/i18n/languages";
import { readCatalogue } from "../../tests/support/catalogue";

/** Gives a language's text for a key. */
export function wordsIn(language: Language) {
  const catalogue = readCatalogue(language);
  return (key: string, values: Record<string, string> = {}): string =>
    key
      .split(".")
      .reduce((node, name) => node[name], catalogue)
      .replace(/\{\{(\w+)\}\}/g, (_: string, name: string) => values[name]);
}
