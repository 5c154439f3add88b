// The real wholesaler's year is not in this repository. Its tests run where SCENARIOS_DIR names its folder.
import { execFileSync } from "node:child_process";
import { join } from "node:path";

const SCENARIOS_DIR = process.env.SCENARIOS_DIR;
const REAL_YEAR_BACKUP = process.env.REAL_YEAR_BACKUP;

export const REAL_YEAR = SCENARIOS_DIR && join(SCENARIOS_DIR, "real-wholesaler-year");
export const LAST_DAY = "2011-12-09";

/** The backup that REAL_YEAR_BACKUP names. Without one the year is replayed into `folder`, which takes minutes. */
export function realYearBackup(folder: string): string {
  if (REAL_YEAR_BACKUP) return REAL_YEAR_BACKUP;
  const backup = join(folder, "wholesaler.json");
  const replay = ["--import", "tsx", "tools/replay/main.ts", `${REAL_YEAR}.jsonl.gz`, "--backup", backup];
  execFileSync(process.execPath, replay, { stdio: ["ignore", "ignore", "inherit"] });
  return backup;
}
