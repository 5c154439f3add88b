import type { Database } from "@/database/database";
import { SAMPLE_FILE } from "@/database/fileName";
import { openDatabase } from "@/database/open";
import { createQueue } from "@/database/queue";
import { one, type DatabaseFiles } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";
import { writeSampleShop, type SampleSetting } from "./story";

/** Written into the header of the file once the shop is complete. */
const IN_USE = 1;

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
        await writeSampleShop({ database, today }, setting);
        await database.write((sql) => sql.script(`PRAGMA application_id = ${IN_USE}`));
        return database;
      } catch (error) {
        await this.remove();
        throw error;
      }
    });
  }

  /** The shop that was open when the app last closed. One that is half made or unreadable is thrown away. */
  resume(): Promise<Database | null> {
    return this.queue(async () => {
      const header = await this.open()
        .then((database) =>
          database.read((sql) => one<{ application_id: number }>(sql, "PRAGMA application_id")),
        )
        .catch(() => null);
      if (header?.application_id !== IN_USE) await this.remove();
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
