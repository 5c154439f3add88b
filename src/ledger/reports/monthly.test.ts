import { expect, test } from "vitest";
import { CASH, linesFor, newBook } from "../../../tests/support/book";
import { cancelDocument } from "../documents/cancel";
import { recordSale } from "../documents/sale";
import { yearsWithFigures } from "./monthly";

test("the years offered are those with figures, latest first", async () => {
  const book = await newBook();
  expect(await yearsWithFigures(book)).toEqual([]);
  const sell = (date) => recordSale(book, { date, accountId: CASH, lines: linesFor(100) });
  for (const date of ["2021-01-01", "2021-12-31", "2025-12-31", "2026-01-01"]) await sell(date);
  await cancelDocument(book, { id: (await sell("2023-06-01")).id, refundAccountId: CASH });
  expect(await yearsWithFigures(book)).toEqual(["2026", "2025", "2021"]);
});
