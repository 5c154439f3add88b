const { readdirSync } = require("node:fs");
const path = require("node:path");
const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");

const TESTS = ["**/*.test.{ts,tsx}"];
const INTERFACE = ["src/app", "src/features", "src/providers", "src/shared", "src/store"];

const foldersOf = (parent) => readdirSync(path.join(__dirname, parent));

const LAYERS = [
  {
    target: ["src/ledger", "src/database"],
    from: [...INTERFACE, "src/services"],
    message: "The ledger and the database know nothing of screens or the device.",
  },
  {
    target: ["src/app", "src/features", "src/shared/components"],
    from: "src/database",
    message: "Screens reach the database through the ledger's queries and operations.",
  },
  {
    target: ["src/shared", "src/services", "src/store"],
    from: ["src/app", "src/features"],
    message: "Shared code cannot depend on a feature.",
  },
  {
    target: foldersOf("src/shared")
      .filter((folder) => folder !== "business")
      .map((folder) => `src/shared/${folder}`),
    from: "src/shared/business",
    message: "The UI kit and the data hooks know nothing of the business parts.",
  },
  ...foldersOf("src/features").map((feature) => ({
    target: `src/features/${feature}`,
    from: "src/features",
    except: [feature],
    message: "Features do not import each other. Move what both need to src/shared.",
  })),
];

const LABEL_PROP =
  "JSXAttribute[name.name=/^(label|title|subtitle|placeholder|message|hint|caption|description|alt|aria-label|accessibilityHint|.+(Label|Title|Message))$/]";
const WORDS = "/[A-Za-z]{2}/";
const BARE_LABELS = {
  selector: [
    `${LABEL_PROP} > Literal[value=${WORDS}]`,
    ...[LABEL_PROP, "JSXElement"].flatMap((holder) => [
      `${holder} > JSXExpressionContainer > Literal[raw=/^"/][value=${WORDS}]`,
      `${holder} > JSXExpressionContainer > :matches(ConditionalExpression, LogicalExpression) > Literal[raw=/^"/][value=${WORDS}]`,
      `${holder} > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.raw=${WORDS}]`,
    ]),
  ].join(", "),
  message: "Text that a user reads or hears comes from t().",
};
const PHYSICAL_SIDES = {
  selector:
    "ObjectExpression > Property[key.name=/^(left|right|(margin|padding)(Left|Right)|border(Top|Bottom)?(Left|Right)(Width|Color|Radius))$/]",
  message: "Use start and end, so that the layout mirrors in Arabic and Urdu.",
};
const DIRECT_SQL = {
  selector: "MemberExpression[object.property.name='database'][property.name=/^(read|write)$/]",
  message: "SQL belongs in src/ledger.",
};
/** Node and browsers have these, so no test would miss them. */
const NOT_IN_HERMES = [
  { property: "toSorted" },
  { object: "Array", property: "fromAsync" },
  ...["DisplayNames", "ListFormat", "Locale", "RelativeTimeFormat", "Segmenter"].map((property) => ({
    object: "Intl",
    property,
  })),
].map((name) => ({ ...name, message: "Hermes, which runs the app on a phone, lacks it." }));

module.exports = defineConfig([
  globalIgnores([
    "dist",
    "android",
    "ios",
    ".expo",
    ".cache",
    "coverage",
    "test-results",
    "playwright-report",
  ]),
  expo,
  {
    // Following imports into packages is most of ESLint's time, and the type check covers it.
    settings: { "import/ignore": ["node_modules", "\\.(json|png|wasm)$"] },
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{js,mjs,cjs}"],
    languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error", "@typescript-eslint/ban-ts-comment": "error" },
  },
  {
    files: ["{src,tools,modules}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": ["error", ...NOT_IN_HERMES],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: LAYERS }],
    },
  },
  {
    files: ["src/ledger/**/*.ts"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(@?react|@?expo|zustand|@tanstack/|node:)",
              message: "The ledger is plain TypeScript that runs both in Node and on a phone.",
            },
          ],
        },
      ],
    },
  },
  {
    files: INTERFACE.map((folder) => `${folder}/**/*.{ts,tsx}`),
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": ["error", { mode: "jsx-text-only", words: { exclude: [/^\P{L}*$/u] } }],
      "no-restricted-syntax": ["error", BARE_LABELS, PHYSICAL_SIDES, DIRECT_SQL],
      "no-restricted-imports": [
        "error",
        { name: "expo-sqlite", message: "Only src/database opens SQLite." },
        { name: "@/ledger/book", importNames: ["query", "operation"], message: DIRECT_SQL.message },
        {
          name: "react-native",
          importNames: ["Alert"],
          message: "Alert does nothing in a browser. Use the shared dialog.",
        },
      ],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, so one with none is written `{}`.
  { files: ["e2e/**"], rules: { "no-empty-pattern": "off" } },
  {
    // Jest's module mocks are factories that cannot import.
    files: ["**/*.test.tsx", "tests/support/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
