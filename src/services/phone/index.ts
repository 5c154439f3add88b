import { Linking } from "react-native";

export interface Dialler {
  /** Opens the dialler with a number as it was typed. Rejects when it has no digit, or nothing can call. */
  call(phone: string): Promise<void>;
}

export const dialler: Dialler = {
  async call(phone) {
    const { parseIncompletePhoneNumber } = await import("libphonenumber-js");
    // After a country code, "(0)" is a note for local callers and must not be dialled.
    const number = parseIncompletePhoneNumber(phone.replace(/(\d\s*)\(0\)/, "$1"));
    if (!/\d/.test(number)) throw new Error("The phone number has no digit");
    await Linking.openURL(`tel:${number}`);
  },
};
