import type { Business } from "@/ledger/business/model";
import type { DocumentLine } from "@/ledger/documents/model";
import type { DocumentView } from "@/ledger/documents/view";
import { paragraphs } from "@/shared/business/debts/plainText";
import type { Translator } from "@/shared/i18n/translator";
import { withValues } from "@/shared/print/model";
import { documentPage, lineAmount } from "./documentPage";

/** "2 × €10.00 · 5% off". */
export function lineTerms(
  line: DocumentLine,
  view: DocumentView,
  { t, format }: Pick<Translator, "t" | "format">,
): string {
  const terms = t("documents.view.terms", {
    qty: format.qty(line.qty),
    price: format.money(line.unitPrice, view.currency),
  });
  return line.discount ? `${terms} · ${t("lines.off", { percent: format.percent(line.discount) })}` : terms;
}

/** For a chat: short lines with no columns to line up, and stars, which WhatsApp shows as bold. */
export function documentText(view: DocumentView, shop: Business, translator: Translator): string {
  const { t, format } = translator;
  const { title, subtitle, stamp, from, to, ...page } = documentPage(view, shop, translator);
  const labelled = ({ label, value, strong }: { label: string; value: string; strong?: boolean }): string => {
    const text = t("form.labelled", { label, value });
    return strong ? `*${text}*` : text;
  };
  const figuresOf = (line: DocumentLine): string =>
    view.type === "delivery"
      ? labelled({ label: t("common.quantity"), value: format.qty(line.qty) })
      : `${lineTerms(line, view, translator)} = ${format.money(lineAmount(line, view), view.currency)}`;

  return paragraphs(
    [
      `*${[title, subtitle].filter(Boolean).join(" ")}*`,
      stamp && `*${stamp}*`,
      from.name,
      from.taxNumber && t("print.taxNumber", { number: format.code(from.taxNumber) }),
    ],
    withValues([to && { label: to.label, value: to.name }, ...(page.facts ?? [])]).map(labelled),
    view.lines.map((line, at) => `${at + 1}. ${line.description}\n    ${figuresOf(line)}`),
    withValues(page.totals).map(labelled),
    ...withValues(page.notes).map(({ label, value }) => [`*${label}*`, value]),
  );
}
