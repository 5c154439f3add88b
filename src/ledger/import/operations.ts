import { appendRows } from "@/database/rows";
import { operation, type Writing } from "../book";
import { checkRoom } from "../business/plan";
import { typeOf, type Side } from "../contacts/model";
import { insertContacts } from "../contacts/operations";
import { checkDate } from "../dates/calendar";
import { priceOf, worth } from "../money/unitPrice";
import { checkSigned } from "../money/units";
import { insertProducts, type ProductFields } from "../products/operations";
import { lookUp } from "../references";
import { moveTogether } from "../stock/movements";
import { loadIdentities, recogniser, type Identity, type ImportTarget } from "./identity";
import type { ImportedContact, ImportedProduct } from "./model";

interface Importing<Item> {
  items: readonly Item[];
  onProgress?: (done: number, total: number) => void;
}

const ROWS_AT_ONCE = 1000;

/** Adds, piece by piece, the items that the book does not have yet, and gives their count. */
async function addNew<Item extends Identity>(
  writing: Writing,
  target: ImportTarget,
  { items, onProgress }: Importing<Item>,
  add: (piece: Item[]) => Promise<void>,
): Promise<number> {
  const isKnown = recogniser(await loadIdentities(writing.sql, target));
  const fresh = items.filter((item) => !isKnown(item));
  await checkRoom(writing, target === "products" ? target : "contacts", fresh.length);
  for (let done = 0; done < fresh.length; done += ROWS_AT_ONCE) {
    onProgress?.(done, fresh.length);
    await add(fresh.slice(done, done + ROWS_AT_ONCE));
  }
  return fresh.length;
}

const withUnitPrices = ({
  purchasePrice = 0,
  salePrice = 0,
  ...product
}: ImportedProduct): ProductFields => ({
  ...product,
  purchasePrice: priceOf(purchasePrice),
  salePrice: priceOf(salePrice),
});

/** Stock comes in as an entry at the purchase price, and stock below zero as an adjustment. */
export const importProducts = operation(
  async (writing, input: Importing<ImportedProduct> & { warehouseId?: number }): Promise<number> => {
    const { sql, today: date } = writing;
    const { warehouseId } = await lookUp(sql, { warehouseId: input.warehouseId });
    return addNew(writing, "products", input, async (products) => {
      const movements = (await insertProducts(writing, products.map(withUnitPrices))).map((productId, at) => {
        const { stock = 0, purchasePrice: amount = 0 } = products[at] ?? {};
        const purchasePrice = priceOf(amount);
        return {
          productId,
          warehouseId,
          qty: checkSigned(stock, "stock"),
          unitCost: purchasePrice,
          worth: stock > 0 ? checkSigned(worth(stock, purchasePrice), "stock") : undefined,
        };
      });
      const [held, short] = [movements.filter(({ qty }) => qty > 0), movements.filter(({ qty }) => qty < 0)];
      if (held.length > 0) await moveTogether(writing, { kind: "entry", date }, held);
      if (short.length > 0) await moveTogether(writing, { kind: "correction", date }, short);
    });
  },
);

/** A balance opens today, or on its due date where that has passed. A new contact has nothing to settle it with. */
export const importContacts = operation(
  (writing, input: Importing<ImportedContact> & { side: Side }): Promise<number> => {
    const { sql, today, business } = writing;
    return addNew(writing, input.side, input, async (contacts) => {
      const ids = await insertContacts(
        writing,
        contacts.map((contact) => ({ ...contact, type: typeOf(input.side) })),
      );
      await appendRows(
        sql,
        "entries",
        "contact_id, side, kind, currency, date, due_date, amount, open",
        ids.flatMap((id, at) => {
          const { balance = 0, due = today, currency = business.baseCurrency } = contacts[at] ?? {};
          if (checkSigned(balance, "balance") === 0) return [];
          return [
            [
              id,
              input.side,
              "opening",
              currency,
              checkDate(due) < today ? due : today,
              due,
              balance,
              balance,
            ],
          ];
        }),
      );
    });
  },
);
