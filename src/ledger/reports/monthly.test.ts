import { expect, test } from "vitest";
import { monthsOf } from "./monthly";

test("a period's months take in both its ends, and are at most two years", () => {
  expect(monthsOf({ from: "2025-12-31", to: "2026-03-31" })).toEqual([
    "2025-12",
    "2026-01",
    "2026-02",
    "2026-03",
  ]);
  expect(monthsOf({ from: "1000-01-01", to: "2026-03-01" })).toHaveLength(24);
});
