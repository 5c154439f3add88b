import { expect, test } from "vitest";
import { countryOptions, currencyName } from "./places";

test.each([
  ["de", "DE", "Deutschland", "EUR", "Euro"],
  ["bn", "BD", "বাংলাদেশ", "BDT", "টাকা"],
  ["ur", "PK", "پاکستان", "PKR", "روپیہ"],
  ["ja", "JP", "日本", "JPY", "円"],
])("an owner who reads %s finds their country and currency", (language, country, name, currency, word) => {
  expect(countryOptions(language).find(({ value }) => value === country).label).toBe(name);
  expect(currencyName(currency, language)).toContain(word);
});
