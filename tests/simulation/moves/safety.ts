import { repairTotals } from "@/ledger/audit/audit";
import { markBackedUp } from "@/ledger/backup/write";
import { move } from "./move";

export const SAFETY = [
  move(repairTotals, 1, () => undefined),
  move(markBackedUp, 1, (w) => ({ takenOn: w.book.today, moment: 0 })),
];
