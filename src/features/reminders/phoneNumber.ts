import { latinDigits } from "@/ledger/text/digits";

/** Gives the international form, as in "+447400123456", or null for what cannot be a number. */
export type PhoneResolver = (typed: string | null) => string | null;

/** The library and its numbering plans are large, so they load with the first reminder and not with the app. */
export async function phoneResolverFor(country: string): Promise<PhoneResolver> {
  const { isSupportedCountry, parsePhoneNumberFromString } = await import("libphonenumber-js");
  const home = isSupportedCountry(country) ? country : undefined;
  return (typed) => {
    const phone = parsePhoneNumberFromString(latinDigits(typed ?? ""), home);
    return phone?.isPossible() ? phone.number : null;
  };
}
