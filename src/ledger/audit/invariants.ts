/** Faults in history itself, which no recomputing can mend. Each statement selects the rows at fault. */
export const INVARIANTS = {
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
