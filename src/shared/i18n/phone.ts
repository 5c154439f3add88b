import { getLocales } from "expo-localization";
import type { DecimalSign } from "@/ledger/text/typedNumber";
import { firstSpoken, type Language } from "./languages";

export const phoneLanguage = (): Language => firstSpoken(getLocales().map((locale) => locale.languageCode));

export const phoneRegion = (): string | undefined => getLocales()[0].regionCode ?? undefined;

/** The sign on the phone's keypad, whatever the app's language. */
export const phoneDecimalSign = (): DecimalSign => (getLocales()[0].decimalSeparator === "," ? "," : ".");
