import { expect, test } from "vitest";
import { unusedColumns } from "./checks";
import { Table } from "./table";
import { finish } from "./work";

test.each([
  [["2,50", "ask", "1 200,00 €"], true],
  [["EUR 63.70", "$4", "12 pcs"], true],
  [["1", "2", "3"], false],
  [["0", "1", "1"], false],
  [["C12P", "T1", "2026-01-05"], false],
  [["4006381333931", "4006381333948"], false],
])("a column of %j that is not read is pointed out: %s", (cells, hasNumbers) => {
  const table = new Table();
  table.put(0, ["Name", "Other", "Empty"]);
  cells.forEach((cell, at) => table.put(1000 + at, ["Tea", cell]));
  expect(finish(unusedColumns(table, { row: 0, match: { name: [0] } }))).toEqual([{ column: 1, hasNumbers }]);
});
