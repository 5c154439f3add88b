import type { Period } from "@/ledger/dates/calendar";
import type { ReportRow } from "@/ledger/exports/reports";
import type { Currency } from "@/ledger/money/currency";
import { sumOf, type Money, type Percent } from "@/ledger/money/units";
import type { ReportFigure } from "@/ledger/reports/behind";
import { EARNINGS_PARTS, type Earnings, type EarningsPart, type Expense } from "@/ledger/reports/earnings";
import type { VatReport } from "@/ledger/reports/vat";
import { categoryName } from "@/shared/format/categoryName";
import type { Translator } from "@/shared/i18n/translator";
import type { Column, Party, PrintedPage } from "@/shared/print";

type Voice = Pick<Translator, "t" | "format">;

export interface StatementLine {
  figure: ReportFigure;
  label: string;
  /** With the sign that it has in the result. */
  amount: Money;
  /** What it is made of. */
  parts?: { label: string; amount: Money; vatRate?: Percent; net?: Money }[];
}

/** Earnings or VAT in one currency, the same on screen and in all that is shared. */
export interface Statement {
  currency: Currency;
  lines: StatementLine[];
  result: { label: string; amount: Money };
  /** These stand below the result, and are no part of it. */
  apart: StatementLine[];
  cautions: string[];
}

const APART = ["drawings", "ownUse", "spentOnGoods", "taxWithheld"] as const;

/** Avoids a zero with a sign. */
const signed = (amount: Money, sign: number): Money => 0 + amount * sign;

export const expenseName = (
  t: Voice["t"],
  { category, isDifference }: Pick<Expense, "category" | "isDifference">,
): string =>
  category
    ? categoryName(t, category)
    : t(isDifference ? "reports.earnings.differences" : "reports.earnings.noCategory");

export function cautionOf({ t, format }: Voice, row: Earnings, figure: "uncosted" | "freeText"): string {
  return t(`reports.earnings.${figure}`, { amount: format.money(row[figure], row.currency) });
}

/** Where nothing is stocked, nothing that is sold is expected to have a cost. */
export const uncertainIn = (row: Earnings, keepsStock: boolean): ("uncosted" | "freeText")[] =>
  (["uncosted", "freeText"] as const).filter(
    (figure) => row[figure] > 0 && (keepsStock || figure === "uncosted"),
  );

export function earningsStatement(
  voice: Voice,
  row: Earnings,
  { keepsStock, expenses = [] }: { keepsStock: boolean; expenses?: readonly Expense[] },
): Statement {
  const { t } = voice;
  const { currency, profit } = row;
  const lineOf = (figure: EarningsPart | (typeof APART)[number], sign: number): StatementLine => ({
    figure,
    label: t(`reports.figures.${figure}`),
    amount: signed(row[figure], sign),
    parts: expenses
      .filter((each) => figure === "expenses" && each.currency === currency)
      .map((each) => ({ label: expenseName(t, each), amount: -each.amount })),
  });
  return {
    currency,
    lines: (Object.keys(EARNINGS_PARTS) as EarningsPart[])
      .filter((part) => row[part] !== 0 || part === "sales")
      .map((part) => lineOf(part, EARNINGS_PARTS[part])),
    result: { label: t(profit < 0 ? "reports.earnings.loss" : "products.profit"), amount: profit },
    apart: APART.filter((figure) => row[figure] !== 0).map((figure) => lineOf(figure, 1)),
    cautions: uncertainIn(row, keepsStock).map((figure) => cautionOf(voice, row, figure)),
  };
}

export function vatStatement({ t, format }: Voice, report: VatReport): Statement {
  const { currency, toPay } = report;
  const lineOf = (side: "sales" | "purchases", sign: number): StatementLine => ({
    figure: `${side}Vat`,
    label: t(`reports.figures.${side}Vat`),
    amount: signed(
      sumOf(report[side], ({ vat }) => vat),
      sign,
    ),
    parts: report[side].map(({ vatRate, net, vat }) => ({
      label: t("reports.vat.band", { rate: format.percent(vatRate), net: format.money(net, currency) }),
      amount: signed(vat, sign),
      vatRate,
      net,
    })),
  });
  return {
    currency,
    lines: [
      lineOf("sales", 1),
      lineOf("purchases", -1),
      { figure: "expensesVat", label: t("reports.figures.expensesVat"), amount: signed(report.expenses, -1) },
    ],
    result: { label: t(toPay < 0 ? "reports.vat.toGetBack" : "reports.vat.toPay"), amount: toPay },
    apart: [],
    cautions: [],
  };
}

export interface Paper {
  title: string;
  period: Period;
  statements: Statement[];
}

/** Each line above its parts. A part's amount stands in a column of its own, so that each column adds up. */
const rowsOf = (lines: StatementLine[], money: (amount: Money) => string): string[][] =>
  lines.flatMap(({ label, amount, parts = [] }) => [
    [label, "", money(amount)],
    ...parts.map((part) => [`\u2003${part.label}`, money(part.amount), ""]),
  ]);

export function statementPage(
  { t, format }: Voice,
  shop: Party,
  { title, period, statements }: Paper,
): PrintedPage {
  return {
    title,
    subtitle: format.period(period),
    from: shop,
    tables: statements.flatMap(({ currency, lines, result, apart }) => {
      const money = (amount: Money): string => format.amount(amount, currency);
      const columnsUnder = (label: string): Column[] => [
        { label, kind: "text" },
        { label: "", kind: "figure" },
        { label: currency, kind: "figure" },
      ];
      return [
        {
          columns: columnsUnder(title),
          rows: rowsOf(lines, money),
          sums: [result.label, "", money(result.amount)],
        },
        apart.length > 0 && {
          columns: columnsUnder(t("reports.earnings.apart")),
          rows: rowsOf(apart, money),
        },
      ];
    }),
    notes: [{ label: t("common.note"), value: statements.flatMap(({ cautions }) => cautions).join("\n") }],
  };
}

export function statementText(
  { t, format }: Voice,
  shopName: string,
  { title, period, statements }: Paper,
): string {
  const blocks = statements.flatMap(({ currency, lines, result, apart, cautions }) => {
    const said = ({ label, amount }: Statement["result"]): string =>
      t("form.labelled", { label, value: format.money(amount, currency) });
    const withParts = (line: StatementLine): string[] => [
      said(line),
      ...(line.parts ?? []).map((part) => `• ${said(part)}`),
    ];
    return [
      [...lines.flatMap(withParts), said(result)],
      apart.length > 0 ? [t("reports.earnings.apart"), ...apart.map(said)] : [],
      cautions,
    ];
  });
  return [[shopName, `${title} · ${format.period(period)}`], ...blocks]
    .filter((block) => block.length > 0)
    .map((block) => block.join("\n"))
    .join("\n\n");
}

/** A line is given by its parts where it has any, so the rows above a result add up to it. */
export const statementRows = (statements: readonly Statement[]): ReportRow[] =>
  statements.flatMap(({ currency, lines, result, apart }) =>
    [...lines, result, ...apart].flatMap(({ label: item, amount, parts }: Omit<StatementLine, "figure">) =>
      parts?.length
        ? parts.map(({ label: category, ...part }) => ({ ...part, item, category, currency }))
        : [{ item, amount, currency }],
    ),
  );
