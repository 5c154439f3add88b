import type { Business } from "@/ledger/business/model";
import { tradeOf } from "@/ledger/business/trade";
import { standingTermsOf } from "@/ledger/documents/letterhead";
import type { DocumentView } from "@/ledger/documents/view";
import type { Translator } from "@/shared/i18n/translator";
import type { Fact, PrintedPage } from "@/shared/print";
import { contactLabel, dueDateLabel, kindName } from "./names";
import { lineItems, linesTable, roundingShows } from "./pageLines";
import { dueOnPaper, pageTotals } from "./pageTotals";

/** A registered business shows a rate of 0 too. One that charges no VAT does not mention it. */
const mentionsVat = ({ type, lines, business }: DocumentView, shop: Business): boolean =>
  type !== "delivery" &&
  (lines.some(({ vatRate }) => vatRate > 0) || (business.taxNumber !== null && tradeOf(shop).usesVat));

/** It tells the customer how to pay. */
function asksForMoney(view: DocumentView): boolean {
  const { side, type, state } = view;
  if (side === "purchase" || state === "cancelled" || type === "delivery" || type === "return") return false;
  return type !== "invoice" || state === "draft" || dueOnPaper(view) > 0;
}

export function documentPage(view: DocumentView, shop: Business, translator: Translator): PrintedPage {
  const { t, format } = translator;
  const { type, state, number, contact, dueDate } = view;
  const isDelivery = type === "delivery";
  const showsVat = mentionsVat(view, shop);
  const dueLabel = dueDateLabel(t, type);
  const naming = (label: string, other?: { number: string | null } | null): Fact => ({
    label,
    value: other?.number && format.code(other.number),
  });
  return {
    title: kindName(t, view),
    subtitle: number && format.code(number),
    stamp: state === "issued" ? null : t(`documents.statuses.${state}`),
    from: { ...view.business, phone: shop.phone, email: shop.email },
    to: contact && { ...contact, label: contactLabel(t, view) },
    facts: [
      !view.undated && { label: t("common.date"), value: format.date(view.issueDate) },
      !!dueLabel && !!contact && { label: dueLabel, value: dueDate && format.date(dueDate) },
      { label: t("documents.reference"), value: view.reference },
      naming(
        t(type === "return" ? "documents.paper.against" : "documents.paper.madeFrom"),
        view.chain.find(({ id }) => id === view.sourceId),
      ),
      naming(t("documents.paper.replaces"), view.corrects),
      naming(t("documents.paper.replacedBy"), view.correctedBy),
    ],
    tables: [linesTable(view, showsVat, translator)],
    items: lineItems(view, showsVat, translator),
    totals: isDelivery ? [] : pageTotals(view, showsVat, translator),
    footnote: showsVat && roundingShows(view) && t("documents.paper.roundedByLine", { tax: t("common.vat") }),
    notes: [
      asksForMoney(view) && { label: t("print.paymentDetails"), value: shop.paymentDetails },
      { label: t("documents.notes"), value: view.notes },
      { label: t("documents.terms.label"), value: view.terms ?? standingTermsOf(shop, view) },
    ],
    signatures: isDelivery ? [t("documents.paper.deliveredBy"), t("documents.paper.receivedBy")] : undefined,
  };
}
