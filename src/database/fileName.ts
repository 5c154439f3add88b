/** The file that holds the owner's books, in expo-sqlite's own folder. */
export const BOOK_FILE = "book.db";
