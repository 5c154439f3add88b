import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { accountPayments } from "@/ledger/accounts/payments";
import type { Account } from "@/ledger/accounts/model";
import type { Period } from "@/ledger/dates/calendar";
import { currencyDigits } from "@/ledger/money/currency";
import { toDecimal } from "@/ledger/money/decimal";
import type { Money } from "@/ledger/money/units";
import { Banner, Rows, Section } from "@/shared/components";
import { useLedgerPages } from "@/shared/data";
import { PaymentRow } from "./PaymentRow";

const MOST_SUSPECTS = 5;

interface WhereToLookProps {
  account: Account;
  period: Period;
  difference: Money;
}

/** A difference is most often a payment that is missing, or one of just that amount that should not be there. */
export function WhereToLook({ account, period, difference }: WhereToLookProps): ReactElement {
  const { t } = useTranslation();
  const amount = Math.abs(difference);
  const text = toDecimal(amount, currencyDigits(account.currency));
  const found = useLedgerPages(accountPayments, {
    accountId: account.id,
    to: period.to,
    search: { text, from: period.from, labels: {}, decimalSign: "." },
  });
  const suspects = (found.data ?? [])
    .filter(({ kind, effect }) => kind !== "difference" && effect === -difference)
    .slice(0, MOST_SUSPECTS);
  const missing = {
    accountId: account.id,
    direction: difference < 0 ? "out" : "in",
    amount,
    date: period.to,
  };
  return (
    <>
      <Banner
        kind="warning"
        message={t("accounts.count.willRecord")}
        action={{
          label: t("accounts.count.addMissing"),
          onPress: () => router.navigate({ pathname: "/accounts/entry", params: missing }),
        }}
      />
      {suspects.length > 0 && (
        <Section title={t("accounts.count.sameAmount")}>
          <Rows>
            {suspects.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}
