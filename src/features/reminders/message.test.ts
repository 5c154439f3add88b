import { describe, expect, test } from "vitest";
import { loadBackup } from "@/ledger/backup/load";
import { addContact } from "@/ledger/contacts/operations";
import { debtors } from "@/ledger/debts/debtors";
import { addOpeningBalance } from "@/ledger/debts/operations";
import { reminderHistory } from "@/ledger/reminders/log";
import { reminderFacts } from "@/ledger/reminders/owed";
import { roundStep } from "@/ledger/reminders/round";
import { FakeSender } from "@/services/reminders/fake";
import { phoneResolverFor } from "@/shared/business/reminders/phoneNumber";
import { translatorFor } from "@/shared/i18n/translator";
import { scratchFolder } from "../../../tests/support/backups";
import { newBook } from "../../../tests/support/book";
import { addDebtor, invoice, pay } from "../../../tests/support/debtors";
import { LAST_DAY, REAL_YEAR, realYearBackup } from "../../../tests/support/realYear";
import { backupAt, quietJob } from "../../../tools/backup/files";
import { nodeDriver } from "../../../tools/sqlite/nodeDriver";
import { handOver } from "./handOver";
import { templateOf, withExtra, writeMessage } from "./message";
import { smsParts } from "./smsParts";

const BOTH = { invoices: true, paymentDetails: true };

async function sourceFor(book, contactId, language = "en", country = "US") {
  return {
    facts: await reminderFacts(book, contactId),
    business: { name: "Corner Shop", paymentDetails: "IBAN DE02 1203" },
    translator: await translatorFor(language, country),
    templates: {},
    setAside: {},
    payBy: null,
  };
}

const messageOf = (source, extras = {}, tone = source.facts.suggestedTone) =>
  writeMessage(source, templateOf(source, tone), extras);

describe("the message", () => {
  test("states the whole balance when it is more, then the invoices and how to pay", async () => {
    const book = await newBook("2026-06-15");
    const contactId = await addDebtor(book, { name: "Ann" }, 1200_50, 10);
    await addOpeningBalance(book, { contactId, side: "sale", amount: 30_00, date: "2026-06-01" });
    await invoice(book, contactId, 70_00, -5);
    const text = messageOf(await sourceFor(book, contactId), BOTH);
    expect(text)
      .toBe(`Hello Ann, this is Corner Shop. A friendly reminder that €1,230.50 is overdue (oldest due date: Jun 1, 2026). Could you pay it soon? Thank you!

Your whole balance is €1,300.50.

Unpaid bills:
INV-2026-0001: €1,200.50, due Jun 5, 2026
INV-2026-0002: €70.00, due Jun 20, 2026
Earlier debt: €30.00, due Jun 1, 2026

How to pay:
IBAN DE02 1203`);
    expect(smsParts(text)).toBe(3);
  });

  test("does not say overdue on the due date itself", async () => {
    const book = await newBook("2026-06-15");
    const contactId = await addDebtor(book, { name: "Ann", currency: "JPY" }, 5000, 0);
    expect(messageOf(await sourceFor(book, contactId))).toBe(
      "Hello Ann, this is Corner Shop. A friendly reminder that your balance is ¥5,000 (next due date: Jun 15, 2026). Thank you!",
    );
  });

  test("is in the customer's language, with its amounts and dates", async () => {
    const book = await newBook("2026-01-15");
    const contactId = await addDebtor(book, { name: "José" }, 12345_50, 10);
    expect(messageOf(await sourceFor(book, contactId, "es", "ES"), BOTH, "firm"))
      .toBe(`Hola, José. Le escribimos de Corner Shop. Tiene un importe vencido de 12.345,50 € (vencimiento más antiguo: 5 ene 2026). Le rogamos que lo pague esta semana o nos diga cuándo lo hará. Gracias.

Pendiente de pago:
INV-2025-0001: 12.345,50 €, fecha de pago 5 ene 2026

Cómo pagar:
IBAN DE02 1203`);
  });

  test("sums the invoices after the fifteenth", async () => {
    const book = await newBook();
    const contactId = await addContact(book, { name: "Ann" });
    for (let count = 0; count < 18; count++) await invoice(book, contactId, 10_00, 5);
    const text = messageOf(await sourceFor(book, contactId), { invoices: true });
    expect(text.match(/INV-/g)).toHaveLength(15);
    expect(text.endsWith("\nand 3 more: €30.00")).toBe(true);
  });

  test("keeps the owner's edits through the switches", async () => {
    const book = await newBook();
    const contactId = await addDebtor(book, { name: "Ann" }, 100_00, 10);
    await invoice(book, contactId, 70_00, -5);
    const source = await sourceFor(book, contactId);
    const edited = "Hi Ann, €100.00 please!\n\nYour whole balance is €170.00.";
    const full = withExtra(source, withExtra(source, edited, "invoices", true), "paymentDetails", true);
    expect(full).toContain("How to pay");
    const retitled = full.replace("Unpaid bills", "Bills");
    expect(withExtra(source, retitled, "paymentDetails", false)).toContain("Bills");
    expect(withExtra(source, withExtra(source, retitled, "invoices", false), "paymentDetails", false)).toBe(
      edited,
    );
    expect(writeMessage(source, "{amount} of {balance}")).toBe("€100.00 of €170.00");
  });
});

