import { expect, test, vi } from "vitest";
import { dateFormat, numberFormat } from "./intl";

test("a country that the language has no data for is dropped, and the language kept", () => {
  expect(dateFormat("es-QA", { month: "long" }).format(new Date("2026-01-01"))).toBe("enero");
  expect(numberFormat("de-QA").format(1.5)).toBe("1,5");
});

test("both ask for the matcher with which Hermes on Android does that too", () => {
  const constructors = ["DateTimeFormat", "NumberFormat"].map((name) => {
    const Real = Intl[name];
    return vi.spyOn(Intl, name).mockImplementation(function (locale, options) {
      return new Real(locale, options);
    });
  });
  dateFormat("ne-QA");
  numberFormat("ne-QA");
  expect(constructors.map(({ mock }) => mock.lastCall[1].localeMatcher)).toEqual(["lookup", "lookup"]);
  vi.restoreAllMocks();
});
