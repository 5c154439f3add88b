import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Refusal } from "@/ledger/refusal";
import { parseTypedNumber, type DecimalSign } from "@/ledger/text/typedNumber";
import { fieldText, type NumberShape } from "../format/fieldText";
import { errorMessage } from "../i18n/errorMessage";
import { phoneDecimalSign } from "../i18n/phone";

interface Typing {
  text: string;
  digits: number;
  /** Null when the text is empty or cannot be read. */
  units: number | null;
  refusal?: Refusal;
  /** The owner has left the field. */
  finished?: boolean;
}

export interface TypedNumber {
  text: string;
  /** Why the text cannot be read. */
  problem: string | undefined;
  finished: boolean;
  type: (text: string) => void;
  finish: () => void;
}

function read(text: string, digits: number, sign: DecimalSign): Typing {
  try {
    return { text, digits, units: text.trim() ? parseTypedNumber(text, digits, sign) : null };
  } catch (error) {
    if (error instanceof Refusal) return { text, digits, units: null, refusal: error };
    throw error;
  }
}

/** Keeps the text of a number while it is typed, and hands its owner whole units. */
export function useTypedNumber(
  value: number | null,
  onChange: (value: number | null) => void,
  shape: NumberShape,
): TypedNumber {
  const { t } = useTranslation();
  const [sign] = useState(phoneDecimalSign);
  const [typing, setTyping] = useState<Typing | null>(null);
  const { digits } = shape;
  const [last, setLast] = useState({ value, digits });

  if (value !== last.value || digits !== last.digits) setLast({ value, digits });
  if (value !== last.value) {
    // A value set from outside replaces the text. An owner that stores 0 for "empty" has not set one.
    if (typing && value !== typing.units && value !== (typing.units ?? 0)) setTyping(null);
  } else if (typing && typing.digits !== digits) {
    // 12.50 typed as euros is not 1250 yen: when the currency changes, the text is read again.
    setTyping({ ...read(typing.text, digits, sign), finished: true });
  } else if (!typing && value !== null && digits !== last.digits) {
    // So is an amount that the form started with.
    const text = fieldText(value, { ...shape, digits: last.digits }, sign);
    setTyping({ ...read(text, digits, sign), finished: true });
  }
  const reportReading = useEffectEvent(() => typing && onChange(typing.units));
  useEffect(() => void reportReading(), [digits]);

  function type(text: string): void {
    const next = read(text, digits, sign);
    setTyping(next);
    onChange(next.units);
  }

  function problemOf(refusal: Refusal): string {
    if (refusal.code !== "tooManyDecimals") return errorMessage(t, refusal);
    return digits === 0 ? t("form.wholeNumber") : t("form.mostDecimals", { digits });
  }

  const understood = value === null ? "" : fieldText(value, shape, sign);
  return {
    text: typing && (typing.refusal || !typing.finished) ? typing.text : understood,
    problem: typing?.refusal && problemOf(typing.refusal),
    finished: typing?.finished ?? false,
    type,
    finish: () =>
      setTyping((was) => was && { ...was, text: was.refusal ? was.text : understood, finished: true }),
  };
}
