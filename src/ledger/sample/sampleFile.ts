import type { Database } from "@/database/database";
import { SAMPLE_FILE } from "@/database/fileName";
import { openDatabase } from "@/database/open";
import { createQueue } from "@/database/queue";
import { first, type DatabaseFiles, type Sql } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";
import { writeSampleShop, type SampleSetting } from "./story";

/** Runs operations inside a transaction that is already open. One commit is quicker, and leaves no half-made shop. */
const within = (sql: Sql, database: Database): Database => ({
  ...database,
  read: (work) => work(sql),
  write: (work) => work(sql),
});

/** The sample shop's own database. The `Shelf` never sees it, so no restore, undo or recovery can pick it up. */
export class SampleFile {
  private readonly queue = createQueue();
  private database: Database | undefined;

  constructor(private readonly files: DatabaseFiles) {}

  create(today: IsoDate, setting: SampleSetting): Promise<Database> {
    return this.queue(async () => {
      await this.remove();
      try {
        const database = await this.open();
        await database.write((sql) => writeSampleShop({ database: within(sql, database), today }, setting));
        return database;
      } catch (error) {
        await this.remove();
        throw error;
      }
    });
  }

  /** The shop that was open when the app last closed. One that is empty or unreadable is thrown away. */
  resume(): Promise<Database | null> {
    return this.queue(async () => {
      const business = await this.open()
        .then((database) => database.read((sql) => first(sql, "SELECT 1 FROM business")))
        .catch(() => undefined);
      if (!business) await this.remove();
      return this.database ?? null;
    });
  }

  discard(): Promise<void> {
    return this.queue(() => this.remove());
  }

  close(): Promise<void> {
    return this.queue(() => this.release());
  }

  private async open(): Promise<Database> {
    return (this.database = await openDatabase(await this.files.open(SAMPLE_FILE)));
  }

  private async release(): Promise<void> {
    const { database } = this;
    this.database = undefined;
    await database?.close();
  }

  private async remove(): Promise<void> {
    await this.release().catch(() => undefined);
    await this.files.remove(SAMPLE_FILE);
  }
}
