import ts from "typescript";
import { describe, expect, test } from "vitest";
import { readCatalogue } from "../../../tests/support/catalogue";
import { LANGUAGES } from "./languages";

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (node, prefix = "") =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const catalogueOf = (language) => new Map(flatten(readCatalogue(language)));
const placeholdersOf = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
const wordsOf = (text) => text.replace(/\{\{.*?\}\}/g, "").trim();

const english = catalogueOf("en");

/** Every text that a string in the source can be. The compiler works out what a template such as `kinds.${kind}` stands for. */
function stringsInSource() {
  const config = ts.getParsedCommandLineOfConfigFile("tsconfig.json", {}, ts.sys);
  const program = ts.createProgram(config.fileNames, config.options);
  const checker = program.getTypeChecker();
  const literalsOf = (node) => {
    const type = checker.getTypeAtLocation(node);
    const known = checker.getBaseConstraintOfType(type) ?? type;
    return (known.isUnion() ? known.types : [known]).flatMap((each) =>
      each.isLiteral() ? [each.value] : [],
    );
  };
  const strings = new Set();
  function visit(node) {
    if (ts.isStringLiteralLike(node)) strings.add(node.text);
    if (ts.isTemplateExpression(node) && /^\w+\./.test(node.head.text)) {
      const extend = (starts, { expression, literal }) =>
        literalsOf(expression).flatMap((value) => starts.map((start) => start + value + literal.text));
      for (const text of node.templateSpans.reduce(extend, [node.head.text])) strings.add(text);
    }
    ts.forEachChild(node, visit);
  }
  for (const file of config.fileNames) visit(program.getSourceFile(file));
  return strings;
}

test("the source uses every English key", () => {
  const used = stringsInSource();
  const isUsed = (key) =>
    used.has(key.replace(PLURAL, "")) ||
    key.startsWith("import.headings.") ||
    ["native.cameraPermission", "native.faceIdPermission"].includes(key);
  expect([...english.keys()].filter((key) => !isUsed(key))).toEqual([]);
});

describe.each(LANGUAGES)("the %s catalogue", (language) => {
  const catalogue = catalogueOf(language);
  const sourceOf = (key) => english.get(key.replace(PLURAL, "_other"));

  test("has every key, in each of its plural forms, and no other", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = new Set(
      [...english.keys()].flatMap((key) =>
        PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : [key],
      ),
    );
    expect({
      missing: [...wanted].filter((key) => !catalogue.get(key)?.trim()),
      extra: [...catalogue.keys()].filter((key) => !wanted.has(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test("keeps the placeholders", () => {
    const rules = new Intl.PluralRules(language);
    // A form that stands for a single number may spell it out.
    const isOneNumber = (key) =>
      Array.from({ length: 200 }, (_, n) => `_${rules.select(n)}`).filter((form) => key.endsWith(form))
        .length === 1;
    const changed = [...catalogue].filter(([key, text]) => {
      const kept = (all) => all.filter((name) => name !== "{{count}}" || !isOneNumber(key)).join();
      return (
        sourceOf(key) !== undefined && kept(placeholdersOf(text)) !== kept(placeholdersOf(sourceOf(key)))
      );
    });
    expect(changed).toEqual([]);
  });

  test("writes the tax in one way, which the owner's name for it replaces", () => {
    const otherwise = [...catalogue].filter(
      ([key, text]) =>
        !/^(import\.headings|exports)\./.test(key) &&
        sourceOf(key)?.includes("VAT") &&
        !text.includes(catalogue.get("common.vat")),
    );
    expect(otherwise).toEqual([]);
  });

  if (language !== "en") {
    test("is not English", () => {
      const untranslated = [...catalogue].filter(([key, text]) => wordsOf(text) && text === sourceOf(key));
      expect(untranslated.length / catalogue.size).toBeLessThan(0.06);
    });
  }
});
