import { expect, test } from "vitest";
import { overCreditLimit } from "@/ledger/contacts/creditLimit";
import { CART, type Cart } from "@/store/cart";
import { likelyTenders, settlementOf } from "./settlement";

const euros = (amount: number) => ({ amount, currency: "EUR" });

test.each<[Partial<Cart>, object]>([
  [{}, { paid: 10_00, change: 0, problem: undefined }],
  [{ tendered: euros(20_00) }, { paid: 10_00, change: 10_00, problem: undefined }],
  [{ tendered: euros(9_99) }, { change: 0, problem: "tenderedShort" }],
  [{ tendered: { amount: 5000, currency: "JPY" } }, { typed: null, change: 0 }],
  [
    { method: "credit", tendered: euros(20_00), paid: euros(1_00) },
    { paid: 0, onCredit: 10_00, change: 0 },
  ],
  [
    { method: "part", paid: euros(4_00) },
    { paid: 4_00, onCredit: 6_00, problem: undefined },
  ],
  [{ method: "part", paid: euros(10_01) }, { problem: "paidAboveTotal" }],
  [{ method: "part", paid: euros(-1) }, { problem: "paidMissing" }],
  [{ method: "part" }, { problem: "paidMissing" }],
])("a sale of 10.00 with %j settles as %j", (cart, expected) => {
  expect(settlementOf({ ...CART.blank, ...cart }, 10_00, "EUR")).toMatchObject(expected);
});

test("only credit that ends above the limit is past it", () => {
  expect(overCreditLimit({ creditLimit: 100, receivable: 60 }, 40)).toBe(0);
  expect(overCreditLimit({ creditLimit: 100, receivable: 60 }, 41)).toBe(1);
  expect(overCreditLimit({ creditLimit: 100, receivable: 500 }, 0)).toBe(0);
  expect(overCreditLimit({ creditLimit: 0, receivable: 0 }, 5)).toBe(5);
  expect(overCreditLimit({ creditLimit: null, receivable: 500 }, 500)).toBe(0);
});

test("the tenders offered are round amounts above the total, at the scale of its currency", () => {
  expect(likelyTenders(15_52, "EUR")).toEqual([16_00, 20_00, 50_00, 100_00]);
  expect(likelyTenders(45, "EUR")).toEqual([1_00, 5_00, 10_00, 20_00]);
  expect(likelyTenders(37_500_00, "IDR")).toEqual([38_000_00, 40_000_00, 50_000_00, 100_000_00]);
  expect(likelyTenders(1_280, "JPY")).toEqual([1_300, 1_500, 2_000, 5_000]);
});
