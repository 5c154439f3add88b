import { addContact } from "@/ledger/contacts/operations";
import { recordSale } from "@/ledger/documents/sale";
import { addProduct } from "@/ledger/products/operations";
import { expect, openApp, test } from "./support";
import { visit } from "./support/layout";

test("seven late customers with long names, their invoices or seven products fit a phone", async ({
  page,
}) => {
  await openApp(page, {
    async prepare(book) {
      for (let n = 1; n <= 9; n++) {
        const contactId = await addContact(book, { name: `Riverside Stores ${n} (Northampton)` });
        const productId = await addProduct(book, {
          name: `Riverside basmati rice ${n}`,
          sku: `R-${n}`,
          salePrice: "123456",
          openingStock: { qty: 9_000 },
        });
        await recordSale({ ...book, today: "2026-01-05" }, { contactId, lines: [{ productId, qty: 1_000 }] });
      }
    },
  });
  for (const route of ["/contacts", "/documents", "/products", "/collections", "/collect"]) {
    await visit(page, route);
    const seventh = page.getByRole("button", { name: /^Riverside/ }).nth(6);
    await expect(seventh, route).toBeInViewport({ ratio: 1 });
    expect((await seventh.boundingBox())?.height, route).toBeGreaterThanOrEqual(48);
  }
});
