import type { Database } from "@/database/database";
import { isDamage, MissingDatabaseError } from "@/database/faults";
import { BOOK_FILE, BOOK_FILES } from "@/database/fileName";
import { formatVersion, openDatabase } from "@/database/open";
import { createQueue } from "@/database/queue";
import type { DatabaseFiles } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";
import { refuse } from "../refusal";
import {
  deviceNotesOf,
  inherit,
  keepDeviceNotes,
  legacyOf,
  readPointer,
  recall,
  remember,
  withDeviceRecord,
  writePointer,
  type Pointer,
} from "./deviceRecord";
import { findBooks, stamp } from "./findBooks";
import type { BackupSource, Job } from "./format";
import { loadBackup } from "./load";
import { readHeader } from "./read";
import { summaryOf, type BookSummary } from "./summary";

export interface StagedBackup {
  exportDate: IsoDate;
  incoming: BookSummary;
  /** Null before onboarding, and when the books in use cannot be read. */
  current: BookSummary | null;
}

const FIRST_POINTER: Pointer = { current: BOOK_FILE, previous: null, replacedOn: null, switches: 0 };

const spareFile = ({ current, previous }: Pointer): string =>
  BOOK_FILES.find((name) => name !== current && name !== previous) ?? refuse("notFound");

function unlessDamaged(error: unknown): null {
  if (isDamage(error)) return null;
  throw error;
}

/**
 * The device's books: those in use, those that they replaced, and a spare file in which a backup is loaded and
 * checked. Books are never written over. One commit of the pointer switches them, so a kill leaves old or new.
 */
export class Shelf {
  private readonly queue = createQueue();
  private pointer: Pointer | undefined;
  private current: Database | undefined;
  private staged: Database | undefined;

  constructor(private readonly files: DatabaseFiles) {}

  /** Null when no earlier books are kept. */
  get replaced(): { on: IsoDate | null } | null {
    return this.pointer?.previous ? { on: this.pointer.replacedOn } : null;
  }

  /** Opens the books in use. When that fails, they can still be replaced. */
  open(): Promise<Database> {
    return this.queue(async () => {
      const recorded = await withDeviceRecord(this.files, readPointer);
      const found = recorded ?? (await findBooks(this.files));
      const pointer = (this.pointer = found ?? FIRST_POINTER);
      await this.clearSpare();
      const database = found ? await this.openKept(pointer.current) : await this.openNew(pointer.current);
      this.current = database;

      const legacy = await database.read(legacyOf);
      // This only provides for later damage, so a full disk must not keep the books shut.
      await withDeviceRecord(this.files, async (device) => {
        if (!recorded) await writePointer(device, pointer);
        if (legacy) await remember(device, legacy);
      }).catch(() => undefined);
      return database;
    });
  }

  /** Loads and checks a backup in the spare file. Nothing else changes until `restoreStaged`. */
  stage(file: BackupSource, job: Job): Promise<StagedBackup> {
    return this.queue(async () => {
      const { exportDate } = await readHeader(file);
      const spare = await this.clearSpare();
      try {
        this.staged = await loadBackup(await this.files.open(spare), file, job);
        const incoming = (await this.staged.read(summaryOf)) ?? refuse("notSetUp");
        return {
          exportDate,
          incoming,
          current: (await this.current?.read(summaryOf).catch(unlessDamaged)) ?? null,
        };
      } catch (error) {
        await this.clearSpare();
        throw error;
      }
    });
  }

  discardStaged(): Promise<void> {
    return this.queue(async () => {
      if (this.staged) await this.clearSpare();
    });
  }

  restoreStaged(today: IsoDate): Promise<Database> {
    return this.queue(async () => {
      const next = this.staged ?? refuse("notFound");
      await this.switchTo(next, spareFile(this.knownPointer()), today);
      return next;
    });
  }

  /** Swaps the books in use with those that they replaced, so doing it twice loses nothing either. */
  switchBack(today: IsoDate): Promise<Database> {
    return this.queue(async () => {
      const name = this.knownPointer().previous ?? refuse("notFound");
      return this.switchOrClose(await this.openKept(name), name, today);
    });
  }

  /** The way out of damaged books for an owner who has no backup. The damaged file is kept. */
  startEmpty(today: IsoDate): Promise<Database> {
    return this.queue(async () => {
      const spare = await this.clearSpare();
      return this.switchOrClose(await this.openNew(spare), spare, today);
    });
  }

  /** For onboarding after `startEmpty`, whose books had no business to pass Pro on to. */
  deviceIsPro(): Promise<boolean> {
    return this.queue(async () => (await withDeviceRecord(this.files, recall)).isPro === 1);
  }

  close(): Promise<void> {
    return this.queue(async () => {
      await this.staged?.close();
      await this.current?.close();
      this.staged = this.current = undefined;
    });
  }

  /** Without it no file is known to be spare, so none may be touched. */
  private knownPointer(): Pointer {
    if (!this.pointer) throw new Error("The device's record of its books could not be read");
    return this.pointer;
  }

  private async openNew(name: string): Promise<Database> {
    return openDatabase(await this.files.open(name));
  }

  /** SQLite takes a file that is gone or emptied for a new one. */
  private async openKept(name: string): Promise<Database> {
    const driver = await this.files.open(name);
    try {
      if ((await formatVersion(driver)) === 0) throw new MissingDatabaseError(name);
    } catch (error) {
      await driver.close();
      throw error;
    }
    return openDatabase(driver);
  }

  private async clearSpare(): Promise<string> {
    const spare = spareFile(this.knownPointer());
    const staged = this.staged;
    this.staged = undefined;
    await staged?.close();
    await this.files.remove(spare);
    return spare;
  }

  private async switchOrClose(next: Database, name: string, today: IsoDate): Promise<Database> {
    try {
      await this.switchTo(next, name, today);
      return next;
    } catch (error) {
      await next.close();
      throw error;
    }
  }

  private async switchTo(next: Database, name: string, today: IsoDate): Promise<void> {
    const before = this.knownPointer();
    const replaced = this.current;
    const legacy = replaced ? await replaced.read(legacyOf).catch(unlessDamaged) : null;
    const notes = (await replaced?.read(deviceNotesOf).catch(unlessDamaged)) ?? [];
    // Books without a business hold nothing, so they are not kept, and do not push out older ones that do.
    const kept =
      legacy === undefined
        ? { previous: before.previous === name ? null : before.previous, replacedOn: before.replacedOn }
        : { previous: before.current, replacedOn: today };
    const after: Pointer = { current: name, ...kept, switches: before.switches + 1 };

    const inherited = await withDeviceRecord(this.files, async (device) => {
      await writePointer(device, before);
      if (legacy) await remember(device, legacy);
      return recall(device);
    });
    await next.write(async (sql) => {
      await inherit(sql, inherited);
      await keepDeviceNotes(sql, notes);
      await stamp(sql, after.switches);
    });
    await withDeviceRecord(this.files, (device) => writePointer(device, after)).catch(
      async (error: unknown) => {
        // A commit can reach the disk and still report a failure. Until that is known, no file is spare.
        this.pointer = undefined;
        this.pointer = await withDeviceRecord(this.files, readPointer);
        if (this.pointer?.current !== name) throw error;
      },
    );

    this.pointer = after;
    this.current = next;
    if (this.staged === next) this.staged = undefined;
    // The switch is done. What is left only frees space, and the next start does it again.
    await replaced?.close().catch(() => undefined);
    await this.clearSpare().catch(() => undefined);
  }
}
