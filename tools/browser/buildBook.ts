import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openDatabase } from "@/database/open";
import type { Book } from "@/ledger/book";
import { businessDetails } from "@/ledger/business/queries";
import { setUpBusiness, type NewBusiness } from "@/ledger/business/setUp";
import type { IsoDate } from "@/ledger/dates/calendar";
import { nodeDriver } from "../sqlite/nodeDriver";

export interface BookRecipe<Prepared> {
  today: IsoDate;
  /** A closed SQLite file to start from. It is copied, never changed. */
  file?: string;
  /** Changes to the business that a new book is set up with. */
  business?: Partial<NewBusiness>;
  /** Fills the book through the ledger's operations. */
  prepare?: (book: Book) => Promise<Prepared>;
}

export const CORNER_SHOP: NewBusiness = {
  name: "Corner Shop",
  baseCurrency: "USD",
  country: "US",
  defaultVat: 0,
  pricesIncludeVat: false,
  language: "en",
  warehouseName: "Main",
  accountName: "Cash",
};

/** Builds a book in a temporary file, lends it to `borrow`, and gives what `prepare` gave. */
export async function withBookFile<Prepared>(
  { today, file, business, prepare }: BookRecipe<Prepared>,
  borrow: (file: string) => Promise<void>,
): Promise<Prepared> {
  const folder = mkdtempSync(join(tmpdir(), "ledger-book-"));
  const copy = join(folder, "book.db");
  try {
    if (file) copyFileSync(file, copy);
    const database = await openDatabase(nodeDriver(copy));
    await database.read((sql) => sql.script("PRAGMA synchronous = OFF"));
    const book = { database, today };
    if (!(await businessDetails(book))) await setUpBusiness(book, { ...CORNER_SHOP, ...business });
    const prepared = await prepare?.(book);
    // The web build of SQLite has no WAL.
    await database.read((sql) => sql.script("PRAGMA journal_mode = DELETE"));
    await database.close();
    await borrow(copy);
    return prepared as Prepared;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
