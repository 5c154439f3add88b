import fc from "fast-check";
import { expect, test } from "vitest";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { byMonths, byRows, inRange, inRanges } from "./ranges";
import { appendRows } from "./rows";

/** The keys that each range selects, and the progress that was reported. */
async function cutUp(keys, cutOf, rows) {
  const sql = nodeDriver();
  await sql.script("CREATE TABLE things (key); CREATE INDEX things_by_key ON things (key)");
  await appendRows(
    sql,
    "things",
    "key",
    keys.map((key) => [key]),
  );
  const [pieces, shares] = [[], []];
  await inRanges(
    sql,
    [{ cut: cutOf("things", "key", rows) }],
    (share) => shares.push(share),
    async (_, range) => {
      const found = await sql.all(`SELECT key FROM things WHERE ${inRange("key")} ORDER BY key`, range);
      pieces.push(found.map(({ key }) => key));
    },
  );
  await sql.close();
  return { pieces, shares };
}

test("ranges hold each row once, whatever its number", async () => {
  const key = fc.oneof(fc.integer({ min: -3, max: 9 }), fc.maxSafeInteger());
  for (const keys of fc.sample(fc.array(key, { maxLength: 30 }), { seed: 1, numRuns: 100 }))
    expect((await cutUp(keys, byRows, 2)).pieces.flat()).toEqual(keys.toSorted((a, b) => a - b));
});

test("ranges hold about as many rows each, and progress counts them", async () => {
  expect(await cutUp([1, 2, 3, 3, 500, 9000, 9001], byRows, 1)).toEqual({
    pieces: [[1, 2], [3, 3], [500, 9000], [9001]],
    shares: [0, 0.25, 0.5, 0.75],
  });
});

test("a month is never cut", async () => {
  const dates = ["2025-11-30", "2025-12-01", "2025-12-31", "2026-01-01"];
  expect((await cutUp(dates, byMonths, 1)).pieces).toEqual([dates.slice(0, 3), dates.slice(3)]);
});
