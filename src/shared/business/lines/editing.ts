import { startingPrice } from "@/ledger/documents/lineFacts";
import { netPrice, type LinePack, type PriceTerms } from "@/ledger/documents/pricing";
import { isMeasured } from "@/ledger/picking/measures";
import { portionWorth } from "@/ledger/picking/portion";
import { totalOf, type LineValues, type Measure, type SavedLine, type TotalSets } from "./lineValues";
import type { Line } from "./model";
import type { PricedLine } from "./preview";

export interface Editing {
  start: LineValues;
  measures: Measure[];
  totalSets: TotalSets;
  changesOf: (saved: SavedLine) => Partial<Line>;
}

const isSamePack = (one: LinePack | undefined, other: LinePack | undefined): boolean =>
  one?.name === other?.name && one?.size === other?.size;

/** The stock unit and each pack. A line keeps its own pack, whatever has happened to the product's. */
function measuresOf({ line, product }: PricedLine, terms: PriceTerms): Measure[] {
  if (line.productId === null) return [];
  const packs = (product?.packs ?? []).map(({ name, size }) => ({ name, size }));
  const lost = line.pack && !packs.some((pack) => isSamePack(pack, line.pack)) ? [line.pack] : [];
  return [undefined, ...packs, ...lost].map((pack) => ({
    pack,
    label: pack?.name ?? line.unit ?? product?.unit ?? "",
    usual: product ? startingPrice(product, pack, terms) : null,
  }));
}

/** What a line's sheet opens with, and what saving it changes. */
export function editingOf(row: PricedLine, terms: PriceTerms): Editing {
  const { line, product, vatRate } = row;
  const { currency, side } = terms;
  const measures = measuresOf(row, terms);
  const measure = measures.findIndex(({ pack }) => isSamePack(pack, line.pack));
  const worthAt = line.own?.forQty === line.qty ? measures[measure]?.usual : null;
  const { unitPrice, discount } = worthAt ?? row;
  const total = worthAt ? totalOf({ ...row, qty: line.qty }) : null;

  function changesOf(saved: SavedLine): Partial<Line> {
    const { pack, usual } = measures[saved.measure] ?? {};
    const common = {
      description: saved.description,
      qty: saved.qty,
      ...(line.productId === null ? { unit: saved.unit ?? undefined } : { pack }),
      ...(saved.vatRate !== vatRate && { vatRate: saved.vatRate }),
    };
    const isUsual = saved.unitPrice === usual?.unitPrice && (!line.own || !!worthAt);
    if (saved.worth !== null) {
      // The goods are weighed already, whatever their usual price has become.
      if (saved.worth === total && saved.qty === line.qty) return common;
      const { qty, own } = portionWorth(saved.worth, netPrice(saved), currency);
      const lapses = isUsual && saved.discount === usual.discount;
      return { ...common, qty, discount: null, own: lapses ? own : { price: own.price, currency } };
    }
    // What was left as it stood goes on following the product and the contact.
    if (isUsual)
      return { ...common, own: null, discount: saved.discount === usual.discount ? null : saved.discount };
    if (saved.unitPrice === row.unitPrice && saved.measure === measure)
      return saved.discount === row.discount ? common : { ...common, discount: saved.discount };
    return { ...common, own: { price: saved.unitPrice, currency }, discount: saved.discount };
  }

  return {
    start: {
      ...{ measure, unitPrice, discount, vatRate, total },
      description: line.description,
      qty: line.qty,
      unit: line.unit ?? "",
    },
    measures,
    totalSets:
      worthAt || (side === "sale" && !line.pack && isMeasured(product?.unit ?? null)) ? "qty" : "unitPrice",
    changesOf,
  };
}
