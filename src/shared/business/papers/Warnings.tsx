import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import type { NamedShortage } from "@/ledger/stock/shortages";
import { Banner } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";

interface StockWarningProps {
  short: readonly NamedShortage[];
  action?: { label: string; onPress: () => void };
}

export function StockWarning({ short, action }: StockWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = short;
  if (!first) return null;
  const values = { name: first.name, qty: format.qty(-first.after), count: short.length - 1 };
  return (
    <Banner
      kind="warning"
      action={action}
      message={values.count > 0 ? t("documents.belowZeroMany", values) : t("documents.belowZero", values)}
    />
  );
}

interface LimitWarningProps {
  name: string;
  /** How far past their credit limit. */
  over: Money;
  currency: Currency;
}

export function LimitWarning({ name, over, currency }: LimitWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const amount = useFormat().money(over, currency);
  return over > 0 ? (
    <Banner kind="warning" message={t("documents.view.overLimit", { name, amount })} />
  ) : null;
}
