import { first } from "@/database/sql";
import type { Writing } from "../book";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { refuse } from "../refusal";
import { ACCOUNT_COLUMNS } from "./model";
import { takeUpInCounts, type MoneyMoved } from "./takeUp";

interface Move extends MoneyMoved {
  /** It is known to come after every count. */
  happensNow?: boolean;
}

/** Every change of an account's balance is noted here, for what must follow at the end of its operation. */
export function noteMoneyMoved(writing: Writing, move: Move): void {
  writing.beforeCommit(afterMoves, [move]);
}

async function afterMoves(writing: Writing, moves: readonly Move[]): Promise<void> {
  const late = moves.filter(({ date, happensNow }) => !happensNow && date <= writing.business.countedUntil);
  if (late.length > 0 && writing.countOrder !== "afterAll") await takeUpInCounts(writing, late);
  if (writing.mindsCash && moves.some(({ change }) => change < 0)) await checkCash(writing, moves);
}

/** A drawer that is below zero already has been asked about, and is flagged wherever it shows. */
async function checkCash({ sql }: Writing, moves: readonly Move[]): Promise<void> {
  const short = await first<{ name: string; currency: Currency; held: Money; left: Money }>(
    sql,
    `SELECT name, currency, balance - moved AS held, balance AS "left" FROM (
       SELECT ${ACCOUNT_COLUMNS}, sum(value ->> 'change') AS moved
       FROM json_each(?) CROSS JOIN accounts a ON a.id = value ->> 'accountId' WHERE a.kind = 'cash' GROUP BY a.id
     ) WHERE balance < 0 AND held >= 0`,
    [JSON.stringify(moves)],
  );
  if (short) refuse("drawerShort", short);
}
