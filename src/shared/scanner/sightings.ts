import { barcodeKey } from "@/ledger/text/barcode";

/** A camera reports a code several times a second, and misses a frame or two while it focuses. */
const OUT_OF_VIEW_MS = 1500;

/** Gives a function that says whether a code has just come into view, so that one held there counts once. */
export function watchSightings(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    const key = barcodeKey(code);
    const before = lastSeen.get(key) ?? -Infinity;
    lastSeen.set(key, now);
    return now - before > OUT_OF_VIEW_MS;
  };
}
