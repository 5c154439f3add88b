import { beforeEach, describe, expect, test } from "vitest";
import { CASH, linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { closingSummary, countAccount } from "../../../tests/support/counts";
import { addContact } from "../contacts/operations";
import { cancelDocument } from "../documents/cancel";
import { createDocument } from "../documents/operations";
import { returnWithoutInvoice } from "../documents/returns";
import { recordSale } from "../documents/sale";
import { recordPayment, voidPayment } from "../payments/operations";
import { earnings } from "../reports/earnings";
import { asExpense, wouldBeAdvance } from "./advance";
import { categoriesToOffer } from "./categories";
import { closeDay, closingSummaries } from "./count";
import { addAccount, archiveAccount, deleteAccount, setDefaultAccount, updateAccount } from "./operations";
import { accountDetails, allAccounts } from "./queries";
import { spending } from "./spending";
import { correctTransfer, transferMoney } from "./transfer";

const JANUARY = { from: "2026-01-01", to: "2026-01-31" };

let book, bank;
const pay = (amount, more = {}) =>
  recordPayment(book, {
    accountId: CASH,
    direction: amount > 0 ? "in" : "out",
    amount: Math.abs(amount),
    ...more,
  });
const balances = async () => (await allAccounts(book)).map(({ balance }) => balance);

beforeEach(async () => {
  book = await newBook("2026-01-15");
  bank = await addAccount(book, { name: "Bank", kind: "bank" });
});

describe("an account", () => {
  test("needs a name of its own among those in its currency", async () => {
    expect(await refusalOf(addAccount(book, { name: " BANK ", kind: "cash" }))).toBe("nameTaken");
    expect(await refusalOf(updateAccount(book, { id: bank, name: "cash" }))).toBe("nameTaken");
    await addAccount(book, { name: "Bank", kind: "bank", currency: "JPY" });
    await updateAccount(book, { id: bank, name: "BANK", openingBalance: -5_00 });
    expect(await accountDetails(book, bank)).toMatchObject({ name: "BANK", balance: -5_00 });
  });

  test("keeps its currency and cannot be deleted once it has a payment, even a voided one", async () => {
    await updateAccount(book, { id: bank, currency: "USD" });
    await voidPayment(book, await pay(1_00, { accountId: bank }));
    expect(await refusalOf(updateAccount(book, { id: bank, currency: "EUR" }))).toBe("currencyFixed");
    expect(await refusalOf(deleteAccount(book, bank))).toBe("inUse");
  });

  test("is deleted while unused, unless it is the default", async () => {
    await countAccount(book, { accountId: CASH, counted: 0 });
    expect(await refusalOf(deleteAccount(book, CASH))).toBe("isDefault");
    await setDefaultAccount(book, bank);
    await deleteAccount(book, CASH);
    expect(await allAccounts(book)).toMatchObject([{ id: bank, isDefault: 1 }]);
  });

  test("is archived only at zero, and stays at zero", async () => {
    const archive = (id) => archiveAccount(book, { id, archived: true });
    expect(await refusalOf(archive(CASH))).toBe("isDefault");
    await pay(5_00, { accountId: bank });
    expect(await refusalOf(archive(bank))).toBe("accountNotEmpty");
    const emptied = await transferMoney(book, { fromAccountId: bank, toAccountId: CASH, amount: 5_00 });
    await archive(bank);
    for (const change of [
      () => pay(1, { accountId: bank }),
      () => setDefaultAccount(book, bank),
      () => updateAccount(book, { id: bank, openingBalance: 1 }),
      () => countAccount(book, { accountId: bank, counted: 0 }),
    ])
      expect(await refusalOf(change())).toBe("archived");
    await voidPayment(book, emptied);
    expect(await accountDetails(book, bank)).toMatchObject({ archived: 0, balance: 5_00 });
  });
});

test("a transfer is corrected as a pair, by either half, or not at all", async () => {
  const yen = await addAccount(book, { name: "Yen", kind: "cash", currency: "JPY" });
  const sent = await transferMoney(book, { fromAccountId: CASH, toAccountId: bank, amount: 50_00 });
  const corrected = { id: sent + 1, fromAccountId: CASH, toAccountId: yen, amount: 5_00 };
  expect(await refusalOf(correctTransfer(book, corrected))).toBe("receivedRequired");
  expect(await balances()).toEqual([-50_00, 50_00, 0]);
  await correctTransfer(book, { ...corrected, received: 800 });
  expect(await balances()).toEqual([-5_00, 0, 800]);
  expect(await refusalOf(correctTransfer(book, { ...corrected, received: 800 }))).toBe("alreadyVoided");
  expect(await refusalOf(correctTransfer(book, { ...corrected, id: await pay(1) }))).toBe("notFound");
});

describe("closing a day", () => {
  test("sums the day by purpose, and records a shortage as its own payment", async () => {
    const contactId = await addContact(book, { name: "Ann" });
    await pay(100_00, { date: "2026-01-14" });
    await recordSale(book, { lines: linesFor(40_00), accountId: CASH });
    await recordSale(book, { lines: linesFor(90_00), contactId, accountId: CASH, paid: 10_00 });
    await pay(30_00, { contactId });
    await pay(7_00);
    await pay(-12_00, { category: "rent" });
    await voidPayment(book, await pay(-99_00));
    await transferMoney(book, { fromAccountId: CASH, toAccountId: bank, amount: 60_00 });

    expect(await countAccount(book, { accountId: CASH, counted: 112_50 })).toMatchObject({
      opening: 100_00,
      lines: { sales: 50_00, collected: 30_00, otherIn: 7_00, moneyOut: -12_00, transfersOut: -60_00 },
      expected: 115_00,
      difference: -2_50,
    });
    expect(await balances()).toEqual([112_50, 60_00]);
  });

  test("counting again replaces what was found, so money that turns up was never short", async () => {
    await pay(100_00);
    await countAccount(book, { accountId: CASH, counted: 95_00 });
    expect(await spending(book, JANUARY)).toMatchObject([
      { shares: [{ purpose: "shortage", amount: 5_00 }] },
    ]);
    expect(await countAccount(book, { accountId: CASH, counted: 100_00 })).toMatchObject({
      expected: 100_00,
      lines: { differences: 0 },
      difference: 0,
    });
    expect([await spending(book, JANUARY), await balances()]).toEqual([[], [100_00, 0]]);
  });

  test("a shortage that turns up on the next day is no spending either", async () => {
    await pay(100_00, { date: "2026-01-14" });
    await countAccount(book, { accountId: CASH, counted: 95_00, date: "2026-01-14" });
    await countAccount(book, { accountId: CASH, counted: 100_00 });
    expect(await spending(book, JANUARY)).toEqual([]);
  });

  test("a forgotten payment takes its shortage away, past a later day that agreed", async () => {
    await pay(100_00, { date: "2026-01-13" });
    await countAccount(book, { accountId: CASH, counted: 80_00, date: "2026-01-13" });
    await countAccount(book, { accountId: CASH, counted: 80_00, date: "2026-01-14" });
    const forgotten = {
      accountId: CASH,
      direction: "out",
      amount: 20_00,
      category: "rent",
      date: "2026-01-13",
    };
    await recordPayment({ ...book, countOrder: "before" }, forgotten);
    expect(await spending(book, JANUARY)).toMatchObject([{ shares: [{ category: "rent", amount: 20_00 }] }]);
    expect(await balances()).toEqual([80_00, 0]);
  });

  test("all accounts are closed in one pass, or none", async () => {
    await setDefaultAccount(book, bank);
    const spare = await addAccount(book, { name: "Spare", kind: "cash" });
    const summaries = await closingSummaries(book, { date: book.today });
    expect(summaries.map(({ account }) => account.id)).toEqual([CASH, spare, bank]);
    const counting = (...amounts) =>
      closeDay(book, {
        counts: [bank, CASH, spare].map((accountId, at) => ({ accountId, counted: amounts[at] })),
      });
    await expect(counting(7_00, -1, null)).rejects.toMatchObject({ details: { field: "counts.1.counted" } });
    expect(await balances()).toEqual([0, 0, 0]);
    expect((await counting(7_00, 3_00, null)).map(({ difference }) => difference)).toEqual([7_00, 3_00]);
    expect((await accountDetails(book, spare)).lastCountOn).toBeNull();
  });

  test("takes in money that arrived after the summary was read", async () => {
    expect((await closingSummary(book, { accountId: CASH, date: book.today })).expected).toBe(0);
    await pay(5_00);
    expect((await countAccount(book, { accountId: CASH, counted: 6_00 })).difference).toBe(1_00);
  });

  test("an earlier day leaves later payments out, and waits for a later count to be voided", async () => {
    await pay(10_00, { date: "2026-01-13" });
    await pay(5_00);
    const { paymentId } = await countAccount(book, { accountId: CASH, counted: 14_00 });
    const monday = { accountId: CASH, counted: 9_00, date: "2026-01-13" };
    expect(await refusalOf(countAccount(book, monday))).toBe("countedLater");
    await voidPayment(book, paymentId);
    expect((await accountDetails(book, CASH)).lastCountOn).toBeNull();
    expect((await countAccount(book, monday)).difference).toBe(-1_00);
    expect((await accountDetails(book, CASH)).lastCountOn).toBe("2026-01-13");
    expect(await balances()).toEqual([14_00, 0]);
  });

  test("a statement is summed since the last check, and only a bank can be below zero", async () => {
    await pay(-20_00, { accountId: bank, date: "2025-12-20" });
    await pay(3_00, { accountId: bank, date: "2025-12-30" });
    const checked = await countAccount(book, { accountId: bank, counted: -20_00, date: "2025-12-25" });
    expect(checked).toMatchObject({ from: "2025-12-01", difference: 0 });
    expect(await closingSummary(book, { accountId: bank, date: book.today })).toMatchObject({
      from: "2025-12-26",
      opening: -20_00,
      expected: -17_00,
    });
    expect(await refusalOf(countAccount(book, { accountId: CASH, counted: -1 }))).toBe("mustNotBeNegative");
    expect(await refusalOf(countAccount(book, { accountId: CASH, counted: 1, date: "2026-01-16" }))).toBe(
      "dateInFuture",
    );
  });
});

test("a month's spending is per currency, without transfers, voided payments or other months", async () => {
  const yen = await addAccount(book, { name: "Yen", kind: "cash", currency: "JPY" });
  await pay(-30_00, { category: "rent" });
  await pay(-20_00, { category: "rent", accountId: bank, date: "2026-01-01" });
  await pay(-8_00, { contactId: await addContact(book, { name: "Mill", type: "supplier" }) });
  await pay(-1_00);
  await pay(-900, { category: "Tea", accountId: yen });
  await pay(-77_00, { category: "Old", date: "2025-12-31" });
  await pay(5_00, { category: "Tips" });
  await voidPayment(book, await pay(-99_00, { category: "Typo" }));
  await transferMoney(book, { fromAccountId: CASH, toAccountId: bank, amount: 60_00 });

  expect(await spending(book, JANUARY)).toMatchObject([
    {
      currency: "EUR",
      total: 59_00,
      shares: [
        { category: "rent", amount: 50_00 },
        { purpose: "supplierPayment", amount: 8_00 },
        { purpose: "otherOut", amount: 1_00 },
      ],
    },
    { currency: "JPY", total: 900, shares: [{ category: "Tea" }] },
  ]);
  expect((await categoriesToOffer(book, "out")).slice(0, 4)).toEqual(["rent", "Old", "Tea", "transport"]);
  expect(await categoriesToOffer(book, "in")).toEqual(["Tips", "otherIncome", "capital", "interest", "loan"]);
});

test("nothing that was cancelled is spending, and a refund is", async () => {
  const supplier = await addContact(book, { name: "Mill", type: "supplier" });
  const lines = linesFor(30_00);
  const refund = () => returnWithoutInvoice(book, { side: "sale", lines, refundAccountId: CASH });
  const bill = await createDocument(book, { type: "invoice", side: "purchase", contactId: supplier, lines });
  await pay(-30_00, { contactId: supplier });
  for (const id of [(await recordSale(book, { lines, accountId: CASH })).id, (await refund()).id, bill])
    await cancelDocument(book, { id, refundAsPaid: true });
  expect(await spending(book, JANUARY)).toEqual([]);
  await refund();
  expect(await spending(book, JANUARY)).toMatchObject([
    { shares: [{ purpose: "customerRefund", amount: 30_00 }] },
  ]);
});

test("money to a supplier who is owed nothing can be an expense in their name", async () => {
  const contactId = await addContact(book, { name: "Mill", type: "supplier" });
  const payment = {
    accountId: CASH,
    direction: "out",
    side: "purchase",
    contactId,
    amount: 9_00,
    note: "Oil",
  };
  expect([0, -1, 1].map((owed) => wouldBeAdvance(payment, owed))).toEqual([true, true, false]);
  expect(wouldBeAdvance({ ...payment, depositFor: 1 }, 0)).toBe(false);
  expect(asExpense(payment, "Mill").note).toBe("Mill · Oil");
  await recordPayment(book, asExpense({ ...payment, vat: 1_50 }, "Mill"));
  expect(await earnings(book, JANUARY)).toMatchObject([{ expenses: 7_50 }]);
});
