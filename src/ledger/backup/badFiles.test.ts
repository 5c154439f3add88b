import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { backupOf, busyBook, contentsOf, restored } from "../../../tests/support/backups";
import { fillSmallShop } from "../../../tests/support/shops";
import { nodeDriver } from "../../../tools/sqlite/nodeDriver";
import { openDatabase } from "@/database/open";
import { BadBackup } from "./format";
import { unwrap } from "./read";

const problemOf = (content) =>
  restored(content).then(
    () => "restored",
    (error) => (error instanceof BadBackup ? error.problem : Promise.reject(error)),
  );

/** Changes the lines of one table, from its heading to its end. */
const inTable = (text, table, edit) => text.replace(new RegExp(`^"${table}":[^]*?^\\]\\},?\\n`, "m"), edit);

describe("a small shop's backup", () => {
  let good, contents;
  beforeAll(async () => {
    const book = { database: await openDatabase(nodeDriver()), today: "2026-03-16" };
    await fillSmallShop(book);
    good = (await backupOf(book)).text;
    contents = await contentsOf(book.database);
  });

  test.each([
    ["empty", "nothing", () => ""],
    ["notJson", "a photo", () => Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70])],
    ["otherJson", "another app's JSON", () => '{"schemaVersion":9,"tables":{}}'],
    ["otherJson", "a million brackets", () => "[".repeat(1e6)],
    ["newer", "a newer version", () => good.replace(/"schemaVersion":\d+/, '"schemaVersion":99')],
    ["truncated", "its first half", () => good.slice(0, good.length / 2)],
    ["truncated", "its first bytes", () => good.slice(0, 12)],
    ["reformatted", "re-indented", () => JSON.stringify(JSON.parse(good), null, 2)],
    ["reformatted", "minified", () => JSON.stringify(JSON.parse(good))],
    [
      "reformatted",
      "its keys reversed",
      () => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(good)).reverse())),
    ],
    ["tooDeep", "a nested value", () => good.replace('"Ann Lee"', "[".repeat(1e5) + "]".repeat(1e5))],
    ["tooDeep", "an endless line", () => good.replace("Ann Lee", "x".repeat(7e7))],
    ["missingTable", "no payments table", () => inTable(good, "payments", "")],
    [
      "damaged",
      "text for an amount",
      () => inTable(good, "payments", (rows) => rows.replace("5000", '"lots"')),
    ],
    ["damaged", "a fraction", () => inTable(good, "payments", (rows) => rows.replace("5000", "50.5"))],
    ["damaged", "an unknown column", () => good.replace('"sale_price"', '"price"')],
    [
      "brokenReference",
      "a contact gone",
      () => inTable(good, "contacts", (rows) => rows.replace(/^\[1,.*\n/m, "")),
    ],
    [
      "wrongTotals",
      "a changed balance",
      () => inTable(good, "contact_balances", (rows) => rows.replace("15000", "1")),
    ],
    [
      "wrongTotals",
      "a changed price",
      () => inTable(good, "document_lines", (rows) => rows.replace("10000", "9000")),
    ],
    ["changed", "a changed name", () => good.replace("Ann Lee", "Ann Lea")],
  ])("is refused as %s: %s", async (problem, _, damage) => {
    expect(await problemOf(damage())).toBe(problem);
  });

  test.each([
    ["a byte-order mark", () => `\ufeff${good}`],
    ["Windows line ends", () => good.replaceAll("\n", "\r\n")],
    ["no last line end", () => good.trimEnd()],
    ["indented lines and blank ones", () => good.replaceAll("\n", " \n\n\t")],
  ])("restores the same with %s", async (_, vary) => {
    expect(await contentsOf(await restored(vary()))).toEqual(contents);
  });

  test("a file past the limit is refused unread", async () => {
    await expect(
      unwrap({ size: 4e9 + 1, arrive: expect.unreachable, read: expect.unreachable }),
    ).rejects.toThrow("tooLarge");
  });
});

test("a backup that is cut, flipped, reordered or changed is refused, or restores to the very same books", async () => {
  const book = await busyBook(4, 120);
  const good = (await backupOf(book)).text;
  const contents = await contentsOf(book.database);
  const bytes = Buffer.from(good);
  const lines = good.split("\n");
  const values = [...good.matchAll(/(?<=[[,])(-?\d+|null|"[^"\n]*")(?=[\],])/g)];
  const within = (list) => fc.noBias(fc.nat(list.length - 1));

  const damage = fc.oneof(
    within(bytes).map((at) => bytes.subarray(0, at)),
    fc
      .tuple(within(bytes), fc.nat(500))
      .map(([at, gap]) => Buffer.concat([bytes.subarray(0, at), bytes.subarray(at + gap)])),
    fc.tuple(within(bytes), fc.nat(7)).map(([at, bit]) => bytes.with(at, bytes[at] ^ (1 << bit))),
    fc
      .tuple(within(lines), within(lines))
      .map(([a, b]) => lines.with(a, lines[b]).with(b, lines[a]).join("\n")),
    fc
      .tuple(within(lines), fc.nat(2))
      .map(([at, times]) => lines.toSpliced(at, 1, ...Array(times).fill(lines[at])).join("\n")),
    fc
      .tuple(fc.constantFrom(...values), fc.oneof(fc.maxSafeInteger(), fc.nat(9), fc.jsonValue()))
      .map(
        ([old, value]) =>
          good.slice(0, old.index) + JSON.stringify(value) + good.slice(old.index + old[0].length),
      ),
  );
  await fc.assert(
    fc.asyncProperty(damage, async (content) => {
      const outcome = await restored(content).catch((error) => error);
      if (outcome instanceof Error) expect(outcome, outcome.stack).toBeInstanceOf(BadBackup);
      else expect(await contentsOf(outcome)).toEqual(contents);
    }),
    { seed: 1, numRuns: Number(process.env.DAMAGE_RUNS ?? 300), endOnFailure: true },
  );
});
