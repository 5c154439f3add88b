import { expect, test } from "vitest";
import { Evidence, spellingIn, spellingOf } from "./spelling";

function fileOf({ amounts = [], otherNumbers = [], dates = [] }) {
  const evidence = new Evidence();
  for (const text of amounts) evidence.addNumber(text, true);
  for (const text of otherNumbers) evidence.addNumber(text, false);
  for (const text of dates) evidence.addDate(text);
  return evidence;
}

test("the owner is asked about prices that only a quantity speaks for, and has the last word", () => {
  const file = fileOf({ amounts: ["15.000", "8.000"], otherNumbers: ["2.5"] });
  expect(spellingOf(file, spellingIn("ID"), 2).possible.decimalSigns).toEqual([",", "."]);
  expect(spellingOf(file, spellingIn("ID"), 2, { decimalSign: "." }).decimalSign).toBe(".");
});

test("what the prices give away is not asked, and no earlier choice overrides it", () => {
  const file = fileOf({ amounts: ["15.000", "4,50", "0,99"] });
  expect(spellingOf(file, spellingIn("US"), 2, { decimalSign: "." })).toMatchObject({
    decimalSign: ",",
    possible: { decimalSigns: [","] },
  });
});

test("a date that may start with its year is asked about only where dates are written so", () => {
  const file = fileOf({ dates: ["13/02/26"] });
  expect(spellingOf(file, spellingIn("LT"), 2).possible.dateOrders).toEqual([
    "yearFirst",
    "dayFirst",
    "monthFirst",
  ]);
  expect(spellingOf(file, spellingIn("LT"), 2, { dateOrder: "dayFirst" }).dateOrder).toBe("dayFirst");
  expect(spellingOf(file, spellingIn("GB"), 2).possible.dateOrders).toEqual(["dayFirst"]);
});
