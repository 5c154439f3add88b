import { latinDigits } from "@/ledger/text/digits";

export interface ResolvedPhone {
  /** As in "+447400123456". */
  number: string;
  /** As in "+44 7400 123456". */
  shown: string;
  /** False when only its length fits the country: a digit may be missing, or it may be a foreign number. */
  isValid: boolean;
}

/** Gives null for what cannot be a number. */
export type PhoneResolver = (typed: string | null) => ResolvedPhone | null;

/** The library and its numbering plans are large, so they load with the first reminder and not with the app. */
export async function phoneResolverFor(country: string): Promise<PhoneResolver> {
  const { isSupportedCountry, parsePhoneNumberFromString } = await import("libphonenumber-js");
  const home = isSupportedCountry(country) ? country : undefined;
  return (typed) => {
    const phone = parsePhoneNumberFromString(latinDigits(typed ?? ""), home);
    if (!phone?.isPossible()) return null;
    return { number: phone.number, shown: phone.formatInternational(), isValid: phone.isValid() };
  };
}