test.each([
  ["SA", "0501234567", "+966501234567"],
  ["SA", "00966501234567", "+966501234567"],
  ["SA", "+966 50 123 4567", "+966501234567"],
  ["SA", "٠٥٠١٢٣٤٥٦٧", "+966501234567"],
  ["GB", "07400 123456", "+447400123456"],
  ["GB", "+44 (0)7400 123456", "+447400123456"],
  ["NP", "९८४१२३४५६७", "+9779841234567"],
  ["AQ", "+44 7400 123456", "+447400123456"],
  ["GB", "0740012345", null],
  ["GB", "06 12 34 56 78", null],
  ["GB", null, null],
  ["GB", "123", null],
  ["GB", "ask Ann", null],
])("in %s the number %s is %s", async (country, typed, phone) => {
  const resolved = (await phoneResolverFor(country))(typed);
  expect(resolved?.isValid ? resolved.number : null).toBe(phone);
});

test.each([
  ["a".repeat(160), 1],
  ["a".repeat(161), 2],
  ["a".repeat(306), 2],
  ["a".repeat(307), 3],
  ["€".repeat(80), 1],
  ["€".repeat(81), 2],
  ["€".repeat(153), 3],
  ["`" + "a".repeat(70), 2],
  ["я".repeat(70), 1],
  ["я".repeat(135), 3],
  ["🙂".repeat(67), 3],
])("SMS parts (%#)", (text, parts) => expect(smsParts(text)).toBe(parts));

test("only what was handed over is logged, and nothing leaves for money that is paid", async () => {
  const book = await newBook();
  const contactId = await addDebtor(book, { name: "Ann" }, 100_00, 10);
  const sender = new FakeSender();
  const message = { channel: "sms", phone: "+447400123456", text: "Pay" };
  const delivery = { send: () => sender.send(message), wasSent: async () => false };
  const send = () => handOver(book, { contactId, channel: "sms", tone: "firm", amount: 100_00 }, delivery);
  for (const outcome of ["cancelled", "failed", "opened"]) {
    sender.outcome = outcome;
    expect(await send()).toMatchObject({ outcome });
  }
  await pay(book, contactId, 1);
  await expect(send()).rejects.toThrow("amountChanged");
  expect(sender.sent).toEqual([message]);
  expect((await reminderHistory(book, { contactId, limit: 9 })).reminders).toHaveLength(1);
});

if (REAL_YEAR) {
  test("on the real wholesaler's book, every overdue customer is asked for the amount in Collections", async () => {
    const backup = backupAt(realYearBackup(scratchFolder()));
    const book = { database: await loadBackup(nodeDriver(), backup, quietJob), today: LAST_DAY };
    let after;
    let compared = 0;
    do {
      const page = await debtors(book, { side: "sale", bucket: "overdue", after });
      for (const { contactId, amount, currency } of page.rows) {
        const source = await sourceFor(book, contactId, "en", "GB");
        expect(messageOf(source)).toContain(
          ` ${source.translator.format.money(amount, currency)} is overdue`,
        );
        compared++;
      }
      after = page.next;
    } while (after);
    expect(compared).toBeGreaterThan(30);
    expect((await roundStep(book, { bucket: "overdue", skipped: [] })).counts.waiting).toBe(compared);
  }, 600_000);
}
