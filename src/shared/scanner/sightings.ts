import { keysOf } from "@/ledger/codes/gtin";

/** A camera reports a code several times a second, and misses a frame or two while it focuses. */
const OUT_OF_VIEW_MS = 1500;

/** Gives a function that says whether a code has just come into view, so that one held there counts once. */
export function watchSightings(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    // One box may show its number both as a barcode and in a GS1 code.
    const keys = keysOf(code);
    const before = Math.max(...keys.map((key) => lastSeen.get(key) ?? -Infinity));
    for (const key of keys) lastSeen.set(key, now);
    return now - before > OUT_OF_VIEW_MS;
  };
}
