import { expect, test } from "vitest";
import { monthsIn, namedPeriod, periodAfter } from "./periods";

test.each([
  ["thisMonth", "2026-03-31", "2026-03-01", "2026-03-31"],
  ["lastMonth", "2026-03-31", "2026-02-01", "2026-02-28"],
  ["lastMonth", "2026-01-05", "2025-12-01", "2025-12-31"],
  ["last90Days", "2026-03-31", "2026-01-01", "2026-03-31"],
  ["last12Months", "2026-03-16", "2025-04-01", "2026-03-16"],
  ["thisQuarter", "2026-03-31", "2026-01-01", "2026-03-31"],
  ["lastQuarter", "2026-03-31", "2025-10-01", "2025-12-31"],
  ["thisYear", "2026-03-16", "2026-01-01", "2026-03-16"],
  ["lastYear", "2026-03-16", "2025-01-01", "2025-12-31"],
])("%s on %s is %s to %s", (name, today, from, to) => expect(namedPeriod(name, today)).toEqual({ from, to }));

test.each([
  ["thisYear", 4, "2025-04-01", "2026-03-16"],
  ["lastYear", 4, "2024-04-01", "2025-03-31"],
  ["thisYear", 3, "2026-03-01", "2026-03-16"],
  ["lastYear", 3, "2025-03-01", "2026-02-28"],
  ["lastQuarter", 2, "2025-11-01", "2026-01-31"],
  ["thisQuarter", 12, "2026-03-01", "2026-03-16"],
])("%s of a year that starts in month %i is %s to %s", (name, month, from, to) =>
  expect(namedPeriod(name, "2026-03-16", month)).toEqual({ from, to }),
);

test("steps keep a period's length, and stop at the one that is running", () => {
  const today = "2026-05-10";
  const step = (period, months) => periodAfter(period, months, today, today);
  const earlier = step(namedPeriod("thisQuarter", today), -3);
  expect([earlier, monthsIn(earlier)]).toEqual([{ from: "2026-01-01", to: "2026-03-31" }, 3]);
  expect(step(earlier, 3)).toEqual({ from: "2026-04-01", to: today });
  expect(step(step(earlier, 3), 3)).toBeNull();
  expect(monthsIn({ from: "2026-01-02", to: "2026-03-31" })).toBeNull();
});
