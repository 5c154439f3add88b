import { allAccounts } from "@/ledger/accounts/queries";
import type { Book, Query } from "@/ledger/book";
import { listContacts } from "@/ledger/contacts/list";
import type { Side } from "@/ledger/contacts/model";
import type { Period } from "@/ledger/dates/calendar";
import { agingTotals } from "@/ledger/debts/aging";
import { heldDeposits } from "@/ledger/debts/deposits";
import type { VatBand } from "@/ledger/documents/totals";
import { documentView } from "@/ledger/documents/view";
import { currencyDigits, type Currency } from "@/ledger/money/currency";
import { toDecimal, toShortDecimal } from "@/ledger/money/decimal";
import { PERCENT_DIGITS, QUANTITY_DIGITS, type Money, type Quantity } from "@/ledger/money/units";
import type { Page } from "@/ledger/paging";
import { productDetail } from "@/ledger/products/detail";
import { Refusal } from "@/ledger/refusal";
import { earnings, EARNINGS_PARTS, type EarningsPart } from "@/ledger/reports/earnings";
import { deadStock, inventoryValue } from "@/ledger/reports/inventory";
import { monthlyFigures } from "@/ledger/reports/monthly";
import { profitByProduct } from "@/ledger/reports/profit";
import { vatReport } from "@/ledger/reports/vat";
import { lowStock } from "@/ledger/stock/low";
import { todayFigures } from "@/ledger/today/queries";
import type { Session } from "./session";

const money = (amount: Money, currency: Currency): string => toDecimal(amount, currencyDigits(currency));
const qty = (amount: Quantity): string => toShortDecimal(amount, QUANTITY_DIGITS);

const amounts = (figures: Record<string, Money>, currency: Currency): Record<string, string> =>
  Object.fromEntries(Object.entries(figures).map(([name, amount]) => [name, money(amount, currency)]));

function keyFinder(keys: Iterable<[string, number]>): (id: number) => string {
  const byId = new Map([...keys].map(([key, id]) => [id, key]));
  return (id) => byId.get(id) ?? String(id);
}

function nested<Row>(rows: readonly Row[], place: (row: Row) => [string, string, unknown]): object {
  const all: Record<string, Record<string, unknown>> = {};
  for (const [outer, inner, value] of rows.map(place)) (all[outer] ??= {})[inner] = value;
  return all;
}

/** Every row of a list, a page at a time. */
async function allRows<Input, Row, Cursor>(
  book: Book,
  list: Query<Input & { after?: Cursor }, Page<Row, Cursor>>,
  input: Input,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let after: Cursor | null | undefined; after !== null;) {
    const page: Page<Row, Cursor> = await list(book, { ...input, after });
    rows.push(...page.rows);
    after = page.next;
  }
  return rows;
}

const contactKeys = ({ contacts }: Session): ((id: number) => string) =>
  keyFinder([...contacts].map(([key, { id }]) => [key, id]));

async function balances(session: Session, side: Side): Promise<object> {
  const keyOf = contactKeys(session);
  const all: Record<string, string> = {};
  for (const archived of [false, true]) {
    for (const { id, balance, currency } of await allRows(session.book, listContacts, {
      side,
      sort: "name" as const,
      archived,
    }))
      if (balance) all[keyOf(id)] = money(balance, currency);
  }
  return all;
}

/** Each formats the result of one of the queries that the screens use. */
export const FIGURES: Record<string, (session: Session, period: Period) => Promise<unknown>> = {
  receivable: (session) => balances(session, "sale"),
  payable: (session) => balances(session, "purchase"),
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
    const levels: [string, string, string][] = [];
    for (const [key, id] of products) {
      // A product that was deleted has no page.
      const detail = await productDetail(book, id).catch((error: unknown) =>
        error instanceof Refusal ? null : Promise.reject(error),
      );
      for (const level of detail?.levels ?? []) if (level.qty) levels.push([key, level.name, qty(level.qty)]);
    }
    return nested(levels, (level) => level);
  },
  lowStock: async ({ book, products }) =>
    (await lowStock(book, { whole: true })).rows.map(({ productId }) => productId).map(keyFinder(products)),
  deadStock: async ({ book, products }) =>
    (await deadStock(book, { whole: true })).rows.map(({ productId }) => productId).map(keyFinder(products)),
  async documents({ book, documents }) {
    const all: Record<string, object> = {};
    for (const [key, { id }] of documents) {
      const document = await documentView(book, id);
      const { number, total, vatTotal: vat, currency, dueDate: due } = document;
      const owed = document.type === "invoice" &&
        document.state === "issued" && { due, open: money(document.open, currency) };
      all[key] = { number, status: document.status, ...amounts({ total, vat }, currency), ...owed };
    }
    return all;
  },
  monthly: async ({ book }) =>
    nested(
      await monthlyFigures(book, { from: "1000-01", to: "2999-12" }),
      ({ currency, month, ...figures }) => [currency, month, amounts(figures, currency)],
    ),
  async profit({ book, products }, period) {
    const keyOf = keyFinder(products);
    const { rows } = await profitByProduct(book, { ...period, whole: true });
    return Object.fromEntries(
      rows
        .filter(({ isBase }) => isBase)
        .map((row) => [
          keyOf(row.productId),
          { qty: qty(row.qty), ...amounts({ revenue: row.revenue, cost: row.cost ?? 0 }, row.currency) },
        ]),
    );
  },
  earnings: async ({ book }, period) =>
    Object.fromEntries(
      (await earnings(book, period)).map((figures) => {
        const parts = [...(Object.keys(EARNINGS_PARTS) as EarningsPart[]), "profit" as const];
        return [
          figures.currency,
          amounts(Object.fromEntries(parts.map((part) => [part, figures[part]])), figures.currency),
        ];
      }),
    ),
  vat: async ({ book }, period) =>
    Object.fromEntries(
      (await vatReport(book, period)).map(({ currency, sales, purchases, ...sums }) => {
        const byRate = (bands: VatBand[]): object =>
          Object.fromEntries(
            bands.map(({ vatRate, ...band }) => [
              toShortDecimal(vatRate, PERCENT_DIGITS),
              amounts(band, currency),
            ]),
          );
        return [currency, { sales: byRate(sales), purchases: byRate(purchases), ...amounts(sums, currency) }];
      }),
    ),
  async deposits(session) {
    const keyOf = contactKeys(session);
    const held = await heldDeposits(session.book, "sale");
    return Object.fromEntries(held.map((each) => [keyOf(each.contactId), money(each.held, each.currency)]));
  },
  async inventory({ book, baseCurrency }) {
    const { atPurchase, atSale } = (await inventoryValue(book, {})).ranking;
    return amounts({ atPurchase, atSale }, baseCurrency);
  },
};
