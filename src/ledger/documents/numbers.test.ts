import { expect, test } from "vitest";
import { CASH, linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { numberSeries, setNextNumber } from "./numbers";
import { recordSale } from "./sale";

const sell = async (book, date?) =>
  (await recordSale(book, { lines: linesFor(1_00), accountId: CASH, date })).number;
const setNext = (book, next, year = "2026") => setNextNumber(book, { prefix: "INV", year, next });

test("a next number can be put back until it is used, and never to one that was", async () => {
  const book = await newBook();
  await sell(book);
  await setNext(book, 45_800);
  expect(await refusalOf(setNext(book, 1))).toBe("numberTooLow");
  await setNext(book, 9_999);
  expect([await sell(book), await sell(book)]).toEqual(["INV-2026-9999", "INV-2026-10000"]);
  expect((await numberSeries(book, "2026")).find(({ prefix }) => prefix === "INV")).toMatchObject({
    next: 10_001,
    lowest: 10_001,
  });
  expect(await refusalOf(setNext(book, 10_000))).toBe("numberTooLow");
  expect(await refusalOf(setNext(book, 1e9))).toBe("tooLarge");
  expect(await refusalOf(setNext(book, 5, "26"))).toBe("dateInvalid");
  expect(await sell({ ...book, today: "2027-01-01" })).toBe("INV-2027-0001");
});

test("who carries on from an old book is asked where last year's series stood", async () => {
  expect(await sell(await newBook(), "2025-12-20")).toBe("INV-2025-0001");
  const book = await newBook();
  await setNext(book, 458);
  expect(await sell(book)).toBe("INV-2026-0458");
  expect(await refusalOf(sell(book, "2025-12-20"))).toBe("seriesNotContinued");
  await setNext(book, 912, "2025");
  expect(await sell(book, "2025-12-20")).toBe("INV-2025-0912");
});
