import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Refusal } from "@/ledger/refusal";
import { useFormat } from "../format/useFormat";
import { errorMessage } from "../i18n/errorMessage";
import { afterKey, readKeyed, type Key } from "./keyed";

export interface Reading {
  /** Null while the text is empty or cannot be read. */
  value: number | null;
  problem: string | undefined;
}

export interface Keyed {
  text: string;
  /** As whole units with this many decimals. */
  read: (digits: number) => Reading;
  press: (key: Key) => void;
  type: (text: string) => void;
  /** Shows a plain decimal such as "12.50", which the next digit replaces. */
  offer: (decimal: string) => void;
}

/** The text of a keypad. `start` is offered at first. */
export function useKeyed(start: string = ""): Keyed {
  const { t } = useTranslation();
  const { decimalSign: sign } = useFormat();
  const [{ text }, setShown] = useState({ text: start.replace(".", sign), offered: true });

  function read(digits: number): Reading {
    const value = readKeyed(text, digits, sign);
    if (!(value instanceof Refusal)) return { value, problem: undefined };
    if (value.code !== "tooManyDecimals") return { value: null, problem: errorMessage(t, value) };
    return { value: null, problem: digits ? t("form.mostDecimals", { digits }) : t("form.wholeNumber") };
  }

  return {
    text,
    read,
    press: (key) =>
      setShown((last) => {
        const startsAfresh = last.offered && /\d|point/.test(key);
        return { text: afterKey(startsAfresh ? "" : last.text, key, sign), offered: false };
      }),
    type: (typed) => setShown({ text: typed, offered: false }),
    offer: (decimal) => setShown({ text: decimal.replace(".", sign), offered: true }),
  };
}
