import type { Database } from "@/database/database";
import { openDatabase } from "@/database/open";
import { first, type ByteSource, type Driver, type Sql, type SqlValue } from "@/database/sql";
import { SCHEMA_VERSION } from "@/database/version";
import { auditHistory } from "../../audit/audit";
import { setAside, TRIGGERS } from "../../audit/setAside";
import { DamagedBooks, isSoundFile } from "../../audit/soundFile";
import { partOf, type Progress } from "../../progress";
import { kindOfTable, recordOfRow, type Harm } from "../loss";
import { mendBooks } from "../mend";
import { fillScratch } from "../scratch";
import { COUNTERS } from "../tables";
import { copyRows, mend, type Misfit } from "./copyRows";
import { Pages } from "./pages";
import { NUMBERS_SHAPE, shapesOf, type Shape } from "./shapes";
import { Survey } from "./trees";

/** More than a few are no flipped bits, and a guess at them would be invention. */
const MOST_MENDED = 20;

/**
 * Makes sound books in today's format of all that can be read in a damaged file, which is not changed. What is
 * missing or was mended is noted in them. `newScratch` gives an empty database, in place of the last that it gave. A file
 * that holds nothing recognisable is rejected with `DamagedBooks`.
 */
export async function salvage(
  file: ByteSource,
  newScratch: () => Promise<Driver>,
  report: Progress,
  businessId?: string,
): Promise<Database> {
  const pages = await Pages.of(file);
  const survey = new Survey(pages);
  const roots = await survey.roots();
  const tableNames = [...roots].filter(([, { isTable }]) => isTable).map(([name]) => name);
  const { driver, version, shapes } = await scratchThatFits(tableNames, pages.statedVersion, newScratch);

  try {
    const trees = await survey.trees(shapes, roots, partOf(report, 0, 0.1));
    const allPages = [...trees.values()].reduce((sum, tree) => sum + tree.pages.length, 0) || 1;
    const harm: Harm = { missing: [], records: [] };
    const note = (shape: Shape, row: SqlValue[]): void => {
      const values = Object.fromEntries(shape.columns.map(({ name }, at) => [name, row[at]]));
      const record = recordOfRow(shape.name, values);
      if (record) harm.records.push(record);
      else harm.missing.push(shape.name);
    };

    await fillScratch(driver, async (sql) => {
      const putTriggersBack = await setAside(sql, TRIGGERS);
      // Unique indexes are rules, and stay.
      const putIndexesBack = await setAside(sql, "sql GLOB 'CREATE INDEX*'");
      const misfits: Misfit[] = [];
      let done = 0;
      for (const [shape, tree] of trees) {
        if (shape.name === COUNTERS.name) await sql.run(`DELETE FROM ${COUNTERS.name}`);
        const share = partOf(
          partOf(report, 0.1, 0.6),
          done / allPages,
          (done += tree.pages.length) / allPages,
        );
        const copied = await copyRows(sql, survey, shape, tree, share);
        // Rows that follow from history, or mean nothing to the owner, are not worth a guess.
        const matters = kindOfTable(shape.name) !== null;
        if (!copied.isWhole || (!matters && copied.misfits.length > 0)) harm.missing.push(shape.name);
        if (!matters) continue;
        copied.altered.forEach((row) => note(shape, row));
        misfits.push(...copied.misfits.slice(0, MOST_MENDED + 1));
      }
      if (!(await holdsAnything(sql))) throw new DamagedBooks();
      await putIndexesBack(partOf(report, 0.6, 0.7));

      for (const [at, misfit] of misfits.entries()) {
        report(0.7);
        // The audit knows only today's format.
        const countFaults = async (): Promise<number> =>
          version === SCHEMA_VERSION
            ? (await auditHistory(sql)).reduce((sum, { count }) => sum + count, 0)
            : 0;
        const row = at < MOST_MENDED ? await mend(sql, misfit, countFaults) : undefined;
        if (row) note(misfit.shape, row);
        else harm.missing.push(misfit.shape.name);
      }
      await putTriggersBack();
    });

    if (harm.missing.includes("documents"))
      harm.numbers = await survey.rowsFrom(roots.get(NUMBERS_SHAPE.name)?.page ?? 0, NUMBERS_SHAPE);

    const database = await openDatabase(driver, { report: partOf(report, 0.7, 0.8) });
    await mendBooks(database, harm, partOf(report, 0.8, 0.95), businessId);
    if (!(await database.read((sql) => isSoundFile(sql, partOf(report, 0.95, 1))))) throw new DamagedBooks();
    return database;
  } catch (error) {
    await driver.close().catch(() => undefined);
    throw error;
  }
}

async function holdsAnything(sql: Sql): Promise<boolean> {
  const tables = ["business", "accounts", "contacts", "products", "documents"];
  return !!(await first(
    sql,
    `${tables.map((table) => `SELECT 1 FROM ${table}`).join(" UNION ALL ")} LIMIT 1`,
  ));
}

interface Scratch {
  driver: Driver;
  version: number;
  shapes: Shape[];
}

/** The version in the file's header may be what is damaged, so its tables have the last word. */
async function scratchThatFits(
  tableNames: readonly string[],
  stated: number,
  newScratch: () => Promise<Driver>,
): Promise<Scratch> {
  async function scratchOf(version: number): Promise<Scratch & { strangers: number }> {
    const driver = await newScratch();
    const shapes = await (await openDatabase(driver, { version })).read(shapesOf);
    const strangers = tableNames.filter((name) => !shapes.some((shape) => shape.name === name)).length;
    return { driver, version, shapes, strangers };
  }

  const known = Array.from({ length: SCHEMA_VERSION }, (_, at) => SCHEMA_VERSION - at);
  let best = { version: SCHEMA_VERSION, strangers: Infinity };
  for (const version of new Set([...known.filter((each) => each === stated), ...known])) {
    const scratch = await scratchOf(version);
    if (scratch.strangers === 0) return scratch;
    if (scratch.strangers < best.strangers) best = scratch;
    await scratch.driver.close();
  }
  // Some names are themselves damaged.
  return scratchOf(best.version);
}
