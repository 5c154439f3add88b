import type { Side } from "@/ledger/contacts/model";
import { cancelDocument } from "@/ledger/documents/cancel";
import type { DocumentContent } from "@/ledger/documents/compose";
import { closeOrder, convertDocument } from "@/ledger/documents/convert";
import type { FollowerType } from "@/ledger/documents/model";
import { createDocument, issueDocument, type NewDocument } from "@/ledger/documents/operations";
import type { Piece } from "@/ledger/documents/pieces";
import { returnInvoiceLines, returnWithoutInvoice } from "@/ledger/documents/returns";
import { recordSale } from "@/ledger/documents/sale";
import { moneyIn, percent, priceIn, qty, type Session } from "../session";
import type { Step, Steps } from "../step";

async function contentOf(session: Session, step: Step): Promise<DocumentContent> {
  const currency = session.currencyOf(step.contact);
  const money = moneyIn(currency);
  return {
    contactId: session.contacts.optional(step.contact)?.id,
    warehouseId: session.warehouses.optional(step.warehouse),
    date: step.date ?? session.book.today,
    dueDate: step.due,
    rate: step.rate,
    bill: {
      off: money(step.off),
      offPercent: percent(step.offPercent),
      roundTo: money(step.roundTo),
      total: money(step.total),
    },
    lines: await Promise.all(
      (step.lines ?? []).map(async (line) => ({
        productId: session.products.optional(line.product),
        description: line.text,
        qty: qty(line.qty),
        unitPrice: priceIn(currency)(line.price),
        vatRate: percent(line.vat),
        discount: percent(line.discount),
        pack: await session.packOf(line),
      })),
    ),
  };
}

const piecesOf = ({ lines }: Step): Piece[] | undefined =>
  lines?.map((line) => ({ position: line.line ?? -1, qty: qty(line.qty) }));

const sideOf = ({ direction = "sale" }: Step): Side => direction as Side;

export const DOCUMENT_STEPS: Steps = {
  async sale(session, step) {
    const money = moneyIn(session.currencyOf(step.contact));
    const sale = await session.save(recordSale, {
      ...(await contentOf(session, step)),
      accountId: session.accounts.optional(step.account)?.id,
      paid: money(step.paid),
      tenders: step.tenders?.map(({ account, amount }) => ({
        accountId: session.accounts.of(account).id,
        amount: money(amount),
      })),
    });
    session.documents.set(step.key, sale);
  },
  async document(session, step) {
    const id = await session.save(createDocument, {
      ...(await contentOf(session, step)),
      type: step.type as NewDocument["type"],
      side: sideOf(step),
      draft: step.draft,
    });
    session.documents.set(step.key, { id, currency: session.currencyOf(step.contact) });
  },
  issue: (session, { document = "" }) => session.save(issueDocument, session.documents.of(document).id),
  async convert(session, step) {
    const { id, currency } = session.documents.of(step.document ?? "");
    const follower = await session.save(convertDocument, {
      id,
      to: step.to as FollowerType | undefined,
      date: step.date,
      lines: piecesOf(step),
      prices: step.prices?.map(({ line = -1, price }) => ({
        position: line,
        unitPrice: priceIn(currency)(price),
      })),
      total: moneyIn(currency)(step.total),
      rate: step.rate,
    });
    session.documents.set(step.key, follower);
  },
  close: (session, { document = "" }) => session.save(closeOrder, session.documents.of(document).id),
  async return(session, step) {
    const refundAccountId = session.accounts.optional(step.refund)?.id;
    const returned = step.invoice
      ? await session.save(returnInvoiceLines, {
          invoiceId: session.documents.of(step.invoice).id,
          lines: piecesOf(step) ?? [],
          warehouseId: session.warehouses.optional(step.warehouse),
          date: step.date,
          refundAccountId,
        })
      : await session.save(returnWithoutInvoice, {
          ...(await contentOf(session, step)),
          side: sideOf(step),
          refundAccountId,
        });
    session.documents.set(step.key, returned);
  },
  cancel: (session, { document = "", refund, refundAsPaid }) =>
    session.save(cancelDocument, {
      id: session.documents.of(document).id,
      refundAccountId: session.accounts.optional(refund)?.id,
      refundAsPaid,
    }),
};
