import type { Business } from "../business/model";
import { currencyDigits } from "../money/currency";
import { readContact, readProduct, RowReader } from "./cells";
import { monthWords } from "./dates";
import { namesATotal, type Headings, type Vocabulary } from "./headings";
import { keysOf, type Identity } from "./identity";
import type { Field, Imported, ImportKind, PreviewRow } from "./model";
import { localeOf, spellingIn, spellingOf, type FileSpelling, type Spelling } from "./spelling";
import type { Table } from "./table";

export interface PreviewRequest<Kind extends ImportKind> {
  kind: Kind;
  table: Table;
  headings: Headings;
  vocabulary: Vocabulary;
  business: Pick<Business, "baseCurrency" | "country" | "language">;
  /** The owner's word on what the file leaves open. Else the business's country decides. */
  chosen?: Partial<Spelling>;
}

export interface Preview<Item> {
  rows: PreviewRow<Item>[];
  spelling: FileSpelling;
}

const READERS: { [Kind in ImportKind]: (row: RowReader) => Imported[Kind] } = {
  products: readProduct,
  contacts: readContact,
};
const AMOUNTS: Field[] = ["purchasePrice", "salePrice", "balance"];
const OTHER_NUMBERS: Field[] = ["vatRate", "stock", "minStock"];

/** The screen gets a turn after this many rows. */
const ROWS_AT_ONCE = 2000;

/** Reports a barcode that an earlier row has, and a row that nothing tells from an earlier one. */
function repeatFinder(): (reader: RowReader, identity: Identity, row: number) => void {
  const firstRows = new Map<string, number>();
  return (reader, identity, row) => {
    const [name, code, barcode] = keysOf(identity);
    const key = barcode || `${name}\n${code}`;
    const earlierRow = firstRows.get(key);
    if (earlierRow) reader.report("repeated", barcode ? "barcode" : "name", earlierRow);
    else firstRows.set(key, row);
  };
}

/** Every row beneath the headings that is not empty, as what it would add or as why it cannot be read. */
export async function previewOf<Kind extends ImportKind>(
  request: PreviewRequest<Kind>,
): Promise<Preview<Imported[Kind]>> {
  const { kind, table, headings, vocabulary, business, chosen } = request;
  const { match } = headings;
  const headingCells = table.rows[headings.row ?? -1];
  const headingText = headingCells?.join();
  const body = table.rows
    .map((cells, index) => ({ cells, index }))
    .slice((headings.row ?? -1) + 1)
    .filter(({ cells }) => cells.some(Boolean) && cells.join() !== headingText);

  const valuesOf = (field: Field): string[] => {
    const column = match[field];
    return column === undefined ? [] : body.map(({ cells }) => cells[column] ?? "").filter(Boolean);
  };
  const evidence = {
    amounts: AMOUNTS.flatMap(valuesOf),
    amountsAreWhole: match.currency === undefined && currencyDigits(business.baseCurrency) === 0,
    otherNumbers: OTHER_NUMBERS.flatMap(valuesOf),
    dates: valuesOf("due"),
  };
  const spelling = spellingOf(evidence, spellingIn(business.country), chosen);
  const months = monthWords(
    match.due === undefined ? [] : ["en", business.language, localeOf(business.country)],
  );
  const conventions = { ...spelling, match, months, currency: business.baseCurrency };
  const reportRepeat = repeatFinder();

  const rows: PreviewRow<Imported[Kind]>[] = [];
  for (const { cells, index } of body) {
    const row = index + 1;
    const reader = new RowReader(cells, conventions);
    if (table.misquoted.has(index)) reader.report("misquoted", "name");
    // An unquoted separator, as in 1,50, shifts every later value into the wrong column.
    if (headingCells && cells.slice(headingCells.length).some(Boolean)) reader.report("extraCells", "name");
    if (
      namesATotal(reader.cell("name"), vocabulary) &&
      !reader.cell("sku") &&
      !reader.cell("barcode") &&
      !reader.cell("phone")
    )
      reader.report("totalRow", "name");
    const item = READERS[kind](reader);
    reportRepeat(reader, item, row);
    rows.push(reader.problem ? { row, problem: reader.problem, name: item.name } : { row, item });
    if (rows.length % ROWS_AT_ONCE === 0) await new Promise((resume) => setTimeout(resume));
  }
  return { rows, spelling };
}
