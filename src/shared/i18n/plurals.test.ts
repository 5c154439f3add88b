import { expect, test } from "vitest";
import { LANGUAGES } from "./languages";

// Hermes has no Intl.PluralRules, so it is taken away before the app loads. Node's own is the yardstick.
const NodeRules = Intl.PluralRules;
Reflect.deleteProperty(Intl, "PluralRules");
const { i18n, translatorFor } = await import("./translator");

const COUNTS = [...Array(225).keys(), 1000, 1001, 1_000_000];

test.each(LANGUAGES)(
  "every count takes its own plural form in %s, with no Intl.PluralRules",
  async (language) => {
    const { t, format } = await translatorFor(language);
    const rules = new NodeRules(language);
    const expected = (count) =>
      i18n
        .getResource(language, "translation", `today.sales_${rules.select(count)}`)
        .replace("{{count}}", format.count(count));

    expect(Intl.PluralRules).not.toBe(NodeRules);
    expect(COUNTS.map((count) => t("today.sales", { count }).replace("\u200f", ""))).toEqual(
      COUNTS.map(expected),
    );
  },
);
