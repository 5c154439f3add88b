import type { Locator, Page } from "@playwright/test";

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name) => scope.getByRole("button", { name, exact: true });
export const field = (scope: Scope, name: Name) => scope.getByRole("textbox", { name, exact: true });
/** The topmost sheet or question. */
export const sheet = (page: Page) => page.getByRole("dialog").last();
/** A caption with its figure. */
export const figure = (page: Page, caption: Name) => page.getByRole("group").filter({ hasText: caption });

// Covered screens stay in the page, so these two leave out what cannot be seen.
export const shown = (page: Page, text: Name) => page.getByText(text).filter({ visible: true }).first();
export const part = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

/** Of two buttons with one name it takes the later, which is the one on a sheet. */
export const tap = (scope: Scope, name: Name) => button(scope, name).last().click();
export const pick = (page: Page, name: Name) => sheet(page).getByRole("radio", { name }).click();

export async function fill(scope: Scope, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) await field(scope, name).fill(text);
}

export async function chooseAction(page: Page, name: Name) {
  await tap(page, "More actions");
  await sheet(page).getByRole("button", { name }).click();
}

export async function chooseFile(page: Page, buttonName: Name, file: string | Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await tap(page, buttonName);
  await (
    await chooser
  ).setFiles(typeof file === "string" ? file : { name: "list.txt", mimeType: "text/plain", buffer: file });
}
