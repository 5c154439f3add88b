import { one, type Sql, type SqlValue } from "@/database/sql";
import { fold, searchWords } from "../text/search";
import type { Kind } from "./model";
import { KINDS, numberOf, type Sequence } from "./numbers";

/** What typed text can mean, as conditions on `documents d`. */
export interface Search {
  isOfContacts: string;
  /** "42", "inv 42", "2026-42" and "ann 42" all mean Ann's INV-2026-0042. */
  isNumbered: string | null;
  /** "4471" means the reference "BB 4471". */
  hasNumberInReference: string | null;
  /** It is the start of some years' whole series, such as "INV-20". */
  series: { kind: Kind; where: string } | null;
  /** It is the start of some numbers of one year, such as "INV-2026-00". */
  start: boolean;
  params: Record<string, SqlValue>;
}

const PREFIX = `(${KINDS.map(({ prefix }) => prefix).join("|")})`;
const NUMBER_WORD = new RegExp(`^#?${PREFIX}?[\\d/-]*$`, "i");
const NUMBER_PARTS = new RegExp(`^(?:${PREFIX}-?)?(?:(\\d{4})-)?0*(\\d*)$`);

const KNOWN = `SELECT
  (SELECT json_group_array(json_object('prefix', prefix, 'year', year)) FROM number_sequences) AS sequences,
  (SELECT json_group_array(json_array(contact_id, name)) FROM former_names) AS formerNames`;

/** Null when nothing is typed. */
export async function readSearch(sql: Sql, text: string): Promise<Search | null> {
  const words = searchWords(text);
  if (words.length === 0) return null;
  const known = await one<Record<"sequences" | "formerNames", string>>(sql, KNOWN);
  const formerNames = (JSON.parse(known.formerNames) as [number, string][]).map(([id, name]) => ({
    id,
    name: fold(name),
  }));

  const params: Search["params"] = { text: text.trim() };
  const param = (value: SqlValue): string => {
    const name = `p${Object.keys(params).length}`;
    params[name] = value;
    return `$${name}`;
  };
  const hasAll = (column: string, some: string[]): string =>
    some.map((word) => `instr(${column}, ${param(word)})`).join(" AND ") || "1";
  function ofContacts(some: string[]): string {
    const renamed = formerNames.filter(({ name }) => some.every((word) => name.includes(word)));
    return `contact_id IN (SELECT id FROM contacts WHERE ${hasAll("search", some)} OR id IN (${renamed.map(({ id }) => id).join()}))`;
  }

  const nameWords = words.filter((word) => !NUMBER_WORD.test(word));
  const typed = words
    .filter((word) => NUMBER_WORD.test(word))
    .join("-")
    .toUpperCase()
    .replace("#", "")
    .replace(/[/-]+/g, "-");
  const [, prefix, year, place] = NUMBER_PARTS.exec(typed) ?? [];
  const sequences = (JSON.parse(known.sequences) as Sequence[]).filter(
    (each) => each.prefix === (prefix ?? each.prefix) && each.year === (year ?? each.year),
  );
  const isNamed = nameWords.length > 0 ? ofContacts(nameWords) : "1";
  const numbers = place ? JSON.stringify(sequences.map((each) => numberOf(each, place))) : null;
  const kind = nameWords.length === 0 && KINDS.find((each) => each.prefix === prefix);
  const years = sequences
    .filter((each) => `${prefix}-${each.year}-`.startsWith(typed))
    .map((each) => each.year)
    .sort();

  params.start = typed;
  return {
    params,
    isOfContacts: ofContacts(words),
    isNumbered:
      numbers &&
      `d.number IN (SELECT value FROM json_each(${param(numbers)})) AND d.number NOTNULL AND ${isNamed}`,
    hasNumberInReference: /^\d+$/.test(typed)
      ? `' ' || reference || ' ' GLOB '*[^0-9]${typed}[^0-9]*' AND (${hasAll("lower(reference)", nameWords)} OR ${isNamed})`
      : null,
    series:
      kind && years.length > 0
        ? {
            kind,
            where: `d.number NOTNULL AND d.issue_date BETWEEN ${param(`${years[0]}-01-01`)} AND ${param(`${years.at(-1)}-12-31`)}`,
          }
        : null,
    start: !!kind && !!year && years.length === 0,
  };
}
