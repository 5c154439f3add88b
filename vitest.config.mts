import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// Plain TypeScript (*.test.ts) runs here. Anything that needs React Native (*.test.tsx) runs under jest-expo.
export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("./src", import.meta.url)) } },
  test: {
    include: ["{src,tools,plugins,modules,tests}/**/*.test.ts"],
    setupFiles: ["tests/support/setUpVitest.ts"],
    testTimeout: 120_000,
  },
});
