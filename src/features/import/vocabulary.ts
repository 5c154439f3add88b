import type { ExportedField } from "@/ledger/import/model";
import type { Term, Wordlist } from "@/ledger/import/vocabulary";
import { CATALOGUES } from "@/shared/i18n/catalogues";
import { en } from "@/shared/i18n/locales/en";

interface Catalogue {
  common?: { customer?: string; supplier?: string };
  import?: { headings?: Wordlist };
  exports?: { columns?: Partial<Record<ExportedField, string>> };
}

const TERMS = Object.keys(en.import.headings) as Term[];

/** A language's heading in our own exports comes before its synonyms, unless they give it a place. */
function wordlistOf({ common, exports, import: own }: Catalogue): Wordlist {
  const { name, ...columns } = exports?.columns ?? {};
  const exported: Wordlist = {
    ...columns,
    productName: name,
    contactName: name,
    total: "",
    status: "",
    credit: "",
  };
  const headings = TERMS.map((term) => {
    const synonyms = own?.headings?.[term] ?? "";
    const first = exported[term] ?? "";
    return [term, !first || synonyms.split(", ").includes(first) ? synonyms : `${first},${synonyms}`];
  });
  return {
    ...Object.fromEntries(headings),
    customer: common?.customer ?? "",
    supplier: common?.supplier ?? "",
  };
}

/** The words of all the app's languages, whichever it is set to. */
export async function loadWordlists(): Promise<Wordlist[]> {
  const others = await Promise.all(Object.values(CATALOGUES).map(async (load) => (await load()).default));
  return [en, ...others].map(wordlistOf);
}
