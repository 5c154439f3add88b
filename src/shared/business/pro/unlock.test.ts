import { beforeEach, expect, test, vi } from "vitest";
import { planUsage } from "@/ledger/business/plan";
import { addDays } from "@/ledger/dates/calendar";
import { createFakeBilling } from "@/services/billing/fake";
import { BillingError } from "@/services/billing/types";
import { emptyShop } from "../../../../tests/support/shops";
import { buyPro, finishLatePurchase, restorePro } from "./unlock";

let book, store;
const isPro = async () => (await planUsage(book)).isPro === 1;
const goPending = () => vi.spyOn(store, "purchase").mockRejectedValueOnce(new BillingError("pending"));

beforeEach(async () => {
  book = await emptyShop();
  store = createFakeBilling();
  vi.spyOn(store, "restore");
});

test.each([
  ["succeed", "unlocked"],
  ["cancel", "cancelled"],
])("after a purchase that is set to %s, the store is left alone", async (outcome, expected) => {
  store.outcome = outcome;
  expect(await buyPro(book, store)).toBe(expected);
  expect(await isPro()).toBe(expected === "unlocked");
  await finishLatePurchase(book, store);
  expect(store.restore).not.toHaveBeenCalled();
});

test("a store that fails or has no record never changes the plan", async () => {
  store.outcome = "fail";
  expect([await buyPro(book, store), await restorePro(book, store)]).toEqual(["unavailable", "unavailable"]);
  expect(await isPro()).toBe(false);

  await buyPro(book, createFakeBilling());
  expect(await restorePro(book, store)).toBe("unavailable");
  expect(await restorePro(book, createFakeBilling())).toBe("notOwned");
  expect(await isPro()).toBe(true);
});

test("a pending purchase unlocks once paid, though a second try was cancelled meanwhile", async () => {
  goPending();
  expect(await buyPro(book, store)).toBe("pending");
  store.outcome = "cancel";
  await buyPro(book, store);
  expect(await finishLatePurchase(book, store)).toBe("notOwned");

  store.owned = true;
  expect(await finishLatePurchase(book, store)).toBe("unlocked");
  expect(await isPro()).toBe(true);
});

test("a purchase that the app did not live to see end is found at the next start", async () => {
  store.outcome = "hang";
  const purchase = vi.spyOn(store, "purchase");
  void buyPro(book, store);
  await vi.waitFor(() => expect(purchase).toHaveBeenCalled());

  expect(await finishLatePurchase(book, Object.assign(createFakeBilling(), { owned: true }))).toBe(
    "unlocked",
  );
});

test("only the owner's own Restore purchase lets the store ask for a password", async () => {
  goPending();
  await buyPro(book, store);
  await finishLatePurchase(book, store);
  await restorePro(book, store);
  expect(store.restore.mock.calls).toEqual([[{ mayPrompt: false }], [{ mayPrompt: true }]]);
});

test("a purchase that never completes is asked about for 30 days", async () => {
  goPending();
  await buyPro(book, store);
  for (const days of [29, 30, 31])
    await finishLatePurchase({ ...book, today: addDays(book.today, days) }, store);
  expect(store.restore).toHaveBeenCalledTimes(2);
});
