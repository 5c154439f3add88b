import { expect, test } from "vitest";
import { headingsAt } from "@/ledger/import/headings";
import { Table } from "@/ledger/import/table";
import { means, vocabularyOf } from "@/ledger/import/vocabulary";
import { finish } from "@/ledger/import/work";
import { LANGUAGES } from "@/shared/i18n/languages";
import { translatorFor } from "@/shared/i18n/translator";
import { loadWordlists } from "./vocabulary";

const vocabulary = finish(vocabularyOf(await loadWordlists()));

const sameNamed = (fields) => Object.fromEntries(fields.split(" ").map((field) => [field, field]));
/** The field of each term. Those such as "Type" and "Debit" depend on the columns around them, and are not here. */
const FIELDS_OF_TERMS = {
  products: {
    productName: "name",
    openingStock: "stock",
    ...sameNamed(
      "option sku barcode category unit purchasePrice salePrice vatRate stock minStock currency status",
    ),
  },
  contacts: {
    contactName: "name",
    openingBalance: "balance",
    ...sameNamed("firstName lastName phone email balance due currency address taxNumber"),
  },
};

function fieldOf(heading, kind) {
  const table = new Table();
  table.put(0, [heading]);
  table.put(1, ["Some words"]);
  return Object.keys(headingsAt(table, 0, { kind, vocabulary, baseCurrency: "EUR" }).match)[0];
}

test.each(LANGUAGES)("no other language takes a %s heading for another field", async (language) => {
  const { t } = await translatorFor(language);
  const misread = Object.entries(FIELDS_OF_TERMS).flatMap(([kind, terms]) =>
    Object.entries(terms).flatMap(([term, field]) =>
      [t(`exports.columns.${field}`, ""), ...t(`import.headings.${term}`).split(",")]
        .filter((heading) => heading && !heading.startsWith("exports."))
        .map((heading) => [heading, fieldOf(heading, kind)])
        .filter(([, read]) => read !== field)
        .map(([heading, read]) => `${heading}: ${field} is read as ${read}`),
    ),
  );
  expect(misread).toEqual([]);
  expect(means(vocabulary, "supplier", t("common.supplier"))).toBe(true);
});
