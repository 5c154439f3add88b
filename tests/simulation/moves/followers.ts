import { cancelDocument } from "@/ledger/documents/cancel";
import { closeOrder, convertDocument } from "@/ledger/documents/convert";
import { returnInvoiceLines } from "@/ledger/documents/returns";
import type { World } from "../world";
import { move } from "./move";

const CONVERTS =
  "NOT converted AND state <> 'cancelled' AND (type IN ('quote', 'order') OR (moves_stock AND type <> 'return'))";

const accountOf = (w: World, documentId: number) =>
  w.accountFor(`SELECT currency FROM documents WHERE id = ${documentId}`);

/** All or part of some of a document's lines, whatever has been taken of them already. */
async function piecesOf(w: World, documentId: number) {
  const lines = await w.rows(`SELECT position, qty FROM document_lines WHERE document_id = ${documentId}`);
  return lines
    .filter(({ position }) => position === lines.length - 1 || w.dice.chance(0.5))
    .map(({ position, qty }) => ({ position, qty: Math.ceil(qty / w.dice.pick([1, 2, 2, 4])) }));
}

export const FOLLOWERS = [
  move(convertDocument, 7, async (w) => ({
    id: await w.id("documents", CONVERTS),
    to: w.dice.maybe(0.3, w.dice.pick(["invoice", "delivery"] as const)),
    date: w.date(),
  })),
  move(convertDocument, 5, async (w) => {
    const id = await w.id("documents", `type = 'order' AND ${CONVERTS}`);
    return {
      id,
      to: w.dice.pick(["invoice", "delivery"] as const),
      lines: await piecesOf(w, id),
      date: w.date(),
    };
  }),
  move(convertDocument, 2, async (w) => {
    const id = await w.id("documents", `side = 'purchase' AND type <> 'invoice' AND ${CONVERTS}`);
    const source = await w.row(`SELECT contact_id, total FROM documents WHERE id = ${id}`);
    return {
      id,
      to: "invoice" as const,
      prices: w.dice.maybe(0.6, [{ position: 0, unitPrice: w.price() }]),
      total: w.dice.maybe(0.4, Math.floor((source?.total ?? 0) * 0.9)),
      rate: await w.rate("purchase", source?.contact_id ?? null),
      date: w.date(),
    };
  }),
  move(closeOrder, 1, (w) => w.id("documents", "stage = 'partial'")),
  move(cancelDocument, 6, async (w) => {
    const id = await w.id("documents", "state = 'issued'");
    const refundAccountId = await accountOf(w, id);
    const countOrders = w.dice.maybe(0.3, { goods: "afterAll", money: "before" } as const);
    const money = w.dice.pick([{}, { refundAccountId }, { refundAsPaid: true }, { neverPaid: true }]);
    return { id, countOrders, refundDeposits: w.dice.chance(0.5), ...money };
  }),
  move(returnInvoiceLines, 5, async (w) => {
    const invoiceId = await w.id("documents", "type = 'invoice' AND state = 'issued'");
    return {
      invoiceId,
      lines: await piecesOf(w, invoiceId),
      warehouseId: w.dice.maybe(0.2, await w.warehouse()),
      date: w.dice.maybe(0.5, w.date()),
      refundAccountId: w.dice.maybe(0.6, await accountOf(w, invoiceId)),
    };
  }),
];
