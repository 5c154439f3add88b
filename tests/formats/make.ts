import { openDatabase } from "@/database/open";
import { SCHEMA_VERSION } from "@/database/version";
import { writeBackup } from "@/ledger/backup/write";
import { addDays } from "@/ledger/dates/calendar";
import { Refusal } from "@/ledger/refusal";
import { newBackupAt, quietJob } from "../../tools/backup/files";
import { Dice } from "../../tools/ledger/dice";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { MOVES, SET_UP } from "../simulation/moves";
import { World } from "../simulation/world";

/** Writes the current format's two fixtures, from random operations. Pick a seed that gives every table rows. */
async function main() {
  const name = `tests/formats/version-${SCHEMA_VERSION}`;
  const dice = new Dice(Number(process.argv[2] ?? 1));
  const world = new World(dice, {
    database: await openDatabase(nodeDriver(`${name}.db`)),
    today: "2025-12-10",
  });
  await SET_UP.operation(world.book, await SET_UP.input(world));
  const deck = MOVES.flatMap((move) => Array(move.weight).fill(move));
  for (let step = 0; step < 450; step++) {
    if (step % 10 === 0) world.book = { ...world.book, today: addDays(world.book.today, 2) };
    const { operation, input } = dice.pick(deck);
    await operation(world.book, await input(world)).catch(
      (error) => error instanceof Refusal || Promise.reject(error),
    );
  }
  await writeBackup(world.book, newBackupAt(`${name}.backup.json`), quietJob);
  await world.book.database.read((sql) => sql.script("VACUUM"));
  await world.book.database.close();
}

void main();
