import { expect, test, vi } from "vitest";
import { phoneLanguage } from "./phone";

const getLocales = vi.hoisted(() => vi.fn());
vi.mock("expo-localization", () => ({ getLocales }));

test.each([
  ["id", [{ languageTag: "id-ID", languageCode: "in" }]],
  ["zh", [{ languageTag: "zh-Hans-CN", languageCode: "zh" }]],
  [
    "fr",
    [
      { languageTag: "wo-SN", languageCode: "wo" },
      { languageTag: "fr", languageCode: "fr" },
    ],
  ],
  ["en", [{ languageTag: "fil-PH", languageCode: "fil" }]],
])("the app starts in %s on a phone with %j", (language, locales) => {
  getLocales.mockReturnValue(locales);
  expect(phoneLanguage()).toBe(language);
});
