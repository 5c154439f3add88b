import { FileMode, type File } from "expo-file-system";

export { readPiece } from "@/database/expoStorage";

/** On a full iPhone, `File.write` raises an exception that ends the app. A handle throws an ordinary error. */
export async function appendPiece(file: File, piece: string | Uint8Array): Promise<void> {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof piece === "string" ? new TextEncoder().encode(piece) : piece);
  } finally {
    handle.close();
  }
}
