import { expect, test } from "vitest";
import { spellingIn, spellingOf } from "./spelling";

const fileOf = (cells) => ({ amounts: [], otherNumbers: [], amountsAreWhole: false, dates: [], ...cells });

test("the owner is asked about prices that only a quantity speaks for, and has the last word", () => {
  const file = fileOf({ amounts: ["15.000", "8.000"], otherNumbers: ["2.5"] });
  expect(spellingOf(file, spellingIn("ID")).possible.decimalSigns).toEqual([".", ","]);
  expect(spellingOf(file, spellingIn("ID"), { decimalSign: "," }).decimalSign).toBe(",");
});

test("what the prices give away is not asked, and no earlier choice overrides it", () => {
  const file = fileOf({ amounts: ["15.000", "4,50"] });
  expect(spellingOf(file, spellingIn("US"), { decimalSign: "." })).toMatchObject({
    decimalSign: ",",
    possible: { decimalSigns: [","] },
  });
});

test("a date that may start with its year is asked about only where dates are written so", () => {
  const file = fileOf({ dates: ["13/02/26"] });
  expect(spellingOf(file, spellingIn("LT")).possible.dateOrders).toEqual([
    "yearFirst",
    "dayFirst",
    "monthFirst",
  ]);
  expect(spellingOf(file, spellingIn("LT"), { dateOrder: "dayFirst" }).dateOrder).toBe("dayFirst");
  expect(spellingOf(file, spellingIn("GB")).possible.dateOrders).toEqual(["dayFirst"]);
});
