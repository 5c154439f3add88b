import { appendRows } from "@/database/rows";
import type { IsoDate } from "../dates/calendar";
import type { DeviceRecord } from "./deviceRecord";

/** A folder that the owner has picked, and that the system lets the app open again. */
export interface KeptFolder {
  id: string;
  name: string | null;
}

/** A file that an automatic backup has put into the folder. */
export interface Filed {
  name: string;
  on: IsoDate;
  /** False until it has been read back. */
  checked: boolean;
}

/** What is about the phone, so that it is in no backup and no restore changes it. */
export interface Settings {
  /** Null until the owner has answered the offer. */
  lock: boolean | null;
  /** It stays when `protect` is turned off, to open the files that it has protected. */
  backupKey: string | null;
  protect: boolean;
  folder: KeptFolder | null;
  /** The only files in the folder that the app may delete, oldest first. */
  filed: Filed[];
}

const DEFAULTS: Settings = { lock: null, backupKey: null, protect: false, folder: null, filed: [] };

export class DeviceSettings {
  private values = DEFAULTS;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly device: DeviceRecord) {}

  readonly get = (): Settings => this.values;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** What new backups are protected with. */
  keyInUse(): string | null {
    return this.values.protect ? this.values.backupKey : null;
  }

  async load(): Promise<void> {
    const rows = await this.device.read((sql) =>
      sql.all<{ name: string; value: string }>("SELECT name, value FROM settings WHERE json_valid(value)"),
    );
    const kept = (rows ?? []).map(({ name, value }): [string, unknown] => [name, JSON.parse(value)]);
    this.show({ ...DEFAULTS, ...Object.fromEntries(kept) });
  }

  /** Takes effect once it is on the disk. */
  async change(changes: Partial<Settings>): Promise<void> {
    const rows = Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]);
    await this.device.write((sql) =>
      appendRows(sql, "settings", "name, value", rows, "ON CONFLICT DO UPDATE SET value = excluded.value"),
    );
    this.show({ ...this.values, ...changes });
  }

  private show(values: Settings): void {
    this.values = values;
    for (const listener of this.listeners) listener();
  }
}
