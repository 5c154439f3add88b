import { allAccounts } from "@/ledger/accounts/queries";
import { contactById } from "@/ledger/contacts/search";
import { agingTotals } from "@/ledger/debts/aging";
import { statusOf } from "@/ledger/documents/model";
import { documentById } from "@/ledger/documents/queries";
import { currencyDigits, type Currency } from "@/ledger/money/currency";
import { toDecimal, toShortDecimal } from "@/ledger/money/decimal";
import { QUANTITY_DIGITS, type Money, type Quantity } from "@/ledger/money/units";
import { isLow } from "@/ledger/products/model";
import { productsByIds } from "@/ledger/products/search";
import { deadStock, inventoryValue } from "@/ledger/reports/inventory";
import { monthlyFigures } from "@/ledger/reports/monthly";
import { profitByProduct } from "@/ledger/reports/profit";
import { stockLevelsOf } from "@/ledger/stock/levels";
import { todayFigures } from "@/ledger/today/queries";
import type { Keys, Session } from "./session";

const money = (amount: Money, currency: Currency): string => toDecimal(amount, currencyDigits(currency));
const qty = (amount: Quantity): string => toShortDecimal(amount, QUANTITY_DIGITS);

const amounts = (figures: Record<string, Money>, currency: Currency): Record<string, string> =>
  Object.fromEntries(Object.entries(figures).map(([name, amount]) => [name, money(amount, currency)]));

function keyFinder(keys: Keys<number>): (id: number) => string {
  const byId = new Map([...keys].map(([key, id]) => [id, key]));
  return (id) => byId.get(id) ?? String(id);
}

function nested<Row>(rows: readonly Row[], place: (row: Row) => [string, string, unknown]): object {
  const all: Record<string, Record<string, unknown>> = {};
  for (const [outer, inner, value] of rows.map(place)) (all[outer] ??= {})[inner] = value;
  return all;
}

async function balances({ book, contacts }: Session, side: "receivable" | "payable"): Promise<object> {
  const all: Record<string, string> = {};
  for (const [key, { id, currency }] of contacts) {
    const balance = (await contactById(book, id))?.[side];
    if (balance) all[key] = money(balance, currency);
  }
  return all;
}

/** Each formats the result of one of the queries that the screens use. */
export const FIGURES: Record<string, (session: Session) => Promise<unknown>> = {
  receivable: (session) => balances(session, "receivable"),
  payable: (session) => balances(session, "payable"),
  aging: async ({ book }) =>
    Object.fromEntries(
      (await agingTotals(book, "sale")).map(({ currency, notDue, upTo30, upTo60, over60 }) => [
        currency,
        amounts({ notDue, "0-30": upTo30, "30-60": upTo60, "60+": over60 }, currency),
      ]),
    ),
  overdue: async ({ book }) =>
    Object.fromEntries(
      (await todayFigures(book)).receivables.map(({ currency, overdue, overdueCount }) => [
        currency,
        { total: money(overdue, currency), count: overdueCount },
      ]),
    ),
  trend: async ({ book }) =>
    Object.fromEntries(
      (await todayFigures(book)).trend.map(({ currency, amounts: days }) => [
        currency,
        days.map((day) => money(day, currency)),
      ]),
    ),
  pendingOrders: async ({ book }) => (await todayFigures(book)).pendingOrders,
  accounts: async ({ book }) =>
    Object.fromEntries(
      (await allAccounts(book)).map(({ name, balance, currency }) => [name, money(balance, currency)]),
    ),
  async stock({ book, products }) {
    const keyOf = keyFinder(products);
    const levels = await stockLevelsOf(book, [...products.values()]);
    return nested(levels, (level) => [keyOf(level.productId), level.warehouseName, qty(level.qty)]);
  },
  lowStock: async ({ book, products }) =>
    (await productsByIds(book, [...products.values()]))
      .filter(isLow)
      .map(({ id }) => id)
      .map(keyFinder(products)),
  deadStock: async ({ book, products }) =>
    (await deadStock(book, { whole: true })).rows.map(({ productId }) => productId).map(keyFinder(products)),
  async documents({ book, documents }) {
    const all: Record<string, object> = {};
    for (const [key, id] of documents) {
      const document = await documentById(book, id);
      const { number, total, vatTotal: vat, currency, dueDate: due } = document;
      const owed = document.type === "invoice" &&
        document.state === "issued" && { due, open: money(document.open, currency) };
      all[key] = { number, status: statusOf(document), ...amounts({ total, vat }, currency), ...owed };
    }
    return all;
  },
  monthly: async ({ book }) =>
    nested(
      await monthlyFigures(book, { from: "1000-01", to: "2999-12" }),
      ({ currency, month, ...figures }) => [currency, month, amounts(figures, currency)],
    ),
  async profit({ book, products }) {
    const keyOf = keyFinder(products);
    const { rows } = await profitByProduct(book, { from: "1000-01-01", to: "2999-12-31", whole: true });
    return Object.fromEntries(
      rows
        .filter(({ isBase }) => isBase)
        .map((row) => [
          keyOf(row.productId),
          { qty: qty(row.qty), ...amounts({ revenue: row.revenue, cost: row.cost ?? 0 }, row.currency) },
        ]),
    );
  },
  async inventory({ book, baseCurrency }) {
    const { atPurchase, atSale } = (await inventoryValue(book, {})).ranking;
    return amounts({ atPurchase, atSale }, baseCurrency);
  },
};
