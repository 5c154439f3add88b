import type { Headings, Vocabulary } from "@/ledger/import/headings";
import { checkFileSize, type ImportKind } from "@/ledger/import/model";
import { readTable, type Table } from "@/ledger/import/table";
import type { Currency } from "@/ledger/money/currency";
import type { ReadableFile } from "@/services/files";
import { loadVocabulary } from "./vocabulary";

export interface OpenedFile {
  name: string;
  table: Table;
  /** As they were matched automatically. */
  headings: Headings;
  vocabulary: Vocabulary;
}

export async function openFile(
  file: ReadableFile,
  kind: ImportKind,
  baseCurrency: Currency,
): Promise<OpenedFile> {
  checkFileSize(file.size);
  const [bytes, vocabulary] = await Promise.all([file.read(0, file.size), loadVocabulary(baseCurrency)]);
  return { name: file.name, vocabulary, ...readTable(bytes, kind, vocabulary) };
}
