import { flag } from "@/database/sql";
import { operation } from "../book";
import { checkDueDate, postingDate, type IsoDate } from "../dates/calendar";
import { settle } from "../debts/settle";
import type { ExchangeRate } from "../money/exchangeRate";
import { refuse } from "../refusal";
import { optionalText } from "../text/fields";
import { checkRateOf } from "./compose";
import { issue, issueSaved, type Issued } from "./issue";
import {
  jobOf,
  nextTypesOf,
  ON_ITS_OWN,
  type DocumentHead,
  type FollowerType,
  type LedgerDocument,
} from "./model";
import { loadSource, priceFollower, type Taking } from "./pieces";
import { insertDraft, loadDocument, noteProgress } from "./store";

/** Parts are for an order. New prices and a total are for a purchase that becomes an invoice. */
export interface Conversion extends Taking {
  id: number;
  /** By default the next step of the chain. */
  to?: FollowerType;
  date?: IsoDate;
  dueDate?: IsoDate | null;
  rate?: ExchangeRate | null;
  reference?: string | null;
}

/** What a follower of this type takes over from its source, apart from its lines and dates. */
export function followerOf(source: LedgerDocument, type: FollowerType): DocumentHead {
  return {
    ...source,
    ...ON_ITS_OWN,
    type,
    sourceId: source.id,
    jobId: jobOf(source),
    goodsDate: source.movesStock ? source.issueDate : null,
    movesStock: flag(type !== "order" && !source.movesStock),
    // An order can be edited, and its bill is then worked out again.
    bill: type === "order" ? source.bill : null,
    // A customer's order number follows the chain, but a supplier gives each paper a number of its own.
    reference: source.side === "sale" ? source.reference : null,
    notes: null,
  };
}

/** Issues a follower at once, and gives it. */
export const convertDocument = operation(async (writing, conversion: Conversion): Promise<Issued> => {
  const { sql, today, business } = writing;
  const { id, dueDate, reference } = conversion;
  const source = await loadSource(sql, await loadDocument(sql, id), "followers");
  if (source.state === "cancelled") refuse("alreadyCancelled");
  if (source.converted) refuse("alreadyConverted");
  const type = nextTypesOf(source).find((each) => each === (conversion.to ?? each)) ?? refuse("endOfChain");
  if (conversion.lines && source.type !== "order") refuse("onlyOrdersInParts", { field: "lines" });
  const isBill = source.side === "purchase" && type === "invoice";
  if (!isBill && (conversion.prices || conversion.total !== undefined)) refuse("onlyBillsRepriced");
  if (source.state === "draft") {
    if (source.movesStock) refuse("notIssued");
    await issueSaved(writing, source);
  }

  const issueDate = postingDate(conversion.date, today);
  const head = followerOf(source, type);
  const follower = await insertDraft(sql, {
    ...head,
    ...priceFollower(source, conversion),
    issueDate,
    dueDate: dueDate ? checkDueDate(dueDate, issueDate) : null,
    rate: checkRateOf(conversion.rate, source, business) ?? source.rate,
    reference: reference === undefined ? head.reference : optionalText(reference, "reference"),
  });
  return issue(writing, follower);
});

/** Gives up the rest of an order that is partly taken. */
export const closeOrder = operation(async ({ sql }, id: number): Promise<void> => {
  const { status, type, contactId, side } = await loadDocument(sql, id);
  if (type !== "order" || status !== "partial") refuse("notPartlyTaken");
  await sql.run("UPDATE documents SET closed = 1 WHERE id = ?", [id]);
  await noteProgress(sql, id);
  if (contactId !== null) await settle(sql, { contactId, side });
});
