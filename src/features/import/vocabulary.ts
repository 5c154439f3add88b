import { vocabularyOf, type Term, type Vocabulary } from "@/ledger/import/headings";
import type { Field } from "@/ledger/import/model";
import type { Currency } from "@/ledger/money/currency";
import { CATALOGUES } from "@/shared/i18n/catalogues";
import { en } from "@/shared/i18n/locales/en";

interface Catalogue {
  import?: { headings?: Partial<Record<Term, string>> };
  exports?: { columns?: Partial<Record<Field, string>> };
}

const TERMS = Object.keys(en.import.headings) as (keyof typeof en.import.headings)[];

/** A language's heading in our own exports comes before its synonyms, unless they give it a place. */
function headingsOf(catalogue: Catalogue): Partial<Record<Term, string>> {
  const { name, ...columns }: Partial<Record<Term, string>> = catalogue.exports?.columns ?? {};
  const exported = { ...columns, productName: name, contactName: name, total: undefined };
  return Object.fromEntries(
    TERMS.map((term) => {
      const synonyms = catalogue.import?.headings?.[term] ?? "";
      const own = exported[term] ?? "";
      return [term, synonyms.split(", ").includes(own) ? synonyms : `${own},${synonyms}`];
    }),
  );
}

/** The headings of all the app's languages, whichever it is set to. */
export async function loadVocabulary(baseCurrency: Currency): Promise<Vocabulary> {
  const others = await Promise.all(Object.values(CATALOGUES).map(async (load) => (await load()).default));
  return vocabularyOf([...[en, ...others].map(headingsOf), { baseCurrency }]);
}
