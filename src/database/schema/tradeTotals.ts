import { staysExact } from "./checks";
import { unitsOfLine } from "./documents";
import type { SchemaPart } from "./part";

const adding = (...columns: string[]): string =>
  `ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = ${column} + excluded.${column}`).join(", ")}`;

/** +1 when an invoice starts to count or a return stops, and -1 the other way round. */
const COUNTS = `iif((new.state = 'issued') = (new.type = 'invoice'), 1, -1)`;

const SIGN = "iif(d.type = 'invoice', 1, -1)";
const COST_CHANGE = `${SIGN} * (coalesce(new.cost, 0) - coalesce(old.cost, 0))`;
const UNCOSTED_CHANGE = `${SIGN} * new.net * ((new.cost IS NULL) - (old.cost IS NULL))`;

/** Running totals of invoices less returns. */
export const TRADE_TOTALS: SchemaPart = {
  tables: {
    trade_days: `(
      date TEXT NOT NULL,
      currency TEXT NOT NULL,
      side TEXT NOT NULL,
      vat_rate INTEGER NOT NULL,
      net INTEGER NOT NULL DEFAULT 0,
      vat INTEGER NOT NULL DEFAULT 0,
      -- It is outside VAT, so it stands under the rate 0.
      rounding INTEGER NOT NULL DEFAULT 0,
      -- The parts of the net that are for goods, and for free text.
      goods INTEGER NOT NULL DEFAULT 0,
      free_text INTEGER NOT NULL DEFAULT 0,
      -- Of goods sold: their cost in the base currency, and the net of those whose cost is unknown.
      cost INTEGER NOT NULL DEFAULT 0,
      uncosted INTEGER NOT NULL DEFAULT 0,
      PRIMARY KEY (date, currency, side, vat_rate),
      ${staysExact("net", "vat", "cost")}
    ) STRICT, WITHOUT ROWID`,

    product_sales: `(
      month TEXT NOT NULL,
      currency TEXT NOT NULL,
      product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
      qty INTEGER NOT NULL,
      revenue INTEGER NOT NULL,
      cost INTEGER NOT NULL,
      -- The revenue of the lines whose cost is unknown.
      uncosted INTEGER NOT NULL,
      -- Invoice lines less return lines, which ranks the best sellers.
      times_sold INTEGER NOT NULL,
      PRIMARY KEY (month, currency, product_id),
      ${staysExact("qty", "revenue", "cost")}
    ) STRICT, WITHOUT ROWID`,
  },
  triggers: `
    CREATE TRIGGER document_counted AFTER UPDATE OF state ON documents
    WHEN new.type IN ('invoice', 'return') AND (old.state = 'issued') <> (new.state = 'issued') BEGIN
      INSERT INTO trade_days (date, currency, side, vat_rate, net, vat, goods, free_text, cost, uncosted)
        SELECT new.issue_date, new.currency, new.side, l.vat_rate, ${COUNTS} * sum(net), ${COUNTS} * sum(vat),
          ${COUNTS} * sum(iif(kind = 'product', net, 0)), ${COUNTS} * sum(iif(kind IS NULL, net, 0)),
          ${COUNTS} * sum(iif(kind = 'product', coalesce(cost, 0), 0)),
          ${COUNTS} * sum(iif(kind = 'product' AND new.side = 'sale' AND cost IS NULL, net, 0))
        FROM document_lines l LEFT JOIN products p ON p.id = product_id WHERE document_id = new.id GROUP BY l.vat_rate
        ${adding("net", "vat", "goods", "free_text", "cost", "uncosted")};
      INSERT INTO trade_days (date, currency, side, vat_rate, rounding)
        SELECT new.issue_date, new.currency, new.side, 0, ${COUNTS} * new.rounding WHERE new.rounding <> 0
        ${adding("rounding")};
      INSERT INTO product_sales
        SELECT substr(new.issue_date, 1, 7), new.currency, product_id, ${COUNTS} * ${unitsOfLine("l")}, ${COUNTS} * net,
          ${COUNTS} * coalesce(cost, 0), ${COUNTS} * iif(cost IS NULL, net, 0), ${COUNTS}
        FROM document_lines l WHERE new.side = 'sale' AND document_id = new.id AND product_id IS NOT NULL
        ${adding("qty", "revenue", "cost", "uncosted", "times_sold")};
    END;

    CREATE TRIGGER line_costed AFTER UPDATE OF cost ON document_lines
    WHEN (SELECT state = 'issued' AND type IN ('invoice', 'return') FROM documents WHERE id = new.document_id) BEGIN
      INSERT INTO trade_days (date, currency, side, vat_rate, cost, uncosted)
        SELECT d.issue_date, d.currency, d.side, new.vat_rate, ${COST_CHANGE}, ${UNCOSTED_CHANGE}
        FROM documents d, products p WHERE d.id = new.document_id AND p.id = new.product_id AND p.kind = 'product'
        ${adding("cost", "uncosted")};
      INSERT INTO product_sales
        SELECT substr(d.issue_date, 1, 7), d.currency, new.product_id, 0, 0, ${COST_CHANGE}, ${UNCOSTED_CHANGE}, 0
        FROM documents d WHERE d.id = new.document_id
        ${adding("cost", "uncosted")};
    END;`,
};
