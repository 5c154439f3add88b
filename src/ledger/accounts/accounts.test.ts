import { beforeEach, describe, expect, test } from "vitest";
import { CASH, linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { addContact } from "../contacts/operations";
import { recordSale } from "../documents/sale";
import { recordPayment, voidPayment } from "../payments/operations";
import { ownCategories } from "./categories";
import { closingSummary, countAccount, lastCount } from "./count";
import { addAccount, archiveAccount, deleteAccount, setDefaultAccount, updateAccount } from "./operations";
import { accountDetails, allAccounts } from "./queries";
import { monthSpending } from "./spending";
import { correctTransfer, transferMoney } from "./transfer";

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

  test("keeps its currency and cannot be deleted once it has an entry, even a voided one", async () => {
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
  test("sums the day by purpose, and records a shortage as its own entry", async () => {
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
    expect(await countAccount(book, { accountId: CASH, counted: 112_50 })).toMatchObject({
      lines: { differences: -2_50 },
      difference: 0,
      paymentId: null,
    });
  });

  test("takes in money that arrived after the summary was read", async () => {
    expect((await closingSummary(book, { accountId: CASH, date: book.today })).expected).toBe(0);
    await pay(5_00);
    expect((await countAccount(book, { accountId: CASH, counted: 6_00 })).difference).toBe(1_00);
  });

  test("an earlier day leaves later entries out, and waits for a later count to be voided", async () => {
    await pay(10_00, { date: "2026-01-13" });
    await pay(5_00);
    const { paymentId } = await countAccount(book, { accountId: CASH, counted: 14_00 });
    const monday = { accountId: CASH, counted: 9_00, date: "2026-01-13" };
    expect(await refusalOf(countAccount(book, monday))).toBe("countedLater");
    await voidPayment(book, paymentId);
    expect(await lastCount(book, CASH)).toBeNull();
    await countAccount(book, monday);
    expect(await lastCount(book, CASH)).toMatchObject({ date: "2026-01-13", difference: -1_00 });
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

test("a month's spending is per currency, without transfers, voided entries or other months", async () => {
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

  expect(await monthSpending(book, "2026-01")).toMatchObject([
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
  expect(await ownCategories(book, "out")).toEqual(["Old", "Tea"]);
  expect(await ownCategories(book, "in")).toEqual(["Tips"]);
});
