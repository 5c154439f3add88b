export const PURPOSES = [
  "sale",
  "collection",
  "customerRefund",
  "purchase",
  "supplierPayment",
  "supplierRefund",
  "transferIn",
  "transferOut",
  "surplus",
  "shortage",
  "otherIn",
  "otherOut",
] as const;

/** Why money moved, as the owner would put it. */
export type Purpose = (typeof PURPOSES)[number];

/** For `payments m`. */
export const PURPOSE = `CASE
  WHEN m.kind = 'transfer' THEN iif(m.direction = 'in', 'transferIn', 'transferOut')
  WHEN m.kind = 'difference' THEN iif(m.direction = 'in', 'surplus', 'shortage')
  WHEN m.side IS NULL THEN iif(m.direction = 'in', 'otherIn', 'otherOut')
  WHEN m.side = 'sale' THEN iif(m.direction = 'out', 'customerRefund', iif(m.kind = 'invoice', 'sale', 'collection'))
  ELSE iif(m.direction = 'in', 'supplierRefund', iif(m.kind = 'invoice', 'purchase', 'supplierPayment')) END`;

/** For `payments m`: what it did to its account's balance. */
export const EFFECT = "iif(m.voided, 0, iif(m.direction = 'in', m.amount, -m.amount))";
