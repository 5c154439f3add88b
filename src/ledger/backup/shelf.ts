import { serialise, type Database } from "@/database/database";
import { isDamage } from "@/database/faults";
import { createQueue } from "@/database/queue";
import type { DatabaseFiles } from "@/database/sql";
import type { NamedRecord } from "../audit/names";
import { workDoneIn } from "../book";
import type { IsoDate } from "../dates/calendar";
import { partOf, type Progress } from "../progress";
import { refuse } from "../refusal";
import type { DeviceSettings } from "./deviceSettings";
import { stepOf, type BackupSource, type BackupTarget, type Job } from "./format";
import { recall } from "./legacy";
import type { Loss } from "./loss";
import { Slots, unlessDamaged, type Switching } from "./slots";
import { summaryOf, type BookSummary } from "./summary";
import { losesWork, type Replacing } from "./unsavedWork";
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

/** All that the owner does with a set of books as a whole, one thing at a time. */
export class Shelf {
  readonly settings: DeviceSettings;
  private readonly turns = createQueue();
  private waiting = 0;
  private readonly slots: Slots;
  private stagedKey: string | null = null;

  constructor(files: DatabaseFiles) {
    this.slots = new Slots(files);
    this.settings = this.slots.settings;
  }

  /** Null when no earlier books are kept. */
  get replaced(): { on: IsoDate | null } | null {
    return this.slots.pointer?.previous ? { on: this.slots.pointer.replacedOn } : null;
  }

  /** Opens the books in use. When that fails, they can still be replaced. `report` hears of a migration. */
  open(report?: Progress): Promise<Database> {
    return this.queue(async () => {
      await this.settings.load();
      const hasBooks = await this.slots.locate();
      const { current } = this.slots.knownPointer();
      if (!hasBooks) return this.slots.use(await this.slots.openNew(current));

      let isMigrating = false;
      const migrating: Progress = (share) => {
        isMigrating = true;
        report?.(share);
      };
      return this.slots.openKept(current, migrating).then(
        (database) => this.slots.use(database),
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
        if (this.slots.current)
          return {
            ...(await writeBackup({ database: this.slots.current, today }, file, job, key)),
            salvaged: false,
          };
      } catch (error) {
        if (!(error instanceof DamagedBooks)) throw error;
      }
      try {
        const moment = (await this.slots.current?.read(async (sql) => workDoneIn(sql))) ?? 0;
        const database = await this.salvageIntoSpare(partOf(job.report, 0, 0.7));
        return {
          ...(await writeBackup({ database, today }, file, stepOf(job, 0.7, 1), key)),
          moment,
          salvaged: true,
        };
      } finally {
        await this.slots.clearSpare();
      }
    });
  }

  /** For long work that no sale may wait for. It needs a log (WAL), which a browser's SQLite lacks. */
  inBackground<Result>(work: (background: Background) => Promise<Result>): Promise<Result> {
    return this.queue(() =>
      this.slots.peek(this.slots.knownPointer().current, async (driver) => {
        const inUse = this.slots.current ?? refuse("notFound");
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
      const spare = await this.slots.files.open(await this.slots.clearSpare());
      let faults: NamedRecord[] = [];
      this.slots.staged = await loadBackup(spare, file, stepOf(job, arrival, 1), (found) => (faults = found));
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
      if (this.slots.staged) await this.slots.clearSpare();
    });
  }

  /** What is at stake in a switch, for the question that comes before it. */
  stakes(): Promise<Replacing> {
    return this.queue(() => this.slots.weigh());
  }

  restoreStaged(today: IsoDate, how: Switching = {}): Promise<Database> {
    return this.queue(async () => {
      const next = this.slots.staged ?? refuse("notFound");
      // On a new phone, backups stay protected by the key that the owner already has.
      if (this.stagedKey && !this.settings.get().backupKey)
        await this.settings.change({ backupKey: this.stagedKey, protect: true });
      return this.slots.switchTo(next, this.slots.spare, today, how);
    });
  }

  /** Swaps the books in use with the earlier ones, so doing it twice loses nothing either. */
  switchBack(today: IsoDate, how: Switching = {}): Promise<Database> {
    return this.queue(async () => {
      const name = this.slots.knownPointer().previous ?? refuse("notFound");
      return this.slots.switchOrClose(await this.slots.openKept(name), name, today, how);
    });
  }

  /** The way out of damaged books for an owner who has no backup. The damaged file is kept. */
  startEmpty(today: IsoDate, how: Switching = {}): Promise<Database> {
    return this.queue(async () => {
      const spare = await this.slots.clearSpare();
      return this.slots.switchOrClose(await this.slots.openNew(spare), spare, today, how);
    });
  }

  /** For onboarding after `startEmpty`, whose books had no business to pass Pro on to. */
  async deviceIsPro(): Promise<boolean> {
    return (await this.slots.device.read(recall))?.isPro === 1;
  }

  close(): Promise<void> {
    return this.queue(() => this.slots.close());
  }

  private queue<Result>(work: () => Promise<Result>): Promise<Result> {
    this.waiting++;
    return this.turns(() => work().finally(() => this.waiting--));
  }

  private staging(fill: () => Promise<Pick<StagedBackup, "exportDate" | "faults">>): Promise<StagedBackup> {
    return this.queue(async () => {
      this.stagedKey = null;
      try {
        const filled = await fill();
        const staged = this.slots.staged ?? refuse("notFound");
        const incoming = (await staged.read(summaryOf)) ?? refuse("notSetUp");
        const known = await this.slots.device.read(recall);
        return {
          ...filled,
          incoming,
          current: (await this.slots.current?.read(summaryOf).catch(unlessDamaged)) ?? null,
          knowsNumbers: !!known?.numbers.some(([businessId]) => businessId === incoming.businessId),
          loss: await staged.read((await tools()).lossOf),
        };
      } catch (error) {
        await this.slots.clearSpare();
        throw error;
      }
    });
  }

  private async salvageIntoSpare(report: Progress): Promise<Database> {
    const { salvage } = await tools();
    const businessIds = new Set(
      (await this.slots.device.read(recall))?.numbers.map(([businessId]) => businessId),
    );
    const fromFile = async (): Promise<Database> =>
      salvage(
        await this.slots.files.bytesOf(this.slots.knownPointer().current),
        async () => this.slots.files.open(await this.slots.clearSpare()),
        report,
        businessIds.size === 1 ? [...businessIds][0] : undefined,
      );
    // The latest saves are still in the log. Closing a file that would not open has moved them already.
    const fromBooksInUse = this.slots.current?.read((sql) =>
      sql.script("PRAGMA wal_checkpoint(TRUNCATE)").then(fromFile),
    );
    this.slots.staged = await (fromBooksInUse ?? fromFile());
    return this.slots.staged;
  }

  /** Old books that were in use until the update must not be shut by a damaged index. Any loss is the owner's to accept. */
  private async migrateBySalvage(report: Progress, damage: unknown): Promise<Database> {
    try {
      const salvaged = await this.salvageIntoSpare(report);
      if ((await salvaged.read((await tools()).lossOf)) || losesWork(await this.slots.weigh())) throw damage;
      return await this.slots.switchTo(salvaged, this.slots.spare, null, {});
    } catch (error) {
      await this.slots.clearSpare();
      throw error;
    }
  }
}
