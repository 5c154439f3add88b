import type { Book } from "../book";
import { partOf, type Progress } from "../progress";
import { audit, type Finding } from "./audit";
import { nameRecords, type NamedRecord } from "./names";
import { isSoundFile } from "./soundFile";

export const SUBJECTS = ["documents", "debts", "accounts", "stock"] as const;
type Subject = (typeof SUBJECTS)[number];

/** Under which heading the owner is told of each check. */
const SUBJECT_OF: Record<Finding["check"], Subject> = {
  references: "documents",
  lineAmounts: "documents",
  takenLines: "documents",
  chains: "documents",
  documentTotals: "documents",
  documentNumbers: "documents",
  convertedDocuments: "documents",
  productSales: "documents",
  tradeDays: "documents",
  documentEntries: "debts",
  entryCurrencies: "debts",
  allocations: "debts",
  creditBesideDebt: "debts",
  openAmounts: "debts",
  contactBalances: "debts",
  receivablesTrend: "debts",
  paymentEntries: "accounts",
  moneyTransfers: "accounts",
  accountBalances: "accounts",
  accountDays: "accounts",
  documentStock: "stock",
  stockTransfers: "stock",
  stockLevels: "stock",
  productDays: "stock",
  averageCosts: "stock",
  lineCosts: "stock",
  stockLosses: "stock",
};

export type CheckResult =
  | { verdict: "damaged" }
  | {
      verdict: "sound" | "repairable" | "unrepairable";
      faults: Record<Subject, number>;
      records: NamedRecord[];
    };

/** Checks the file itself, and then the books in it. */
export function checkBooks({ database }: Book, report: Progress): Promise<CheckResult> {
  return database.read(async (sql): Promise<CheckResult> => {
    if (!(await isSoundFile(sql, partOf(report, 0, 0.35)))) return { verdict: "damaged" };
    const findings = await audit(sql, partOf(report, 0.35, 1));
    const faults = { documents: 0, debts: 0, accounts: 0, stock: 0 };
    for (const { check, count } of findings) faults[SUBJECT_OF[check]] += count;
    const records = await nameRecords(sql, findings);
    if (findings.length === 0) return { verdict: "sound", faults, records };
    // A wrong total can make history look wrong too, so a repair comes first.
    return {
      verdict: findings.some(({ repairable }) => repairable) ? "repairable" : "unrepairable",
      faults,
      records,
    };
  });
}
