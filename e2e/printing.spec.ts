import { documentPage } from "@/shared/business/papers/documentPage";
import type { Book } from "@/ledger/book";
import { updateBusiness } from "@/ledger/business/operations";
import { setPreference } from "@/ledger/business/preferences";
import { businessDetails } from "@/ledger/business/queries";
import { addContact } from "@/ledger/contacts/operations";
import { cancelDocument } from "@/ledger/documents/cancel";
import { convertDocument } from "@/ledger/documents/convert";
import { STANDING_TERMS } from "@/ledger/documents/letterhead";
import { createDocument } from "@/ledger/documents/operations";
import { recordSale } from "@/ledger/documents/sale";
import { documentView } from "@/ledger/documents/view";
import { withPageRule } from "@/services/print/page";
import { createFormat } from "@/shared/format/createFormat";
import { textFlowOf, type Language } from "@/shared/i18n/languages";
import { translatorFor } from "@/shared/i18n/translator";
import { renderPage } from "@/shared/print/renderPage";
import { CASH, newBook } from "../tests/support/book";
import { expect, openApp, test } from "./support";
import { printed, printedBy, sharedPdf } from "./support/pdf";
import { button, chooseFile, fill, sheet, tap } from "./support/steps";

const AWKWARD = "O'Neil & <Sons> {{x}} $t(y)";
const TWO_LINES = [
  { description: "Rice, 5 kg", qty: 2_000, unitPrice: "10000", vatRate: 7_000, discount: 10_000 },
  { description: "Carriage", qty: 1_500, unitPrice: "1000", vatRate: 19_000 },
];

async function sellTo(book: Book, name: string, lines: typeof TWO_LINES, notes?: string, isSetUp = true) {
  await updateBusiness(book, {
    ...(isSetUp && { address: "4 Market Street\n10115 Berlin", taxNumber: "DE123456789" }),
    defaultVat: 19_000,
    paymentDetails: "IBAN DE02 1203 0000 0000 2020 51",
  });
  const contactId = await addContact(book, {
    name,
    address: "1 Old Road",
    taxNumber: "GB987",
    paymentTermDays: 30,
  });
  return (
    await recordSale(book, { contactId, lines, notes, reference: "PO-77", accountId: CASH, paid: 50_00 })
  ).id;
}

async function htmlOf(book: Book, id: number, { language = "en" as Language, splitTables = false } = {}) {
  // Playwright cannot import a catalogue, so the labels stay English.
  const translator = {
    ...(await translatorFor("en")),
    language,
    textFlow: textFlowOf(language),
    format: createFormat(language, "US"),
  };
  const content = documentPage(await documentView(book, id), (await businessDetails(book))!, translator);
  return withPageRule(renderPage(content, translator, { splitTables }), "letter");
}

test("the first invoice asks for the letterhead, and prints it with VAT by line and rate", async ({
  page,
}) => {
  await openApp(page, {
    prepare: async (book) => {
      const id = await sellTo(book, "Ann Lee", TWO_LINES, "Thank you.\n".repeat(60), false);
      await setPreference(book, { name: STANDING_TERMS.name, value: { INV: "Goods stay ours until paid." } });
      return id;
    },
    route: (id) => `/documents/${id}`,
  });
  await tap(page, "Send");
  // shot:letterhead
  await fill(page, {
    Address: "4 Market Street\n10115 Berlin",
    "Tax number": "DE123456789",
    Email: "hi@shop.example",
  });
  await chooseFile(page, "Add a logo", Buffer.from("not a picture"));
  await expect(sheet(page)).toContainText("That file cannot be a logo.");
  await chooseFile(page, "Add a logo", "assets/icon.png");
  await expect(button(page, "Change")).toHaveCount(2);
  // shot:logo
  await tap(page, "Save");
  await button(page, "Share as PDF").waitFor();
  // shot:send
  const pages = await printedBy(page, "Share as PDF", "invoice");
  const logo = page.frameLocator("#print-frame").locator(".logo");
  expect(await logo.evaluate((image: HTMLImageElement) => image.naturalHeight)).toBe(300);
  expect(pages).toEqual([expect.stringContaining("Goods stay ours until paid."), expect.anything()]);
  for (const part of [
    "Corner Shop",
    "10115 Berlin",
    "Tax no. DE123456789",
    "INV-2026-0001",
    "Ann Lee",
    "Tax no. GB987",
    "Due date Apr 15, 2026",
    "Reference PO-77",
    "hi@shop.example",
    "1 Rice, 5 kg 2 100.00 10% 180.00 7% 12.60",
    "2 Carriage 1.5 10.00 15.00 19% 2.85",
    "Net $195.00",
    "VAT 7% on $180.00 $12.60",
    "VAT 19% on $15.00 $2.85",
    "Total $210.45",
    "Paid $50.00",
    "Still due $160.45",
    "IBAN DE02 1203",
  ])
    expect(pages[0]).toContain(part);
  await expect(button(page, "Send")).toHaveCount(0);

  await page.goto("/settings/business");
  await fill(page, { "What your tax is called": "GST" });
  // shot:details
  await tap(page, "Save");
  await expect(button(page, "Save")).toHaveCount(0);
  await page.goto("/documents/1");
  await expect(page.getByTestId("totals")).toContainText("GST 7% on $180.00");
  expect(await sharedPdf(page, "gst")).not.toContain("VAT");
  for (const width of [58, 80]) {
    await tap(page, "Share");
    await tap(page, "Print a receipt");
    const strip = await printedBy(page, `${width} mm`, `roll-${width}`);
    expect(strip).toEqual([expect.stringMatching(/GST 19%: \$2.85[^]*Total \$210.45[^]*until paid/)]);
  }
});

