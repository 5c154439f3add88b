import { createMultibyteEncoder } from "@exodus/bytes/multi-byte.js";
import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import { readCsv } from "@/ledger/import/csv";
import { finish } from "@/ledger/import/work";
import { refusalOf } from "../../tests/support/book";
import { contacts, products, withoutRows } from "../../tests/support/importing";

describe("a file reads the same however it was saved", () => {
  const EXPECTED = [
    { name: "Pêches séchées à l’ancienne", salePrice: "1250.50", stock: "2" },
    { name: "Gelée de mûres, sucrée", salePrice: "3.00", stock: "0.25" },
  ];
  const CLEAN = 'Name,Price,Stock\nPêches séchées à l’ancienne,1250.50,2\n"Gelée de mûres, sucrée",3,0.25\n';
  const EXCEL =
    "Name;Price;Stock\r\nPêches séchées à l’ancienne;1.250,50 €;2\r\nGelée de mûres, sucrée;3,00 €;0,250\r\n";

  test.each([
    ["clean", CLEAN],
    ["semicolons and decimal commas", EXCEL],
    ["Windows-1252", createSinglebyteEncoder("windows-1252")(EXCEL)],
    ["UTF-16 with tabs", Buffer.from(`\ufeff${EXCEL.replaceAll(";", "\t")}`, "utf16le")],
    ["a byte-order mark and a separator line", `\ufeffsep=;\r\n${EXCEL}`],
    ["old Mac line ends", CLEAN.replaceAll("\n", "\r")],
    ["a title with commas, and empty rows", `Stock, prices, March\n\n;;\n${EXCEL};;\n \n`],
    ["a title that is also a heading", `Product\n${CLEAN}`],
    ["headings repeated on a second page", `${CLEAN}Name,Price,Stock\n`],
    [
      "other case, spaces and brackets",
      CLEAN.replace("Name,Price,Stock", " ITEM_NAME ,price (€),In Stock [Shop]"),
    ],
    ["German headings", EXCEL.replace("Name;Price;Stock", "Bezeichnung;VK-Preis;Lagerbestand")],
    ["a space after each comma", CLEAN.replace('\n"Gel', '\n "Gel').replace(/,(?=[\dPS])/g, ", ")],
    ["16,384 columns", CLEAN.replaceAll("\n", `${",".repeat(16_381)}\n`)],
    ["a separator after every row but the headings", CLEAN.replace(/(\d)\n/g, "$1,\n")],
    ["a stray NUL", CLEAN.replace("Pêches", "Pêches\0")],
    ["a spreadsheet's million empty rows", CLEAN + ",,\n".repeat(200_000)],
  ])("%s", async (_, content) => expect(withoutRows(await products(content))).toEqual(EXPECTED));

  test.each(["Café", "Baker’s", "米"])(
    "%s is kept among plain English in UTF-8 without a mark",
    async (name) => {
      const plain = Array.from({ length: 40 }, (_, at) => `Item number ${at} of the shop,1.50\n`).join("");
      expect((await products(`Name,Price\n${name},1\n${plain}`))[0].name).toBe(name);
    },
  );

  test("an accent far down a plain file is kept", async () => {
    const plain = Array.from({ length: 4000 }, (_, at) => `Plain item ${at}\n`).join("");
    expect((await products(`Name\n${plain}Café\n`)).at(-1)).toEqual({ row: 4002, name: "Café" });
  });
});

test("the surer heading takes a field, and unknown columns are left alone", async () => {
  expect(await products("Description,Price,Colour,Name,Sale price\nLoose leaf,1,green,Tea,2")).toEqual([
    { row: 2, name: "Tea", salePrice: "2.00" },
  ]);
});

