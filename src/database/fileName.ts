/** The file that holds the owner's books, in expo-sqlite's own folder. */
export const BOOK_FILE = "book.db";

/** A database's file, and those that SQLite may keep beside it. */
export const withSideFiles = (name: string): string[] =>
  ["", "-wal", "-shm", "-journal"].map((end) => name + end);
