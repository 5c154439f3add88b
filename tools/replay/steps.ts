import { addAccount } from "@/ledger/accounts/operations";
import type { AccountKind } from "@/ledger/accounts/model";
import { allAccounts } from "@/ledger/accounts/queries";
import { transferMoney } from "@/ledger/accounts/transfer";
import { setPro } from "@/ledger/business/operations";
import { setUpBusiness } from "@/ledger/business/setUp";
import type { ContactType, Side } from "@/ledger/contacts/model";
import { addContact, archiveContact, deleteContact } from "@/ledger/contacts/operations";
import { entryOf } from "@/ledger/debts/entries";
import { addOpeningBalance } from "@/ledger/debts/operations";
import { cancelDocument } from "@/ledger/documents/cancel";
import type { DocumentContent } from "@/ledger/documents/compose";
import { convertDocument } from "@/ledger/documents/convert";
import {
  createDocument,
  deleteDocument,
  issueDocument,
  type NewDocument,
} from "@/ledger/documents/operations";
import { returnInvoiceLines, returnWithoutInvoice } from "@/ledger/documents/returns";
import { recordSale } from "@/ledger/documents/sale";
import type { MoneyDirection } from "@/ledger/payments/model";
import { recordPayment, voidPayment } from "@/ledger/payments/operations";
import type { ProductKind } from "@/ledger/products/model";
import {
  addProduct,
  archiveProduct,
  deleteProduct,
  updateProduct,
  type ProductFields,
} from "@/ledger/products/operations";
import { refuse } from "@/ledger/refusal";
import { countStock } from "@/ledger/stock/count";
import { enterStock } from "@/ledger/stock/receive";
import { transferStock } from "@/ledger/stock/transfer";
import { addWarehouse, allWarehouses, deleteWarehouse } from "@/ledger/stock/warehouses";
import { backupRestore } from "./backupRestore";
import { moneyIn, percent, qty, type Session } from "./session";

type Texts<Required extends string, Optional extends string = never> = Record<Required, string> &
  Partial<Record<Optional, string>>;

type Line = Texts<"qty", "product" | "text" | "price" | "vat" | "discount"> & { line?: number };

/** A line of a scenario. Which fields it has depends on `op`. */
export type Step = Texts<
  "op" | "key" | "name" | "today" | "amount" | "qty" | "from" | "to" | "payment",
  | "currency"
  | "vat"
  | "date"
  | "due"
  | "sku"
  | "barcode"
  | "purchasePrice"
  | "salePrice"
  | "minStock"
  | "opening"
  | "contact"
  | "product"
  | "warehouse"
  | "account"
  | "document"
  | "paid"
  | "received"
  | "refund"
  | "invoice"
  | "cost"
  | "supplier"
  | "type"
  | "kind"
  | "direction"
> & {
  side?: Side;
  terms?: number;
  pricesIncludeVat?: boolean;
  pro?: boolean;
  active: boolean;
  draft?: boolean;
  lines: Line[];
  settle?: string[];
  of: string[];
};

const currencyOf = (session: Session, contact?: string): string =>
  session.contacts.optional(contact)?.currency ?? session.baseCurrency;

function contentOf(session: Session, step: Step): DocumentContent {
  const money = moneyIn(currencyOf(session, step.contact));
  return {
    contactId: session.contacts.optional(step.contact)?.id,
    warehouseId: session.warehouses.optional(step.warehouse),
    date: step.date,
    dueDate: step.due,
    lines: step.lines.map((line) => ({
      productId: session.products.optional(line.product),
      description: line.text,
      qty: qty(line.qty),
      unitPrice: money(line.price),
      vatRate: percent(line.vat),
      discount: percent(line.discount),
    })),
  };
}

function pricesOf({ baseCurrency }: Session, step: Step): Partial<ProductFields> {
  const money = moneyIn(baseCurrency);
  return {
    vatRate: percent(step.vat),
    purchasePrice: money(step.purchasePrice),
    salePrice: money(step.salePrice),
  };
}

async function debtOf({ book, openings, documents, payments }: Session, key: string): Promise<number> {
  if (openings.has(key)) return openings.of(key);
  const entry = await entryOf(
    book,
    documents.has(key) ? { documentId: documents.of(key) } : { paymentId: payments.of(key) },
  );
  return entry?.id ?? refuse("debtNotOpen");
}

