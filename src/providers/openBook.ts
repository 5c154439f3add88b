import type { Database } from "@/database/database";
import { expoDriver } from "@/database/expoDriver";
import { BOOK_FILE } from "@/database/fileName";
import { openDatabase } from "@/database/open";

export async function openBook(): Promise<Database> {
  return openDatabase(await expoDriver(BOOK_FILE));
}
