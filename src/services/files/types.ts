import type { Progress } from "@/ledger/progress";

export type FileKind = "json" | "ledger" | "csv" | "pdf" | "png";

/** Android and browsers do not tell what became of a file. */
export type HandOver = "sent" | "dismissed" | "unknown";

export interface ReadableFile {
  readonly name: string;
  /** In bytes. */
  readonly size: number;
  /** Up to `length` bytes from `offset`: fewer near the end of the file, and none past it. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Frees the app's copy. It never fails, so it suits a `finally`. */
  discard(): void;
}

export interface PickedFile extends ReadableFile {
  /** Fetches a file that another app still holds. The first `read` does so too, without progress. */
  arrive?(report: Progress): Promise<void>;
}

export interface OutgoingFile extends ReadableFile {
  /** Adds to the end of the file. Text is written as UTF-8. */
  write(piece: string | Uint8Array): Promise<void>;
  /**
   * Opens the share sheet, or downloads the file in a browser.
   * An offered file outlives `discard`, since the receiving app may still be reading it.
   */
  offer(): Promise<void>;
  /**
   * Like `offer`, and tells what became of the file. Nothing may wait on it: on iOS it never ends when the owner
   * picks an app and then cancels there.
   */
  handOver(): Promise<HandOver>;
}

export interface Files {
  /** An empty file named after `title`, which may be any text. */
  create(title: string, kind: FileKind): Promise<OutgoingFile>;
  /** Asks for a file of any type, and gives null when the user backs out. */
  pick(): Promise<PickedFile | null>;
  /** Deletes what earlier runs left in the cache. It is for start-up, when no file is in use. */
  clearLeftovers(): void;
}
