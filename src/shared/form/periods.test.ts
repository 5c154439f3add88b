import { expect, test } from "vitest";
import { namedPeriod } from "./periods";

test.each([
  ["thisMonth", "2026-03-31", "2026-03-01", "2026-03-31"],
  ["lastMonth", "2026-03-31", "2026-02-01", "2026-02-28"],
  ["lastMonth", "2026-01-05", "2025-12-01", "2025-12-31"],
  ["last90Days", "2026-03-31", "2026-01-01", "2026-03-31"],
  ["thisYear", "2026-03-16", "2026-01-01", "2026-03-16"],
  ["lastYear", "2026-03-16", "2025-01-01", "2025-12-31"],
])("%s on %s is %s to %s", (name, today, from, to) => expect(namedPeriod(name, today)).toEqual({ from, to }));
