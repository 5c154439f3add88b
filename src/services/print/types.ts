export type Paper = "a4" | "letter";

export interface Printable {
  /** A whole page with no script and no outside image or font. Its margins are set here, so it sets none. */
  html: string;
  /** Names the file, and may be any text. */
  title: string;
  paper: Paper;
}

export interface Printer {
  /** Makes a PDF and opens the share sheet. A browser opens its print dialog, which can save one. */
  sharePdf(printable: Printable): Promise<void>;
}
