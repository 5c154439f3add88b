import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { overCreditLimit } from "@/ledger/contacts/creditLimit";
import { Banner } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import type { Sale } from "../hooks/useSale";

/** With more lines than this, a line's own warning may be out of sight. */
const LINES_IN_SIGHT = 3;

/** Pinned above the cart. Only a failed read stops the sale. */
export function SaleWarnings({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { rows } = sale.priced;
  const short = rows.filter(({ notes }) => notes.some(({ kind }) => kind === "short")).length;
  return (
    <View style={styles.warnings}>
      {sale.retry && (
        <Banner
          kind="error"
          message={t("shell.loadFailed")}
          action={{ label: t("common.retry"), onPress: sale.retry }}
        />
      )}
      {sale.gone.map((choice) => (
        <Banner
          key={choice}
          kind="warning"
          message={t(`sale.gone.${choice}`)}
          action={{ label: t("shell.dismiss"), onPress: () => sale.set({ [choice]: null }) }}
        />
      ))}
      <LimitWarning sale={sale} />
      {short > 0 && rows.length > LINES_IN_SIGHT && (
        <Banner kind="warning" message={t("sale.short", { count: short })} />
      )}
    </View>
  );
}

export function LimitWarning({ sale }: { sale: Sale }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { customer, currency, onCredit } = sale;
  const over = customer ? overCreditLimit(customer, onCredit) : 0;
  if (!customer || over === 0) return null;
  const limit = format.money(customer.creditLimit ?? 0, currency);
  return (
    <Banner
      kind="warning"
      message={t("sale.pastLimit", { name: customer.name, amount: format.money(over, currency), limit })}
    />
  );
}

const styles = StyleSheet.create({
  warnings: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.xs },
});
