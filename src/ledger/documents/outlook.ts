import { overCreditLimit } from "../contacts/creditLimit";
import { monthOf, type IsoDate } from "../dates/calendar";
import { HUNDRED_PERCENT, ONE_UNIT, roundedRatio, sumOf, type Money, type Percent } from "../money/units";
import type { StockChange } from "../stock/model";
import { shortagesOf, type NamedShortage } from "../stock/shortages";
import { followerOf } from "./convert";
import type { ListedDocument } from "./listed";
import { nextTypesOf, unitsOf, type FollowerType } from "./model";
import { priceFollower, qtyLeft, type Piece, type Taking } from "./pieces";
import { postingOf, stockSign, type Postable, type Posting } from "./posting";
import type { DocumentView, Settling } from "./view";

/** What has settled an invoice or a return that stands. */
export type SettledParts = Record<"deposit" | "money" | "credit" | "withheld" | "writtenOff", Money>;

function partOf({ kind, isDeposit, withheld }: Settling): keyof SettledParts {
  if (kind === "payment") return isDeposit ? "deposit" : "money";
  if (kind === "writeOff") return withheld ? "withheld" : "writtenOff";
  return "credit";
}

export function settledParts({ settlings }: DocumentView): SettledParts {
  const parts = { deposit: 0, money: 0, credit: 0, withheld: 0, writtenOff: 0 };
  for (const settling of settlings) parts[partOf(settling)] += settling.amount;
  return parts;
}

/** What changed hands with the document itself. */
export const ownPayments = ({ settlings }: DocumentView): Settling[] =>
  settlings.filter(({ isOwn }) => isOwn);

export const depositsOf = ({ deposits }: DocumentView, part: "amount" | "held"): Money =>
  sumOf(deposits, (deposit) => deposit[part]);

/** A job takes deposits through its quote or order that is still open. */
export const takesDeposit = ({ type, state, converted }: DocumentView): boolean =>
  (type === "quote" || type === "order") && state === "issued" && !converted;

/** A percentage of its total. */
export const depositShare = ({ total }: DocumentView, percent: Percent): Money =>
  roundedRatio([total, percent], HUNDRED_PERCENT);

/** The account of its latest payment, which is where money most likely goes back from. */
export const paidInto = ({ settlings }: DocumentView): number | null =>
  settlings.findLast(({ accountId }) => accountId)?.accountId ?? null;

export const hasWriteOff = ({ settlings }: DocumentView): boolean =>
  settlings.some(({ kind }) => kind === "writeOff");

export const canBeReturned = (view: DocumentView): boolean =>
  view.type === "invoice" && view.state === "issued";

export interface Warnings {
  short: NamedShortage[];
  /** How far the customer's balance would pass their credit limit. */
  overLimit: Money;
}

/** What the main button will do, and what to warn of before it is tapped. */
export interface NextStep extends Warnings {
  /** Null for a draft invoice or delivery note, which is issued first. */
  convertsTo: FollowerType | null;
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

/** What a follower that takes these pieces, by default all that is left, would meet. */
export function outlookOfFollower(view: DocumentView, to: FollowerType, taking: Taking = {}): Warnings {
  return warningsOf(view, { ...followerOf(view, to), ...priceFollower(view, taking) });
}

function warningsOf(view: DocumentView, issued: Postable): Warnings {
  const { movements, debt } = postingAs(issued);
  const { creditLimit = null, balance: receivable = 0, heldElsewhere: heldOnSale } = view.contact ?? {};
  return {
    short: shortagesIn(view, movements),
    overLimit: view.side === "sale" ? overCreditLimit({ creditLimit, receivable, heldOnSale }, debt ?? 0) : 0,
  };
}

export function nextStepOf(view: DocumentView): NextStep | null {
  if (view.state === "cancelled" || view.converted) return null;
  if (view.state === "draft" && view.movesStock) return { convertsTo: null, ...warningsOf(view, view) };
  const ways = nextTypesOf(view);
  // An order goes on in the way that its last part went.
  const lastWay = view.chain.findLast(({ sourceId }) => sourceId === view.id)?.type;
  const convertsTo = ways.find((way) => way === lastWay) ?? ways[0];
  return convertsTo ? { convertsTo, ...outlookOfFollower(view, convertsTo) } : null;
}

/** As much of what is left of an order as its warehouse holds, line by line. A pack is not broken for it. */
export function piecesInStock(view: DocumentView): Piece[] {
  const here = view.levels.filter(({ warehouseId }) => warehouseId === view.warehouseId);
  const stock = new Map(here.map(({ productId, qty }) => [productId, qty]));
  return view.lines.flatMap((line, position) => {
    let qty = qtyLeft(line);
    if (line.isGoods && line.productId) {
      const held = Math.max(0, stock.get(line.productId) ?? 0);
      if (unitsOf({ ...line, qty }) > held)
        qty = line.packSize ? Math.floor(held / line.packSize) * ONE_UNIT : held;
      stock.set(line.productId, held - unitsOf({ ...line, qty }));
    }
    return qty > 0 ? [{ position, qty }] : [];
  });
}

export const reversalsOf = (document: Postable): StockChange[] =>
  postingAs(document).movements.map((movement) => ({ ...movement, qty: -movement.qty }));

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
  /** The deposits that settled it, or that are held for it. */
  deposit: Money;
  /** A return leaves an earlier month's VAT as it was. */
  returnIsBetter: boolean;
}

export function cancellationOutlook(view: DocumentView, today: IsoDate): CancellationOutlook {
  const isInvoice = view.type === "invoice";
  const follower = view.chain.findLast(({ sourceId }) => sourceId === view.id) ?? null;
  const source = view.chain.find(({ id }) => id === view.sourceId) ?? null;
  const { money, deposit } = settledParts(view);
  const reversals = reversalsOf(view);
  return {
    waitsFor: isInvoice ? (view.returns.find(({ state }) => state === "issued") ?? null) : follower,
    takesAlong: isInvoice ? follower : null,
    reopens: view.type === "return" ? null : source,
    goodsGo: reversals.length > 0 ? (stockSign(view) > 0 ? -1 : 1) : null,
    short: shortagesIn(view, reversals),
    money: money + deposit,
    deposit: deposit + depositsOf(view, "held"),
    returnIsBetter: isInvoice && monthOf(view.issueDate) < monthOf(today),
  };
}
