import { describe, expect, test } from "vitest";
import { openDatabase } from "@/database/open";
import { auditBooks } from "@/ledger/audit/audit";
import { addDays } from "@/ledger/dates/calendar";
import { Refusal } from "@/ledger/refusal";
import { ledgerCalls } from "../../tools/ledger/calls";
import { Dice } from "../../tools/ledger/dice";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { DECK, SET_UP } from "./moves";
import { World } from "./world";

const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 3) }, (_, at) => at + 1);
const STEPS = 500;

class InjectedFault extends Error {}

/** Real SQLite, whose statement number `failAt` fails. */
function faultyDriver() {
  const real = nodeDriver();
  const fault = { failAt: Infinity };
  const counted =
    (call) =>
    async (...statement) => {
      if (statement[0] !== "ROLLBACK" && --fault.failAt === 0) throw new InjectedFault();
      return call(...statement);
    };
  return {
    fault,
    real,
    driver: {
      ...real,
      all: counted(real.all),
      run: counted(real.run),
      insert: counted(real.insert),
      script: counted(real.script),
    },
  };
}

/** One statement that gives every row of every table as text. */
async function dumpStatement(sql) {
  const tables = await sql.all(
    `SELECT t.name, group_concat('"' || c.name || '"') AS columns
     FROM sqlite_schema t, pragma_table_info(t.name) c WHERE t.type = 'table' GROUP BY t.name`,
  );
  const parts = tables.map(
    ({ name, columns }) => `(SELECT json_group_array(json_array(${columns})) FROM ${name})`,
  );
  return `SELECT ${parts.join(" || ")} AS dump`;
}

const succeeded = new Set();

async function simulate(seed) {
  const { driver, real, fault } = faultyDriver();
  const dice = new Dice(seed);
  const world = new World(dice, { database: await openDatabase(driver), today: "2025-12-10" });
  const statement = await dumpStatement(real);
  const dump = async () => (await real.all(statement))[0].dump;

  for (let step = 0; step < STEPS; step++) {
    // The clock mostly moves on, and is now and then set back.
    if (dice.chance(0.1))
      world.book = { ...world.book, today: addDays(world.book.today, dice.between(-3, 9)) };
    // Those that have not succeeded yet get extra turns, so that covering them all does not rest on luck.
    const waiting = DECK.filter((move) => !succeeded.has(move.operation));
    const deck = waiting.length > 0 && dice.chance(0.2) ? waiting : DECK;
    const { operation, input: draw } = step === 0 ? SET_UP : dice.pick(deck);
    const input = await draw(world);
    const book = world.answering();
    const context = `seed ${seed}, step ${step}, ${book.countOrder}: ${JSON.stringify(input)}`;
    const attempt = () =>
      operation(book, input, `token ${step}`).then(
        (result) => ({ result }),
        (error) => ({ error }),
      );
    const before = await dump();

    let outcome;
    for (let position = 1; !outcome || outcome.error instanceof InjectedFault; position++) {
      fault.failAt = position;
      outcome = await attempt();
      fault.failAt = Infinity;
      if (outcome.error)
        expect((await dump()) === before, `${context} left a trace at ${position}`).toBe(true);
    }
    if (outcome.error) {
      expect(outcome.error, `${context}: ${outcome.error.stack}`).toBeInstanceOf(Refusal);
      continue;
    }

    succeeded.add(operation);
    expect(await auditBooks(world.book), context).toEqual([]);
    const after = await dump();
    const again = await attempt();
    expect((await dump()) === after, `${context} was saved twice`).toBe(true);
    if (!again.error) expect(again.result, context).toEqual(outcome.result);
  }
  expect(await real.all("PRAGMA foreign_key_check")).toEqual([]);
}

describe("random operations, each failed at every statement in turn", () => {
  test.each(SEEDS)("seed %i saves nothing by half or twice, and its totals equal its history", simulate);

  test("every operation of the ledger has succeeded in them", async () => {
    const missed = (await ledgerCalls()).filter(
      ({ kind, call }) => kind === "operation" && !succeeded.has(call),
    );
    expect(missed.map(({ name }) => name)).toEqual([]);
  });
});
