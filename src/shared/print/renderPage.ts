import type { Translator } from "../i18n/translator";
import { html, type Html } from "./html";
import {
  present,
  withValues,
  type Fact,
  type Optional,
  type Party,
  type PrintedPage,
  type Table,
} from "./model";
import { rowsByPage } from "./pageBreaks";
import { styleSheet } from "./style";

/** Each piece of text finds its own direction, so an Arabic name cannot reorder the figures beside it. */
const isolated = (text: string): Html => html`<bdi>${text}</bdi>`;

function party({ name, address, phone, taxNumber }: Party, { t, format }: Translator): Html {
  const details = [
    address,
    phone && format.code(phone),
    taxNumber && t("print.taxNumber", { number: format.code(taxNumber) }),
  ];
  return html`<p class="name">${isolated(name)}</p>
    ${details.map((detail) => detail && html`<p>${isolated(detail)}</p>`)}`;
}

const factList = (facts?: Optional<Fact>): Html =>
  html`<div class="facts">
    ${withValues(facts).map(
      ({ label, value, strong }) =>
        html`<div class="fact ${strong && "strong"}">
          <span class="label">${label}</span><span class="value">${isolated(value)}</span>
        </div>`,
    )}
  </div>`;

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

/** A whole HTML page. `splitTables` is for WebKit, which prints a table's headings only once. */
export function renderPage(page: PrintedPage, translator: Translator, splitTables: boolean = false): string {
  const { title, subtitle, stamp, from, to, signatures } = page;
  const name = [title, subtitle, stamp].filter(Boolean).join(" · ");
  return html`<!doctype html>
    <html lang="${translator.language}" dir="${translator.direction}">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        ${styleSheet(name)}
      </head>
      <body>
        <header>
          <div>${party(from, translator)}</div>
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
        ${present(page.tables).map((each) => table(each, splitTables))}
        <div class="ending">
          <div>
            ${withValues(page.notes).map(
              ({ label, value }) =>
                html`<h2>${label}</h2>
                  <p class="note">${isolated(value)}</p>`,
            )}
          </div>
          ${factList(page.totals)}
        </div>
        ${signatures && html`<div class="signatures">${signatures.map((label) => html`<div>${label}</div>`)}</div>`}
      </body>
    </html>`.source;
}
