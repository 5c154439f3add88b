import type { Database } from "@/database/database";
import { isDamage, MissingDatabaseError } from "@/database/faults";
import { BOOK_FILE, BOOK_FILES } from "@/database/fileName";
import { formatVersion, openDatabase } from "@/database/open";
import type { DatabaseFiles, Driver } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";
import type { Progress } from "../progress";
import { refuse } from "../refusal";
import { DeviceRecord, readPointer, writePointer, type Pointer } from "./deviceRecord";
import { DeviceSettings } from "./deviceSettings";
import { findBooks, stamp } from "./findBooks";
import { deviceNotesOf, inherit, keepDeviceNotes, legacyOf, recall, remember } from "./legacy";
import { losesWork, replacing, stakeOf, UNREADABLE, type Replacing, type Stake } from "./unsavedWork";

export interface Switching {
  /** The next books take it in place of their own. */
  language?: string;
  /** The owner has agreed to lose the earlier books, whose work is in no backup. */
  giveUpWork?: boolean;
}

const FIRST_POINTER: Pointer = { current: BOOK_FILE, previous: null, replacedOn: null, switches: 0 };

export function unlessDamaged(error: unknown): null {
  if (isDamage(error)) return null;
  throw error;
}

/**
 * The device's books: those in use, one set of earlier ones, and a spare file in which a backup is loaded and
 * checked. Books are never written over. One commit of the pointer switches them, so a kill leaves old or new.
 * Calls must not overlap, which the `Shelf` sees to.
 */
export class Slots {
  readonly device: DeviceRecord;
  readonly settings: DeviceSettings;
  pointer: Pointer | undefined;
  current: Database | undefined;
  /** Open in the spare file. */
  staged: Database | undefined;
  private remembered = "";
  private remembering: Promise<unknown> = Promise.resolve();

  constructor(readonly files: DatabaseFiles) {
    this.device = new DeviceRecord(files);
    this.settings = new DeviceSettings(this.device);
  }

  get spare(): string {
    const { current, previous } = this.knownPointer();
    return BOOK_FILES.find((name) => name !== current && name !== previous) ?? refuse("notFound");
  }

  /** Learns which file is which, and tells whether the device has any books yet. */
  async locate(): Promise<boolean> {
    const found = (await this.device.read(readPointer)) ?? (await findBooks(this.files));
    this.pointer = found ?? FIRST_POINTER;
    await this.clearSpare();
    return !!found;
  }

  async close(): Promise<void> {
    await this.staged?.close();
    await this.current?.close();
    this.staged = this.current = undefined;
    await this.remembering;
    await this.device.close();
  }

  /** Takes books into use. The device's record follows each of their saves, and no save waits for that. */
  use(database: Database): Database {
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
  knownPointer(): Pointer {
    if (!this.pointer) throw new Error("The device's record of its books could not be read");
    return this.pointer;
  }

  async openNew(name: string): Promise<Database> {
    return openDatabase(await this.files.open(name));
  }

  /** SQLite takes a file that is gone or emptied for a new one. */
  async openKept(name: string, report?: Progress): Promise<Database> {
    const driver = await this.files.open(name);
    try {
      if ((await formatVersion(driver)) === 0) throw new MissingDatabaseError(name);
    } catch (error) {
      await driver.close();
      throw error;
    }
    return openDatabase(driver, { report });
  }

  async peek<Result>(name: string, look: (driver: Driver) => Promise<Result>): Promise<Result> {
    const driver = await this.files.open(name);
    return look(driver).finally(driver.close);
  }

  private async stakeInUse(): Promise<Stake | null> {
    return this.current ? this.current.read(stakeOf) : UNREADABLE;
  }

  async weigh(): Promise<Replacing> {
    const { previous } = this.knownPointer();
    return replacing(await this.stakeInUse(), previous ? await this.peek(previous, stakeOf) : null);
  }

  async clearSpare(): Promise<string> {
    const spare = this.spare;
    const staged = this.staged;
    this.staged = undefined;
    await staged?.close();
    await this.files.remove(spare);
    return spare;
  }

  switchOrClose(next: Database, name: string, today: IsoDate, how: Switching): Promise<Database> {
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

  async switchTo(next: Database, name: string, today: IsoDate | null, how: Switching): Promise<Database> {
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
