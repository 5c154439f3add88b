import { one, type Sql } from "@/database/sql";
import { operation, query } from "../book";
import { SIDES, type Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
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

/** The next number of a kind's series for that date's year, which is then used. */
export async function takeNumber(sql: Sql, { side, type }: Kind, date: IsoDate): Promise<string> {
  const sequence = { prefix: NUMBER_PREFIXES[side][type], year: date.slice(0, 4) };
  const { place } = await one<{ place: number }>(
    sql,
    `INSERT INTO number_sequences VALUES ($prefix, $year, 1)
     ON CONFLICT DO UPDATE SET last_used = last_used + 1 RETURNING last_used AS place`,
    sequence,
  );
  return numberOf(sequence, place);
}

export interface Series extends Kind, Sequence {
  next: number;
}

async function loadSeries(sql: Sql, today: IsoDate): Promise<Series[]> {
  const year = today.slice(0, 4);
  const used = await sql.all<{ prefix: string; lastUsed: number }>(
    "SELECT prefix, last_used AS lastUsed FROM number_sequences WHERE year = ?",
    [year],
  );
  return KINDS.map((kind) => ({
    ...kind,
    year,
    next: 1 + (used.find(({ prefix }) => prefix === kind.prefix)?.lastUsed ?? 0),
  }));
}

/** This year's ten series. */
export const numberSeries = query(({ sql, today }): Promise<Series[]> => loadSeries(sql, today));

export const raiseNextNumber = operation(
  async ({ sql, today }, { prefix, next }: Pick<Series, "prefix" | "next">): Promise<void> => {
    const series =
      (await loadSeries(sql, today)).find((each) => each.prefix === prefix) ?? refuse("notFound");
    if (checkPositive(next, "next") > HIGHEST_SEQUENCE) refuse("tooLarge", { field: "next" });
    if (next < series.next) refuse("numberTooLow", { field: "next", lowest: series.next });
    await sql.run("INSERT OR REPLACE INTO number_sequences VALUES (?, ?, ?)", [
      prefix,
      series.year,
      next - 1,
    ]);
  },
);
