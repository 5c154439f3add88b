import type { Language } from "./languages";

/** Each catalogue is read only when its language is first used. English is always there, as the fallback. */
export const CATALOGUES: Record<Exclude<Language, "en">, () => Promise<{ default: object }>> = {
  es: () => import("./locales/es.json"),
  pt: () => import("./locales/pt.json"),
  fr: () => import("./locales/fr.json"),
  de: () => import("./locales/de.json"),
  it: () => import("./locales/it.json"),
  pl: () => import("./locales/pl.json"),
  ru: () => import("./locales/ru.json"),
  tr: () => import("./locales/tr.json"),
  ar: () => import("./locales/ar.json"),
  ur: () => import("./locales/ur.json"),
  hi: () => import("./locales/hi.json"),
  bn: () => import("./locales/bn.json"),
  ne: () => import("./locales/ne.json"),
  id: () => import("./locales/id.json"),
  vi: () => import("./locales/vi.json"),
  th: () => import("./locales/th.json"),
  zh: () => import("./locales/zh.json"),
  ja: () => import("./locales/ja.json"),
  sw: () => import("./locales/sw.json"),
};
