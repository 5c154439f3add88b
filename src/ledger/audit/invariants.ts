import { HUNDRED_PERCENT, ONE_UNIT } from "../money/units";

/**
 * True where `result` is not `product / divisor` rounded, found without dividing. Past 2^63 SQLite
 * multiplies in floating point, so there the test allows a quarter of a unit more.
 */
function misrounded(result: string, product: string, divisor: string): string {
  const error = `2 * (${result} * ${divisor} - ${product})`;
  return `(${error} NOT BETWEEN 1 - ${divisor} AND ${divisor}
    AND (typeof(${error}) = 'integer' OR 2 * abs(${error}) > 3 * ${divisor}))`;
}

/** Quantity times price, less the discount. */
const PRICED = "(net + prices_include_vat * vat)";

/** Faults in history itself, which no recomputing can mend. Each statement selects the rows at fault. */
export const INVARIANTS = {
  references: "SELECT 1 FROM pragma_foreign_key_check",

  lineAmounts: `
    SELECT d.id FROM document_lines CROSS JOIN documents d ON d.id = document_id
    WHERE source_position IS NULL AND (
      ${misrounded(PRICED, `qty * unit_price * (${HUNDRED_PERCENT} - discount)`, `${ONE_UNIT * HUNDRED_PERCENT}`)}
      OR ${misrounded("vat", `${PRICED} * vat_rate`, `(${HUNDRED_PERCENT} + prices_include_vat * vat_rate)`)})`,

  returnedLines: `
    SELECT d.source_id FROM documents d CROSS JOIN document_lines back ON back.document_id = d.id
      LEFT JOIN document_lines sold ON sold.document_id = d.source_id AND sold.position = back.source_position
    WHERE d.type = 'return' AND d.state = 'issued' AND d.source_id IS NOT NULL
    GROUP BY d.source_id, back.source_position
    HAVING sum(back.qty) > coalesce(sold.qty, 0)`,

  documentTotals: `
    SELECT id FROM documents d
    WHERE (subtotal, vat_total) IS NOT (SELECT sum(net), sum(vat) FROM document_lines WHERE document_id = d.id)`,

  documentEntries: `
    SELECT id FROM documents d WHERE contact_id IS NOT NULL AND type IN ('invoice', 'return') AND state <> 'draft'
      AND (1, contact_id, direction, currency, issue_date, iif(type = 'invoice', total, -total), state = 'cancelled') IS NOT (
        SELECT count(*), contact_id, side, currency, date, amount, voided FROM entries
        WHERE document_id = d.id AND kind = d.type)`,

  paymentEntries: `
    SELECT m.id FROM payments m JOIN accounts a ON a.id = m.account_id LEFT JOIN entries e ON e.payment_id = m.id
    WHERE m.currency <> a.currency OR iif(m.contact_id IS NULL, e.id IS NOT NULL,
      (e.contact_id, e.side, e.currency, e.date, e.voided, e.amount) IS NOT (m.contact_id, m.side, m.currency, m.date,
        m.voided, iif((m.direction = 'in') = (m.side = 'sale'), -m.amount, m.amount)))`,

  entryCurrencies:
    "SELECT e.id FROM entries e JOIN contacts c ON c.id = e.contact_id WHERE e.currency <> c.currency",

  allocations: `
    SELECT debt_id FROM allocations JOIN entries debt ON debt.id = debt_id JOIN entries credit ON credit.id = credit_id
    WHERE debt.amount <= 0 OR credit.amount >= 0 OR debt.contact_id <> credit.contact_id OR debt.side <> credit.side`,

  creditBesideDebt: `
    SELECT contact_id FROM entries WHERE open <> 0 GROUP BY contact_id, side HAVING min(open) < 0 AND max(open) > 0`,

  documentStock: `
    SELECT id FROM documents d
    WHERE (SELECT coalesce(sum(qty), 0) FROM stock_movements WHERE document_id = d.id) <> iif(
      state = 'issued' AND moves_stock,
      (SELECT coalesce(sum(qty), 0) FROM document_lines JOIN products p ON p.id = product_id
       WHERE document_id = d.id AND p.kind = 'product') * iif((direction = 'sale') = (type = 'return'), 1, -1),
      0)`,

  stockTransfers: `
    SELECT batch_id FROM stock_batches b CROSS JOIN stock_movements ON batch_id = b.id
    WHERE b.kind = 'transfer' OR b.undone GROUP BY batch_id, product_id HAVING sum(qty) <> 0`,

  moneyTransfers: `
    SELECT sent.id FROM payments sent LEFT JOIN payments got ON got.transfer_id = sent.id
    WHERE sent.kind = 'transfer' AND sent.direction = 'out'
      AND (got.voided IS NOT sent.voided OR (got.currency = sent.currency AND got.amount <> sent.amount))`,

  documentNumbers: `
    SELECT id FROM documents WHERE number IS NOT NULL AND CAST(substr(number, 10) AS INTEGER) > coalesce(
      (SELECT last_used FROM number_sequences WHERE prefix = substr(number, 1, 3) AND year = substr(number, 5, 4)), 0)`,
} as const;

export type InvariantName = keyof typeof INVARIANTS;
