import { isDamage, isDiskFull } from "@/database/faults";
import { NewerDatabaseError } from "@/database/open";

export type Trouble = "newer" | "elsewhere" | "diskFull" | "damaged" | "unknown";

/** How a browser says that another tab holds the file. */
const HELD_ELSEWHERE = /NoModificationAllowedError|Access Handle/i;

/** Why books could not be opened, copied or switched. */
export function troubleOf(error: unknown): Trouble {
  if (error instanceof NewerDatabaseError) return "newer";
  if (HELD_ELSEWHERE.test(String(error))) return "elsewhere";
  if (isDiskFull(error)) return "diskFull";
  return isDamage(error) ? "damaged" : "unknown";
}
