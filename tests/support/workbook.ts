import { strToU8, zipSync } from "fflate";

const escaped = (text) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll('"', "&quot;");

/**
 * An .xlsx file from `{ sheetName: rows }`. A cell is text, a number, `[number, format]`, or `{ xml }` for
 * all that follows its reference. `parts` replaces whole files of the archive.
 */
export function workbookOf(sheets, { hidden = [], date1904 = false, parts = {} } = {}) {
  const [strings, formats] = [[], []];
  function cellOf(cell) {
    if (typeof cell === "string") return `t="s"><v>${strings.push(cell) - 1}</v>`;
    if (typeof cell === "number") return `><v>${cell}</v>`;
    return cell.xml ?? `s="${formats.push(cell[1])}"><v>${cell[0]}</v>`;
  }
  const rowOf = (cells, at) =>
    `<row r="${at + 1}">${cells
      .map((cell, column) =>
        cell === "" ? "" : `<c r="${String.fromCharCode(65 + column)}${at + 1}" ${cellOf(cell)}</c>`,
      )
      .join("")}</row>`;
  const names = Object.keys(sheets);
  const each = (list, write) => list.map(write).join("");
  const files = {
    "xl/workbook.xml": `<workbook><workbookPr date1904="${date1904}"/><sheets>${each(names, (name, at) => `<sheet name="${name}" ${hidden.includes(name) ? 'state="hidden"' : ""} r:id="r${at}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${each(names, (_, at) => `<Relationship Id="r${at}" Target="worksheets/sheet${at}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(
      names.map((name, at) => [
        `xl/worksheets/sheet${at}.xml`,
        `<worksheet><sheetData>${each(sheets[name], rowOf)}</sheetData></worksheet>`,
      ]),
    ),
    "xl/sharedStrings.xml": `<sst>${each(strings, (text) => `<si><t>${escaped(text)}</t></si>`)}</sst>`,
    "xl/styles.xml": `<styleSheet><numFmts>${each(formats, (code, at) => (typeof code === "string" ? `<numFmt numFmtId="${164 + at}" formatCode="${escaped(code)}"/>` : ""))}</numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf/>${each(formats, (code, at) => `<xf numFmtId="${typeof code === "string" ? 164 + at : code}"/>`)}</cellXfs></styleSheet>`,
    ...parts,
  };
  return zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])), {
    level: 1,
  });
}
