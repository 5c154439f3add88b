import { packed } from "@/database/packed";
import { appendRows } from "@/database/rows";
import { heldBefore } from "@/database/schema/costs";
import { unitsOfLine } from "@/database/schema/documents";
import type { Sql } from "@/database/sql";
import { BASE_CURRENCY } from "../business/model";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import { inBaseCurrency, type ExchangeRate } from "../money/exchangeRate";
import { FINE, fineOf, fromFine, worthInSql, type UnitPrice } from "../money/unitPrice";
import { ONE_UNIT, roundedQuotient, type Money, type Quantity } from "../money/units";
import { adjustments, besidesSales } from "./leaving";

/** Some products from a day on. In SQL they are `IN_SCOPE` and `$since`. */
export interface Scope {
  productIds: readonly number[];
  since: IsoDate;
}

export const IN_SCOPE = "SELECT value FROM json_each($productIds)";

export const paramsOf = ({ productIds, since }: Scope): Record<"productIds" | "since", string> => ({
  productIds: JSON.stringify(productIds),
  since,
});

interface Incoming {
  productId: number;
  date: IsoDate;
  units: Quantity;
  amount: Money;
  /** Null for the base currency. */
  currency: Currency | null;
  rate: ExchangeRate | null;
  baseCurrency: Currency;
  held: Quantity;
  averageBefore: UnitPrice | null;
}

/** What came in with a cost. An invoice gives one even when it is 0. */
const INCOMING = `
  WITH deliveries AS MATERIALIZED (
    SELECT id, issue_date, currency, rate, iif(type = 'invoice', id, (
      SELECT id FROM documents INDEXED BY documents_by_source
      WHERE source_id = d.id AND type = 'invoice' AND state = 'issued')) AS invoice_id
    FROM documents d WHERE state = 'issued' AND id IN (
      SELECT m.document_id FROM ${besidesSales(IN_SCOPE, "$since")} AND m.reason IN ('purchase', 'delivery') AND m.qty > 0)
  ), sent_back AS MATERIALIZED (
    SELECT invoice_id, l.source_position AS position, sum(${unitsOfLine("l")}) AS units, sum(l.net) AS net
    FROM deliveries CROSS JOIN documents r INDEXED BY documents_by_source ON r.source_id = invoice_id
      CROSS JOIN document_lines l ON l.document_id = r.id
    WHERE r.type = 'return' AND r.state = 'issued' GROUP BY 1, 2
  ), incoming (productId, date, units, amount, currency, rate, billed) AS (
    SELECT m.product_id, m.date, m.qty, m.worth, NULL, NULL, 0
    FROM ${besidesSales(IN_SCOPE, "$since")} AND m.reason = 'entry' AND NOT b.undone
    UNION ALL
    SELECT product_id, date, qty, ${worthInSql("qty", "price")}, NULL, NULL, 0 FROM (${adjustments(IN_SCOPE, "$since")})
    UNION ALL
    SELECT l.product_id, came.issue_date, ${unitsOfLine("l")} - coalesce(back.units, 0),
      max(0, coalesce(billed.net, l.net) - coalesce(back.net, 0)), came.currency,
      iif(invoice.id IS NULL, came.rate, invoice.rate), invoice.id IS NOT NULL
    FROM deliveries came CROSS JOIN document_lines l ON l.document_id = came.id
      LEFT JOIN documents invoice ON invoice.id = came.invoice_id
      LEFT JOIN document_lines billed ON billed.document_id = came.invoice_id AND billed.position = l.position
      LEFT JOIN sent_back back ON back.invoice_id = came.invoice_id AND back.position = l.position
    WHERE l.product_id IN (${IN_SCOPE}) AND (SELECT kind FROM products WHERE id = l.product_id) = 'product'
  )
  SELECT *, ${BASE_CURRENCY} AS baseCurrency, ${heldBefore("productId", "incoming.date")} AS held,
    (SELECT average FROM product_averages a WHERE a.product_id = productId AND a.date < $since
     ORDER BY a.date DESC LIMIT 1) AS averageBefore
  FROM incoming WHERE units > 0 AND (amount > 0 OR billed) ORDER BY productId, date`;

export type DayAverage = [productId: number, date: IsoDate, average: UnitPrice];

/** What the rows of `product_averages` should be, in the order of its key. It reads no day before the scope. */
export async function averagesOf(sql: Sql, scope: Scope): Promise<DayAverage[]> {
  const incoming = await packed<Incoming>(
    sql,
    ["productId", "date", "units", "amount", "currency", "rate", "baseCurrency", "held", "averageBefore"],
    INCOMING,
    paramsOf(scope),
  );
  const averages: DayAverage[] = [];
  let pool = { units: 0n, value: 0n };
  for (const {
    productId,
    date,
    units,
    amount,
    currency,
    rate,
    baseCurrency,
    held,
    averageBefore,
  } of incoming) {
    const worth = inBaseCurrency(amount, { currency: currency ?? baseCurrency, baseCurrency, rate });
    if (worth === null) continue;
    const [lastProductId, lastDate, lastAverage] = averages.at(-1) ?? [];
    if (lastProductId === productId && lastDate === date) {
      averages.pop();
    } else {
      const old = lastProductId === productId ? lastAverage : averageBefore;
      pool =
        old && held > 0
          ? { units: BigInt(held), value: BigInt(held) * fineOf(old) }
          : { units: 0n, value: 0n };
    }
    pool.units += BigInt(units);
    pool.value += BigInt(worth) * FINE * BigInt(ONE_UNIT);
    averages.push([productId, date, fromFine(roundedQuotient(pool.value, pool.units))]);
  }
  return averages;
}

export async function rewriteAverages(sql: Sql, scope: Scope): Promise<void> {
  const averages = await averagesOf(sql, scope);
  await sql.run(
    `DELETE FROM product_averages WHERE product_id IN (${IN_SCOPE}) AND date >= $since`,
    paramsOf(scope),
  );
  await appendRows(sql, "product_averages", "product_id, date, average", averages);
}
