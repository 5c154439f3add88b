import { overCreditLimit } from "../contacts/creditLimit";
import { monthOf, type IsoDate } from "../dates/calendar";
import { sumOf, type Money } from "../money/units";
import type { StockChange } from "../stock/model";
import { shortagesOf, type NamedShortage } from "../stock/shortages";
import { followerOf } from "./convert";
import type { ListedDocument } from "./listed";
import { nextTypesOf, type FollowerType } from "./model";
import { postingOf, stockSign, type Postable, type Posting } from "./posting";
import type { DocumentView } from "./view";

/** What has settled an invoice or a return that stands. */
export function settledParts({ settlings }: DocumentView): { byMoney: Money; byCredit: Money } {
  return {
    byMoney: sumOf(settlings, ({ kind, amount }) => (kind === "payment" ? amount : 0)),
    byCredit: sumOf(settlings, ({ kind, amount }) => (kind === "payment" ? 0 : amount)),
  };
}

/** The account of its latest payment, which is where money most likely goes back from. */
export const paidInto = ({ settlings }: DocumentView): number | null =>
  settlings.findLast(({ accountId }) => accountId)?.accountId ?? null;

export const hasWriteOff = ({ settlings }: DocumentView): boolean =>
  settlings.some(({ kind }) => kind === "writeOff");

export const canBeReturned = (view: DocumentView): boolean =>
  view.type === "invoice" && view.state === "issued";

/** What the main button will do, and what to warn of before it is tapped. */
export interface NextStep {
  /** Null for a draft invoice or delivery note, which is issued first. */
  convertsTo: FollowerType | null;
  short: NamedShortage[];
  /** How far the customer's balance would pass their credit limit. */
  overLimit: Money;
}

/** Neither its stock nor its debt depends on the base currency. */
export const postingAs = (document: Postable): Posting =>
  postingOf(document, [], { baseCurrency: document.currency });

function shortagesIn(
  { levels, lines, warehouseName }: DocumentView,
  changes: readonly StockChange[],
): NamedShortage[] {
  const names = new Map(lines.map(({ productId, description }) => [productId, description]));
  return shortagesOf(changes, levels).map((short) => ({
    ...short,
    name: names.get(short.productId) ?? "",
    warehouseName,
  }));
}

export function nextStepOf(view: DocumentView): NextStep | null {
  if (view.state === "cancelled" || view.converted) return null;
  const issues = view.state === "draft" && view.movesStock === 1;
  const convertsTo = issues ? null : (nextTypesOf(view)[0] ?? null);
  if (!issues && !convertsTo) return null;

  const { movements, debt } = postingAs(convertsTo ? { ...view, ...followerOf(view, convertsTo) } : view);
  const { creditLimit = null, balance: receivable = 0 } = view.contact ?? {};
  return {
    convertsTo,
    short: shortagesIn(view, movements),
    overLimit: view.side === "sale" ? overCreditLimit({ creditLimit, receivable }, debt ?? 0) : 0,
  };
}

/** What cancelling an issued document will do. */
export interface CancellationOutlook {
  /** The follower or return that must be cancelled first. */
  waitsFor: ListedDocument | null;
  /** The delivery note that is cancelled with its invoice. */
  takesAlong: ListedDocument | null;
  /** Its source, which can then be converted again. */
  reopens: ListedDocument | null;
  /** Which way its goods go: into stock (1), out of it (-1), or nowhere. */
  goodsGo: 1 | -1 | null;
  short: NamedShortage[];
  /** To be given back or kept as credit. */
  money: Money;
  /** A return leaves an earlier month's VAT as it was. */
  returnIsBetter: boolean;
}

export function cancellationOutlook(view: DocumentView, today: IsoDate): CancellationOutlook {
  const isInvoice = view.type === "invoice";
  const follower = view.chain.find(({ sourceId }) => sourceId === view.id) ?? null;
  const reversals = postingAs(view).movements.map((movement) => ({ ...movement, qty: -movement.qty }));
  return {
    waitsFor: isInvoice ? (view.returns.find(({ state }) => state === "issued") ?? null) : follower,
    takesAlong: isInvoice ? follower : null,
    reopens: view.type === "return" ? null : (view.chain.find(({ id }) => id === view.sourceId) ?? null),
    goodsGo: reversals.length > 0 ? (stockSign(view) > 0 ? -1 : 1) : null,
    short: shortagesIn(view, reversals),
    money: settledParts(view).byMoney,
    returnIsBetter: isInvoice && monthOf(view.issueDate) < monthOf(today),
  };
}
