import { BUSINESS_SCHEMA } from "./schema/business";

/** Entry n takes a database from format version n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [[BUSINESS_SCHEMA].join("\n")];

export const SCHEMA_VERSION = MIGRATIONS.length;
