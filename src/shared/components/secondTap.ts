import type { GestureResponderEvent } from "react-native";
import { coverSpot } from "./coverSpot";

/** From one lift of the finger to the next. Nobody reads what has appeared and answers it sooner. */
const DOUBLE_TAP_MS = 500;
/** How far the second tap strays from the first, either way. */
const REACH = 30;

interface Tap {
  x: number;
  y: number;
  /** By the touch's own clock, since a slow phone may hear of it much later. */
  at: number;
  repeatable: boolean;
}

let last: Tap | undefined;
let lastOutsideAt = -Infinity;

/** A keyboard or a screen reader presses without a place. */
function tapOf(event: GestureResponderEvent | undefined, repeatable: boolean): Tap | undefined {
  if (!event?.nativeEvent) return undefined;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  if (!pageX && !pageY) return undefined;
  return { x: pageX, y: pageY, at: timestamp ?? event.timeStamp, repeatable };
}

const follows = (tap: Tap, first: Tap): boolean =>
  tap.at - first.at < DOUBLE_TAP_MS && Math.abs(tap.x - first.x) < REACH && Math.abs(tap.y - first.y) < REACH;

/**
 * Whether a tap counts. The second of a double tap does not, whatever has come under the finger meanwhile,
 * unless both fall on `repeatable` controls.
 */
export function takesTap(event: GestureResponderEvent | undefined, repeatable = false): boolean {
  const tap = tapOf(event, repeatable);
  if (!tap) return true;
  if (performance.now() - lastOutsideAt < DOUBLE_TAP_MS) return false;
  if (last && follows(tap, last) && !(repeatable && last.repeatable)) return false;
  last = tap;
  if (!repeatable) coverSpot(tap, REACH, DOUBLE_TAP_MS);
  return true;
}

/** For a first tap that the phone took itself, on its keyboard or in its dialog, at a place that it keeps secret. */
export function noteOutsideTap(): void {
  lastOutsideAt = performance.now();
}
