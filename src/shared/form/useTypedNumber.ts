import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Refusal } from "@/ledger/refusal";
import { isSum } from "@/ledger/text/typedSum";
import { useFormat } from "../format/useFormat";
import { errorMessage } from "../i18n/errorMessage";
import { phoneDecimalSign } from "../i18n/phone";
import type { NumberKind } from "./numberKinds";
import { fieldText, readField, type Reading } from "./reading";

interface Typing<Value> extends Reading<Value> {
  text: string;
  /** The owner has left the field. */
  finished?: boolean;
  /** The field wrote this text itself, so it has one meaning. */
  rewritten?: boolean;
}

export interface TypedNumber {
  text: string;
  /** Why the text cannot be read. */
  problem: string | undefined;
  /** The meanings to choose from, of a text such as 1,250. */
  choices: { label: string; choose: () => void }[] | undefined;
  /** What a sum that is being typed comes to. */
  result: string | undefined;
  finished: boolean;
  type: (text: string) => void;
  flipSign: () => void;
  finish: () => void;
}

/** Keeps the text of a number while it is typed, and hands its owner the value. */
export function useTypedNumber<Value>(
  value: Value | null,
  onChange: (value: Value | null) => void,
  kind: NumberKind<Value>,
): TypedNumber {
  const { t } = useTranslation();
  const { decimalSign: sign } = useFormat();
  const [keypadSign] = useState(phoneDecimalSign);
  const [typing, setTyping] = useState<Typing<Value> | null>(null);
  const { digits } = kind;
  const [last, setLast] = useState({ value, kind });

  const read = (text: string, rewritten?: boolean): Typing<Value> => ({
    ...readField(text, kind, sign, rewritten ? sign : keypadSign),
    text,
    rewritten,
  });

  if (value !== last.value || digits !== last.kind.digits) setLast({ value, kind });
  if (value !== last.value) {
    // A value set from outside replaces the text. An owner that stores 0 for "empty" has not set one.
    if (typing && value !== typing.value && value !== (typing.value ?? 0)) setTyping(null);
  } else if (digits !== last.kind.digits) {
    // 12.50 typed as euros is not 1250 yen: when the currency changes, the text is read again.
    if (typing) setTyping({ ...read(typing.text, typing.rewritten), finished: true });
    else if (value !== null) setTyping({ ...read(fieldText(value, last.kind, sign), true), finished: true });
  }
  const reportReading = useEffectEvent(() => typing && onChange(typing.value));
  useEffect(() => void reportReading(), [digits]);

  function take(next: Typing<Value>): void {
    setTyping(next);
    onChange(next.value);
  }

  function problemOf(refusal: Refusal): string {
    if (refusal.code !== "tooManyDecimals") return errorMessage(t, refusal);
    return digits === 0 ? t("form.wholeNumber") : t("form.mostDecimals", { digits });
  }

  const understood = value === null ? "" : fieldText(value, kind, sign);
  const isUnread = !!(typing?.refusal ?? typing?.choices);
  const showsTyping = !!typing && (isUnread || !typing.finished);
  const text = showsTyping ? typing.text : understood;
  const result = showsTyping && !isUnread && isSum(text) ? understood : undefined;

  function flipSign(): void {
    const whole = result ?? text;
    const flipped = whole.startsWith("-") ? whole.slice(1) : `-${whole}`;
    take(read(flipped, !showsTyping || !!result || typing.rewritten));
  }

  return {
    text,
    problem: typing?.choices ? t("form.whichNumber") : typing?.refusal && problemOf(typing.refusal),
    choices: typing?.choices?.map((choice) => {
      const label = fieldText(choice, kind, sign);
      return { label, choose: () => take({ ...read(label, true), finished: true }) };
    }),
    result,
    finished: typing?.finished ?? false,
    type: (typed) => take(read(typed)),
    flipSign,
    finish: () =>
      setTyping((was) => {
        if (!was) return null;
        const kept = was.refusal || was.choices ? was : { ...was, text: understood, rewritten: true };
        return { ...kept, finished: true };
      }),
  };
}
