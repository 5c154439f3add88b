import { first, one, type Sql } from "@/database/sql";
import { operation, query, type Reading } from "../book";
import { SIDES, type Side } from "../contacts/model";
import { checkDate, type IsoDate } from "../dates/calendar";
import { checkPositive } from "../money/units";
import { refuse } from "../refusal";
import { DOCUMENT_TYPES, type DocumentType, type Kind } from "./model";

export const HIGHEST_SEQUENCE = 999_999_999;

export const NUMBER_PREFIXES: Record<Side, Record<DocumentType, string>> = {
  sale: { quote: "QUO", order: "ORD", invoice: "INV", delivery: "DEL", return: "CRN" },
  purchase: { quote: "PQU", order: "POR", invoice: "PIN", delivery: "PDN", return: "PCN" },
};

export const KINDS: readonly (Kind & { prefix: string })[] = SIDES.flatMap((side) =>
  DOCUMENT_TYPES.map((type) => ({ type, side, prefix: NUMBER_PREFIXES[side][type] })),
);

export interface Sequence {
  prefix: string;
  year: string;
}

export const numberOf = ({ prefix, year }: Sequence, place: number | string): string =>
  `${prefix}-${year}-${String(place).padStart(4, "0")}`;

const NEXT = "max(last_used + 1, coalesce(set_next, 1))";

/** The next number of a kind's series for that date's year, which is then used. */
export async function takeNumber(
  { sql, today }: Reading,
  { side, type }: Kind,
  date: IsoDate,
): Promise<string> {
  const sequence = { prefix: NUMBER_PREFIXES[side][type], year: date.slice(0, 4) };
  if (sequence.year < today.slice(0, 4)) await checkContinued(sql, sequence);
  const { place } = await one<{ place: number }>(
    sql,
    `INSERT INTO number_sequences (prefix, year, last_used) VALUES ($prefix, $year, 1)
     ON CONFLICT DO UPDATE SET last_used = ${NEXT} RETURNING last_used AS place`,
    sequence,
  );
  return numberOf(sequence, place);
}

/** An owner who carried on a later year from an old book has used the first numbers of this one there. */
async function checkContinued(sql: Sql, sequence: Record<keyof Sequence, string>): Promise<void> {
  const isInDoubt = await first(
    sql,
    `SELECT 1 FROM number_sequences WHERE prefix = $prefix AND year > $year AND set_next > 1
       AND NOT EXISTS (SELECT 1 FROM number_sequences WHERE prefix = $prefix AND year = $year)`,
    sequence,
  );
  if (isInDoubt) refuse("seriesNotContinued", sequence);
}

export interface Series extends Kind, Sequence {
  next: number;
  /** The one after the highest that has been used. */
  lowest: number;
}

async function loadSeries(sql: Sql, year: string): Promise<Series[]> {
  const begun = await sql.all<Pick<Series, "prefix" | "next" | "lowest">>(
    `SELECT prefix, ${NEXT} AS next, last_used + 1 AS lowest FROM number_sequences WHERE year = ?`,
    [year],
  );
  return KINDS.map((kind) => ({
    ...kind,
    year,
    next: 1,
    lowest: 1,
    ...begun.find(({ prefix }) => prefix === kind.prefix),
  }));
}

/** A year's ten series. */
export const numberSeries = query(({ sql }, year: string): Promise<Series[]> => loadSeries(sql, year));

export const setNextNumber = operation(
  async ({ sql }, { prefix, year, next }: Pick<Series, "prefix" | "year" | "next">): Promise<void> => {
    checkDate(`${year}-01-01`, "year");
    const { lowest } =
      (await loadSeries(sql, year)).find((each) => each.prefix === prefix) ?? refuse("notFound");
    if (checkPositive(next, "next") > HIGHEST_SEQUENCE) refuse("tooLarge", { field: "next" });
    if (next < lowest) refuse("numberTooLow", { field: "next", lowest });
    await sql.run(
      `INSERT INTO number_sequences (prefix, year, last_used, set_next) VALUES (?, ?, 0, ?)
       ON CONFLICT DO UPDATE SET set_next = excluded.set_next`,
      [prefix, year, next],
    );
  },
);
