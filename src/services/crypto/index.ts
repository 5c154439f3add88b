import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from "expo-crypto";
import type { Cryptography } from "@/ledger/backup/format";

/** The system's own, which is many times faster than JavaScript. */
export const cryptography: Cryptography = {
  async digest(data) {
    const bytes = typeof data === "string" ? new TextEncoder().encode(data) : data;
    const sum = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource));
    return Array.from(sum, (byte) => byte.toString(16).padStart(2, "0")).join("");
  },
  // `getRandomBytes` falls back on Math.random under a debugger.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  async cipherWith(hex) {
    const key = await AESEncryptionKey.import(hex, "hex");
    return {
      seal: async (plain, additionalData) =>
        (await aesEncryptAsync(plain, key, { additionalData })).combined(),
      open: (sealed, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData }),
    };
  },
};
