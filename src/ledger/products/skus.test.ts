import { expect, test } from "vitest";
import { newBook, refusalOf } from "../../../tests/support/book";
import { operation } from "../book";
import { addProduct, insertProducts, updateProduct, updateProducts } from "./operations";

test("a SKU belongs to one product, whatever its letter case and however it is added", async () => {
  const book = await newBook();
  const [rice, tea] = [
    await addProduct(book, { name: "Rice", sku: "R-1" }),
    await addProduct(book, { name: "Tea" }),
  ];
  const twins = [
    { name: "Oil", sku: "O-1" },
    { name: "Olives", sku: "o-1" },
  ];
  const attempts = [
    addProduct(book, { name: "Rye", sku: " r-1 " }),
    updateProduct(book, { id: tea, sku: "R-1" }),
    operation(updateProducts)(book, [{ id: tea, sku: "r-1" }]),
    operation(insertProducts)(book, twins),
    updateProduct(book, { id: rice, sku: "r-1" }),
  ];
  expect(await Promise.all(attempts.map(refusalOf))).toEqual([...Array(4).fill("skuTaken"), undefined]);
});

test("two products that share one in old books can still be edited", async () => {
  const book = await newBook();
  const id = await addProduct(book, { name: "Rice" });
  await addProduct(book, { name: "Rye" });
  await book.database.write((sql) => sql.run("UPDATE products SET sku = 'R-1'"));
  expect(await refusalOf(updateProduct(book, { id, name: "Brown rice", sku: "R-1" }))).toBeUndefined();
});
