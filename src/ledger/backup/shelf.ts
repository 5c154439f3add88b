import { serialise, type Database } from "@/database/database";
import { isDamage, MissingDatabaseError } from "@/database/faults";
import { BOOK_FILE, BOOK_FILES } from "@/database/fileName";
import { formatVersion, openDatabase } from "@/database/open";
import { createQueue } from "@/database/queue";
import type { DatabaseFiles, Driver } from "@/database/sql";
import type { NamedRecord } from "../audit/names";
import { workDoneIn } from "../book";
import type { IsoDate } from "../dates/calendar";
import { partOf, type Progress } from "../progress";
import { refuse } from "../refusal";
import { DeviceRecord, readPointer, writePointer, type Pointer } from "./deviceRecord";
import { DeviceSettings } from "./deviceSettings";
import { findBooks, stamp } from "./findBooks";
import { stepOf, type BackupSource, type BackupTarget, type Job } from "./format";
import { deviceNotesOf, inherit, keepDeviceNotes, legacyOf, recall, remember } from "./legacy";
import type { Loss } from "./loss";
import { summaryOf, type BookSummary } from "./summary";
import { losesWork, replacing, stakeOf, UNREADABLE, type Replacing, type Stake } from "./unsavedWork";
import type { WrittenBackup } from "./write";

export interface StagedBackup {
  /** Null for what was salvaged from the books in use. */
  exportDate: IsoDate | null;
  incoming: BookSummary;
  /** Null before onboarding, and when the books in use cannot be read. */
  current: BookSummary | null;
  /** The business has given out numbers on this device, so those since the backup are known. */
  knowsNumbers: boolean;
  /** Records that disagree with others, as they did on the phone that they come from. */
  faults: NamedRecord[];
  loss: Loss | null;
}

export interface Switching {
  /** The next books take it in place of their own. */
  language?: string;
  /** The owner has agreed to lose the earlier books, whose work is in no backup. */
  giveUpWork?: boolean;
}

/** What work in the background has of the books. */
export interface Background {
  /** The books as they stood when it began, on a connection of its own. */
  copy: Database;
  inUse: Database;
  moment: number;
  /** Throws once the owner asks anything else of the shelf. */
  report: Progress;
}

export class GaveWay extends Error {}

