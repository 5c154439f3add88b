import type { GestureResponderEvent } from "react-native";
import { coverSpot } from "./coverSpot";

/** From one lift of the finger to the next. Nobody reads what has appeared and answers it sooner. */
const DOUBLE_TAP_MS = 500;
/** On a slow phone the first tap's result comes late, and a second tap waits this long after it. */
const JUST_APPEARED_MS = 300;
/** What changes later than this is no longer the tap's doing. */
const SLOWEST_RESULT_MS = 5000;
/** How far the second tap strays from the first, either way. */
const REACH = 30;

interface Tap {
  x: number;
  y: number;
  /** By the touch's own clock, since a slow phone may hear of it much later. */
  at: number;
  repeatable: boolean;
}

/** Its other two times are by the app's clock. */
let last: (Tap & { heardAt: number; heldUntil: number }) | undefined;
let fingerIsDown = false;
let lastOutsideAt = -Infinity;

/** A keyboard or a screen reader presses without a place. */
function tapOf(event: GestureResponderEvent | undefined, repeatable: boolean): Tap | undefined {
  if (!event?.nativeEvent) return undefined;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  if (!pageX && !pageY) return undefined;
  return { x: pageX, y: pageY, at: timestamp ?? event.timeStamp, repeatable };
}

function isSecond(tap: Tap): boolean {
  if (!last || (tap.repeatable && last.repeatable)) return false;
  const isNear = Math.abs(tap.x - last.x) < REACH && Math.abs(tap.y - last.y) < REACH;
  return isNear && (tap.at - last.at < DOUBLE_TAP_MS || performance.now() < last.heldUntil);
}

/** Keeps further taps from the last tap's spot. */
function hold(ms: number): void {
  const until = performance.now() + ms;
  if (!last || last.repeatable || until <= last.heldUntil) return;
  last.heldUntil = until;
  coverSpot(last, REACH, ms);
}

/**
 * Whether a tap counts. The second of a double tap does not, whatever has come under the finger meanwhile,
 * unless both fall on `repeatable` controls.
 */
export function takesTap(event: GestureResponderEvent | undefined, repeatable = false): boolean {
  fingerIsDown = false;
  const tap = tapOf(event, repeatable);
  if (!tap) return true;
  if (isSecond(tap) || performance.now() - lastOutsideAt < DOUBLE_TAP_MS) return false;
  last = { ...tap, heardAt: performance.now(), heldUntil: 0 };
  hold(DOUBLE_TAP_MS);
  return true;
}

/** A control has come, gone or changed its meaning. That does not spoil a tap which is already under way. */
export function noteChange(): void {
  if (last && !fingerIsDown && performance.now() - last.heardAt < SLOWEST_RESULT_MS) hold(JUST_APPEARED_MS);
}

/** For `onStartShouldSetResponderCapture`, where it claims no touch. */
export function noteFingerDown(): false {
  fingerIsDown = true;
  return false;
}

/** For a first tap that the phone took itself, on its keyboard or in its dialog, at a place that it keeps secret. */
export function noteOutsideTap(): void {
  lastOutsideAt = performance.now();
}
