import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Currency } from "@/ledger/money/currency";
import type { Outcome } from "@/ledger/payments/preview";
import { Amount, Detail } from "@/shared/components";

/** Where the contact will stand, above the save button. */
export function OutcomeLines({
  unpaid,
  credit,
  held,
  currency,
}: Omit<Outcome, "left"> & { currency: Currency }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Detail
        label={t(credit > 0 ? "payments.creditAfter" : "payments.stillOwed")}
        value={
          <Amount value={credit || unpaid} currency={currency} color={unpaid > 0 ? "text" : "success"} />
        }
      />
      {held > 0 && (
        <Detail label={t("collections.held")} value={<Amount value={held} currency={currency} />} />
      )}
    </>
  );
}
