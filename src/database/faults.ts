// The drivers share no error codes, but all of them pass on SQLite's own words.

export const isDamage = (error: unknown): boolean =>
  /disk image is malformed|malformed database schema|not a database|unsupported file format/i.test(
    String(error),
  );

/** The values were at fault, not the disk. */
export const isBadData = (error: unknown): boolean =>
  /constraint failed|cannot store|datatype mismatch|integer overflow|malformed JSON|non-deterministic/i.test(
    String(error),
  );
