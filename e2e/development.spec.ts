import { everyRoute } from "../tests/support/routes";
import { tradeALittle } from "../tests/support/shops";
import { expect, openApp } from "./support";
import { visit } from "./support/layout";
import { testOnBuild } from "./support/otherBuild";

// React and React Native check styles, props and keys only in development, where a warning covers the screen's foot.
const test = testOnBuild("dist/web-development", { flags: ["--dev", "--no-minify"] });

test("development mode logs no error or warning on any route", async ({ page }) => {
  test.slow();
  const logged = new Map<string, string>();
  page.on("console", (message) => {
    if (/error|warning/.test(message.type())) logged.set(message.text(), page.url());
  });

  // The page listens for Metro, and reloads when it finds none.
  await page.routeWebSocket(/./, () => {});
  await openApp(page, { prepare: tradeALittle });
  for (const route of everyRoute()) await visit(page, route);
  expect(logged).toEqual(new Map());
});
