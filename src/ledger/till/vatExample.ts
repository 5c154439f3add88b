import { first } from "@/database/sql";
import { query } from "../book";
import { amountAt } from "../documents/pricing";
import { amountsAfter } from "../documents/totals";
import type { UnitPrice } from "../money/unitPrice";
import { ONE_UNIT, type Money, type Percent } from "../money/units";
import { switchedPrice } from "../products/margin";

interface Outcome {
  price: UnitPrice;
  /** For one unit, with its VAT. */
  pays: Money;
}

/** What switching "my prices include VAT" would do to one of the owner's products. */
export interface VatExample {
  name: string;
  now: Outcome;
  converted: Outcome;
  kept: Outcome;
}

/** Null where no product has both a price and VAT. */
export const vatExample = query(async ({ sql }): Promise<VatExample | null> => {
  const product = await first<{ name: string; price: UnitPrice; vatRate: Percent; included: number }>(
    sql,
    `SELECT name, sale_price AS price, vat_rate AS vatRate, (SELECT prices_include_vat FROM business) AS included
     FROM products WHERE vat_rate > 0 AND sale_price <> '0' ORDER BY archived, CAST(sale_price AS INTEGER) < 100, id LIMIT 1`,
  );
  if (!product) return null;
  const { name, price, vatRate } = product;
  const included = product.included === 1;

  function outcome(unitPrice: UnitPrice, includesVat: boolean): Outcome {
    const { net, vat } = amountsAfter(
      amountAt(ONE_UNIT, { unitPrice, discount: 0 }),
      0,
      vatRate,
      includesVat,
    );
    return { price: unitPrice, pays: net + vat };
  }
  return {
    name,
    now: outcome(price, included),
    converted: outcome(switchedPrice(price, vatRate, included), !included),
    kept: outcome(price, !included),
  };
});