/** Backups are rare and their code is large, so none of it is loaded at the start. */
const tools = (): Promise<typeof import("./tools")> => import("./tools");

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
  private readonly turns = createQueue();
  private waiting = 0;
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

  /** Opens the books in use. When that fails, they can still be replaced. `report` hears of a migration. */
  open(report?: Progress): Promise<Database> {
    return this.queue(async () => {
      await this.settings.load();
      const found = (await this.device.read(readPointer)) ?? (await findBooks(this.files));
      const { current } = (this.pointer = found ?? FIRST_POINTER);
      await this.clearSpare();
      if (!found) return this.use(await this.openNew(current));

      let isMigrating = false;
      const migrating: Progress = (share) => {
        isMigrating = true;
        report?.(share);
      };
      return this.openKept(current, migrating).then(
        (database) => this.use(database),
        (error: unknown) =>
          isMigrating && isDamage(error) ? this.migrateBySalvage(migrating, error) : Promise.reject(error),
      );
    });
  }

  /** Writes the books in use to an empty file, or all that can be read of them when they are damaged. */
  backUp(today: IsoDate, file: BackupTarget, job: Job): Promise<WrittenBackup & { salvaged: boolean }> {
    return this.queue(async () => {
      const { writeBackup, DamagedBooks } = await tools();
      const key = this.settings.keyInUse();
      try {
        if (this.current)
          return {
            ...(await writeBackup({ database: this.current, today }, file, job, key)),
            salvaged: false,
          };
      } catch (error) {
        if (!(error instanceof DamagedBooks)) throw error;
      }
      try {
        const moment = (await this.current?.read(async (sql) => workDoneIn(sql))) ?? 0;
        const database = await this.salvageIntoSpare(partOf(job.report, 0, 0.7));
        return {
          ...(await writeBackup({ database, today }, file, stepOf(job, 0.7, 1), key)),
          moment,
          salvaged: true,
        };
      } finally {
        await this.clearSpare();
      }
    });
  }

  /** For long work that no sale may wait for. It needs a log (WAL), which a browser's SQLite lacks. */
  inBackground<Result>(work: (background: Background) => Promise<Result>): Promise<Result> {
    return this.queue(() =>
      this.peek(this.knownPointer().current, async (driver) => {
        const inUse = this.current ?? refuse("notFound");
        const moment = await inUse.read(async (sql) => {
          // A snapshot begins with its first read.
          await driver.script("PRAGMA query_only = ON; BEGIN; SELECT count(*) FROM sqlite_schema");
          return workDoneIn(sql);
        });
        const report = (): void => {
          if (this.waiting > 1) throw new GaveWay();
        };
        return work({ copy: serialise(driver), inUse, moment, report });
      }),
    );
  }

  /** Loads and checks a backup in the spare file. Nothing else changes until `restoreStaged`. */
  stage(picked: BackupSource, job: Job, key: string | null = null): Promise<StagedBackup> {
    return this.staging(async () => {
      const { loadBackup, readHeader, unwrap } = await tools();
      const arrival = picked.arrive ? 0.1 : 0;
      const file = await unwrap(picked, key ?? this.settings.get().backupKey, stepOf(job, 0, arrival));
      const { exportDate } = await readHeader(file);
      const spare = await this.files.open(await this.clearSpare());
      let faults: NamedRecord[] = [];
      this.staged = await loadBackup(spare, file, stepOf(job, arrival, 1), (found) => (faults = found));
      this.stagedKey = key;
      return { exportDate, faults };
    });
  }

  /** Like `stage`, with all that can be read of the books in use in place of a backup. */
  stageSalvage(report: Progress): Promise<StagedBackup> {
    return this.staging(async () => {
      const { faultsIn } = await tools();
      const database = await this.salvageIntoSpare(partOf(report, 0, 0.9));
      return {
        exportDate: null,
        faults: await database.read((sql) => faultsIn(sql, partOf(report, 0.9, 1))),
      };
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

  private queue<Result>(work: () => Promise<Result>): Promise<Result> {
    this.waiting++;
    return this.turns(() => work().finally(() => this.waiting--));
  }

  private staging(fill: () => Promise<Pick<StagedBackup, "exportDate" | "faults">>): Promise<StagedBackup> {
    return this.queue(async () => {
      try {
        const filled = await fill();
        const staged = this.staged ?? refuse("notFound");
        const incoming = (await staged.read(summaryOf)) ?? refuse("notSetUp");
        const known = await this.device.read(recall);
        return {
          ...filled,
          incoming,
          current: (await this.current?.read(summaryOf).catch(unlessDamaged)) ?? null,
          knowsNumbers: !!known?.numbers.some(([businessId]) => businessId === incoming.businessId),
          loss: await staged.read((await tools()).lossOf),
        };
      } catch (error) {
        await this.clearSpare();
        throw error;
      }
    });
  }

  private async salvageIntoSpare(report: Progress): Promise<Database> {
    const { salvage } = await tools();
    const businessIds = new Set((await this.device.read(recall))?.numbers.map(([businessId]) => businessId));
    const fromFile = async (): Promise<Database> =>
      salvage(
        await this.files.bytesOf(this.knownPointer().current),
        async () => this.files.open(await this.clearSpare()),
        report,
        businessIds.size === 1 ? [...businessIds][0] : undefined,
      );
    // The latest saves are still in the log. Closing a file that would not open has moved them already.
    const fromBooksInUse = this.current?.read((sql) =>
      sql.script("PRAGMA wal_checkpoint(TRUNCATE)").then(fromFile),
    );
    this.staged = await (fromBooksInUse ?? fromFile());
    return this.staged;
  }

  /** Old books that were in use until the update must not be shut by a damaged index. Any loss is the owner's to accept. */
  private async migrateBySalvage(report: Progress, damage: unknown): Promise<Database> {
    try {
      const salvaged = await this.salvageIntoSpare(report);
      if ((await salvaged.read((await tools()).lossOf)) || losesWork(await this.weigh())) throw damage;
      return await this.switchTo(salvaged, spareFile(this.knownPointer()), null, {});
    } catch (error) {
      await this.clearSpare();
      throw error;
    }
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
  private async openKept(name: string, report?: Progress): Promise<Database> {
    const driver = await this.files.open(name);
    try {
      if ((await formatVersion(driver)) === 0) throw new MissingDatabaseError(name);
    } catch (error) {
      await driver.close();
      throw error;
    }
    return openDatabase(driver, { report });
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
    this.stagedKey = null;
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

  private async pointerAfter(
    name: string,
    today: IsoDate | null,
    { giveUpWork }: Switching,
  ): Promise<Pointer> {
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

  private async switchTo(
    next: Database,
    name: string,
    today: IsoDate | null,
    how: Switching,
  ): Promise<Database> {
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
