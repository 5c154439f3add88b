import { readFileSync } from "node:fs";
import { expect, test, vi } from "vitest";
import { platformBilling } from "./platformStore";

const PRO = "app.offlineledger.pro";
const CALLS = ["getProduct", "purchase", "restore"];
const workingStore = (outcome = "purchased") => ({
  priceOf: vi.fn(async () => "9,99 €"),
  buy: vi.fn(async () => outcome),
  owns: vi.fn(async () => true),
});

test("asks the store about the Pro product", async () => {
  const store = workingStore();
  const billing = platformBilling(store);
  expect(await billing.getProduct()).toEqual({ price: "9,99 €" });
  expect(await billing.purchase()).toEqual({ ok: true });
  expect(await billing.restore()).toEqual({ isPro: true });
  for (const call of Object.values(store)) expect(call).toHaveBeenCalledExactlyOnceWith(PRO);
});

test("an iPhone that knows of no purchase fetches them afresh, but only where it may prompt", async () => {
  const store = { ...workingStore(), sync: vi.fn(), owns: async () => store.sync.mock.calls.length > 0 };
  const billing = platformBilling(store);
  expect(await billing.restore()).toEqual({ isPro: false });
  expect(await billing.restore({ mayPrompt: true })).toEqual({ isPro: true });
  expect(await billing.restore({ mayPrompt: true })).toEqual({ isPro: true });
  expect(store.sync).toHaveBeenCalledOnce();

  const unsynced = { ...workingStore(), owns: async () => false };
  expect(await platformBilling(unsynced).restore({ mayPrompt: true })).toEqual({ isPro: false });
  const declined = platformBilling({ ...unsynced, sync: () => Promise.reject(new Error("Cancelled")) });
  await expect(declined.restore({ mayPrompt: true })).rejects.toMatchObject({ code: "unavailable" });
});

test("a cancelled or pending purchase is not a bought one", async () => {
  expect(await platformBilling(workingStore("cancelled")).purchase()).toEqual({ cancelled: true });
  await expect(platformBilling(workingStore("pending")).purchase()).rejects.toMatchObject({
    code: "pending",
  });
});

test.each(CALLS)("%s is unavailable when the store refuses or the module is absent", async (call) => {
  const cause = new Error("Google Play answered 2");
  const refuse = () => Promise.reject(cause);
  const refusing = platformBilling({ priceOf: refuse, buy: refuse, owns: refuse });
  await expect(refusing[call]()).rejects.toMatchObject({ code: "unavailable", cause });
  await expect(platformBilling(null)[call]()).rejects.toMatchObject({ code: "unavailable" });
});

test.each([
  ["ios/StoreBillingModule.swift", ["sync"]],
  ["android/src/main/java/app/offlineledger/billing/StoreBillingModule.kt", []],
])("%s declares the functions that are called", (file, itsOwn) => {
  const source = readFileSync(`modules/store-billing/${file}`, "utf8");
  expect(source).toContain('Name("StoreBilling")');
  const declared = [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name);
  expect(declared).toEqual([...Object.keys(workingStore()), ...itsOwn]);
});
