// Anything that needs React Native (*.test.tsx) runs here. Plain TypeScript runs under vitest.
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");
const { getAndroidPreset, getIOSPreset } = require("jest-expo/config/getPlatformPreset");

const SHIPPED_UNCOMPILED = ["gifted-charts-core", "@shopify/flash-list"];
const ROOTS = ["src", "tests"].map((folder) => path.join(__dirname, folder));

// Every file runs as Android. Those that ask which phone they are on, and the sweep of the routes, run as iOS too.
const BY_PHONE = ROOTS.flatMap((root) =>
  readdirSync(root, { recursive: true })
    .filter((file) => file.endsWith(".test.tsx"))
    .filter((file) => /\bPlatform\.|\beveryRoute\b/.test(readFileSync(path.join(root, file), "utf8")))
    .map((file) => `**/${file.replaceAll("\\", "/")}`),
);

function project({ watchPlugins, ...preset }, platform, testMatch) {
  const [packages, ...otherIgnores] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    roots: ROOTS,
    testMatch,
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          presets: ["babel-preset-expo"],
          plugins: [require.resolve("./tests/support/dynamicImport")],
          caller: { name: "metro", bundler: "metro", platform },
        },
      ],
    },
    transformIgnorePatterns: [
      packages.replace("(?!(", `(?!(${SHIPPED_UNCOMPILED.join("|")}|`),
      ...otherIgnores,
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/support/device.ts"],
  };
}

module.exports = {
  projects: [
    project(getIOSPreset(), "ios", BY_PHONE),
    project(getAndroidPreset(), "android", ["**/*.test.tsx"]),
  ],
  // The first test of a file pays for compiling React Native.
  testTimeout: 300_000,
};
