import { query } from "../book";
import { undoable } from "../bulkChanges";
import type { IsoDate } from "../dates/calendar";
import type { ImportTarget } from "./model";
import type { Changeable } from "./plan";

/** A field of a record that was there already. */
export type Edit = [
  id: number,
  field: Changeable,
  before: string | number | null,
  after: string | number | null,
];

/** What an import did, which is all that it takes to undo it. */
export interface Trace {
  target: ImportTarget;
  fileName: string;
  /** How many records that were there already it changed. */
  updated: number;
  /** The ids of the products or contacts that it added, and of the stock batches or entries that came with them. */
  added: number[];
  openings: number[];
  edits: Edit[];
  /** The ids of the stock batches or entries that brought other records to the file's figures. */
  adjustments: number[];
}

export interface PastImport extends Pick<Trace, "target" | "fileName" | "updated"> {
  id: number;
  date: IsoDate;
  added: number;
}

/** Those that have not been undone, newest first. */
export const recentImports = query(({ sql }): Promise<PastImport[]> =>
  sql.all(
    `SELECT id, date, undo ->> 'target' AS target, undo ->> 'fileName' AS fileName, undo ->> 'updated' AS updated,
       json_array_length(undo, '$.added') AS added
     FROM ${undoable("import")}`,
  ),
);
