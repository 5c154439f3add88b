import { expect, test } from "vitest";
import { cashBook } from "@/ledger/accounts/cashBook";
import { recordPayment } from "@/ledger/payments/operations";
import { translatorFor } from "@/shared/i18n/translator";
import { CASH, newBook } from "../../../tests/support/book";
import { cashBookPage, cashBookText } from "./cashBookPages";

test("a cash book reads the same payment by payment, by day and by month", async () => {
  const book = await newBook("2026-01-15");
  const payment = { accountId: CASH, date: "2026-01-10" };
  await recordPayment(book, { ...payment, direction: "in", amount: 20_00, date: "2025-12-31" });
  await recordPayment(book, { ...payment, direction: "in", amount: 9_00, note: "O'Neil & <Sons> {{x}}" });
  await recordPayment(book, { ...payment, direction: "out", amount: 4_00, category: "bankFees" });
  const listed = await cashBook(book, { accountId: CASH, from: "2026-01-01", to: book.today, form: "text" });
  const voice = await translatorFor("en", "US");
  const byDay = { ...listed, grain: "day" };
  const byMonth = { ...listed, grain: "month", months: [{ ...listed.days[0], month: "2026-01" }] };

  const ending = (grained) => cashBookText(voice, "Shop", grained).split("Closing balance: €25.00\n\n")[1];
  expect(ending(listed)).toBe("Jan 10, 2026\nO'Neil & <Sons> {{x}}: +9.00 = 29.00\nBank fees: -4.00 = 25.00");
  expect(ending(byDay)).toBe("Jan 10, 2026: +9.00 -4.00 = 25.00");
  expect(ending(byMonth)).toBe("January 2026: +9.00 -4.00 = 25.00");
  expect(cashBookPage(voice, { name: "Shop" }, byDay).tables[0]).toMatchObject({
    rows: [
      ["", "Opening balance", "", "", "20.00"],
      ["Jan 10, 2026", "", "9.00", "4.00", "25.00"],
    ],
    sums: ["", "Total", "9.00", "4.00", "25.00"],
  });
});
