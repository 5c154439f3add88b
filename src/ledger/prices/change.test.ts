import { expect, test } from "vitest";
import { newBook, refusalOf } from "../../../tests/support/book";
import { addContact } from "../contacts/operations";
import { productDetail } from "../products/detail";
import { addProduct, archiveProduct, updateProduct } from "../products/operations";
import { changeablePrices, changePrices, recentPriceChanges, undoPriceChanges } from "./change";
import { savePriceList, setListPrices } from "./lists";
import { keepCustomerPrice } from "./ownPrices";
import { checkRule, repriced } from "./rules";

const NINES = { step: 100, justUnder: true };

test.each([
  ["199", "rise", 5000, null, "209"],
  ["3.5", "rise", 5000, null, "3.675"],
  ["199", "rise", 5000, { step: 5 }, "210"],
  ["1049", "rise", 8000, NINES, "1099"],
  ["1099", "rise", 8000, NINES, "1199"],
  ["1000", "cut", 12_500, { step: 50 }, "900"],
  ["120", "rise", 2000, { step: 100 }, "120"],
  ["180", "cut", 2000, { step: 100 }, "180"],
  ["30", "cut", 10_000, { step: 100 }, "30"],
  ["0", "rise", 10_000, NINES, "0"],
])("%s with a %s of %i and rounding %j is %s", (price, by, percent, rounding, expected) => {
  expect(repriced({ price, cost: null, vatInPrice: 0 }, { by, percent, rounding })).toBe(expected);
});

test("a margin is of the price without VAT, needs a cost, and stays below 100 %", () => {
  const rule = { by: "margin", percent: 25_000 };
  expect(repriced({ price: "0", cost: "150", vatInPrice: 0 }, rule)).toBe("200");
  expect(repriced({ price: "99", cost: "150", vatInPrice: 20_000 }, rule)).toBe("240");
  expect(repriced({ price: "99", cost: null, vatInPrice: 0 }, rule)).toBe("99");
  expect(() => checkRule({ ...rule, percent: 100_000 })).toThrow("percentOutOfRange");
});

async function shop() {
  const book = await newBook();
  const packs = [
    { name: "Dozen", size: 12_000 },
    { name: "Carton", size: 144_000, salePrice: "130000" },
  ];
  const pen = await addProduct(book, {
    name: "Pen",
    category: "Office",
    purchasePrice: "600",
    salePrice: "1000",
    packs,
  });
  const tea = await addProduct(book, { name: "Tea", salePrice: "500" });
  await archiveProduct(book, {
    id: await addProduct(book, { name: "Old", salePrice: "100" }),
    archived: true,
  });
  const listId = await savePriceList(book, { name: "Trade", prices: [{ productId: pen, price: "900" }] });
  await keepCustomerPrice(book, {
    contactId: await addContact(book, { name: "Ann" }),
    productId: pen,
    price: "850",
  });
  const preview = async (scope, rule = { by: "rise", percent: 10_000 }) => ({
    rule,
    changes: (await changeablePrices(book, scope)).map((old) => ({
      ...old,
      was: old.price,
      price: repriced(old, rule),
    })),
  });
  async function prices() {
    const { salePrice, packs: stored, listPrices } = await productDetail(book, pen);
    return [
      salePrice,
      stored[1].salePrice,
      ...listPrices.map(({ price }) => price),
      (await productDetail(book, tea)).salePrice,
    ].join(" ");
  }
  return { book, pen, listId, preview, prices };
}

test("a category, a list and customers' own prices each change alone, packs with their products", async () => {
  const { book, listId, preview, prices } = await shop();
  expect((await preview({ of: "products" })).changes.map(({ name, packName }) => packName ?? name)).toEqual([
    "Pen",
    "Carton",
    "Tea",
  ]);
  await changePrices(
    book,
    await preview({ of: "products", category: "Office" }, { by: "margin", percent: 50_000 }),
  );
  expect(await prices()).toBe("1200 172800 900 850 500");
  await changePrices(book, await preview({ of: listId }));
  expect(await prices()).toBe("1200 172800 990 850 500");
  await changePrices(book, await preview({ of: "customers" }));
  expect(await prices()).toBe("1200 172800 990 935 500");
});

test("a preview is saved once, and undoing it leaves a price that was changed since", async () => {
  const { book, pen, preview, prices } = await shop();
  const rise = await preview({ of: "products" });
  const id = await changePrices(book, rise);
  expect(await refusalOf(changePrices(book, rise))).toBe("pricesChangedSince");
  const later = await changePrices(book, await preview({ of: "products" }));
  expect(await refusalOf(undoPriceChanges(book, id))).toBe("pricesChangedSince");
  await undoPriceChanges(book, later);
  expect(await recentPriceChanges(book)).toEqual([{ id, date: book.today, rule: rise.rule, priceCount: 3 }]);

  await updateProduct(book, { id: pen, salePrice: "1150" });
  expect(await undoPriceChanges(book, id)).toBe(1);
  expect(await prices()).toBe("1150 130000 900 850 500");
  expect(await refusalOf(undoPriceChanges(book, id))).toBe("alreadyUndone");
});

test("undoing a change leaves a pack or a list's price that has taken a deleted one's place", async () => {
  const { book, pen, preview, prices } = await shop();
  const tea = await addProduct(book, { name: "Green tea", salePrice: "1200" });
  const listId = await savePriceList(book, { name: "Cafés", prices: [{ productId: pen, price: "900" }] });
  const ofList = await changePrices(book, await preview({ of: listId }));
  await setListPrices(book, { listId, productId: pen, prices: [] });
  await setListPrices(book, { listId, productId: tea, prices: [{ price: "990" }] });
  expect(await refusalOf(undoPriceChanges(book, ofList))).toBe("pricesChangedSince");

  const ofProducts = await changePrices(book, await preview({ of: "products" }));
  const [dozen] = (await productDetail(book, pen)).packs;
  await updateProduct(book, {
    id: pen,
    packs: [dozen, { name: "Crate", size: 150_000, salePrice: "143000" }],
  });
  expect(await undoPriceChanges(book, ofProducts)).toBe(1);
  expect(await prices()).toBe("1000 143000 900 850 500");
});
