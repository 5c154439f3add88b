/** Each language under its own name, in the picker's order. */
export const LANGUAGE_NAMES = {
  en: "English",
  es: "Español",
  pt: "Português",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
  pl: "Polski",
  ru: "Русский",
  tr: "Türkçe",
  ar: "العربية",
  ur: "اردو",
  hi: "हिन्दी",
  bn: "বাংলা",
  ne: "नेपाली",
  id: "Bahasa Indonesia",
  vi: "Tiếng Việt",
  th: "ไทย",
  zh: "简体中文",
  ja: "日本語",
  sw: "Kiswahili",
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export type TextFlow = "ltr" | "rtl";

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The first of `codes` that the app speaks, else English. */
export function firstSpoken(codes: readonly (string | null | undefined)[]): Language {
  return codes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? "en";
}

export const textFlowOf = (language: string): TextFlow =>
  language === "ar" || language === "ur" ? "rtl" : "ltr";
