import type { Progress } from "@/ledger/progress";
import type { Sql } from "../sql";
import { VERSION_1 } from "./version1";
import { VERSION_2 } from "./version2";
import { toVersion3 } from "./version3";

type Migration = (sql: Sql, report: Progress) => Promise<void>;

const scripted =
  (script: string): Migration =>
  (sql) =>
    sql.script(script);

/** The one at n takes a database from format version n to n + 1. A released one never changes. */
export const MIGRATIONS: readonly Migration[] = [scripted(VERSION_1), scripted(VERSION_2), toVersion3];
