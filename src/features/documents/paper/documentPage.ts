import type { Business } from "@/ledger/business/model";
import type { DocumentLine } from "@/ledger/documents/model";
import { settledParts } from "@/ledger/documents/outlook";
import { shownAmount, vatByRate } from "@/ledger/documents/totals";
import type { DocumentView } from "@/ledger/documents/view";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import type { Money } from "@/ledger/money/units";
import type { Translator } from "@/shared/i18n/translator";
import type { Column, Fact, PrintedPage, Table } from "@/shared/print";
import { contactLabel, dueDateLabel, kindName } from "../labels";

/** A line's amount has VAT in it only where its price does. */
export const lineAmount = (line: DocumentLine, { pricesIncludeVat }: DocumentView): Money =>
  shownAmount(line, pricesIncludeVat === 1);

function linesTable(view: DocumentView, { t, format }: Translator): Table {
  const priced = view.type !== "delivery";
  const amount = (value: Money | UnitPrice): string => format.amount(value, view.currency);
  const figure = (label: string): Column => ({ label, kind: "figure" });
  const columns: [Column, (line: DocumentLine, at: number) => string, boolean][] = [
    [{ label: "#", kind: "code" }, (_, at) => String(at + 1), true],
    [{ label: t("lines.description"), kind: "text" }, (line) => line.description, true],
    [figure(t("common.quantity")), (line) => format.qty(line.qty), true],
    [
      figure(t(view.pricesIncludeVat ? "lines.priceWithVat" : "common.price")),
      (line) => amount(line.unitPrice),
      priced,
    ],
    [
      figure(t("lines.discount")),
      (line) => (line.discount ? format.percent(line.discount) : ""),
      priced && view.lines.some((line) => line.discount > 0),
    ],
    [figure(t("common.vat")), (line) => format.percent(line.vatRate), priced && hasVat(view)],
    [figure(t("common.amount")), (line) => amount(lineAmount(line, view)), priced],
  ];
  const shown = columns.filter(([, , isShown]) => isShown);
  return {
    columns: shown.map(([column]) => column),
    rows: view.lines.map((line, at) => shown.map(([, cell]) => cell(line, at))),
  };
}

/** A business that charges no VAT sends documents that do not mention it. */
const hasVat = ({ lines, business }: DocumentView): boolean =>
  business.taxNumber !== null || lines.some(({ vatRate }) => vatRate > 0);

function totals(view: DocumentView, { t, format }: Translator): Fact[] {
  const money = (amount: Money): string => format.money(amount, view.currency);
  const facts: Fact[] = [];
  if (view.amountOff > 0) facts.push({ label: t("lines.amountOff"), value: money(-view.amountOff) });
  if (hasVat(view)) {
    facts.push(
      { label: t("lines.net"), value: money(view.subtotal) },
      ...vatByRate(view.lines).map(({ vatRate, net, vat }) => ({
        label: t("lines.vatOn", { rate: format.percent(vatRate), net: money(net) }),
        value: money(vat),
      })),
    );
  }
  if (view.rounding !== 0) facts.push({ label: t("lines.rounding"), value: money(view.rounding) });
  facts.push({ label: t("common.total"), value: money(view.total), strong: true });
  if (view.state !== "issued") return facts;

  const { byMoney, byCredit } = settledParts(view);
  if (view.type === "invoice") {
    facts.push({ label: t("documents.statuses.paid"), value: money(byMoney) });
    if (byCredit > 0) facts.push({ label: t("documents.credited"), value: money(byCredit) });
    facts.push({ label: t("documents.stillDue"), value: money(view.open), strong: true });
  } else if (byMoney > 0) {
    facts.push({ label: t("documents.refunded"), value: money(byMoney) });
  }
  return facts;
}

export function documentPage(view: DocumentView, shop: Business, translator: Translator): PrintedPage {
  const { t, format } = translator;
  const { type, state, number, contact, dueDate } = view;
  const isDelivery = type === "delivery";
  const asksForMoney = view.side === "sale" && !isDelivery && type !== "return" && state !== "cancelled";
  const dueLabel = dueDateLabel(t, type);
  const source = view.chain.find(({ id }) => id === view.sourceId)?.number;
  return {
    title: kindName(t, view),
    subtitle: number && format.code(number),
    stamp: state === "issued" ? null : t(`documents.statuses.${state}`),
    from: { ...view.business, phone: shop.phone },
    to: contact && { ...contact, label: contactLabel(t, view) },
    facts: [
      { label: t("common.date"), value: format.date(view.issueDate) },
      !!dueLabel && !!contact && { label: dueLabel, value: dueDate && format.date(dueDate) },
      { label: t("documents.reference"), value: view.reference },
      {
        label: t(type === "return" ? "documents.paper.against" : "documents.paper.madeFrom"),
        value: source && format.code(source),
      },
    ],
    tables: [linesTable(view, translator)],
    totals: isDelivery ? [] : totals(view, translator),
    notes: [
      { label: t("documents.notes"), value: view.notes },
      asksForMoney && { label: t("print.paymentDetails"), value: shop.paymentDetails },
    ],
    signatures: isDelivery ? [t("documents.paper.deliveredBy"), t("documents.paper.receivedBy")] : undefined,
  };
}
