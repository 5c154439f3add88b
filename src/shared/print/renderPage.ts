import type { Translator } from "../i18n/translator";
import { html, type Html } from "./html";
import { present, withValues, type PrintedPage, type Table } from "./model";
import { rowsByPage } from "./pageBreaks";
import { documentOf, factList, isolated, logoOf, nameOf, note, party, pictureOf } from "./parts";
import { styleSheet } from "./style";

function table({ heading, columns, rows, sums }: Table, splitTables: boolean): Html {
  const cells = (row: readonly string[]): Html[] =>
    columns.map(({ kind }, at) => html`<td class="${kind}">${isolated(row[at] ?? "")}</td>`);
  const pages = splitTables ? rowsByPage(rows) : [rows];
  return html`<section>
    ${heading && html`<h2>${heading}</h2>`}
    ${pages.map(
      (pageRows, at) =>
        html`<table>
          <thead>
            <tr>
              ${columns.map(({ label, kind }) => html`<th class="${kind}">${label}</th>`)}
            </tr>
          </thead>
          <tbody>
            ${pageRows.map(
              (row) =>
                html`<tr>
                  ${cells(row)}
                </tr>`,
            )}
            ${
              sums &&
              at === pages.length - 1 &&
              html`<tr class="sums">
                ${cells(sums)}
              </tr>`
            }
          </tbody>
        </table>`,
    )}
  </section>`;
}

export interface Layout {
  /** A data URI. */
  logo?: string | null;
  /** For WebKit, which prints a table's headings only once. */
  splitTables?: boolean;
}

/** A longer note goes under the totals, which then stay with the last lines. */
const fitsBesideTotals = ({ value }: { value: string }): boolean =>
  value.length <= 240 && value.split("\n").length <= 5;

/** A whole HTML page. */
export function renderPage(page: PrintedPage, translator: Translator, layout: Layout = {}): string {
  const { title, subtitle, stamp, from, to, signatures } = page;
  const notes = withValues(page.notes);
  return documentOf(
    page,
    translator,
    styleSheet(nameOf(page)),
    html`<header>
        <div>${logoOf(layout.logo)}${party(from, translator)}</div>
        <div class="title">
          <h1>${title}</h1>
          ${subtitle && html`<p class="name">${isolated(subtitle)}</p>`}
          ${stamp && html`<p class="stamp">${stamp}</p>`}
        </div>
      </header>
      <div class="parties">
        <div>${to && [html`<h2>${to.label}</h2>`, party(to, translator)]}</div>
        ${factList(page.facts)}
      </div>
      ${present(page.tables).map((each) => table(each, layout.splitTables ?? false))}
      <div class="ending">
        <div>${notes.filter(fitsBesideTotals).map(note)}${pictureOf(page)}</div>
        ${factList(page.totals, page.footnote)}
      </div>
      <section>${notes.filter((each) => !fitsBesideTotals(each)).map(note)}</section>
      ${signatures && html`<div class="signatures">${signatures.map((label) => html`<div>${label}</div>`)}</div>`}`,
  );
}
