import { expect, test } from "vitest";
import { openWorkbook, readSheet } from "@/ledger/import/workbook/workbook";
import { finish } from "@/ledger/import/work";
import { refusalOf } from "../../tests/support/book";
import { contacts, products, suppliers, withoutRows } from "../../tests/support/importing";
import { workbookOf } from "../../tests/support/workbook";

const sheetOf = (rows, options?) => workbookOf({ Sheet1: rows }, options);
const withSheetXml = (xml) => sheetOf([], { parts: { "xl/worksheets/sheet0.xml": xml } });

test("a number is a number, whatever the country and the text beside it", async () => {
  const rows = [["Name", "Price", "Stock"], ["Tea & Co", 0.1 + 0.2, 1.125], [], ["Oil", "4,50", "1.250"]];
  expect(await products(sheetOf(rows), { country: "DE" })).toEqual([
    { row: 2, name: "Tea & Co", salePrice: "0.30", stock: "1.125" },
    { row: 4, name: "Oil", salePrice: "4.50", stock: "1250" },
  ]);
});

test.each([
  ["VAT", [0.055, 10], { vat: "5.5" }],
  ["VAT", 0.19, { vat: "19" }],
  ["Barcode", 4006381333931, { barcode: "4006381333931" }],
  ["Barcode", [42563008123, "0000000000000"], { barcode: "0042563008123" }],
  ["Barcode", 1234567890123456, "the spreadsheet shortened this"],
  ["Price", [10 / 1.19, '#,##0.00\\ "€"'], { salePrice: "8.40" }],
  ["Price", 10 / 1.19, "too many decimals"],
  ["Price", [5, "[$£-809]#,##0.00"], "“5 £” is not in EUR"],
  ["Price", { xml: 't="e"><f>1/0</f><v>#DIV/0!</v>' }, "“#DIV/0!” is not a number"],
  ["Price", { xml: "><f>C2*2</f>" }, "“=C2*2” is not a number"],
  ["Price", { xml: "><f>C2*2</f><v>3</v>" }, { salePrice: "3.00" }],
  ["Price", { xml: 't="str"><f>IF(C2,1,"")</f><v></v>' }, {}],
  ["Price", [46095, 14], "“2026-03-14” is not a number"],
  ["Stock", [12, '""0.00" pcs"'], { stock: "12" }],
  [
    "Category",
    { xml: 't="inlineStr"><is><r><t>緑</t></r><r><t>茶_x0021_</t></r><rPh><t>リョクチャ</t></rPh></is>' },
    { category: "緑茶!" },
  ],
])("%s holding %j", async (heading, cell, read) => {
  expect(
    withoutRows(
      await products(
        sheetOf([
          ["Name", heading],
          ["Tea", cell],
        ]),
      ),
    ),
  ).toEqual([
    typeof read === "string" ? { problem: expect.stringContaining(read) } : { name: "Tea", ...read },
  ]);
});

test("dates are read in both of a spreadsheet's calendars", async () => {
  const dueOf = async (cell, options?) =>
    (
      await contacts(
        sheetOf(
          [
            ["Name", "Due"],
            ["Al", cell],
          ],
          options,
        ),
      )
    )[0].due;
  expect(await dueOf([46095.9, 14])).toBe("2026-03-14");
  expect(await dueOf([46095 - 1462, "d\\-mmm\\-yy"], { date1904: true })).toBe("2026-03-14");
});

test("Dr and Cr in a cell's format give a balance its side", async () => {
  const file = sheetOf([
    ["Name", "Balance"],
    ["Al", [10, '""0.00" Dr"']],
    ["Bea", [7, '""0.00" Cr"']],
  ]);
  expect((await contacts(file)).map(({ balance }) => balance)).toEqual(["10.00", "-7.00"]);
  expect((await suppliers(file)).map(({ balance }) => balance)).toEqual(["-10.00", "7.00"]);
});

test("the sheet with the most known headings is read, unless another is chosen", async () => {
  const file = workbookOf(
    {
      Old: [
        ["Name", "Price", "Stock"],
        ["Gone", 1, 1],
      ],
      Notes: [["Description"], ["Our list"]],
      Items: [
        ["Name", "Price"],
        ["Tea", 2],
      ],
    },
    { hidden: ["Old"] },
  );
  expect(await products(file)).toEqual([{ row: 2, name: "Tea", salePrice: "2.00" }]);
  expect(await products(file, { sheet: 0 })).toEqual([{ row: 2, name: "Our list" }]);
});

test("cells without references, under a prefix, are read in order", async () => {
  const row = (...texts) =>
    `<x:row>${texts.map((text) => `<x:c t="str"><x:v>${text}</x:v></x:c>`).join("")}</x:row>`;
  expect(
    await products(withSheetXml(`<x:sheetData>${row("Name", "SKU")}${row("Tea", "T1")}</x:sheetData>`)),
  ).toEqual([{ row: 2, name: "Tea", sku: "T1" }]);
});

test("a long sheet is read whole, in many small steps", () => {
  const rows = Array.from({ length: 3000 }, (_, at) => [`ข้าว ${at}`, `é${at}`]);
  const workbook = finish(openWorkbook(sheetOf(rows)));
  expect(finish(readSheet(workbook, 0)).rows).toEqual(rows);
  expect([...readSheet(workbook, 0)].length).toBeGreaterThan(60);
});

function declaring(bytes, size) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(size, copy.lastIndexOf("PK\x01\x02", undefined, "latin1") + 24);
  return copy;
}

const NOISE = Array.from({ length: 60_000 }, (_, at) => at ** 3).join("");
const GOOD = sheetOf([["Name"], ["Tea"]]);

test.each([
  [
    "workbookTooLarge",
    "declared too large",
    declaring(sheetOf([["Name"]], { parts: { "xl/more.xml": NOISE } }), 100_000_001),
  ],
  [
    "csvTooManyColumns",
    "a cell in the last column",
    withSheetXml('<row r="1"><c r="XFD1"><v>1</v></c></row>'),
  ],
  [
    "csvTooManyRows",
    "a cell in the last row",
    withSheetXml('<row r="1048576"><c r="A1048576"><v>1</v></c></row>'),
  ],
  ["csvUnreadable", "nested without end", withSheetXml("<a>".repeat(1000))],
  ["csvUnreadable", "one endless cell", withSheetXml(`<row><c><v>${"1".repeat(2_000_000)}</v></c></row>`)],
  ["csvUnreadable", "a sheet cut short", withSheetXml('<sheetData><row><c t="str"><v>Name</v></c></row>')],
  ["csvUnreadable", "a file cut short", GOOD.subarray(0, GOOD.length - 200)],
  ["csvUnreadable", "another kind of archive", sheetOf([], { parts: { "xl/workbook.xml": "<a/>" } })],
  ["csvEmpty", "an empty sheet", sheetOf([])],
])("%s: %s", async (code, _, bytes) => expect(await refusalOf(products(bytes))).toBe(code));
