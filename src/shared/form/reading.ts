import { Refusal } from "@/ledger/refusal";
import type { DecimalSign } from "@/ledger/text/typedNumber";
import type { NumberKind } from "./numberKinds";

export interface Reading<Value> {
  /** Null when the text is empty, cannot be read, or waits for a choice. */
  value: Value | null;
  refusal?: Refusal;
  /** What the text may mean, when the owner has to say. */
  choices?: Value[];
}

/** How a field shows a number: ungrouped, and with the decimal sign of the screen around it. */
export const fieldText = <Value>(value: Value, kind: NumberKind<Value>, sign: DecimalSign): string =>
  kind.write(value).replace(".", sign);

function readWith<Value>(text: string, kind: NumberKind<Value>, sign: DecimalSign): Reading<Value> {
  try {
    return { value: text.trim() ? kind.read(text, sign) : null };
  } catch (error) {
    if (error instanceof Refusal) return { value: null, refusal: error };
    throw error;
  }
}

/** Reads by the sign that the app shows. Where the keypad's sign would give another number, nothing is guessed. */
export function readField<Value>(
  text: string,
  kind: NumberKind<Value>,
  shown: DecimalSign,
  keypad: DecimalSign,
): Reading<Value> {
  const asShown = readWith(text, kind, shown);
  const asKeyed = keypad === shown ? asShown : readWith(text, kind, keypad);
  if (asKeyed.value === asShown.value) return asShown;
  return { value: null, choices: [asShown.value, asKeyed.value].filter((value) => value !== null) };
}
