import decoderAddress from "zxing-wasm/reader/zxing_reader.wasm";

/** Left alone, the browser's decoder fetches its WebAssembly from a CDN. */
export async function prepareDecoder(): Promise<void> {
  // expo-camera imports it lazily too. Were it part of two lazy bundles, it would be loaded at the start.
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides: { locateFile: () => decoderAddress } });
}
