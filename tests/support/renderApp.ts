import path from "node:path";
import { act, renderRouter } from "expo-router/testing-library";
import { expoFiles } from "@/database/expoFiles";
import { localNoonOf } from "@/ledger/dates/calendar";
import { Shelf } from "@/ledger/backup/shelf";
import { eraseDatabases } from "./expoSqlite";
import { fillSmallShop } from "./shops";

const ROUTES_FOLDER = path.join(__dirname, "../../src/app");
const TODAY = "2026-03-16";

/** Lets queries, effects and short timers run. Timers are fake, so `ms` costs no time. */
export async function settle(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  for (let round = 0; round < 10; round++) await act(() => jest.advanceTimersByTimeAsync(10));
}

/**
 * Starts the whole app at `url`, on a new database that `fill(book)` writes first through the ledger.
 * The `book` that it returns reads and writes that same database.
 */
export async function renderApp(url = "/", fill = fillSmallShop) {
  jest.useFakeTimers({ now: localNoonOf(TODAY) });
  eraseDatabases();
  const shelf = new Shelf(expoFiles);
  const book = { shelf, database: await shelf.open(), today: TODAY };
  await fill(book);
  const app = renderRouter(ROUTES_FOLDER, { initialUrl: url });
  await settle();
  return { book, app };
}
