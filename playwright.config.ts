import { defineConfig } from "@playwright/test";
import { launchOptions } from "./e2e/support/browser";

const ON_DEVELOPMENT_BUILD = /(every-screen|purchase)\.spec\.ts/;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 1,
  // Only a failing test waits this long. They leave room for a slow machine that is busy with other checks.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  projects: [
    // Its worker exports the build, so it has only one.
    { name: "development", testMatch: ON_DEVELOPMENT_BUILD, workers: 1 },
    { name: "release", testIgnore: ON_DEVELOPMENT_BUILD },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
    launchOptions: launchOptions(),
  },
});
