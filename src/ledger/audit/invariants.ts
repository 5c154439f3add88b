import { byRows, inRange } from "@/database/ranges";
import { unitsOfLine } from "@/database/schema/documents";
import { IS_HELD } from "../debts/entries";
import { FINE, fineInSql } from "../money/unitPrice";
import { HUNDRED_PERCENT, ONE_UNIT } from "../money/units";
import { checkBy } from "./check";

/**
 * True where `result` is not `product / divisor` rounded, found without dividing. Past 2^63 SQLite
 * multiplies in floating point, so there the test allows a quarter of a unit more.
 */
function misrounded(result: string, product: string, divisor: string): string {
  const error = `2 * (${result} * ${divisor} - ${product})`;
  return `(${error} NOT BETWEEN 1 - ${divisor} AND ${divisor}
    AND (typeof(${error}) = 'integer' OR 2 * abs(${error}) > 3 * ${divisor}))`;
}

/** What a line comes to after its share of the amount off, with VAT where its price has it. */
const PAID = "(net + prices_include_vat * vat)";
const AMOUNT_SCALE = String(ONE_UNIT * HUNDRED_PERCENT * Number(FINE));

const BY_DOCUMENTS = byRows("documents", "id", 5000);

/** Faults in history itself, which no recomputing can mend. */
export const INVARIANTS = {
  references: checkBy(null, "SELECT NULL AS id FROM pragma_foreign_key_check"),

  lineAmounts: checkBy(
    "documents",
    `
    SELECT d.id FROM document_lines CROSS JOIN documents d ON d.id = document_id
    WHERE ${inRange("document_id")} AND (d.type <> 'return' OR source_position IS NULL) AND (
      ${misrounded(`(${PAID} + share)`, `qty * ${fineInSql("unit_price")} * (${HUNDRED_PERCENT} - discount)`, AMOUNT_SCALE)}
      OR ${misrounded("vat", `${PAID} * vat_rate`, `(${HUNDRED_PERCENT} + prices_include_vat * vat_rate)`)})`,
    BY_DOCUMENTS,
  ),

  takenLines: checkBy(
    "documents",
    `
    SELECT d.source_id AS id FROM documents d CROSS JOIN document_lines part ON part.document_id = d.id
      LEFT JOIN document_lines whole ON whole.document_id = d.source_id AND whole.position = part.source_position
    WHERE d.type <> 'order' AND d.state = 'issued' AND d.source_id IS NOT NULL AND d.corrects_id IS NULL
      -- A supplier may send more than was ordered.
      AND (d.side, (SELECT type FROM documents WHERE id = d.source_id)) <> ('purchase', 'order')
    GROUP BY d.source_id, d.type = 'return', part.source_position
    HAVING sum(part.qty) > coalesce(whole.qty, 0)`,
  ),

  chains: checkBy(
    "documents",
    `
    SELECT d.id FROM documents d JOIN documents s ON s.id = d.source_id
    WHERE d.state = 'issued' AND (d.job_id, d.goods_date) IS NOT (
      iif(d.type = 'return', NULL, iif(s.type IN ('quote', 'order'), coalesce(s.job_id, s.id), s.job_id)),
      iif(s.type IN ('quote', 'order'), NULL, coalesce(s.goods_date, s.issue_date)))`,
  ),

  documentTotals: checkBy(
    "documents",
    `
    SELECT id FROM documents d WHERE ${inRange("id")} AND (subtotal, vat_total, amount_off) IS NOT (
      SELECT sum(net), sum(vat), sum(share) FROM document_lines WHERE document_id = d.id)`,
    BY_DOCUMENTS,
  ),

  documentEntries: checkBy(
    "documents",
    `
    SELECT id FROM documents d WHERE contact_id IS NOT NULL AND type IN ('invoice', 'return') AND state <> 'draft'
      AND (1, contact_id, side, currency, issue_date, iif(type = 'invoice', total, -total), state = 'cancelled') IS NOT (
        SELECT count(*), contact_id, side, currency, date, amount, voided FROM entries
        WHERE document_id = d.id AND kind = d.type)`,
  ),

  paymentEntries: checkBy(
    "payments",
    `
    SELECT m.id FROM payments m JOIN accounts a ON a.id = m.account_id LEFT JOIN entries e ON e.payment_id = m.id
    WHERE m.currency <> a.currency OR iif(m.contact_id IS NULL, e.id IS NOT NULL,
      (e.contact_id, e.side, e.currency, e.date, e.voided, e.amount) IS NOT (m.contact_id, m.side, m.currency, m.date,
        m.voided, iif((m.direction = 'in') = (m.side = 'sale'), -m.amount, m.amount)))`,
  ),

  entryCurrencies: checkBy(
    "entries",
    "SELECT e.id FROM entries e JOIN contacts c ON c.id = e.contact_id WHERE e.currency <> c.currency AND NOT voided",
  ),

  allocations: checkBy(
    "entries",
    `
    SELECT debt_id AS id FROM allocations JOIN entries debt ON debt.id = debt_id JOIN entries credit ON credit.id = credit_id
    WHERE debt.amount <= 0 OR credit.amount >= 0 OR debt.contact_id <> credit.contact_id OR debt.side <> credit.side`,
  ),

  creditBesideDebt: checkBy(
    "contacts",
    `
    SELECT contact_id AS id FROM entries e WHERE open <> 0 AND NOT ${IS_HELD}
    GROUP BY contact_id, side HAVING min(open) < 0 AND max(open) > 0`,
  ),

  documentStock: checkBy(
    "documents",
    `
    SELECT id FROM documents d WHERE ${inRange("id")}
      AND (SELECT coalesce(sum(qty), 0) FROM stock_movements WHERE document_id = d.id) <> iif(
      state = 'issued' AND moves_stock,
      (SELECT coalesce(sum(${unitsOfLine("l")}), 0) FROM document_lines l JOIN products p ON p.id = product_id
       WHERE document_id = d.id AND p.kind = 'product') * iif((side = 'sale') = (type = 'return'), 1, -1),
      0)`,
    BY_DOCUMENTS,
  ),

  stockTransfers: checkBy(
    "stock_batches",
    `
    SELECT batch_id AS id FROM stock_batches b CROSS JOIN stock_movements ON batch_id = b.id
    WHERE b.kind = 'transfer' OR b.undone GROUP BY batch_id, product_id HAVING sum(qty) <> 0`,
  ),

  moneyTransfers: checkBy(
    "payments",
    `
    SELECT sent.id FROM payments sent LEFT JOIN payments got ON got.transfer_id = sent.id
    WHERE sent.kind = 'transfer' AND sent.direction = 'out'
      AND (got.voided IS NOT sent.voided OR (got.currency = sent.currency AND got.amount <> sent.amount))`,
  ),

  documentNumbers: checkBy(
    "documents",
    `
    SELECT id FROM documents WHERE number IS NOT NULL AND CAST(substr(number, 10) AS INTEGER) > coalesce(
      (SELECT last_used FROM number_sequences WHERE prefix = substr(number, 1, 3) AND year = substr(number, 5, 4)), 0)`,
  ),
};

export type InvariantName = keyof typeof INVARIANTS;
