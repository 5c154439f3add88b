import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PaymentDetails } from "@/ledger/payments/details";
import { canBeVoided, settlingDirection } from "@/ledger/payments/model";
import { voidPayment } from "@/ledger/payments/operations";
import { Banner, Button, confirm, Inline, toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

/** A count's difference is put right by counting again, so it has no form. */
function correctionRoute({ payment, otherHalf, party }: PaymentDetails): Href | null {
  if (party) return `/collect?correct=${payment.id}`;
  if (otherHalf) return `/accounts/transfer?correct=${payment.transferId ?? payment.id}`;
  return payment.kind === "difference" ? null : `/accounts/entry?correct=${payment.id}`;
}

export function PaymentActions({ details }: { details: PaymentDetails }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const withdraw = useLedgerOperation(voidPayment);
  const { payment, otherHalf, party } = details;
  const { direction, currency } = payment;
  if (payment.voided) return null;
  if (!canBeVoided(payment)) return <Banner message={t("refusals.cannotVoidAlone")} />;

  async function askToVoid(): Promise<void> {
    const amount = format.money(payment.amount, currency);
    const effects = [
      otherHalf
        ? t("payments.voidTransfer")
        : t(`payments.voidAccount.${direction}`, { amount, account: payment.accountName }),
    ];
    if (party) {
      const change = direction === settlingDirection(party.side) ? payment.amount : -payment.amount;
      effects.push(
        t("payments.voidContact", {
          name: party.contact.name,
          amount: format.money(party.balance + change, currency),
        }),
      );
    }
    const agreed = await confirm({
      title: t("payments.voidTitle", { amount }),
      message: effects.join("\n\n"),
      confirmLabel: t("payments.void"),
      destructive: true,
    });
    if (agreed) withdraw.attempt(payment.id, () => toast(t("payments.voided")));
  }

  const route = correctionRoute(details);
  return (
    <Inline>
      {route && (
        <Button
          compact
          variant="secondary"
          icon="pencil-outline"
          label={t("common.correct")}
          onPress={() => router.navigate(route)}
        />
      )}
      <Button
        compact
        variant="danger"
        icon="cancel"
        label={t("payments.void")}
        busy={withdraw.busy}
        onPress={askToVoid}
      />
    </Inline>
  );
}
