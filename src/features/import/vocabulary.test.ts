import { expect, test } from "vitest";
import { headingsAt } from "@/ledger/import/headings";
import { FIELDS } from "@/ledger/import/model";
import { LANGUAGES } from "@/shared/i18n/languages";
import { translatorFor } from "@/shared/i18n/translator";
import { loadVocabulary } from "./vocabulary";

const vocabulary = await loadVocabulary("EUR");
const NAME_TERMS = { products: "productName", contacts: "contactName" };

test.each(LANGUAGES)("no other language takes a %s heading for another field", async (language) => {
  const { t } = await translatorFor(language);
  const misread = Object.entries(FIELDS).flatMap(([kind, fields]) =>
    fields.flatMap((field) =>
      [
        t(`exports.columns.${field}`),
        ...t(`import.headings.${field === "name" ? NAME_TERMS[kind] : field}`).split(","),
      ]
        .map((heading) => [heading, Object.keys(headingsAt([[heading]], 0, kind, vocabulary).match)[0]])
        .filter(([, read]) => read !== field)
        .map(([heading, read]) => `${heading}: ${field} is read as ${read}`),
    ),
  );
  expect(misread).toEqual([]);
});
