import type { RowReader } from "./cells";
import { CODES, type Item } from "./model";
import { textOf } from "./table";
import { keyOf, type Term, type Vocabulary } from "./vocabulary";

const LONGEST_LABEL = 40;
/** What a label may say that it sums, as "Total due" does. */
const SUMMED: readonly Term[] = ["balance", "due", "stock"];
const FIGURES = ["balance", "stock", "purchasePrice", "salePrice"] as const;
/** A last row that is this close to the sum is a total that was not kept up to date. */
const NEARLY = 0.1;

/** "maybe" for a word such as Suma or Total, which is also a name. "Total Energies" is only a name. */
function saysTotal(name: string, vocabulary: Vocabulary): "surely" | "maybe" | null {
  if (/^total for /i.test(name)) return "surely";
  if (name.length > LONGEST_LABEL) return null;
  const key = keyOf(name);
  const totals = vocabulary.get("total");
  if (totals?.has(key)) return /[\s:]|^sub/i.test(name) ? "surely" : "maybe";
  const [, first = "", rest = ""] = /^(\S+) (.+)$/.exec(name) ?? [];
  const [, start = "", last = ""] = /^(.+) (\S+)$/.exec(name) ?? [];
  const sums = (total: string, what: string): boolean =>
    !!totals?.has(keyOf(total)) && SUMMED.some((term) => vocabulary.get(term)?.has(keyOf(what)));
  return first && (sums(first, rest) || sums(rest, first) || sums(start, last)) ? "surely" : null;
}

class Sums {
  rows = 0;
  readonly of = { balance: 0, stock: 0, purchasePrice: 0, salePrice: 0 };

  add(item: Item): void {
    this.rows++;
    for (const figure of FIGURES) this.of[figure] += Number(item[figure] ?? 0);
  }

  areIn(item: Item, isLast: boolean): boolean {
    if (this.rows < (isLast ? 1 : 2)) return false;
    const leeway = isLast && this.rows > 1 ? NEARLY : 1e-9;
    return FIGURES.some((figure) => {
      const sum = this.of[figure];
      return sum !== 0 && Math.abs(Number(item[figure] ?? 0) - sum) <= leeway * Math.abs(sum);
    });
  }
}

/** Gives the function that tells, for a file's rows in order, which are totals of the rows above. */
export function totalFinder(): (row: RowReader, item: Item, isLast: boolean) => boolean {
  const all = new Sums();
  let section = new Sums();
  let isSumKnown = true;

  function isTotal(row: RowReader, item: Item, isLast: boolean): boolean {
    const { vocabulary, match } = row.conventions;
    // The label may stand in the first column, whatever that holds in other rows.
    const label = item.name || textOf(row.cells.find(Boolean));
    const says = saysTotal(label, vocabulary);
    if (!says || !item.name) return !!says;
    if (CODES.some((field) => row.cell(field))) return false;
    if (says === "surely" || all.areIn(item, isLast) || section.areIn(item, isLast)) return true;
    if (FIGURES.some((figure) => item[figure] !== undefined)) return isLast && !isSumKnown;
    // Its sums may be only in columns that are not read.
    const read = Object.values(match).flat();
    return isLast && row.cells.some((cell, column) => !read.includes(column) && /\d/.test(textOf(cell)));
  }

  return (row, item, isLast) => {
    if (isTotal(row, item, isLast)) {
      section = new Sums();
      return true;
    }
    all.add(item);
    section.add(item);
    isSumKnown &&= !row.problem;
    return false;
  };
}
