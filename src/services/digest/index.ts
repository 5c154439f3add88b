import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

/** The SHA-256 of a text's UTF-8, in hex. */
export const digest = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
