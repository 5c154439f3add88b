import type { Database } from "@/database/database";
import { isDamage, MissingDatabaseError } from "@/database/faults";
import { BOOK_FILE, BOOK_FILES } from "@/database/fileName";
import { formatVersion, openDatabase } from "@/database/open";
import { createQueue } from "@/database/queue";
import type { DatabaseFiles, Driver } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";
import { refuse } from "../refusal";
import { DeviceRecord, readPointer, writePointer, type Pointer } from "./deviceRecord";
import { DeviceSettings } from "./deviceSettings";
import { findBooks, stamp } from "./findBooks";
import { stepOf, type BackupSource, type Job } from "./format";
import { deviceNotesOf, inherit, keepDeviceNotes, legacyOf, recall, remember } from "./legacy";
import { summaryOf, type BookSummary } from "./summary";
import { losesWork, replacing, stakeOf, UNREADABLE, type Replacing, type Stake } from "./unsavedWork";

export interface StagedBackup {
  exportDate: IsoDate;
  incoming: BookSummary;
  /** Null before onboarding, and when the books in use cannot be read. */
  current: BookSummary | null;
  /** The business has given out numbers on this device, so those since the backup are known. */
  knowsNumbers: boolean;
}

export interface Switching {
  /** The next books take it in place of their own. */
  language?: string;
  /** The owner has agreed to lose the earlier books, whose work is in no backup. */
  giveUpWork?: boolean;
}

const FIRST_POINTER: Pointer = { current: BOOK_FILE, previous: null, replacedOn: null, switches: 0 };

const spareFile = ({ current, previous }: Pointer): string =>
  BOOK_FILES.find((name) => name !== current && name !== previous) ?? refuse("notFound");

function unlessDamaged(error: unknown): null {
  if (isDamage(error)) return null;
  throw error;
}

/**
 * The device's books: those in use, one set of earlier ones, and a spare file in which a backup is loaded and
 * checked. Books are never written over. One commit of the pointer switches them, so a kill leaves old or new.
 */
export class Shelf {
  readonly settings: DeviceSettings;
  private readonly device: DeviceRecord;
  private readonly queue = createQueue();
  private pointer: Pointer | undefined;
  private current: Database | undefined;
  private staged: Database | undefined;
  private stagedKey: string | null = null;
  private remembered = "";
  private remembering: Promise<unknown> = Promise.resolve();

  constructor(private readonly files: DatabaseFiles) {
    this.device = new DeviceRecord(files);
    this.settings = new DeviceSettings(this.device);
  }

  /** Null when no earlier books are kept. */
  get replaced(): { on: IsoDate | null } | null {
    return this.pointer?.previous ? { on: this.pointer.replacedOn } : null;
  }

  /** Opens the books in use. When that fails, they can still be replaced. */
  open(): Promise<Database> {
    return this.queue(async () => {
      await this.settings.load();
      const found = (await this.device.read(readPointer)) ?? (await findBooks(this.files));
      const { current } = (this.pointer = found ?? FIRST_POINTER);
      await this.clearSpare();
      return this.use(found ? await this.openKept(current) : await this.openNew(current));
    });
  }

