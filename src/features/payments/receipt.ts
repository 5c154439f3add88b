import type { Business } from "@/ledger/business/model";
import type { IsoDate } from "@/ledger/dates/calendar";
import type { PaymentDetails } from "@/ledger/payments/details";
import { settlingDirection } from "@/ledger/payments/model";
import { labelled, paragraphs } from "@/shared/business/debts/plainText";
import { entryTitle } from "@/shared/business/debts/wording";
import type { Translator } from "@/shared/i18n/translator";
import type { PrintedPage } from "@/shared/print/model";

export interface Receipt extends PaymentDetails {
  shop: Business;
  today: IsoDate;
}

/** Money that changed hands with a customer or a supplier, walk-ins included. */
export const hasReceipt = ({ payment }: PaymentDetails): boolean => payment.side !== null && !payment.voided;

type Line = { label: string; value: string };

/** The same facts for the text and the page. The owner's note is left out, since it may not be meant for the payer. */
function linesOf(
  translator: Translator,
  { payment, party, today }: Receipt,
): Record<"facts" | "settled" | "totals", Line[]> {
  const { t, format } = translator;
  const line = (label: string, amount: number): Line => ({
    label,
    value: format.money(amount, payment.currency),
  });
  const facts = [{ label: t("common.date"), value: format.date(payment.date) }];
  const totals = [line(t("common.amount"), payment.amount)];
  if (!party) {
    return {
      facts,
      totals,
      settled: payment.documentNumber ? [line(format.code(payment.documentNumber), payment.amount)] : [],
    };
  }
  const settled = party.settled.map((entry) => line(entryTitle(translator, entry), entry.allocated));
  if (party.unallocated > 0 && payment.direction === settlingDirection(party.side))
    settled.push(
      line(
        party.job?.isOpen
          ? t("payments.depositFor", { number: format.code(party.job.number) })
          : t("payments.creditAfter"),
        party.unallocated,
      ),
    );
  totals.push(line(t("payments.balanceOn", { date: format.date(today) }), party.balance));
  if (party.held > 0) totals.push(line(t("statement.ofWhichHeld"), -party.held));
  return { facts, settled, totals };
}

const numberOf = ({ t }: Translator, { payment }: Receipt): string =>
  t("payments.receiptNumber", { number: String(payment.id) });

export function receiptText(translator: Translator, receipt: Receipt): string {
  const { t } = translator;
  const { shop, payment, party } = receipt;
  const { facts, settled, totals } = linesOf(translator, receipt);
  const write = ({ label, value }: Line): string => labelled(t, label, value);
  return paragraphs(
    [shop.name, labelled(t, t(`payments.receipt.${payment.direction}`), numberOf(translator, receipt))],
    [
      !!party && labelled(t, t(`payments.party.${payment.direction}`), party.contact.name),
      ...facts.map(write),
      ...totals.slice(0, 1).map(write),
    ],
    settled.map(write),
    totals.slice(1).map(write),
  );
}

export function receiptPage(translator: Translator, receipt: Receipt): PrintedPage {
  const { t } = translator;
  const { shop, payment, party } = receipt;
  const { facts, settled, totals } = linesOf(translator, receipt);
  return {
    title: t(`payments.receipt.${payment.direction}`),
    subtitle: numberOf(translator, receipt),
    from: shop,
    to: party && { ...party.contact, label: t(`payments.party.${payment.direction}`) },
    facts,
    tables: [
      settled.length > 0 && {
        columns: [
          { label: t("payments.settles"), kind: "text" },
          { label: t("common.amount"), kind: "figure" },
        ],
        rows: settled.map(({ label, value }) => [label, value]),
      },
    ],
    totals: totals.map((total, at) => ({ ...total, strong: at === 0 })),
  };
}
