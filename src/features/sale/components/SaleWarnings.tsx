import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { overCreditLimit } from "@/ledger/contacts/creditLimit";
import type { Money } from "@/ledger/money/units";
import { paidFromCredit, type Customer } from "@/ledger/till/counter";
import { Banner } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import { useSale } from "../hooks/useSale";
import type { Till } from "../till";

/** Above the way of paying. Only a failed read stops the sale. */
export function SaleWarnings({ till }: { till: Till }): ReactElement | null {
  const { t } = useTranslation();
  const { cart, priced, unpaid, fromCredit } = useSale();
  const { counter, warehouse, set } = till;
  const { customer } = counter;
  const gone = (["contactId", "warehouseId"] as const).filter((choice) =>
    choice === "contactId"
      ? cart.contactId !== null && counter.askedFor === cart.contactId && !customer
      : cart.warehouseId !== null && cart.warehouseId !== warehouse?.id,
  );
  const speaksOfCredit = customer && (fromCredit > 0 || overCreditLimit(customer, unpaid) > 0);
  if (!priced.retry && gone.length === 0 && !speaksOfCredit) return null;
  return (
    <View style={styles.warnings}>
      {priced.retry && (
        <Banner
          kind="error"
          message={t("shell.loadFailed")}
          action={{ label: t("common.retry"), onPress: priced.retry }}
        />
      )}
      {gone.map((choice) => (
        <Banner
          key={choice}
          kind="warning"
          message={t(`sale.gone.${choice}`)}
          action={{ label: t("shell.dismiss"), onPress: () => set({ [choice]: null }) }}
        />
      ))}
      {customer && <CreditNotice customer={customer} unpaid={unpaid} />}
    </View>
  );
}

/** What leaving this much unpaid means for a customer: their credit pays for it, or it passes their limit. */
export function CreditNotice({
  customer,
  unpaid,
}: {
  customer: Customer;
  unpaid: Money;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, currency, creditLimit } = customer;
  const over = overCreditLimit(customer, unpaid);
  const fromCredit = paidFromCredit(customer, unpaid);
  if (over > 0) {
    const limit = format.money(creditLimit ?? 0, currency);
    return (
      <Banner
        kind="warning"
        message={t("sale.pastLimit", { name, amount: format.money(over, currency), limit })}
      />
    );
  }
  if (fromCredit === 0) return null;
  return <Banner message={t("sale.fromCredit", { name, amount: format.money(fromCredit, currency) })} />;
}

const styles = StyleSheet.create({ warnings: { gap: space.xs, paddingTop: space.xs } });
