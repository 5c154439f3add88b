export type Paper = "a4" | "letter";

export interface Printable {
  /** A whole page with no script and no outside image or font. Its margins are set here, so it sets none. */
  html: string;
  /** Names the file, and may be any text. */
  title: string;
  paper: Paper;
}

/** One receipt on a till's roll, in millimetres. */
export interface Strip {
  width: number;
  height: number;
  /** What the print head cannot reach at either side. */
  margin: number;
}

export interface Printer {
  /** Opens the system's print dialog. */
  printStrip(page: Omit<Printable, "paper">, strip: Strip): Promise<void>;
  /** Makes a PDF and opens the share sheet. A browser opens its print dialog, which can save one. */
  sharePdf(printable: Printable): Promise<void>;
}
