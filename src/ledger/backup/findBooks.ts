import { isDamage } from "@/database/faults";
import { BOOK_FILE, BOOK_FILES } from "@/database/fileName";
import { formatVersion } from "@/database/open";
import { one, type DatabaseFiles, type Sql } from "@/database/sql";
import type { Pointer } from "./deviceRecord";

/** Notes in the file's own header at which switch it came into use. */
export const stamp = (book: Sql, switches: number): Promise<void> =>
  book.script(`PRAGMA application_id = ${switches}`);

/** A damaged file ranks first, so that older books are never opened in its place without a word. */
const UNREADABLE = Number.MAX_SAFE_INTEGER;

/** Works the pointer out from the files' stamps, when the device has none. Undefined when there are no books. */
export async function findBooks(files: DatabaseFiles): Promise<Pointer | undefined> {
  const found: { name: string; switches: number }[] = [];
  for (const name of BOOK_FILES) {
    const switches = await stampOf(files, name);
    if (switches === undefined) await files.remove(name);
    // Only the first file is ever in use without a stamp. Another is left from an unfinished restore.
    else if (switches > 0 || name === BOOK_FILE) found.push({ name, switches });
  }
  const [current, previous] = found.sort((a, b) => b.switches - a.switches);
  return (
    current && {
      current: current.name,
      previous: previous?.name ?? null,
      replacedOn: null,
      switches: found.find(({ switches }) => switches !== UNREADABLE)?.switches ?? 0,
    }
  );
}

async function stampOf(files: DatabaseFiles, name: string): Promise<number | undefined> {
  const driver = await files.open(name);
  try {
    if ((await formatVersion(driver)) === 0) return undefined;
    return (await one<{ application_id: number }>(driver, "PRAGMA application_id")).application_id;
  } catch (error) {
    if (isDamage(error)) return UNREADABLE;
    throw error;
  } finally {
    await driver.close();
  }
}
