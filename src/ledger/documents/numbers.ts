import type { Sql } from "@/database/sql";
import { operation, query } from "../book";
import type { Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
import { checkPositive } from "../money/units";
import { refuse } from "../refusal";
import { DIRECTIONS, DOCUMENT_TYPES, NUMBER_PREFIXES, type DocumentType } from "./model";

export const HIGHEST_SEQUENCE = 999_999_999;

export interface Kind {
  type: DocumentType;
  direction: Side;
}

export const KINDS: readonly (Kind & { prefix: string })[] = DIRECTIONS.flatMap((direction) =>
  DOCUMENT_TYPES.map((type) => ({ type, direction, prefix: NUMBER_PREFIXES[direction][type] })),
);

export interface Sequence {
  prefix: string;
  year: string;
}

export const numberOf = ({ prefix, year }: Sequence, place: number | string): string =>
  `${prefix}-${year}-${String(place).padStart(4, "0")}`;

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
