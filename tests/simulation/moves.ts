import { countAccount } from "@/ledger/accounts/count";
import {
  addAccount,
  archiveAccount,
  deleteAccount,
  setDefaultAccount,
  updateAccount,
} from "@/ledger/accounts/operations";
import { correctTransfer, transferMoney } from "@/ledger/accounts/transfer";
import { repairTotals } from "@/ledger/audit/audit";
import { markBackedUp } from "@/ledger/backup/write";
import type { Operation } from "@/ledger/book";
import { setPro, updateBusiness } from "@/ledger/business/operations";
import { setUpBusiness } from "@/ledger/business/setUp";
import { addContact, archiveContact, deleteContact, updateContact } from "@/ledger/contacts/operations";
import { addOpeningBalance, voidEntry, writeOffDebt } from "@/ledger/debts/operations";
import { cancelDocument } from "@/ledger/documents/cancel";
import { convertDocument } from "@/ledger/documents/convert";
import { raiseNextNumber } from "@/ledger/documents/numbers";
import {
  acceptQuote,
  createDocument,
  deleteDocument,
  issueDocument,
  reviseDocument,
} from "@/ledger/documents/operations";
import { returnInvoiceLines, returnWithoutInvoice } from "@/ledger/documents/returns";
import { recordSale } from "@/ledger/documents/sale";
import { importContacts, importProducts } from "@/ledger/import/operations";
import { correctPayment, recordPayment, voidPayment } from "@/ledger/payments/operations";
import { addProduct, archiveProduct, deleteProduct, updateProduct } from "@/ledger/products/operations";
import { logReminder, withdrawReminder } from "@/ledger/reminders/log";
import { reminderFacts } from "@/ledger/reminders/owed";
import { recordPromise, removePromise } from "@/ledger/reminders/promises";
import { resetTemplate, saveTemplate } from "@/ledger/reminders/templates";
import { ADJUSTMENT_REASONS, adjustStock } from "@/ledger/stock/adjust";
import { undoBatch } from "@/ledger/stock/batches";
import { countStock } from "@/ledger/stock/count";
import { enterStock } from "@/ledger/stock/receive";
import { transferStock } from "@/ledger/stock/transfer";
import {
  addWarehouse,
  deleteWarehouse,
  renameWarehouse,
  setDefaultWarehouse,
} from "@/ledger/stock/warehouses";
import { discardWork, keepWork } from "@/ledger/work/unfinished";
import type { World } from "./world";

export interface Move {
  operation: Operation<unknown, unknown>;
  /** How often it is drawn, against the others. */
  weight: number;
  input: (world: World) => unknown;
}

const move = <Input>(
  operation: Operation<Input, unknown>,
  weight: number,
  input: (world: World) => NoInfer<Input> | Promise<NoInfer<Input>>,
) => ({ operation, weight, input }) as Move;

const OWES = "id IN (SELECT contact_id FROM entries WHERE side = 'sale' AND open > 0)";

async function payment(w: World) {
  const side = w.side();
  const { contactId, accountId } = await w.party(side);
  const money = {
    accountId,
    amount: w.money(),
    date: w.date(),
    direction: w.dice.pick(["in", "in", "out"] as const),
  };
  if (w.dice.chance(0.2)) return money;
  const debt = await w.row(
    `SELECT id FROM entries WHERE contact_id = ${contactId} AND side = '${side}' AND open > 0`,
  );
  return { ...money, contactId, side, debtIds: debt && w.dice.maybe(0.5, [debt.id]) };
}

const transfer = async (w: World) => ({
  fromAccountId: await w.id("accounts"),
  toAccountId: await w.id("accounts"),
  amount: w.money(),
  received: w.dice.maybe(0.5, w.money()),
  date: w.date(),
});

const accountOf = (w: World, documentId: number) =>
  w.accountFor(`SELECT currency FROM documents WHERE id = ${documentId}`);

export const SET_UP = move(setUpBusiness, 0, (w) => ({
  name: "Simulated shop",
  baseCurrency: "EUR",
  country: "DE",
  defaultVat: 19_000,
  pricesIncludeVat: w.dice.chance(0.5),
  language: "en",
  warehouseName: "Main",
  accountName: "Cash",
}));

