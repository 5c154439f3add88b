import type { Page } from "@playwright/test";

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).click();

export async function chooseBackup(page: Page, file: string | Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await press(page, /^Choose (another )?file/);
  await (
    await chooser
  ).setFiles(typeof file === "string" ? file : { name: "renamed.txt", mimeType: "text/plain", buffer: file });
}

/** On the backup screen. Gives the downloaded file's path. */
export async function backUp(page: Page) {
  const download = page.waitForEvent("download", { timeout: 300_000 });
  await press(page, "Back up now");
  return (await download).path();
}