test("1,114 lines all print, under headings that repeat on every page", async ({ page }) => {
  const book = await newBook();
  const lines = Array.from({ length: 1114 }, (_, at) => ({
    description: `Article ${at + 1}`,
    qty: 2_000,
    unitPrice: "125",
    vatRate: 20_000,
  }));
  const id = await sellTo(book, "Ann Lee", lines);
  for (const splitTables of [false, true]) {
    const html = await htmlOf(book, id, { splitTables });
    const pages = await printed(page, html, splitTables ? "split" : "long");
    const withLines = pages.filter((each) => each.includes("Article"));
    expect(withLines.length).toBeGreaterThan(20);
    for (const each of withLines)
      expect(each).toMatch(/# Description Quantity Price Amount Rate VAT\s+\d+ Article/);
    // A table that ran over its page would lose its headings in WebKit.
    if (splitTables) expect(withLines).toHaveLength(html.split("<table>").length - 1);
    expect(pages.join("").match(/\d+ Article .*/g)).toEqual(
      lines.map(({ description }, at) => `${at + 1} ${description} 2 1.25 2.50 20% 0.50`),
    );
    expect(pages.at(-1)).toContain("Total €3,342.00");
  }
});

test("awkward names stay text, in any script and direction", async ({ page }) => {
  const book = await newBook("2026-01-15", { name: "</style><b>Shop</b>" });
  const names = [
    AWKWARD,
    "<script>alert(1)</script>",
    '&amp; "q" 100% #1 +',
    "Молоко Pagès IŞIK Đường",
    "绿茶",
    "أرز بسمتي",
    "ข้าวหอมมะลิ",
    "चावल",
    "W".repeat(300),
  ];
  const lines = names.map((description) => ({ description, qty: 1_000, unitPrice: "1000", vatRate: 0 }));
  const id = await sellTo(book, AWKWARD, lines, "First line\n<i>second</i>");

  for (const language of ["en", "ar"] as const) {
    const text = (await printed(page, await htmlOf(book, id, { language }), language)).join("");
    await expect(page.locator("td.text")).toHaveText(names);
    await expect(page.locator("script, b, i")).toHaveCount(0);
    await expect(page.locator("html")).toHaveAttribute("dir", language === "ar" ? "rtl" : "ltr");
    // pdftotext reorders a page that is mostly right to left, and splits the marks of some scripts.
    if (language === "en")
      for (const part of [...names.slice(0, 5), "</style><b>Shop</b>", "<i>second</i>", "Total €90.00"])
        expect(text).toContain(part);
  }
});

test("a delivery note has no prices and a line to sign, and drafts and cancelled documents are marked", async ({
  page,
}) => {
  const book = await newBook();
  const invoice = await sellTo(book, "Ann Lee", TWO_LINES);
  const [delivery] = await printed(
    page,
    await htmlOf(book, (await convertDocument(book, { id: invoice })).id),
    "delivery",
  );
  expect(delivery).toMatch(/Rice, 5 kg 2\n[\s\S]*Received by/);
  expect(delivery).not.toMatch(/€|\d\.\d\d|IBAN/);

  await cancelDocument(book, { id: invoice });
  const [cancelled] = await printed(page, await htmlOf(book, invoice), "cancelled");
  expect(cancelled).toContain("Cancelled");
  expect(cancelled).not.toMatch(/Still due|IBAN/);
  const draft = await createDocument(book, {
    type: "quote",
    side: "sale",
    contactId: 1,
    lines: TWO_LINES,
    draft: true,
  });
  expect((await printed(page, await htmlOf(book, draft), "draft"))[0]).toContain("Draft");
});
