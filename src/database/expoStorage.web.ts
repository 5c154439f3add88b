import type { ByteSource } from "./sql";

// expo-sqlite keeps a pool of files in the origin's private file system. Each starts with the path that it stands for.
const POOL_FOLDER = "expo-sqlite";
const HEADER_BYTES = 4096;

/** A browser hides how much room is left, and expo-sqlite fails to write there for no other reason. */
export const storageIsFull = (): boolean => true;

export async function bytesOf(name: string): Promise<ByteSource> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER);
  const path = `/${name}\0`;
  let bytes = new Blob();
  for await (const handle of pool.values()) {
    const file = await (handle as FileSystemFileHandle).getFile();
    if (file.size > HEADER_BYTES && (await file.slice(0, path.length).text()) === path)
      bytes = file.slice(HEADER_BYTES);
  }
  return {
    size: bytes.size,
    read: async (offset, length) => new Uint8Array(await bytes.slice(offset, offset + length).arrayBuffer()),
  };
}
