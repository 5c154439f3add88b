import { execFileSync } from "node:child_process";
import { test } from ".";

/** A `test` that runs on a web build of its own, which it first exports to `folder`. */
export const testOnBuild = (folder: string, { flags = [], env = {} }) =>
  test.extend({
    webBuild: [
      async ({}, provide) => {
        execFileSync(
          process.execPath,
          ["tools/launch/expo.mjs", "export", "--platform", "web", "--output-dir", folder, ...flags],
          { env: { ...process.env, ...env } },
        );
        await provide(folder);
      },
      { scope: "worker", timeout: 300_000 },
    ],
  });
