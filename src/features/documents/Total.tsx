import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import { Amount, Detail } from "@/shared/components";

/** Stands above a screen's main button. */
export function Total({ value, currency }: { value: Money; currency: Currency }): ReactElement {
  const { t } = useTranslation();
  return (
    <Detail
      strong
      label={t("common.total")}
      value={<Amount variant="figure" value={value} currency={currency} />}
    />
  );
}
