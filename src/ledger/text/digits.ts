/** Arabic-Indic, Persian and Thai digits, whose zeros are at …0, then Devanagari and Bengali, at …6. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]|([\u0966-\u096f\u09e6-\u09ef])/g;

/** Writes the digits of other scripts as 0 to 9. */
export const latinDigits = (text: string): string =>
  text.replace(OTHER_DIGITS, (digit: string, indic?: string) =>
    String((digit.charCodeAt(0) - (indic ? 6 : 0)) % 16),
  );
