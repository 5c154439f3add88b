import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import { barcodeKey } from "./barcode";
import { matchingWords, searchText } from "./search";

const NAMES = [
  "Молоко",
  "Pagès",
  "IŞIK",
  "İncir",
  "Đường",
  "5 kg Rice",
  "Rice flour",
  "ข้าวหอมมะลิ",
  "น้ำปลา",
  "东北大米",
  "100% juice",
  "a_b",
  "axb",
  "Straße",
  "أَرُزّ",
  "ｺｰﾋｰ",
  "चावल",
];

const sqlite = new Sqlite(":memory:");
sqlite.exec("CREATE TABLE items (name TEXT, search TEXT)");
for (const name of NAMES) sqlite.prepare("INSERT INTO items VALUES (?, ?)").run(name, searchText(name));

function found(typed) {
  const { where, params } = matchingWords("search", typed);
  return sqlite.prepare(`SELECT name FROM items WHERE ${where}`).pluck().all(params);
}

test.each([
  ["молоко", "Молоко"],
  ["pages", "Pagès"],
  ["isik", "IŞIK"],
  ["ışık", "IŞIK"],
  ["incir", "İncir"],
  ["duong", "Đường"],
  ["rice 5", "5 kg Rice"],
  ["rice ٥", "5 kg Rice"],
  ["५ rice", "5 kg Rice"],
  ["หอม", "ข้าวหอมมะลิ"],
  ["น้ำ", "น้ำปลา"],
  ["大米", "东北大米"],
  ["%", "100% juice"],
  ["_", "a_b"],
  ["strasse", "Straße"],
  ["ارز", "أَرُزّ"],
  ["コーヒー", "ｺｰﾋｰ"],
  ["चाव", "चावल"],
])("%s finds only %s", (typed, name) => expect(found(typed)).toEqual([name]));

test("blank text finds everything, and quotes are only text", () => {
  expect(found("  ")).toEqual(NAMES);
  expect(found("' OR 1 --")).toEqual([]);
});

test("a UPC label is one barcode with or without its leading zero", () => {
  expect(barcodeKey("042563008123")).toBe(barcodeKey("0042563008123"));
  expect(barcodeKey("0123")).not.toBe(barcodeKey("123"));
});
