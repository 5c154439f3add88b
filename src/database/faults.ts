export class MissingDatabaseError extends Error {
  constructor(name: string) {
    super(`The database ${name} is missing or empty`);
  }
}

// The drivers share no error codes, but all of them pass on SQLite's own words.

export const isDamage = (error: unknown): boolean =>
  error instanceof MissingDatabaseError ||
  /disk image is malformed|malformed database schema|not a database|unsupported file format/i.test(
    String(error),
  );

/** The values were at fault, not the disk. */
export const isBadData = (error: unknown): boolean =>
  /constraint failed|cannot store|datatype mismatch|integer overflow|malformed JSON|non-deterministic/i.test(
    String(error),
  );

/** Also in the words of the phones' and browsers' file systems. */
export const isDiskFull = (error: unknown): boolean =>
  /SQLITE_FULL|disk is full|ENOSPC|no space left|out of space|QuotaExceeded|ErrorDomain Code=(28|640)\b/i.test(
    String(error),
  );
