import type { Folders } from "./types";

export type * from "./types";

/** Most browsers cannot keep a folder, and their SQLite cannot be read while a sale is saved. */
export const folders: Folders | null = null;