test.each([
  ["Name,Sale price,Regular price\nTea,,9.50", { salePrice: "9.50" }],
  ["Name,Price (USD),Price (EUR)\nTea,11,10", { salePrice: "10.00" }],
  ["Name,Price incl. VAT,Price excl. VAT\nTea,1.20,1", { salePrice: "1.00" }],
  ["Nom,Prix de vente TTC,Prix de vente HT\nTea,1.20,1", { salePrice: "1.00" }],
  ["Name,Option2 Value,Option1 Value\nTea,Tin,Big", { name: "Tea Big Tin" }],
  ['Name,Type,EAN\nTea,Drinks,"4,006,381,333,931"', { category: "Drinks", barcode: "4006381333931" }],
  ["Name,Qty,Stock (€)\nTea,12,120.00", { stock: "12" }],
  ["Name,Stock [EUR],Qty\nTea,120.00,12", { stock: "12" }],
])("of two likely columns in %j, the right one is read", async (content, read) => {
  expect(await products(content)).toEqual([{ row: 2, name: "Tea", ...read }]);
});

test("a currency code beside a balance is that contact's currency", async () => {
  expect(
    await contacts("Name,Balance,Currency\nAl,100 USD,\nBea,JPY 5000,\nCai,7 eur,\nDan,9 USD,EUR"),
  ).toEqual([
    { row: 2, name: "Al", balance: "100.00", currency: "USD" },
    { row: 3, name: "Bea", balance: "5000", currency: "JPY" },
    { row: 4, name: "Cai", balance: "7.00" },
    { row: 5, problem: expect.stringContaining("9 USD") },
  ]);
});

test("a row of totals may say what it sums, and a name may start as one does", async () => {
  const totals = ["Total due", "Total owed", "TOTAL OUTSTANDING", "Balance total", "Grand total balance"];
  const lines = await contacts(
    `Name,Balance\nTotal Energies,1\n${totals.map((name) => `${name},3\n`).join("")}`,
  );
  expect(lines.map(({ name, problem }) => name ?? problem)).toEqual([
    "Total Energies",
    ...totals.map(() => "This looks like a row of totals"),
  ]);
});

test("a comma groups the prices of a currency without decimals, unless the file shows otherwise", async () => {
  const first = async (rows) =>
    (await products(`Name;Price;Stock\n${rows}`, { currency: "VND", country: "VN" }))[0];
  expect(await first("Tea;15,000;2")).toMatchObject({ salePrice: "15000" });
  expect(await first("Tea;15.000;2")).toMatchObject({ salePrice: "15000" });
  expect(await first("Tea;120,000;5,000\nWine;1500,000;2,000\nGin;2500,000;")).toMatchObject({
    salePrice: "120",
    stock: "5",
  });
});

test("a short date starts with the year where it is written so, unless the file shows otherwise", async () => {
  const dueOf = async (dates, country) =>
    (await contacts(`Name,Due\n${dates.map((date, at) => `No ${at},${date}\n`).join("")}`, { country }))[0]
      .due;
  expect(await dueOf(["26/02/13"], "JP")).toBe("2026-02-13");
  expect(await dueOf(["26.02.13", "2026-01-05"], "KR")).toBe("2026-02-13");
  expect(await dueOf(["13/02/2026"], "JP")).toBe("2026-02-13");
  expect(await dueOf(["03/01/26", "02/13/26"], "TW")).toBe("2026-03-01");
  expect(await dueOf(["12/1/26", "4/1/26"], "TW")).toBe("2026-12-01");
  expect([await dueOf(["01/03/2026"], "ZA"), await dueOf(["03/01/2026"], "CA")]).toEqual([
    "2026-03-01",
    "2026-03-01",
  ]);
});

test("a unit in brackets is not taken for the currency that is spelled like it", async () => {
  expect(await products("Name,Qty (kgs)\nTea,5", { currency: "KGS" })).toEqual([
    { row: 2, name: "Tea", stock: "5" },
  ]);
});

test("the decimal sign is the file's, and else the country's", async () => {
  const stockOf = async (content, country) => (await products(content, { country }))[0].stock;
  expect(await stockOf("Name;Stock;Price\nTea;1.250;\nOil;;4,50", "US")).toBe("1250");
  expect(await stockOf("Name;Stock;Price\nTea;1.250;\nOil;;4.50", "DE")).toBe("1.25");
  expect(await stockOf("Name;Stock\nTea;1.250", "DE")).toBe("1250");
  expect(await stockOf("Name;Stock\nTea;1.250", "GB")).toBe("1.25");
});

