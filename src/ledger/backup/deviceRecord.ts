import { serialise } from "@/database/database";
import { isDamage } from "@/database/faults";
import { DEVICE_FILE } from "@/database/fileName";
import { createQueue } from "@/database/queue";
import { first, type DatabaseFiles, type Driver, type Sql } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";

// Released versions made the first two tables, so those never change.
const SCHEMA = `
PRAGMA synchronous = EXTRA;
PRAGMA fullfsync = ON;
CREATE TABLE IF NOT EXISTS device (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  current TEXT NOT NULL,
  previous TEXT,
  replaced_on TEXT,
  switches INTEGER NOT NULL,
  is_pro INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE TABLE IF NOT EXISTS used_numbers (
  business_id TEXT NOT NULL,
  prefix TEXT NOT NULL,
  year TEXT NOT NULL,
  last_used INTEGER NOT NULL,
  PRIMARY KEY (business_id, prefix, year)
) STRICT, WITHOUT ROWID;
CREATE TABLE IF NOT EXISTS settings (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT, WITHOUT ROWID;`;

/** A tiny database beside the books, for what must outlive any one of them. */
export class DeviceRecord {
  private readonly queue = createQueue();
  private driver: Driver | undefined;
  private hasTables = false;

  constructor(private readonly files: DatabaseFiles) {}

  /** Undefined while its table has not been made. A read writes nothing, so it works on a full disk. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result | undefined> {
    return this.use((driver) =>
      work(driver).catch((error: unknown) =>
        String(error).includes("no such table") ? undefined : Promise.reject(error),
      ),
    );
  }

  /** Runs the work in one transaction. */
  write<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.use(async (driver) => {
      if (!this.hasTables) await driver.script(SCHEMA);
      this.hasTables = true;
      return serialise(driver).write(work);
    });
  }

  close(): Promise<void> {
    return this.queue(() => this.release());
  }

  /** A record that is damaged starts again, since it must never keep the books shut. */
  private use<Result>(work: (driver: Driver) => Promise<Result>): Promise<Result> {
    const attempt = async (): Promise<Result> => {
      try {
        return await work((this.driver ??= await this.files.open(DEVICE_FILE)));
      } catch (error) {
        await this.release();
        throw error;
      }
    };
    return this.queue(() =>
      attempt().catch(async (error: unknown) => {
        if (!isDamage(error)) throw error;
        await this.files.remove(DEVICE_FILE);
        return attempt();
      }),
    );
  }

  private async release(): Promise<void> {
    const { driver } = this;
    this.driver = undefined;
    this.hasTables = false;
    await driver?.close().catch(() => undefined);
  }
}

/** Which file holds the books in use, and which holds the earlier books that are kept. */
export interface Pointer {
  current: string;
  previous: string | null;
  replacedOn: IsoDate | null;
  /** How many times the books have been switched. */
  switches: number;
}

export function readPointer(device: Sql): Promise<Pointer | undefined> {
  return first(device, "SELECT current, previous, replaced_on AS replacedOn, switches FROM device");
}

export function writePointer(device: Sql, pointer: Pointer): Promise<void> {
  return device.run(
    `INSERT INTO device (only_row, current, previous, replaced_on, switches) VALUES (1, $current, $previous, $replacedOn, $switches)
     ON CONFLICT DO UPDATE SET (current, previous, replaced_on, switches) = ($current, $previous, $replacedOn, $switches)`,
    { ...pointer },
  );
}
