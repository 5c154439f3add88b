import type { Sql } from "@/database/sql";
import { query, type Writing } from "../book";
import type { IsoDate } from "../dates/calendar";
import { heldFor } from "../debts/deposits";
import { applyBill } from "../documents/bill";
import { compose } from "../documents/compose";
import { followerOf } from "../documents/convert";
import { issueSaved, type Settlement } from "../documents/issue";
import { linked } from "../documents/linking";
import { IS_PENDING_ORDER, type Bill, type DocumentLine, type StoredDocument } from "../documents/model";
import { loadSource, qtyLeft, type Source } from "../documents/pieces";
import { tendersOf, type InvoiceInput } from "../documents/sale";
import { insertDraft, loadDocument } from "../documents/store";
import type { Currency } from "../money/currency";
import { roundedRatio, sumOf, type Money } from "../money/units";
import { refuse } from "../refusal";

export interface AwaitedOrder {
  id: number;
  /** Null for a draft. */
  number: string | null;
  supplierName: string;
  date: IsoDate;
  total: Money;
  currency: Currency;
}

const MOST_OFFERED = 5;

/** The latest purchase orders that are pending: a supplier's, or without one anybody's. */
export const awaitedOrders = query(({ sql, today }, supplierId: number | null): Promise<AwaitedOrder[]> =>
  sql.all(
    `SELECT d.id, number, (SELECT name FROM contacts WHERE id = contact_id) AS supplierName, issue_date AS date, total, currency
       FROM documents d INDEXED BY pending_orders
       WHERE ${IS_PENDING_ORDER} AND side = 'purchase' AND issue_date <= $today AND coalesce(contact_id = $supplierId, 1)
       ORDER BY issue_date DESC, d.id DESC LIMIT ${MOST_OFFERED}`,
    { today, supplierId },
  ),
);

const loadOrder = async (sql: Sql, id: number): Promise<Source> =>
  loadSource(sql, await loadDocument(sql, id), "followers");

export const orderToReceive = query(({ sql }, id: number): Promise<Source> => loadOrder(sql, id));

export interface ForOrder {
  id: number;
  /** What has not come with this delivery is no longer awaited. */
  givesUpRest?: boolean;
}

/** The lines of an order with what is still to come of each. */
export const stillToCome = ({ lines }: Source): DocumentLine[] =>
  lines
    .map((line, sourcePosition) => ({ ...line, qty: qtyLeft(line), sourcePosition }))
    .filter(({ qty }) => qty > 0);

type Came = Pick<DocumentLine, "productId" | "packSize" | "description" | "qty">;

export interface AgainstOrder<Line> {
  lines: (Line & Pick<DocumentLine, "sourcePosition">)[];
  /** Their share of the amount off the order. */
  bill: Bill;
  /** How many of the order's lines still wait for something afterwards. */
  waiting: number;
}

/** What came, set against the order. A supplier may send less, more, or something else. */
export function againstOrder<Line extends Came>(order: Source, came: readonly Line[]): AgainstOrder<Line> {
  const awaited = stillToCome(order);
  const lines = linked(
    came.map((line) => ({ ...line, sourcePosition: null as number | null })),
    awaited,
    [],
  );
  const cameOf = new Map(lines.map(({ sourcePosition, qty }) => [sourcePosition, qty]));
  const off = sumOf(awaited, ({ sourcePosition, qty }) => {
    const whole = order.lines[sourcePosition ?? -1];
    const taking = Math.min(qty, cameOf.get(sourcePosition) ?? 0);
    if (!whole || taking === 0) return 0;
    return Math.max(0, roundedRatio([whole.share, whole.taken.qty + taking], whole.qty) - whole.taken.share);
  });
  const waiting = awaited.filter(({ sourcePosition, qty }) => (cameOf.get(sourcePosition) ?? 0) < qty).length;
  return { lines, bill: off > 0 ? { off } : {}, waiting };
}

/**
 * Stores what came as a draft follower of a purchase order. A draft order is issued on the way. Paying
 * for it pays what its deposits leave.
 */
export async function draftAgainstOrder(
  writing: Writing,
  { id, givesUpRest }: ForOrder,
  type: "invoice" | "delivery",
  input: InvoiceInput,
): Promise<{ draft: StoredDocument; settlement: Settlement }> {
  const { sql } = writing;
  const order = await loadOrder(sql, id);
  if (order.type !== "order" || order.side !== "purchase" || order.contactId !== input.contactId)
    refuse("notFound");
  if (order.state === "cancelled") refuse("alreadyCancelled");
  if (order.converted) refuse("alreadyConverted");
  if (order.state === "draft") await issueSaved(writing, order);

  const content = { ...input, rate: input.rate ?? order.rate };
  const { document, references } = await compose(writing, { type, side: "purchase" }, content, order);
  const { lines, bill, waiting } = againstOrder(order, document.lines);
  if (givesUpRest && waiting > 0) await sql.run("UPDATE documents SET closed = 1 WHERE id = ?", [id]);
  const { sourceId, jobId } = followerOf(order, type);
  const priced = applyBill(lines, input.bill ?? bill, false);
  const draft = await insertDraft(sql, { ...document, ...priced, sourceId, jobId });
  const held = sumOf(await heldFor(sql, order), ({ amount }) => amount);
  const tenders = type === "invoice" ? tendersOf(input, Math.max(0, draft.total - held)) : [];
  return { draft, settlement: { tenders, accountOf: references.accountOf } };
}
