import { packed } from "@/database/packed";
import type { Flag } from "@/database/sql";
import { query } from "../book";
import type { Side } from "../contacts/model";
import type { IsoDate, Period } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import type { Product } from "../products/model";
import { rankedQuery } from "../products/ranking";
import {
  AMOUNT_OF_PAYMENT,
  AMOUNT_OF_WRITE_OFF,
  PART_OF_PAYMENT,
  PART_OF_WRITE_OFF,
  type EarningsFigure,
} from "./earnings";
import { SIGN } from "./history";
import { PRODUCT_SALES, splitByMonth } from "./profit";

/** A figure of Earnings or of the VAT report. What is behind it adds up to it. */
export type ReportFigure = EarningsFigure | "salesVat" | "purchasesVat" | "expensesVat";

export interface Behind<Figure> extends Period {
  figure: Figure;
  currency: Currency;
}

export interface RecordBehind {
  id: number;
  date: IsoDate;
  amount: Money;
  /** What shows it in full, and that one's id. */
  shownBy: "document" | "payment" | "contact";
  shownId: number;
  contactName: string | null;
  number: string | null;
  category: string | null;
  isDifference: Flag;
  note: string | null;
}

const documents = (side: Side, amount: string): string =>
  `SELECT id, issue_date AS date, currency, ${SIGN} * (${amount}) AS amount, 'document' AS shownBy, id AS shownId,
     contact_name AS contactName, number, NULL AS category, 0 AS isDifference, NULL AS note
   FROM documents d INDEXED BY documents_by_date
   WHERE type IN ('invoice', 'return') AND side = '${side}' AND state = 'issued'`;

const netOfLines = (where: string): string => `(SELECT coalesce(sum(net), 0)
  FROM document_lines LEFT JOIN products p ON p.id = product_id WHERE document_id = d.id AND ${where})`;

const payments = (where: string, amount: string): string =>
  `SELECT id, date, currency, ${amount} AS amount, 'payment' AS shownBy, id AS shownId, NULL AS contactName,
     NULL AS number, category, kind = 'difference' AS isDifference, note
   FROM payments INDEXED BY payments_besides_trade WHERE side IS NULL AND NOT voided AND ${where}`;

const paymentsIn = (figure: EarningsFigure): string =>
  payments(`${PART_OF_PAYMENT} = '${figure}'`, AMOUNT_OF_PAYMENT);

const writeOffsIn = (figure: EarningsFigure): string =>
  `SELECT id, date, currency, ${AMOUNT_OF_WRITE_OFF} AS amount, 'contact' AS shownBy, contact_id AS shownId,
     (SELECT name FROM contacts WHERE id = contact_id) AS contactName,
     (SELECT number FROM documents WHERE id = document_id) AS number, NULL AS category, 0 AS isDifference, note
   FROM entries INDEXED BY write_offs WHERE kind = 'writeOff' AND NOT voided AND ${PART_OF_WRITE_OFF} = '${figure}'`;

const RECORDS = {
  sales: documents("sale", "subtotal + rounding"),
  freeText: documents("sale", netOfLines("p.id IS NULL")),
  otherPurchases: documents("purchase", `rounding + ${netOfLines("p.kind IS NOT 'product'")}`),
  otherIncome: paymentsIn("otherIncome"),
  expenses: paymentsIn("expenses"),
  drawings: paymentsIn("drawings"),
  spentOnGoods: paymentsIn("spentOnGoods"),
  writeOffs: writeOffsIn("writeOffs"),
  taxWithheld: writeOffsIn("taxWithheld"),
  salesVat: documents("sale", "vat_total"),
  purchasesVat: documents("purchase", "vat_total"),
  expensesVat: payments("1", "vat"),
} satisfies Partial<Record<ReportFigure, string>>;

export type SumOfRecords = keyof typeof RECORDS;
export type SumOfProducts = Exclude<ReportFigure, SumOfRecords>;

const goodsSold = (amount: string, where: string): string =>
  `SELECT product_id, ${amount} AS amount FROM (${PRODUCT_SALES})
   WHERE ${where} AND (SELECT kind FROM products WHERE id = product_id) = 'product'`;

const losses = (amount: string): string =>
  `SELECT product_id, ${amount} AS amount FROM stock_losses WHERE date BETWEEN $from AND $to`;

const PRODUCTS: Record<SumOfProducts, string> = {
  // A cost is in the base currency, whichever currency the goods were sold in.
  costOfGoods: goodsSold("cost", "cost <> 0"),
  uncosted: goodsSold("uncosted", "uncosted <> 0 AND currency = $currency"),
  stockLost: losses("lost"),
  ownUse: losses("own_use"),
};

export const isSumOfRecords = (figure: string): figure is SumOfRecords => Object.hasOwn(RECORDS, figure);
export const isSumOfProducts = (figure: string): figure is SumOfProducts => Object.hasOwn(PRODUCTS, figure);

type Place = Pick<RecordBehind, "date" | "id">;

/** Newest first. */
export const recordsBehind = query(
  async (
    { sql },
    { figure, currency, from, to, after }: Behind<SumOfRecords> & { after?: Place },
  ): Promise<Page<RecordBehind, Place>> => {
    const rows = await sql.all<RecordBehind>(
      `SELECT * FROM (${RECORDS[figure]})
       WHERE date BETWEEN $from AND $date AND (date < $date OR id < $id) AND currency = $currency AND amount <> 0
       ORDER BY date DESC, id DESC LIMIT ${PAGE_SIZE}`,
      { currency, from, ...(after ?? { date: to, id: Number.MAX_SAFE_INTEGER }) },
    );
    return pageOf(rows, ({ date, id }) => ({ date, id }));
  },
);

interface ProductShare {
  productId: number;
  amount: Money;
}

type ProductFacts = Pick<Product, "name" | "unit" | "salePrice">;
export type ProductBehind = ProductShare & ProductFacts;

/** Largest first. */
export const productsBehind = rankedQuery<Behind<SumOfProducts>, { products: ProductShare[] }, ProductFacts>({
  columns: "p.name, p.unit, p.sale_price AS salePrice",
  rank: async ({ sql }, { figure, currency, from, to }) => ({
    products: await packed<ProductShare>(
      sql,
      ["productId", "amount"],
      `SELECT product_id AS productId, sum(amount) AS amount FROM (${PRODUCTS[figure]})
       GROUP BY 1 HAVING sum(amount) <> 0 ORDER BY 2 DESC, 1`,
      { ...(await splitByMonth(sql, { from, to })), currency },
    ),
  }),
});
