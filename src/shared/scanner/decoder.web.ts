import { prepareZXingModule } from "barcode-detector";
import decoderAddress from "zxing-wasm/reader/zxing_reader.wasm";

/** Left alone, the browser's decoder fetches its WebAssembly from a CDN. */
export function prepareDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderAddress } });
}
