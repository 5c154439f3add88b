import type { Business } from "@/ledger/business/model";
import { typeOf } from "@/ledger/contacts/model";
import { BUCKETS } from "@/ledger/debts/aging";
import type { Statement } from "@/ledger/debts/statement";
import type { Money } from "@/ledger/money/units";
import { labelled, paragraphs } from "@/shared/business/debts/plainText";
import { entryTitle } from "@/shared/business/debts/wording";
import type { Translator } from "@/shared/i18n/translator";
import type { PrintedPage } from "@/shared/print/model";

/** Keeps the text within the 65,536 characters of a WhatsApp message. */
export const MOST_LINES_AS_TEXT = 600;

/** Only a customer who owes is told how to pay. */
const paymentDetailsFor = (shop: Business, { side, closing }: Statement): string | null =>
  side === "sale" && closing > 0 ? shop.paymentDetails : null;

export function statementText(translator: Translator, shop: Business, statement: Statement): string {
  const { t, format } = translator;
  const { contact, period, opening, lines, closing, aging } = statement;
  const money = (amount: Money): string => format.money(amount, contact.currency);
  const paymentDetails = paymentDetailsFor(shop, statement);
  return paragraphs(
    [shop.name, labelled(t, t("statement.title"), contact.name), format.period(period)],
    [labelled(t, t("statement.opening"), money(opening))],
    lines.map((line) =>
      labelled(t, `${format.date(line.date)} · ${entryTitle(translator, line)}`, money(line.amount)),
    ),
    [labelled(t, t("statement.closing"), money(closing))],
    closing > 0 && [
      t("statement.agingOn", { date: format.date(statement.agedOn) }),
      ...BUCKETS.map((bucket) => labelled(t, t(`collections.buckets.${bucket}`), money(aging[bucket]))),
    ],
    !!paymentDetails && [t("print.paymentDetails"), paymentDetails],
  );
}

export function statementPage(translator: Translator, shop: Business, statement: Statement): PrintedPage {
  const { t, format } = translator;
  const { contact, side, period, opening, lines, closing, aging } = statement;
  const figure = (amount: Money): string => format.amount(amount, contact.currency);
  return {
    title: t("statement.title"),
    subtitle: format.period(period),
    from: shop,
    to: { ...contact, label: t(`common.${typeOf(side)}`) },
    facts: [
      { label: t("common.currency"), value: contact.currency },
      { label: t("statement.closing"), value: format.money(closing, contact.currency), strong: true },
    ],
    tables: [
      {
        columns: [
          { label: t("common.date"), kind: "code" },
          { label: t("statement.entry"), kind: "text" },
          { label: t("statement.charged"), kind: "figure" },
          { label: t("statement.credited"), kind: "figure" },
          { label: t("common.balance"), kind: "figure" },
        ],
        rows: [
          [format.date(period.from), t("statement.opening"), "", "", figure(opening)],
          ...lines.map((line) => [
            format.date(line.date),
            entryTitle(translator, line),
            line.amount >= 0 ? figure(line.amount) : "",
            line.amount < 0 ? figure(-line.amount) : "",
            figure(line.balance),
          ]),
        ],
        sums: [format.date(period.to), t("statement.closing"), "", "", figure(closing)],
      },
      closing > 0 && {
        heading: t("statement.agingOn", { date: format.date(statement.agedOn) }),
        columns: BUCKETS.map((bucket) => ({ label: t(`collections.buckets.${bucket}`), kind: "figure" })),
        rows: [BUCKETS.map((bucket) => figure(aging[bucket]))],
      },
    ],
    notes: [{ label: t("print.paymentDetails"), value: paymentDetailsFor(shop, statement) }],
  };
}
