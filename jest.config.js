// Anything that needs React Native (*.test.tsx) runs here, once as each phone. Plain TypeScript runs under vitest.
const { getAndroidPreset, getIOSPreset } = require("jest-expo/config/getPlatformPreset");

const SHIPPED_UNCOMPILED = ["gifted-charts-core", "@shopify/flash-list"];

function project({ watchPlugins, ...preset }, platform) {
  const [packages, ...otherIgnores] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/tests"],
    testMatch: ["**/*.test.tsx"],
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
  projects: [project(getIOSPreset(), "ios"), project(getAndroidPreset(), "android")],
  // The first test of a file pays for compiling React Native.
  testTimeout: 180_000,
};
