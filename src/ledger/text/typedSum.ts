import { fromDecimal } from "../money/decimal";
import { LARGEST, roundedQuotient } from "../money/units";
import { refuse } from "../refusal";
import { tidyNumber, typedDecimal, type DecimalSign } from "./typedNumber";

const LONGEST_SUM = 400;

/** An x counts only between digits, since currency codes have one too. */
const TIMES = /[×*]|(?<=\d ?)x(?= ?[.,٫]?\d)/i;

/** Whether the text adds or multiplies. There is no subtracting: some write 12-50 for 12.50. */
export function isSum(typed: string): boolean {
  const text = tidyNumber(typed);
  return /\d\D*\+/.test(text) || TIMES.test(text);
}

/** Rounded once, with halves away from zero, as a line's quantity times its price is. */
function productOf(decimals: string[], digits: number): bigint {
  const product = decimals.reduce(
    (all, decimal) => all * BigInt(decimal.replace(".", "")),
    10n ** BigInt(digits),
  );
  const scale =
    10n ** BigInt(decimals.reduce((all, decimal) => all + (decimal.split(".")[1]?.length ?? 0), 0));
  return roundedQuotient(product, scale);
}

/** Reads an amount such as "4,50", "120+85+45" or "3×12.50+2" as whole units with `digits` decimals. */
export function parseTypedSum(typed: string, digits: number, decimalSign: DecimalSign): number {
  if (typed.length > LONGEST_SUM) refuse("textTooLong", { limit: LONGEST_SUM });
  const terms = isSum(typed) ? tidyNumber(typed).split("+") : [typed];
  const sum = terms.reduce((all, term) => {
    const factors = term.split(TIMES).map((factor) => typedDecimal(factor, decimalSign));
    return (
      all + (factors.length > 1 ? productOf(factors, digits) : BigInt(fromDecimal(factors.join(), digits)))
    );
  }, 0n);
  return sum > LARGEST || sum < -LARGEST ? refuse("tooLarge") : Number(sum);
}