test("the order of day and month is the file's, and else the country's", async () => {
  const dueOf = async (content, country) =>
    (await contacts(`Name,Due\nAl,04/05/2026\n${content}`, { country }))[0].due;
  expect(await dueOf("Bea,25/05/2026", "US")).toBe("2026-05-04");
  expect(await dueOf("Bea,05/25/2026", "GB")).toBe("2026-04-05");
  expect([await dueOf("", "US"), await dueOf("", "SA"), await dueOf("", "TH")]).toEqual([
    "2026-04-05",
    "2026-05-04",
    "2026-05-04",
  ]);
});

test.each([
  "2026-03-14",
  "2026-03-14T23:30:00Z",
  "2026/3/14 0:00",
  "14.03.26",
  "3/14/2026 12:00 AM",
  "14-Mar-26",
  "March 14, 2026",
  "Saturday, 14 March 2026",
  "14. März 2026",
  "2026年3月14日",
  "١٤/٠٣/٢٠٢٦",
  "20260314",
  "46095",
])("%s is the 14th of March", async (date) => {
  expect(await contacts(`Name;Due\nAl;${date}`, { country: "DE" })).toEqual([
    { row: 2, name: "Al", due: "2026-03-14" },
  ]);
});

test("an accountant's minus and dash, and a contact's own currency, are understood", async () => {
  const lines = await contacts("Name;Balance;Currency\nAl;(15.00);\nBea;15.00-;\nCai;$ -;\nDan;1.250;kwd");
  expect(lines.map(({ balance }) => balance)).toEqual(["-15.00", "-15.00", undefined, "1.250"]);
});

test("codes keep their leading zeros", async () => {
  const lines = await products(`Name,Barcode\nTea,"=""0012"""\nOil,'0034\nJam,5012345678900.0`);
  expect(lines.map(({ barcode }) => barcode)).toEqual(["0012", "0034", "5012345678900"]);
});

test.each([
  [",,1,,,", "The name is missing"],
  ["Oil,,ask,,,", "Sale price: “ask” is not a number"],
  ["Oil,,1.255555,,,", "Sale price: “1.255555” has too many decimals"],
  ["Oil,,-1,,,", "Sale price: “-1” is below 0"],
  ["Oil,,9999999990000,,,", "Sale price: “9999999990000” is too large"],
  ["Oil,,999999999,,9999999,", "Stock: “9999999” is too large"],
  ["Oil,,1,,4006381333931,", "Stock: “4006381333931” looks like a barcode"],
  ["Oil,,1,120,,", "VAT rate: “120” is not from 0 to 100"],
  ["Oil,,1 USD,,,", "Sale price: “1 USD” is not in EUR"],
  ["Oil,,1,,,USD", "Currency: “USD” is not in EUR"],
  [`${"x".repeat(201)},,1,,,`, "Name: the text is too long"],
  ["Oil,5.01235E+12,1,,,", "Barcode: the spreadsheet shortened this"],
  ["Oil,0123456789012,1,,,", "Barcode: “0123456789012” is also in row 2"],
  ["JAM,,2,,,", "Name: “JAM” is also in row 3"],
  ["Total,,2.50,,,", "row of totals"],
  ["Oil,,£1,,,", "Sale price: “£1” is not in EUR"],
  ["Oil,,1,50,7,3,EUR", "look shifted"],
  ['"Oil,,1,,,\nPipe 5",,1,,,', "quotation mark is not closed"],
])("%s is listed with its cause", async (line, cause) => {
  const lines = await products(
    `Name,Barcode,Price,VAT,Stock,Currency\nTea,123456789012,1.50,,,\nJam,,1,,,\n${line}`,
  );
  expect(lines.slice(2)).toEqual([{ row: 4, problem: expect.stringContaining(cause) }]);
});

