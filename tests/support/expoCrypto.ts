// expo-crypto over Node's own. Its AES is the library's browser build, which has the phones' interface and layout.
import { hash, randomFillSync } from "node:crypto";

jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () => {
  const { default: Module } = jest.requireActual("expo-crypto/build/aes/ExpoCryptoAES.web");
  return { __esModule: true, default: Module };
});

export * from "expo-crypto/build/aes";
export { randomUUID } from "node:crypto";
export const CryptoDigestAlgorithm = { SHA256: "sha256" };
export const digest = async (algorithm, bytes) => Uint8Array.from(hash(algorithm, bytes, "buffer")).buffer;
export const getRandomValues = randomFillSync;
