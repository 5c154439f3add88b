import type { Page } from "@playwright/test";
import { chooseFile, tap } from "./steps";

export const chooseBackup = (page: Page, file: string | Buffer) =>
  chooseFile(page, /^Choose (a|another) file/, file);

/** On the backup screen. Gives the downloaded file's path. */
export async function backUp(page: Page) {
  const download = page.waitForEvent("download", { timeout: 300_000 });
  await tap(page, "Back up now");
  const path = await (await download).path();
  await tap(page, "Yes, it is there");
  return path;
}
