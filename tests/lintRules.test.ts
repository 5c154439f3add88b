import { ESLint } from "eslint";
import { expect, test } from "vitest";

const eslint = new ESLint();

async function rulesBrokenBy(element) {
  const source = `import type { ReactElement } from "react";
    import { Text } from "react-native";
    export function Example({ t }: { t: (key: string) => string }): ReactElement { return ${element}; }`;
  const [{ messages }] = await eslint.lintText(source, { filePath: "src/features/today/Example.tsx" });
  return messages.map(({ ruleId }) => ruleId);
}

test.each([
  ["<Text>Save sale</Text>", "i18next/no-literal-string"],
  ['<Text>{"Save sale"}</Text>', "no-restricted-syntax"],
  ['<Text>{t.length ? "Paid" : t("common.total")}</Text>', "no-restricted-syntax"],
  ["<Text>{`${t.length} items`}</Text>", "no-restricted-syntax"],
  ['<Text accessibilityLabel="Save sale" />', "no-restricted-syntax"],
  ["<Text style={{ marginLeft: 4 }} />", "no-restricted-syntax"],
])("the linter rejects %s in a screen", async (element, rule) => {
  expect(await rulesBrokenBy(element)).toEqual([rule]);
});

test("the linter accepts a translated screen", async () => {
  expect(await rulesBrokenBy('<Text aria-label={t("sale.save")}>{t("sale.save")} · </Text>')).toEqual([]);
});

test("the linter keeps the business parts out of the UI kit", async () => {
  const source = 'export { Avatar } from "@/shared/business/debts";';
  const [{ messages }] = await eslint.lintText(source, { filePath: "src/shared/components/Card.tsx" });
  expect(messages.map(({ ruleId }) => ruleId)).toEqual(["import/no-restricted-paths"]);
});
