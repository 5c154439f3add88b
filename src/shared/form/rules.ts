import { z } from "zod";
import { checkDate, type IsoDate } from "@/ledger/dates/calendar";
import { checkPrice, type UnitPrice } from "@/ledger/money/unitPrice";
import { checkNotNegative, checkPercent, checkPositive, checkSigned } from "@/ledger/money/units";
import { Refusal, refuse } from "@/ledger/refusal";
import { optionalText } from "@/ledger/text/fields";
import { errorMessage } from "../i18n/errorMessage";
import { i18n } from "../i18n/translator";

type Check<Input, Output> = (value: Input, field: string) => Output;
type Rule<Input, Output> = z.ZodType<Output, Input>;

const RANGES = {
  positive: checkPositive,
  notNegative: checkNotNegative,
  signed: checkSigned,
  notZero: (value: number, field: string): number => checkSigned(value, field) || refuse("mustNotBeZero"),
};
type Range = keyof typeof RANGES;

/** Makes a field's rule of one of the ledger's own checks, so that the form and the ledger cannot disagree. */
function checkedBy<Input, Output>(check: Check<Input, Output>): Rule<Input, Output> {
  return z.transform((value: Input, context) => {
    try {
      return check(value, "");
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      context.addIssue(errorMessage(i18n.t, error));
      return z.NEVER;
    }
  });
}

function required<Value>(emptyKey: "form.required" | "form.chooseOne"): Rule<Value | null, Value> {
  return z.custom<Value>((value) => value !== null && value !== undefined, { error: () => i18n.t(emptyKey) });
}

const requiredNumber = (check: Check<number, number>): Rule<number | null, number> =>
  required<number>("form.required").pipe(checkedBy(check));

/** Parts for a form's `z.object`. An empty number, date or choice is null, and empty text is "". */
export const rules = {
  /** Trimmed and not empty. `limit` is by default a name's. */
  text: (limit?: number): Rule<string, string> =>
    checkedBy((text: string, field) => optionalText(text, field, limit)).pipe(
      required<string>("form.required"),
    ),
  /** Trimmed, and null when empty. */
  optionalText: (limit?: number): Rule<string, string | null> =>
    checkedBy((text: string, field) => optionalText(text, field, limit)),
  money: (range: Range = "notNegative"): Rule<number | null, number> => requiredNumber(RANGES[range]),
  price: (): Rule<UnitPrice | null, UnitPrice> =>
    required<UnitPrice>("form.required").pipe(checkedBy(checkPrice)),
  quantity: (range: Range = "positive"): Rule<number | null, number> => requiredNumber(RANGES[range]),
  percent: (): Rule<number | null, number> => requiredNumber(checkPercent),
  integer: (min: number, max: number): Rule<number | null, number> =>
    required<number>("form.required").refine((value) => value >= min && value <= max, {
      error: () => i18n.t("form.between", { min, max }),
    }),
  date: (): Rule<IsoDate | null, IsoDate> => required<IsoDate>("form.chooseOne").pipe(checkedBy(checkDate)),
  /** Something picked from a list: an id by default. */
  choice: <Value = number>(): Rule<Value | null, Value> => required<Value>("form.chooseOne"),
  checkedBy,
};
