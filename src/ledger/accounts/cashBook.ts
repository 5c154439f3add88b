import { one, type Sql } from "@/database/sql";
import { query } from "../book";
import { monthOf, type IsoMonth, type Period } from "../dates/calendar";
import { ACCOUNT_ROWS, type AccountLine, type AccountRow } from "./lines";
import { loadFlow, type AccountFlow, type AccountPeriod, type DayFlow, type Flow } from "./period";

/** What one line of a cash book stands for. */
export type Grain = "payment" | "day" | "month";

/** About 150 printed pages, and a message that WhatsApp takes whole. Either holds a year of days. */
const MOST_LINES = { pdf: 5000, text: 400 } as const;
export type CashBookForm = keyof typeof MOST_LINES;

export interface CashBookOutline extends AccountFlow {
  period: Period;
  /** The finest that fits each form. */
  grains: Record<CashBookForm, Grain>;
}

export type CashBook = Omit<CashBookOutline, "grains"> &
  (
    | { grain: "payment"; payments: AccountLine[] }
    | { grain: "day" }
    | { grain: "month"; months: (Flow & { month: IsoMonth })[] }
  );

async function outline(sql: Sql, { accountId, from, to }: AccountPeriod): Promise<CashBookOutline> {
  const flow = await loadFlow(sql, { accountId, from, to });
  const { payments } = await one<{ payments: number }>(
    sql,
    `SELECT count(*) AS payments FROM (
       SELECT 1 FROM payments WHERE account_id = ? AND date BETWEEN ? AND ? AND NOT voided LIMIT ${MOST_LINES.pdf + 1})`,
    [accountId, from, to],
  );
  const grainFor = (most: number): Grain =>
    payments <= most ? "payment" : flow.days.length <= most ? "day" : "month";
  const grains = { pdf: grainFor(MOST_LINES.pdf), text: grainFor(MOST_LINES.text) };
  return { ...flow, period: { from, to }, grains };
}

function byMonth(days: readonly DayFlow[]): (Flow & { month: IsoMonth })[] {
  const months = new Map<IsoMonth, Flow & { month: IsoMonth }>();
  for (const { date, moneyIn, moneyOut, closing } of days) {
    const month = monthOf(date);
    const soFar = months.get(month) ?? { moneyIn: 0, moneyOut: 0 };
    months.set(month, {
      month,
      moneyIn: soFar.moneyIn + moneyIn,
      moneyOut: soFar.moneyOut + moneyOut,
      closing,
    });
  }
  return [...months.values()];
}

export const cashBookOutline = query(({ sql }, of: AccountPeriod): Promise<CashBookOutline> =>
  outline(sql, of),
);

/** Oldest first, without voided payments. A period with more payments than fit is summed by day, or by month. */
export const cashBook = query(
  async ({ sql }, { form, ...of }: AccountPeriod & { form: CashBookForm }): Promise<CashBook> => {
    const { grains, ...totals } = await outline(sql, of);
    const grain = grains[form];
    if (grain === "day") return { ...totals, grain };
    if (grain === "month") return { ...totals, grain, months: byMonth(totals.days) };
    const rows = await sql.all<AccountRow>(
      `${ACCOUNT_ROWS} AND m.date <= $to AND NOT m.voided ORDER BY m.date, m.id`,
      { accountId: of.accountId, ...totals.period },
    );
    let balance = totals.opening;
    return { ...totals, grain, payments: rows.map((row) => ({ ...row, balance: (balance += row.effect) })) };
  },
);
