import { cssString, html, type Html } from "./html";

/** Black on white with one accent, so that it survives an office printer. `footer` is on every page. */
export const styleSheet = (footer: string): Html =>
  html`<style>
    @page {
      @bottom-left {
        content: ${cssString(footer)};
        font: 9px sans-serif;
        color: #475569;
      }
      @bottom-right {
        content: counter(page) " / " counter(pages);
        direction: ltr;
        font: 9px sans-serif;
        color: #475569;
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      font:
        12px/1.4 -apple-system,
        Roboto,
        "Noto Sans",
        Arial,
        sans-serif;
      color: #0f172a;
      font-variant-ligatures: no-common-ligatures;
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    bdi {
      white-space: pre-line;
    }
    header,
    .parties,
    .ending,
    .signatures {
      display: flex;
      justify-content: space-between;
      align-items: flex-start;
      gap: 32px;
      margin-top: 20px;
      break-inside: avoid;
    }
    header {
      margin-top: 0;
      padding-bottom: 16px;
      border-bottom: 3px solid #9a3412;
    }
    header .name {
      font-size: 20px;
    }
    .name {
      font-size: 14px;
      font-weight: 700;
    }
    .logo {
      display: block;
      max-width: 220px;
      max-height: 72px;
      margin-bottom: 8px;
    }
    figure {
      width: 132px;
      font-size: 10px;
      text-align: center;
      color: #475569;
    }
    figure img {
      width: 100%;
    }
    .footnote {
      margin-top: 4px;
      font-size: 10px;
      color: #475569;
    }
    .title {
      flex: none;
      max-width: 50%;
      text-align: end;
    }
    h1 {
      font-size: 26px;
      line-height: 1.25;
      color: #9a3412;
    }
    h2 {
      font-size: 11px;
      color: #475569;
      break-after: avoid;
    }
    .stamp {
      display: inline-block;
      margin-top: 6px;
      padding: 2px 12px;
      border: 2px solid #b91c1c;
      border-radius: 6px;
      font-size: 16px;
      font-weight: 700;
      color: #b91c1c;
    }
    .facts {
      flex: none;
      width: 45%;
    }
    .fact {
      display: flex;
      justify-content: space-between;
      gap: 16px;
      padding: 3px 0;
    }
    .fact .label {
      max-width: 60%;
      flex: none;
      color: #475569;
    }
    .fact .value {
      text-align: end;
    }
    .fact.strong {
      margin: 3px 0;
      padding: 6px 0;
      border-top: 1px solid #0f172a;
      font-size: 15px;
      font-weight: 700;
    }
    .fact.strong .label {
      color: inherit;
    }
    section {
      margin-top: 20px;
    }
    table {
      width: 100%;
      margin-top: 4px;
      border-collapse: collapse;
    }
    table + table {
      page-break-before: always;
    }
    tr {
      break-inside: avoid;
    }
    th,
    td {
      padding: 5px 8px;
      border-bottom: 1px solid #e2e8f0;
      text-align: start;
      vertical-align: top;
    }
    th {
      background: #f1f5f9;
      font-size: 11px;
      color: #334155;
      overflow-wrap: normal;
    }
    .code,
    .figure {
      width: 1%;
    }
    .code bdi,
    .figure bdi {
      white-space: nowrap;
    }
    .figure {
      padding-inline-start: 10px;
      text-align: end;
      font-variant-numeric: tabular-nums;
    }
    th.figure {
      min-width: 56px;
    }
    .sums td {
      border-top: 1px solid #0f172a;
      font-weight: 700;
    }
    .note {
      margin-bottom: 12px;
    }
    .signatures div {
      flex: 1;
      margin-top: 44px;
      padding-top: 4px;
      border-top: 1px solid #0f172a;
      color: #475569;
    }
  </style>`;
