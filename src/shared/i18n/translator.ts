// Plain TypeScript, so that tools and tests translate without React or Expo.
import "intl-pluralrules";
import { createInstance, type TFunction } from "i18next";
import { createFormat, type Format } from "../format/createFormat";
import { CATALOGUES } from "./catalogues";
import { en } from "./locales/en";
import { textFlowOf, firstSpoken, type TextFlow, type Language } from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const OPENS_LEFT_TO_RIGHT = /^(\{\{|[A-Za-z].*[\u0600-\u06ff])/;

/** A line runs the way of its first letter, on screen and in a chat, and that may be a Latin name or amount. */
const anchored = (text: string, language: string): string =>
  textFlowOf(language) === "rtl" && OPENS_LEFT_TO_RIGHT.test(text) ? `\u200f${text}` : text;

/** The owner sees `shown`, and any test that comes by fails on what is logged. */
function missing(what: string, shown: string): string {
  console.error(`Missing ${what}: ${shown}`);
  return shown;
}

let taxName: string | null = null;

/** Every string then says the owner's name for the tax, such as GST, where it has its language's word for VAT. */
export function setTaxName(name: string | null): void {
  if (name === taxName) return;
  taxName = name;
  i18n.emit("languageChanged", i18n.language);
}

/** English tells, since Hindi and Urdu have one word for VAT and for any tax. */
const speaksOfVat = (key: string): boolean =>
  [key, `${key}_other`].some((each) => i18n.getResource("en", "translation", each)?.includes(en.common.vat));

function withTaxName(text: string, language: string, key: string): string {
  const name = taxName;
  if (name === null || !speaksOfVat(key)) return text;
  const usual = i18n.getResource(language, "translation", "common.vat") as string;
  return text.replaceAll(usual, (_, at: number) =>
    at === 0 ? name.charAt(0).toUpperCase() + name.slice(1) : name,
  );
}

/**
 * Fills placeholders in one pass. i18next's own interpolation searches the text again after each value,
 * so a contact named "{{amount}}" would be rewritten.
 */
const onePassPlaceholders = {
  type: "i18nFormat" as const,
  parse: (text: string, values: Record<string, unknown>, language: string, _: string, key: string): string =>
    anchored(withTaxName(text, language, key), language).replace(
      /\{\{(\w+)\}\}/g,
      (placeholder: string, name: string) => {
        const value = values[name];
        if (name === "count" && typeof value === "number") return createFormat(language).count(value);
        return value === undefined || value === null
          ? missing(`value in "${text}"`, placeholder)
          : String(value);
      },
    ),
};

export const i18n = createInstance().use(onePassPlaceholders);

void i18n.init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  parseMissingKeyHandler: (key, given) => given ?? missing("string", key),
  resources: { en: { translation: en } },
});

async function load(code: string): Promise<Language> {
  const language = firstSpoken([code]);
  if (language !== "en" && !i18n.hasResourceBundle(language, "translation")) {
    i18n.addResourceBundle(language, "translation", (await CATALOGUES[language]()).default);
  }
  return language;
}

let lastAskedFor: string = "en";

/** Changes the language of every screen. A code that the app does not speak gives English. */
export async function setLanguage(code: string): Promise<void> {
  lastAskedFor = code;
  const language = await load(code);
  if (lastAskedFor === code) await i18n.changeLanguage(language);
}

export interface Translator {
  language: Language;
  textFlow: TextFlow;
  t: TFunction;
  format: Format;
}

/** Writes in any language, such as a customer's, and leaves the screens as they are. */
export async function translatorFor(code: string, country?: string): Promise<Translator> {
  const language = await load(code);
  return {
    language,
    textFlow: textFlowOf(language),
    t: i18n.getFixedT(language),
    format: createFormat(language, country),
  };
}