export const MOVES: Move[] = [
  SET_UP,
  move(updateBusiness, 1, (w) => ({ name: w.name("Shop"), pricesIncludeVat: w.dice.chance(0.5) })),
  move(setPro, 1, (w) => w.dice.chance(0.7)),
  move(repairTotals, 1, () => undefined),
  move(markBackedUp, 1, (w) => ({ takenOn: w.book.today, changes: 0 })),
  move(keepWork, 1, (w) => ({ name: "cart", token: w.name("token"), content: { lines: [] } })),
  move(discardWork, 1, () => "cart"),

  move(addContact, 2, (w) => ({
    name: w.name("Contact"),
    type: w.dice.pick(["customer", "both", "both", "supplier"] as const),
    currency: w.currency(),
    paymentTermDays: w.dice.pick([0, 30]),
    openingBalances: w.dice.maybe(0.3, [{ side: w.side(), amount: w.money(), date: w.date() }]),
  })),
  move(updateContact, 1, async (w) => ({
    id: await w.id("contacts"),
    name: w.name("Contact"),
    currency: w.dice.maybe(0.3, w.currency()),
  })),
  move(archiveContact, 1, async (w) => ({ id: await w.id("contacts"), archived: w.dice.chance(0.3) })),
  move(deleteContact, 1, (w) => w.id("contacts", "id NOT IN (SELECT contact_id FROM entries)")),

  move(addProduct, 2, (w) => ({
    name: w.name("Product"),
    kind: w.dice.maybe(0.15, "service" as const),
    barcode: w.dice.maybe(0.5, String(w.dice.between(1, 30)).padStart(w.dice.between(12, 14), "0")),
    purchasePrice: w.dice.maybe(0.8, w.money()),
    salePrice: w.money(),
    openingStock: w.dice.maybe(0.4, { qty: w.qty() }),
  })),
  move(updateProduct, 1, async (w) => ({
    id: await w.id("products"),
    purchasePrice: w.money(),
    kind: w.dice.maybe(0.2, "service" as const),
  })),
  move(archiveProduct, 1, async (w) => ({ id: await w.id("products"), archived: w.dice.chance(0.3) })),
  move(deleteProduct, 1, (w) => w.id("products", "id NOT IN (SELECT product_id FROM stock_levels)")),

  move(importProducts, 1, (w) => ({
    items: [1, -1].map((sign) => ({
      name: w.name("Product"),
      purchasePrice: w.money(),
      stock: sign * w.qty(),
    })),
  })),
  move(importContacts, 1, (w) => ({
    side: w.side(),
    items: [1, -1].map((sign) => ({ name: w.name("Contact"), balance: sign * w.money(), due: w.date() })),
  })),

  move(addWarehouse, 1, (w) => w.name("Store")),
  move(renameWarehouse, 1, async (w) => ({ id: await w.warehouse(), name: w.name("Store") })),
  move(setDefaultWarehouse, 1, (w) => w.warehouse()),
  move(deleteWarehouse, 2, (w) =>
    w.id("warehouses", "NOT deleted AND id NOT IN (SELECT warehouse_id FROM stock_levels WHERE qty <> 0)"),
  ),
  move(enterStock, 4, async (w) => {
    const { contactId, accountId } = await w.party("purchase");
    const lines = (await w.stockLines()).map((line) => ({
      ...line,
      unitCost: w.dice.maybe(0.9, w.money()),
      setsPurchasePrice: w.dice.chance(0.3),
    }));
    const invoice = w.dice.maybe(0.5, { accountId: w.dice.maybe(0.5, accountId) });
    return {
      lines,
      warehouseId: await w.warehouse(),
      date: w.date(),
      supplierId: w.dice.maybe(0.8, contactId),
      invoice,
    };
  }),
  move(transferStock, 2, async (w) => ({
    fromWarehouseId: await w.warehouse(),
    toWarehouseId: await w.warehouse(),
    lines: await w.stockLines(),
    date: w.date(),
  })),
  move(adjustStock, 1, async (w) => ({
    reason: w.dice.pick(ADJUSTMENT_REASONS),
    warehouseId: await w.warehouse(),
    lines: await w.stockLines(),
    date: w.date(),
  })),
  move(undoBatch, 2, (w) => w.id("stock_batches", "NOT undone")),
  move(countStock, 2, async (w) => ({
    warehouseId: await w.warehouse(),
    lines: (await w.stockLines()).map(({ productId, qty }) => ({ productId, counted: qty })),
  })),

  move(addAccount, 2, (w) => ({
    name: w.name("Bank"),
    kind: "bank" as const,
    currency: w.dice.pick(["EUR", "JPY"]),
    openingBalance: w.dice.maybe(0.5, w.money()),
  })),
  move(updateAccount, 1, async (w) => ({
    id: await w.id("accounts"),
    name: w.name("Till"),
    currency: w.dice.maybe(0.3, w.currency()),
    openingBalance: w.dice.maybe(0.3, 0),
  })),
  move(setDefaultAccount, 1, (w) => w.id("accounts")),
  move(archiveAccount, 1, async (w) => ({ id: await w.id("accounts"), archived: w.dice.chance(0.6) })),
  move(deleteAccount, 1, (w) => w.id("accounts", "id NOT IN (SELECT account_id FROM payments)")),
  move(countAccount, 1, async (w) => ({
    accountId: await w.id("accounts"),
    counted: w.money(),
    date: w.date(),
  })),
  move(transferMoney, 2, transfer),
  move(correctTransfer, 2, async (w) => ({
    ...(await transfer(w)),
    id: await w.id("payments", "kind = 'transfer' AND NOT voided"),
  })),
  move(recordPayment, 8, payment),
  move(voidPayment, 3, (w) => w.id("payments", "NOT voided")),
  move(correctPayment, 2, async (w) => ({ ...(await payment(w)), id: await w.id("payments", "NOT voided") })),
  move(addOpeningBalance, 2, async (w) => {
    const side = w.side();
    return {
      contactId: (await w.party(side)).contactId,
      side,
      amount: w.money() * w.dice.pick([1, -1]),
      date: w.date(),
    };
  }),
  move(writeOffDebt, 2, async (w) => ({ entryId: await w.id("entries", "open > 0") })),
  move(voidEntry, 2, (w) => w.id("entries", "kind IN ('writeOff', 'opening') AND NOT voided")),

  move(recordSale, 10, async (w) => {
    const { contactId, accountId } = await w.party("sale");
    const payer = {
      contactId: w.dice.maybe(0.75, contactId),
      accountId: w.dice.maybe(0.6, accountId),
      paid: w.dice.maybe(0.2, w.money()),
    };
    return { ...payer, lines: await w.lines(), warehouseId: await w.warehouse(), date: w.date() };
  }),
  move(createDocument, 6, async (w) => {
    const direction = w.side();
    const type = w.dice.pick(["quote", "quote", "order", "invoice", "delivery"] as const);
    return {
      type,
      direction,
      contactId: (await w.party(direction)).contactId,
      lines: await w.lines(),
      date: w.date(),
      draft: w.dice.chance(0.4),
    };
  }),
  move(reviseDocument, 2, async (w) => {
    const id = await w.id("documents", "state = 'draft' OR type IN ('quote', 'order')");
    const stored = await w.row(`SELECT contact_id FROM documents WHERE id = ${id}`);
    return { id, contactId: stored?.contact_id, lines: await w.lines(), issue: w.dice.chance(0.3) };
  }),
  move(issueDocument, 1, (w) => w.id("documents", "state = 'draft'")),
  move(deleteDocument, 1, (w) => w.id("documents", "state = 'draft'")),
  move(logReminder, 1, async (w) => {
    const contactId = await w.id("contacts", OWES);
    const facts = await reminderFacts(w.book, contactId).catch(() => null);
    return { contactId, channel: "sms" as const, tone: "firm" as const, amount: facts?.amount ?? w.money() };
  }),
  move(withdrawReminder, 1, (w) => w.id("reminders")),
  move(recordPromise, 1, async (w) => ({
    contactId: await w.id("contacts", OWES),
    date: w.date() ?? w.book.today,
  })),
  move(removePromise, 1, (w) => w.id("contacts")),
  move(saveTemplate, 1, (w) => ({
    language: "en",
    tone: "firm" as const,
    text: w.dice.pick(["Pay {amount}", "Pay"]),
  })),
  move(resetTemplate, 1, () => ({ language: "en", tone: "firm" as const })),
  move(raiseNextNumber, 1, (w) => ({ prefix: w.dice.pick(["INV", "QUO"]), next: w.dice.between(1, 20_000) })),
  move(acceptQuote, 1, (w) => w.id("documents", "type = 'quote'")),
  move(convertDocument, 6, (w) => w.id("documents", "NOT converted AND state <> 'cancelled'")),
  move(cancelDocument, 5, async (w) => {
    const id = await w.id("documents", "state = 'issued'");
    return { id, refundAccountId: w.dice.maybe(0.7, await accountOf(w, id)) };
  }),
  move(returnInvoiceLines, 4, async (w) => {
    const invoiceId = await w.id("documents", "type = 'invoice' AND state = 'issued'");
    const lines = [{ position: 0, qty: w.dice.pick([1, 250, 1000]) }];
    return { invoiceId, lines, refundAccountId: w.dice.maybe(0.6, await accountOf(w, invoiceId)) };
  }),
  move(returnWithoutInvoice, 2, async (w) => {
    const direction = w.side();
    const { contactId, accountId } = await w.party(direction);
    return {
      direction,
      contactId: w.dice.maybe(0.8, contactId),
      refundAccountId: w.dice.maybe(0.6, accountId),
      lines: await w.lines(),
      date: w.date(),
    };
  }),
];
