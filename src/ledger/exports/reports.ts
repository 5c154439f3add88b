import type { VatBand } from "../documents/totals";
import type { Currency } from "../money/currency";
import { priceToDecimal } from "../money/unitPrice";
import type { Money } from "../money/units";
import type { DeadProduct, ValuedProduct } from "../reports/inventory";
import type { MonthFigures } from "../reports/monthly";
import type { ProductProfit } from "../reports/profit";
import { money, text, thousandths, writeCsv, type Columns, type CsvTarget } from "./csv";

const stockColumns = (currency: Currency): Columns<ValuedProduct> => ({
  name: (row) => text(row.name),
  sku: (row) => text(row.sku),
  barcode: (row) => text(row.barcode),
  category: (row) => text(row.category),
  unit: (row) => text(row.unit),
  stock: (row) => thousandths(row.stock),
  minStock: (row) => thousandths(row.minStock),
  vatRate: (row) => thousandths(row.vatRate),
  purchasePrice: (row) => priceToDecimal(row.purchasePrice, currency),
  salePrice: (row) => priceToDecimal(row.salePrice, currency),
  atPurchase: (row) => money(row.atPurchase, currency),
  atSale: (row) => money(row.atSale, currency),
  currency: () => currency,
});

export const writeInventory = (
  target: CsvTarget,
  products: readonly ValuedProduct[],
  currency: Currency,
): Promise<void> => writeCsv(target, products, stockColumns(currency));

export const writeDeadStock = (
  target: CsvTarget,
  products: readonly DeadProduct[],
  currency: Currency,
): Promise<void> =>
  writeCsv(target, products, { ...stockColumns(currency), lastSold: (row) => row.lastSoldOn ?? "" });

export const writeMonthly = (target: CsvTarget, months: readonly MonthFigures[]): Promise<void> =>
  writeCsv(target, months, {
    month: (row) => row.month,
    sales: (row) => money(row.sales, row.currency),
    salesVat: (row) => money(row.salesVat, row.currency),
    purchases: (row) => money(row.purchases, row.currency),
    purchasesVat: (row) => money(row.purchasesVat, row.currency),
    currency: (row) => row.currency,
  });

/** Cost and profit are empty where they are unknown. */
export const writeProfit = (target: CsvTarget, products: readonly ProductProfit[]): Promise<void> =>
  writeCsv(target, products, {
    name: (row) => text(row.name),
    sold: (row) => thousandths(row.qty),
    revenue: (row) => money(row.revenue, row.currency),
    cost: (row) => money(row.cost, row.currency),
    profit: (row) => money(row.profit, row.currency),
    currency: (row) => row.currency,
  });

/** A line of a report as it is worded for its reader. */
export interface ReportRow extends Partial<Pick<VatBand, "vatRate" | "net">> {
  item: string;
  category?: string;
  amount: Money;
  currency: Currency;
}

export const writeEarnings = (target: CsvTarget, rows: readonly ReportRow[]): Promise<void> =>
  writeCsv(target, rows, {
    item: (row) => text(row.item),
    category: (row) => text(row.category ?? null),
    amount: (row) => money(row.amount, row.currency),
    currency: (row) => row.currency,
  });

export const writeVat = (target: CsvTarget, rows: readonly ReportRow[]): Promise<void> =>
  writeCsv(target, rows, {
    item: (row) => text(row.item),
    vatRate: ({ vatRate }) => (vatRate === undefined ? "" : thousandths(vatRate)),
    net: (row) => money(row.net ?? null, row.currency),
    vat: (row) => money(row.amount, row.currency),
    currency: (row) => row.currency,
  });
