import { expect, test } from "vitest";
import { contacts, products } from "../../tests/support/importing";

const inShort = (lines) =>
  lines.map(({ problem, balance, currency }) => (problem ? "listed" : [balance, currency].join(" ").trim()));
const balancesOf = async (cells, options?, heading = "Balance") =>
  inShort(
    await contacts(`Name;${heading}\n${cells.map((cell, at) => `No ${at};${cell}\n`).join("")}`, {
      currency: "USD",
      ...options,
    }),
  );

test.each([
  ["US", ["1,250", "2,400", "12,50"], ["1250.00", "2400.00", "listed"]],
  ["US", ["1,250", "12,50"], ["1250.00", "listed"]],
  ["US", ["1,250", "2,400", "3,100", "12,50", "9,90"], ["1250.00", "2400.00", "3100.00", "listed", "listed"]],
  ["US", ["1.25", "2.40", "12,50"], ["1.25", "2.40", "listed"]],
  ["US", ["1.250", "2,40", "12,50"], ["1250.00", "2.40", "12.50"]],
  ["DE", ["1.250", "2.400", "12.50"], ["1250.00", "2400.00", "listed"]],
])("in %s, %j are %j", async (country, cells, read) =>
  expect(await balancesOf(cells, { country })).toEqual(read),
);

test("one odd date does not turn the others round", async () => {
  const lines = await contacts("Name,Due\nAl,03/01/2026\nBea,04/01/2026\nCai,13/02/2026");
  expect(lines.map(({ due }) => due)).toEqual(["2026-03-01", "2026-04-01", undefined]);
});

test("a currency's sign counts like its code, in a cell or a heading", async () => {
  expect(await balancesOf(["€500.00", "£5", "$7", "US$8", "500円", "¥30000", "9 kr", "R$4"])).toEqual([
    "500.00 EUR",
    "5.00 GBP",
    "7.00",
    "8.00",
    "500 JPY",
    "listed",
    "listed",
    "4.00 BRL",
  ]);
  expect(await balancesOf(["¥30000", "$5"], { currency: "JPY" })).toEqual(["30000", "listed"]);
  expect(await balancesOf(["Rs. 50", "₹60"], { currency: "INR" })).toEqual(["50.00", "60.00"]);
  for (const heading of ["Balance (EUR)", "Balance €", "Balance in EUR", "BALANCE (eur)"])
    expect(await balancesOf(["5", "$6"], {}, heading)).toEqual(["5.00 EUR", "6.00"]);
  expect(await products("Name,Price (EUR)\nTea,2", { currency: "USD" })).toEqual([
    { row: 2, problem: "Sale price: “2 EUR” is not in USD" },
  ]);
});

test.each(["Zed,1,250.00,", "Zed,1,250.00", "Zed,12,50", "Al,1,\nBea,2,\nZed,1,250,000,"])(
  "%j is shifted",
  async (rows) => {
    expect((await contacts(`Name,Balance,Phone\n${rows}`)).at(-1).problem).toContain("shifted");
  },
);

test.each(['"Big" Tom', '"Big Tom', '"Big" Tom "Jr"', 'Tom "Big"', '"'])(
  "the name %s loses no row",
  async (name) => {
    expect(await contacts(`Name,Balance\n${name},"1,200.00"\n"Lee, Sue",3\nAl,4`)).toEqual([
      { row: 2, name, balance: "1200.00" },
      { row: 3, name: "Lee, Sue", balance: "3.00" },
      { row: 4, name: "Al", balance: "4.00" },
    ]);
  },
);

test.each([
  ["Al,10\nSuma,45\nBea,5", []],
  ["Al,10\nBea,5\nSuma,45", []],
  ["Suma,45", []],
  ["Al,10\nSuma,10\nBea,5", []],
  ["Al,10\nBea,5\nSuma,15", [4]],
  ["Al,100\nBea,5\nTotal,100", [4]],
  ["Al,10\nBea,5\nTotal,15\nCai,1\nDan,2\nTotal,3\nTotal,18", [4, 7, 8]],
  ["Al,10\nBea,ask\nTotal,70", [4]],
])("in %j the totals are the rows %j", async (rows, totals) => {
  const lines = await contacts(`Name,Balance\n${rows}`);
  expect(lines.filter(({ problem }) => problem?.includes("totals")).map(({ row }) => row)).toEqual(totals);
});

test("a product may be named Total, and a row of totals may sum only what is not read", async () => {
  expect((await products("Name,Price\nSoap,4\nRice,6\nTotal,95"))[2].name).toBe("Total");
  expect((await products("Name,Price,Worth\nSoap,4,8\nTotal,,8"))[1].problem).toContain("totals");
});

test("two people of one name are told apart by a phone number or an email address", async () => {
  const lines = await contacts("Name,Phone,Email\nAl,,a@x.org\nAl,,b@x.org\nAl,07400 123456,\nAl,,A@x.org");
  expect(lines.map(({ problem }) => problem)).toEqual([
    undefined,
    undefined,
    undefined,
    "Name: “Al” is also in row 2",
  ]);
});

test("too many decimals are rounded only when the owner asks", async () => {
  const file = "Name,Price,Stock\nTea,0.637,1.6685\nOil,1.0000050,-0.0005";
  expect(inShort(await products(file))).toEqual(["listed", "listed"]);
  expect(await products(file, { rounds: true })).toEqual([
    { row: 2, name: "Tea", salePrice: "0.637", stock: "1.669" },
    { row: 3, name: "Oil", salePrice: "1.00001", stock: "-0.001" },
  ]);
});

test("a unit after a heading's comma, and a stroke after a round amount, are understood", async () => {
  const file = "Наименование;Цена, руб.;Остаток, шт\nЧай;120,-;3";
  expect(await products(file, { currency: "RUB" })).toEqual([
    { row: 2, name: "Чай", salePrice: "120.00", stock: "3" },
  ]);
  expect(inShort(await products(file))).toEqual(["listed"]);
  expect(await balancesOf(["Rs.1,250/-", "€5/-"], { currency: "INR" })).toEqual(["1250.00", "5.00 EUR"]);
});

test("a service among the types that are categories stays a service, and a tax amount is no rate", async () => {
  const lines = await products("Name,Type,Tax\nMug,Kitchen,0.2\nHoe,Garden,0.85\nRepair,Service,0.2");
  expect(lines.map(({ kind, problem }) => problem ?? kind)).toEqual([
    undefined,
    expect.stringContaining("0.85"),
    "service",
  ]);
});
