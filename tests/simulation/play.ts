import type { Database } from "@/database/database";
import type { Book } from "@/ledger/book";
import { addDays } from "@/ledger/dates/calendar";
import { Refusal } from "@/ledger/refusal";
import { Dice } from "../../tools/ledger/dice";
import { DECK, SET_UP } from "./moves";
import { World } from "./world";

/** Fills an empty database by random operations, over a day for every four of them. */
export async function playMoves(database: Database, seed: number, steps: number): Promise<Book> {
  const dice = new Dice(seed);
  const world = new World(dice, { database, today: "2025-12-10" });
  for (let step = 0; step < steps; step++) {
    if (dice.chance(0.1))
      world.book = { ...world.book, today: addDays(world.book.today, dice.between(1, 4)) };
    const { operation, input } = step === 0 ? SET_UP : dice.pick(DECK);
    await operation(world.answering(), await input(world)).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
  }
  return world.book;
}
