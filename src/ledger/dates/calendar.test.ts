import { afterAll, describe, expect, test, vi } from "vitest";
import {
  addDays,
  addMonths,
  daysBetween,
  endOfMonth,
  isIsoDate,
  localDateOf,
  localNoonOf,
  postingDate,
} from "./calendar";

afterAll(() => vi.unstubAllEnvs());

// UTC−11 to UTC+14, with clocks that change at midnight (Santiago, Beirut) and by half an hour (Lord Howe).
describe.each([
  ["Pacific/Pago_Pago", -660],
  ["America/New_York", -300],
  ["America/Santiago", -180],
  ["Europe/London", 0],
  ["Asia/Beirut", 120],
  ["Asia/Kathmandu", 345],
  ["Australia/Lord_Howe", 660],
  ["Pacific/Kiritimati", 840],
])("in %s", (zone, januaryOffset) => {
  const moveThere = () => {
    vi.stubEnv("TZ", zone);
    expect(0 - new Date(2026, 0, 5).getTimezoneOffset()).toBe(januaryOffset);
  };

  test("a date is the local one from the day's first minute to its last", () => {
    moveThere();
    expect(localDateOf(new Date(2026, 0, 5, 0, 0))).toBe("2026-01-05");
    expect(localDateOf(new Date(2026, 0, 5, 23, 59))).toBe("2026-01-05");
    expect(addDays("2026-01-05", 30)).toBe("2026-02-04");
  });

  test("every day of a year survives a date picker, and no clock change shifts a count of days", () => {
    moveThere();
    for (let days = 0; days <= 365; days++) {
      const date = addDays("2026-01-01", days);
      expect(localDateOf(localNoonOf(date))).toBe(date);
      expect(daysBetween("2026-01-01", date)).toBe(days);
    }
    expect(addDays("2026-01-01", 365)).toBe("2027-01-01");
  });
});

test("months end where the calendar says", () => {
  expect([endOfMonth("2028-02-10"), addMonths("2026-03-31", -1)]).toEqual(["2028-02-29", "2026-02-28"]);
});

test.each(["2026-02-30", "2026-13-01", "2026-1-5", "05/01/2026", "٢٠٢٦-٠١-٠٥", "2026-01-05T00:00", ""])(
  "%j is not a date",
  (text) => expect(isIsoDate(text)).toBe(false),
);

test("nothing is posted after today", () => {
  expect(postingDate(undefined, "2026-01-05")).toBe("2026-01-05");
  expect(postingDate("2025-12-31", "2026-01-05")).toBe("2025-12-31");
  expect(() => postingDate("2026-01-06", "2026-01-05")).toThrow("dateInFuture");
});
