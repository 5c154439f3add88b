import type { Sql } from "@/database/sql";
import { checkPrice, type UnitPrice } from "../money/unitPrice";
import { checkPositive, roundedRatio, sumOf, type Money, type Quantity } from "../money/units";
import { refuse } from "../refusal";
import { applyBill, totalled } from "./bill";
import { unitsOf, type DocumentLine, type LedgerDocument, type Priced } from "./model";
import { checkLineCount } from "./pricing";
import { loadLines } from "./store";
import { amountOf, amountsAfter, totalsOf, type LineAmounts } from "./totals";

/** Some of a source's line, which is named by its position counted from 0. */
export interface Piece {
  position: number;
  qty: Quantity;
}

export interface Taken extends LineAmounts {
  qty: Quantity;
}

export interface SourceLine extends DocumentLine {
  taken: Taken;
}

/** A document, with what its followers, or its returns, have taken of it. Cancelled ones have taken nothing. */
export interface Source extends LedgerDocument {
  lines: SourceLine[];
  taken: { total: Money; rounding: Money; corrected: boolean };
}

const NOTHING: Taken = { qty: 0, share: 0, net: 0, vat: 0 };

export async function loadSource(
  sql: Sql,
  document: LedgerDocument,
  by: "followers" | "returns",
): Promise<Source> {
  const takers = `SELECT id, total, rounding, corrects_id AS correctsId FROM documents INDEXED BY documents_by_source
    WHERE source_id = ? AND state = 'issued' AND type ${by === "returns" ? "=" : "<>"} 'return'`;
  const read = async <Row>(select: string): Promise<Row[]> =>
    by === "returns" || document.followed ? sql.all(select, [document.id]) : [];
  const others = await read<Pick<LedgerDocument, "total" | "rounding" | "correctsId">>(takers);
  const sums = await read<Taken & { position: number }>(
    `SELECT source_position AS position, sum(qty) AS qty, sum(share) AS share, sum(net) AS net, sum(vat) AS vat
     FROM (${takers}) CROSS JOIN document_lines ON document_id = id GROUP BY source_position`,
  );
  const taken = new Map(sums.map(({ position, ...sum }) => [position, sum]));
  const lines = await loadLines(sql, document.id);
  return {
    ...document,
    lines: lines.map((line, position) => ({ ...line, taken: taken.get(position) ?? NOTHING })),
    taken: {
      total: sumOf(others, ({ total }) => total),
      rounding: sumOf(others, ({ rounding }) => rounding),
      corrected: others.some(({ correctsId }) => correctsId !== null),
    },
  };
}

export const qtyLeft = ({ qty, taken }: SourceLine): Quantity => Math.max(0, qty - taken.qty);

/** All that is left of each line. */
export const piecesLeft = ({ lines }: Source): Piece[] =>
  lines.map((line, position) => ({ position, qty: qtyLeft(line) })).filter(({ qty }) => qty > 0);

const takesTheRest = ({ lines }: Source, pieces: readonly Piece[]): boolean =>
  sumOf(pieces, ({ qty }) => qty) === sumOf(lines, qtyLeft);

const shareOf = ({ share, qty }: DocumentLine, part: Quantity): Money => roundedRatio([share, part], qty);

export interface Taking {
  /** By default all that is left. */
  lines?: readonly Piece[];
  /** As the supplier billed them. */
  prices?: readonly { position: number; unitPrice: UnitPrice }[];
  total?: Money;
}

/** A follower's lines are priced afresh, in the source's order. The parts of a sale add up to their order. */
export function priceFollower(source: Source, taking: Taking): Priced {
  const { lines: pieces = piecesLeft(source), prices = [], total } = taking;
  const includeVat = source.pricesIncludeVat === 1;
  checkLineCount(pieces);
  const wanted = new Set(pieces.map(({ position }) => position));
  if (wanted.size < pieces.length) refuse("lineTwice", { field: "lines" });
  if (prices.some(({ position }) => !wanted.has(position))) refuse("notFound", { field: "prices" });
  const newPrices = new Map(
    prices.map(({ position, unitPrice }) => [position, checkPrice(unitPrice, "unitPrice")]),
  );

  let isWhole = pieces.length === source.lines.length;
  const lines = [...pieces]
    .sort((a, b) => a.position - b.position)
    .map(({ position, qty }): DocumentLine => {
      const { taken, ...from } = source.lines[position] ?? refuse("notFound", { field: "lines" });
      if (taken.qty + checkPositive(qty, "qty") > from.qty) refuse("aboveWhatIsLeft", { field: "qty" });
      const line = {
        ...from,
        qty,
        unitPrice: newPrices.get(position) ?? from.unitPrice,
        sourcePosition: position,
      };
      unitsOf(line);
      isWhole &&= qty === from.qty && line.unitPrice === from.unitPrice;
      const share = shareOf(from, taken.qty + qty) - taken.share;
      return { ...line, ...amountsAfter(amountOf(line), share, line.vatRate, includeVat) };
    });

  if (total !== undefined) return applyBill(lines, { total }, includeVat);
  if (isWhole) return totalled(lines, source.rounding);
  // A corrected part has left the order's prices, and the last part must not undo that.
  if (source.side === "purchase" || source.taken.corrected || !takesTheRest(source, pieces))
    return totalled(lines);
  return totalled(lines, Math.max(0, source.total - source.taken.total) - totalsOf(lines).total);
}

/** Each piece credits what all the quantity returned so far is worth, less earlier credits, so pieces add up exactly. */
export function priceReturn(invoice: Source, pieces: readonly Piece[]): Priced {
  checkLineCount(pieces);
  const soFar = new Map<number, Taken>();
  const lines = pieces.map(({ position, qty }): DocumentLine => {
    const { taken, ...sold } = invoice.lines[position] ?? refuse("notFound", { field: "lines" });
    const before = soFar.get(position) ?? taken;
    const allQty = before.qty + checkPositive(qty, "qty");
    if (allQty > sold.qty) refuse("returnAboveSold", { field: "qty" });
    unitsOf({ ...sold, qty });
    const amount = amountOf({ ...sold, qty: allQty });
    const all = amountsAfter(amount, shareOf(sold, allQty), sold.vatRate, invoice.pricesIncludeVat === 1);
    const rest = (part: keyof LineAmounts): Money => Math.max(0, all[part] - before[part]);
    const [share, net, vat] = [rest("share"), rest("net"), rest("vat")];
    soFar.set(position, {
      qty: allQty,
      share: before.share + share,
      net: before.net + net,
      vat: before.vat + vat,
    });
    return { ...sold, qty, share, net, vat, sourcePosition: position };
  });
  if (!takesTheRest(invoice, pieces)) return totalled(lines);
  return totalled(lines, Math.max(invoice.rounding - invoice.taken.rounding, 0 - totalsOf(lines).total));
}
