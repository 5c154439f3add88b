import { depositsOf, ownPayments, settledParts } from "@/ledger/documents/outlook";
import { vatByRate } from "@/ledger/documents/totals";
import type { DocumentView } from "@/ledger/documents/view";
import { sumOf, type Money } from "@/ledger/money/units";
import type { Fact } from "@/shared/print";
import { present } from "@/shared/print/model";
import { lineAmount, type Voice } from "./names";

/** A write-off is the owner's own affair, so the paper still asks for that part. */
export const dueOnPaper = (view: DocumentView): Money => view.open + settledParts(view).writtenOff;

export function pageTotals(view: DocumentView, showsVat: boolean, { t, format }: Voice): Fact[] {
  const money = (amount: Money): string => format.money(amount, view.currency);
  const fact = (label: string, amount: Money, strong?: boolean): Fact => ({
    label,
    value: money(amount),
    strong,
  });
  const unlessZero = (label: string, amount: Money): Fact | false => amount !== 0 && fact(label, amount);
  const isIncluded = view.pricesIncludeVat === 1;
  const taxes = (showsVat ? vatByRate(view.lines) : []).map(({ vatRate, net, vat }) => {
    const values = { tax: t("common.vat"), rate: format.percent(vatRate), net: money(net) };
    return fact(t(isIncluded ? "documents.paper.taxIncluded" : "documents.paper.taxOn", values), vat);
  });
  const net = showsVat && fact(t("lines.net"), view.subtotal);
  const isAdjusted = view.amountOff > 0 || (view.rounding !== 0 && (isIncluded || !showsVat));

  function payments(): (Fact | false)[] {
    const parts = settledParts(view);
    const deposit = parts.deposit + depositsOf(view, "amount");
    if (view.type === "return") return [unlessZero(t("documents.refunded"), parts.money)];
    if (view.type !== "invoice") {
      const rest = fact(t("documents.paper.afterDeposit"), Math.max(0, view.total - deposit), true);
      return deposit > 0 ? [fact(t("documents.paper.deposit"), deposit), rest] : [];
    }
    if (!view.contact)
      return ownPayments(view).map(({ accountName: account, amount }) =>
        fact(t("documents.paper.paidBy", { account }), amount),
      );
    const settled = present([
      unlessZero(t("documents.paper.deposit"), deposit),
      unlessZero(t("documents.statuses.paid"), parts.money),
      unlessZero(t("documents.credited"), parts.credit),
      unlessZero(t("collections.entries.withheld"), parts.withheld),
    ]);
    return settled.length > 0 ? [...settled, fact(t("documents.stillDue"), dueOnPaper(view), true)] : [];
  }

  return present([
    isAdjusted &&
      fact(
        t("documents.paper.subtotal"),
        sumOf(view.lines, (line) => lineAmount(line, view)),
      ),
    unlessZero(t("lines.discount"), -view.amountOff),
    ...(isIncluded ? [] : [net, ...taxes]),
    unlessZero(t("lines.rounding"), view.rounding),
    fact(t("common.total"), view.total, true),
    ...(isIncluded ? taxes : []),
    ...(view.state === "issued" ? payments() : []),
  ]);
}
