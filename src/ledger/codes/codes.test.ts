import bwip from "bwip-js";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { newBook } from "../../../tests/support/book";
import { setPreference } from "../business/preferences";
import { worth } from "../money/unitPrice";
import { addProduct, archiveProduct } from "../products/operations";
import { barcodeOf, hasCheckDigit, keysOf } from "./gtin";
import { findByCode } from "./lookup";
import { readingsOf, SCALE_LABELS } from "./scale";

const checked = (digits: string) => digits + [..."0123456789"].find((digit) => hasCheckDigit(digits + digit));

async function shop(...products) {
  const book = await newBook();
  for (const product of products) await addProduct(book, product);
  const find = async (code: string, side = "sale") => {
    const match = await findByCode(book, { code, dealing: { contactId: null, side, pricesIncludeVat: 0 } });
    return match.found === "one" ? { name: match.product.name, ...match.portion } : match;
  };
  /** As the owner does: by a label and the figure that is printed on it. */
  const teach = (...labels) =>
    setPreference(book, {
      name: SCALE_LABELS.name,
      value: labels.map(
        ([code, carries, printed]) =>
          readingsOf(code, carries, 2).find(({ figure }) => +figure === printed).rule,
      ),
    });
  return { book, find, teach };
}

describe("a product's own code", () => {
  test.each([
    ["042100005264", "04252614"],
    ["04252614", "042100005264"],
    ["04252614", "0042100005264"],
    ["0042563008123", "042563008123"],
    ["4006381333931", "01040063813339311727123110AB7"],
    ["4006381333931", "\x1d01040063813339311727123110AB7"],
    ["4006381333931", "]d201040063813339311727123110AB7"],
    ["4006381333931", "]E04006381333931"],
    ["4006381333931", "(01)04006381333931(17)271231(10)AB7"],
    ["4006381333931", "(10)AB7(01)04006381333931"],
    ["4006381333931", "1727123110AB7\x1d0104006381333931"],
    ["4006381333931", "https://example.com/01/04006381333931/10/AB7"],
    ["4006381333931", "HTTPS://ID.EXAMPLE.COM/SHOP/01/4006381333931?17=271231"],
    ["4006381333931", "٤٠٠٦٣٨١٣٣٣٩٣١"],
    ["96385074", "0100000096385074"],
    ["04252614", "(01)00042100005264"],
    ["https://example.com/01/04006381333931", "https://example.com/01/04006381333931"],
  ])("%s is found by %j", async (barcode, scanned) => {
    const { find } = await shop({ name: "It", barcode }, { name: "Other", barcode: "5000159407236" });
    expect(await find(scanned)).toEqual({ name: "It" });
  });

  test("only a whole barcode or SKU finds one, and a barcode comes first", async () => {
    const { find } = await shop(
      { name: "Bar", barcode: "5000159407236", sku: "ab-1" },
      { name: "By SKU", sku: "77" },
      { name: "By barcode", barcode: "77" },
    );
    for (const code of ["4072", "500015940723", "ab", "Bar", "0105000159407237"])
      expect(await find(code)).toEqual({ found: "none", code, mayBeLabel: false });
    expect([await find(" AB-1 "), await find("77")]).toEqual([{ name: "Bar" }, { name: "By barcode" }]);
  });

  test("a shared SKU adds nothing, until all but one are archived", async () => {
    const { book, find } = await shop({ name: "Old", sku: "A" }, { name: "New", sku: "B" });
    await book.database.write((sql) => sql.run("UPDATE products SET sku = 'A'"));
    expect(await find("a")).toEqual({ found: "several", sku: "A" });
    await archiveProduct(book, { id: 1, archived: true });
    expect(await find("a")).toEqual({ name: "New" });
  });

  test("a pack's barcode is one of that pack", async () => {
    const packs = [{ name: "Carton", size: 12_000, barcode: "14006381333938" }];
    const { find } = await shop({ name: "Pen", barcode: "4006381333931", packs });
    for (const code of ["14006381333938", "(01)14006381333938(10)7"])
      expect(await find(code)).toEqual({ name: "Pen", pack: { name: "Carton", size: 12_000 } });
  });

  test("a new product keeps the item number of a GS1 code, and any other code whole", () => {
    expect(
      ["01040063813339311727123110AB7", "0100000096385074", "https://example.com/7"].map(barcodeOf),
    ).toEqual(["4006381333931", "96385074", "https://example.com/7"]);
  });

  test("a UPC-E and its UPC-A find each other, as a barcode writer pairs them", () => {
    const bars = (text: string) => bwip.raw("upce", text)[0].sbs;
    const body = fc.stringMatching(/^0[1-9]{6}$/);
    fc.assert(
      fc.property(body, (digits) => {
        const keys = [..."0123456789"].map((check) => keysOf(digits + check)).find((each) => each.length > 2);
        const [short, long] = keys;
        expect(keysOf(long)).toContain(short);
        // The writer refuses a wrong check digit. It shortens a UPC-A by the first form that fits.
        if (keysOf(long)[1] === short) expect(bars(long.slice(2))).toEqual(bars(short));
      }),
      { seed: 19, numRuns: 60 },
    );
  });
});

describe("a scale's label", () => {
  const CHEESE = { name: "Cheese", sku: "42", unit: "kg", salePrice: "1290" };

  test("is unknown until the owner has said what it carries", async () => {
    const { find, teach } = await shop(CHEESE);
    expect(await find("2100042012509")).toEqual({ found: "none", code: "2100042012509", mayBeLabel: true });
    await teach(["2100042012509", "weight", 1.25], ["2200042004990", "price", 4.99]);
    expect(await find("2100042012509")).toEqual({ name: "Cheese", qty: 1250 });

    const { qty, own } = await find("2200042004990");
    expect([qty, worth(qty, own.price)]).toEqual([387, 4_99]);
    expect(await find("2200042004990", "purchase")).toEqual({ name: "Cheese", qty: 387 });
    expect(await find(checked("210004301250"))).toEqual({ found: "none", code: "43", mayBeLabel: false });
    expect(await find("2100042012500")).toMatchObject({ found: "none", mayBeLabel: false });
  });

  test("gives way to a product that has that very barcode", async () => {
    const { find, teach } = await shop(CHEESE, { name: "Bread", barcode: "2100042012509" });
    await teach(["2100042012509", "weight", 1.25]);
    expect(await find("2100042012509")).toEqual({ name: "Bread" });
  });

  test("is read in grams, by the piece, with a check on its price, and in whole currency", async () => {
    const { find, teach } = await shop(
      { name: "Tea", barcode: "00007", unit: "g", salePrice: "4" },
      { name: "Chicken", sku: "12345", unit: "pcs", salePrice: "800" },
    );
    await teach(
      [checked("210000700250"), "weight", 0.25],
      [checked("21234592875"), "price", 28.75],
      [checked("231234515000"), "price", 15_000],
    );
    const costing = (price: string) => ({ name: "Chicken", own: { price, currency: "EUR" } });
    expect(await find(checked("210000700125"))).toEqual({ name: "Tea", qty: 125_000 });
    expect(await find(checked("021234570950"))).toEqual(costing("950"));
    expect(await find(checked("231234502500"))).toEqual(costing("250000"));
  });
});
