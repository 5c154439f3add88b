import { getDocumentAsync } from "expo-document-picker";
import { FILE_TYPES, fileName } from "./naming";
import type { Files } from "./types";

/** A browser reads the link after the click has returned, and says nothing when it is done. */
const DOWNLOAD_LINK_LIFE_MS = 60_000;

async function readPiece(blob: Blob, offset: number, length: number): Promise<Uint8Array> {
  return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
}

function download(blob: Blob, name: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LINK_LIFE_MS);
}

export const files: Files = {
  async create(title, kind) {
    const name = fileName(title, kind);
    // A blob made of blobs refers to their bytes and copies none.
    let blob = new Blob();
    return {
      name,
      get size() {
        return blob.size;
      },
      async write(piece) {
        blob = new Blob([blob, piece as BlobPart], { type: FILE_TYPES[kind].mimeType });
      },
      read: (offset, length) => readPiece(blob, offset, length),
      offer: async () => download(blob, name),
      async handOver() {
        download(blob, name);
        return "unknown";
      },
      discard() {
        blob = new Blob();
      },
    };
  },

  async pick() {
    const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
    const { file, uri } = assets?.[0] ?? {};
    if (!file || !uri) return null;
    return {
      name: file.name,
      size: file.size,
      read: (offset, length) => readPiece(file, offset, length),
      discard: () => URL.revokeObjectURL(uri),
    };
  },

  // A page's blobs end with the page.
  clearLeftovers() {},
};
