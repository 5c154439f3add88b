import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { openDatabase } from "@/database/open";
import { auditBooks } from "@/ledger/audit/audit";
import { replay } from "../../tools/replay/replay";
import { Session } from "../../tools/replay/session";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";

// Each example is a shop's history for the replay. The figures beside it come from a separate model of the rules.
const FOLDER = import.meta.dirname;
const NAMES = readdirSync(FOLDER).flatMap((file) => /^(.+)\.expected\.jsonl$/.exec(file)?.[1] ?? []);

/** Without zeros, which equal a missing figure, and without the order of a list of products. */
function plain(value, name) {
  if (name === "lowStock" || name === "deadStock") return value.toSorted();
  if (value === null || typeof value !== "object") return /^-?0(\.0+)?$/.test(value) ? null : value;
  const parts = Object.entries(value)
    .map(([key, part]) => [key, plain(part, key)])
    .filter(([, part]) => part !== null);
  return parts.length > 0 ? Object.fromEntries(parts) : null;
}

const comparable = ({ line, figures }) => (figures ? { line, ...plain(figures) } : { line, refused: true });

test.each(NAMES)("the worked example %s comes to its figures", async (name) => {
  const session = new Session({ database: await openDatabase(nodeDriver()), today: "2026-01-01" });
  const outcomes = [];
  await replay(session, join(FOLDER, `${name}.jsonl`), (outcome) => outcomes.push(outcome));

  const expected = readFileSync(join(FOLDER, `${name}.expected.jsonl`), "utf8")
    .trim()
    .split("\n");
  expect(outcomes.map(comparable)).toEqual(expected.map((text) => comparable(JSON.parse(text))));
  expect(await auditBooks(session.book)).toEqual([]);
});
