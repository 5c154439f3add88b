import type { Page } from "@playwright/test";

/** Notes the links that the app opens, in place of WhatsApp. */
export async function watchLinks(page: Page) {
  const links: URL[] = [];
  await page.exposeFunction("noteLink", (link: string) => links.push(new URL(link)));
  await page.addInitScript("window.open = (link) => void window.noteLink(link)");
  return links;
}
