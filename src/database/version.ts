/** The format of databases and backups that this app writes. */
export const SCHEMA_VERSION: number = 3;
