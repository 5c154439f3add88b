import { join } from "node:path";
import { expect, test } from "vitest";
import { scratchFolder } from "../../../../tests/support/backups";
import { backupAt } from "../../../../tools/backup/files";
import { Dice } from "../../../../tools/ledger/dice";
import { nodeDriver } from "../../../../tools/sqlite/nodeDriver";
import { rowOf } from "./guesses";
import { Pages } from "./pages";
import { shapesOf } from "./shapes";
import { Survey } from "./trees";

test.each([1024, 4096])(
  "a sound file with pages of %i reads exactly as SQLite reads it, however it was churned",
  async (size) => {
    const path = join(scratchFolder(), "churned.db");
    const sql = nodeDriver(path);
    await sql.script(`PRAGMA page_size = ${size}; BEGIN;
    CREATE TABLE plain (id INTEGER PRIMARY KEY, note TEXT, n INTEGER) STRICT;
    CREATE TABLE keyed (note TEXT, n INTEGER, id INTEGER PRIMARY KEY) STRICT, WITHOUT ROWID`);
    const dice = new Dice(size);
    // Rows that change by a byte or two leave fragments, and long ones run on to other pages.
    for (let step = 0; step < 60_000; step++) {
      const length = dice.chance(0.01) ? dice.between(200, 9000) : dice.between(0, 9);
      const n = dice.pick([
        null,
        0,
        1,
        -1,
        300,
        -70_000,
        2 ** 31,
        -(2 ** 47),
        Number.MAX_SAFE_INTEGER,
        -Number.MAX_SAFE_INTEGER,
      ]);
      const [table, id] = [dice.pick(["plain", "keyed"]), dice.between(1, 8000)];
      if (dice.chance(0.1)) await sql.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
      else
        await sql.run(`REPLACE INTO ${table} (id, note, n) VALUES (?, ?, ?)`, [
          id,
          `é${"x".repeat(length)}`,
          n,
        ]);
    }
    await sql.run("COMMIT");

    const survey = new Survey(await Pages.of(backupAt(path)));
    const trees = await survey.trees(await shapesOf(sql), await survey.roots(), () => undefined);
    expect(trees.size).toBe(2);
    for (const [shape, { pages }] of trees) {
      const rows = [];
      for (const page of pages) rows.push(...(await survey.cellsOf(page)).map((cell) => rowOf(shape, cell)));
      const stored = await sql.all(`SELECT id, note, n FROM ${shape.name} ORDER BY id`);
      expect(rows.sort(([a], [b]) => a - b)).toEqual(stored.map(Object.values));
    }
    await sql.close();
  },
);
