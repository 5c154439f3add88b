import type { Strip } from "@/services/print";
import type { Translator } from "../i18n/translator";
import { html } from "./html";
import { detailsOf, present, withValues, type PrintedPage, type RollWidth } from "./model";
import { documentOf, factList, isolated, logoOf, nameOf, note, party, pictureOf } from "./parts";

/** A thermal head prints 48 or 72 mm, and only black. */
const ROLLS = { 58: { margin: 5, letters: 28 }, 80: { margin: 4, letters: 43 } };
const LINE_MILLIMETRES = 3.8;
/** A longer receipt goes on over several pages, since print services refuse very long ones. */
const LONGEST_STRIP = 1000;

const STYLE = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      11px/1.3 -apple-system,
      Roboto,
      "Noto Sans",
      Arial,
      sans-serif;
    color: #000;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  bdi {
    white-space: pre-line;
  }
  header,
  figure,
  h1 {
    text-align: center;
  }
  section {
    margin-top: 5px;
    padding-top: 5px;
    border-top: 1px dashed;
  }
  h1,
  h2 {
    font-size: inherit;
  }
  .name,
  .strong {
    font-weight: 700;
  }
  header .name,
  .strong {
    font-size: 13px;
  }
  .logo {
    max-width: 70%;
    max-height: 56px;
  }
  figure img {
    width: 120px;
  }
  .fact {
    display: flex;
    justify-content: space-between;
    gap: 6px;
    break-inside: avoid;
  }
  .value {
    flex: none;
    max-width: 65%;
    text-align: end;
  }
  .item,
  .note {
    margin-bottom: 3px;
  }
</style>`;

/** A roll has no page of its own, so the strip is as long as its text is estimated to be. */
function heightOf(page: PrintedPage, translator: Translator, letters: number, hasLogo: boolean): number {
  const texts = present<string>([
    nameOf(page),
    ...present([page.from, page.to]).flatMap((who) => [who.name, ...detailsOf(who, translator)]),
    ...[...withValues(page.facts), ...withValues(page.totals)].map(
      ({ label, value }) => `${label}  ${value}`,
    ),
    ...(page.items ?? []).flatMap(({ title, terms, amount = "", remark }) => [
      title,
      `${terms}  ${amount}`,
      remark,
    ]),
    ...withValues(page.notes).flatMap(({ label, value }) => [label, value]),
    page.footnote,
    page.picture?.caption,
  ]).flatMap((text) => text.split("\n"));
  const lines = texts.reduce((sum, text) => sum + Math.max(1, Math.ceil(text.length / letters)), 0);
  const rest = 32 + (page.items?.length ?? 0) + (hasLogo ? 16 : 0) + (page.picture ? 34 : 0);
  return Math.min(LONGEST_STRIP, Math.ceil(lines * LINE_MILLIMETRES + rest));
}

/** A page as a receipt for a till's roll. It prints the page's `items`, and not its tables. */
export function renderStrip(
  page: PrintedPage,
  translator: Translator,
  { width, logo }: { width: RollWidth; logo?: string | null },
): { html: string; strip: Strip } {
  const { margin, letters } = ROLLS[width];
  const notes = withValues(page.notes);
  const body = html`<header>${logoOf(logo)}${party(page.from, translator)}</header>
    <section>
      <h1>${isolated(nameOf(page))}</h1>
      ${factList(page.facts)} ${page.to && party(page.to, translator)}
    </section>
    <section>
      ${page.items?.map(
        ({ title, terms, amount, remark }) =>
          html`<div class="item">
            <p>${isolated(title)}</p>
            <p class="fact"><span>${terms}</span><span class="value">${amount && isolated(amount)}</span></p>
            ${remark && html`<p>${remark}</p>`}
          </div>`,
      )}
    </section>
    <section>${factList(page.totals, page.footnote)}</section>
    ${(notes.length > 0 || !!page.picture) && html`<section>${notes.map(note)}${pictureOf(page)}</section>`}`;
  return {
    html: documentOf(page, translator, STYLE, body),
    strip: { width, margin, height: heightOf(page, translator, letters, !!logo) },
  };
}
