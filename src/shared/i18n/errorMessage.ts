import type { TFunction } from "i18next";
import { isDamage, isDiskFull } from "@/database/faults";
import { Refusal } from "@/ledger/refusal";

/** What to tell the owner about a save that failed. A refusal code without a message fails the type check. */
export function errorMessage(t: TFunction, error: unknown): string {
  if (error instanceof Refusal) return t(`refusals.${error.code}`, error.details);
  if (isDamage(error)) return t("safety.damagedInUse");
  return t(isDiskFull(error) ? "form.diskFull" : "form.saveFailed");
}
