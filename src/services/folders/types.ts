import type { KeptFolder } from "@/ledger/backup/deviceSettings";
import type { FileKind, OutgoingFile } from "../files/types";

/** It is written in the app's cache, and enters the folder at `end`. From then on it reads as the folder holds it. */
export interface FileForFolder extends Omit<OutgoingFile, "offer" | "handOver"> {
  end(): Promise<void>;
}

export interface Folder {
  /** `end` rejects when the folder already has a file of that name. */
  create(title: string, kind: FileKind): Promise<FileForFolder>;
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>;
}

export interface Folders {
  /** Null when the owner backs out. */
  pick(): Promise<KeptFolder | null>;
  /** Null when it is gone, or the app may no longer use it. */
  open(kept: KeptFolder): Promise<Folder | null>;
}
