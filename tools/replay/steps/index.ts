import { backupRestore } from "../backupRestore";
import type { Steps } from "../step";
import { DOCUMENT_STEPS } from "./documents";
import { MONEY_STEPS } from "./money";
import { RECORD_STEPS } from "./records";
import { STOCK_STEPS } from "./stock";

export const STEPS: Steps = {
  ...RECORD_STEPS,
  ...DOCUMENT_STEPS,
  ...MONEY_STEPS,
  ...STOCK_STEPS,
  "backup-restore": backupRestore,
};