test.each([
  ["Al,31/02/2026,,", "Due date: “31/02/2026” cannot be read as a date"],
  ["Al,14/03/2569,,", "Due date: “14/03/2569” cannot be read as a date"],
  ["Al,,euros,", "Currency: “euros” is not a currency"],
  ["Al,,,4.474E+11", "Phone: the spreadsheet shortened this"],
])("the contact %s is listed with its cause", async (line, cause) => {
  expect(await contacts(`Name,Due,Currency,Phone\n${line}`)).toEqual([
    { row: 2, problem: expect.stringContaining(cause) },
  ]);
});

test.each([
  ["csvEmpty", ""],
  ["csvEmpty", "Name,Price\n,\n"],
  ["csvUnreadable", "PK\x03\x04\x14\0\x06\0\x08\0\0\0[Content_Types].xml"],
  ["csvTooManyRows", `Name\n${"a\n".repeat(100_001)}`],
  ["csvUnreadable", Buffer.from("d0cf11e0a1b11ae1000000000000000000", "hex")],
  ["csvTooManyRows", `Name\n${`${"a,".repeat(499)}a\n`.repeat(10_001)}`],
  ["csvTooManyColumns", `Name\nTea${",".repeat(500)}x`],
  ["csvTooManyColumns", `Name\nTea${",".repeat(2_000_000)}`],
  ["csvTooLarge", new Uint8Array(20_000_001)],
])("%s is refused", async (code, content) => expect(await refusalOf(products(content))).toBe(code));

test("no row that holds anything is dropped", () => {
  const cell = fc.string({ unit: fc.constantFrom(..."019.,;-()€ eE+/x'=é"), maxLength: 8 });
  return fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(cell, cell, cell), { minLength: 1, maxLength: 6 }), async (rows) => {
      const body = rows.map((cells) => `${cells.map((text) => `"${text}"`).join()},kept`).join("\n");
      const lines = await contacts(`Name,Balance,Due,Other\n${body}`);
      expect(lines.map(({ row }) => row)).toEqual(rows.map((_, at) => at + 2));
    }),
    { seed: 1, numRuns: 100 },
  );
});

test.each([
  ["PL", "windows-1250", ["Mąka", "Śledź", "Żurek"]],
  ["TH", "windows-874", ["ข้าวสาร", "น้ำตาล", "สบู่"]],
  ["TR", "windows-1254", ["Şeker", "Yoğurt", "Fıstık"]],
  ["RU", "windows-1251", ["Мука", "Чай", "Соль"]],
  ["EG", "windows-1256", ["سكر", "شاي", "أرز"]],
  ["JP", "shift_jis", ["お茶", "米", "ソース"]],
  ["CN", "gbk", ["大米", "茶", "酱油"]],
])("three rows from %s keep their letters in %s, and in UTF-8", async (country, codePage, names) => {
  const text = `Name\n${names.join("\n")}`;
  const encoder = codePage.startsWith("windows") ? createSinglebyteEncoder : createMultibyteEncoder;
  const bytes = encoder(codePage)(text);
  const read = async (content, options) => (await products(content, options)).map(({ name }) => name);
  expect(await read(bytes, { country })).toEqual(names);
  expect(await read(text, { country })).toEqual(names);
  expect(await read(bytes, { country: "GB", codePage })).toEqual(names);
});

test("any cells come back as a spreadsheet wrote them, across the pieces in which they are read", () => {
  const cell = fc.string({ unit: fc.constantFrom(...'a é",;\n'), maxLength: 12 }).map((text) => `x${text}y`);
  fc.assert(
    fc.property(fc.array(fc.tuple(cell, cell), { minLength: 1, maxLength: 5 }), (some) => {
      const rows = Array.from({ length: 300 }, () => some).flat();
      expect(finish(readCsv(Papa, Papa.unparse(rows), ",")).rows).toEqual(rows);
    }),
    { seed: 1, numRuns: 30 },
  );
});
