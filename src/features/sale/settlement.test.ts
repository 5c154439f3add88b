import { expect, test } from "vitest";
import { overCreditLimit } from "@/ledger/contacts/creditLimit";
import { CART, type Cart } from "@/store/cart";
import { accountsFor, likelyTenders, settlementOf, splitInto } from "./settlement";

const euros = (amount: number) => ({ amount, currency: "EUR" });

const ACCOUNTS = [
  { id: 1, name: "Cash", kind: "cash", currency: "EUR" },
  { id: 2, name: "Mobile", kind: "bank", currency: "EUR" },
  { id: 3, name: "Yen", kind: "cash", currency: "JPY" },
] as const;

const into = (...amounts: number[]) =>
  amounts.flatMap((amount, at) => (amount > 0 ? [{ accountId: at + 1, amount }] : []));
const split = (...amounts: number[]) => splitInto(into(...amounts), "EUR");

test.each<[Partial<Cart>, object]>([
  [{}, { tenders: into(10_00), change: 0, problem: undefined }],
  [{ tendered: euros(20_00) }, { tenders: into(10_00), change: 10_00, problem: undefined }],
  [{ tendered: euros(9_99) }, { change: 0, problem: "tenderedShort" }],
  [{ tendered: { amount: 5000, currency: "JPY" } }, { tendered: null, change: 0 }],
  [
    { tendered: euros(9_99), accountId: 2 },
    { tenders: into(0, 10_00), problem: undefined },
  ],
  [{ accountId: 3 }, { tenders: into(10_00) }],
  [
    { method: "credit", tendered: euros(20_00), paid: euros(1_00) },
    { tenders: [], unpaid: 10_00, change: 0 },
  ],
  [
    { method: "part", paid: euros(4_00) },
    { tenders: into(4_00), unpaid: 6_00, problem: undefined },
  ],
  [split(4_00, 6_00), { tenders: into(4_00, 6_00), unpaid: 0, problem: undefined }],
  [split(0, 6_00), { tenders: into(0, 6_00), unpaid: 4_00 }],
  [split(5_00, 6_00), { tenders: into(4_00, 6_00), change: 1_00 }],
  [split(5_00, 10_00), { problem: "paidAboveTotal" }],
  [split(0, 10_01), { problem: "paidAboveTotal" }],
  [{ method: "part", paid: euros(-1) }, { problem: "paidMissing" }],
  [{ method: "part" }, { problem: "paidMissing" }],
])("a sale of 10.00 with %j settles as %j", (changes, expected) => {
  const cart = { ...CART.blank, ...changes };
  expect(settlementOf(cart, 10_00, accountsFor(ACCOUNTS, "EUR", cart.accountId))).toMatchObject(expected);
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
