import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { currencyDigits, type Currency } from "@/ledger/money/currency";
import type { Percent } from "@/ledger/money/units";
import type { PriceRule, Rounding } from "@/ledger/prices/rules";
import { Inline, Segmented } from "@/shared/components";
import { PercentInput, Select } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";

export interface TypedRule extends Omit<PriceRule, "percent"> {
  percent: Percent | null;
}

/** In minor units. The large ones are for currencies in which a loaf costs thousands. */
const STEPS = [5, 10, 50, 100, 500, 1000, 5000, 10_000, 50_000, 100_000];

function roundingsOf(currency: Currency): (Rounding | null)[] {
  const whole = 10 ** currencyDigits(currency);
  return [null, { step: Math.max(whole, 10), justUnder: true }, ...STEPS.map((step) => ({ step }))];
}

interface RuleFieldsProps {
  rule: TypedRule;
  currency: Currency;
  error: string | undefined;
  onChange: (rule: TypedRule) => void;
}

export function RuleFields({ rule, currency, error, onChange }: RuleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const roundings = roundingsOf(currency);

  function nameOf(rounding: Rounding | null): string {
    if (!rounding) return t("prices.change.noRounding");
    return rounding.justUnder
      ? t("prices.change.endingIn", { amount: format.amount(rounding.step - 1, currency) })
      : t("prices.change.nearest", { amount: format.amount(rounding.step, currency) });
  }

  return (
    <>
      <Segmented<PriceRule["by"]>
        label={t("prices.change.how")}
        options={(["rise", "cut", "margin"] as const).map((value) => ({
          value,
          label: t(`prices.change.by.${value}`),
        }))}
        value={rule.by}
        onChange={(by) => onChange({ ...rule, by })}
      />
      <Inline>
        <PercentInput
          label={t(`prices.change.percent.${rule.by}`)}
          value={rule.percent}
          error={error}
          onChange={(percent) => onChange({ ...rule, percent })}
        />
        <Select
          label={t("lines.rounding")}
          options={roundings.map((rounding, value) => ({ value, label: nameOf(rounding) }))}
          value={Math.max(
            0,
            roundings.findIndex((each) => each && nameOf(each) === nameOf(rule.rounding ?? null)),
          )}
          onChange={(at) => onChange({ ...rule, rounding: roundings[at] })}
        />
      </Inline>
    </>
  );
}
