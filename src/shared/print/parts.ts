import type { Translator } from "../i18n/translator";
import { html, type Html } from "./html";
import { detailsOf, withValues, type Fact, type Optional, type Party, type PrintedPage } from "./model";

/** Each piece of text finds its own direction, so an Arabic name cannot reorder the figures beside it. */
export const isolated = (text: string): Html => html`<bdi>${text}</bdi>`;

export const nameOf = ({ title, subtitle, stamp }: PrintedPage): string =>
  [title, subtitle, stamp].filter(Boolean).join(" · ");

export const logoOf = (logo?: string | null): Html =>
  html`${logo && html`<img class="logo" alt="" src="${logo}" />`}`;

export const party = (who: Party, translator: Translator): Html =>
  html`<p class="name">${isolated(who.name)}</p>
    ${detailsOf(who, translator).map((detail) => html`<p>${isolated(detail)}</p>`)}`;

export const factList = (facts?: Optional<Fact>, footnote?: string | false): Html =>
  html`<div class="facts">
    ${withValues(facts).map(
      ({ label, value, strong }) =>
        html`<div class="fact ${strong && "strong"}">
          <span class="label">${label}</span><span class="value">${isolated(value)}</span>
        </div>`,
    )}
    ${footnote && html`<p class="footnote">${footnote}</p>`}
  </div>`;

export const note = ({ label, value }: { label: string; value: string }): Html =>
  html`<h2>${label}</h2>
    <p class="note">${isolated(value)}</p>`;

export const pictureOf = ({ picture }: PrintedPage): Html =>
  html`${
    picture &&
    html`<figure>
      <img alt="" src="${picture.source}" />
      <figcaption>${isolated(picture.caption)}</figcaption>
    </figure>`
  }`;

export const documentOf = (page: PrintedPage, translator: Translator, style: Html, body: Html): string =>
  html`<!doctype html>
    <html lang="${translator.language}" dir="${translator.textFlow}">
      <head>
        <meta charset="utf-8" />
        <title>${nameOf(page)}</title>
        ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
