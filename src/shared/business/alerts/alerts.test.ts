import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { updateBusiness } from "@/ledger/business/operations";
import { addProduct } from "@/ledger/products/operations";
import { FakeNotifier } from "@/services/notifications/fake";
import { newBook } from "../../../../tests/support/book";
import { addDebtor, daysOn, invoice, pay } from "../../../../tests/support/debtors";
import { i18n } from "@/shared/i18n/translator";
import { createAlertKeeper, QUIET_MS } from "./alertKeeper";
import { dailyAlertOf } from "./dailyAlert";

beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }));
afterEach(() => void vi.useRealTimers());

function start(book, phone = new FakeNotifier()) {
  const onFailure = vi.fn();
  const keeper = createAlertKeeper(phone, onFailure);
  async function after(cause) {
    keeper.lookSoon(book, cause);
    vi.advanceTimersByTime(QUIET_MS);
    await keeper.hurry();
  }
  return { phone, keeper, onFailure, after };
}

test("the alert stays true as debts fall due, and names nobody", async () => {
  const book = await newBook("2026-01-15", { country: "US" });
  expect(await dailyAlertOf(book)).toBeNull();

  const contactId = await addDebtor(book, { name: "Ann" }, 100_00, -5);
  await invoice(book, contactId, 50_00, -20);
  expect(await dailyAlertOf(book)).toEqual({
    hour: 9,
    title: "Payments to collect",
    body: "2 bills are unpaid. Earliest due date: Jan 20, 2026.",
    target: "collections",
    channelName: "Daily alert",
  });
  expect((await dailyAlertOf(daysOn(book, 6))).body).toBe("At least 1 bill is overdue.");

  await addProduct(book, { name: "Oil", minStock: 2000 });
  expect(await dailyAlertOf(book)).toMatchObject({ title: "Low stock", target: "lowStock" });
  expect(await dailyAlertOf(daysOn(book, 21))).toMatchObject({
    title: "Overdue payments",
    body: "2 bills are overdue.\n1 product is low on stock.",
    target: "collections",
  });
});

test("it is rescheduled for the hour, the toggle, the language and the figures, and for nothing else", async () => {
  const book = await newBook();
  const { phone, after } = start(book);
  const contactId = await addDebtor(book, { name: "Ann" }, 100_00, 5);
  await addProduct(book, { name: "Oil", minStock: 2000 });
  await after("saved");
  await pay(book, contactId, 1_00);
  await after("saved");
  expect(phone.timesScheduled).toBe(1);

  await updateBusiness(book, { alertHour: 18 });
  await after("saved");
  expect(phone.scheduled.hour).toBe(18);
  await updateBusiness(book, { lowStockAlerts: false });
  await after("saved");
  expect(phone.scheduled.body).toBe("1 bill is overdue.");
  i18n.addResourceBundle("sw", "translation", { alerts: { titles: { overdue: "Madeni" } } });
  await updateBusiness(book, { language: "sw" });
  await after("saved");
  expect(phone.scheduled.title).toBe("Madeni");
  await pay(book, contactId, 99_00);
  await after("saved");
  expect(phone.scheduled).toBeNull();
});

test("permission is asked once, after a save that leaves something to tell, and never at launch", async () => {
  const book = await newBook();
  const { phone, keeper, after } = start(book);
  phone.answer = "askable";
  await after("saved");
  await addDebtor(book, { name: "Ann" }, 100_00, 5);
  await after("opened");
  keeper.lookSoon(book, "saved");
  await keeper.hurry();
  expect(phone.timesAsked).toBe(0);

  await after("saved");
  await start(book, phone).after("saved");
  expect([phone.timesAsked, phone.scheduled]).toEqual([1, null]);

  phone.current = "granted";
  await after("opened");
  expect(phone.scheduled.body).toBe("1 bill is overdue.");
});

test("a run of sales reads nothing until it is over", async () => {
  const book = await newBook();
  const read = vi.spyOn(book.database, "read");
  const { keeper } = start(book);
  for (let sale = 0; sale < 5; sale++) {
    keeper.lookSoon(book, "saved");
    await vi.advanceTimersByTimeAsync(QUIET_MS - 1);
  }
  expect(read).not.toHaveBeenCalled();
  await keeper.hurry();
  expect(read).toHaveBeenCalledTimes(1);
});

test("a failure is told once, and the next look tries again", async () => {
  const book = await newBook();
  await addDebtor(book, { name: "Ann" }, 100_00, 5);
  const { phone, onFailure, after } = start(book);
  const schedule = vi.spyOn(phone, "schedule").mockRejectedValue(new Error("Too many alarms"));
  await after("saved");
  await after("saved");
  expect(onFailure).toHaveBeenCalledTimes(1);
  schedule.mockRestore();
  await after("opened");
  expect(phone.scheduled).not.toBeNull();
});
