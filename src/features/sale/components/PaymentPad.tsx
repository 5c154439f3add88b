import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Amount, Button, Chip, ChipBar, FittedText, Segmented, type IconName } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import type { Cart } from "@/store/cart";
import type { Checkout } from "../hooks/useCheckout";
import type { Sale, SaleSheet } from "../hooks/useSale";

interface PadProps {
  sale: Sale;
  open: (sheet: SaleSheet) => void;
}

/** How the sale is paid, its total, and Save. */
export function PaymentPad({ sale, checkout, open }: PadProps & { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart, customer, currency, priced } = sale;
  const vat = priced.totals?.vatTotal;

  function choose(method: Cart["method"]): void {
    sale.set({ method });
    if (method === "part") open("payment");
    if (method === "credit" && !customer) open("customer");
  }

  return (
    <View>
      <Segmented
        label={t("sale.method")}
        value={cart.method}
        onChange={choose}
        options={[
          { value: "cash", label: t("sale.methods.cash") },
          { value: "credit", label: t("sale.methods.credit") },
          { value: "part", label: t("sale.methods.part") },
        ]}
      />
      <Choices sale={sale} open={open} />
      <View style={styles.checkout}>
        <View accessible role="group" aria-live="polite" testID="sale-total" style={styles.total}>
          <FittedText variant="caption">
            {vat ? t("sale.totalWithVat", { vat: format.money(vat, currency) }) : t("common.total")}
          </FittedText>
          {priced.totals ? (
            <Amount variant="title" value={sale.total} currency={currency} />
          ) : (
            <FittedText variant="title">–</FittedText>
          )}
        </View>
        <Button
          label={t("sale.save")}
          busy={checkout.busy}
          disabled={cart.lines.length === 0 || !sale.known}
          onPress={checkout.save}
          style={styles.save}
        />
      </View>
    </View>
  );
}

function Choices({ sale, open }: PadProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart, customer, account, warehouse, currency, typed } = sale;

  const picker = (
    sheet: SaleSheet,
    label: string,
    value: string | undefined,
    selected: boolean,
  ): ReactElement => (
    <Chip
      kind="picker"
      icon={ICONS[sheet]}
      label={value ?? label}
      accessibilityLabel={value && t("form.labelled", { label, value })}
      selected={selected}
      // What is rarely changed takes little room until it is.
      iconOnly={!selected && sheet !== "customer"}
      onPress={() => open(sheet)}
    />
  );

  function paymentLabel(): string {
    if (typed === null || sale.problem) return t(cart.method === "cash" ? "sale.tendered" : "sale.paidNow");
    if (cart.method === "cash") return t("sale.changeOf", { amount: format.money(sale.change, currency) });
    return t("sale.paidOf", { amount: format.money(typed, currency) });
  }

  const takesMoney = cart.method !== "credit";
  return (
    <ChipBar>
      {takesMoney && (
        <Chip icon="cash" label={paymentLabel()} selected={typed !== null} onPress={() => open("payment")} />
      )}
      {picker("customer", t("common.customer"), customer?.name, customer !== null)}
      {takesMoney && picker("account", t("common.account"), account?.name, cart.accountId !== null)}
      {sale.warehouses.length > 1 &&
        picker("warehouse", t("common.warehouse"), warehouse?.name, !warehouse?.isDefault)}
      {picker(
        "date",
        t("common.date"),
        cart.date ? format.date(cart.date) : t("sale.today"),
        cart.date !== null,
      )}
    </ChipBar>
  );
}

const ICONS: Partial<Record<SaleSheet, IconName>> = {
  customer: "account-outline",
  account: "wallet-outline",
  warehouse: "warehouse",
  date: "calendar-blank-outline",
};

const styles = StyleSheet.create({
  checkout: { flexDirection: "row", alignItems: "center", gap: space.md },
  total: { flex: 1 },
  save: { minWidth: "40%", maxWidth: "55%" },
});
