import { FileMode, type File } from "expo-file-system";

export async function readPiece(file: File, offset: number, length: number): Promise<Uint8Array> {
  const available = Math.min(length, file.size - offset);
  if (available <= 0) return new Uint8Array();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(available);
  } finally {
    handle.close();
  }
}

/** On a full iPhone, `File.write` raises an exception that ends the app. A handle throws an ordinary error. */
export async function appendPiece(file: File, piece: string | Uint8Array): Promise<void> {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof piece === "string" ? new TextEncoder().encode(piece) : piece);
  } finally {
    handle.close();
  }
}
