import type { DocumentLine } from "@/ledger/documents/model";
import { amountsAfter, vatByRate } from "@/ledger/documents/totals";
import type { DocumentView } from "@/ledger/documents/view";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import type { Money } from "@/ledger/money/units";
import type { Column, Item, Table } from "@/shared/print";
import { labelled } from "../debts/plainText";
import { inUnitOf, lineAmount, lineTerms, type Voice } from "./names";

/** Some rate's VAT is not what its net alone would give. */
export const roundingShows = ({ lines }: DocumentView): boolean =>
  vatByRate(lines).some(({ vatRate, net, vat }) => amountsAfter(net, 0, vatRate, false).vat !== vat);

/** With the size of its pack, which whoever receives the goods counts by. */
const titleOf = (line: DocumentLine, { t, format }: Voice): string =>
  line.packSize === null
    ? line.description
    : t("documents.paper.inPacks", {
        name: line.description,
        size: format.qty(line.packSize),
        pack: line.unit,
      });

/** VAT is rounded on each line, so each line has all that it was worked out from. */
export function linesTable(view: DocumentView, showsVat: boolean, voice: Voice): Table {
  const { t, format } = voice;
  const priced = view.type !== "delivery";
  const amount = (value: Money | UnitPrice): string => format.amount(value, view.currency);
  const figure = (label: string): Column => ({ label, kind: "figure" });
  const columns: [Column, (line: DocumentLine, at: number) => string, boolean][] = [
    [{ label: "#", kind: "code" }, (_, at) => String(at + 1), true],
    [{ label: t("lines.description"), kind: "text" }, (line) => titleOf(line, voice), true],
    [figure(t("common.quantity")), (line) => inUnitOf(line, line.qty, voice), true],
    [
      figure(t(view.pricesIncludeVat && showsVat ? "lines.priceWithVat" : "common.price")),
      (line) => amount(line.unitPrice),
      priced,
    ],
    [
      figure(t("lines.discount")),
      (line) => (line.discount ? format.percent(line.discount) : ""),
      priced && view.lines.some((line) => line.discount > 0),
    ],
    [figure(t("common.amount")), (line) => amount(lineAmount(line, view)), priced],
    [figure(t("documents.paper.share")), (line) => amount(-line.share), showsVat && view.amountOff > 0],
    [figure(t("documents.paper.rate")), (line) => format.percent(line.vatRate), showsVat],
    [figure(t("common.vat")), (line) => amount(line.vat), showsVat],
  ];
  const shown = columns.filter(([, , isShown]) => isShown);
  return {
    columns: shown.map(([column]) => column),
    rows: view.lines.map((line, at) => shown.map(([, cell]) => cell(line, at))),
  };
}

export function lineItems(view: DocumentView, showsVat: boolean, voice: Voice): Item[] {
  const { t, format } = voice;
  const money = (amount: Money): string => format.money(amount, view.currency);
  // With one rate and nothing to explain, the totals say it all.
  const showsEach = showsVat && (vatByRate(view.lines).length > 1 || roundingShows(view));
  return view.lines.map((line) => {
    const title = titleOf(line, voice);
    if (view.type === "delivery")
      return { title, terms: labelled(t, t("common.quantity"), inUnitOf(line, line.qty, voice)) };
    const rate = t("documents.paper.taxAt", { tax: t("common.vat"), rate: format.percent(line.vatRate) });
    return {
      title,
      terms: lineTerms(line, view, voice),
      amount: money(lineAmount(line, view)),
      remark: showsEach ? labelled(t, rate, money(line.vat)) : undefined,
    };
  });
}
