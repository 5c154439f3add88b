import { expect, test } from "vitest";
import { spellingIn, spellingOf } from "./spelling";

const evidence = (amounts, otherNumbers) => ({ amounts, otherNumbers, amountsAreWhole: false, dates: [] });

test("the owner is asked about prices that only a quantity speaks for, and has the last word", () => {
  const file = evidence(["15.000", "8.000"], ["2.5"]);
  expect(spellingOf(file, spellingIn("ID"))).toMatchObject({ decimalSign: ".", assumed: ["decimalSign"] });
  expect(spellingOf(file, spellingIn("ID"), { decimalSign: "," }).decimalSign).toBe(",");
});

test("what the prices give away is not asked, and no earlier choice overrides it", () => {
  expect(spellingOf(evidence(["15.000", "4,50"], []), spellingIn("US"), { decimalSign: "." })).toMatchObject({
    decimalSign: ",",
    assumed: [],
  });
});
