import { fillHugeShop, HUGE_SHOP_VIEWS } from "../tests/support/hugeShop";
import { everyRoute } from "../tests/support/routes";
import { tradeALittle } from "../tests/support/shops";
import { expectAccessible, openApp } from "./support";
import { test } from "./support/development";
import { expectNothingCutOff, visit } from "./support/layout";

test("every screen holds billions and long names at 320 wide, is accessible, and logs nothing", async ({
  page,
}) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, { prepare: fillHugeShop });
  for (const route of [...everyRoute(), ...HUGE_SHOP_VIEWS]) {
    await test.step(route, async () => {
      await visit(page, route);
      await expectNothingCutOff(page);
      await expectAccessible(page);
    });
  }
});

test("the everyday screens hold together at 200 % zoom", async ({ page }) => {
  await page.setViewportSize({ width: 390 / 2, height: 844 / 2 });
  await openApp(page, { prepare: tradeALittle });
  for (const route of ["/", "/sale", "/contacts/1", "/products/1", "/documents/1", "/more"]) {
    await visit(page, route);
    await expectNothingCutOff(page);
  }
  await expectAccessible(page);
});
