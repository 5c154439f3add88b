import { readFileSync } from "node:fs";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { addContact } from "@/ledger/contacts/operations";
import { createDocument } from "@/ledger/documents/operations";
import { recordPayment } from "@/ledger/payments/operations";
import { CASH, linesFor } from "../tests/support/book";
import { addDebtor } from "../tests/support/debtors";
import { countTaps, expect, expectAccessible, openApp, test } from "./support";
import { watchLinks } from "./support/links";
import { button, field, figure, fill, part, sheet, shown, tap } from "./support/steps";

const balance = (page) => part(page, "balance");
const choose = (page, name) => page.getByRole("radio", { name }).click();

async function note(page, word, amount, what?) {
  await tap(page, word);
  await field(page, "Amount").fill(amount);
  if (what) await field(page, /optional/).fill(what);
  await tap(sheet(page), "Save");
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

async function scan(png) {
  const wasmBinary = readFileSync("node_modules/zxing-wasm/dist/reader/zxing_reader.wasm");
  prepareZXingModule({ overrides: { wasmBinary } });
  return (await readBarcodes(png, { formats: ["QRCode"] }))[0]?.text;
}

test("Gave and Got take 2 taps and stay on the page, and one more sends the entry", async ({ page }) => {
  const links = await watchLinks(page);
  await openApp(page, {
    business: { defaultVat: 20_000 },
    prepare: (book) =>
      addContact(book, { name: "Ann Lee", type: "both", phone: "202 555 0143", paymentTermDays: 7 }),
    route: (id) => `/contacts/${id}`,
  });
  expect(await countTaps(page, () => note(page, "Gave", "120+85+45", "Rice and oil"))).toBe(2);
  await expect(button(page, /^Rice and oil Mar 16 · INV-2026-0001 \$250\.00 \$250\.00/)).toBeVisible();
  await expectAccessible(page);
  expect(await countTaps(page, () => tap(page, "Send"))).toBe(1);
  await expect
    .poll(() => links.map(({ searchParams }) => Object.fromEntries(searchParams)))
    .toEqual([
      {
        phone: "12025550143",
        text: "Corner Shop · Mar 16, 2026\nTaken on credit: $250.00\nRice and oil\n\nAnn Lee owes Corner Shop $250.00.",
      },
    ]);

  expect(await countTaps(page, () => note(page, "Got", "100"))).toBe(2);
  await expect(button(page, /^Payment · Cash Mar 16 -\$100\.00 \$150\.00/)).toBeVisible();
  await note(page, "Got", "100");
  await expect(balance(page)).toContainText("Owes you$50.00");
  await tap(page, "Undo");
  await expect(balance(page)).toContainText("Owes you$150.00");
  await choose(page, "Unpaid bills (1)");
  await expect(button(page, /^INV-2026-0001.*Due in 7 days/)).toBeVisible();

  await choose(page, "As supplier");
  await note(page, "Got", "99.99");
  await note(page, "Gave", "40");
  await expect(balance(page)).toContainText("Owes you$150.00You owe$59.99");
});

test("a short payment is let go and later paid after all, and a deposit keeps out of it until it is released", async ({
  page,
}) => {
  await openApp(page, {
    async prepare(book) {
      const contactId = await addDebtor(book, { name: "Ann Lee" }, 160_00, 5);
      const depositFor = await createDocument(book, {
        type: "quote",
        side: "sale",
        contactId,
        lines: linesFor(3200_00),
      });
      await recordPayment(book, { contactId, accountId: CASH, direction: "in", amount: 1000_00, depositFor });
    },
    route: "/contacts/1",
  });
  await expect(figure(page, "Deposit held")).toContainText("-$1,000.00");
  await tap(page, "Collect");
  await expect(field(page, "Amount")).toHaveValue("160.00");
  await field(page, "Amount").fill("150");
  await choose(page, "Let it go");
  await expect(figure(page, "Still owed after this")).toContainText("$0.00");
  await tap(page, "Collect $150.00");
  await expect(button(page, /^Write-off.*-\$10\.00 -\$1,000\.00/)).toBeVisible();

  await tap(page, "Collect");
  await tap(page, "Void the write-off");
  await expect(field(page, "Amount")).toHaveValue("10.00");
  await tap(page, "Collect $10.00");
  await tap(page, /^Deposit · Cash/);
  await expect(button(page, "Deposit for QUO-2026-0001")).toBeVisible();
  await tap(page, "Release the deposit");
  await tap(sheet(page), "Release the deposit");
  await expect(shown(page, "Kept as credit")).toBeVisible();
  await tap(page, "Back");
  await expect(balance(page)).toContainText("In credit$1,000.00");
});

test("a payment code is set up once, and scans right in Collect and in a reminder's picture", async ({
  page,
}) => {
  await openApp(page, {
    business: { baseCurrency: "INR", country: "IN" },
    prepare: (book) => addDebtor(book, { name: "Asha" }, 450_50, 5),
    route: "/settings/payment-code",
  });
  await field(page, "UPI ID").fill("corner");
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toContainText("A UPI ID has a name");
  await field(page, "UPI ID").fill("corner@okbank");
  await tap(page, "Save");
  await expect(page.getByRole("status")).toContainText("Saved");
  const link = (amount) => `upi://pay?pa=corner@okbank&pn=Corner%20Shop&tn=INV-2025-0001&am=${amount}&cu=INR`;

  await page.goto("/collect?contactId=1");
  await field(page, "Amount").fill("200");
  await tap(page, "Show payment code");
  await expect.poll(async () => scan(await page.screenshot())).toBe(link("200.00"));
  await expectAccessible(page);
  await tap(sheet(page), "Close");
  await tap(page, "Full amount");

  await page.goto("/remind/1");
  expect(await field(page, "Message").inputValue()).toContain(link("450.50"));
  await tap(page, /^Send as a picture/);
  const download = page.waitForEvent("download");
  await tap(sheet(page), "Share");
  expect(await scan(readFileSync(await (await download).path()))).toBe(link("450.50"));
  await tap(page, "Yes, it was sent");
  await expect(button(page, /^Asha.*450\.50.*Reminded today/)).toBeVisible();
});

test("new customers get the shop's days to pay, and the picker takes one from the phone or points out a twin", async ({
  page,
}) => {
  await page.addInitScript(
    `navigator.contacts = { select: async () => [{ name: ["Ann L"], tel: ["+1 202 555 0141"] }] }`,
  );
  await openApp(page, {
    async prepare(book) {
      for (let n = 1; n <= 8; n++)
        await addDebtor(book, { name: `Customer ${n}`, phone: `202 555 014${n}` }, 100_00, n);
    },
    route: "/settings/business",
  });
  await field(page, "Days to pay, for new contacts").fill("7");
  await tap(page, "Save");
  await page.getByRole("tab", { name: "Contacts" }).click();

  await tap(page, "Add customer");
  await fill(page, { Name: "Bo", "Already owes you": "5" });
  await tap(page, "Save");
  await tap(page, /^Bo /);
  await choose(page, "Unpaid bills (1)");
  await expect(button(page, /^Earlier debt.*Due in 7 days/)).toBeVisible();

  await page.goto("/collect");
  await tap(page, "Someone else");
  await tap(page, "New customer");
  await expect(field(page, "Days to pay")).toHaveValue("7");
  await tap(page, "Choose from phone contacts");
  await expect(field(page, "Name")).toHaveValue("Ann L");
  await expect(page.getByText("Customer 1 is already in your contacts.")).toBeVisible();
  await tap(page, "Choose Customer 1");
  await expect(button(page, "Collect $100.00")).toBeVisible();
});
