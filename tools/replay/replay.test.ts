import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { openDatabase } from "@/database/open";
import { nodeDriver } from "../sqlite/nodeDriver";
import { replay } from "./replay";
import { Session } from "./session";

const folder = mkdtempSync(join(tmpdir(), "ledger-replay-"));
afterAll(() => rmSync(folder, { recursive: true }));

const SETUP = { op: "setup", currency: "EUR", vat: "20", today: "2026-03-02" };

async function outcomesOf(...steps) {
  const file = join(folder, "history.jsonl");
  writeFileSync(file, steps.map((step) => JSON.stringify(step)).join("\r\n"));
  const outcomes = [];
  const session = new Session({ database: await openDatabase(nodeDriver()), today: SETUP.today });
  await replay(session, file, (outcome) => outcomes.push(outcome));
  return outcomes;
}

test("a refused line is reported, and the replay goes on", async () => {
  const lines = [{ text: "Tea", qty: "2", price: "2.50" }];
  expect(
    await outcomesOf(
      SETUP,
      { op: "sale", key: "a", lines },
      { op: "sale", key: "b", account: "Cash", lines },
      { op: "figures", of: ["accounts"] },
    ),
  ).toEqual([
    { line: 2, refused: "customerRequired" },
    { line: 4, figures: { accounts: { Cash: "6.00" } } },
  ]);
});

test.each([
  [{ op: "today", date: "02/03/2026" }, 'Line 2: "02/03/2026" is not a date'],
  [{ op: "barter" }, 'Line 2: "barter" is unknown'],
])("%o ends the replay with its cause", (step, cause) =>
  expect(outcomesOf(SETUP, step)).rejects.toThrow(cause),
);
