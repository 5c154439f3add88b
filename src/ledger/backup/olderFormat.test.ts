import { expect, test, vi } from "vitest";
import { openDatabase } from "@/database/open";
import { SCHEMA_VERSION } from "@/database/version";
import { backupOf, restored, rowsOf } from "../../../tests/support/backups";
import { fillSmallShop } from "../../../tests/support/shops";
import { nodeDriver } from "../../../tools/sqlite/nodeDriver";

// The app as it will be after its next migration.
vi.mock("@/database/migrations", async (original) => {
  const next = `CREATE TABLE greetings (id INTEGER PRIMARY KEY, text TEXT) STRICT;
    INSERT INTO greetings SELECT id, 'Dear ' || name FROM contacts`;
  const MIGRATIONS = [...(await original()).MIGRATIONS, next];
  return { MIGRATIONS, SCHEMA_VERSION: MIGRATIONS.length };
});

test("a backup from an older version is loaded in its own format, and then migrated", async () => {
  const book = { database: await openDatabase(nodeDriver(), SCHEMA_VERSION - 1), today: "2026-03-16" };
  await fillSmallShop(book);
  const database = await restored((await backupOf(book)).text);
  expect(await rowsOf({ database }, "PRAGMA user_version")).toEqual([{ user_version: SCHEMA_VERSION }]);
  expect(await rowsOf({ database }, "SELECT text FROM greetings")).toEqual([
    { text: "Dear Ann Lee" },
    { text: "Dear Mill & Sons" },
  ]);
});
