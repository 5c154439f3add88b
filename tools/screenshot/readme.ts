import type { Page } from "@playwright/test";
import { setToday } from "../browser/clock";
import { screenIsReady } from "../browser/ready";
import { photograph, withAppPage } from "./camera";

/** Fixed, so that the pictures change only when the app does. */
const TODAY = "2026-03-16";

const tap = (page: Page, name: string | RegExp): Promise<void> => page.getByRole("button", { name }).click();

/** Each picture's route, and the buttons that are tapped there first. */
const PICTURES: Record<string, [route: string, ...taps: (string | RegExp)[]]> = {
  today: ["/"],
  collections: ["/collections"],
  invoice: ["/documents?type=invoice&status=converted", /^Station hotel INV-/],
  product: ["/products", /^Flour/],
  sale: ["/sale", "Add Coffee", "One more Coffee", "Add Rice", /^1 kg/, "Add Tea"],
};

async function takePictures(page: Page): Promise<void> {
  await setToday(page, TODAY);
  await page.goto("/");
  await tap(page, "Try a sample shop");
  await page.getByRole("tab", { name: "Today" }).waitFor();
  for (const [name, [route, ...taps]] of Object.entries(PICTURES)) {
    await page.goto(route);
    for (const button of taps) await tap(page, button);
    await screenIsReady(page);
    await photograph(page, `docs/pictures/${name}.png`);
  }
}

withAppPage({ viewport: { width: 390, height: 844 } }, takePictures).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
