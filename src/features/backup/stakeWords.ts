import type { TFunction } from "i18next";
import { holdsWork, type Replacing, type Stake } from "@/ledger/backup/unsavedWork";
import type { Format } from "@/shared/format/createFormat";

/** Names the work that is in no backup. Empty when there is none. */
export function workIn(t: TFunction, format: Format, stake: Stake | null): string {
  if (!stake || !holdsWork(stake)) return "";
  const { name, since, documents, payments, lastNumber } = stake;
  if (name === null || since === null) return t("backup.stake.unreadable");
  return lines(
    t("backup.stake.work", { name, date: format.date(since) }),
    documents > 0 && t("backup.stake.documents", { number: format.count(documents) }),
    payments > 0 && t("backup.stake.payments", { number: format.count(payments) }),
    !!lastNumber && t("backup.stake.lastNumber", { number: format.code(lastNumber) }),
  );
}

/** What becomes of each set of books, as paragraphs. Losing work is a question of its own. */
export function fateOfBooks(t: TFunction, format: Format, { inUse, earlier, keeps }: Replacing): string[] {
  if (keeps === "inUse") return [lines(t("backup.stake.inUseStays"), workIn(t, format, inUse))];
  return [
    ...(inUse ? [t("backup.stake.inUseGoes")] : []),
    ...(earlier ? [lines(t("backup.stake.earlierStay"), workIn(t, format, earlier))] : []),
  ];
}

const lines = (...parts: (string | false)[]): string => parts.filter(Boolean).join("\n");
