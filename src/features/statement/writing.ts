import type { TFunction } from "i18next";
import type { Business } from "@/ledger/business/model";
import { typeOf } from "@/ledger/contacts/model";
import { BUCKETS } from "@/ledger/debts/aging";
import type { Statement, StatementSummary } from "@/ledger/debts/statement";
import type { Money } from "@/ledger/money/units";
import { labelled, paragraphs } from "@/shared/business/debts/plainText";
import { entryTitle, whoOwesWhom } from "@/shared/business/debts/wording";
import type { PaymentRequest } from "@/shared/business/paymentCode/model";
import { paymentPicture, paymentText } from "@/shared/business/paymentCode/writing";
import type { Translator } from "@/shared/i18n/translator";
import type { PrintedPage } from "@/shared/print/model";

/** Keeps the text within the 65,536 characters of a WhatsApp message. */
export const MOST_LINES_AS_TEXT = 600;

/** Only a customer who owes is told how to pay. */
const asksForMoney = ({ side, unpaid }: Statement): boolean => side === "sale" && unpaid > 0;

const requestOf = ({ unpaid, contact }: Statement): PaymentRequest => ({
  amount: unpaid,
  currency: contact.currency,
});

/** Without it, a supplier would read the shop's name over a sum as a bill to them. */
const supplierNote = (
  translator: Translator,
  shop: Business,
  { contact, side, closing, held }: Statement,
): string | false =>
  side === "purchase" && whoOwesWhom(translator, { shopName: shop.name, contact, side }, closing + held);

/** A held deposit is in the closing balance and pays no bill, so the two then have lines of their own. */
export const depositLines = (
  t: TFunction,
  { held, unpaid }: StatementSummary,
): { label: string; amount: Money }[] =>
  held > 0
    ? [
        { label: t("statement.ofWhichHeld"), amount: -held },
        { label: t("contacts.parts.unpaid"), amount: unpaid },
      ]
    : [];

export function statementText(translator: Translator, shop: Business, statement: Statement): string {
  const { t, format } = translator;
  const { contact, period, opening, lines, closing, aging } = statement;
  const money = (amount: Money): string => format.money(amount, contact.currency);
  const asks = asksForMoney(statement);
  return paragraphs(
    [shop.name, labelled(t, t("statement.title"), contact.name), format.period(period)],
    [supplierNote(translator, shop, statement)],
    [labelled(t, t("statement.opening"), money(opening))],
    lines.map((line) =>
      labelled(t, `${format.date(line.date)} · ${entryTitle(translator, line)}`, money(line.amount)),
    ),
    [
      labelled(t, t("statement.closing"), money(closing)),
      ...depositLines(t, statement).map(({ label, amount }) => labelled(t, label, money(amount))),
    ],
    statement.unpaid > 0 && [
      t("statement.agingOn", { date: format.date(statement.agedOn) }),
      ...BUCKETS.map((bucket) => labelled(t, t(`collections.buckets.${bucket}`), money(aging[bucket]))),
    ],
    asks && !!shop.paymentDetails && [t("print.paymentDetails"), shop.paymentDetails],
    asks && [paymentText(translator, shop, requestOf(statement))],
  );
}

export async function statementPage(
  translator: Translator,
  shop: Business,
  statement: Statement,
): Promise<PrintedPage> {
  const { t, format } = translator;
  const { contact, side, period, opening, lines, closing, aging } = statement;
  const asks = asksForMoney(statement);
  const figure = (amount: Money): string => format.amount(amount, contact.currency);
  return {
    title: t("statement.title"),
    subtitle: format.period(period),
    from: shop,
    to: { ...contact, label: t(`common.${typeOf(side)}`) },
    facts: [
      { label: t("common.currency"), value: contact.currency },
      { label: t("statement.closing"), value: format.money(closing, contact.currency), strong: true },
      ...depositLines(t, statement).map(({ label, amount }) => ({
        label,
        value: format.money(amount, contact.currency),
      })),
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
      statement.unpaid > 0 && {
        heading: t("statement.agingOn", { date: format.date(statement.agedOn) }),
        columns: BUCKETS.map((bucket) => ({ label: t(`collections.buckets.${bucket}`), kind: "figure" })),
        rows: [BUCKETS.map((bucket) => figure(aging[bucket]))],
      },
    ],
    picture: asks ? await paymentPicture(translator, shop, requestOf(statement)) : null,
    notes: [
      { label: t("common.balance"), value: supplierNote(translator, shop, statement) || null },
      asks && { label: t("print.paymentDetails"), value: shop.paymentDetails },
    ],
  };
}
