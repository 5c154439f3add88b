import { getLocales } from "expo-localization";
import type { DecimalSign } from "@/ledger/text/typedNumber";
import { firstSpoken, type Language } from "./languages";

/** By the tag, since Android's `languageCode` for Indonesian is the retired "in". */
export const phoneLanguage = (): Language =>
  firstSpoken(getLocales().map(({ languageTag }) => languageTag.split("-")[0]));

export const phoneRegion = (): string | undefined => getLocales()[0].regionCode ?? undefined;

/** The sign on the phone's keypad, whatever the app's language. */
export const phoneDecimalSign = (): DecimalSign => (getLocales()[0].decimalSeparator === "," ? "," : ".");
