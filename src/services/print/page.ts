import type { Paper, Strip } from "./types";

/** In points, 72 to the inch. */
export const PAPER_SIZES: Record<Paper, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
export const MARGIN_POINTS = 36;

/** Android's WebView and browsers take the page's size and margins from CSS. */
export function withPageRule(html: string, paper: Paper): string {
  return `${html}<style>@page { size: ${paper}; margin: ${MARGIN_POINTS}pt; }</style>`;
}

export function withStripRule(html: string, { width, height, margin }: Strip): string {
  return `${html}<style>@page { size: ${width}mm ${height}mm; margin: ${margin}mm; }</style>`;
}
