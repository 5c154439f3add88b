/** The file that holds the owner's books until the first restore, in expo-sqlite's own folder. */
export const BOOK_FILE = "book.db";

/**
 * They take turns as the books in use, the books that those replaced, and the spare. In a browser expo-sqlite has
 * room for six files: these, the device's record, one journal, and the sample shop.
 */
export const BOOK_FILES = [BOOK_FILE, "book-2.db", "book-3.db"];

export const DEVICE_FILE = "device.db";

export const SAMPLE_FILE = "sample.db";

/** A database's file, and those that SQLite may keep beside it. */
export const withSideFiles = (name: string): string[] =>
  ["", "-wal", "-shm", "-journal"].map((end) => name + end);
