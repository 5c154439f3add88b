import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Currency } from "@/ledger/money/currency";
import { inBaseCurrency, rateFor, type ExchangeRate } from "@/ledger/money/exchangeRate";
import type { Money } from "@/ledger/money/units";
import { attempted, Refusal } from "@/ledger/refusal";
import { Field, Inline } from "@/shared/components";
import { useShop } from "@/shared/data";
import { ExchangeRateInput, MoneyInput } from "@/shared/form";

interface RateInputProps {
  /** The purchase's own, and the total in it. */
  currency: Currency;
  total: Money;
  value: ExchangeRate | null;
  onChange: (rate: ExchangeRate | null) => void;
  error?: string;
}

/** A purchase's rate, typed as it is or as what the bill came to. Each field fills in the other. */
export function RateInput({ currency, total, value, onChange, error }: RateInputProps): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useShop();
  const exchange = { currency, baseCurrency };
  // A rate has only 9 decimals, so what was typed is not worked out from it again while it still applies.
  const [typed, setTyped] = useState<{ inBase: Money | null; total: Money; rate: ExchangeRate | null }>();
  const worked = attempted(() => inBaseCurrency(total, { ...exchange, rate: value }));

  function takeAmount(inBase: Money | null): void {
    const rate = inBase && inBase > 0 ? rateFor(total, inBase, exchange) : null;
    setTyped({ inBase, total, rate });
    onChange(rate);
  }

  return (
    <Field label="" hint={t("stock.rate.hint", { currency: baseCurrency })} error={error}>
      <Inline>
        <ExchangeRateInput
          label={t("stock.rate.label", { currency })}
          currency={baseCurrency}
          value={value}
          onChange={onChange}
        />
        {total > 0 && (
          <MoneyInput
            label={t("stock.rate.inBase")}
            currency={baseCurrency}
            value={
              typed?.total === total && typed.rate === value
                ? typed.inBase
                : worked instanceof Refusal
                  ? null
                  : worked
            }
            onChange={takeAmount}
          />
        )}
      </Inline>
    </Field>
  );
}
