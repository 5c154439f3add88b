import type { Closing, ClosingLine, ClosingSummary } from "@/ledger/accounts/count";
import type { PeriodFlow } from "@/ledger/accounts/period";
import type { Period } from "@/ledger/dates/calendar";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import { verdictsOf, type Voice } from "./wording";

/** A line of a summary, the same on screen and in what is shared. */
export interface Figure {
  label: string;
  amount: Money;
  strong?: boolean;
}

export const flowFigures = (t: Voice["t"], flow: PeriodFlow): Figure[] => [
  { label: t("statement.opening"), amount: flow.opening },
  { label: t("accounts.money.in"), amount: flow.moneyIn },
  { label: t("accounts.money.out"), amount: flow.moneyOut },
  { label: t("statement.closing"), amount: flow.closing, strong: true },
];

const ALWAYS_SHOWN: readonly ClosingLine[] = ["sales", "collected", "otherIn", "moneyOut"];
const SHOWN_WHEN_USED: readonly ClosingLine[] = ["transfersIn", "transfersOut", "differences"];

export function closingFigures(t: Voice["t"], summary: ClosingSummary | Closing): Figure[] {
  const { kind } = summary.account;
  const lines = [...ALWAYS_SHOWN, ...SHOWN_WHEN_USED.filter((line) => summary.lines[line] !== 0)];
  const labelOf = (line: ClosingLine): string =>
    line === "sales" && kind === "bank" ? t("reports.figures.sales") : t(`accounts.count.lines.${line}`);
  return [
    { label: t("statement.opening"), amount: summary.opening },
    ...lines.map((line) => ({ label: labelOf(line), amount: summary.lines[line] })),
    { label: t("accounts.count.expected"), amount: summary.expected, strong: true },
    ...("counted" in summary
      ? [
          { label: t(`accounts.count.counted.${kind}`), amount: summary.counted },
          { label: t("accounts.count.difference"), amount: summary.difference, strong: true },
        ]
      : []),
  ];
}

export const figureLines = ({ t, format }: Voice, figures: Figure[], currency: Currency): string[] =>
  figures.map(({ label, amount }) => t("form.labelled", { label, value: format.money(amount, currency) }));

export const periodText = (format: Voice["format"], period: Period): string =>
  period.from === period.to ? format.date(period.to) : format.period(period);

export const closingCaption = (format: Voice["format"], closing: Closing): string =>
  `${closing.account.name} · ${periodText(format, closing)}`;

export const closingText = (voice: Voice, shopName: string, closings: readonly Closing[]): string =>
  [
    shopName,
    ...closings.flatMap((closing) => [
      closingCaption(voice.format, closing),
      "",
      ...figureLines(voice, closingFigures(voice.t, closing), closing.account.currency),
      "",
    ]),
    ...verdictsOf(voice, closings),
  ].join("\n");
