import { execFileSync } from "node:child_process";
import { test, type Page } from "@playwright/test";
import { tap } from "./steps";

/** Each page's text, with runs of spaces made one. The PDF is left in the test's output folder. */
export async function printed(page: Page, html: string, name: string) {
  const path = test.info().outputPath(`${name}.pdf`);
  await page.setContent(html);
  await page.pdf({ path, preferCSSPageSize: true });
  const text = execFileSync("pdftotext", ["-layout", path, "-"], { encoding: "utf8" });
  return text
    .replace(/[ \u00a0]+/g, " ")
    .split("\f")
    .slice(0, -1);
}

/** Taps what prints, and reads back the pages that the app handed to the print dialog. */
export async function printedBy(page: Page, buttonName: string, name: string) {
  await page.evaluate(() => document.getElementById("print-frame")?.remove());
  await tap(page, buttonName);
  const html = await page.locator("#print-frame").getAttribute("srcdoc");
  const paper = await page.context().newPage();
  return printed(paper, html!, name).finally(() => paper.close());
}

export async function sharedPdf(page: Page, name: string) {
  await tap(page, "Share");
  return (await printedBy(page, "Share as PDF", name)).join("");
}
