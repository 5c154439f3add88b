import type { TFunction } from "i18next";
import { Refusal } from "@/ledger/refusal";

const DISK_FULL = /SQLITE_FULL|disk is full|ENOSPC|no space left|out of space|QuotaExceeded/i;

/** What to tell the owner about a save that failed. A refusal code without a message fails the type check. */
export function errorMessage(t: TFunction, error: unknown): string {
  if (error instanceof Refusal) return t(`refusals.${error.code}`, error.details);
  return t(DISK_FULL.test(String(error)) ? "form.diskFull" : "form.saveFailed");
}
