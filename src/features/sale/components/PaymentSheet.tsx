import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Money } from "@/ledger/money/units";
import { Amount, Button, Chip, ChipBar, Detail, Inline, Sheet } from "@/shared/components";
import { MoneyInput } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { AccountPicker, ContactPicker } from "@/shared/business/pickers";
import type { Checkout } from "../hooks/useCheckout";
import type { Sale } from "../hooks/useSale";
import { likelyTenders } from "../settlement";
import { LimitWarning } from "./SaleWarnings";

interface PaymentSheetProps {
  sale: Sale;
  checkout: Checkout;
  onClose: () => void;
}

/** The cash handed over and its change, or the part paid now and the rest. It writes straight into the cart. */
export function PaymentSheet({ sale, checkout, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart, set, total, currency, typed, problem, customer, account } = sale;
  const [submitted, setSubmitted] = useState(false);
  const [unreadable, setUnreadable] = useState(false);
  const isCash = cart.method === "cash";
  const lacksCustomer = !isCash && !customer;

  function type(amount: Money | null): void {
    const kept = amount === null ? null : { amount, currency };
    set(isCash ? { tendered: kept } : { paid: kept });
  }

  // What is missing is asked for here, so that the amount stays in view.
  function save(): void {
    setSubmitted(true);
    if (!unreadable && !problem && !lacksCustomer && account) checkout.save();
  }

  const figure = (label: string, value: Money): ReactElement => (
    <Detail
      strong
      label={label}
      value={<Amount variant="title" color="accent" value={value} currency={currency} />}
    />
  );

  return (
    <Sheet
      visible
      title={t(isCash ? "sale.tendered" : "sale.partTitle")}
      onClose={onClose}
      footer={
        <Inline>
          <Button variant="secondary" label={t("common.done")} onPress={onClose} />
          <Button label={t("sale.save")} disabled={cart.lines.length === 0 || !sale.known} onPress={save} />
        </Inline>
      }
    >
      <Detail label={t("common.total")} value={<Amount value={total} currency={currency} />} />
      {!isCash && (
        <ContactPicker
          side="sale"
          value={customer?.id ?? null}
          onChange={({ id }) => set({ contactId: id })}
          error={submitted && lacksCustomer ? t("refusals.customerRequired") : undefined}
        />
      )}
      <MoneyInput
        key={cart.method}
        label={t(isCash ? "common.amount" : "sale.paidNow")}
        currency={currency}
        value={typed}
        autoFocus={!isCash && !!customer}
        onChange={type}
        onUnreadable={setUnreadable}
        onSubmitEditing={() => setSubmitted(true)}
        submitted={submitted}
        error={
          problem && (submitted || problem === "paidAboveTotal") ? t(`sale.problems.${problem}`) : undefined
        }
      />
      {isCash && total > 0 && (
        <ChipBar>
          {likelyTenders(total, currency).map((amount) => (
            <Chip
              key={amount}
              label={format.money(amount, currency)}
              selected={amount === typed}
              onPress={() => type(amount)}
            />
          ))}
        </ChipBar>
      )}
      {!account && (
        <AccountPicker
          currency={currency}
          value={null}
          onChange={({ id }) => set({ accountId: id })}
          error={submitted ? t("refusals.accountRequired") : undefined}
        />
      )}
      {!isCash && figure(t("sale.onCredit"), sale.onCredit)}
      {isCash &&
        (problem
          ? figure(t("sale.stillToPay"), total - (typed ?? 0))
          : figure(t("sale.change"), sale.change))}
      {problem === "tenderedShort" && (
        <Button
          variant="secondary"
          label={t("sale.restOnCredit")}
          onPress={() => set({ method: "part", paid: cart.tendered, tendered: null })}
        />
      )}
      <LimitWarning sale={sale} />
    </Sheet>
  );
}