  /** Loads and checks a backup in the spare file. Nothing else changes until `restoreStaged`. */
  stage(picked: BackupSource, job: Job, key: string | null = null): Promise<StagedBackup> {
    return this.queue(async () => {
      const [{ loadBackup }, { readHeader, unwrap }] = await Promise.all([
        import("./load"),
        import("./read"),
      ]);
      const arrival = picked.arrive ? 0.1 : 0;
      const file = await unwrap(picked, key ?? this.settings.get().backupKey, stepOf(job, 0, arrival));
      const { exportDate } = await readHeader(file);
      const spare = await this.clearSpare();
      try {
        this.staged = await loadBackup(await this.files.open(spare), file, stepOf(job, arrival, 1));
        this.stagedKey = key;
        const incoming = (await this.staged.read(summaryOf)) ?? refuse("notSetUp");
        const known = await this.device.read(recall);
        return {
          knowsNumbers: !!known?.numbers.some(([businessId]) => businessId === incoming.businessId),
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

  /** What is at stake in a switch, for the question that comes before it. */
  stakes(): Promise<Replacing> {
    return this.queue(() => this.weigh());
  }

  restoreStaged(today: IsoDate, how: Switching = {}): Promise<Database> {
    return this.queue(async () => {
      const next = this.staged ?? refuse("notFound");
      // On a new phone, backups stay protected by the key that the owner already has.
      if (this.stagedKey && !this.settings.get().backupKey)
        await this.settings.change({ backupKey: this.stagedKey, protect: true });
      return this.switchTo(next, spareFile(this.knownPointer()), today, how);
    });
  }

  /** Swaps the books in use with the earlier ones, so doing it twice loses nothing either. */
  switchBack(today: IsoDate, how: Switching = {}): Promise<Database> {
    return this.queue(async () => {
      const name = this.knownPointer().previous ?? refuse("notFound");
      return this.switchOrClose(await this.openKept(name), name, today, how);
    });
  }

  /** The way out of damaged books for an owner who has no backup. The damaged file is kept. */
  startEmpty(today: IsoDate, how: Switching = {}): Promise<Database> {
    return this.queue(async () => {
      const spare = await this.clearSpare();
      return this.switchOrClose(await this.openNew(spare), spare, today, how);
    });
  }

  /** For onboarding after `startEmpty`, whose books had no business to pass Pro on to. */
  async deviceIsPro(): Promise<boolean> {
    return (await this.device.read(recall))?.isPro === 1;
  }

  close(): Promise<void> {
    return this.queue(async () => {
      await this.staged?.close();
      await this.current?.close();
      this.staged = this.current = undefined;
      await this.remembering;
      await this.device.close();
    });
  }

  /** Takes books into use. The device's record follows each of their saves, and no save waits for that. */
  private use(database: Database): Database {
    const follow = (): void => {
      // This only provides for later damage, so a full disk must not stop anything. The next save tries again.
      this.remembering = this.rememberFrom(database).catch(() => undefined);
    };
    follow();
    return (this.current = { ...database, write: (work) => database.write(work).finally(follow) });
  }

  private async rememberFrom(database: Database): Promise<void> {
    const legacy = await database.read(legacyOf);
    const news = JSON.stringify([legacy]);
    if (news === this.remembered) return;
    await this.device.write(async (device) => {
      if (!(await readPointer(device))) await writePointer(device, this.knownPointer());
      if (legacy) await remember(device, legacy);
    });
    this.remembered = news;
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

  private async peek<Result>(name: string, look: (driver: Driver) => Promise<Result>): Promise<Result> {
    const driver = await this.files.open(name);
    return look(driver).finally(driver.close);
  }

  private async stakeInUse(): Promise<Stake | null> {
    return this.current ? this.current.read(stakeOf) : UNREADABLE;
  }

  private async weigh(): Promise<Replacing> {
    const { previous } = this.knownPointer();
    return replacing(await this.stakeInUse(), previous ? await this.peek(previous, stakeOf) : null);
  }

  private async clearSpare(): Promise<string> {
    const spare = spareFile(this.knownPointer());
    const staged = this.staged;
    this.staged = undefined;
    await staged?.close();
    await this.files.remove(spare);
    return spare;
  }

  private switchOrClose(next: Database, name: string, today: IsoDate, how: Switching): Promise<Database> {
    return this.switchTo(next, name, today, how).catch(async (error: unknown) => {
      await next.close();
      throw error;
    });
  }

  private async pointerAfter(name: string, today: IsoDate, { giveUpWork }: Switching): Promise<Pointer> {
    const { current, previous, replacedOn, switches } = this.knownPointer();
    const isSwap = name === previous;
    const stakes = isSwap ? replacing(await this.stakeInUse(), null) : await this.weigh();
    if (losesWork(stakes) && !giveUpWork) throw new Error("The earlier books hold work that is in no backup");
    const kept =
      stakes.keeps === "inUse"
        ? { previous: current, replacedOn: today }
        : { previous: isSwap ? null : previous, replacedOn };
    return { current: name, ...kept, switches: switches + 1 };
  }

  private async switchTo(next: Database, name: string, today: IsoDate, how: Switching): Promise<Database> {
    const before = this.knownPointer();
    const after = await this.pointerAfter(name, today, how);
    const replaced = this.current;
    const legacy = await replaced?.read(legacyOf).catch(unlessDamaged);
    const notes = (await replaced?.read(deviceNotesOf).catch(unlessDamaged)) ?? [];

    const inherited = await this.device.write(async (device) => {
      await writePointer(device, before);
      if (legacy) await remember(device, legacy);
      return recall(device);
    });
    await next.write(async (sql) => {
      if (inherited) await inherit(sql, inherited);
      if (how.language) await sql.run("UPDATE business SET language = ?", [how.language]);
      await keepDeviceNotes(sql, notes);
      await stamp(sql, after.switches);
    });
    // The folder's files may hold work that the next books lack, so their backups must not push those out.
    await this.settings.change({ filed: this.settings.get().filed.filter(({ checked }) => !checked) });
    await this.device
      .write((device) => writePointer(device, after))
      .catch(async (error: unknown) => {
        // A commit can reach the disk and still report a failure. Until that is known, no file is spare.
        this.pointer = undefined;
        this.pointer = await this.device.read(readPointer);
        if (this.pointer?.current !== name) throw error;
      });

    this.pointer = after;
    if (this.staged === next) this.staged = undefined;
    const database = this.use(next);
    // The switch is done. What is left only frees space, and the next start does it again.
    await replaced?.close().catch(() => undefined);
    await this.clearSpare().catch(() => undefined);
    return database;
  }
}
