import { loadCsvParser } from "@/ledger/import/csv";
import type { Matching } from "@/ledger/import/candidates";
import { kindOf, type ImportTarget } from "@/ledger/import/model";
import { openTable, type OpenedTable, type Source } from "@/ledger/import/open";
import { vocabularyOf } from "@/ledger/import/vocabulary";
import { useShop } from "@/shared/data";
import type { PickedFile } from "../subjects";
import { loadWordlists } from "../vocabulary";
import { useWork, type Working } from "./useWork";

export type OpenedFile = PickedFile & OpenedTable & Matching;

export function useOpenedFile(file: PickedFile, target: ImportTarget, source: Source): Working<OpenedFile> {
  const { baseCurrency, country, pricesIncludeVat } = useShop();
  return useWork([source], async (run) => {
    const [wordlists, parser] = await Promise.all([loadWordlists(), loadCsvParser()]);
    const vocabulary = await run(vocabularyOf(wordlists));
    const matching = { kind: kindOf(target), vocabulary, baseCurrency, pricesIncludeVat: !!pricesIncludeVat };
    return {
      ...file,
      ...matching,
      ...(await run(openTable(file.bytes, { ...matching, country, parser }, source))),
    };
  });
}
