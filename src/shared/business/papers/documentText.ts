import type { Business } from "@/ledger/business/model";
import type { DocumentView } from "@/ledger/documents/view";
import type { Translator } from "@/shared/i18n/translator";
import { detailsOf, withValues } from "@/shared/print/model";
import { labelled, paragraphs } from "../debts/plainText";
import { documentPage } from "./documentPage";

/** The page's facts for a chat: short lines with no columns to line up, and stars, which WhatsApp shows as bold. */
export function documentText(view: DocumentView, shop: Business, translator: Translator): string {
  const { t } = translator;
  const { title, subtitle, stamp, from, to, items = [], ...page } = documentPage(view, shop, translator);
  const said = ({ label, value, strong }: { label: string; value: string; strong?: boolean }): string =>
    strong ? `*${labelled(t, label, value)}*` : labelled(t, label, value);

  return paragraphs(
    [
      `*${[title, subtitle].filter(Boolean).join(" ")}*`,
      stamp && `*${stamp}*`,
      from.name,
      ...detailsOf(from, translator),
    ],
    !!to && [labelled(t, to.label, to.name), ...detailsOf(to, translator)],
    withValues(page.facts).map(said),
    items.flatMap((item, at) => [
      `${at + 1}. ${item.title}`,
      `    ${[item.terms, item.amount].filter(Boolean).join(" = ")}`,
      item.remark && `    ${item.remark}`,
    ]),
    [...withValues(page.totals).map(said), page.footnote],
    ...withValues(page.notes).map(({ label, value }) => [`*${label}*`, value]),
  );
}
