import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { TotalButton } from "@/shared/business/lines";
import { PaymentCodeButton } from "@/shared/business/paymentCode";
import { Button, Chip, ChipBar, type IconName } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import { useSale } from "../hooks/useSale";
import type { Till } from "../till";
import { PayButtons } from "./PayButtons";
import { SaleWarnings } from "./SaleWarnings";

/** Who buys, how it is paid, the total, and Save. */
export function PaymentPad({ till, busy }: { till: Till; busy: boolean }): ReactElement {
  return (
    <View style={styles.pad}>
      <SaleWarnings till={till} />
      <Choices till={till} />
      <PayButtons till={till} />
      <View style={styles.checkout}>
        <Total till={till} />
        <SaveButton till={till} busy={busy} />
      </View>
    </View>
  );
}

function Total({ till }: { till: Till }): ReactElement {
  const { priced } = useSale();
  const { store, open } = till;
  return (
    <TotalButton
      testID="sale-total"
      priced={priced}
      onPress={() => store.getState().content.lines.length > 0 && open({ is: "bill" })}
      style={styles.total}
    />
  );
}

function SaveButton({ till, busy }: { till: Till; busy: boolean }): ReactElement {
  const { t } = useTranslation();
  const isEmpty = useStore(till.store, ({ content }) => content.lines.length === 0);
  return (
    <Button
      label={t("sale.save")}
      busy={busy}
      disabled={isEmpty}
      onPress={() => till.setStage("asked")}
      style={styles.save}
    />
  );
}

function Choices({ till }: { till: Till }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { counter, warehouse, store, open } = till;
  const date = useStore(store, ({ content }) => content.date);

  const picker = (
    is: "customer" | "warehouse" | "date",
    icon: IconName,
    value: string | undefined,
    selected: boolean,
  ): ReactElement => (
    <Chip
      kind="picker"
      icon={icon}
      label={value ?? t(`common.${is}`)}
      accessibilityLabel={value && t("form.labelled", { label: t(`common.${is}`), value })}
      selected={selected}
      onPress={() => open({ is })}
    />
  );

  return (
    <ChipBar>
      {picker("customer", "account-outline", counter.customer?.name, counter.customer !== null)}
      <PaymentChip till={till} />
      <PaymentCode />
      {counter.warehouses.length > 1 &&
        picker("warehouse", "warehouse", warehouse?.name, !warehouse?.isDefault)}
      {picker("date", "calendar-blank-outline", date ? format.date(date) : t("sale.today"), date !== null)}
    </ChipBar>
  );
}

/** What goes with the way of paying: the cash given and its change, or what a split has paid. */
function PaymentChip({ till }: { till: Till }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart, account, currency, tendered, change, problem, total, unpaid } = useSale();
  const isSplit = cart.method === "part";
  if (!isSplit && (cart.method === "credit" || account?.kind !== "cash")) return null;

  function wording(): string {
    if (change > 0 || (tendered !== null && !problem))
      return t("sale.changeOf", { amount: format.money(change, currency) });
    return isSplit
      ? t("sale.paidOf", { amount: format.money(problem ? 0 : total - unpaid, currency) })
      : t("sale.tendered");
  }
  const label = wording();
  return (
    <Chip
      icon="cash"
      label={label}
      selected={isSplit || tendered !== null}
      onPress={() => till.open({ is: isSplit ? "split" : "tendered" })}
    />
  );
}

/** For what is paid other than in cash. A shop with no other account may still be paid by its code. */
function PaymentCode(): ReactElement | null {
  const { accounts, tenders, currency } = useSale();
  const banks = accounts.filter(({ kind }) => kind === "bank");
  const paid = tenders.find(
    ({ accountId }) => banks.length === 0 || banks.some(({ id }) => id === accountId),
  );
  return paid && paid.amount > 0 ? (
    <PaymentCodeButton asChip amount={paid.amount} currency={currency} />
  ) : null;
}

const styles = StyleSheet.create({
  pad: { marginTop: -space.sm, marginBottom: -2 },
  checkout: { flexDirection: "row", alignItems: "center", gap: space.md, paddingTop: space.sm },
  total: { flex: 1 },
  save: { minWidth: "40%", maxWidth: "55%" },
});