/** Each maps a scenario's keys and decimals to the input of one of the ledger's operations. */
export const STEPS: Record<string, (session: Session, step: Step) => Promise<unknown>> = {
  "backup-restore": backupRestore,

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
    session.baseCurrency = currency;
    for (const { name, id } of await allWarehouses(book)) session.warehouses.set(name, id);
    for (const account of await allAccounts(book)) session.accounts.set(account.name, account);
  },
  today: async (session, { date = "" }) => (session.book = { ...session.book, today: date }),
  pro: ({ book }, { active }) => setPro(book, active),

  async contact({ book, contacts, baseCurrency }, { key, name, type, currency = baseCurrency, terms }) {
    const id = await addContact(book, { name, type: type as ContactType, currency, paymentTermDays: terms });
    contacts.set(key, { id, currency });
  },
  async product(session, step) {
    const { key, name, sku, barcode } = step;
    const fields = { name, sku, barcode, kind: step.kind as ProductKind, minStock: qty(step.minStock) };
    session.products.set(key, await addProduct(session.book, { ...pricesOf(session, step), ...fields }));
  },
  prices: (session, step) =>
    updateProduct(session.book, { id: session.products.of(step.product ?? ""), ...pricesOf(session, step) }),
  warehouse: async ({ book, warehouses }, { key }) => warehouses.set(key, await addWarehouse(book, key)),
  async account({ book, accounts, baseCurrency }, { key, kind, currency = baseCurrency, opening }) {
    const openingBalance = moneyIn(currency)(opening);
    accounts.set(key, {
      id: await addAccount(book, { name: key, kind: kind as AccountKind, currency, openingBalance }),
      currency,
    });
  },
  archive: ({ book, contacts, products }, { contact, product = "" }) =>
    contact
      ? archiveContact(book, { id: contacts.of(contact).id, archived: true })
      : archiveProduct(book, { id: products.of(product), archived: true }),
  async delete(
    { book, contacts, products, warehouses, documents },
    { contact, product, warehouse, document = "" },
  ) {
    if (contact) return deleteContact(book, contacts.of(contact).id);
    if (product) return deleteProduct(book, products.of(product));
    if (warehouse) return deleteWarehouse(book, warehouses.of(warehouse));
    await deleteDocument(book, documents.of(document));
    documents.delete(document);
  },

  async opening({ book, contacts, openings }, { key, contact = "", side = "sale", amount, date, due }) {
    const { id: contactId, currency } = contacts.of(contact);
    openings.set(
      key,
      await addOpeningBalance(book, {
        contactId,
        side,
        amount: moneyIn(currency)(amount),
        date,
        dueDate: due,
      }),
    );
  },
  async sale(session, step) {
    const accountId = session.accounts.optional(step.account)?.id;
    const paid = moneyIn(currencyOf(session, step.contact))(step.paid);
    session.documents.set(
      step.key,
      (await recordSale(session.book, { ...contentOf(session, step), accountId, paid })).id,
    );
  },
  async payment(session, step) {
    const account = session.accounts.of(step.account ?? "");
    const paymentId = await recordPayment(session.book, {
      accountId: account.id,
      direction: step.direction as MoneyDirection,
      amount: moneyIn(account.currency)(step.amount),
      date: step.date,
      contactId: session.contacts.optional(step.contact)?.id,
      side: step.side,
      debtIds: await Promise.all((step.settle ?? []).map((key) => debtOf(session, key))),
    });
    session.payments.set(step.key, paymentId);
  },
  void: ({ book, payments }, { payment }) => voidPayment(book, payments.of(payment)),
  async "move-money"({ book, accounts }, step) {
    const [from, to] = [accounts.of(step.from), accounts.of(step.to)];
    const amounts = {
      amount: moneyIn(from.currency)(step.amount),
      received: moneyIn(to.currency)(step.received),
    };
    await transferMoney(book, { fromAccountId: from.id, toAccountId: to.id, date: step.date, ...amounts });
  },

  async document(session, step) {
    const kind = { type: step.type, direction: step.direction ?? "sale" } as Pick<
      NewDocument,
      "type" | "direction"
    >;
    session.documents.set(
      step.key,
      await createDocument(session.book, { ...contentOf(session, step), ...kind, draft: step.draft }),
    );
  },
  issue: ({ book, documents }, { document = "" }) => issueDocument(book, documents.of(document)),
  convert: async ({ book, documents }, { key, document = "" }) =>
    documents.set(key, (await convertDocument(book, documents.of(document))).id),
  async return(session, step) {
    const { book, documents } = session;
    const refundAccountId = session.accounts.optional(step.refund)?.id;
    const { id } = step.invoice
      ? await returnInvoiceLines(book, {
          invoiceId: documents.of(step.invoice),
          lines: step.lines.map((line) => ({ position: line.line ?? -1, qty: qty(line.qty) })),
          warehouseId: session.warehouses.optional(step.warehouse),
          date: step.date,
          refundAccountId,
        })
      : await returnWithoutInvoice(book, {
          ...contentOf(session, step),
          direction: (step.direction ?? "sale") as Side,
          refundAccountId,
        });
    documents.set(step.key, id);
  },
  cancel: ({ book, documents, accounts }, { document = "", refund }) =>
    cancelDocument(book, { id: documents.of(document), refundAccountId: accounts.optional(refund)?.id }),

  async "stock-in"(session, step) {
    const unitCost = moneyIn(currencyOf(session, step.invoice && step.supplier))(step.cost);
    const received = await enterStock(session.book, {
      lines: [{ productId: session.products.of(step.product ?? ""), qty: qty(step.qty), unitCost }],
      warehouseId: session.warehouses.optional(step.warehouse),
      date: step.date,
      supplierId: session.contacts.optional(step.supplier)?.id,
      invoice: step.invoice ? {} : undefined,
    });
    if (step.invoice && "invoice" in received) session.documents.set(step.invoice, received.invoice.id);
  },
  transfer: ({ book, products, warehouses }, step) =>
    transferStock(book, {
      fromWarehouseId: warehouses.of(step.from),
      toWarehouseId: warehouses.of(step.to),
      date: step.date,
      lines: [{ productId: products.of(step.product ?? ""), qty: qty(step.qty) }],
    }),
  count: ({ book, products, warehouses }, step) =>
    countStock(book, {
      warehouseId: warehouses.optional(step.warehouse),
      lines: [{ productId: products.of(step.product ?? ""), counted: qty(step.qty) }],
    }),
};
