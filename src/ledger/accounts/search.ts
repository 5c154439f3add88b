import type { Sql, SqlValue } from "@/database/sql";
import type { IsoDate, Period } from "../dates/calendar";
import { currencyDigits } from "../money/currency";
import type { Money } from "../money/units";
import { unlessRefused } from "../refusal";
import { fold, searchWords } from "../text/search";
import { parseTypedNumber } from "../text/typedNumber";
import { DOCUMENT_NUMBER, OTHER_ACCOUNT_NAME } from "./lines";
import type { Account } from "./model";
import { PURPOSE } from "./purpose";

export interface PaymentSearch {
  text: string;
  /** The earliest date to look at. Null reads all of the account's history. */
  from: IsoDate | null;
  /** How purposes and built-in categories read on screen, by key. */
  labels: Readonly<Record<string, string>>;
  decimalSign: Parameters<typeof parseTypedNumber>[2];
}

const amountIn = (word: string, account: Account, { decimalSign }: PaymentSearch): Money | null =>
  unlessRefused(() => Math.abs(parseTypedNumber(word, currencyDigits(account.currency), decimalSign)));

/**
 * A condition on `payments m`: each word is in its note, category, purpose, contact, number or other account, or
 * is its amount. SQLite folds only ASCII, so the period's distinct texts are matched here and sent back as lists.
 */
export async function matchingPayments(
  sql: Sql,
  account: Account,
  period: Period,
  search: PaymentSearch,
): Promise<{ where: string; params: Record<string, SqlValue> }> {
  const written = await sql.all<{ note: string | null; category: string | null }>(
    `SELECT DISTINCT note, category FROM payments
     WHERE account_id = $id AND date BETWEEN $from AND $to AND coalesce(note, category) IS NOT NULL
     UNION ALL SELECT name, NULL FROM accounts`,
    { id: account.id, ...period },
  );
  const foldedOf = (stored: string, shown: string = stored): [string, string] => [stored, fold(shown)];
  const texts = written.flatMap(({ note }) => (note === null ? [] : [foldedOf(note)]));
  const labels = new Map([
    ...written.flatMap(({ category }) => (category === null ? [] : [foldedOf(category)])),
    ...Object.entries(search.labels).map(([key, label]) => foldedOf(key, label)),
  ]);
  const holding = (word: string, among: [string, string][]): string =>
    JSON.stringify(among.filter(([, folded]) => folded.includes(word)).map(([stored]) => stored));

  const params: Record<string, SqlValue> = {};
  const conditions = searchWords(search.text).map((word, at) => {
    params[`word${at}`] = word;
    params[`amount${at}`] = amountIn(word, account, search);
    params[`texts${at}`] = holding(word, texts);
    params[`labels${at}`] = holding(word, [...labels]);
    const inTexts = `IN (SELECT value FROM json_each($texts${at}))`;
    const inLabels = `IN (SELECT value FROM json_each($labels${at}))`;
    return `(m.amount = $amount${at} OR m.note ${inTexts} OR m.category ${inLabels} OR ${PURPOSE} ${inLabels}
      OR m.contact_id IN (SELECT id FROM contacts WHERE instr(search, $word${at}))
      OR instr(lower(${DOCUMENT_NUMBER}), $word${at}) OR ${OTHER_ACCOUNT_NAME} ${inTexts})`;
  });
  return { where: conditions.join(" AND ") || "1", params };
}
