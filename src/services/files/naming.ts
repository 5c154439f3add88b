import type { FileKind } from "./types";

export const FILE_TYPES: Record<FileKind, { mimeType: string; UTI: string }> = {
  json: { mimeType: "application/json", UTI: "public.json" },
  ledger: { mimeType: "application/octet-stream", UTI: "public.data" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  png: { mimeType: "image/png", UTI: "public.png" },
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
};

/** A name holds 255 bytes, and a character takes up to four. */
const MAX_TITLE_CHARACTERS = 60;
/** What some file system forbids, or a file URL reads as syntax. */
const SEPARATORS = /[\s\u0000-\u001f\\/:*?"<>|#%[\]{}^`]+/g;

export function fileName(title: string, kind: FileKind): string {
  const words = title.replace(SEPARATORS, " ").replace(/^[. ]+/, "");
  const stem = [...words].slice(0, MAX_TITLE_CHARACTERS).join("").trim();
  return `${stem || kind}.${kind}`;
}
