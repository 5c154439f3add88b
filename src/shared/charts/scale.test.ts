import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "@/ledger/dates/calendar";
import { evenPoints, floorOf, MOST_POINTS, scaleOf } from "./scale";

test("a value holds over the days on which nothing changed", () => {
  const points = [
    { date: "2026-01-30", value: 5 },
    { date: "2026-02-02", value: -1 },
  ];
  expect(evenPoints(points).map(({ value }) => value)).toEqual([5, 5, 5, -1]);
});

test("any history is drawn with few points, ends on its last value and fits its grid", () => {
  const changes = fc.array(fc.tuple(fc.nat(400), fc.integer({ min: -1e14, max: 1e14 })), {
    minLength: 1,
    maxLength: 200,
  });
  fc.assert(
    fc.property(changes, (steps) => {
      let date = "2016-01-01";
      const points = steps.map(([days, value]) => ({ date: (date = addDays(date, days)), value }));
      const drawn = evenPoints(points);
      expect(drawn.length).toBeGreaterThanOrEqual(2);
      expect(drawn.length).toBeLessThanOrEqual(MOST_POINTS);
      expect(drawn.at(-1)).toEqual(points.at(-1));
      const { step, above, below } = scaleOf(drawn.map(({ value }) => value));
      expect(drawn.every(({ value }) => value / step <= above + 1e-9 && -value / step <= below + 1e-9)).toBe(
        true,
      );
    }),
    { seed: 1 },
  );
});

test("a line's change takes most of its height, and zero stays in view where it is near", () => {
  const [low, high] = [9_000_000_00, 9_303_000_00];
  expect((high - low) / (high - floorOf([low, high]))).toBeGreaterThan(0.8);
  expect([floorOf([5, 5]), floorOf([1, 100]), floorOf([-7, 3])]).toEqual([0, 0, 0]);
});
