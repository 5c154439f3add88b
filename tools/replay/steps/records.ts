import type { AccountKind } from "@/ledger/accounts/model";
import { addAccount } from "@/ledger/accounts/operations";
import { setPro } from "@/ledger/business/operations";
import { setUpBusiness } from "@/ledger/business/setUp";
import type { ContactType } from "@/ledger/contacts/model";
import { addContact, archiveContact, deleteContact } from "@/ledger/contacts/operations";
import { deleteDocument } from "@/ledger/documents/operations";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import { savePriceList } from "@/ledger/prices/lists";
import type { ProductKind } from "@/ledger/products/model";
import { addProduct, archiveProduct, deleteProduct, updateProduct } from "@/ledger/products/operations";
import { addWarehouse, deleteWarehouse } from "@/ledger/stock/warehouses";
import { moneyIn, percent, priceIn, qty, type Session } from "../session";
import type { Step, Steps } from "../step";

type Prices = "purchasePrice" | "salePrice";

function pricesOf({ baseCurrency }: Session, typed: Pick<Step, Prices>): Partial<Record<Prices, UnitPrice>> {
  const price = priceIn(baseCurrency);
  return { purchasePrice: price(typed.purchasePrice), salePrice: price(typed.salePrice) };
}

export const RECORD_STEPS: Steps = {
  async setup(session, { currency = "", vat = "0", today, pricesIncludeVat = false, pro = true }) {
    const book = (session.book = { ...session.book, today });
    await setUpBusiness(book, {
      name: "Replayed shop",
      baseCurrency: currency,
      country: "GB",
      language: "en",
      defaultVat: percent(vat),
      pricesIncludeVat,
      warehouseName: "Main",
      accountName: "Cash",
    });
    await setPro(book, pro);
    await session.meetBook();
  },
  today: async (session, { date = "" }) => (session.book = { ...session.book, today: date }),
  pro: ({ book }, { active }) => setPro(book, active),

  async contact(session, { key, name, type, currency = session.baseCurrency, terms, priceList, noVat }) {
    const id = await session.save(addContact, {
      name,
      type: type as ContactType,
      currency,
      paymentTermDays: terms,
      priceListId: session.priceLists.optional(priceList)?.id,
      noVat,
    });
    session.contacts.set(key, { id, currency });
  },
  async product(session, step) {
    const { key, name, sku, barcode } = step;
    const id = await session.save(addProduct, {
      name,
      sku,
      barcode,
      kind: step.kind as ProductKind,
      vatRate: percent(step.vat),
      minStock: qty(step.minStock),
      ...pricesOf(session, step),
      packs: step.packs?.map((pack) => ({
        name: pack.name,
        size: qty(pack.size),
        ...pricesOf(session, pack),
      })),
    });
    session.products.set(key, id);
  },
  prices: (session, step) =>
    session.save(updateProduct, {
      id: session.products.of(step.product ?? ""),
      vatRate: percent(step.vat),
      ...pricesOf(session, step),
    }),
  async "price-list"(session, step) {
    const { id, currency = session.baseCurrency } = session.priceLists.get(step.key) ?? {
      ...step,
      id: undefined,
    };
    const prices = await Promise.all(
      (step.prices ?? []).map(async (listed) => ({
        productId: session.products.of(listed.product ?? ""),
        price: priceIn(currency)(listed.price),
        packId: (await session.packOf(listed))?.id,
      })),
    );
    const list = { id, name: step.key, currency, percent: percent(step.percent), prices };
    session.priceLists.set(step.key, { id: await session.save(savePriceList, list), currency });
  },
  warehouse: async (session, { key }) => session.warehouses.set(key, await session.save(addWarehouse, key)),
  async account(session, { key, kind, currency = session.baseCurrency, opening }) {
    const account = {
      name: key,
      kind: kind as AccountKind,
      currency,
      openingBalance: moneyIn(currency)(opening),
    };
    session.accounts.set(key, { id: await session.save(addAccount, account), currency });
  },
  archive: (session, { contact, product = "" }) =>
    contact
      ? session.save(archiveContact, { id: session.contacts.of(contact).id, archived: true })
      : session.save(archiveProduct, { id: session.products.of(product), archived: true }),
  async delete(session, { contact, product, warehouse, document = "" }) {
    if (contact) return session.save(deleteContact, session.contacts.of(contact).id);
    if (product) return session.save(deleteProduct, session.products.of(product));
    if (warehouse) return session.save(deleteWarehouse, session.warehouses.of(warehouse));
    await session.save(deleteDocument, session.documents.of(document).id);
    session.documents.delete(document);
  },
};
