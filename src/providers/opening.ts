import type { Database } from "@/database/database";
import { expoFiles } from "@/database/expoFiles";
import { Shelf } from "@/ledger/backup/shelf";
import type { Business } from "@/ledger/business/model";
import { businessDetails } from "@/ledger/business/queries";
import { localDateOf } from "@/ledger/dates/calendar";
import type { Progress } from "@/ledger/progress";
import { SampleFile } from "@/ledger/sample/sampleFile";

export interface OpenBooks {
  database: Database;
  /** Given when it has been read already. */
  business?: Business;
  /** The owner's books, which have no business yet, while the sample shop is shown in their place. */
  waiting?: Database;
}

// They outlive the root, so that a root which is mounted again opens the files only once they have been closed.
export const shelf = new Shelf(expoFiles);
export const sampleFile = new SampleFile(expoFiles);

let ahead: Promise<OpenBooks> | undefined;
let listener: Progress | undefined;
let migrated: number | undefined;

function report(share: number): void {
  migrated = share;
  listener?.(share);
}

/** Books with a business always come first, so the sample shop can never hide them. */
async function open(): Promise<OpenBooks> {
  const own = await shelf.open(report).finally(() => (migrated = undefined));
  const business = await businessDetails({ database: own, today: localDateOf(new Date()) });
  if (business) return { database: own, business };
  const sample = await sampleFile.resume();
  return sample ? { database: sample, waiting: own } : { database: own };
}

/** Begins before there is a screen. A failure waits for `openBooks`. */
export function openAhead(): void {
  ahead = open();
  ahead.catch(() => undefined);
}

export function openBooks(migrating: Progress): Promise<OpenBooks> {
  const opening = ahead ?? open();
  ahead = undefined;
  listener = migrating;
  if (migrated !== undefined) migrating(migrated);
  return opening;
}

export const closeBooks = (): void => void Promise.allSettled([shelf.close(), sampleFile.close()]);
