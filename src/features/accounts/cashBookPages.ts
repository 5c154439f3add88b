import type { CashBook } from "@/ledger/accounts/cashBook";
import type { Flow } from "@/ledger/accounts/period";
import type { Money } from "@/ledger/money/units";
import type { Column, Party, PrintedPage } from "@/shared/print";
import { figureLines, flowFigures, periodText } from "./figures";
import { describePayment, type Voice } from "./wording";

interface BookLine extends Flow {
  when: string;
  /** Only a payment has any. */
  details?: string;
}

function linesOf(voice: Voice, book: CashBook): BookLine[] {
  const { format } = voice;
  switch (book.grain) {
    case "payment":
      return book.payments.map((payment) => ({
        when: format.date(payment.date),
        details: describePayment(voice, payment).join(" · "),
        moneyIn: Math.max(payment.effect, 0),
        moneyOut: Math.max(-payment.effect, 0),
        closing: payment.balance,
      }));
    case "day":
      return book.days.map((day) => ({ ...day, when: format.date(day.date) }));
    case "month":
      return book.months.map((month) => ({ ...month, when: format.month(month.month) }));
  }
}

export function cashBookPage(voice: Voice, shop: Party, book: CashBook): PrintedPage {
  const { t, format } = voice;
  const { name, currency } = book.account;
  const figure = (amount: Money): string => format.amount(amount, currency);
  const moved = (amount: Money): string => (amount === 0 ? "" : figure(amount));
  const columns: Column[] = [
    { label: t(book.grain === "month" ? "accounts.cashBook.month" : "common.date"), kind: "code" },
    { label: book.grain === "payment" ? t("common.details") : "", kind: "text" },
    { label: t("accounts.money.in"), kind: "figure" },
    { label: t("accounts.money.out"), kind: "figure" },
    { label: t("common.balance"), kind: "figure" },
  ];
  const rows = linesOf(voice, book).map(({ when, details = "", moneyIn, moneyOut, closing }) => [
    when,
    details,
    moved(moneyIn),
    moved(moneyOut),
    figure(closing),
  ]);
  return {
    title: t("accounts.cashBook.title"),
    subtitle: periodText(format, book.period),
    from: shop,
    to: { label: t("common.account"), name: `${name} · ${currency}` },
    facts: flowFigures(t, book).map(({ amount, ...fact }) => ({
      ...fact,
      value: format.money(amount, currency),
    })),
    tables: [
      {
        columns,
        rows: [["", t("statement.opening"), "", "", figure(book.opening)], ...rows],
        sums: ["", t("common.total"), figure(book.moneyIn), figure(book.moneyOut), figure(book.closing)],
      },
    ],
  };
}

export function cashBookText(voice: Voice, shopName: string, book: CashBook): string {
  const { t, format } = voice;
  const { name, currency } = book.account;
  const lines = linesOf(voice, book).flatMap(({ when, details, moneyIn, moneyOut, closing }, at, all) => {
    const sum = [
      moneyIn > 0 && `+${format.amount(moneyIn, currency)}`,
      moneyOut > 0 && format.amount(-moneyOut, currency),
      `= ${format.amount(closing, currency)}`,
    ];
    const figures = format.code(sum.filter(Boolean).join(" "));
    if (details === undefined) return `${when}: ${figures}`;
    return [...(when === all[at - 1]?.when ? [] : ["", when]), `${details}: ${figures}`];
  });
  return [
    shopName,
    [t("accounts.cashBook.title"), name, periodText(format, book.period)].join(" · "),
    "",
    ...figureLines(voice, flowFigures(t, book), currency),
    ...(book.grain === "payment" ? [] : [""]),
    ...lines,
  ].join("\n");
}
