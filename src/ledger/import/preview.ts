import type { Business } from "../business/model";
import { currencyDigits } from "../money/currency";
import { RowReader, type Conventions } from "./cells";
import { readContact } from "./contactRows";
import { currencyInHeading } from "./currencySigns";
import { monthWords } from "./dates";
import { titlesAt, type Headings } from "./headings";
import { keysOf } from "./identity";
import { AMOUNTS, QUANTITIES, type Field, type ImportTarget, type Item, type PreviewRow } from "./model";
import { FRACTION, productReader } from "./productRows";
import { Evidence, localeOf, spellingIn, spellingOf, type FileSpelling, type Spelling } from "./spelling";
import { textOf, type Cell, type Table } from "./table";
import { totalFinder } from "./totalRows";
import type { Vocabulary } from "./vocabulary";
import type { Work } from "./work";

export interface PreviewRequest {
  target: ImportTarget;
  table: Table;
  headings: Headings;
  vocabulary: Vocabulary;
  business: Pick<Business, "baseCurrency" | "country" | "language">;
  /** The owner's word on what the file leaves open. Else the business's country decides. */
  chosen?: Partial<Spelling>;
  /** The owner has asked for numbers with too many decimals to be rounded. */
  rounds?: boolean;
}

export interface Preview {
  rows: PreviewRow[];
  spelling: FileSpelling;
}

/** What must be known of the whole file before its first row can be read. */
interface Survey {
  /** The indexes of the rows that hold something, other than the headings again. */
  body: number[];
  evidence: Evidence;
  ratesAreFractions: boolean;
  /** The most cells that a row has when none of them is split. */
  width: number;
  /** The last row with more than one cell. */
  lastFull: number;
}

function* surveyOf({ table, headings: { row, match } }: PreviewRequest): Work<Survey> {
  const headingCells = table.rows[row ?? -1] ?? [];
  const columnsOf = (fields: readonly Field[]): number[] => fields.flatMap((field) => match[field] ?? []);
  const [amounts, quantities] = [columnsOf(AMOUNTS), columnsOf(QUANTITIES)];
  const body: number[] = [];
  const evidence = new Evidence();
  const widths = new Map<number, number>();
  let [fractionsLead, lastFull] = [0, -1];

  for (let index = (row ?? -1) + 1; index < table.rows.length; index++) {
    yield;
    const cells = table.rows[index] ?? [];
    const isHeadings =
      cells.length === headingCells.length && cells.every((cell, at) => cell === headingCells[at]);
    if (cells.length === 0 || isHeadings) continue;
    body.push(index);
    const typed = (column = -1): string => (typeof cells[column] === "string" ? cells[column] : "");
    for (const column of amounts) evidence.addNumber(typed(column), true);
    for (const column of quantities) evidence.addNumber(typed(column), false);
    evidence.addDate(typed(match.due?.[0]));
    fractionsLead += fractionVote(cells[match.vatRate?.[0] ?? -1]);
    const width = table.widths[index] ?? 0;
    widths.set(width, (widths.get(width) ?? 0) + 1);
    if (cells.length > 1) lastFull = index;
  }
  // Some programs end every row but the headings with a separator.
  const [commonest = 0] = [...widths].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0] ?? [];
  const width = Math.max(table.widths[row ?? -1] ?? 0, commonest);
  return { body, evidence, ratesAreFractions: fractionsLead > 0, width, lastFull };
}

/** 1 for a rate such as 0.19, and -1 for one such as 19. */
function fractionVote(rate: Cell | undefined): number {
  if (typeof rate === "object" && rate.unit === "%") return 0;
  const text = textOf(rate);
  return FRACTION.test(text) ? 1 : /^[1-9][\d.,]*$/.test(text) ? -1 : 0;
}

/** The end of an amount whose comma split it, such as the "250.00" of 1,250.00. */
const AMOUNT_TAIL = /^(\d\d?|\d{3}(\.\d\d?)?)$/;

/** An unquoted separator, as in 1,250.00, shifts every later value into the wrong column. */
function checkCells(
  reader: RowReader,
  index: number,
  { table, headings }: PreviewRequest,
  width: number,
): void {
  const { separator, widths } = table;
  if (!separator) return;
  const name = reader.cell("name");
  if (name.includes("\n") && name.includes(separator)) reader.report("misquoted", "name");
  if (headings.row === null) return;
  const splitsBalance =
    separator === "," &&
    reader.columnOf("phone") === reader.columnOf("balance") + 1 &&
    /^\D*\d+$/.test(reader.cell("balance")) &&
    AMOUNT_TAIL.test(reader.cell("phone"));
  if (splitsBalance || reader.cells.length > (widths[headings.row] ?? 0) || (widths[index] ?? 0) > width)
    reader.report("shifted", "name");
}

/** Reports a barcode or SKU that an earlier row has, and a row that nothing tells from an earlier one. */
function repeatFinder(): (reader: RowReader, item: Item, row: number) => void {
  const firstRows = new Map<string, number>();
  return (reader, item, row) => {
    const { name, sku, barcode, phone } = keysOf(item);
    const keys = {
      barcode,
      sku,
      name: barcode || sku ? "" : `${name}\n${phone || (item.email?.toLowerCase() ?? "")}`,
    };
    const own = (["barcode", "sku", "name"] as const).filter((field) => keys[field]);
    for (const field of own) {
      const earlierRow = firstRows.get(`${field}\n${keys[field]}`);
      if (earlierRow) return reader.report("repeated", field, { earlierRow, value: item[field] });
    }
    for (const field of own) firstRows.set(`${field}\n${keys[field]}`, row);
  };
}

/** Every row beneath the headings that is not empty, as what it holds or as why it is left out. */
export function* previewOf(request: PreviewRequest): Work<Preview> {
  const { target, table, headings, vocabulary, business, chosen, rounds = false } = request;
  const { baseCurrency, country, language } = business;
  const { match } = headings;
  const { body, evidence, ratesAreFractions, width, lastFull } = yield* surveyOf(request);
  const digits = match.currency ? 2 : currencyDigits(baseCurrency);
  const spelling = spellingOf(evidence, spellingIn(country), digits, chosen);
  const titles = titlesAt(table, headings.row);
  const conventions: Conventions = {
    ...spelling,
    match,
    titles,
    vocabulary,
    baseCurrency,
    ratesAreFractions,
    rounds,
    headingCurrencies: titles.map((title) => currencyInHeading(title).possible),
    months: monthWords(match.due ? ["en", language, localeOf(country)] : []),
  };
  const read = target === "products" ? productReader() : (reader: RowReader) => readContact(reader, target);
  const [isTotal, reportRepeat] = [totalFinder(), repeatFinder()];
  const last = lastFull < 0 ? body.at(-1) : lastFull;
  let hasEnded = false;

  const rows: PreviewRow[] = [];
  for (const [done, index] of body.entries()) {
    yield done / body.length;
    const row = index + 1;
    const reader = new RowReader(table.rows[index] ?? [], conventions);
    checkCells(reader, index, request, width);
    const item = read(reader);
    if (!item) continue;
    const whole = { field: "name", value: item.name } as const;
    if (hasEnded) reader.problem = { cause: "footnote", ...whole };
    else if (isTotal(reader, item, index === last)) {
      reader.problem = { cause: "totalRow", ...whole };
      hasEnded = index === last;
    } else if (item.name && reader.problem?.cause !== "hasVariants") reportRepeat(reader, item, row);
    rows.push(reader.problem ? { row, problem: reader.problem, name: item.name } : { row, item });
  }
  return { rows, spelling };
}
